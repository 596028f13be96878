import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { eventually, linkToken, openMembersArea, outcome, PASSWORD } from './support';

const PEOPLE = 'email,name,type\nada@example.org,Ada,press\nbo@example.org,Bo,press';

let area, smtp, received, rejected, isDown;

beforeEach(async () => {
  [received, rejected, isDown] = [[], [], false];
  smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) => done(isDown ? new Error('Closed for repairs') : undefined),
    onRcptTo: ({ address }, _session, done) =>
      done(rejected.includes(address) ? new Error('Mailbox full') : undefined),
    onData: (stream, _session, done) =>
      simpleParser(stream).then(mail => done(void received.push(mail))),
  });
  await new Promise(resolve => smtp.listen(0, '127.0.0.1', resolve));
  area = await openMembersArea('SQLite', {
    env: {
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      PUBLIC_URL: 'https://festival.example.org',
      MAIL_FROM: 'Büro <office@example.org>',
    },
  });
});

afterEach(async () => {
  await area.close();
  await new Promise(resolve => smtp.close(resolve));
});

const accredit = (people = PEOPLE) => area.run('accredit', area.file('people.csv', people));
const recipients = () => received.map(mail => mail.to.text).sort();

test('an invitation arrives in both languages, with a link that works', async () => {
  expect((await accredit()).code).toBe(0);
  expect(recipients()).toEqual(['ada@example.org', 'bo@example.org']);
  const [mail] = received;
  expect(mail.from.value).toEqual([{ name: 'Büro', address: 'office@example.org' }]);
  expect(mail.subject).toBe('Filmtage Süd: Ihre Akkreditierung / Your accreditation');
  expect(mail.text).toMatch(/Passwort für den Mitgliederbereich[^]*set your password/);
  expect(mail.text).toContain('https://festival.example.org/members/set-password?token=');
  const input = { token: linkToken(mail), password: PASSWORD };
  expect(outcome(await area.anonymous.post('/auth/set-password', input))).toBe('200');
});

test('a rejected invitation is reported, and a second run sends only that one', async () => {
  rejected = ['ada@example.org'];
  const { code, output } = await accredit();
  expect(code).toBe(1);
  expect(output).toMatch(/Cannot invite ada@example.org: .*Mailbox full/);
  expect(recipients()).toEqual(['bo@example.org']);

  rejected = [];
  expect((await accredit()).code).toBe(0);
  expect(recipients()).toEqual(['ada@example.org', 'bo@example.org']);
});

test('a mail server that is down is not tried for every row', async () => {
  isDown = true;
  const rows = Array.from({ length: 30 }, (_, i) => `p${i}@example.org,Person,press`);
  const { code, output } = await accredit(['email,name,type', ...rows].join('\n'));
  expect(code).toBe(1);
  expect(output).toContain('30 invitations not sent');
  expect(output.match(/Cannot invite/g)).toHaveLength(4);
});

test('no invitation goes out with a link that only the server itself could open', async () => {
  // Still loopback, but not a name that counts as this machine's own mail server.
  Object.assign(area.config, {
    publicUrlIsSet: false,
    smtpUrl: 'smtp://127.0.0.2:' + smtp.server.address().port,
  });
  const { code, output } = await accredit();
  expect(code).toBe(1);
  expect(output).toContain('Set PUBLIC_URL');
});

test('a reset mail that fails is logged, and can be asked for again', async () => {
  const { email } = await area.member();
  const forgot = () => area.anonymous.post('/auth/forgot-password', { email });
  isDown = true;
  expect(outcome(await forgot())).toBe('204');
  await eventually(() => area.logs.join().includes('cannot send a password link'));

  isDown = false;
  await forgot();
  const mail = await eventually(() => received[0]);
  expect(mail.text).toMatch(/neues Passwort[^]*new password/);
});
