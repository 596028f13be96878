import { cachedFor, compareText } from '@foyer/core/collections';
import type { Film } from '@foyer/core/feed/schema';
import type { SalesInfo, SalesListing, SalesQuery } from '@foyer/core/members/sales';
import { filmMatches, searchTerm } from '@foyer/core/programme/search';
import { filmTitle, sortKeyOf } from '@foyer/core/programme/titles';
import { fold } from '@foyer/core/text/fold';
import type { Db } from '../../db/schema';
import { inBatches } from '../../db/batches';
import type { MemberTables } from '../tables';

const sortKeys = cachedFor((film: Film) => ({
  de: sortKeyOf(film, 'de'),
  en: sortKeyOf(film, 'en'),
}));

function salesInfoOf(row: MemberTables['sales']): SalesInfo {
  return {
    filmId: row.film_id,
    salesCompany: row.company,
    contactText: row.contact,
    territoriesAvailable: JSON.parse(row.territories),
    rightsTypes: JSON.parse(row.rights),
    screenerAvailable: row.screener === 1,
  };
}

const salesOf = (db: Db, edition: number) => db.selectFrom('sales').where('edition', '=', edition);

export async function salesForFilm(db: Db, edition: number, filmId: string) {
  const row = await salesOf(db, edition)
    .selectAll()
    .where('film_id', '=', filmId)
    .executeTakeFirst();
  return row && salesInfoOf(row);
}

/** By title. A film that has left the programme is left out. */
export async function searchSales(
  db: Db,
  edition: number,
  films: Map<string, Film>,
  { q, language, limit, offset }: SalesQuery,
): Promise<SalesListing[]> {
  const term = searchTerm(q);
  const rows = await salesOf(db, edition).selectAll().execute();
  return rows
    .flatMap(row => {
      const film = films.get(row.film_id);
      const matches = film && (filmMatches(film, term) || fold(row.company).includes(term));
      return matches ? { row, film, key: sortKeys(film)[language] } : [];
    })
    .sort((a, b) => compareText(a.key, b.key) || compareText(a.film.id, b.film.id))
    .slice(offset, offset + limit)
    .map(({ row, film }) => ({ ...salesInfoOf(row), title: filmTitle(film, language) }));
}

/** Replaces the edition's sales data, and returns the ids of the films that lost theirs. */
export function replaceSales(db: Db, edition: number, sales: SalesInfo[]): Promise<string[]> {
  const rows = sales.map((info): MemberTables['sales'] => ({
    edition,
    film_id: info.filmId,
    company: info.salesCompany,
    contact: info.contactText,
    territories: JSON.stringify(info.territoriesAvailable),
    rights: JSON.stringify(info.rightsTypes),
    screener: info.screenerAvailable ? 1 : 0,
  }));
  const kept = new Set(sales.map(info => info.filmId));
  return db.transaction().execute(async transaction => {
    const before = await transaction
      .deleteFrom('sales')
      .where('edition', '=', edition)
      .returning('film_id')
      .execute();
    for (const batch of inBatches(rows)) {
      await transaction.insertInto('sales').values(batch).execute();
    }
    return before.map(row => row.film_id).filter(id => !kept.has(id));
  });
}
