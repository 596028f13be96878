import type { Showing } from '@foyer/core/programme/showing';

import { calendarStrings } from '@/i18n/calendar';
import { selectEntryState, type EntryState } from '@/store/calendar/selectors';
import { joinKnown } from '@/utils/joinKnown';

import { useStrings } from './useLanguage';
import { useShowingName } from './useShowingName';
import { useAppSelector } from './useStore';

/** Whether a showing is in the calendar, and the accessible name of a button that adds it. */
export function useCalendarState(showing: Showing): { state: EntryState; spokenLabel: string } {
  const strings = useStrings(calendarStrings);
  const name = useShowingName(showing);
  const state = useAppSelector(root => selectEntryState(root, showing));
  return {
    state,
    spokenLabel: joinKnown([`${strings.add}: ${name}`, strings.spoken[state]], '. '),
  };
}
