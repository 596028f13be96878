import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { colors, typography, type ColorName, type TextVariant } from '@/constants/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Marks the text as a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

export function AppText({
  variant = 'body',
  color = 'text',
  level,
  style,
  ...rest
}: Props): ReactNode {
  const heading = level && { role: 'heading' as const, 'aria-level': level };
  return <Text {...heading} {...rest} style={[variants[variant], tints[color], style]} />;
}

const variants = StyleSheet.create(typography);
const tints = StyleSheet.create<Record<string, TextStyle>>(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
