import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space, STILL_RATIO } from '@/constants/theme';
import { useStrings } from '@/hooks/useLanguage';
import { commonStrings } from '@/i18n/common';

const PLACES = [0, 1, 2, 3, 4, 5, 6, 7];

/** Grey stand-ins for picture cards or rows that are on their way. */
export function Skeleton({ shape = 'rows' }: { shape?: 'cards' | 'rows' }): ReactNode {
  const strings = useStrings(commonStrings);
  return (
    <View accessible role="progressbar" aria-label={strings.loading} style={styles.grid}>
      {PLACES.map(place => (
        <View key={place} style={[styles.item, styles[shape]]}>
          {shape === 'cards' && <View style={styles.picture} />}
          <View style={[styles.line, styles.long]} />
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    gap: space.sm,
    padding: space.md,
    overflow: 'hidden',
  },
  item: {
    flexGrow: 1,
    gap: space.sm,
    paddingBottom: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  cards: { flexBasis: '40%' },
  rows: { flexBasis: '100%', paddingTop: space.md },
  picture: { aspectRatio: STILL_RATIO, backgroundColor: colors.well },
  line: {
    width: '40%',
    height: radius.lg,
    marginHorizontal: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.well,
  },
  long: { width: '70%' },
});
