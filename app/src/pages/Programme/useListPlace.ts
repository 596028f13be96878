import { isNarrowed, type Criteria, type ProgrammeView } from '@foyer/core/programme/views';
import { useCallback, useState } from 'react';

import { useAppDispatch, useAppSelector, useAppStore } from '@/hooks/useStore';
import { listMoved, selectView, type ListPosition } from '@/store/settings';

export interface ListPlace {
  /** Undefined for a list that has not been scrolled yet. */
  startAt?: ListPosition;
  onMoved?: (position: ListPosition) => void;
}

/**
 * The chosen view and where each view was left; the chosen one's place outlasts a restart.
 * Narrowed results keep no place, so that clearing a search leads back to where the visitor was.
 */
export function useListPlace(criteria: Criteria): {
  view: ProgrammeView;
  showView: (view: ProgrammeView) => void;
  place: ListPlace;
} {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const view = useAppSelector(selectView);
  const [positions] = useState(() => {
    const { view: savedView, ...saved } = store.getState().settings.listState;
    return new Map<string, ListPosition>(saved.anchor || saved.offset ? [[savedView, saved]] : []);
  });

  const showView = useCallback(
    (next: ProgrammeView) =>
      void dispatch(listMoved({ offset: 0, ...positions.get(next), view: next })),
    [dispatch, positions],
  );
  const onMoved = (position: ListPosition): void => {
    positions.set(view, position);
    dispatch(listMoved({ ...position, view }));
  };
  const place = isNarrowed(criteria) ? {} : { startAt: positions.get(view), onMoved };
  return { view, showView, place };
}
