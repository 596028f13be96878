import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { isInBackground, watchForeground } from '@/services/foreground';

export const LIST_REFRESH_MS = 10_000;

/** Asks again on each return to the page and, given an interval, for as long as it is in view. */
export function useKeptFresh(query: { refetch(): unknown }, everyMs?: number): void {
  const isFocused = useIsFocused();
  const hasBeenLeft = useRef(false);
  const refresh = useEffectEvent(() => {
    if (!isInBackground()) query.refetch();
  });

  useEffect(() => {
    if (!isFocused) return void (hasBeenLeft.current = true);
    if (hasBeenLeft.current) refresh();
    const timer = everyMs && setInterval(refresh, everyMs);
    const stopWatching = watchForeground(refresh);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [isFocused, everyMs]);
}
