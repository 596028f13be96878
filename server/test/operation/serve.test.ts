import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../src/members/demo';
import { freshInstallation } from '../support/processes';
import { example, programmeOf } from '../support/programmes';

const site = freshInstallation();
const DEMO_SIGN_IN = { email: DEMO_ACCOUNTS.industry, password: DEMO_PASSWORD };

test('serve seeds nothing, follows a publish, and names a port that is in use', async () => {
  const { call, url } = await site.serve();
  expect((await call('GET', '/programme')).status).toBe(404);
  await site.run(['publish', site.file('one.json', programmeOf(1))]);
  expect((await call('GET', '/programme')).body.films).toHaveLength(1);
  await site.run(['publish', site.file('two.json', programmeOf(2))]);
  await sleep(300);
  expect((await call('GET', '/programme')).body.films).toHaveLength(2);
  expect((await call('POST', '/auth/sign-in', DEMO_SIGN_IN)).status).toBe(401);

  const { port } = new URL(url);
  expect(await site.run(['serve'], { PORT: port })).toEqual({
    code: 1,
    output: expect.stringMatching(`^Port ${port} is in use.*\n$`),
  });
});

test('a request under way is answered before the server stops', async () => {
  const server = await site.serve();
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const pending = request(`${server.url}/auth/sign-in`, { method: 'POST', headers });
  await once(pending, 'continue');
  const ended = server.stop();
  await sleep(200);
  const [response] = await once(pending.end(JSON.stringify(DEMO_SIGN_IN)), 'response');
  expect(response.resume().statusCode).toBe(401);
  expect((await ended).code).toBe(0);
});

test('the demo keeps away from real data and settings, and leaves nothing behind', async () => {
  const real = { DATABASE_URL: 'postgres://127.0.0.1:1/real', SMTP_URL: 'not even valid' };
  const demo = await site.serve(real, ['demo', '--feed', example('programme.xlsx')]);
  const [, folder] = await demo.says(/are in (\S+) until/);
  expect((await demo.call('GET', '/programme')).body.films).toHaveLength(4);
  expect((await demo.call('POST', '/auth/sign-in', DEMO_SIGN_IN)).status).toBe(200);
  expect((await demo.stop('SIGINT')).code).toBe(0);
  expect([folder, site.env.DATA_DIR].filter(existsSync)).toEqual([]);
});

test('check and backup make no database where there is none', async () => {
  expect((await site.run(['check', example('programme.json')])).code).toBe(0);
  expect(await site.run(['backup', 'copy'])).toEqual({
    code: 1,
    output: expect.stringContaining('There is no database'),
  });
  expect(existsSync(site.env.DATA_DIR)).toBe(false);
});

test('a database that a newer release wrote is left alone', async () => {
  await site.run(['publish', site.file('feed.json', programmeOf(1))]);
  new Sqlite(join(site.env.DATA_DIR, 'festival.sqlite'))
    .exec("insert into kysely_migration values ('999-future', '2099')")
    .close();
  expect(await site.run(['serve'])).toEqual({
    code: 1,
    output: expect.stringContaining('a newer release wrote it'),
  });
});
