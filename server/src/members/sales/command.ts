import { line, paragraphs } from '@foyer/core/members/fields';
import type { SalesInfo } from '@foyer/core/members/sales';
import type { CommandContext } from '../../cli/context';
import { currentFeed } from '../../programme/store';
import { counted, Refusal, refuseIfAny } from '../../refusal';
import { list, text, yesNo } from '../../tables/cells';
import { countries } from '../../tables/places';
import { optional, readTable, required } from '../../tables/table';
import { checkedBy, refuseUnpublished } from '../editorInput';
import { replaceSales } from './sales';

const COLUMNS = {
  filmId: required(text, 'film', 'id'),
  salesCompany: required(checkedBy(line(200)), 'company', 'Weltvertrieb', 'Vertrieb'),
  contactText: optional(checkedBy(paragraphs(2_000)), 'contact', 'Kontakt'),
  territoriesAvailable: optional(countries, 'territories', 'Territorien', 'Gebiete'),
  rightsTypes: optional(list, 'rights', 'Rechte'),
  screenerAvailable: optional(yesNo, 'screener'),
};

export async function loadSales(context: CommandContext, file: string): Promise<void> {
  const { rows, problems, notes, locate } = await readTable(file, COLUMNS);
  const { db } = await context.services();
  const { meta, films } = (await currentFeed(db)) ?? refuseUnpublished();
  const published = new Set(films.map(film => film.id));
  const rowOfFilm = new Map<string, number>();
  for (const { number, values } of rows) {
    const cell = `${locate(number, 'filmId')}: "${values.filmId}"`;
    const first = rowOfFilm.get(values.filmId);
    if (first) problems.push(`${cell} is also in row ${first}; keep one`);
    else if (!published.has(values.filmId))
      problems.push(`${cell} is not the id of a published film`);
    else rowOfFilm.set(values.filmId, number);
  }
  notes.forEach(context.warn);
  refuseIfAny(problems);
  if (rows.length === 0) throw new Refusal(`${file} lists no film. Nothing was changed.`);

  const sales = rows.map(({ values }): SalesInfo => ({
    ...values,
    contactText: values.contactText ?? '',
    territoriesAvailable: [...new Set(values.territoriesAvailable)],
    rightsTypes: [...new Set(values.rightsTypes)],
    screenerAvailable: values.screenerAvailable ?? false,
  }));
  const removed = await replaceSales(db, meta.edition, sales);
  context.print(`Edition ${meta.edition}: sales data for ${counted(sales.length, 'film')}.`);
  if (removed.length > 0) context.print(`No longer listed: ${removed.join(', ')}.`);
}
