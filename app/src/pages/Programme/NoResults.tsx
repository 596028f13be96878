import { asksAboutFilms, countFilters, NO_FILTERS } from '@foyer/core/programme/filters';
import { listShowings, type Criteria, type ProgrammeView } from '@foyer/core/programme/views';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { useStrings } from '@/hooks/useLanguage';
import { useProgramme } from '@/hooks/useProgramme';
import { programmeStrings } from '@/i18n/programme';

interface Props {
  view: ProgrammeView;
  criteria: Criteria;
  onReset: () => void;
}

const CONTENT = {
  az: 'films',
  section: 'screenings',
  date: 'screenings',
  cinema: 'screenings',
  press: 'press',
  events: 'events',
} as const;

/** Says why a view is empty, and offers a reset only where one would help. */
export function NoResults({ view, criteria: { filters }, onReset }: Props): ReactNode {
  const strings = useStrings(programmeStrings);
  const programme = useProgramme();
  const everything =
    view === 'az'
      ? programme.films
      : listShowings(programme, view, { term: '', filters: NO_FILTERS });
  if (everything.length === 0) {
    return (
      <EmptyState
        icon="film-outline"
        title={strings.nothingAnnounced[CONTENT[view]]}
        text={strings.nothingAnnouncedText}
      />
    );
  }

  const hidesEvents = view === 'events' && asksAboutFilms(filters);
  const cause = hidesEvents ? 'filmFilters' : countFilters(filters) > 0 ? 'filters' : 'search';
  return (
    <EmptyState
      icon="search"
      title={strings.noResultsTitle}
      text={strings.noResultsText[cause]}
      action={{ label: strings.reset, onPress: onReset }}
    />
  );
}
