import { canAttend, type Showing } from '@foyer/core/programme/showing';
import { formatDateTime } from '@foyer/core/time/format';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, READING_WIDTH, space } from '@/constants/theme';
import { useCalendarAdd } from '@/hooks/useCalendarAdd';
import { useClock } from '@/hooks/useClock';
import { useLanguage, useStrings } from '@/hooks/useLanguage';
import { useAppSelector } from '@/hooks/useStore';
import { calendarStrings } from '@/i18n/calendar';
import { selectEntryState, selectRecord } from '@/store/calendar/selectors';
import { joinKnown } from '@/utils/joinKnown';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';
import { ENTRY_ICONS } from './entryIcons';
import { ScreeningChoice } from './ScreeningChoice';

/** A detail page's red bar. It adds the only possible screening, or lets the user choose one. */
export function CalendarBar({ showings }: { showings: readonly Showing[] }): ReactNode {
  const language = useLanguage();
  const strings = useStrings(calendarStrings);
  const { bottom } = useSafeAreaInsets();
  const { add, isBusy } = useCalendarAdd('one');
  const [isChoosing, setIsChoosing] = useState(false);

  // The bar changes only when a screening ends, so that is all it asks the clock.
  const firstEnd = useClock(now =>
    Math.min(...showings.filter(showing => canAttend(showing, now)).map(({ end }) => end)),
  );
  const possible = showings.filter(showing => canAttend(showing, firstEnd - 1));
  const only = possible.length === 1 ? possible[0] : undefined;
  const state = useAppSelector(root => (only ? selectEntryState(root, only) : 'absent'));
  const entries = useAppSelector(
    root => possible.filter(({ key }) => selectRecord(root, key)).length,
  );
  if (possible.length === 0) return null;

  const label = state === 'absent' ? strings.add : strings.button[state];
  const detail = only
    ? formatDateTime(only.wallStart, language)
    : joinKnown([
        strings.screeningCount(possible.length),
        entries > 0 && strings.inCalendarCount(entries),
      ]);
  const choose = (showing: Showing): void => {
    setIsChoosing(false);
    add([showing]);
  };

  return (
    <View style={[styles.foot, { paddingBottom: bottom + space.sm }]}>
      <Touchable
        testID="calendar-bar"
        aria-label={`${label}, ${detail}`}
        aria-busy={isBusy}
        onPress={() => (only ? choose(only) : setIsChoosing(true))}
        style={styles.bar}
      >
        {isBusy ? (
          <ActivityIndicator size={20} color={colors.text} aria-hidden />
        ) : (
          <Icon name={ENTRY_ICONS[state]} />
        )}
        <View style={styles.words}>
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText variant="caption">{detail}</AppText>
        </View>
        {!only && <Icon name="chevron-up" />}
      </Touchable>
      {isChoosing && (
        <Sheet title={strings.chooseScreening} onClose={() => setIsChoosing(false)}>
          <View style={styles.choices}>
            {possible.map(showing => (
              <ScreeningChoice key={showing.key} showing={showing} onChoose={choose} />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {
    alignItems: 'center',
    paddingTop: space.sm,
    paddingHorizontal: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.fill,
    backgroundColor: colors.ground,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md - space.xs,
    width: '100%',
    maxWidth: READING_WIDTH - 2 * space.md,
    minHeight: space.xxl + space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.red,
  },
  words: { flex: 1 },
  choices: { gap: space.sm },
});
