import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, TOUCH_TARGET, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function IconButton({ icon, label, color, style, ...rest }: Props): ReactNode {
  return (
    <Touchable aria-label={label} {...rest} style={[styles.button, style]}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
