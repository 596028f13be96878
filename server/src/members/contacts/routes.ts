import {
  AnswerInput,
  ContactRequest,
  RequestInput,
  RequestsQuery,
} from '@foyer/core/members/contacts';
import { IdParams, PageQuery } from '@foyer/core/members/fields';
import {
  Message,
  MessageInput,
  MessagesQuery,
  ReadInput,
  Thread,
} from '@foyer/core/members/messages';
import type { Routes } from '../../http/routes';
import { refuse } from '../refuse';
import { listOf, NO_CONTENT } from '../responses';
import { listRequests, listThreads } from './lists';
import { acceptedThread, listMessages, markRead, sendMessage } from './messages';
import { answerRequest, sendRequest } from './requests';

export const contactRoutes: Routes = async (app, services) => {
  const { db } = services;

  app.get(
    '/requests',
    {
      schema: {
        summary: 'My contact requests',
        querystring: RequestsQuery,
        response: listOf(ContactRequest),
      },
    },
    ({ member, query }) => listRequests(db, member, query),
  );

  app.post(
    '/requests',
    {
      schema: {
        summary: 'Send a contact request',
        body: RequestInput,
        response: { 201: ContactRequest },
      },
    },
    async ({ member, body }, reply) =>
      reply.code(201).send(await sendRequest(services, member, body)),
  );

  app.patch(
    '/requests/:id',
    {
      schema: {
        summary: 'Accept, decline or withdraw a request',
        params: IdParams,
        body: AnswerInput,
        response: { 200: ContactRequest },
      },
    },
    ({ member, params, body }) => answerRequest(services, member, params.id, body.action),
  );

  app.get(
    '/threads',
    {
      schema: {
        summary: 'My threads, the most recently active first',
        querystring: PageQuery,
        response: listOf(Thread),
      },
    },
    ({ member, query }) => listThreads(db, member, query),
  );

  app.get(
    '/threads/:id',
    { schema: { summary: 'One thread', params: IdParams, response: { 200: Thread } } },
    async ({ member, params: { id } }) => {
      await acceptedThread(db, member, id);
      const [thread] = await listThreads(db, member, { id, limit: 1, offset: 0 });
      return thread ?? refuse('notFound');
    },
  );

  app.get(
    '/threads/:id/messages',
    {
      schema: {
        summary: "A page of a thread's messages, oldest first",
        params: IdParams,
        querystring: MessagesQuery,
        response: listOf(Message),
      },
    },
    ({ member, params, query }) => listMessages(db, member, params.id, query),
  );

  app.post(
    '/threads/:id/messages',
    {
      schema: {
        summary: 'Send a message',
        params: IdParams,
        body: MessageInput,
        response: { 201: Message },
      },
    },
    async ({ member, params, body }, reply) =>
      reply.code(201).send(await sendMessage(services, member, params.id, body)),
  );

  app.post(
    '/threads/:id/read',
    {
      schema: {
        summary: "Mark the other side's messages as read, up to a position",
        params: IdParams,
        body: ReadInput,
        response: NO_CONTENT,
      },
    },
    async ({ member, params, body }, reply) => {
      await markRead(services, member, params.id, body.upTo);
      return reply.code(204).send();
    },
  );
};
