import { LANGUAGES, type Language } from '@foyer/core/language';
import { getLocales } from 'react-native-localize';

/** The first of the device's preferred languages that the app speaks. */
export function deviceLanguage(): Language | undefined {
  return getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter(language => language === languageCode),
  )[0];
}
