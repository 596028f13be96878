import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, space, TOUCH_TARGET } from '@/constants/theme';

import { AppText } from './AppText';

interface Props {
  label: string;
  value?: string;
  /** In place of a plain value. */
  children?: ReactNode;
}

/** A grey label and its white value. Without a value there is no row. */
export function FactRow({ label, value, children }: Props): ReactNode {
  if (!value && !children) return null;
  return (
    <View style={styles.row}>
      <AppText variant="small" color="secondary" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.value}>
        {children ?? (
          <AppText variant="smallStrong" selectable style={styles.text}>
            {value}
          </AppText>
        )}
      </View>
    </View>
  );
}

const PADDING = (TOUCH_TARGET - 20) / 2;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.fill,
  },
  label: { paddingVertical: PADDING },
  value: { flexGrow: 1, flexShrink: 1, flexBasis: '45%', alignItems: 'flex-end' },
  text: { paddingVertical: PADDING, textAlign: 'right', maxWidth: '100%' },
});
