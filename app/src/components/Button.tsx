import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radius, space, TOUCH_TARGET } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** `primary` is red, for the one main action of a screen. */
  kind?: 'primary' | 'secondary' | 'text';
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  kind = 'secondary',
  isBusy = false,
  style,
  ...rest
}: Props): ReactNode {
  const color = kind === 'text' ? 'redText' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...rest}
      style={[styles.button, styles[kind], style]}
    >
      {isBusy ? (
        <ActivityIndicator size={18} color={colors[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <AppText
        variant={kind === 'primary' ? 'bodyStrong' : 'smallStrong'}
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  primary: { backgroundColor: colors.red, minHeight: space.xxl, paddingHorizontal: space.lg },
  secondary: { backgroundColor: colors.fill, paddingHorizontal: space.sm + space.xs },
  text: {},
  label: { flexShrink: 1, textAlign: 'center' },
});
