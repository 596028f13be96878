import { showingPlace, type Showing } from '@foyer/core/programme/showing';
import { formatTimeSpan } from '@foyer/core/time/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { useCalendarState } from '@/hooks/useCalendarState';
import { useStrings } from '@/hooks/useLanguage';
import { calendarStrings } from '@/i18n/calendar';
import { showingStrings } from '@/i18n/showing';
import { joinKnown } from '@/utils/joinKnown';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { DateTile } from '../showing/DateTile';
import { PlanFit } from '../showing/PlanFit';
import { Touchable } from '../Touchable';
import { ENTRY_ICONS } from './entryIcons';

interface Props {
  showing: Showing;
  onChoose: (showing: Showing) => void;
}

/** One screening in the red bar's sheet, with how it fits the plan. */
export function ScreeningChoice({ showing, onChoose }: Props): ReactNode {
  const strings = useStrings(calendarStrings);
  const { press, status } = useStrings(showingStrings);
  const { state, spokenLabel } = useCalendarState(showing);
  const caveats = [showing.status === 'soldOut' && status.soldOut, showing.isPress && press].filter(
    caveat => caveat !== false,
  );

  return (
    <View testID={`choice-${showing.id}`} style={styles.card}>
      <Touchable
        aria-label={joinKnown([spokenLabel, ...caveats], '. ')}
        onPress={() => onChoose(showing)}
        style={styles.top}
      >
        <DateTile wall={showing.wallStart} />
        <View style={styles.lines}>
          <AppText variant="subheading">{formatTimeSpan(showing)}</AppText>
          <AppText variant="small" color="secondary">
            {showingPlace(showing)}
          </AppText>
          <View style={styles.badges}>
            {state !== 'absent' && <Badge label={strings.button[state]} tone="red" />}
            {caveats.map(caveat => (
              <Badge key={caveat} label={caveat} tone={caveat === press ? 'white' : 'grey'} />
            ))}
          </View>
        </View>
        <Icon
          name={state === 'absent' ? 'add-circle-outline' : ENTRY_ICONS[state]}
          size={28}
          color="redText"
        />
      </Touchable>
      <PlanFit showing={showing} confirmsFit />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md - space.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.card,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md - space.xs },
  lines: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingTop: 2 },
});
