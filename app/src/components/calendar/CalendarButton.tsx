import type { Showing } from '@foyer/core/programme/showing';
import type { ReactNode } from 'react';

import { useCalendarAdd } from '@/hooks/useCalendarAdd';
import { useCalendarState } from '@/hooks/useCalendarState';
import { useStrings } from '@/hooks/useLanguage';
import { calendarStrings } from '@/i18n/calendar';
import { tw } from '@/utils/tw';

import { Button } from '../Button';
import { ENTRY_ICONS } from './entryIcons';

/** A row's way into the calendar, which then shows the state of the entry. */
export function CalendarButton({ showing }: { showing: Showing }): ReactNode {
  const strings = useStrings(calendarStrings);
  const { state, spokenLabel } = useCalendarState(showing);
  const { add, isBusy } = useCalendarAdd('one');
  const needsAttention = state === 'behind' || state === 'downloadOutdated';
  return (
    <Button
      icon={ENTRY_ICONS[state]}
      label={strings.button[state]}
      aria-label={spokenLabel}
      isBusy={isBusy}
      onPress={() => add([showing])}
      style={tw.style('grow', needsAttention && 'border border-redText')}
    />
  );
}
