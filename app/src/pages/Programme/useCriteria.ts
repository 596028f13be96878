import { stillOffered } from '@foyer/core/programme/filterChoices';
import { NO_FILTERS, type Filters } from '@foyer/core/programme/filters';
import { searchTerm } from '@foyer/core/programme/search';
import type { Criteria } from '@foyer/core/programme/views';
import { useMemo, useState } from 'react';

import { useProgramme } from '@/hooks/useProgramme';

interface Narrowing {
  criteria: Criteria;
  query: string;
  setQuery: (query: string) => void;
  setFilters: (filters: Filters) => void;
  reset: () => void;
}

/** The search and the filters. They last until the app closes, so that it never opens half hidden. */
export function useCriteria(): Narrowing {
  const programme = useProgramme();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const term = searchTerm(query);
  const criteria = useMemo(
    () => ({ term, filters: stillOffered(filters, programme) }),
    [term, filters, programme],
  );
  const reset = (): void => {
    setQuery('');
    setFilters(NO_FILTERS);
  };
  return { criteria, query, setQuery, setFilters, reset };
}
