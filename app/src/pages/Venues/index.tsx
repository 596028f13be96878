import type { Venue } from '@foyer/core/feed/schema';
import { venuesByName } from '@foyer/core/programme/nameOrder';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { ProgrammeGate } from '@/components/ProgrammeGate';
import { RowList } from '@/components/RowList';
import { useStrings } from '@/hooks/useLanguage';
import { useProgramme } from '@/hooks/useProgramme';
import { commonStrings } from '@/i18n/common';
import { programmeStrings } from '@/i18n/programme';
import { venueStrings } from '@/i18n/venues';

import { VenueCard } from './VenueCard';

export function VenuesPage(): ReactNode {
  return (
    <Page title={useStrings(commonStrings).tabs.venues}>
      <ProgrammeGate>
        <VenueList />
      </ProgrammeGate>
    </Page>
  );
}

const renderVenue = ({ item }: { item: { venue: Venue } }): ReactElement => (
  <VenueCard venue={item.venue} />
);

function VenueList(): ReactNode {
  const { emptyTitle } = useStrings(venueStrings);
  const { nothingAnnouncedText } = useStrings(programmeStrings);
  const venues = venuesByName(useProgramme());
  const rows = useMemo(() => venues.map(venue => ({ key: venue.id, venue })), [venues]);
  return rows.length === 0 ? (
    <EmptyState icon="location-outline" title={emptyTitle} text={nothingAnnouncedText} />
  ) : (
    <RowList rows={rows} renderItem={renderVenue} />
  );
}
