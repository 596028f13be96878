import { showingOf } from '@foyer/core/plan/favourites';
import type { Showing } from '@foyer/core/programme/showing';

import { keepStills } from '@/services/stills';

import { selectPlan, starred } from './favourites';
import { selectProgramme, syncSucceeded } from './programme';
import type { StartListening } from './store';

function keepStillsOf(showings: (Showing | undefined)[]): void {
  keepStills(showings.flatMap(showing => (showing?.kind === 'screening' ? showing.film : [])));
}

export function keepFavouriteStills(startListening: StartListening): void {
  startListening({
    actionCreator: starred,
    effect: ({ payload }, { getState }) => {
      const programme = selectProgramme(getState());
      keepStillsOf([programme && showingOf(programme, payload)]);
    },
  });
  startListening({
    actionCreator: syncSucceeded,
    effect: (_action, { getState }) => keepStillsOf(selectPlan(getState())),
  });
}
