import { Me } from '@foyer/core/members/account';
import { ProfileView } from '@foyer/core/members/contacts';
import { IdParams, LIMITS } from '@foyer/core/members/fields';
import { DirectoryQuery, Profile, ProfileInput } from '@foyer/core/members/profile';
import type { Routes } from '../../http/routes';
import { openRequestWith, waitingFor } from '../contacts/lists';
import { refuse } from '../refuse';
import { listOf, NO_CONTENT } from '../responses';
import { searchDirectory } from './directory';
import { photoSeenBy, removePhoto, savePhoto } from './photos';
import { deleteProfile, ownProfile, profileSeenBy, saveProfile } from './profiles';
import { profileOf } from './queries';

export const profileRoutes: Routes = async (app, services) => {
  const { db } = services;
  const response = { 200: Profile };

  app.addContentTypeParser(
    /^(image\/|application\/octet-stream)/,
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  app.get(
    '/me',
    { schema: { summary: 'The accreditation for the current edition', response: { 200: Me } } },
    async ({ member }) => {
      const { email } = await db
        .selectFrom('accounts')
        .select('email')
        .where('id', '=', member.id)
        .executeTakeFirstOrThrow();
      return { ...(await ownProfile(db, member)), ...(await waitingFor(db, member)), email };
    },
  );

  app.get('/profile', { schema: { summary: 'My profile', response } }, ({ member }) =>
    ownProfile(db, member),
  );

  app.put(
    '/profile',
    { schema: { summary: 'Save my profile', body: ProfileInput, response } },
    async ({ member, body }) => {
      await saveProfile(services, member, body);
      return ownProfile(db, member);
    },
  );

  app.delete(
    '/profile',
    {
      schema: { summary: 'Delete my profile, photo, requests and messages', response: NO_CONTENT },
    },
    async ({ member }, reply) => {
      await deleteProfile(db, member);
      return reply.code(204).send();
    },
  );

  app.put(
    '/profile/photo',
    {
      bodyLimit: LIMITS.photoBytes,
      schema: { summary: 'Set my photo; the body is a JPEG, PNG or WebP image', response },
    },
    async ({ member, body }) => {
      await savePhoto(db, member, Buffer.isBuffer(body) ? body : refuse('invalidPhoto'));
      return ownProfile(db, member);
    },
  );

  app.delete(
    '/profile/photo',
    { schema: { summary: 'Remove my photo', response } },
    async ({ member }) => {
      await removePhoto(db, member);
      return ownProfile(db, member);
    },
  );

  app.get(
    '/directory',
    {
      schema: {
        summary: 'Search the visible profiles',
        querystring: DirectoryQuery,
        response: listOf(Profile),
      },
    },
    ({ member, query }) => searchDirectory(db, member, query),
  );

  app.get(
    '/profiles/:id',
    { schema: { summary: "A member's profile", params: IdParams, response: { 200: ProfileView } } },
    async ({ member, params }) => {
      const row = await profileSeenBy(db, member, params.id);
      const request = await openRequestWith(db, member, params.id);
      const withPhone = params.id === member.id || request?.status === 'accepted';
      return { ...profileOf(row, { withPhone }), request };
    },
  );

  app.get(
    '/profiles/:id/photo',
    { schema: { summary: "A member's photo, as a JPEG image", params: IdParams } },
    async ({ member, params }, reply) =>
      reply.type('image/jpeg').send(await photoSeenBy(db, member, params.id)),
  );
};
