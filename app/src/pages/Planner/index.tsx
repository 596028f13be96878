import { planDays, type PlanItem } from '@foyer/core/plan/days';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AddAllToCalendar } from '@/components/calendar/AddAllToCalendar';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { ProgrammeGate } from '@/components/ProgrammeGate';
import { RowHeading, RowList } from '@/components/RowList';
import { headingRow, positionOfToday, type HeadingRow } from '@/components/showing/showingRows';
import { useDayTitle, useToday } from '@/hooks/useFestivalDay';
import { useStrings } from '@/hooks/useLanguage';
import { useGoToProgramme } from '@/hooks/useOpenPage';
import { useProgramme } from '@/hooks/useProgramme';
import { useAppSelector } from '@/hooks/useStore';
import { commonStrings } from '@/i18n/common';
import { plannerStrings } from '@/i18n/planner';
import { selectFavourites } from '@/store/favourites';
import { tw } from '@/utils/tw';

import { PlanRow } from './PlanRow';
import { SwipeArea } from './SwipeToRemove';

export function PlannerPage(): ReactNode {
  return (
    <Page title={useStrings(commonStrings).tabs.planner}>
      <ProgrammeGate>
        <Plan />
      </ProgrammeGate>
    </Page>
  );
}

// Keyed, so that a recycled row does not arrive swiped aside.
const renderRow = ({ item }: { item: HeadingRow | PlanItem }): ReactElement =>
  'type' in item ? <RowHeading text={item.text} /> : <PlanRow key={item.key} item={item} />;

function Plan(): ReactNode {
  const strings = useStrings(plannerStrings);
  const { toProgramme } = useStrings(commonStrings);
  const goToProgramme = useGoToProgramme();
  const programme = useProgramme();
  const isInView = useIsFocused();
  // A star that is set on another page does not wait for this list to be drawn anew.
  const favourites = useAppSelector(selectFavourites, (shown, next) => shown === next || !isInView);
  const today = useToday();
  const dayTitle = useDayTitle();
  const plan = useMemo(() => planDays(programme, favourites), [programme, favourites]);
  const rows = useMemo(
    () => plan.flatMap(({ day, items }) => [headingRow(day, dayTitle(day)), ...items]),
    [plan, dayTitle],
  );

  if (plan.length === 0) {
    return (
      <EmptyState
        icon="star-outline"
        title={strings.empty}
        action={{ label: toProgramme, onPress: goToProgramme }}
      />
    );
  }
  const days = plan.map(({ day }) => day);
  return (
    <SwipeArea>
      <RowList
        rows={rows}
        renderItem={renderRow}
        startAt={positionOfToday(days, today)}
        ListFooterComponent={
          <View style={tw`pt-md`}>
            <AddAllToCalendar />
          </View>
        }
      />
    </SwipeArea>
  );
}
