import type { Favourite } from '@foyer/core/plan/favourites';
import { showingKey } from '@foyer/core/programme/showing';
import { formatTimeSpan } from '@foyer/core/time/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { RemoveEntryButton } from '@/components/calendar/LeftoverEntry';
import { DateTile } from '@/components/showing/DateTile';
import { colors, radius, space } from '@/constants/theme';
import { useLanguage, useStrings } from '@/hooks/useLanguage';
import { plannerStrings } from '@/i18n/planner';
import { tw } from '@/utils/tw';

/** A favourite that has left the programme, as it was last seen. */
export function VanishedRow({
  favourite: { itemType, itemId, lastSeen },
  onRemove,
}: {
  favourite: Favourite;
  onRemove: () => void;
}): ReactNode {
  const strings = useStrings(plannerStrings);
  const title = lastSeen.title[useLanguage()];
  return (
    <View testID={`${itemType}-${itemId}`} style={styles.row}>
      <View style={styles.top}>
        <View aria-hidden>
          <DateTile wall={lastSeen.wallStart} isDimmed />
        </View>
        <View accessible style={styles.lines}>
          <AppText variant="bodyStrong" color="secondary">
            {title}
          </AppText>
          <AppText variant="smallStrong" color="secondary">
            {formatTimeSpan(lastSeen)}
          </AppText>
          <AppText variant="small" color="secondary">
            {lastSeen.place}
          </AppText>
          <Badge label={strings.vanished} tone="red" style={tw`mt-xs`} />
        </View>
      </View>
      <RemoveEntryButton showingKey={showingKey(itemType, itemId)} name={title} />
      <Button
        icon="close"
        label={strings.remove}
        aria-label={`${strings.remove}: ${title}`}
        onPress={onRemove}
      />
    </View>
  );
}

const INSET = space.md - space.xs;

const styles = StyleSheet.create({
  row: {
    gap: space.sm,
    marginBottom: space.sm,
    padding: INSET,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.ground,
  },
  top: { flexDirection: 'row', gap: INSET },
  lines: { flex: 1, gap: 2 },
});
