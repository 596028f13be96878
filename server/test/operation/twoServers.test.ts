import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS } from '@foyer/core/members/fields';
import { POSTGRES_URL } from '../support/database';
import { client, freshInstallation, PASSWORD } from '../support/processes';
import { example, programmeOf, STILL } from '../support/programmes';

(POSTGRES_URL ? describe : describe.skip)('two servers on PostgreSQL', () => {
  const site = freshInstallation('PostgreSQL');

  test('behave as one', async () => {
    // Started at once on an empty database, each with a folder of its own.
    const servers = await Promise.all(
      ['a', 'b'].map(name => site.serve({ DATA_DIR: join(site.folder, name) })),
    );
    const both = async (token, ...call) =>
      Promise.all(servers.map(({ url }) => client(url, token)(...call)));
    const statuses = responses => responses.map(response => response.status);

    await site.run(['publish', example('programme.json')]);
    const [first, second] = await both(undefined, 'GET', '/programme');
    expect(second.body).toEqual(first.body);
    expect(statuses(await both(undefined, 'GET', first.body.films[0].stillUrl))).toEqual([
      200, 200,
    ]);

    const [ada, ben, cem] = await site.members(servers[0].url, ['ada', 'ben', 'cem']);
    const onA = client(servers[0].url, ada.token);
    const onB = client(servers[1].url, ada.token);
    const { photoUrl } = (
      await onA('PUT', '/profile/photo', STILL, { 'content-type': 'image/jpeg' })
    ).body;
    expect(statuses(await both(ben.token, 'GET', photoUrl))).toEqual([200, 200]);

    // One request is left for today, and both servers are asked for it at once.
    for (let sent = 1; sent < LIMITS.requestsPerDay; sent++) {
      const { id } = (await (sent % 2 ? onA : onB)('POST', '/requests', { toUserId: ben.id })).body;
      await onA('PATCH', `/requests/${id}`, { action: 'withdraw' });
    }
    const last = await Promise.all([
      onA('POST', '/requests', { toUserId: ben.id }),
      onB('POST', '/requests', { toUserId: cem.id }),
    ]);
    expect(statuses(last).sort()).toEqual([201, 429]);

    let guess;
    do
      guess = await servers[0].call('POST', '/auth/sign-in', {
        email: cem.email,
        password: 'wrong',
      });
    while (guess.status === 401);
    expect(
      (await servers[1].call('POST', '/auth/sign-in', { email: cem.email, password: PASSWORD }))
        .status,
    ).toBe(429);

    await onB('POST', '/auth/sign-out');
    expect(statuses(await both(ada.token, 'GET', '/me'))).toEqual([401, 401]);

    await site.run(['publish', '--yes', site.file('new.json', programmeOf(7))]);
    await sleep(300);
    expect(
      (await both(undefined, 'GET', '/programme')).map(({ body }) => body.films.length),
    ).toEqual([7, 7]);
  });
});
