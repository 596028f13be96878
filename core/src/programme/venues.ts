import type { Venue } from '../feed/schema';
import { inLanguage, type Language } from '../language';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** Undefined for 0,0, which means unknown. */
export function coordinatesOf({ lat = 0, lng = 0 }: Venue): Coordinates | undefined {
  return lat || lng ? { lat, lng } : undefined;
}

export function isLocated(venue: Venue): boolean {
  return venue.addressText !== undefined || coordinatesOf(venue) !== undefined;
}

export function transitOf(venue: Venue, language: Language): string {
  return inLanguage(language, venue.transitText, venue.transitTextEn);
}

export function accessOf(venue: Venue, language: Language): string {
  return inLanguage(language, venue.accessText, venue.accessTextEn);
}
