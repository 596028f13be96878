import type { Venue } from '@foyer/core/feed/schema';
import { isLocated } from '@foyer/core/programme/venues';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { DirectionsButton } from '@/components/venue/DirectionsButton';
import { VenueFacts } from '@/components/venue/VenueFacts';
import { useStrings } from '@/hooks/useLanguage';
import { useOpenPage } from '@/hooks/useOpenPage';
import { useProgramme } from '@/hooks/useProgramme';
import { venueStrings } from '@/i18n/venues';
import { joinKnown } from '@/utils/joinKnown';
import { tw } from '@/utils/tw';

export function VenueCard({ venue }: { venue: Venue }): ReactNode {
  const strings = useStrings(venueStrings);
  const openPage = useOpenPage();
  const showings = useProgramme().showingsByVenue.get(venue.id) ?? [];
  const events = showings.filter(({ kind }) => kind === 'event').length;
  const screenings = showings.length - events;
  const summary = joinKnown([
    screenings && strings.screenings(screenings),
    events && strings.events(events),
  ]);

  return (
    <View testID={`venue-${venue.id}`} style={tw`gap-md mb-sm p-md rounded-lg bg-card`}>
      <Touchable
        aria-label={joinKnown([venue.name, summary], ', ')}
        onPress={() => openPage('Venue', { id: venue.id })}
        style={tw`flex-row items-center gap-sm -m-md p-md`}
      >
        <View style={tw`flex-1`}>
          <AppText variant="subheading">{venue.name}</AppText>
          {summary !== '' && (
            <AppText variant="small" color="secondary">
              {summary}
            </AppText>
          )}
        </View>
        <Icon name="chevron-forward" color="secondary" />
      </Touchable>
      <VenueFacts venue={venue} />
      {isLocated(venue) && <DirectionsButton venue={venue} />}
    </View>
  );
}
