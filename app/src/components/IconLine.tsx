import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type ColorName } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  text: string;
  color?: ColorName;
}

/** A short remark with an icon in front of it. */
export function IconLine({ icon, text, color = 'secondary' }: Props): ReactNode {
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <AppText variant="small" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm, maxWidth: '100%' },
  icon: { paddingTop: 2 },
  text: { flexShrink: 1 },
});
