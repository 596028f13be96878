import { filmsAToZ } from '@foyer/core/programme/alphabet';
import { filmMatches, searchTerm } from '@foyer/core/programme/search';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { GRID_WIDTH } from '@/components/FilmCard';
import { Page } from '@/components/Page';
import { ProgrammeGate } from '@/components/ProgrammeGate';
import type { RowListHandle } from '@/components/RowList';
import { SearchField } from '@/components/SearchField';
import { useLanguage, useStrings } from '@/hooks/useLanguage';
import { useProgramme } from '@/hooks/useProgramme';
import { useAppDispatch, useAppStore } from '@/hooks/useStore';
import { commonStrings } from '@/i18n/common';
import { programmeStrings } from '@/i18n/programme';
import { listMoved } from '@/store/settings';
import { tw } from '@/utils/tw';

import { AlphabetList } from './AlphabetList';

export function ProgrammePage(): ReactNode {
  return (
    <Page title={useStrings(commonStrings).tabs.programme} maxWidth={GRID_WIDTH}>
      <ProgrammeGate skeleton="cards">
        <ProgrammeBrowser />
      </ProgrammeGate>
    </Page>
  );
}

function ProgrammeBrowser(): ReactNode {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const language = useLanguage();
  const strings = useStrings(programmeStrings);
  const programme = useProgramme();
  const list = useRef<RowListHandle>(null);
  const [query, setQuery] = useState('');
  const term = searchTerm(query);
  const films = useMemo(
    () => filmsAToZ(programme, language).filter(({ film }) => filmMatches(film, term)),
    [programme, language, term],
  );

  const search = useCallback((next: string) => {
    list.current?.jumpToTop();
    setQuery(next);
  }, []);

  return (
    <>
      <View style={tw`flex-row px-md pb-sm`}>
        <SearchField
          testID="programme-search"
          label={strings.search}
          query={query}
          onSearch={search}
        />
      </View>
      {films.length === 0 ? (
        <EmptyState
          icon="search"
          title={strings.noResultsTitle}
          text={strings.noResultsText}
          action={{ label: strings.reset, onPress: () => setQuery('') }}
        />
      ) : (
        <AlphabetList
          films={films}
          list={list}
          startAt={term ? undefined : store.getState().settings.listState}
          onMoved={term ? undefined : position => dispatch(listMoved({ view: 'az', ...position }))}
        />
      )}
    </>
  );
}
