import {
  buildCreateApi,
  coreModule,
  reactHooksModule,
  type BaseQueryFn,
} from '@reduxjs/toolkit/query/react';
import { createContext } from 'react';
import {
  createDispatchHook,
  createSelectorHook,
  createStoreHook,
  type ReactReduxContextValue,
} from 'react-redux';

import { callServer, type Call, type Problem } from '@/services/members/calls';

import { accreditationRefused, selectMemberToken, signInExpired } from './signIn';
import type { AppStore } from '../store';

export const MembersCacheContext = createContext<ReactReduxContextValue | null>(null);

const PAGE_SIZE = 30;

const asMember: BaseQueryFn<Call, unknown, Problem> = async (call, { extra, signal }) => {
  const app = extra as AppStore;
  const token = selectMemberToken(app.getState());
  if (!token) return { error: 'signedOut' };
  const answer = await callServer({ ...call, signal }, token);
  // A late answer to an earlier sign-in must neither end this one nor reach its screens.
  if (token !== selectMemberToken(app.getState())) return { error: 'signedOut' };
  if (answer.error === 'signedOut') app.dispatch(signInExpired());
  if (answer.error === 'notAccredited') app.dispatch(accreditationRefused());
  return answer;
};

const createApi = buildCreateApi(
  coreModule(),
  reactHooksModule({
    hooks: {
      useDispatch: createDispatchHook(MembersCacheContext),
      useSelector: createSelectorHook(MembersCacheContext),
      useStore: createStoreHook(MembersCacheContext),
    },
  }),
);

/** What the server has told the signed-in member. Each subject's file adds its own endpoints. */
export const membersApi = createApi({
  baseQuery: asMember,
  tagTypes: ['Profile', 'Contacts', 'Threads'],
  // Other members change things at any time, so a page that opens never starts from an old answer.
  keepUnusedDataFor: 0,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** The definition of a list that loads a page at a time. */
export function pagedList<Filter extends object | void>(url: string) {
  return {
    query: ({ queryArg, pageParam }: { queryArg: Filter; pageParam: number }): Call => ({
      url,
      params: { ...queryArg, limit: PAGE_SIZE, offset: pageParam },
    }),
    infiniteQueryOptions: {
      initialPageParam: 0,
      getNextPageParam: (page: unknown[], _pages: unknown, offset: number) =>
        page.length === PAGE_SIZE ? offset + PAGE_SIZE : undefined,
    },
  };
}
