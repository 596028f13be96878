import type { Showing } from '@foyer/core/programme/showing';

import { calendarStrings } from '@/i18n/calendar';
import { addToCalendar, moveEntry } from '@/store/calendar/entries';
import { selectDownload, selectRecord, selectUnwantedRecord } from '@/store/calendar/selectors';

import { useFeedback } from './useFeedback';
import { useStrings } from './useLanguage';
import { useAppStore } from './useStore';

interface Moved {
  /** What became of the calendar entry, if there was one. */
  remark?: string;
  undo?: () => void;
}

/** For after a star has moved to another screening: takes the calendar entry along. */
export function useCalendarMove(): (from: Showing, to: Showing) => Promise<Moved> {
  const { dispatch, getState } = useAppStore();
  const { notify } = useFeedback();
  const strings = useStrings(calendarStrings);

  const move = async (from: Showing, to: Showing): Promise<boolean> => {
    if (selectUnwantedRecord(getState(), from.key)) return dispatch(moveEntry(from.key, to.key));
    // Another starred film of the shorts programme still needs that entry.
    await dispatch(addToCalendar([to.key]));
    return selectRecord(getState(), to.key) !== undefined;
  };

  return async (from, to) => {
    if (selectDownload(getState(), from)) return { remark: strings.fileNotMoved };
    if (!selectRecord(getState(), from.key)) return {};
    if (!(await move(from, to))) return { remark: strings.moveFailed };
    const undo = async (): Promise<void> => {
      if (!(await move(to, from))) notify({ text: strings.moveFailed });
    };
    return { remark: strings.moved, undo: () => void undo() };
  };
}
