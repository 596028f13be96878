import { hasMoved, whereaboutsOf, type Whereabouts } from '@foyer/core/calendar/changes';
import { planKey } from '@foyer/core/plan/favourites';
import { indexFeed } from '@foyer/core/programme/programme';
import { isAnyOf } from '@reduxjs/toolkit';

import { programmeReplaced, syncSucceeded } from '../programme';
import { languageChosen } from '../settings';
import type { StartListening } from '../store';
import { refreshEntries } from './entries';
import { selectFollowed } from './selectors';
import { movesFound } from './slice';

export function keepCalendarRight(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(syncSucceeded, languageChosen),
    effect: async (_action, { dispatch }) => void (await dispatch(refreshEntries())),
  });

  startListening({
    actionCreator: programmeReplaced,
    effect: ({ payload: { feed, previous } }, { dispatch, getState }) => {
      const { edition } = feed.meta;
      if (previous?.meta.edition !== edition) return;
      const state = getState();
      const before = indexFeed(previous).showingByKey;
      const formerly: Record<string, Whereabouts> = {};
      for (const showing of selectFollowed(state)) {
        const key = planKey(edition, showing.key);
        const old = before.get(showing.key);
        // After two moves, the user still remembers the first time.
        const was = state.calendar.formerly[key] ?? (old && whereaboutsOf(old));
        if (was && hasMoved(was, showing)) formerly[key] = was;
      }
      dispatch(movesFound(formerly));
    },
  });
}
