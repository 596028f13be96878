import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MOST_ZOOM = 5;
const TAP_ZOOM = 2.5;
const SWIPE_TO_CLOSE = 120;

interface Size {
  width: number;
  height: number;
}

interface Zoom {
  gesture: ComposedGesture;
  style: AnimatedStyle<ViewStyle>;
  isZoomed: boolean;
  toggle: () => void;
}

function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(Math.max(value, least), most);
}

/** Pinch, double tap and drag for a picture centred in a view. Unzoomed, a swipe closes it. */
export function useZoom(picture: Size, view: Size, onSwipeAway: () => void): Zoom {
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const [isZoomed, setIsZoomed] = useState(false);

  /** Keeps the point at (atX, atY) still, and the picture's edges outside the view. */
  const zoomTo = (wanted: number, atX: number, atY: number, isEased: boolean): void => {
    'worklet';
    const next = clamp(wanted, 1, MOST_ZOOM);
    const growth = next / scale.get();
    const follow = (offset: number, at: number, side: keyof Size): number => {
      const slack = Math.max(0, (picture[side] * next - view[side]) / 2);
      const fromCentre = at - view[side] / 2;
      return clamp(fromCentre - (fromCentre - offset) * growth, -slack, slack);
    };
    const nextX = follow(x.get(), atX, 'width');
    const nextY = follow(y.get(), atY, 'height');
    x.set(isEased ? withTiming(nextX) : nextX);
    y.set(isEased ? withTiming(nextY) : nextY);
    scale.set(isEased ? withTiming(next) : next);
    if (isEased) scheduleOnRN(setIsZoomed, next > 1);
  };
  const settle = (): void => {
    'worklet';
    zoomTo(scale.get(), 0, 0, true);
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoomTo(scale.get() * scaleChange, focalX, focalY, false),
    )
    .onEnd(settle);
  const drag = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      if (scale.get() > 1) x.set(x.get() + changeX);
      y.set(y.get() + changeY);
    })
    .onEnd(() => {
      if (scale.get() === 1 && Math.abs(y.get()) > SWIPE_TO_CLOSE) scheduleOnRN(onSwipeAway);
      else settle();
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(tap => zoomTo(scale.get() > 1 ? 1 : TAP_ZOOM, tap.x, tap.y, true));

  return {
    gesture: Gesture.Simultaneous(pinch, drag, doubleTap),
    style: useAnimatedStyle(() => ({
      transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
    })),
    isZoomed,
    toggle: () => zoomTo(isZoomed ? 1 : TAP_ZOOM, view.width / 2, view.height / 2, true),
  };
}
