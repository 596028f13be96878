import { useSyncExternalStore } from 'react';

import { watchForeground } from '@/services/foreground';

const TICK_MS = 15_000;

const listeners = new Set<() => void>();
let stopTicking: (() => void) | undefined;

function startTicking(): () => void {
  const tick = (): void => listeners.forEach(listener => listener());
  const timer = setInterval(tick, TICK_MS);
  const stopWatching = watchForeground(tick);
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) stopTicking = startTicking();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopTicking?.();
  };
}

/** A value that follows from the time. The component redraws only when that value changes. */
export function useClock<Value extends string | number | boolean | undefined>(
  derive: (now: number) => Value,
): Value {
  return useSyncExternalStore(subscribe, () => derive(Date.now()));
}
