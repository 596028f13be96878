import { countFilters, type Filters } from '@foyer/core/programme/filters';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space, TOUCH_TARGET } from '@/constants/theme';
import { useStrings } from '@/hooks/useLanguage';
import { filterStrings } from '@/i18n/filters';

/** Opens Detail Search, and shows how many filters are active. */
export function FilterButton({
  filters,
  onPress,
}: {
  filters: Filters;
  onPress: () => void;
}): ReactNode {
  const strings = useStrings(filterStrings);
  const count = countFilters(filters);
  return (
    <Touchable
      aria-label={count > 0 ? strings.openWith(count) : strings.open}
      onPress={onPress}
      style={[styles.button, count > 0 && styles.active]}
    >
      <Icon name="options-outline" size={22} />
      {count > 0 && <AppText variant="bodyStrong">{count}</AppText>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  active: { paddingHorizontal: space.md - space.xs, backgroundColor: colors.red },
});
