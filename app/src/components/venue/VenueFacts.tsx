import type { Venue } from '@foyer/core/feed/schema';
import { accessOf, transitOf } from '@foyer/core/programme/venues';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLanguage, useStrings } from '@/hooks/useLanguage';
import { showingStrings } from '@/i18n/showing';
import { tw } from '@/utils/tw';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

/** A venue's address, transport and access notes, as far as they are known. */
export function VenueFacts({ venue }: { venue: Venue }): ReactNode {
  const language = useLanguage();
  const strings = useStrings(showingStrings);
  const facts: [IconName, string, string | undefined][] = [
    ['location-outline', strings.address, venue.addressText],
    ['train-outline', strings.transit, transitOf(venue, language)],
    ['accessibility-outline', strings.access, accessOf(venue, language)],
  ];

  return facts
    .filter(([, , text]) => text)
    .map(([icon, label, text]) => (
      <View key={icon} style={tw`flex-row gap-md`}>
        <Icon name={icon} color="secondary" />
        <View style={tw`flex-1`}>
          <AppText variant="captionStrong" color="secondary">
            {label}
          </AppText>
          <AppText selectable>{text}</AppText>
        </View>
      </View>
    ));
}
