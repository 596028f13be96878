import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { colors, radius, space } from '@/constants/theme';

import { AppText } from './AppText';

interface Props {
  label: string;
  /** `dark` is for a badge on a picture. */
  tone?: 'red' | 'grey' | 'white' | 'dark';
  numberOfLines?: number;
  style?: StyleProp<TextStyle>;
}

export function Badge({ label, tone = 'grey', numberOfLines, style }: Props): ReactNode {
  return (
    <AppText
      variant="captionStrong"
      color={tone === 'white' ? 'ground' : 'text'}
      numberOfLines={numberOfLines}
      style={[styles.badge, styles[tone], style]}
    >
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.sm,
  },
  red: { backgroundColor: colors.red },
  grey: { backgroundColor: colors.well },
  white: { backgroundColor: colors.text },
  dark: { backgroundColor: colors.scrim },
});
