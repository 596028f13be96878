import { countryName, languageName } from '../src/names/names';
import { filmsAToZ } from '../src/programme/alphabet';
import { filmMatches, searchTerm } from '../src/programme/search';
import { differingOriginalTitle, filmTitle, letterOf, sortKeyOf } from '../src/programme/titles';
import { hostOf, socialNetworkOf, webUrl } from '../src/text/links';
import { excerptOf, paragraphsOf } from '../src/text/paragraphs';
import { filmOf, programmeOf } from './sampleProgramme';

const finds = (query: string, fields: object) => filmMatches(filmOf(fields), searchTerm(query));

describe('search', () => {
  test.each([
    ['lumir', 'Lumír'],
    ['zulawski', 'Żuławski'],
    ['akin', 'Akın'],
    ['ostlund', 'Østlund'],
    ['draussen', 'draußen'],
    ['coeur', 'cœur'],
    ["l'ete", 'L’été'],
    ['ÉTÉ', 'ete'],
    ['istanbul', 'İSTANBUL'],
    ['  two   words ', 'Two\u00a0Words'],
  ])('%s finds %s in any title and in a director', (query, text) => {
    for (const field of ['titleOriginal', 'titleDe', 'titleEn'])
      expect(finds(query, { [field]: text })).toBe(true);
    expect(finds(query, { directors: ['Someone', text] })).toBe(true);
    expect(finds(query, { synopsisEn: text })).toBe(false);
  });

  test.each(['a (', 'a.*', 'a%_'])('%s is matched as text', query => {
    expect(finds(query, { titleOriginal: `x ${query} y` })).toBe(true);
    expect(finds(query, { titleOriginal: 'a b c' })).toBe(false);
  });

  test('one character is not yet a search, and a match never spans two fields', () => {
    expect(finds('z', { titleOriginal: 'Rain' })).toBe(true);
    expect(finds('rain ann', { titleOriginal: 'Rain', directors: ['Ann'] })).toBe(false);
  });
});

describe('letters', () => {
  test.each([
    ['The Quiet Year', 'Q'],
    ['Der Quell', 'Q'],
    ['L’ Quai', 'Q'],
    ['„Quer“', 'Q'],
    ['«Le Quai»', 'Q'],
    ['Theater', 'T'],
    ['Dieb', 'D'],
    ['The', 'T'],
    ['I Am Here', 'I'],
    ['Überall', 'U'],
    ['Ága', 'A'],
    ['Łódź', 'L'],
    ['6144 x 1024', '#'],
    ['#43', '#'],
    ['ワンダフル', '#'],
  ])('%s is under %s', (titleOriginal, letter) => {
    expect(letterOf(sortKeyOf(filmOf({ titleOriginal }), 'de'))).toBe(letter);
  });

  test.each([
    [{ titleOriginal: 'Die Tomorrow', originalLanguage: 'en' }, 'D'],
    [{ titleEn: 'La La Land' }, 'L'],
    [{ titleOriginal: 'I vitelloni', originalLanguage: 'it' }, 'V'],
    [{ titleOriginal: 'The Zoo', sortTitle: 'Aviary' }, 'A'],
  ])('%j is under %s', (fields, letter) => {
    expect(letterOf(sortKeyOf(filmOf(fields), 'en'))).toBe(letter);
  });

  test('films sort by the shown title, with # last', () => {
    const programme = programmeOf({
      films: [
        { id: 'digits', titleOriginal: '1917' },
        { id: 'zoo', titleOriginal: 'Zoo', titleDe: 'Der Affe' },
        { id: 'over', titleOriginal: 'Über' },
        { id: 'bay', titleOriginal: 'The Bay' },
      ],
    });
    const order = (language: 'de' | 'en') =>
      filmsAToZ(programme, language).map(({ film }) => film.id);
    expect(order('de')).toEqual(['zoo', 'bay', 'over', 'digits']);
  });
});

describe('the shown title', () => {
  test('is the original for a reader of its language', () => {
    const film = filmOf({
      titleOriginal: 'Drei Tage',
      originalLanguage: 'de',
      titleEn: 'Three Days',
    });
    expect([filmTitle(film, 'de'), differingOriginalTitle(film, 'de')]).toEqual([
      'Drei Tage',
      undefined,
    ]);
    expect([filmTitle(film, 'en'), differingOriginalTitle(film, 'en')]).toEqual([
      'Three Days',
      'Drei Tage',
    ]);
  });

  test('falls back to the other language before a foreign original', () => {
    expect(filmTitle(filmOf({ titleOriginal: 'Trois jours', titleEn: 'Three Days' }), 'de')).toBe(
      'Three Days',
    );
  });
});

test('countries and languages are named in the chosen language, or shown as written', () => {
  expect(['AT', 'us', 'USSR', 'SU', 'constructor'].map(code => countryName(code, 'de'))).toEqual([
    'Österreich',
    'Vereinigte Staaten',
    'USSR',
    'SU',
    'constructor',
  ]);
  expect([languageName('fr', 'en'), languageName('Low German', 'en')]).toEqual([
    'French',
    'Low German',
  ]);
});

describe('links', () => {
  test.each([
    ['www.example.org', 'https://www.example.org'],
    [' HTTP://example.org/a b ', 'http://example.org/a%20b'],
    ['example.org:8080/film?x=1', 'https://example.org:8080/film?x=1'],
    ['javascript:alert(1)', undefined],
    ['mailto:press@example.org', undefined],
    ['https://instagram.com@example.org', undefined],
    ['https://instagram.com\\.example.org', undefined],
    ['to be announced', undefined],
    ['https://', undefined],
  ])('%s opens %s', (text, url) => expect(webUrl(text)).toBe(url));

  test('a network is known by its exact host', () => {
    expect(socialNetworkOf('https://WWW.Instagram.com/a')).toBe('Instagram');
    expect(socialNetworkOf('https://twitter.com/a')).toBe('X');
    expect(socialNetworkOf('https://instagram.com.example.org/a')).toBeUndefined();
    expect(socialNetworkOf('https://notx.com')).toBeUndefined();
    expect(hostOf('https://www.example.org:8080/a')).toBe('example.org');
  });
});

test('only a long text is folded, between words or paragraphs', () => {
  expect(excerptOf('word '.repeat(100))).toBeUndefined();
  expect(excerptOf('seventeen '.repeat(80))).toMatch(/^(seventeen ){20,32}…$/);
  expect(excerptOf(`${'a'.repeat(250)}\n\n${'b '.repeat(300)}`)).toBe('a'.repeat(250));
  expect(paragraphsOf('One\nline\n \nTwo\n\n')).toEqual(['One\nline', 'Two']);
});
