import type { Venue } from '@foyer/core/feed/schema';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useStrings } from '@/hooks/useLanguage';
import { useLinks } from '@/hooks/useLinks';
import { showingStrings } from '@/i18n/showing';
import { directionsUrl } from '@/services/maps';

import { Button } from '../Button';

interface Props {
  venue: Venue;
  kind?: 'primary' | 'secondary';
  style?: StyleProp<ViewStyle>;
}

export function DirectionsButton({ venue, ...look }: Props): ReactNode {
  const { directions } = useStrings(showingStrings);
  const links = useLinks();
  return (
    <Button
      {...look}
      icon="navigate"
      label={directions}
      aria-label={`${directions}: ${venue.name}`}
      onPress={() => links.openOutside(directionsUrl(venue))}
    />
  );
}
