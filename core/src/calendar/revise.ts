import { LANGUAGES, type Language } from '../language';
import type { Showing } from '../programme/showing';
import { contentOf, type EntryContent, type EntryContext, type Reminder } from './entry';
import {
  defused,
  digest,
  fieldDigests,
  formatAlarm,
  formatMarker,
  type Alarm,
  type Marker,
  type Standing,
} from './marker';
import { joinNotes, splitNotes } from './notes';
import { WORDING } from './wording';

/** An entry as a device calendar holds it. */
export interface EntryFields {
  title: string;
  location: string;
  start: number;
  end: number;
  notes: string;
  alarms: Alarm[];
}

export interface MarkedEntry extends EntryFields {
  marker: Marker;
}

export interface Revision {
  marker: Marker;
  /** To be written in this order; none when the entry is right. */
  steps: Partial<EntryFields>[];
}

interface Wanted {
  marker: Marker;
  content?: EntryContent;
}

function wantedFor(showing: Showing, context: EntryContext): Required<Wanted> {
  const plain = contentOf(showing, context);
  const lines = [...plain.lines.map(defused), WORDING[context.language].keepMarker];
  return {
    content: { ...plain, lines },
    marker: {
      issuer: digest(context.issuer),
      edition: context.programme.meta.edition,
      key: showing.key,
      slotId: showing.slotId,
      standing: plain.isCancelled ? 'cancelled' : 'on',
      digests: [...Object.values(fieldDigests(plain)), ...lines.map(digest)],
      silenced: [],
    },
  };
}

export function newEntry(showing: Showing, context: EntryContext, reminder: Reminder): MarkedEntry {
  const { content, marker } = wantedFor(showing, context);
  const { title, location, start, end, lines } = content;
  const notes = [...lines, formatMarker(marker)].join('\n');
  const alarms = reminder ? [{ offset: -reminder }] : [];
  return { title, location, start, end, notes, alarms, marker };
}

/** Whether an entry with this marker says something else than the programme does now. */
export function isOutdated(
  marker: Marker,
  showing: Showing | undefined,
  context: EntryContext,
): boolean {
  if (!showing) return marker.standing !== 'vanished';
  return (
    formatMarker({ ...marker, silenced: [] }) !== formatMarker(wantedFor(showing, context).marker)
  );
}

/**
 * What must change in an entry; without a showing, it has left the programme. A field is written
 * only when the festival changed it, so the user's own wording stands until then.
 */
export function reviseEntry(
  entry: MarkedEntry,
  showing: Showing | undefined,
  context: EntryContext,
): Revision {
  const { content, ...wanted }: Wanted = showing
    ? wantedFor(showing, context)
    : { marker: { ...entry.marker, standing: 'vanished' } };
  const isOn = wanted.marker.standing === 'on';
  const alarms = allAlarms(entry.marker.silenced, entry.alarms);
  const marker = { ...wanted.marker, silenced: isOn ? [] : alarms };

  const changes = content ? changedFields(entry, content) : {};
  const title =
    prefixOf(marker.standing, context.language) + (changes.title ?? unprefixedTitle(entry));
  if (title === entry.title) delete changes.title;
  else changes.title = title;

  const markerText = formatMarker(marker);
  if (!entry.notes.includes(markerText)) {
    const notes = splitNotes(entry.notes, entry.marker);
    changes.notes = joinNotes({ ...notes, ours: [...(content?.lines ?? notes.ours), markerText] });
  }

  // Android writes alarms apart from the rest and can fail in between. In this order they are
  // always either on the entry or in its marker.
  const steps: Partial<EntryFields>[] = Object.keys(changes).length > 0 ? [changes] : [];
  if (isOn && entry.marker.silenced.length > 0) steps.unshift({ alarms });
  if (!isOn && entry.alarms.length > 0) steps.push({ alarms: [] });
  return { marker, steps };
}

/** What to write to `kept` so that nothing of the user's is lost when `surplus` is deleted. */
export function absorb(kept: MarkedEntry, surplus: MarkedEntry): Partial<EntryFields> {
  const { above, below } = splitNotes(surplus.notes, surplus.marker);
  const own = joinNotes({ above, ours: [], below });
  return {
    notes: kept.notes.includes(own) ? kept.notes : `${kept.notes}\n\n${own}`,
    alarms: allAlarms(kept.alarms, surplus.alarms, surplus.marker.silenced),
  };
}

function changedFields(entry: MarkedEntry, content: EntryContent): Partial<EntryFields> {
  const { title, location, time } = fieldDigests(content);
  const isNew = (field: string) => !entry.marker.digests.includes(field);
  return {
    ...(isNew(title) && { title: content.title }),
    ...(isNew(location) && { location: content.location }),
    ...(isNew(time) && { start: content.start, end: content.end }),
  };
}

function prefixOf(standing: Standing, language: Language): string {
  return standing === 'on' ? '' : WORDING[language][standing];
}

export function unprefixedTitle({ title, marker }: MarkedEntry): string {
  const prefixes = LANGUAGES.map(language => prefixOf(marker.standing, language));
  return title.slice(prefixes.find(prefix => title.startsWith(prefix))?.length);
}

function allAlarms(...lists: Alarm[][]): Alarm[] {
  return [...new Map(lists.flat().map(alarm => [formatAlarm(alarm), alarm])).values()];
}
