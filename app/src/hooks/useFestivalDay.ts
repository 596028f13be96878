import type { Day } from '@foyer/core/time/clock';
import { formatDay } from '@foyer/core/time/format';
import { useCallback } from 'react';

import { programmeStrings } from '@/i18n/programme';

import { useClock } from './useClock';
import { useLanguage } from './useLanguage';
import { useProgramme } from './useProgramme';

/** The festival day that it is now. It turns at 05:00 festival time. */
export function useToday(): Day {
  return useClock(useProgramme().clock.dayOf);
}

/** Names a day for a heading, and marks today. */
export function useDayTitle(): (day: Day) => string {
  const language = useLanguage();
  const today = useToday();
  return useCallback(
    day => {
      const date = formatDay(day, language);
      return day === today ? `${programmeStrings[language].today} · ${date}` : date;
    },
    [language, today],
  );
}
