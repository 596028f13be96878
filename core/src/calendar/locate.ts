import { cachedFor, groupBy } from '../collections';
import { LANGUAGES } from '../language';
import type { Programme } from '../programme/programme';
import type { Showing } from '../programme/showing';
import { DAY } from '../time/clock';
import { contentOf, type EntryContext } from './entry';
import { digest, fieldDigests, readMarker, type Anchor, type Marker } from './marker';
import { unprefixedTitle, type EntryFields, type MarkedEntry } from './revise';

export interface Span {
  from: number;
  to: number;
}

const MARGIN = 31 * DAY;

/** The dates on which this edition's entries can lie, given where some were last seen. */
export function searchSpan(programme: Programme, knownStarts: readonly number[]): Span | undefined {
  const { showings } = programme;
  const starts = [...showings.slice(0, 1), ...showings.slice(-1)]
    .map(showing => showing.start)
    .concat(knownStarts);
  if (starts.length === 0) return undefined;
  return { from: Math.min(...starts) - MARGIN, to: Math.max(...starts) + MARGIN };
}

/**
 * The marker of an entry that this app wrote for this edition; undefined for any other entry.
 * `remembered` is the marker last seen under the entry's id. It stands in for one that the user
 * typed over, but only if title, place and time agree too: a calendar may reuse an id.
 */
export function ownMarker(
  entry: EntryFields,
  context: EntryContext,
  remembered?: Marker,
): Marker | undefined {
  const marker = readMarker(entry.notes);
  if (marker) {
    const isOurs =
      marker.issuer === digest(context.issuer) && marker.edition === context.programme.meta.edition;
    return isOurs ? marker : undefined;
  }
  if (!remembered) return undefined;
  const title = unprefixedTitle({ ...entry, marker: remembered });
  const seen = fieldDigests({ ...entry, title });
  return wrote(remembered, ...Object.values(seen)) ? remembered : undefined;
}

/** A shorts programme's entry outlives the film that it was added for. */
export function showingAt(programme: Programme, anchor: Anchor): Showing | undefined {
  if (anchor.edition !== programme.meta.edition) return undefined;
  return (
    programme.showingByKey.get(anchor.key) ??
    (anchor.slotId ? programme.showingsBySlot.get(anchor.slotId)?.[0] : undefined)
  );
}

const showingsByStart = cachedFor((programme: Programme) =>
  groupBy(programme.showings, showing => showing.start),
);

/** Follows a showing that the editor published again under another id. */
export function showingFor(
  { marker, start }: Pick<MarkedEntry, 'marker' | 'start'>,
  context: EntryContext,
): Showing | undefined {
  const isSame = (showing: Showing) =>
    LANGUAGES.some(language =>
      wrote(marker, ...Object.values(fieldDigests(contentOf(showing, { ...context, language })))),
    );
  return (
    showingAt(context.programme, marker) ??
    showingsByStart(context.programme).get(start)?.find(isSame)
  );
}

function wrote(marker: Marker, ...digests: string[]): boolean {
  return digests.every(field => marker.digests.includes(field));
}
