import { LANGUAGES, type Language } from '@foyer/core/language';
import { countryCodes, countryName } from '@foyer/core/names/names';
import { keyOf, list, type CellReader } from './cells';

function codesByName(codes: string[], nameOf: (code: string, language: Language) => string) {
  return new Map(
    codes.flatMap(code =>
      [code, ...LANGUAGES.map(language => nameOf(code, language))].map(
        name => [keyOf(name), code] as const,
      ),
    ),
  );
}

const COUNTRIES = codesByName(countryCodes(), countryName);

/** ISO codes for names in either language. A country that has no code stays as written. */
export const countries: CellReader<string[]> = cell =>
  list(cell).map(name => COUNTRIES.get(keyOf(name)) ?? name);
