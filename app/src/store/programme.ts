import type { Feed } from '@foyer/core/feed/schema';
import { indexFeed, type Programme } from '@foyer/core/programme/programme';
import { createAction, type Reducer } from '@reduxjs/toolkit';

import { largeStore } from '@/services/storage/largeStore';

import type { Format } from './persistence';
import type { RootState } from './store';

/** A new version arrived. `previous` is the one that it replaces. */
export const programmeReplaced = createAction<{ feed: Feed; previous: Feed | null }>(
  'programme/replaced',
);

/** The cached programme is the server's, whether or not it changed. */
export const syncSucceeded = createAction<{ at: string; version: string }>(
  'programme/syncSucceeded',
);

export const programmeFormat: Format = {
  name: 'programme',
  version: 1,
  store: largeStore,
  isCache: true,
};

// Not a slice, because Immer would walk and freeze every record of the feed.
export const programmeReducer: Reducer<{ feed: Feed | null }> = (state = { feed: null }, action) =>
  programmeReplaced.match(action) ? { feed: action.payload.feed } : state;

export const selectProgramme = ({ programme }: RootState): Programme | undefined =>
  programme.feed ? indexFeed(programme.feed) : undefined;
