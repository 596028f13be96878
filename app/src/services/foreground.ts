import { AppState } from 'react-native';

/** Calls back each time the app returns to the foreground; returns the way to stop. */
export function watchForeground(onReturn: () => void): () => void {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') onReturn();
  });
  return () => subscription?.remove();
}

/** Calls back when the app is hidden or its browser tab is closed; returns the way to stop. */
export function watchBackground(onLeave: () => void): () => void {
  const subscription = AppState.addEventListener('change', state => {
    if (state !== 'active') onLeave();
  });
  return () => subscription?.remove();
}

/** A browser keeps a hidden tab running, but nobody is reading it. */
export function isInBackground(): boolean {
  return AppState.currentState === 'background';
}
