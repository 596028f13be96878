import type { Showing } from '@foyer/core/programme/showing';

import { selectIsStarred, star, unstar } from '@/store/favourites';

import { useCalendarEntry } from './useCalendarEntry';
import { useAppDispatch, useAppSelector } from './useStore';

/** The one place that stars and un-stars at the user's request. */
export function useFavourite(showing: Showing): { isStarred: boolean; toggle: () => void } {
  const dispatch = useAppDispatch();
  const isStarred = useAppSelector(state => selectIsStarred(state, showing));
  const { offerRemoval } = useCalendarEntry();
  const toggle = (): void => {
    dispatch(isStarred ? unstar(showing) : star(showing));
    if (isStarred) void offerRemoval(showing.key);
  };
  return { isStarred, toggle };
}
