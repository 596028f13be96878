import type { Film } from '@foyer/core/feed/schema';
import { webUrl } from '@foyer/core/text/links';
import { Image } from 'expo-image';

import { absoluteUrl } from './serverAddress';

export type StillSize = 'card' | 'full';

export function stillAddress(film: Film, size: StillSize): string | undefined {
  const url = size === 'card' ? (film.stillCardUrl ?? film.stillUrl) : film.stillUrl;
  return url && webUrl(absoluteUrl(url));
}

/** Fetches stills ahead so that they show offline. One that fails is fetched at the next sync. */
export function keepStills(films: readonly Film[]): void {
  const urls = films.flatMap(film =>
    [stillAddress(film, 'card') ?? [], stillAddress(film, 'full') ?? []].flat(),
  );
  for (const url of new Set(urls)) Image.prefetch(url, 'disk').catch(() => undefined);
}
