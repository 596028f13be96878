import type { Db } from '../../db/schema';

// The index holds every ending of every word, cut to this length. Any part of a word is then the
// beginning of a term, which an ordinary index finds on SQLite and PostgreSQL alike.
const TERM_LENGTH = 10;
const LAST_CHARACTER = '\u{10ffff}';
const WORDS_TRIED = 3;

/** With more matches than this, reading the directory in order fills a page sooner. */
const FEW = 400;

const termAt = (characters: string[], start: number): string =>
  characters.slice(start, start + TERM_LENGTH).join('');

export function termsOf(foldedText: string): string[] {
  const terms = foldedText.split(' ').flatMap(word => {
    const characters = [...word];
    return characters.map((_, start) => termAt(characters, start));
  });
  return [...new Set(terms)];
}

export async function indexProfile(db: Db, accountId: string, foldedText: string): Promise<void> {
  await db.deleteFrom('profile_terms').where('account_id', '=', accountId).execute();
  const rows = termsOf(foldedText).map(term => ({ term, account_id: accountId }));
  if (rows.length > 0) await db.insertInto('profile_terms').values(rows).execute();
}

/** A few accounts among which every match lies; undefined when the words are all common. */
export async function candidatesFor(db: Db, words: string[]): Promise<string[] | undefined> {
  for (const word of words.toSorted((a, b) => b.length - a.length).slice(0, WORDS_TRIED)) {
    const term = termAt([...word], 0);
    const holders = db
      .selectFrom('profile_terms')
      .select('account_id')
      .where('term', '>=', term)
      .where('term', '<=', term + LAST_CHARACTER)
      .orderBy('term');
    const isCommon = await holders.limit(1).offset(FEW).executeTakeFirst();
    if (!isCommon) return (await holders.execute()).map(row => row.account_id);
  }
  return undefined;
}
