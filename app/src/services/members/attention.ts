import { AppState } from 'react-native';

/** A browser keeps a hidden tab running, but nobody is reading it. */
export function isInBackground(): boolean {
  return AppState.currentState === 'background';
}
