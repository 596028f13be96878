import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { DATABASES } from '../support/database';
import { client, freshInstallation, PASSWORD } from '../support/processes';
import { example, STILL } from '../support/programmes';

describe.each(DATABASES)('a backup of %s', kind => {
  const site = freshInstallation(kind);
  const restored = freshInstallation(kind);

  // As docs/operator.md says.
  function restore(file) {
    const { DATA_DIR, DATABASE_URL } = restored.env;
    if (DATABASE_URL) {
      execFileSync('pg_restore', [
        '--no-owner',
        '--single-transaction',
        '--dbname',
        DATABASE_URL,
        file,
      ]);
    } else {
      mkdirSync(DATA_DIR);
      copyFileSync(file, join(DATA_DIR, 'festival.sqlite'));
    }
  }

  test('taken while members write restores the programme, stills, accounts, photos and messages', async () => {
    await site.run(['publish', example('programme.json')]);
    const { url, call } = await site.serve();
    const [ada, ben] = await site.members(url, ['ada', 'ben']);
    const messages = await site.thread(url, ada, ben);
    const asAda = client(url, ada.token);
    const { photoUrl } = (
      await asAda('PUT', '/profile/photo', STILL, { 'content-type': 'image/jpeg' })
    ).body;
    await asAda('POST', messages, { body: '1' });

    let result;
    site.run(['backup', 'backups/today']).then(ended => (result = ended));
    for (let number = 2; !result; number++) await asAda('POST', messages, { body: `${number}` });
    const file = join(site.folder, 'backups/today');
    expect([result.code, statSync(file).mode & 0o777]).toEqual([0, 0o600]);
    expect((await site.run(['backup', file])).output).toContain('exists already');

    restore(file);
    const copy = await restored.serve();
    const { token } = (
      await copy.call('POST', '/auth/sign-in', { email: ada.email, password: PASSWORD })
    ).body;
    const inCopy = client(copy.url, token);
    const { stillUrl } = (await call('GET', '/programme')).body.films[0];
    for (const path of ['/programme', stillUrl, photoUrl]) {
      const { status, body } = await inCopy('GET', path);
      expect([status, body]).toEqual([200, (await asAda('GET', path)).body]);
    }
    const kept = (await inCopy('GET', messages)).body;
    expect(kept.length).toBeGreaterThan(0);
    expect(kept.map(message => Number(message.body))).toEqual(
      kept.map(message => message.position),
    );
    const next = await inCopy('POST', messages, { body: 'Back again' });
    expect(next.body.position).toBe(Math.max(...kept.map(message => message.position)) + 1);
  });
});
