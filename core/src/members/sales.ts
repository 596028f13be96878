import * as z from 'zod/mini';
import { LANGUAGES } from '../language';
import { PageQuery, SearchText } from './fields';

export const SalesInfo = z.object({
  filmId: z.string(),
  salesCompany: z.string(),
  contactText: z.string(),
  territoriesAvailable: z.array(z.string()),
  rightsTypes: z.array(z.string()),
  screenerAvailable: z.boolean(),
});
export type SalesInfo = z.output<typeof SalesInfo>;

export const SalesListing = z.extend(SalesInfo, { title: z.string() });
export type SalesListing = z.output<typeof SalesListing>;

export const SalesQuery = z.extend(PageQuery, {
  q: SearchText,
  /** The language of the titles, which decides their order. */
  language: z._default(z.enum(LANGUAGES, 'must be de or en'), 'en'),
});
export type SalesQuery = z.output<typeof SalesQuery>;
