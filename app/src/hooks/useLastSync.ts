import { formatDateTime } from '@foyer/core/time/format';

import { selectProgramme } from '@/store/programme';

import { useLanguage } from './useLanguage';
import { useAppSelector } from './useStore';

/** When the programme was last refreshed, in festival time. */
export function useLastSync(): string | undefined {
  const language = useLanguage();
  const clock = useAppSelector(selectProgramme)?.clock;
  const lastSyncAt = useAppSelector(state => state.settings.lastSyncAt);
  return clock && lastSyncAt && formatDateTime(clock.wallTimeOf(Date.parse(lastSyncAt)), language);
}
