import { DEMO_ACCOUNTS, DEMO_PASSWORD, seedMembersDemo } from '../../src/members/demo';
import { DATABASES } from '../support/database';
import { FEED, linkToken, openMembersArea, outcome, PASSWORD } from './support';

const PEOPLE = `email,name,company,type
Ada@Example.org,Ada Ott,"Ott, Film & Co",industry
bo@example.org,Bo Ek,,Presse
ada@example.org,Ada Ott,"Ott, Film & Co",industry
`;
const SALES = `filmId,salesCompany,contactText,territoriesAvailable,rightsTypes,screenerAvailable
quiet,Maré Sales,"Inês
ines@example.org",DE; Frankreich; Benelux,theatrical|tv,ja
lumir,Acme,,,,
`;

describe.each(DATABASES)("the editor's commands on %s", kind => {
  let area;
  beforeEach(async () => (area = await openMembersArea(kind)));
  afterEach(() => area.close());
  const load = (command, content, ...options) =>
    area.run(command, area.file('list.csv', content), ...options);

  async function joins(email) {
    const token = linkToken((await area.mailsTo(email)).at(-1));
    const { body } = await area.anonymous.post('/auth/set-password', { token, password: PASSWORD });
    return area.caller(body.token);
  }

  test('accredit invites each person once, and a second run changes and sends nothing', async () => {
    expect((await load('accredit', PEOPLE)).output).toContain('2 accredited');
    const before = await area.stored();
    expect(await load('accredit', PEOPLE)).toMatchObject({ code: 0 });
    expect(await area.stored()).toBe(before);
    expect(await area.mailsTo('ada@example.org')).toHaveLength(1);

    const bo = await joins('bo@example.org');
    await load('accredit', PEOPLE.replace('Presse', 'industry'));
    expect((await bo.get('/me')).body.accreditationType).toBe('industry');
    expect(await area.mailsTo('bo@example.org')).toHaveLength(1);
  });

  test('accredit names every bad row and takes none', async () => {
    const bad = `${PEOPLE}no-address,Cem,,press\ndi@example.org,Di,,guest\nbo@example.org,Bob,,press`;
    const { code, output } = await load('accredit', bad);
    expect(code).toBe(1);
    expect(output).toMatch(/row 5.*"no-address" must be an email address/);
    expect(output).toMatch(/row 6.*"guest"/);
    expect(output).toMatch(/row 7.*also in row 3/);
    expect(await area.stored()).not.toContain('ada@example.org');
  });

  test('revoke holds from the next request, until the person is reinstated', async () => {
    await load('accredit', PEOPLE);
    const ada = await joins('ada@example.org');
    expect((await area.run('revoke', 'ADA@example.org')).code).toBe(0);
    expect(outcome(await ada.get('/me'))).toBe('403 notAccredited');
    expect((await load('accredit', PEOPLE)).output).toContain('ada@example.org was revoked');
    expect(outcome(await ada.get('/me'))).toBe('403 notAccredited');
    await load('accredit', PEOPLE, '--reinstate');
    expect(outcome(await ada.get('/me'))).toBe('200');
    expect((await area.run('revoke', 'nobody@example.org')).code).toBe(1);
  });

  test('a new edition needs a new accreditation and new sales data, and keeps the profile', async () => {
    await load('accredit', PEOPLE);
    await load('sales', SALES);
    const ada = await joins('ada@example.org');
    await ada.put('/profile', { displayName: 'Ada', bio: 'Kept' });
    await area.publish({ ...FEED, meta: { edition: 2028 } });
    expect(outcome(await ada.get('/me'))).toBe('403 notAccredited');
    await load('accredit', PEOPLE);
    expect((await ada.get('/profile')).body).toMatchObject({ bio: 'Kept', edition: 2028 });
    expect((await ada.get('/sales')).body).toEqual([]);
  });

  test('sales loads the data that members search by title, director or company', async () => {
    await load('sales', SALES);
    const member = await area.member();
    expect((await member.get('/sales/quiet')).body).toEqual({
      filmId: 'quiet',
      salesCompany: 'Maré Sales',
      contactText: 'Inês\nines@example.org',
      territoriesAvailable: ['DE', 'FR', 'Benelux'],
      rightsTypes: ['theatrical', 'tv'],
      screenerAvailable: true,
    });
    expect(outcome(await member.get('/sales/unsold'))).toBe('404 notFound');
    const titles = async query => (await member.get(`/sales?${query}`)).body.map(row => row.title);
    expect(await titles('q=')).toEqual(['Lumír', 'The Quiet Year']);
    expect(await titles('language=de&limit=1')).toEqual(['Ein Jahr Stille']);
    expect(await titles('q=zulaw')).toEqual(['Lumír']);
    expect(await titles('q=mare')).toEqual(['The Quiet Year']);
  });

  test('sales replaces the data as a whole, or not at all', async () => {
    await load('sales', SALES);
    const member = await area.member();
    const refused = await load('sales', 'filmId,salesCompany\nlumir,New\nlumir,Newer\nlost,New');
    expect(refused.code).toBe(1);
    expect(refused.output).toMatch(/row 3.*also in row 2[^]*row 4.*"lost"/);
    expect((await member.get('/sales/lumir')).body.salesCompany).toBe('Acme');

    expect((await load('sales', 'filmId,salesCompany\nlumir,New')).output).toContain('quiet');
    expect((await member.get('/sales')).body).toMatchObject([{ salesCompany: 'New' }]);
  });

  test('the demo accounts exist only once they are seeded, which can be repeated', async () => {
    const signIn = email =>
      area.anonymous.post('/auth/sign-in', { email, password: DEMO_PASSWORD });
    const as = async email => area.caller((await signIn(email)).body.token);
    expect(outcome(await signIn(DEMO_ACCOUNTS.industry))).toBe('401 wrongCredentials');
    await seedMembersDemo(area);
    expect((await seedMembersDemo(area)).join()).toContain(DEMO_PASSWORD);

    const industry = await as(DEMO_ACCOUNTS.industry);
    expect((await industry.get('/me')).body).toMatchObject({
      incomingRequests: 1,
      unreadMessages: 1,
    });
    expect((await industry.get('/sales')).body).toHaveLength(3);
    expect((await (await as(DEMO_ACCOUNTS.press)).get('/me')).body.accreditationType).toBe('press');
    expect(outcome(await (await as(DEMO_ACCOUNTS.notAccredited)).get('/me'))).toBe(
      '403 notAccredited',
    );
  });
});
