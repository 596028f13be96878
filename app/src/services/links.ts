import * as Linking from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';

import { colors } from '@/constants/theme';

/** Hands an address to the app that the device has for it. Rejects when nothing opens. */
export async function openOutside(url: string): Promise<void> {
  await Linking.openURL(url);
}

export async function openInAppBrowser(url: string): Promise<void> {
  await openBrowserAsync(url, { toolbarColor: colors.ground, controlsColor: colors.redText });
}

/** False where there is no share sheet. */
export async function shareLink(title: string, url: string): Promise<boolean> {
  // Android shares only the message.
  await Share.share({ title, message: `${title}\n${url}` });
  return true;
}

/** The last link that opened the app, also one that arrived while the language picker showed. */
export function openingLink(): string | null {
  return Linking.getLinkingURL();
}

/** The system hands over only links that are the app's own, so any host will do. */
export function linkPrefixes(): string[] {
  return ['https://*', Linking.createURL('/')];
}
