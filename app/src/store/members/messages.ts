import { lastWithoutGap, mergeMessages } from '@foyer/core/members/conversation';
import type { Message, MessageInput, Thread } from '@foyer/core/members/messages';

import type { Answer } from '@/services/members/calls';

import { membersApi, pagedList } from './api';

const MESSAGES_PER_CALL = 50;

const threadPath = (id: string): string => `/threads/${encodeURIComponent(id)}`;

const reading = membersApi.injectEndpoints({
  endpoints: build => ({
    threads: build.infiniteQuery<Thread[], void, number>({
      ...pagedList<void>('/threads'),
      providesTags: ['Contacts', 'Threads'],
    }),
    thread: build.query<Thread, string>({ query: id => ({ url: threadPath(id) }) }),
    /** The newest page at first; after that, each call adds what has arrived since. */
    messages: build.query<Message[], string>({
      async queryFn(threadId, { getState }, _options, call): Promise<Answer<Message[]>> {
        const known = reading.endpoints.messages.select(threadId)(getState() as never).data;
        const params = { after: known && lastWithoutGap(known), limit: MESSAGES_PER_CALL };
        return (await call({ url: `${threadPath(threadId)}/messages`, params })) as Answer<
          Message[]
        >;
      },
      merge: (known, arrived) => (arrived.length > 0 ? mergeMessages(known, arrived) : known),
    }),
  }),
});

const adding = (threadId: string, messages: Message[]) =>
  reading.util.updateQueryData('messages', threadId, known => mergeMessages(known, messages));

export const { useThreadsInfiniteQuery, useThreadQuery, useMessagesQuery } = reading;

export const { useLoadEarlierMutation, useSendMessageMutation, useMarkReadMutation } =
  membersApi.injectEndpoints({
    endpoints: build => ({
      loadEarlier: build.mutation<Message[], { threadId: string; before: number }>({
        query: ({ threadId, before }) => ({
          url: `${threadPath(threadId)}/messages`,
          params: { before, limit: MESSAGES_PER_CALL },
        }),
        async onQueryStarted({ threadId }, { dispatch, queryFulfilled }) {
          const answer = await queryFulfilled.catch(() => undefined);
          if (answer) dispatch(adding(threadId, answer.data));
        },
      }),
      sendMessage: build.mutation<Message, MessageInput & { threadId: string }>({
        query: ({ threadId, ...data }) => ({
          url: `${threadPath(threadId)}/messages`,
          method: 'POST',
          data,
        }),
        async onQueryStarted({ threadId }, { dispatch, queryFulfilled }) {
          const answer = await queryFulfilled.catch(() => undefined);
          if (answer) dispatch(adding(threadId, [answer.data]));
        },
      }),
      markRead: build.mutation<unknown, { threadId: string; upTo: number }>({
        query: ({ threadId, upTo }) => ({
          url: `${threadPath(threadId)}/read`,
          method: 'POST',
          data: { upTo },
        }),
        invalidatesTags: ['Threads'],
      }),
    }),
  });
