// Writes core/src/names/*.json from the Unicode CLDR data that Node carries.
import { writeFileSync } from 'node:fs';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const CODES = LETTERS.flatMap(first => LETTERS.map(second => first + second));
const NOT_COUNTRIES = ['EU', 'EZ', 'QO', 'UN', 'XA', 'XB', 'ZZ'];

function table(language, type, codes) {
  const names = new Intl.DisplayNames(language, { type, fallback: 'none' });
  const nameOf = code =>
    code === 'HK' || code === 'MO'
      ? new Intl.DisplayNames(language, { type, style: 'short' }).of(code)
      : names.of(code);
  return Object.fromEntries(codes.map(code => [code, nameOf(code)]).filter(([, name]) => name));
}

// CLDR answers a retired code with its successor, which would make a Soviet film Russian.
const countries = CODES.map(code => code.toUpperCase()).filter(
  code => !NOT_COUNTRIES.includes(code) && new Intl.Locale(`und-${code}`).region === code,
);

for (const language of ['de', 'en']) {
  const names = {
    countries: table(language, 'region', countries),
    languages: table(language, 'language', CODES),
  };
  writeFileSync(
    new URL(`../core/src/names/${language}.json`, import.meta.url),
    `${JSON.stringify(names)}\n`,
  );
}
