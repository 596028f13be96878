import { calendarStrings } from '@/i18n/calendar';
import { commonStrings } from '@/i18n/common';
import type { AddReport, Refusal } from '@/store/calendar/entries';
import { addWaits } from '@/store/calendar/slice';
import { unstar } from '@/store/favourites';
import { joinKnown } from '@/utils/joinKnown';

import { useCalendarEntry } from './useCalendarEntry';
import { useFeedback } from './useFeedback';
import { useStrings } from './useLanguage';
import { useAppDispatch } from './useStore';

/** `all` counts; `one` speaks of the single entry. */
export type AddScope = 'one' | 'all';

/** Tells the user how an add went. */
export function useCalendarReport(): (
  report: AddReport | Refusal,
  scope: AddScope,
) => Promise<void> {
  const dispatch = useAppDispatch();
  const strings = useStrings(calendarStrings);
  const { undo } = useStrings(commonStrings);
  const { notify } = useFeedback();
  const entry = useCalendarEntry();

  return async (report, scope) => {
    if (report === 'denied') {
      if (!(await entry.explainAccess())) dispatch(addWaits(undefined));
      return;
    }
    if (report === 'failed') return notify({ text: strings.addFailed });
    const { results, starred, goneCalendar } = report;
    const gone = goneCalendar !== undefined && strings.calendarGone(goneCalendar);

    if (scope === 'all') {
      const count = (outcome: string) =>
        results.filter(result => result.outcome === outcome).length;
      const counts = [
        strings.addedCount(count('added')),
        strings.alreadyCount(count('already')),
        strings.failedCount(count('failed') + count('hidden')),
      ];
      return notify({ text: joinKnown([gone, counts.join(', ')], ' ') });
    }

    if (!results[0]) return notify({ text: strings.notOn });
    const { showing, outcome, calendarName } = results[0];
    const takeBack = async (): Promise<void> => {
      if (await entry.remove(showing.key)) starred.forEach(added => dispatch(unstar(added)));
    };
    switch (outcome) {
      case 'added':
        return notify({
          text: joinKnown([gone, strings.added(calendarName)], ' '),
          action: { label: undo, onPress: () => void takeBack() },
        });
      case 'already':
        return entry.offerChoices(showing);
      case 'hidden':
        return entry.explainHidden(calendarName);
      case 'failed':
        return notify({ text: strings.addFailed });
    }
  };
}
