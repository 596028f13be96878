import { SalesInfo, SalesListing, SalesQuery } from '@foyer/core/members/sales';
import * as z from 'zod/mini';
import type { Routes } from '../../http/routes';
import { refuse } from '../refuse';
import { listOf } from '../responses';
import { salesForFilm, searchSales } from './sales';

export const salesRoutes: Routes = async (app, { db }) => {
  const publishedFilms = async () => (await app.programme.current())?.films ?? new Map();

  app.get(
    '/sales',
    {
      schema: {
        summary: 'Search the films that have sales data by title, director or sales company',
        querystring: SalesQuery,
        response: listOf(SalesListing),
      },
    },
    async ({ member, query }) => searchSales(db, member.edition, await publishedFilms(), query),
  );

  app.get(
    '/sales/:filmId',
    {
      schema: {
        summary: "One film's sales data",
        params: z.object({ filmId: z.string() }),
        response: { 200: SalesInfo },
      },
    },
    async ({ member, params: { filmId } }) => {
      if (!(await publishedFilms()).has(filmId)) refuse('notFound');
      return (await salesForFilm(db, member.edition, filmId)) ?? refuse('notFound');
    },
  );
};
