import { useCallback, useEffect, useRef, type ReactNode, type Ref } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { READING_WIDTH, space } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/useReducedMotion';

import { Chip } from './Chip';

interface StripProps {
  label: string;
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** One line of chips that scrolls sideways, from edge to edge of the page. */
export function ChipStrip({ label, children, ref }: StripProps): ReactNode {
  return (
    <View role="group" aria-label={label}>
      <ScrollView
        ref={ref}
        horizontal
        keyboardShouldPersistTaps="handled"
        // A mouse has no other way to scroll sideways.
        showsHorizontalScrollIndicator={Platform.OS === 'web'}
        contentContainerStyle={styles.chips}
      >
        {children}
      </ScrollView>
    </View>
  );
}

// On the narrowest phones four full chips fill the line exactly, and hide that there are more.
const SLIM_BELOW = 340;

interface SwitchProps<Value extends string> {
  label: string;
  choices: readonly { value: Value; label: string }[];
  chosen: Value | undefined;
  onChoose: (value: Value) => void;
}

/** A strip in which one chip is chosen, and is kept in view. */
export function ChipSwitch<Value extends string>({
  label,
  choices,
  chosen,
  onChoose,
}: SwitchProps<Value>): ReactNode {
  const strip = useRef<ScrollView>(null);
  const middles = useRef(new Map<Value | undefined, number>());
  const width = Math.min(useWindowDimensions().width, READING_WIDTH);
  const reveal = useCallback(
    (value: Value | undefined, animated: boolean): void => {
      const x = Math.max(0, (middles.current.get(value) ?? 0) - width / 2);
      strip.current?.scrollTo({ x, animated });
    },
    [width],
  );
  const isMotionReduced = useReducedMotion();
  useEffect(() => reveal(chosen, !isMotionReduced), [reveal, chosen, isMotionReduced]);

  return (
    <ChipStrip ref={strip} label={label}>
      {choices.map(({ value, label: name }) => (
        <Chip
          key={value}
          label={name}
          isSelected={value === chosen}
          isSlim={width < SLIM_BELOW}
          onPress={() => onChoose(value)}
          onLayout={({ nativeEvent: { layout } }) => {
            middles.current.set(value, layout.x + layout.width / 2);
            if (value === chosen) reveal(value, false);
          }}
        />
      ))}
    </ChipStrip>
  );
}

const styles = StyleSheet.create({
  chips: { gap: space.sm, paddingHorizontal: space.md },
});
