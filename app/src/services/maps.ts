import type { Venue } from '@foyer/core/feed/schema';
import { coordinatesOf } from '@foyer/core/programme/venues';
import { Platform } from 'react-native';

// Android reads brackets as the end of a pin's label.
const encode = (text: string): string =>
  encodeURIComponent(text).replace(/\(/g, '%28').replace(/\)/g, '%29');

/** The address that opens the device's maps app at a venue: by coordinates, address or name. */
export function directionsUrl(venue: Venue): string {
  const at = coordinatesOf(venue);
  const target = at ? `${at.lat},${at.lng}` : encode(venue.addressText ?? venue.name);
  switch (Platform.OS) {
    case 'ios':
      return `https://maps.apple.com/?daddr=${target}`;
    case 'android':
      return at ? `geo:${target}?q=${target}(${encode(venue.name)})` : `geo:0,0?q=${target}`;
    default:
      // Phones open this in their maps app; a desktop shows the map.
      return `https://www.google.com/maps/dir/?api=1&destination=${target}`;
  }
}
