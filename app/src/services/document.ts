import type { Language } from '@foyer/core/language';
import { Platform, type TextProps } from 'react-native';

/** Tells a browser's screen reader which language the page is in. */
export function announcePageLanguage(language: Language): void {
  if (Platform.OS === 'web') document.documentElement.lang = language;
}

/** Props that make a screen reader pronounce one text in its own language. */
export function spokenIn(language: string | undefined): TextProps & { lang?: string } {
  return Platform.OS === 'web' ? { lang: language } : { accessibilityLanguage: language };
}

export function namePage(title: string): void {
  if (Platform.OS === 'web') document.title = title;
}
