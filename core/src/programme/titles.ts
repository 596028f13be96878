import type { Film } from '../feed/schema';
import { localText, type Language } from '../language';
import { fold } from '../text/fold';

const ARTICLES: Record<string, string> = {
  de: 'der die das ein eine',
  en: 'the a an',
  fr: "le la les l' un une",
  es: 'el la los las un una',
  it: "il lo la i gli le l' un uno una un'",
  pt: 'o a os as um uma',
  nl: 'de het een',
};

function articlePattern(articles: string): RegExp {
  const choices = articles
    .split(' ')
    .map(article => (article.endsWith("'") ? `${article} ?` : `${article} `));
  return new RegExp(`^(?:${choices.join('|')})(?=.)`);
}

const ARTICLE_BY_LANGUAGE = new Map(
  Object.entries(ARTICLES).map(([language, articles]) => [language, articlePattern(articles)]),
);
// Without the Italian "i": where the language is unknown, a leading "I" is far more often English.
const ANY_ARTICLE = articlePattern(
  ['de', 'en', 'fr', 'es', 'it']
    .map(language => ARTICLES[language])
    .join(' ')
    .replace(' i ', ' '),
);
const OPENING_QUOTES = /^["'«»‹›¿¡ ]+/;

function shownTitle(film: Film, language: Language): { text: string; language?: string } {
  const original = {
    text: film.titleOriginal,
    language: film.originalLanguage?.toLowerCase().split(/[-_]/)[0],
  };
  const translated = localText(language, film.titleDe, film.titleEn);
  if (translated?.language === language) return translated;
  return original.language === language ? original : (translated ?? original);
}

export function filmTitle(film: Film, language: Language): string {
  return shownTitle(film, language).text;
}

/** The original title, where it differs from the one shown. */
export function differingOriginalTitle(film: Film, language: Language): string | undefined {
  const shown = filmTitle(film, language);
  return shown.toLowerCase() === film.titleOriginal.toLowerCase() ? undefined : film.titleOriginal;
}

export function sortKeyOf(film: Film, language: Language): string {
  if (film.sortTitle) return fold(film.sortTitle).replace(OPENING_QUOTES, '');
  const title = shownTitle(film, language);
  const article = title.language ? ARTICLE_BY_LANGUAGE.get(title.language) : ANY_ARTICLE;
  const key = fold(title.text).replace(OPENING_QUOTES, '');
  return article ? key.replace(article, '').replace(OPENING_QUOTES, '') : key;
}

export const OTHER_LETTER = '#';

export function letterOf(sortKey: string): string {
  const first = sortKey.charAt(0);
  return first >= 'a' && first <= 'z' ? first.toUpperCase() : OTHER_LETTER;
}
