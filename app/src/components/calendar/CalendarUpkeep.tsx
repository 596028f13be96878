import { useEffect, useEffectEvent } from 'react';

import { useCalendarReport } from '@/hooks/useCalendarReport';
import { useAppDispatch } from '@/hooks/useStore';
import { watchForeground } from '@/services/foreground';
import { finishWaitingAdd, refreshEntries } from '@/store/calendar/entries';

/**
 * At the start and on each return to the app, finishes an add that waited for access, notices
 * entries that the user deleted, and retries updates that failed.
 */
export function CalendarUpkeep(): null {
  const dispatch = useAppDispatch();
  const tell = useCalendarReport();

  const catchUp = useEffectEvent(async (): Promise<void> => {
    const report = await dispatch(finishWaitingAdd());
    if (!report) await dispatch(refreshEntries());
    else await tell(report, report !== 'failed' && report.results.length > 1 ? 'all' : 'one');
  });
  useEffect(() => {
    void catchUp();
    return watchForeground(() => void catchUp());
  }, []);
  return null;
}
