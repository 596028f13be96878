import { LETTERS } from '@foyer/core/programme/alphabet';
import { memo, useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View, type GestureResponderEvent } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors, fonts, radius, space } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useStrings } from '@/hooks/useLanguage';
import { programmeStrings } from '@/i18n/programme';

export const INDEX_WIDTH = 32;

// In a browser the focus would move to the pressed letter, and that ends the drag.
const KEEP_FOCUS: object = { onMouseDown: (event: Event) => event.preventDefault() };

interface Props {
  /** The letters that have films, in order. */
  present: string;
  onJump: (letter: string) => void;
}

/** The alphabet down the side. A finger taps or drags along it; a letter with no films leads to the next. */
export const LetterIndex = memo(function LetterIndex({ present, onJump }: Props): ReactNode {
  const strings = useStrings(programmeStrings);
  const bottom = useBottomInset() + space.xs;
  const rail = useRef<View>(null);
  const box = useRef({ top: 0, height: 0 });
  const finger = useRef({ pageY: 0, isDown: false });
  const [held, setHeld] = useState<string>();

  const nearest = (place: number): string =>
    LETTERS.slice(place).find(letter => present.includes(letter)) ?? present.slice(-1);
  const follow = (pageY: number): void => {
    const share = (pageY - box.current.top) / box.current.height;
    const letter = nearest(Math.max(0, Math.floor(share * LETTERS.length)));
    if (letter === held) return;
    if (finger.current.isDown) setHeld(letter);
    onJump(letter);
  };
  const move = ({ nativeEvent: { pageY } }: GestureResponderEvent): void => {
    finger.current = { pageY, isDown: true };
    if (box.current.height > 0) follow(pageY);
  };
  // The measure arrives later, when a quick finger may have moved on or let go.
  const grab = ({ nativeEvent: { pageY } }: GestureResponderEvent): void => {
    finger.current = { pageY, isDown: true };
    rail.current?.measure((_x, _y, _width, height, _pageX, top) => {
      box.current = { top, height };
      follow(finger.current.pageY);
    });
  };
  const release = (): void => {
    finger.current.isDown = false;
    setHeld(undefined);
  };

  return (
    <View style={[styles.side, { bottom }]}>
      <View
        ref={rail}
        role="navigation"
        aria-label={strings.letterIndex}
        style={styles.rail}
        {...KEEP_FOCUS}
        onStartShouldSetResponderCapture={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={grab}
        onResponderMove={move}
        onResponderRelease={release}
        onResponderTerminate={release}
      >
        {LETTERS.map((letter, place) => (
          <Pressable
            key={letter}
            role="button"
            aria-label={strings.jumpTo(letter)}
            onPress={() => onJump(nearest(place))}
            style={styles.slot}
          >
            <Text
              allowFontScaling={false}
              selectable={false}
              style={[styles.letter, present.includes(letter) && styles.present]}
            >
              {letter}
            </Text>
          </Pressable>
        ))}
      </View>
      {held !== undefined && (
        <View aria-hidden style={styles.bubble}>
          <AppText variant="title">{held}</AppText>
        </View>
      )}
    </View>
  );
});

// Without it a touch browser takes the drag for a scroll.
const NO_BROWSER_GESTURES: object = { touchAction: 'none' };

const styles = StyleSheet.create({
  side: {
    position: 'absolute',
    top: space.xs,
    right: 0,
    width: INDEX_WIDTH,
    justifyContent: 'center',
  },
  rail: { flex: 1, maxHeight: LETTERS.length * space.lg, ...NO_BROWSER_GESTURES },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  letter: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 12, color: colors.secondary },
  present: { fontFamily: fonts.bold, color: colors.text },
  bubble: {
    position: 'absolute',
    right: space.xxl,
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.xl,
    backgroundColor: colors.red,
    pointerEvents: 'none',
  },
});
