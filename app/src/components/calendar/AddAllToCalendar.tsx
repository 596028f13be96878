import { canAttend } from '@foyer/core/programme/showing';
import type { ReactNode } from 'react';

import { useCalendarAdd } from '@/hooks/useCalendarAdd';
import { useClock } from '@/hooks/useClock';
import { useStrings } from '@/hooks/useLanguage';
import { useAppSelector } from '@/hooks/useStore';
import { calendarStrings } from '@/i18n/calendar';
import { selectPlan } from '@/store/favourites';

import { Button } from '../Button';

/** Adds every favourite that is still to come. Draws nothing when there is none. */
export function AddAllToCalendar(): ReactNode {
  const strings = useStrings(calendarStrings);
  const plan = useAppSelector(selectPlan);
  const { add, isBusy } = useCalendarAdd('all');
  const hasAny = useClock(now => plan.some(showing => canAttend(showing, now)));
  if (!hasAny) return null;
  return (
    <Button
      icon="calendar-outline"
      label={strings.addAll}
      isBusy={isBusy}
      onPress={() => add(plan.filter(showing => canAttend(showing, Date.now())))}
    />
  );
}
