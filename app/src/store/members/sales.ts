import type { SalesInfo, SalesListing, SalesQuery } from '@foyer/core/members/sales';

import { membersApi, pagedList } from './api';

type SalesFilter = Pick<SalesQuery, 'q' | 'language'>;

export const { useSalesInfiniteQuery, useFilmSalesQuery } = membersApi.injectEndpoints({
  endpoints: build => ({
    sales: build.infiniteQuery<SalesListing[], SalesFilter, number>(
      pagedList<SalesFilter>('/sales'),
    ),
    filmSales: build.query<SalesInfo, string>({
      query: filmId => ({ url: `/sales/${encodeURIComponent(filmId)}` }),
    }),
  }),
});
