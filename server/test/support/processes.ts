import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import { emptyDatabase } from './database';

const ROOT = join(__dirname, '../../..');
export const PASSWORD = 'correct horse battery';

let isBuilt = false;

/** Calls a running server. The result has `status`, `headers` and `body`. */
export const client = (url, token) => async (method, path, body, headers) => {
  const isJson = body !== undefined && !Buffer.isBuffer(body);
  const response = await fetch(url + path, {
    method,
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      ...(isJson && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const hasJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: hasJson ? JSON.parse(bytes) : bytes,
  };
};

/** The built command, run as real processes on a database and folder of their own. */
async function installation(kind = 'SQLite') {
  if (!isBuilt) execFileSync(process.execPath, [join(ROOT, 'scripts/festival.mjs'), '--help']);
  isBuilt = true;
  const folder = mkdtempSync(join(tmpdir(), 'foyer-test-'));
  const database = await emptyDatabase(kind);
  const env = {
    PATH: process.env.PATH,
    PORT: '0',
    LOG_LEVEL: 'error',
    DATA_DIR: join(folder, 'data'),
    DATABASE_URL: kind === 'SQLite' ? '' : database.location,
  };
  const started = [];

  function start(args, settings) {
    const child = spawn(process.execPath, [join(ROOT, 'server/dist/festival.mjs'), ...args], {
      cwd: folder,
      env: { ...env, ...settings },
    });
    let output = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', text => (output += text));
    const ended = once(child, 'close').then(([code]) => ({ code, output }));
    const says = pattern =>
      new Promise((resolve, reject) => {
        const look = () => pattern.test(output) && resolve(pattern.exec(output));
        child.stdout.on('data', look);
        look();
        ended.then(() => reject(new Error(`It ended before saying ${pattern}:\n${output}`)));
      });
    const stop = (signal = 'SIGTERM') => (child.kill(signal), ended);
    started.push(stop);
    return { ended, says, stop };
  }

  async function serve(settings, args = ['serve']) {
    const server = start(args, settings);
    const [, url] = await server.says(/at (http:\S+)/);
    return { ...server, url, call: client(url) };
  }

  const run = (args, settings) => start(args, settings).ended;

  function file(name, content) {
    writeFileSync(
      join(folder, name),
      typeof content === 'string' ? content : JSON.stringify(content),
    );
    return name;
  }

  /** Accredits people, who follow their invitations and show their profiles. */
  async function members(url, names) {
    const rows = names.map(name => `${name}@example.org,${name},industry`);
    await run(['accredit', file('people.csv', ['email,name,type', ...rows].join('\n'))]);
    const outbox = join(env.DATA_DIR, 'outbox');
    const mails = await Promise.all(
      readdirSync(outbox).map(name => simpleParser(readFileSync(join(outbox, name)))),
    );
    return Promise.all(
      names.map(async name => {
        const email = `${name}@example.org`;
        const [, link] = /token=(\w+)/.exec(
          mails.find(mail => mail.text.includes('token=') && mail.to.value[0].address === email)
            .text,
        );
        const { token } = (
          await client(url)('POST', '/auth/set-password', { token: link, password: PASSWORD })
        ).body;
        const profile = await client(url, token)('PUT', '/profile', {
          displayName: name,
          visible: true,
        });
        return { email, token, id: profile.body.userId };
      }),
    );
  }

  async function thread(url, from, to) {
    const { id } = (await client(url, from.token)('POST', '/requests', { toUserId: to.id })).body;
    await client(url, to.token)('PATCH', `/requests/${id}`, { action: 'accept' });
    return `/threads/${id}/messages`;
  }

  async function remove() {
    await Promise.all(started.map(stop => stop('SIGKILL')));
    await database.drop();
    rmSync(folder, { recursive: true, force: true });
  }

  return { folder, env, start, serve, run, file, members, thread, remove };
}

/** A fresh installation for each test of the enclosing block. */
export function freshInstallation(kind) {
  const site = {};
  beforeEach(async () => void Object.assign(site, await installation(kind)));
  afterEach(() => site.remove());
  return site;
}
