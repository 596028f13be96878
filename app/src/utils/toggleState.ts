import { Platform } from 'react-native';

/** Props for a button that is on or off: "pressed" in a browser, "selected" on a phone. */
export function toggleState(isOn: boolean): {
  'aria-pressed'?: boolean;
  'aria-selected'?: boolean;
} {
  return Platform.OS === 'web' ? { 'aria-pressed': isOn } : { 'aria-selected': isOn };
}
