import { DAY } from '@foyer/core/time/clock';
import { issueToken } from '../../src/members/accounts/tokens';
import { DATABASES } from '../support/database';
import { EDITION, outcome, PASSWORD, picture, sharedMembersArea } from './support';

const ROLES = ['anonymous', 'expired', 'notAccredited', 'revoked', 'stranger', 'declined', 'owner'];

const everyone = result => Object.fromEntries(ROLES.map(role => [role, result]));
const members = (stranger, declined = stranger, owner = stranger) => ({
  anonymous: '401 signedOut',
  expired: '401 signedOut',
  notAccredited: '403 notAccredited',
  revoked: '403 notAccredited',
  stranger,
  declined,
  owner,
});
const ownerOnly = result => members('404 notFound', '403 blocked', result);

// The owner has a visible profile with a photo, a contact, and a pending request from another
// member. Calls name the owner's records; the one whom the owner declined names their old thread.
const ROUTES = {
  'GET /openapi.json': [everyone('200')],
  'POST /auth/sign-in': [
    everyone('200'),
    ({ owner }) => ({ email: owner.email, password: PASSWORD }),
  ],
  'POST /auth/forgot-password': [everyone('204'), (_, role) => ({ email: `${role}@example.org` })],
  'POST /auth/set-password': [
    everyone('400 invalidLink'),
    ({ owner }) => ({ token: owner.token, password: PASSWORD }),
  ],
  'POST /auth/sign-out': [{ ...everyone('204'), anonymous: '401 signedOut' }],
  'GET /me': [members('200')],
  'GET /profile': [members('200')],
  'PUT /profile': [members('200'), () => ({ displayName: 'New Name' })],
  'DELETE /profile': [members('204')],
  'PUT /profile/photo': [members('200'), ({ photo }) => photo],
  'DELETE /profile/photo': [members('200')],
  'GET /directory': [members('200')],
  'GET /profiles/:id': [members('200', '404 notFound')],
  'GET /profiles/:id/photo': [members('200', '404 notFound')],
  'GET /requests': [members('200')],
  'POST /requests': [
    members('201', '403 blocked', '400 ownProfile'),
    ({ owner }) => ({ toUserId: owner.id }),
  ],
  'PATCH /requests/:id': [
    members('404 notFound', '403 wrongSide', '200'),
    () => ({ action: 'accept' }),
  ],
  'GET /threads': [members('200')],
  'GET /threads/:id': [ownerOnly('200')],
  'GET /threads/:id/messages': [ownerOnly('200')],
  'POST /threads/:id/messages': [ownerOnly('201'), () => ({ body: 'Hello' })],
  'POST /threads/:id/read': [ownerOnly('204'), () => ({ upTo: 1 })],
  'GET /sales': [members('200')],
  'GET /sales/:filmId': [members('200')],
};

// The programme, its stills and the web build are open to all, and have tests of their own.
const PUBLIC = /^(OPTIONS \*|GET \/(programme.*|stills\/.*|health|\.well-known\/.*|\*|))$/;

describe.each(DATABASES)('access on %s', kind => {
  const served = new Set();
  const area = sharedMembersArea(kind, {
    prepare: app =>
      app.addHook('onRoute', ({ method, url }) => {
        for (const verb of [method].flat()) if (verb !== 'HEAD') served.add(`${verb} ${url}`);
      }),
  });

  beforeAll(() => area.run('sales', area.file('sales.csv', 'filmId,salesCompany\nquiet,Acme')));

  async function cast() {
    const [owner, contact, asker, stranger, declined, revoked] = await Promise.all(
      Array.from({ length: 6 }, () => area.member()),
    );
    const photo = await picture().jpeg().toBuffer();
    await owner.upload(photo);
    const declinedId = await area.connect(declined, owner);
    await owner.answer(declinedId, 'decline');
    await area.connect(revoked, owner);
    await area.run('revoke', revoked.email);
    const threadId = await area.connect(contact, owner);
    const pendingId = (await asker.ask(owner)).body.id;
    return {
      anonymous: area.anonymous,
      notAccredited: await area.member('Last Year', null, EDITION - 1),
      expired: area.caller(await issueToken(area.db, owner.id, 'signIn', area.now() - 31 * DAY)),
      ...{ revoked, stranger, declined, owner, photo, declinedId, threadId, pendingId },
    };
  }

  test('the table names every route', () => {
    expect([...served].filter(route => !PUBLIC.test(route)).sort()).toEqual(
      Object.keys(ROUTES).sort(),
    );
  });

  test('the OpenAPI document describes every route', async () => {
    const { paths } = (await area.anonymous.get('/openapi.json')).body;
    const described = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map(verb => `${verb.toUpperCase()} ${path.replace(/{(\w+)}/, ':$1')}`),
    );
    expect(['GET /openapi.json', ...described].sort()).toEqual(Object.keys(ROUTES).sort());
    const { schema } = paths['/profile'].put.requestBody.content['application/json'];
    expect(schema.properties.bio.maxLength).toBe(500);
  });

  test.each(Object.entries(ROUTES))('%s', async (route, [expected, bodyFor]) => {
    const scene = await cast();
    const [method, pattern] = route.split(' ');
    const results = {};
    for (const role of ROLES) {
      const ownRecord = pattern.startsWith('/requests') ? scene.pendingId : scene.threadId;
      const record = role === 'declined' ? scene.declinedId : ownRecord;
      const id = pattern.startsWith('/profiles') ? scene.owner.id : record;
      const path = pattern.replace(':id', id).replace(':filmId', 'quiet');
      const body = bodyFor?.(scene, role);
      const headers = Buffer.isBuffer(body) ? { 'content-type': 'image/jpeg' } : {};
      const response = await scene[role][method.toLowerCase()](path, body, headers);
      results[role] = outcome(response);
      if (pattern !== '/openapi.json') expect(response.headers['cache-control']).toBe('no-store');
    }
    expect(results).toEqual(expected);
  });
});
