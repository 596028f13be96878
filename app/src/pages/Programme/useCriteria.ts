import {
  filterChoices,
  stillOffered,
  type FilterChoices,
} from '@foyer/core/programme/filterChoices';
import { NO_FILTERS, type Filters } from '@foyer/core/programme/filters';
import { searchTerm } from '@foyer/core/programme/search';
import type { Criteria } from '@foyer/core/programme/views';
import { useMemo, useState } from 'react';

import { useLanguage } from '@/hooks/useLanguage';
import { useProgramme } from '@/hooks/useProgramme';

interface Narrowing {
  criteria: Criteria;
  choices: FilterChoices;
  query: string;
  setQuery: (query: string) => void;
  setFilters: (filters: Filters) => void;
  reset: () => void;
}

/** The search and the filters. They last until the app closes, so that it never opens half hidden. */
export function useCriteria(): Narrowing {
  const programme = useProgramme();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const term = searchTerm(query);
  const choices = useMemo(() => filterChoices(programme, language), [programme, language]);
  const criteria = useMemo(
    () => ({ term, filters: stillOffered(filters, choices) }),
    [term, filters, choices],
  );
  const reset = (): void => {
    setQuery('');
    setFilters(NO_FILTERS);
  };
  return { criteria, choices, query, setQuery, setFilters, reset };
}
