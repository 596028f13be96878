import { alternativeTo } from '@foyer/core/plan/fit';
import type { Showing } from '@foyer/core/programme/showing';
import { formatDateTime } from '@foyer/core/time/format';
import type { ReactNode } from 'react';

import { useCalendarMove } from '@/hooks/useCalendarMove';
import { useClock } from '@/hooks/useClock';
import { useFeedback } from '@/hooks/useFeedback';
import { useLanguage, useStrings } from '@/hooks/useLanguage';
import { useAppDispatch, useAppSelector, useAppStore } from '@/hooks/useStore';
import { commonStrings } from '@/i18n/common';
import { showingStrings } from '@/i18n/showing';
import { selectIsStarred, selectPlan, star, unstar } from '@/store/favourites';
import { selectProgramme } from '@/store/programme';
import type { RootState } from '@/store/store';
import { joinKnown } from '@/utils/joinKnown';
import { tw } from '@/utils/tw';

import { Button } from '../Button';

/** Offers a free screening of the same film in place of a starred one that cannot work. */
export function SwitchOffer({ showing }: { showing: Showing }): ReactNode {
  const isStarred = useAppSelector(state => selectIsStarred(state, showing));
  return isStarred && <StarredSwitchOffer showing={showing} />;
}

function StarredSwitchOffer({ showing }: { showing: Showing }): ReactNode {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const language = useLanguage();
  const strings = useStrings(showingStrings);
  const { undo } = useStrings(commonStrings);
  const { notify } = useFeedback();
  const moveEntry = useCalendarMove();
  const alternative = useAppSelector(state => selectAlternative(state, showing, Date.now()));
  // An offer lapses when its screening begins.
  useClock(now => selectAlternative(store.getState(), showing, now)?.key);
  if (!alternative) return null;

  const when = formatDateTime(alternative.wallStart, language);
  const moveStar = (from: Showing, to: Showing): void => {
    dispatch(star(to));
    dispatch(unstar(from));
  };
  const accept = async (): Promise<void> => {
    moveStar(showing, alternative);
    const entry = await moveEntry(showing, alternative);
    const takeBack = (): void => {
      moveStar(alternative, showing);
      entry.undo?.();
    };
    notify({
      text: joinKnown([strings.switched(when), entry.remark], '. '),
      action: { label: undo, onPress: takeBack },
    });
  };
  return (
    <Button
      kind="text"
      icon="swap-horizontal"
      label={strings.switchTo(when)}
      onPress={() => void accept()}
      style={tw`self-start`}
    />
  );
}

function selectAlternative(state: RootState, showing: Showing, now: number): Showing | undefined {
  const programme = selectProgramme(state);
  return programme && alternativeTo(showing, programme, selectPlan(state), now);
}
