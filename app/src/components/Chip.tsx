import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space, TOUCH_TARGET } from '@/constants/theme';
import { toggleState } from '@/utils/toggleState';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Left out for a chip that is an action and not a choice. */
  isSelected?: boolean;
  trailingIcon?: IconName;
  isSlim?: boolean;
}

export function Chip({
  label,
  isSelected,
  trailingIcon,
  isSlim,
  style,
  ...rest
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      {...(isSelected !== undefined && toggleState(isSelected))}
      {...rest}
      style={[styles.target, style]}
    >
      <View style={[styles.pill, isSlim && styles.slim, isSelected && styles.selected]}>
        <AppText variant="smallStrong" style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  slim: { paddingHorizontal: space.md - space.xs },
  selected: { backgroundColor: colors.red },
  label: { flexShrink: 1 },
});
