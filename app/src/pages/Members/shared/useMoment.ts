import { DEFAULT_TIME_ZONE } from '@foyer/core/feed/schema';
import { createClock } from '@foyer/core/time/clock';
import { formatDateTime } from '@foyer/core/time/format';

import { useLanguage } from '@/hooks/useLanguage';
import { useAppSelector } from '@/hooks/useStore';
import { selectProgramme } from '@/store/programme';

const DEFAULT_CLOCK = createClock(DEFAULT_TIME_ZONE);

/** Writes a server's timestamp in festival time, like every other time in the app. */
export function useMoment(): (timestamp: string) => string {
  const language = useLanguage();
  const clock = useAppSelector(selectProgramme)?.clock ?? DEFAULT_CLOCK;
  return timestamp => formatDateTime(clock.wallTimeOf(Date.parse(timestamp)), language);
}
