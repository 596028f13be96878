import type { Venue } from '@foyer/core/feed/schema';
import { isLocated } from '@foyer/core/programme/venues';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useStrings } from '@/hooks/useLanguage';
import { useLinks } from '@/hooks/useLinks';
import { showingStrings } from '@/i18n/showing';
import { directionsUrl } from '@/services/maps';

import { Button } from '../Button';
import { IconLine } from '../IconLine';

interface Props {
  venue: Venue;
  kind?: 'primary' | 'secondary';
  style?: StyleProp<ViewStyle>;
}

export function DirectionsButton({ venue, ...look }: Props): ReactNode {
  const { directions, noAddress } = useStrings(showingStrings);
  const links = useLinks();
  return (
    <>
      {!isLocated(venue) && <IconLine icon="location-outline" text={noAddress} />}
      <Button
        {...look}
        icon="navigate"
        label={directions}
        aria-label={`${directions}: ${venue.name}`}
        onPress={() => links.openOutside(directionsUrl(venue))}
      />
    </>
  );
}
