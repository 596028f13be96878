import { cachedFor, compareText } from '../collections';
import type { Film } from '../feed/schema';
import type { Language } from '../language';
import type { Programme } from './programme';
import { letterOf, OTHER_LETTER, sortKeyOf } from './titles';

export const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ', OTHER_LETTER];

export interface FiledFilm {
  film: Film;
  letter: string;
}

const filedIn = (language: Language) =>
  cachedFor(({ films }: Programme): FiledFilm[] =>
    films
      .map(film => {
        const key = sortKeyOf(film, language);
        const letter = letterOf(key);
        return { film, letter, key: letter === OTHER_LETTER ? `~${key}` : key };
      })
      .sort((a, b) => compareText(a.key, b.key)),
  );
const FILED = { de: filedIn('de'), en: filedIn('en') };

/** Every film by its shown title, from A to Z and then "#". */
export function filmsAToZ(programme: Programme, language: Language): FiledFilm[] {
  return FILED[language](programme);
}
