import { readConfig } from '../../src/config';
import { openFestival } from '../support/festival';

test('by default the server is reachable from this machine only, and believes no proxy', () => {
  expect(readConfig({ PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustedProxies: [],
  });
});

test('every bad setting is named, and no password is repeated', () => {
  const read = () =>
    readConfig({
      PORT: '80a',
      DATABASE_URL: 'mysql://u:hunter2@db',
      PUBLIC_URL: 'https://example.org/app',
      SMTP_URL: 'u:hunter2@mail',
      TRUST_PROXY: 'true',
    });
  expect(read).toThrow(
    /^PORT must be .*\nDATABASE_URL .*\nPUBLIC_URL .*\nSMTP_URL .*\nTRUST_PROXY .*\n5 problems/,
  );
  expect(read).not.toThrow('hunter2');
});

test.each([
  [undefined, '127.0.0.1'],
  ['10.0.0.0/8', '127.0.0.1'],
  ['loopback', '203.0.113.9'],
])('with TRUST_PROXY=%s, a forwarded request is from %s', async (TRUST_PROXY, address) => {
  const prepare = app => app.get('/address', async request => request.ip);
  const festival = await openFestival('SQLite', { env: { TRUST_PROXY }, prepare });
  const headers = { 'x-forwarded-for': '198.51.100.1, 203.0.113.9' };
  const { body } = await festival.app.inject({ url: '/address', headers });
  await festival.close();
  expect(body).toBe(address);
});

test('a failure tells the caller nothing, and the log holds no query, token or row', async () => {
  const fail = () =>
    Promise.reject(Object.assign(new Error('insert failed'), { detail: 'private row' }));
  const festival = await openFestival('SQLite', { prepare: app => app.post('/fail', fail) });
  const response = await festival.app.inject({
    method: 'POST',
    url: '/fail?q=private',
    payload: { body: 'private' },
    headers: { authorization: 'Bearer private' },
  });
  await festival.close();
  expect(response.json()).toEqual({
    code: 'internal',
    message: 'Something went wrong on the server.',
  });
  expect(festival.logs.join()).toMatch(/insert failed.*"path":"\/fail"/s);
  expect(festival.logs.join()).not.toContain('private');
});
