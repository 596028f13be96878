import { DAY } from '@foyer/core/time/clock';
import { DATABASES } from '../support/database';
import { outcome, sharedMembersArea, tally, times } from './support';

describe.each(DATABASES)('contacts on %s', kind => {
  const area = sharedMembersArea(kind);
  let anna, ben;
  beforeEach(async () => {
    [anna, ben] = [await area.member('Anna'), await area.member('Ben')];
  });
  const bodies = async (member, thread, query = '') =>
    (await member.get(`/threads/${thread}/messages${query}`)).body.map(message => message.body);

  test('acceptance check 11: an accepted request lets both sides write', async () => {
    const request = (await anna.ask(ben, 'Coffee?')).body;
    expect(request).toMatchObject({ fromUserId: anna.id, toUserId: ben.id, status: 'pending' });
    expect((await ben.get('/requests?direction=incoming')).body).toMatchObject([
      { message: 'Coffee?', other: { displayName: 'Anna' } },
    ]);
    expect((await ben.get('/requests?direction=outgoing')).body).toEqual([]);
    expect((await ben.get('/me')).body.incomingRequests).toBe(1);
    expect(outcome(await anna.say(request.id, 'Too early'))).toBe('403 notContacts');

    await ben.answer(request.id, 'accept');
    await anna.say(request.id, 'Ten?');
    await ben.say(request.id, 'Ten.');
    expect(await bodies(anna, request.id)).toEqual(['Ten?', 'Ten.']);
    expect(await bodies(ben, request.id)).toEqual(['Ten?', 'Ten.']);
    expect(outcome(await ben.ask(anna))).toBe('409 alreadyContacts');
  });

  test('each side has its own answers, and repeating one changes nothing', async () => {
    const { id } = (await anna.ask(ben)).body;
    const steps = [
      [anna, 'accept', '403 wrongSide'],
      [anna, 'decline', '403 wrongSide'],
      [ben, 'withdraw', '403 wrongSide'],
      [anna, 'withdraw', '200'],
      [anna, 'withdraw', '200'],
      [ben, 'accept', '409 alreadyAnswered'],
    ];
    for (const [member, action, expected] of steps) {
      expect(outcome(await member.answer(id, action))).toBe(expected);
    }
    expect((await ben.get('/requests')).body).toEqual([]);
    expect(outcome(await anna.answer(await area.connect(anna, ben), 'withdraw'))).toBe(
      '409 alreadyAnswered',
    );
  });

  test('concurrent requests to one person leave one', async () => {
    expect(tally(await times(8, () => anna.ask(ben)))).toEqual({
      201: 1,
      '409 alreadyRequested': 7,
    });
  });

  test('crossed requests become one contact, with both messages', async () => {
    await Promise.all([anna.ask(ben, 'From Anna'), ben.ask(anna, 'From Ben')]);
    const threads = (await anna.get('/threads')).body;
    expect(threads).toHaveLength(1);
    expect([threads[0].message, threads[0].reply].sort()).toEqual(['From Anna', 'From Ben']);
  });

  test('an accept and a withdrawal at once have one winner', async () => {
    const { id } = (await anna.ask(ben)).body;
    const answers = await Promise.all([ben.answer(id, 'accept'), anna.answer(id, 'withdraw')]);
    expect(tally(answers)).toEqual({ 200: 1, '409 alreadyAnswered': 1 });
  });

  test('50 requests a day, also at once and after deleting the profile', async () => {
    const others = await times(55, () => area.member());
    expect(tally(await Promise.all(others.map(other => anna.ask(other))))).toEqual({
      201: 50,
      '429 dailyLimit': 5,
    });
    await anna.delete('/profile');
    expect(outcome(await anna.ask(ben))).toBe('429 dailyLimit');
    area.passTime(DAY);
    expect(outcome(await anna.ask(ben))).toBe('201');
  });

  test('declining hides the requester, and deleting either profile does not lift it', async () => {
    const { id } = (await anna.ask(ben)).body;
    await ben.answer(id, 'decline');
    const listed = async () => (await ben.get('/directory?q=anna')).body.map(found => found.userId);
    expect(await listed()).not.toContain(anna.id);
    expect((await ben.get('/requests')).body).toEqual([]);
    expect((await anna.get('/requests')).body).toMatchObject([{ status: 'declined' }]);
    expect(outcome(await ben.answer(id, 'accept'))).toBe('409 alreadyAnswered');

    for (const member of [anna, ben]) {
      await member.delete('/profile');
      await member.put('/profile', { displayName: 'Anna again', visible: true });
    }
    expect(outcome(await anna.ask(ben))).toBe('403 blocked');
    expect(await listed()).not.toContain(anna.id);
  });

  test.each(['sender', 'recipient'])('the %s can end an accepted contact', async side => {
    const thread = await area.connect(anna, ben);
    const [decliner, declined] = side === 'sender' ? [anna, ben] : [ben, anna];
    await declined.say(thread, 'Unwelcome');
    await decliner.answer(thread, 'decline');
    expect(outcome(await declined.say(thread, 'Again'))).toBe('403 blocked');
    expect((await decliner.get('/threads')).body).toEqual([]);
    expect((await decliner.get('/me')).body.unreadMessages).toBe(0);
  });

  test('a contact who is no longer accredited cannot be written to', async () => {
    const thread = await area.connect(anna, ben);
    await area.run('revoke', ben.email);
    expect((await anna.get('/threads')).body).toEqual([]);
    expect(outcome(await anna.say(thread, 'Hello?'))).toBe('404 notFound');
  });

  test('messages and requests keep to their lengths', async () => {
    expect(outcome(await anna.ask(ben, 'x'.repeat(301)))).toBe('400 invalid');
    const { id } = (await anna.ask(ben, 'x'.repeat(300))).body;
    await ben.answer(id, 'accept');
    const results = await Promise.all(
      [' \n', 'x'.repeat(2001), 'x'.repeat(2000)].map(body => anna.say(id, body)),
    );
    expect(results.map(outcome)).toEqual(['400 invalid', '400 invalid', '201']);
  });

  test('a message that is sent again is posted once', async () => {
    const thread = await area.connect(anna, ben);
    const sent = await times(5, () => anna.say(thread, 'Once', { clientId: 'a' }));
    await ben.say(thread, 'Mine', { clientId: 'a' });
    expect(new Set(sent.map(response => response.body.id)).size).toBe(1);
    expect(await bodies(ben, thread)).toEqual(['Once', 'Mine']);
  });

  test('concurrent messages are numbered without gaps, and paged both ways', async () => {
    const thread = await area.connect(anna, ben);
    await times(10, i => (i % 2 ? anna : ben).say(thread, `m${i}`));
    const all = await bodies(anna, thread);
    expect(new Set(all).size).toBe(10);
    expect(await bodies(anna, thread, '?limit=3')).toEqual(all.slice(7));
    expect(await bodies(anna, thread, '?limit=3&before=8')).toEqual(all.slice(4, 7));
    expect(await bodies(anna, thread, '?limit=3&after=2')).toEqual(all.slice(2, 5));
    expect(await bodies(anna, thread, '?after=10')).toEqual([]);
  });

  test('threads come by last activity, and count what is unread', async () => {
    const thread = await area.connect(anna, ben);
    await area.connect(await area.member('Cem'), ben);
    area.passTime(1_000);
    for (const body of ['One', 'Two', 'Three']) await anna.say(thread, body);
    await anna.post(`/threads/${thread}/read`, { upTo: 3 });
    await ben.post(`/threads/${thread}/read`, { upTo: 1 });

    expect((await ben.get('/threads')).body).toMatchObject([
      { other: { displayName: 'Anna' }, unread: 2, lastMessage: { body: 'Three' } },
      { other: { displayName: 'Cem' }, unread: 0 },
    ]);
    expect((await ben.get('/me')).body.unreadMessages).toBe(2);
    expect((await anna.get('/me')).body.unreadMessages).toBe(0);
    const messages = (await anna.get(`/threads/${thread}/messages`)).body;
    expect(messages.map(message => 'readAt' in message)).toEqual([true, false, false]);
  });
});
