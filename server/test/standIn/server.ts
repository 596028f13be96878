// The real server on SQLite in memory, behind a front door that takes orders at /stand-in/.
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import sharp from 'sharp';
import { seedMembersDemo } from '../../src/members/demo';
import { sourceOf } from '../../src/publishing/source';
import { publishUnasked } from '../../src/publishing/prepare';
import { resizeStill } from '../../src/stills/sizes';
import { openFestival } from '../support/festival';
import { smallFeed } from './feed';
import { addTrouble } from './trouble';

const create = { width: 320, height: 180, channels: 3, background: '#35607f' };
const picture = await sharp({ create }).jpeg().toBuffer();
// Bytes after a JPEG's end are ignored, and give each name an address of its own.
const stillNamed = async name => Buffer.concat([picture, Buffer.from(name)]);
const resized = {};
const resize = (_original, size) => (resized[size.field] ??= resizeStill(picture, size));

let festival;
let trouble;
let requests;

const orders = {
  async reset() {
    const previous = festival;
    const env = { PUBLIC_URL: url, WEB_DIR: process.env.WEB_DIR, LOG_LEVEL: 'error' };
    const fresh = await openFestival('SQLite', {
      env,
      prepare: app => addTrouble(app, () => trouble),
    });
    await orders.publish(smallFeed(), fresh);
    await seedMembersDemo(fresh.services);
    await fresh.app.ready();
    [festival, trouble, requests] = [fresh, {}, []];
    await previous?.close();
  },
  async publish(input, { services, app } = festival) {
    const { feed } = await publishUnasked(services, sourceOf(input, stillNamed), { resize });
    await app.programme.refresh();
    return feed;
  },
  behave(settings) {
    trouble = settings;
  },
  requests: () => requests,
  file: ({ name, content }) => festival.file(name, content),
  run: args => festival.run(...args),
  dataDir: () => festival.config.dataDir,
};

const server = createServer(async (request, response) => {
  const order = /^\/stand-in\/(\w+)$/.exec(request.url)?.[1];
  // On a fixed port, a browser may ask before the first programme is in.
  await started;
  if (!order) {
    requests.push(`${request.method} ${request.url}`);
    return festival.app.routing(request, response);
  }
  try {
    response.end(JSON.stringify({ result: await orders[order](await json(request)) }));
  } catch (error) {
    response.end(JSON.stringify({ error: error.message }));
  }
});
server.keepAliveTimeout = 0;
await new Promise(listening => server.listen(Number(process.env.PORT), '127.0.0.1', listening));
const url = `http://127.0.0.1:${server.address().port}`;
const started = orders.reset();
await started;
console.log(url);

// Standard input ends when the test's process does, however that ends.
process.stdin.resume().on('end', () => festival.close().finally(() => process.exit()));
