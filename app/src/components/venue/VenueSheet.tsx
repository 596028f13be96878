import type { Venue } from '@foyer/core/feed/schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStrings } from '@/hooks/useLanguage';
import { useOpenPage } from '@/hooks/useOpenPage';
import { showingStrings } from '@/i18n/showing';
import { tw } from '@/utils/tw';

import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { DirectionsButton } from './DirectionsButton';
import { VenueFacts } from './VenueFacts';

export function VenueSheet({ venue, onClose }: { venue: Venue; onClose: () => void }): ReactNode {
  const strings = useStrings(showingStrings);
  const openPage = useOpenPage();
  const openVenue = (): void => {
    onClose();
    openPage('Venue', { id: venue.id });
  };

  return (
    <Sheet title={venue.name} onClose={onClose}>
      <VenueFacts venue={venue} />
      <View style={tw`gap-sm pt-sm`}>
        <DirectionsButton venue={venue} kind="primary" />
        <Button icon="list" label={strings.venuePage} onPress={openVenue} />
      </View>
    </Sheet>
  );
}
