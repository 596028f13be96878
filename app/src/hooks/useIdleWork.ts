import { useEffect } from 'react';

import { whenIdle } from '@/services/idle';
import { installForOffline } from '@/services/offlineApp';
import { selectProgramme } from '@/store/programme';

import { useAppSelector } from './useStore';

/** Prepares, once the first list is drawn, what the next tap or the next visit would wait for. */
export function useIdleWork(): void {
  const programme = useAppSelector(selectProgramme);
  useEffect(() => {
    if (!programme) return;
    return whenIdle(() => {
      // Reading it makes the timetable.
      void programme.showings;
      installForOffline();
    });
  }, [programme]);
}
