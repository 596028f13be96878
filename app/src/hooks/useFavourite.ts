import type { Showing } from '@foyer/core/programme/showing';

import { selectIsStarred, star, unstar } from '@/store/favourites';

import { useAppDispatch, useAppSelector } from './useStore';

/** The one place that stars and un-stars at the user's request. */
export function useFavourite(showing: Showing): { isStarred: boolean; toggle: () => void } {
  const dispatch = useAppDispatch();
  const isStarred = useAppSelector(state => selectIsStarred(state, showing));
  return { isStarred, toggle: () => dispatch(isStarred ? unstar(showing) : star(showing)) };
}
