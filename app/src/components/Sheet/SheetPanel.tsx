import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, READING_WIDTH, space } from '@/constants/theme';
import { useStrings } from '@/hooks/useLanguage';
import { commonStrings } from '@/i18n/common';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Overlay } from '../Overlay';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

const SLIDE = { duration: 220 };

export function SheetPanel({ title, onClose, children }: Props): ReactNode {
  const strings = useStrings(commonStrings);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();

  return (
    <Overlay label={title} onRequestClose={onClose}>
      <GestureHandlerRootView>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          onClose={onClose}
          animationConfigs={SLIDE}
          maxDynamicContentSize={height - insets.top - space.xxl}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          style={{ marginHorizontal: Math.max(0, (width - READING_WIDTH) / 2) }}
        >
          <BottomSheetScrollView
            contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + space.md }]}
          >
            <View style={styles.header}>
              <AppText variant="heading" level={2} style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label={strings.close} onPress={onClose} />
            </View>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  );
}

// The library's own parts announce themselves to screen readers in English, as sliders.
function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.7}
    />
  );
}

function Background(): ReactNode {
  return <View style={[StyleSheet.absoluteFill, styles.background]} />;
}

function Handle(): ReactNode {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: space.xs,
    marginVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.secondary,
  },
  body: { paddingHorizontal: space.md, gap: space.md },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  title: { flex: 1 },
});
