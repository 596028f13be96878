import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, useContext, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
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
  /** A form's buttons, fixed at the foot. Only its handle drags such a sheet, so that pickers can spin. */
  footer?: ReactNode;
  children: ReactNode;
}

const SLIDE = { duration: 220 };
const HEADER = [0];
// Otherwise a browser scrolls the sheet's clipped frame when the focus lands in it during the slide.
const UNCLIPPED_IN_BROWSER = Platform.OS === 'web' && { detached: true, enableOverDrag: false };

// A footer component made on each render would be mounted anew and lose the focus.
const FooterContent = createContext<ReactNode>(null);

export function SheetPanel({ title, onClose, footer, children }: Props): ReactNode {
  const strings = useStrings(commonStrings);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();

  return (
    <Overlay label={title} onRequestClose={onClose}>
      <GestureHandlerRootView>
        <FooterContent value={footer}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            {...UNCLIPPED_IN_BROWSER}
            enablePanDownToClose
            enableContentPanningGesture={!footer}
            footerComponent={footer ? Footer : undefined}
            onClose={onClose}
            animationConfigs={SLIDE}
            maxDynamicContentSize={height - insets.top - space.xxl}
            backdropComponent={Backdrop}
            backgroundComponent={Background}
            handleComponent={Handle}
            style={{ marginHorizontal: Math.max(0, (width - READING_WIDTH) / 2) }}
          >
            <BottomSheetScrollView
              contentContainerStyle={[
                styles.body,
                { paddingBottom: (footer ? 0 : insets.bottom) + space.md },
              ]}
              enableFooterMarginAdjustment={Boolean(footer)}
              stickyHeaderIndices={HEADER}
            >
              <View style={styles.headerGround}>
                <View style={styles.header}>
                  <AppText variant="heading" level={2} style={styles.title}>
                    {title}
                  </AppText>
                  <IconButton icon="close" label={strings.close} onPress={onClose} />
                </View>
              </View>
              {children}
            </BottomSheetScrollView>
          </BottomSheet>
        </FooterContent>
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

function Footer(props: BottomSheetFooterProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + space.sm;
  return (
    <BottomSheetFooter {...props}>
      <View style={[styles.footer, { paddingBottom }]}>{useContext(FooterContent)}</View>
    </BottomSheetFooter>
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
  headerGround: { backgroundColor: colors.sheet },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  title: { flex: 1 },
  footer: {
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.fill,
    backgroundColor: colors.sheet,
  },
});
