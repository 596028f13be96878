import { canAttend, phaseOf, type Showing } from '@foyer/core/programme/showing';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { useClock } from '@/hooks/useClock';

import { CalendarButton } from '../calendar/CalendarButton';
import { ChangeNotice } from '../calendar/ChangeNotice';
import { LeftoverEntry } from '../calendar/LeftoverEntry';
import { PlanFit } from './PlanFit';
import { ShowingNotes } from './ShowingNotes';
import { ShowingSummary } from './ShowingSummary';
import { StarButton } from './StarButton';
import { SwitchOffer } from './SwitchOffer';
import { TicketButton } from './TicketButton';

interface Props {
  showing: Showing;
  /** In a list the row has its title and opens its page; on that page it has the details instead. */
  placement: 'list' | 'ownPage';
}

/** A screening or an event, wherever one is shown. */
export const ShowingRow = memo(function ShowingRow({ showing, placement }: Props): ReactNode {
  const phase = useClock(now => phaseOf(showing, now));
  const isOn = useClock(now => canAttend(showing, now));
  const isOwnPage = placement === 'ownPage';

  return (
    <View testID={`${showing.kind}-${showing.id}`} style={[styles.row, !isOn && styles.off]}>
      <View style={styles.top}>
        <ShowingSummary showing={showing} phase={phase} isOwnPage={isOwnPage} />
        <View style={styles.star}>
          <StarButton showing={showing} />
        </View>
      </View>
      {isOn && <ChangeNotice showing={showing} />}
      {isOwnPage && <ShowingNotes showing={showing} />}
      {isOn && <PlanFit showing={showing} />}
      <SwitchOffer showing={showing} />
      {isOn && (
        <View style={styles.actions}>
          <CalendarButton showing={showing} />
          <TicketButton showing={showing} />
        </View>
      )}
      {showing.status === 'cancelled' && <LeftoverEntry showing={showing} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    gap: space.sm,
    marginBottom: space.sm,
    padding: space.md - space.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  off: { backgroundColor: colors.ground, borderColor: colors.fill },
  top: { flexDirection: 'row' },
  star: { marginTop: -space.sm, marginRight: -space.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: 440,
  },
});
