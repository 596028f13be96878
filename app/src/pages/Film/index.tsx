import type { Film } from '@foyer/core/feed/schema';
import { localText } from '@foyer/core/language';
import { filmTitle } from '@foyer/core/programme/titles';
import { pagePath } from '@foyer/core/text/links';
import type { ReactNode } from 'react';

import { CalendarBar } from '@/components/calendar/CalendarBar';
import { MissingPage } from '@/components/MissingPage';
import { ProgrammeGate } from '@/components/ProgrammeGate';
import { Prose } from '@/components/Prose';
import { useLanguage } from '@/hooks/useLanguage';
import { useProgramme } from '@/hooks/useProgramme';
import type { PageProps } from '@/router/routes';

import { SalesSlot } from '../Members/SalesSlot';
import { FilmFacts } from './FilmFacts';
import { FilmFrame } from './FilmFrame';
import { FilmHeading } from './FilmHeading';
import { FilmLinks } from './FilmLinks';
import { FilmScreenings } from './FilmScreenings';
import { FilmStill } from './FilmStill';
import { ScreensWith } from './ScreensWith';

export function FilmPage({ route }: PageProps<'Film'>): ReactNode {
  return (
    <ProgrammeGate isWholePage>
      <FilmById id={route.params.id} />
    </ProgrammeGate>
  );
}

function FilmById({ id }: { id: string }): ReactNode {
  const film = useProgramme().filmById.get(id);
  return film ? <FilmDetail film={film} /> : <MissingPage />;
}

function FilmDetail({ film }: { film: Film }): ReactNode {
  const language = useLanguage();
  const showings = useProgramme().showingsByFilm.get(film.id) ?? [];

  return (
    <FilmFrame
      title={filmTitle(film, language)}
      path={pagePath('film', film.id)}
      still={<FilmStill film={film} />}
      heading={<FilmHeading film={film} />}
      bottomBar={<CalendarBar showings={showings} />}
    >
      <FilmFacts film={film} />
      <Prose content={localText(language, film.synopsisDe, film.synopsisEn)} />
      <FilmScreenings showings={showings} />
      <ScreensWith film={film} />
      <FilmLinks film={film} />
      <SalesSlot filmId={film.id} />
    </FilmFrame>
  );
}
