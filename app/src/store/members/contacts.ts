import type {
  ContactRequest,
  Direction,
  RequestAction,
  RequestInput,
} from '@foyer/core/members/contacts';

import type { Problem } from '@/services/members/calls';

import { membersApi, pagedList } from './api';

// A refusal means that the other side acted first, so what is shown is out of date then too.
const unlessOffline = (_result: unknown, problem?: Problem): 'Contacts'[] =>
  problem === 'connection' ? [] : ['Contacts'];

export const { useRequestsInfiniteQuery, useSendRequestMutation, useAnswerRequestMutation } =
  membersApi.injectEndpoints({
    endpoints: build => ({
      requests: build.infiniteQuery<ContactRequest[], { direction: Direction }, number>({
        ...pagedList<{ direction: Direction }>('/requests'),
        providesTags: ['Contacts'],
      }),
      sendRequest: build.mutation<ContactRequest, RequestInput>({
        query: data => ({ url: '/requests', method: 'POST', data }),
        invalidatesTags: unlessOffline,
      }),
      answerRequest: build.mutation<ContactRequest, { id: string; action: RequestAction }>({
        query: ({ id, action }) => ({ url: `/requests/${id}`, method: 'PATCH', data: { action } }),
        invalidatesTags: unlessOffline,
      }),
    }),
  });
