import { dateParts } from '@foyer/core/time/format';
import type { WallTime } from '@foyer/core/time/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';

import { AppText } from '../AppText';

/** A date as a leaf of a calendar. Whatever holds it speaks the date. */
export function DateTile({
  wall,
  isDimmed = false,
}: {
  wall: WallTime;
  isDimmed?: boolean;
}): ReactNode {
  const { weekday, dayOfMonth, month } = dateParts(wall, useLanguage(), 'short');
  return (
    <View style={[styles.tile, isDimmed && styles.dimmed]}>
      <AppText
        variant="captionStrong"
        color={isDimmed ? 'secondary' : 'redText'}
        style={styles.caps}
      >
        {weekday}
      </AppText>
      <AppText variant="heading" color={isDimmed ? 'secondary' : 'text'}>
        {dayOfMonth}
      </AppText>
      <AppText variant="caption" color="secondary" style={styles.caps}>
        {month}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    minWidth: 52,
    padding: space.xs + 2,
    borderRadius: radius.md,
    backgroundColor: colors.ground,
  },
  dimmed: { backgroundColor: colors.sheet },
  caps: { textTransform: 'uppercase' },
});
