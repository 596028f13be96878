import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { colors, radius, space } from '@/constants/theme';
import { useStrings } from '@/hooks/useLanguage';
import { plannerStrings } from '@/i18n/planner';

import { DragGuard } from './DragGuard';

/** Goes around the list whose rows can be swiped. */
export { GestureHandlerRootView as SwipeArea } from 'react-native-gesture-handler';

/** A shorter swipe springs back. */
const REMOVES_AFTER = 110;
const BRISK = { mass: 1, damping: 40, stiffness: 500 };

/** Slides its row out to the left, over a red ground that says what letting go will do. */
export function SwipeToRemove({
  onRemove,
  children,
}: {
  onRemove: () => void;
  children: ReactNode;
}): ReactNode {
  return (
    <Swipeable
      renderRightActions={renderGround}
      rightThreshold={REMOVES_AFTER}
      overshootRight={false}
      animationOptions={BRISK}
      onSwipeableOpen={onRemove}
    >
      <DragGuard>{children}</DragGuard>
    </Swipeable>
  );
}

const renderGround = (): ReactNode => <Ground />;

function Ground(): ReactNode {
  const strings = useStrings(plannerStrings);
  return (
    <View aria-hidden style={styles.ground}>
      <Icon name="trash-outline" size={space.lg} />
      <AppText variant="smallStrong">{strings.remove}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.red,
  },
});
