import type { EntryContext } from '@foyer/core/calendar/entry';
import { ownMarker, searchSpan, showingFor } from '@foyer/core/calendar/locate';
import type { MarkedEntry } from '@foyer/core/calendar/revise';
import { findChosen, type ChosenCalendar } from '@foyer/core/calendar/target';
import { indexById } from '@foyer/core/collections';
import type { Showing } from '@foyer/core/programme/showing';

import type { DeviceAdapter, DeviceCalendar, DeviceEntry, EntryRecord } from './types';

/** What every operation on the device's calendar starts from. */
export interface Situation {
  device: DeviceAdapter;
  context: EntryContext;
  records: readonly EntryRecord[];
  chosen: ChosenCalendar | undefined;
}

export interface OwnEntry extends DeviceEntry, MarkedEntry {
  calendar: DeviceCalendar;
  /** Undefined when it has left the programme. */
  showing: Showing | undefined;
}

export interface Survey {
  calendars: DeviceCalendar[];
  entries: OwnEntry[];
  /** Last seen in a calendar that is now hidden, and not there by id: neither found nor missing. */
  unreachable: EntryRecord[];
}

/** Finds this edition's entries. Throws unless every calendar that may hold one could be read. */
export async function survey({ device, context, records, chosen }: Situation): Promise<Survey> {
  const calendars = await device.calendars();
  const calendarById = indexById(calendars);
  const recordById = new Map(records.map(record => [record.calendarEventId, record]));

  const asOwn = async (seen: DeviceEntry | undefined): Promise<OwnEntry | undefined> => {
    const marker = seen && ownMarker(seen, context, recordById.get(seen.id)?.marker);
    const calendar = seen && calendarById.get(seen.calendarId);
    const entry = marker && calendar && (await seen.withAlarms());
    if (!entry) return undefined;
    const showing = showingFor({ marker, start: entry.start }, context);
    return { ...entry, marker, calendar, showing };
  };

  // In a calendar that others share with the user, a marked entry may well be somebody else's.
  const usedIds = new Set(records.map(record => record.calendarId));
  const target = chosen && findChosen(calendars, chosen);
  const searched = calendars.filter(
    calendar =>
      (calendar.isOwn && calendar.isWritable) || calendar === target || usedIds.has(calendar.id),
  );
  const span = searchSpan(
    context.programme,
    records.map(record => record.start),
  );
  const listed = span ? await Promise.all(searched.map(calendar => calendar.entries(span))) : [];
  const found = await Promise.all(listed.flat().map(asOwn));
  const entries = indexById(found.filter(entry => entry !== undefined));

  const unreachable: EntryRecord[] = [];
  for (const record of records) {
    const isHidden = calendarById.get(record.calendarId)?.isVisible === false;
    if (!isHidden || entries.has(record.calendarEventId)) continue;
    const entry = await asOwn(await device.entryById(record.calendarEventId));
    if (entry) entries.set(entry.id, entry);
    else unreachable.push(record);
  }
  return { calendars, entries: [...entries.values()], unreachable };
}
