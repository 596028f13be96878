import { useCallback, useEffect, useRef, type ReactNode, type Ref } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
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

interface SwitchProps<Value extends string> {
  label: string;
  choices: readonly { value: Value; label: string }[];
  chosen: Value | undefined;
  onChoose: (value: Value) => void;
}

/** How much of the chip before the chosen one stays in view. */
const LEAD_IN = 2 * space.xxl;

/** A strip in which one chip is chosen, and is kept in view. */
export function ChipSwitch<Value extends string>({
  label,
  choices,
  chosen,
  onChoose,
}: SwitchProps<Value>): ReactNode {
  const strip = useRef<ScrollView>(null);
  const places = useRef(new Map<Value | undefined, number>());
  const reveal = useCallback((value: Value | undefined, animated: boolean): void => {
    const x = Math.max(0, (places.current.get(value) ?? 0) - LEAD_IN);
    strip.current?.scrollTo({ x, animated });
  }, []);
  const isMotionReduced = useReducedMotion();
  useEffect(() => reveal(chosen, !isMotionReduced), [reveal, chosen, isMotionReduced]);

  return (
    <ChipStrip ref={strip} label={label}>
      {choices.map(({ value, label: name }) => (
        <Chip
          key={value}
          label={name}
          isSelected={value === chosen}
          onPress={() => onChoose(value)}
          onLayout={({ nativeEvent }) => {
            places.current.set(value, nativeEvent.layout.x);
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
