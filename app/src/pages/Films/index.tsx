import type { Film } from '@foyer/core/feed/schema';
import { inLanguage } from '@foyer/core/language';
import { filmsAToZ } from '@foyer/core/programme/alphabet';
import type { ReactNode } from 'react';

import { GRID_WIDTH } from '@/components/FilmCard';
import { FilmList } from '@/components/FilmList';
import { MissingPage } from '@/components/MissingPage';
import { Page } from '@/components/Page';
import { ProgrammeGate } from '@/components/ProgrammeGate';
import { useLanguage } from '@/hooks/useLanguage';
import { useProgramme } from '@/hooks/useProgramme';
import { useAppSelector } from '@/hooks/useStore';
import type { PageProps } from '@/router/routes';
import { selectProgramme } from '@/store/programme';

export function DirectorFilmsPage({ route }: PageProps<'DirectorFilms'>): ReactNode {
  const { name } = route.params;
  return (
    <ProgrammeGate isWholePage skeleton="cards">
      <SomeFilms title={name} includes={film => film.directors.includes(name)} />
    </ProgrammeGate>
  );
}

export function SectionFilmsPage({ route }: PageProps<'SectionFilms'>): ReactNode {
  const { id } = route.params;
  const section = useAppSelector(selectProgramme)?.sectionById.get(id);
  const title = inLanguage(useLanguage(), section?.nameDe, section?.nameEn);
  return (
    <ProgrammeGate isWholePage skeleton="cards">
      <SomeFilms title={title} includes={film => film.sectionId === id} />
    </ProgrammeGate>
  );
}

function SomeFilms({
  title,
  includes,
}: {
  title: string;
  includes: (film: Film) => boolean;
}): ReactNode {
  const films = filmsAToZ(useProgramme(), useLanguage()).flatMap(({ film }) =>
    includes(film) ? film : [],
  );
  if (films.length === 0) return <MissingPage />;

  return (
    <Page title={title} hasBack maxWidth={GRID_WIDTH}>
      <FilmList films={films} />
    </Page>
  );
}
