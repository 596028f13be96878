import type { Showing } from '@foyer/core/programme/showing';
import { useRef, useState } from 'react';

import { calendarStrings } from '@/i18n/calendar';
import { calendarAdapter } from '@/services/calendar/adapter';
import { downloadCalendarFile } from '@/store/calendar/downloads';
import { addToCalendar } from '@/store/calendar/entries';

import { useCalendarReport, type AddScope } from './useCalendarReport';
import { useFeedback } from './useFeedback';
import { useStrings } from './useLanguage';
import { useAppDispatch } from './useStore';

const DOUBLE_TAP_MS = 600;

interface Adding {
  add(showings: Showing[]): void;
  isBusy: boolean;
}

/** Adds to the device's calendar, or downloads a file in a browser. A double tap counts once. */
export function useCalendarAdd(scope: AddScope): Adding {
  const dispatch = useAppDispatch();
  const strings = useStrings(calendarStrings);
  const { notify } = useFeedback();
  const tell = useCalendarReport();
  const [isBusy, setIsBusy] = useState(false);
  const last = useRef({ keys: '', ignoredUntil: 0 });

  const add = async (showings: Showing[]): Promise<void> => {
    const keys = showings.map(showing => showing.key);
    if (last.current.keys === keys.join() && performance.now() < last.current.ignoredUntil) return;
    const tap = { keys: keys.join(), ignoredUntil: performance.now() + DOUBLE_TAP_MS };
    last.current = tap;

    if (calendarAdapter.kind === 'file') {
      const count = dispatch(downloadCalendarFile(calendarAdapter, showings));
      return notify({ text: strings.downloaded(count) });
    }
    tap.ignoredUntil = Infinity;
    setIsBusy(true);
    const report = await dispatch(addToCalendar(keys));
    tap.ignoredUntil = 0;
    setIsBusy(false);
    await tell(report, scope);
  };
  return { add: showings => void add(showings), isBusy };
}
