import { useState, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Appbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { APP_BAR_HEIGHT, BackButton } from '@/components/Page';
import { StatusBanner } from '@/components/StatusBanner';
import { colors, READING_WIDTH, space, STILL_RATIO } from '@/constants/theme';
import { usePageTitle } from '@/hooks/usePageTitle';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useRefreshControl } from '@/hooks/useRefreshControl';

import { ShareButton } from './ShareButton';

interface Props {
  title: string;
  /** The address to share. */
  path: string;
  still: ReactNode;
  heading: ReactNode;
  bottomBar: ReactNode;
  children: ReactNode;
}

/** The film page's layout: the still lies under a clear app bar, which takes the title over on scroll. */
export function FilmFrame({ title, path, still, heading, bottomBar, children }: Props): ReactNode {
  const { top, left, right, bottom } = useSafeAreaInsets();
  const refreshControl = useRefreshControl();
  const isMotionReduced = useReducedMotion();
  const [scrolled] = useState(() => new Animated.Value(0));
  const [onScroll] = useState(() =>
    Animated.event([{ nativeEvent: { contentOffset: { y: scrolled } } }], {
      useNativeDriver: Platform.OS !== 'web',
    }),
  );
  usePageTitle(title);

  const titleReachesBar =
    Math.min(useWindowDimensions().width, READING_WIDTH) / STILL_RATIO - APP_BAR_HEIGHT;
  const between = (
    from: number,
    to: number,
    outputRange: number[],
  ): Animated.AnimatedInterpolation<number> =>
    scrolled.interpolate({
      inputRange: [titleReachesBar + from, titleReachesBar + to],
      outputRange,
      extrapolate: 'clamp',
    });
  const titleStyle = {
    opacity: between(space.sm, space.xl, [0, 1]),
    transform: [{ translateY: between(space.sm, space.xl, [isMotionReduced ? 0 : space.md, 0]) }],
  };

  return (
    <View style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.page}>
        <View style={styles.barLayer}>
          <Animated.View
            style={[styles.barGround, { opacity: between(-2 * space.xxl, -space.lg, [0, 1]) }]}
          />
          <Appbar style={[styles.column, styles.bar]}>
            <BackButton style={styles.overPicture} />
            <Animated.View aria-hidden style={[styles.barTitle, titleStyle]}>
              <AppText variant="subheading" numberOfLines={1}>
                {title}
              </AppText>
            </Animated.View>
            <ShareButton title={title} path={path} style={styles.overPicture} />
          </Appbar>
        </View>
        <Animated.ScrollView
          onScroll={onScroll}
          scrollEventThrottle={16}
          refreshControl={refreshControl}
          contentContainerStyle={styles.column}
        >
          {still}
          {heading}
          <StatusBanner />
          <View style={[styles.body, { paddingBottom: bottom + space.xl }]}>{children}</View>
        </Animated.ScrollView>
      </View>
      {bottomBar}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.ground },
  column: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
  barLayer: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  barGround: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.ground,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.fill,
  },
  bar: {
    height: APP_BAR_HEIGHT + space.xs,
    paddingHorizontal: space.sm,
    backgroundColor: colors.clear,
  },
  barTitle: { flex: 1, paddingHorizontal: space.sm },
  overPicture: { backgroundColor: colors.scrim },
  body: { gap: space.lg, paddingHorizontal: space.md },
});
