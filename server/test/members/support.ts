import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import sharp from 'sharp';
import { accredit, accreditationsOf } from '../../src/members/accounts/accreditations';
import { hashPassword } from '../../src/members/accounts/passwords';
import { issueToken } from '../../src/members/accounts/tokens';
import { openFestival } from '../support/festival';

export const EDITION = 2027;
export const PASSWORD = 'correct horse battery';

export const FEED = {
  meta: { edition: EDITION, festivalName: 'Filmtage Süd' },
  films: [
    {
      id: 'quiet',
      titleOriginal: 'The Quiet Year',
      titleDe: 'Ein Jahr Stille',
      originalLanguage: 'en',
    },
    { id: 'lumir', titleOriginal: 'Lumír', directors: ['Ada Żuławska'] },
    { id: 'unsold', titleOriginal: 'Unsold' },
  ],
};

export const picture = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: '#c33' } });

export const linkToken = mail => /\/members\/set-password\?token=(\w+)/.exec(mail.text)[1];

const passwordHash = hashPassword(PASSWORD);

/** A festival with a published programme, and shortcuts to members who are signed in. */
export async function openMembersArea(kind, options = {}) {
  const festival = await openFestival(kind, options);
  const { app, db, now } = festival;
  await festival.publish(FEED);
  let people = 0;

  /** Calls the API; the result has `status`, `body` and `headers`. */
  function caller(token, remoteAddress = '127.0.0.1') {
    const call =
      method =>
      async (url, payload, headers = {}) => {
        const authorization = token ? { authorization: `Bearer ${token}` } : {};
        const response = await app.inject({
          method,
          url,
          payload,
          remoteAddress,
          headers: { ...authorization, ...headers },
        });
        const isJson = response.headers['content-type']?.includes('json') && response.body;
        const body = isJson ? response.json() : response.rawPayload;
        return { status: response.statusCode, body, headers: response.headers };
      };
    const methods = ['get', 'post', 'put', 'patch', 'delete'];
    return Object.fromEntries(methods.map(method => [method, call(method.toUpperCase())]));
  }

  /** With a visible profile unless `profile` is null. */
  async function member(name = 'Some One', profile = {}, edition = EDITION) {
    const email = `member${++people}@example.org`;
    const person = { email, name, company: 'Listed Ltd', type: 'industry' };
    await accredit(db, edition, [person], { now: now() });
    const { id } = await accreditationsOf(db, edition)
      .where('email', '=', email)
      .executeTakeFirst();
    await db
      .updateTable('accounts')
      .set({ password_hash: await passwordHash })
      .where('id', '=', id)
      .execute();
    const token = await issueToken(db, id, 'signIn', now());
    const api = caller(token);
    if (profile) await api.put('/profile', { displayName: name, visible: true, ...profile });
    return {
      ...api,
      id,
      email,
      token,
      ask: (other, message = 'Hello') => api.post('/requests', { toUserId: other.id, message }),
      answer: (requestId, action) => api.patch(`/requests/${requestId}`, { action }),
      say: (threadId, body, rest) => api.post(`/threads/${threadId}/messages`, { body, ...rest }),
      upload: (bytes, type = 'image/jpeg') =>
        api.put('/profile/photo', bytes, { 'content-type': type }),
      finds: async query =>
        (await api.get(`/directory?${new URLSearchParams(query)}`)).body.map(
          found => found.displayName,
        ),
    };
  }

  /** Makes two members contacts, and returns the id of their thread. */
  async function connect(from, to) {
    const { id } = (await from.ask(to)).body;
    await to.answer(id, 'accept');
    return id;
  }

  async function mailsTo(email) {
    const outbox = join(festival.config.dataDir, 'outbox');
    const names = existsSync(outbox) ? readdirSync(outbox).sort() : [];
    const mails = await Promise.all(
      names.map(name => simpleParser(readFileSync(join(outbox, name)))),
    );
    return mails.filter(mail => mail.to.text === email);
  }

  /** Every row of every table, as text. */
  async function stored() {
    const tables = await db.introspection.getTables();
    const rows = tables.map(({ name }) => db.selectFrom(name).selectAll().execute());
    return JSON.stringify(await Promise.all(rows));
  }

  return { ...festival, anonymous: caller(), caller, member, connect, mailsTo, stored };
}

/** One members' area for the tests of a `describe` block. */
export function sharedMembersArea(kind, options) {
  const area = {};
  beforeAll(async () => Object.assign(area, await openMembersArea(kind, options)));
  afterAll(() => area.close());
  return area;
}

/** `403 blocked`, or just `200`. */
export const outcome = ({ status, body }) => [status, body?.code].filter(Boolean).join(' ');

export function tally(responses) {
  const counts = {};
  for (const key of responses.map(outcome)) counts[key] = (counts[key] ?? 0) + 1;
  return counts;
}

export const times = (count, work) => Promise.all(Array.from({ length: count }, (_, i) => work(i)));

/** Mail leaves beside the answer, and on a busy machine after it. */
export async function eventually(check) {
  for (let tries = 0; tries < 200; tries++) {
    const result = await check();
    if (result) return result;
    await new Promise(resolve => setTimeout(resolve, 25));
  }
  throw new Error('It did not happen.');
}
