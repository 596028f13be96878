import type { Alarm } from '@foyer/core/calendar/marker';
import type { EntryFields } from '@foyer/core/calendar/revise';
import * as Expo from 'expo-calendar';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { colors } from '@/constants/theme';

import type { CalendarAdapter, DeviceCalendar, DeviceEntry } from './types';

const isIos = (): boolean => Platform.OS === 'ios';

export const calendarAdapter: CalendarAdapter = {
  kind: 'device',
  hasAccess: async () => (await Expo.getCalendarPermissions()).granted,
  requestAccess: async () => (await Expo.requestCalendarPermissions()).granted,
  openSettings: () => Linking.openSettings(),
  async calendars() {
    // Without the type, iOS demands access to Reminders too.
    const calendars = await Expo.getCalendars(Expo.EntityTypes.EVENT);
    const defaultId = systemDefaultId();
    return calendars.map(calendar => asCalendar(calendar, defaultId));
  },
  async createLocalCalendar(name) {
    const details = { title: name, color: colors.red, entityType: Expo.EntityTypes.EVENT };
    const home = isIos()
      ? { sourceId: Expo.getSourcesSync().find(({ type }) => type === Expo.SourceType.LOCAL)?.id }
      : {
          name,
          ownerAccount: name,
          accessLevel: Expo.CalendarAccessLevel.OWNER,
          source: { name, type: Expo.SourceType.LOCAL, isLocalAccount: true },
        };
    return asCalendar(await Expo.createCalendar({ ...details, ...home }));
  },
  entryById,
};

function systemDefaultId(): string | undefined {
  try {
    return isIos() ? Expo.getDefaultCalendarSync().id : undefined;
  } catch {
    // It throws when there is none.
    return undefined;
  }
}

async function entryById(id: string): Promise<DeviceEntry | undefined> {
  try {
    return asEntry(await Expo.ExpoCalendarEvent.get(id));
  } catch (error) {
    // Android answers null for a missing event, on which the library's wrapper trips.
    if (error instanceof TypeError) return undefined;
    throw error;
  }
}

function asCalendar(calendar: Expo.ExpoCalendar, defaultId?: string): DeviceCalendar {
  const { accessLevel } = calendar;
  const source: Partial<Expo.Source> = calendar.source ?? {};
  return {
    id: calendar.id,
    name: calendar.title ?? '',
    account: source.name ?? '',
    isWritable: calendar.allowsModifications,
    isVisible: calendar.isVisible !== false && calendar.isSynced !== false,
    isOwn:
      isIos() ||
      accessLevel === Expo.CalendarAccessLevel.OWNER ||
      accessLevel === Expo.CalendarAccessLevel.ROOT,
    isPreferred: calendar.isPrimary ?? calendar.id === defaultId,
    isLocal: source.isLocalAccount === true || source.type === Expo.SourceType.LOCAL,
    entries: async ({ from, to }) =>
      (await calendar.listEvents(new Date(from), new Date(to))).map(asEntry),
    create: async (fields, timeZone) =>
      (await calendar.createEvent(asDetails(fields, timeZone))).id,
  };
}

function asEntry(event: Expo.ExpoCalendarEvent): DeviceEntry {
  // Despite their types, empty fields read as null.
  const entry: DeviceEntry = {
    id: event.id,
    calendarId: event.calendarId,
    title: event.title ?? '',
    location: event.location ?? '',
    notes: event.notes ?? '',
    start: new Date(event.startDate).getTime(),
    end: new Date(event.endDate).getTime(),
    alarms: (event.alarms ?? []).map(asAlarm),
    // Android lists every event with no alarms; iOS may not find a listed event by its id.
    withAlarms: async () => (isIos() ? entry : entryById(entry.id)),
    update: (changes, timeZone) => event.update(asDetails(changes, timeZone)),
    remove: () => event.delete(),
    // Android refuses a call without options.
    open: async () => void (await event.openInCalendar({ allowsEditing: true })),
  };
  return entry;
}

function asAlarm({ relativeOffset, absoluteDate, method }: Expo.Alarm): Alarm {
  return {
    offset: Math.round(relativeOffset ?? 0),
    at: absoluteDate ? Date.parse(absoluteDate) : undefined,
    method: method && method !== Expo.AlarmMethod.ALERT ? method : undefined,
  };
}

/** Holds only the fields given: any other would be overwritten. */
function asDetails(fields: Partial<EntryFields>, timeZone: string) {
  const { title, location, notes, start, end, alarms } = fields;
  return {
    ...(title !== undefined && { title }),
    ...(location !== undefined && { location }),
    ...(notes !== undefined && { notes }),
    ...(start !== undefined && { startDate: new Date(start), timeZone }),
    ...(end !== undefined && { endDate: new Date(end), endTimeZone: timeZone }),
    ...(alarms && {
      alarms: alarms.map(({ offset, at, method = Expo.AlarmMethod.ALERT }) => ({
        relativeOffset: offset,
        method: method as Expo.AlarmMethod,
        ...(at !== undefined && { absoluteDate: new Date(at).toISOString() }),
      })),
    }),
  };
}
