import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Appbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, READING_WIDTH, space } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useStrings } from '@/hooks/useLanguage';
import { usePageTitle } from '@/hooks/usePageTitle';
import { commonStrings } from '@/i18n/common';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { StatusBanner } from './StatusBanner';

export const APP_BAR_HEIGHT = 52;

interface Props {
  title: string;
  /** A page above another has a back button and a smaller title than a tab's own. */
  hasBack?: boolean;
  actions?: ReactNode;
  maxWidth?: number;
  children: ReactNode;
}

/** The frame of every page: app bar, offline banner, and a column of readable width. */
export function Page({
  title,
  hasBack = false,
  actions,
  maxWidth = READING_WIDTH,
  children,
}: Props): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  usePageTitle(title);
  return (
    <View style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={[styles.column, { maxWidth }]}>
        <Appbar style={styles.bar}>
          {hasBack && <BackButton />}
          <AppText
            variant={hasBack ? 'subheading' : 'display'}
            level={title ? 1 : undefined}
            numberOfLines={1}
            style={[styles.title, !hasBack && styles.tabTitle]}
          >
            {title}
          </AppText>
          {actions}
        </Appbar>
        <StatusBanner />
        {children}
      </View>
    </View>
  );
}

export function BackButton({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const navigation = useNavigation();
  const strings = useStrings(commonStrings);
  return (
    <IconButton
      icon="chevron-back"
      label={strings.back}
      onPress={() => navigation.canGoBack() && navigation.goBack()}
      style={style}
    />
  );
}

/** A page's scrolling body, clear of the tab bar, the home bar and the keyboard. */
export function PageScroll({ contentContainerStyle, ...rest }: ScrollViewProps): ReactNode {
  const paddingBottom = useBottomInset() + space.lg;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      {...rest}
      contentContainerStyle={[styles.body, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.ground },
  column: { flex: 1, width: '100%' },
  bar: { height: 'auto', minHeight: APP_BAR_HEIGHT, backgroundColor: colors.ground },
  title: { flex: 1, paddingHorizontal: space.xs },
  tabTitle: { paddingLeft: space.md - space.xs },
  body: { paddingHorizontal: space.md, paddingTop: space.sm, gap: space.md },
});
