import { listFilms, type Criteria } from '@foyer/core/programme/views';
import { useMemo, type ReactNode } from 'react';

import { FilmList } from '@/components/FilmList';
import { useLanguage } from '@/hooks/useLanguage';
import { useProgramme } from '@/hooks/useProgramme';

/** A to Z, searched or filtered. Letter headings would leave many of its films alone in their row. */
export function FoundFilms({
  criteria,
  whenEmpty,
}: {
  criteria: Criteria;
  whenEmpty: ReactNode;
}): ReactNode {
  const programme = useProgramme();
  const language = useLanguage();
  const films = useMemo(
    () => listFilms(programme, language, criteria).map(({ film }) => film),
    [programme, language, criteria],
  );
  return films.length === 0 ? whenEmpty : <FilmList films={films} />;
}
