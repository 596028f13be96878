import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { namePage } from '@/services/document';

import { useAppSelector } from './useStore';

/** Names the browser's tab after the page in front. */
export function usePageTitle(title: string): void {
  const festivalName = useAppSelector(state => state.programme.feed?.meta.festivalName) ?? 'Foyer';
  useFocusEffect(
    useCallback(
      () => namePage(title ? `${title} · ${festivalName}` : festivalName),
      [title, festivalName],
    ),
  );
}
