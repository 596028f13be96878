import { entryKeyOf, type EntryContext, type Reminder } from '@foyer/core/calendar/entry';
import { showingFor } from '@foyer/core/calendar/locate';
import { newEntry } from '@foyer/core/calendar/revise';
import { defaultCalendar, findChosen } from '@foyer/core/calendar/target';
import type { Showing } from '@foyer/core/programme/showing';

import { reconcile, recordOf } from './reconcile';
import { survey, type Situation } from './survey';
import type { DeviceCalendar, EntryRecord } from './types';

export interface AddResult {
  showing: Showing;
  /** `hidden`: its entry may be in a calendar that the user has hidden. */
  outcome: 'added' | 'already' | 'hidden' | 'failed';
  calendarName: string;
}

export interface Added {
  results: AddResult[];
  records: EntryRecord[];
  /** The calendar chosen in Settings is no more, and the default took its place. */
  chosenHasGone: boolean;
}

/** Creates only what is known to be missing; throws, having created nothing, if it cannot look. */
export async function addEntries(
  situation: Situation,
  showings: readonly Showing[],
  reminder: Reminder,
  now: number,
): Promise<Added> {
  const { device, context, chosen } = situation;
  const seen = await survey(situation);
  const records = await reconcile(seen, context, now);
  const existing = new Map(
    records.flatMap(record => {
      const showing = showingFor(record, context);
      return showing ? [[entryKeyOf(showing), record]] : [];
    }),
  );
  const unreachableIds = new Set(seen.unreachable.map(record => record.calendarEventId));
  const wanted = chosen && findChosen(seen.calendars, chosen);
  let target = wanted ?? defaultCalendar(seen.calendars);

  const results: AddResult[] = [];
  for (const showing of showings) {
    const known = existing.get(entryKeyOf(showing));
    if (known) {
      const outcome = unreachableIds.has(known.calendarEventId) ? 'hidden' : 'already';
      results.push({ showing, outcome, calendarName: known.calendarName });
      continue;
    }
    try {
      target ??= await device.createLocalCalendar(context.programme.meta.festivalName ?? 'Foyer');
      const record = await create(target, showing, context, reminder);
      records.push(record);
      existing.set(entryKeyOf(showing), record);
      results.push({ showing, outcome: 'added', calendarName: target.name });
    } catch {
      results.push({ showing, outcome: 'failed', calendarName: target?.name ?? '' });
    }
  }
  const chosenHasGone = !!chosen && !wanted && results.some(({ outcome }) => outcome === 'added');
  return { results, records, chosenHasGone };
}

async function create(
  calendar: DeviceCalendar,
  showing: Showing,
  context: EntryContext,
  reminder: Reminder,
): Promise<EntryRecord> {
  const entry = newEntry(showing, context, reminder);
  const { timeZone } = context.programme.meta;
  const id = await calendar.create(entry, timeZone).catch(async (error: unknown) => {
    // Android writes the reminder after the entry, and may fail with the entry already there.
    const around = await calendar.entries({ from: entry.start - 1, to: entry.end + 1 });
    const written = around.find(({ notes }) => notes === entry.notes);
    if (!written) throw error;
    await written.update({ alarms: entry.alarms }, timeZone);
    return written.id;
  });
  return recordOf({ ...entry, id, calendar });
}
