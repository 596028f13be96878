import type { Film } from '@foyer/core/feed/schema';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Overlay } from '@/components/Overlay';
import { Still } from '@/components/Still';
import { colors, space, STILL_RATIO } from '@/constants/theme';
import { useStrings } from '@/hooks/useLanguage';
import { commonStrings } from '@/i18n/common';
import { filmStrings } from '@/i18n/film';

import { useZoom } from './useZoom';

interface Props {
  film: Film;
  title: string;
  onClose: () => void;
}

export function StillViewer({ film, title, onClose }: Props): ReactNode {
  const strings = useStrings(filmStrings);
  const { close } = useStrings(commonStrings);
  const insets = useSafeAreaInsets();
  const view = useWindowDimensions();
  const width = Math.min(view.width, view.height * STILL_RATIO);
  const zoom = useZoom(
    { width, height: width / STILL_RATIO },
    { width: view.width, height: view.height },
    onClose,
  );

  return (
    <Overlay label={strings.still(title)} onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.ground}>
        <GestureDetector gesture={zoom.gesture}>
          <View accessible role="img" aria-label={strings.still(title)} style={styles.stage}>
            <Animated.View testID="zoomed-still" style={[styles.picture, { width }, zoom.style]}>
              <Still film={film} size="full" isWhole />
            </Animated.View>
          </View>
        </GestureDetector>
        <View
          style={[
            styles.buttons,
            {
              top: insets.top + space.sm,
              left: insets.left + space.sm,
              right: insets.right + space.sm,
            },
          ]}
        >
          <IconButton icon="close" label={close} onPress={onClose} style={styles.button} />
          <IconButton
            icon={zoom.isZoomed ? 'remove' : 'add'}
            label={zoom.isZoomed ? strings.zoomOut : strings.zoomIn}
            onPress={zoom.toggle}
            style={styles.button}
          />
        </View>
        <View style={[styles.caption, { paddingBottom: insets.bottom + space.md }]}>
          <AppText variant="smallStrong">{title}</AppText>
          {film.stillCredit !== undefined && (
            <AppText variant="caption" color="secondary">
              {film.stillCredit}
            </AppText>
          )}
        </View>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.ground, overflow: 'hidden' },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // Otherwise a browser starts dragging the image itself.
  picture: { pointerEvents: 'none' },
  buttons: {
    position: 'absolute',
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  button: { backgroundColor: colors.well },
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: space.md,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
});
