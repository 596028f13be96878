import { groupBy } from '@foyer/core/collections';
import type { Venue } from '@foyer/core/feed/schema';
import type { Day } from '@foyer/core/time/clock';
import { formatDay } from '@foyer/core/time/format';
import { dayToOpen } from '@foyer/core/time/today';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ChipSwitch } from '@/components/ChipStrip';
import { IconLine } from '@/components/IconLine';
import { MissingPage } from '@/components/MissingPage';
import { Page } from '@/components/Page';
import { ProgrammeGate } from '@/components/ProgrammeGate';
import { RowList } from '@/components/RowList';
import { headingRow, renderShowingRow } from '@/components/showing/showingRows';
import { DirectionsButton } from '@/components/venue/DirectionsButton';
import { VenueFacts } from '@/components/venue/VenueFacts';
import { useDayTitle, useToday } from '@/hooks/useFestivalDay';
import { useLanguage, useStrings } from '@/hooks/useLanguage';
import { useProgramme } from '@/hooks/useProgramme';
import { programmeStrings } from '@/i18n/programme';
import { venueStrings } from '@/i18n/venues';
import type { PageProps } from '@/router/routes';
import { tw } from '@/utils/tw';

export function VenuePage({ route }: PageProps<'Venue'>): ReactNode {
  return (
    <ProgrammeGate isWholePage>
      <VenueById id={route.params.id} />
    </ProgrammeGate>
  );
}

function VenueById({ id }: { id: string }): ReactNode {
  const venue = useProgramme().venueById.get(id);
  return venue ? <VenueDetail venue={venue} /> : <MissingPage />;
}

function VenueDetail({ venue }: { venue: Venue }): ReactNode {
  const language = useLanguage();
  const strings = useStrings(venueStrings);
  const programme = useProgramme();
  const today = useToday();
  const dayTitle = useDayTitle();
  const [picked, setPicked] = useState<Day>();
  const byDay = useMemo(
    () => groupBy(programme.showingsByVenue.get(venue.id) ?? [], showing => showing.day),
    [programme, venue],
  );

  const days = [...byDay.keys()];
  const day = picked && byDay.has(picked) ? picked : dayToOpen(days, today);
  const rows = day ? [headingRow(day, dayTitle(day)), ...(byDay.get(day) ?? [])] : [];
  const isClosedToday = programme.days.includes(today) && !byDay.has(today);
  const remark = day ? isClosedToday && strings.nothingToday : strings.nothingAtAll;
  const chipLabel = (value: Day): string =>
    value === today ? programmeStrings[language].today : formatDay(value, language, 'short');

  const header = (
    <View style={tw`gap-md pt-sm`}>
      <VenueFacts venue={venue} />
      <DirectionsButton venue={venue} kind="primary" />
      {remark && <IconLine icon="information-circle-outline" text={remark} />}
      {days.length > 1 && (
        <View style={tw`-mx-md -mb-sm`}>
          <ChipSwitch
            label={strings.daySwitch}
            choices={days.map(value => ({ value, label: chipLabel(value) }))}
            chosen={day}
            onChoose={setPicked}
          />
        </View>
      )}
    </View>
  );
  return (
    <Page title={venue.name} hasBack>
      <RowList rows={rows} renderItem={renderShowingRow} ListHeaderComponent={header} />
    </Page>
  );
}
