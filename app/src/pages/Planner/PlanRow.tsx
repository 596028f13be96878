import type { PlanItem } from '@foyer/core/plan/days';
import { showingKey } from '@foyer/core/programme/showing';
import type { ReactNode } from 'react';

import { ShowingRow } from '@/components/showing/ShowingRow';
import { useCalendarEntry } from '@/hooks/useCalendarEntry';
import { useFeedback } from '@/hooks/useFeedback';
import { useLanguage, useStrings } from '@/hooks/useLanguage';
import { useAppDispatch } from '@/hooks/useStore';
import { commonStrings } from '@/i18n/common';
import { plannerStrings } from '@/i18n/planner';
import { starred, unstarred } from '@/store/favourites';

import { SwipeToRemove } from './SwipeToRemove';
import { VanishedRow } from './VanishedRow';

/** A favourite. Without a swipe, its star or its Remove button takes it off the plan. */
export function PlanRow({ item: { key, favourite, showing } }: { item: PlanItem }): ReactNode {
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const strings = useStrings(plannerStrings);
  const { undo } = useStrings(commonStrings);
  const { notify } = useFeedback();
  const { offerRemoval } = useCalendarEntry();

  const remove = (): void => {
    dispatch(unstarred(key));
    notify({
      text: strings.removed(favourite.lastSeen.title[language]),
      action: { label: undo, onPress: () => dispatch(starred(favourite)) },
    });
    void offerRemoval(showingKey(favourite.itemType, favourite.itemId));
  };

  return (
    <SwipeToRemove onRemove={remove}>
      {showing ? (
        <ShowingRow showing={showing} placement="list" />
      ) : (
        <VanishedRow favourite={favourite} onRemove={remove} />
      )}
    </SwipeToRemove>
  );
}
