import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { client, freshInstallation } from '../support/processes';

const site = freshInstallation('SQLite');

// The backup of a demo of examples/programme.json. It is never made anew: migrate instead.
test('a database of release 1.0 opens whole', async () => {
  const backup = readFileSync(join(__dirname, '../fixtures/release-1.0.sqlite.gz'));
  mkdirSync(site.env.DATA_DIR);
  writeFileSync(join(site.env.DATA_DIR, 'festival.sqlite'), gunzipSync(backup));
  const { url, call } = await site.serve();

  const { films } = (await call('GET', '/programme')).body;
  expect(films.map(film => film.id)).toEqual(['ebbe', 'verger', 'knots', 'funk']);
  expect((await call('GET', films[0].stillUrl)).status).toBe(200);

  const account = { email: 'industry@example.org', password: 'foyer-demo-pass' };
  const member = client(url, (await call('POST', '/auth/sign-in', account)).body.token);
  const get = async path => (await member('GET', path)).body;
  expect(await get('/profile')).toMatchObject({ role: 'Head of Acquisitions', visible: true });
  expect(await get('/directory?q=zelaz')).toMatchObject([{ displayName: 'Tomasz Żelazny' }]);
  expect(await get('/requests')).toHaveLength(3);
  expect(await get(`/threads/${(await get('/threads'))[0].id}/messages`)).toHaveLength(3);
  expect(await get('/sales/ebbe')).toMatchObject({ salesCompany: 'Maré Alta Sales' });
});
