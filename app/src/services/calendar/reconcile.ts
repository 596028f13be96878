import { entryKeyOf, type EntryContext } from '@foyer/core/calendar/entry';
import { showingFor } from '@foyer/core/calendar/locate';
import { absorb, isOutdated, reviseEntry } from '@foyer/core/calendar/revise';
import { groupBy } from '@foyer/core/collections';

import type { OwnEntry, Survey } from './survey';
import type { EntryRecord } from './types';

/** Makes each entry say what the programme says. It creates none, so a deleted one stays deleted. */
export async function reconcile(
  { entries, unreachable }: Pick<Survey, 'entries' | 'unreachable'>,
  context: EntryContext,
  now: number,
): Promise<EntryRecord[]> {
  const records = flagOutdated(unreachable, context, now);
  const groups = groupBy(entries, entry => (entry.showing ? entryKeyOf(entry.showing) : entry));
  for (const group of groups.values()) {
    try {
      for (const entry of await merged(group, context)) {
        records.push(await updated(entry, context, now));
      }
    } catch {
      records.push(...group.map(entry => recordOf(entry, true)));
    }
  }
  return records;
}

/** For when the calendar cannot be reached: marks the entries that the programme has left behind. */
export function flagOutdated(
  records: readonly EntryRecord[],
  context: EntryContext,
  now: number,
): EntryRecord[] {
  return records.map(record => ({
    ...record,
    isBehind:
      record.isBehind ||
      (record.start > now && isOutdated(record.marker, showingFor(record, context), context)),
  }));
}

export function recordOf(
  entry: Pick<OwnEntry, 'id' | 'calendar' | 'start' | 'marker'>,
  isBehind = false,
): EntryRecord {
  const { id, calendar, start, marker } = entry;
  return {
    calendarEventId: id,
    calendarId: calendar.id,
    calendarName: calendar.name,
    start,
    marker,
    isBehind,
  };
}

/**
 * Two screenings that the festival has joined into one programme keep one entry. A copy that the
 * user made of an entry is theirs to keep.
 */
async function merged([first, ...others]: OwnEntry[], context: EntryContext): Promise<OwnEntry[]> {
  if (!first) return [];
  let kept = first;
  for (const surplus of others.filter(entry => entry.marker.key !== first.marker.key)) {
    const changes = absorb(kept, surplus);
    await kept.update(changes, context.programme.meta.timeZone);
    await surplus.remove();
    kept = { ...kept, ...changes };
  }
  return [kept, ...others.filter(entry => entry.marker.key === first.marker.key)];
}

async function updated(entry: OwnEntry, context: EntryContext, now: number): Promise<EntryRecord> {
  // Editors prune what is over; it took place all the same.
  if (!entry.showing && entry.end <= now) return recordOf(entry);
  const { marker, steps } = reviseEntry(entry, entry.showing, context);
  for (const step of steps) await entry.update(step, context.programme.meta.timeZone);
  return recordOf(Object.assign({ ...entry, marker }, ...steps));
}
