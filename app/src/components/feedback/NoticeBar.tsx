import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, READING_WIDTH, space } from '@/constants/theme';
import type { Notice } from '@/hooks/useFeedback';

import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

/** Clears the tab bar and a detail page's red bar. */
const ABOVE_BARS = 68;
const READING_MS = 4000;
const DECIDING_MS = 8000;

export function NoticeBar({
  notice,
  onDismiss,
}: {
  notice: Notice;
  onDismiss: () => void;
}): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { text, action } = notice;
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <Snackbar
      visible
      onDismiss={onDismiss}
      duration={action ? DECIDING_MS : READING_MS}
      wrapperStyle={[styles.wrapper, { paddingBottom: bottom + ABOVE_BARS }]}
      style={styles.bar}
      contentStyle={styles.content}
    >
      <View style={styles.line}>
        <AppText variant="small" style={styles.text}>
          {text}
        </AppText>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          >
            <AppText variant="smallStrong" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { maxWidth: READING_WIDTH, alignSelf: 'center' },
  bar: { borderRadius: radius.md },
  content: { marginVertical: 0 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: space.xxl },
  text: { flex: 1, paddingVertical: space.sm },
  action: {
    minWidth: space.xxl,
    maxWidth: '50%',
    minHeight: space.xxl,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
