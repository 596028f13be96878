import Constants from 'expo-constants';

/** The app's id: it is the same after a reinstall, and differs from one festival's app to the next. */
export function calendarIssuer(): string {
  return String(Constants.expoConfig?.extra?.appId ?? 'foyer');
}
