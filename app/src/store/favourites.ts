import {
  favouriteKey,
  lastSeenOf,
  newFavourite,
  planKey,
  planOf,
  showingOf,
  type Favourite,
} from '@foyer/core/plan/favourites';
import { indexFeed } from '@foyer/core/programme/programme';
import type { Showing } from '@foyer/core/programme/showing';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Format } from './persistence';
import { programmeReplaced, selectProgramme } from './programme';
import type { AppThunk, RootState } from './store';

interface Favourites {
  /** By `planKey`. Other editions' stay, in case the festival goes back to that programme. */
  items: Record<string, Favourite>;
}

const initialState: Favourites = { items: {} };

export const favouritesFormat: Format = { name: 'favourites', version: 1 };

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {
    starred({ items }, { payload }: PayloadAction<Favourite>) {
      items[favouriteKey(payload)] ??= payload;
    },
    /** Takes the favourite's `planKey`. */
    unstarred({ items }, { payload }: PayloadAction<string>) {
      delete items[payload];
    },
  },
  extraReducers: builder =>
    builder.addCase(programmeReplaced, ({ items }, { payload }) => {
      for (const favourite of Object.values(items)) {
        const showing = showingOf(indexFeed(payload.feed), favourite);
        if (showing) favourite.lastSeen = lastSeenOf(showing);
      }
    }),
});

export const { starred, unstarred } = favouritesSlice.actions;

const selectEdition = ({ programme }: RootState): number => programme.feed?.meta.edition ?? 0;

export const selectPlanKey = (state: RootState, showing: Showing): string =>
  planKey(selectEdition(state), showing.key);

export const selectIsStarred = (state: RootState, showing: Showing): boolean =>
  selectPlanKey(state, showing) in state.favourites.items;

/** This edition's favourites, also those that are no longer in the programme. */
export const selectFavourites = createSelector(
  [({ favourites }: RootState) => favourites.items, selectEdition],
  (items, edition): Favourite[] =>
    Object.values(items).filter(favourite => favourite.edition === edition),
);

/** The starred showings, in time order. */
export const selectPlan = createSelector(
  [selectProgramme, selectFavourites],
  (programme, favourites): Showing[] => (programme ? planOf(programme, favourites) : []),
);

export const star =
  (showing: Showing): AppThunk =>
  (dispatch, getState) => {
    dispatch(starred(newFavourite(selectEdition(getState()), showing, Date.now())));
  };

export const unstar =
  (showing: Showing): AppThunk =>
  (dispatch, getState) => {
    dispatch(unstarred(selectPlanKey(getState(), showing)));
  };
