import { DAY, HOUR, MINUTE } from '@foyer/core/time/clock';
import { countAttempt, signInLimits } from '../../src/members/accounts/attempts';
import { DATABASES } from '../support/database';
import {
  eventually,
  linkToken,
  outcome,
  PASSWORD,
  sharedMembersArea,
  tally,
  times,
} from './support';

describe.each(DATABASES)('accounts on %s', kind => {
  const area = sharedMembersArea(kind);
  const signIn = (email, password, address) =>
    area.caller(undefined, address).post('/auth/sign-in', { email, password });
  const forgot = email => area.anonymous.post('/auth/forgot-password', { email });
  const setPassword = (token, password) =>
    area.anonymous.post('/auth/set-password', { token, password });

  async function resetLink(email) {
    const before = (await area.mailsTo(email)).length;
    await forgot(email);
    return linkToken(await eventually(async () => (await area.mailsTo(email))[before]));
  }

  async function invitationLink(email) {
    await area.run('accredit', area.file('a.csv', `email,name,type\n${email},Ada Ott,press`));
    return linkToken((await area.mailsTo(email))[0]);
  }

  test('an invitation sets the password once, and the member signs in', async () => {
    const link = await invitationLink('ada@example.org');
    expect(outcome(await signIn('ada@example.org', PASSWORD))).toBe('401 wrongCredentials');
    expect(outcome(await area.caller(link).get('/me'))).toBe('401 signedOut');
    expect(outcome(await setPassword(link, 'short'))).toBe('400 invalid');
    expect(tally(await times(4, () => setPassword(link, 'Grüße aus Köln')))).toEqual({
      200: 1,
      '400 invalidLink': 3,
    });

    const { token } = (await signIn(' ADA@example.org ', 'Grüße aus Köln'.normalize('NFD'))).body;
    expect((await area.caller(token).get('/me')).body).toMatchObject({
      email: 'ada@example.org',
      displayName: 'Ada Ott',
      accreditationType: 'press',
      edition: 2027,
    });
  });

  test('invitations, reset links and sign-ins expire', async () => {
    const member = await area.member();
    const invitation = await invitationLink('late@example.org');
    const reset = await resetLink(member.email);
    area.passTime(HOUR);
    expect(outcome(await setPassword(reset, PASSWORD))).toBe('400 invalidLink');
    area.passTime(14 * DAY);
    expect(outcome(await setPassword(invitation, PASSWORD))).toBe('400 invalidLink');
    expect(outcome(await member.get('/me'))).toBe('200');
    area.passTime(16 * DAY);
    expect(outcome(await member.get('/me'))).toBe('401 signedOut');
  });

  test('a reset ends the old password, other links and other sign-ins', async () => {
    const member = await area.member();
    const [first, second] = [await resetLink(member.email), await resetLink(member.email)];
    expect(outcome(await member.get('/me'))).toBe('200');
    const { token } = (await setPassword(second, 'another password')).body;

    expect(outcome(await area.caller(token).get('/me'))).toBe('200');
    expect(outcome(await member.get('/me'))).toBe('401 signedOut');
    expect(outcome(await setPassword(first, PASSWORD))).toBe('400 invalidLink');
    expect(outcome(await signIn(member.email, PASSWORD))).toBe('401 wrongCredentials');
  });

  test('signing out ends that sign-in only', async () => {
    const member = await area.member();
    const other = area.caller((await signIn(member.email, PASSWORD)).body.token);
    await member.post('/auth/sign-out', undefined, { 'content-type': 'application/json' });
    expect(outcome(await member.get('/me'))).toBe('401 signedOut');
    expect(outcome(await other.get('/me'))).toBe('200');
  });

  test('answers alike for an address with an account and one without', async () => {
    const member = await area.member();
    const answers = async email => {
      const all = [await signIn(email, 'wrong'), ...(await times(5, () => forgot(email)))];
      return [...all, await forgot(email)].map(({ status, body }) => [status, body]);
    };
    const known = await answers(member.email);
    expect(known.map(([status]) => status)).toEqual([401, 204, 204, 204, 204, 204, 429]);
    expect(await answers('nobody@example.org')).toEqual(known);
    expect(await area.mailsTo('nobody@example.org')).toEqual([]);
  });

  test('ten wrong passwords pause that mailbox at that address, and nobody else', async () => {
    const [member, neighbour] = [await area.member(), await area.member()];
    expect(tally(await times(14, () => signIn(member.email, 'wrong')))).toEqual({
      '401 wrongCredentials': 10,
      '429 tooManyAttempts': 4,
    });
    const paused = await signIn(member.email, PASSWORD);
    expect(outcome(paused)).toBe('429 tooManyAttempts');
    expect(Number(paused.headers['retry-after'])).toBeGreaterThan(800);
    expect(outcome(await signIn(neighbour.email, PASSWORD))).toBe('200');
    expect(outcome(await signIn(member.email, PASSWORD, '127.0.0.2'))).toBe('200');
    area.passTime(15 * MINUTE);
    expect(outcome(await signIn(member.email, PASSWORD))).toBe('200');
  });

  test('a new password ends the pause', async () => {
    const member = await area.member();
    await times(10, () => signIn(member.email, 'wrong'));
    await setPassword(await resetLink(member.email), 'another password');
    expect(outcome(await signIn(member.email, 'another password'))).toBe('200');
  });

  test('a press centre signs in after 500 typos, but endless guessing is stopped', async () => {
    const member = await area.member();
    const centre = '127.0.0.3';
    for (let person = 0; person < 500; person++) {
      await countAttempt(area, signInLimits(`${person}@example.org`, centre));
    }
    expect(tally(await times(12, () => signIn(member.email, PASSWORD, centre)))).toEqual({
      200: 12,
    });

    await area.db.updateTable('attempts').set({ count: 2_500 }).where('count', '=', 500).execute();
    expect(outcome(await signIn('next@example.org', 'guess', centre))).toBe('429 tooManyAttempts');
  });

  test('neither the database nor the log holds a secret', async () => {
    const [member, contact] = [await area.member(), await area.member()];
    const link = await resetLink(member.email);
    const { token } = (await signIn(member.email, PASSWORD)).body;
    await member.say(await area.connect(member, contact), 'a private word');
    await member.get('/directory?q=sought');
    await area.anonymous.get(`/members/set-password?token=${link}`);
    await area.anonymous.post('/auth/sign-in', `{"password":"${PASSWORD}`, {
      'content-type': 'application/json',
    });

    const [stored, log] = [await area.stored(), area.logs.join('')];
    expect(stored).toContain('$argon2id$');
    expect(log).toContain('/directory');
    for (const secret of [PASSWORD, token, link]) expect(stored + log).not.toContain(secret);
    for (const secret of ['private word', 'sought', member.email])
      expect(log).not.toContain(secret);
  });
});
