import { LANGUAGES, type Language } from '@foyer/core/language';
import { countryCodes, countryName, languageName } from '@foyer/core/names/names';
import { entriesOf, keyOf, text, type CellReader } from './cells';

// What people write where the Unicode names, which the app shows, say something else.
const OTHER_COUNTRY_NAMES: Record<string, string[]> = {
  CD: ['Democratic Republic of the Congo', 'Demokratische Republik Kongo', 'DR Congo', 'DR Kongo'],
  CI: ['Ivory Coast', 'Elfenbeinküste'],
  CN: ["People's Republic of China", 'Volksrepublik China', 'VR China'],
  CV: ['Kap Verde'],
  CZ: ['Czech Republic', 'Tschechische Republik'],
  BY: ['Weißrussland'],
  DE: ['BRD', 'Bundesrepublik Deutschland'],
  GB: ['UK', 'Great Britain', 'Großbritannien'],
  KR: ['Republic of Korea', 'Republik Korea'],
  MD: ['Moldau', 'Moldawien'],
  PS: ['Palestine', 'Palästina'],
  RU: ['Russian Federation', 'Russische Föderation'],
  TR: ['Turkey'],
  US: ['USA', 'United States of America', 'Vereinigte Staaten von Amerika'],
};

const nameKey = (name: string): string => keyOf(name.replace(/\b(and|und|the)\b/gi, ''));
const withoutUmlauts = (name: string): string => name.normalize('NFD').replace(/\u0308/g, 'e');

function codeReader(
  codes: string[],
  nameOf: (code: string, language: Language) => string,
  otherNames: Record<string, string[]> = {},
): CellReader<string> {
  const byName = new Map(
    codes.flatMap(code =>
      [code, ...LANGUAGES.map(language => nameOf(code, language)), ...(otherNames[code] ?? [])]
        .flatMap(name => [name, withoutUmlauts(name)])
        .map(name => [nameKey(name), code] as const),
    ),
  );
  return cell => byName.get(nameKey(text(cell))) ?? text(cell);
}

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
// Without retired codes, which have the name of their successor.
const LANGUAGE_CODES = LETTERS.flatMap(first => LETTERS.map(second => first + second)).filter(
  code => languageName(code, 'en') !== code && new Intl.Locale(code).language === code,
);

const country = codeReader(countryCodes(), countryName, OTHER_COUNTRY_NAMES);
const SEPARATORS = /[,;|/\n]/;

/** ISO codes for names in either language. A name that has no code stays as written. */
export const countries: CellReader<string[]> = cell => entriesOf(cell, SEPARATORS).map(country);
export const language = codeReader(LANGUAGE_CODES, languageName);
export const languages: CellReader<string[]> = cell => entriesOf(cell, SEPARATORS).map(language);
