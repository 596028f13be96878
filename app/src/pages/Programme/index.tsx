import { countFilters, type Filters } from '@foyer/core/programme/filters';
import { isNarrowed, viewAfterApplying } from '@foyer/core/programme/views';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { GRID_WIDTH } from '@/components/FilmCard';
import { Page } from '@/components/Page';
import { ProgrammeGate } from '@/components/ProgrammeGate';
import { SearchField } from '@/components/SearchField';
import { useStrings } from '@/hooks/useLanguage';
import { commonStrings } from '@/i18n/common';
import { programmeStrings } from '@/i18n/programme';
import { lazily } from '@/utils/lazily';
import { tw } from '@/utils/tw';

import { ActiveFilters } from './ActiveFilters';
import { AlphabetList } from './AlphabetList';
import { FilterButton } from './FilterButton';
import { FoundFilms } from './FoundFilms';
import { GroupedList } from './GroupedList';
import { NoResults } from './NoResults';
import { useCriteria } from './useCriteria';
import { useListPlace } from './useListPlace';
import { ViewSwitch } from './ViewSwitch';

const DetailSearch = lazily(async () => (await import('./DetailSearch')).DetailSearch);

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
  const strings = useStrings(programmeStrings);
  const { criteria, query, setQuery, setFilters, reset } = useCriteria();
  const { view, showView, place } = useListPlace(criteria);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const { filters } = criteria;

  const openSearch = (): void => {
    Keyboard.dismiss();
    setIsSearchOpen(true);
  };
  const apply = (next: Filters): void => {
    setIsSearchOpen(false);
    setFilters(next);
    showView(viewAfterApplying(view, filters, next));
  };

  // Other results are another list: it starts at its own place, and never shrinks in mid-scroll.
  const listKey = JSON.stringify([view, criteria]);
  const whenEmpty = <NoResults view={view} criteria={criteria} onReset={reset} />;
  return (
    <>
      <View style={tw`flex-row gap-sm px-md pb-xs`}>
        <SearchField
          testID="programme-search"
          label={strings.search}
          query={query}
          onSearch={setQuery}
        />
        <FilterButton filters={filters} onPress={openSearch} />
      </View>
      <ViewSwitch view={view} onChoose={showView} />
      {countFilters(filters) > 0 && <ActiveFilters filters={filters} onChange={setFilters} />}
      {view !== 'az' ? (
        <GroupedList
          key={listKey}
          view={view}
          criteria={criteria}
          place={place}
          whenEmpty={whenEmpty}
        />
      ) : isNarrowed(criteria) ? (
        <FoundFilms key={listKey} criteria={criteria} whenEmpty={whenEmpty} />
      ) : (
        <AlphabetList place={place} whenEmpty={whenEmpty} />
      )}
      {isSearchOpen && (
        <DetailSearch filters={filters} onApply={apply} onClose={() => setIsSearchOpen(false)} />
      )}
    </>
  );
}
