import { CATEGORIES, type Category } from '@foyer/core/members/profile';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space } from '@/constants/theme';
import { useStrings } from '@/hooks/useLanguage';
import { profileStrings } from '@/i18n/members';
import { tw } from '@/utils/tw';

import { CARD } from '../shared/MemberLine';

interface Props<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function CategoryChoice({ value, onChange }: Props<Category[]>): ReactNode {
  const strings = useStrings(profileStrings);
  const toggle = (tapped: Category): void =>
    onChange(CATEGORIES.filter(category => value.includes(category) !== (category === tapped)));
  return (
    <View role="group" aria-label={strings.categoriesLabel}>
      <AppText variant="smallStrong">{strings.categoriesLabel}</AppText>
      <View style={tw`flex-row flex-wrap gap-x-sm`}>
        {CATEGORIES.map(category => (
          <Chip
            key={category}
            label={strings.categories[category]}
            isSelected={value.includes(category)}
            onPress={() => toggle(category)}
          />
        ))}
      </View>
    </View>
  );
}

/** The whole card is the switch: the platform's own is too small a target in a browser. */
export function VisibilitySwitch({ value, onChange }: Props<boolean>): ReactNode {
  const strings = useStrings(profileStrings);
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={strings.visible}
      accessibilityHint={strings.visibleHint}
      onPress={() => onChange(!value)}
      style={CARD}
    >
      <View style={tw`flex-row items-center gap-md`}>
        <AppText variant="bodyStrong" style={tw`flex-1`}>
          {strings.visible}
        </AppText>
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      </View>
      <AppText variant="small" color="secondary">
        {strings.visibleHint}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: space.xs, borderRadius: radius.pill, backgroundColor: colors.well },
  on: { alignItems: 'flex-end', backgroundColor: colors.red },
  thumb: {
    width: space.lg,
    height: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
});
