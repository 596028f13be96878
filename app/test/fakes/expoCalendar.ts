/**
 * expo-calendar's native module, after its Swift and Kotlin source, faults included. The library's
 * own JavaScript runs on top of it unchanged, so its wrappers and its throwing old API are real.
 */
import type * as Expo from 'expo-calendar';

import { phone, type StoredCalendar, type StoredEvent } from './expoCalendarPhone';

type Library = typeof Expo;
type Details = Parameters<Expo.ExpoCalendar['createEvent']>[0];
type CalendarDetails = NonNullable<Parameters<Library['createCalendar']>[0]>;
/** Empty fields read as null, whatever the library's types say. */
type AsRead<Shape, Key extends keyof Shape> = { [Field in Key]: Shape[Field] | null };

const isIos = (): boolean => phone.os === 'ios';

const refusal = (code: string): Error => Object.assign(new Error(code), { code });

async function enter(step: string, needs: 'full' | 'write' = 'full'): Promise<void> {
  await phone.step(step);
  guard(needs);
}

function guard(needs: 'full' | 'write'): void {
  const { permission } = phone;
  if (permission === 'granted' || (permission === 'writeOnly' && needs === 'write')) return;
  throw refusal(isIos() ? 'ERR_MISSION_PERMISSIONS' : 'ERR_PERMISSION');
}

function permissionResponse(): Expo.PermissionResponse {
  const status = phone.permission === 'writeOnly' ? 'denied' : phone.permission;
  return {
    status: status as Expo.PermissionResponse['status'],
    granted: status === 'granted',
    // On Android this is stale: the system may well ask again.
    canAskAgain: status === 'undetermined',
    expires: 'never',
  };
}

function dateOf(value: string | Date): string {
  if (!/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/.test(String(value)))
    throw refusal('ERR_DATE_PARSE');
  return String(value);
}

/** iOS writes an event in one step. Android writes its row, clears its alarms, then adds each. */
async function write(event: StoredEvent, details: Details, step: string): Promise<void> {
  const { title, location, notes, timeZone, endTimeZone, startDate, endDate, alarms } = details;
  const row = {
    title,
    location,
    notes,
    timeZone,
    endTimeZone: isIos() ? undefined : endTimeZone,
    startDate: startDate && dateOf(startDate),
    endDate: endDate && dateOf(endDate),
  };
  for (const [field, value] of Object.entries(row)) {
    if (value !== undefined) Object.assign(event, { [field]: value });
  }
  if (alarms && isIos()) {
    event.alarms = alarms.map(({ absoluteDate, relativeOffset }) =>
      absoluteDate ? { absoluteDate, relativeOffset: 0 } : { relativeOffset },
    );
  } else if (alarms) {
    await phone.step(`${step}:clearAlarms`);
    event.alarms = [];
    for (const { relativeOffset, method = 'default' as Expo.AlarmMethod } of alarms) {
      await phone.step(`${step}:addAlarm`);
      if (relativeOffset === undefined) throw refusal('ERR_EVENTS_COULD_NOT_BE_CREATED');
      event.alarms.push({ relativeOffset, method });
    }
  }
  await phone.step(`${step}:written`);
}

class NativeEvent implements Pick<Expo.ExpoCalendarEvent, 'update' | 'delete' | 'openInCalendar'> {
  id!: string;
  stored!: StoredEvent;

  async update(details: Details): Promise<void> {
    await enter('update');
    await write(this.target(), details, 'update');
  }

  async delete(): Promise<void> {
    await enter('delete');
    phone.deleteEvent(this.target());
    await phone.step('delete:written');
  }

  async openInCalendar(options?: object | null): Promise<Expo.OpenEventDialogResult> {
    await enter('open');
    if (!isIos() && !options) throw refusal('ERR_ARGUMENT_CAST');
    phone.opened.push(this.stored);
    return { action: 'done' } as Expo.OpenEventDialogResult;
  }

  private target(): StoredEvent {
    const event = phone.events.find(other =>
      isIos() ? other === this.stored : other.id === this.id,
    );
    if (!event || event.calendar.access === 'read') throw refusal('ERR_EVENT_NOT_SAVED');
    phone.touched.add(event);
    return event;
  }
}

function readEvent(stored: StoredEvent, how: 'listed' | 'single'): NativeEvent {
  const { id, title, location, notes, startDate, endDate, timeZone, alarms } = stored;
  const fields: AsRead<
    Expo.ExpoCalendarEvent,
    | 'id'
    | 'calendarId'
    | 'title'
    | 'location'
    | 'notes'
    | 'startDate'
    | 'endDate'
    | 'timeZone'
    | 'alarms'
  > = {
    id,
    title,
    location,
    notes,
    startDate,
    endDate,
    calendarId: stored.calendar.id,
    // iOS gives a localised abbreviation, which it would not accept back.
    timeZone: isIos() ? 'GMT+1' : timeZone,
    // Android does not load the alarms of a calendar's listed events.
    alarms: isIos()
      ? alarms.length > 0
        ? [...alarms]
        : null
      : how === 'listed'
        ? []
        : [...alarms],
  };
  return Object.assign(new NativeEvent(), fields, { stored });
}

class NativeCalendar {
  stored!: StoredCalendar;

  async listEvents(from: string, to: string): Promise<NativeEvent[]> {
    await enter('listEvents');
    if (!isIos() && this.stored.isHidden) return [];
    return phone.events
      .filter(({ calendar }) => calendar === this.stored)
      .filter(({ startDate, endDate }) => endDate >= dateOf(from) && startDate <= dateOf(to))
      .sort((a, b) => Date.parse(a.startDate) - Date.parse(b.startDate))
      .map(event => readEvent(event, 'listed'));
  }

  async createEvent(details: Details): Promise<NativeEvent> {
    await enter('createEvent', 'write');
    const calendar = this.stored;
    if (calendar.access === 'read' || !phone.calendars.includes(calendar)) {
      throw refusal('ERR_EVENTS_COULD_NOT_BE_CREATED');
    }
    const { startDate = '', endDate = '' } = details;
    const event = phone.addEvent({
      calendar,
      startDate: dateOf(startDate),
      endDate: dateOf(endDate),
    });
    await write(event, details, 'createEvent');
    return readEvent(event, 'single');
  }
}

function readCalendar(stored: StoredCalendar): NativeCalendar {
  const { id, title, account, access, isLocal } = stored;
  const fields: Partial<Expo.ExpoCalendar> = {
    id,
    title,
    allowsModifications: access !== 'read',
    ...(isIos()
      ? { source: { id: account, name: account, type: isLocal ? 'local' : 'caldav' } }
      : {
          source: {
            name: account,
            type: isLocal ? 'LOCAL' : 'com.google',
            isLocalAccount: isLocal,
          },
          accessLevel: access as Expo.CalendarAccessLevel,
          isPrimary: stored.isDefault,
          isVisible: !stored.isHidden,
          isSynced: true,
        }),
  };
  return Object.assign(new NativeCalendar(), fields, { stored });
}

const permissions: Pick<Library, 'getCalendarPermissions' | 'requestCalendarPermissions'> = {
  async getCalendarPermissions() {
    await phone.step('getPermissions');
    return permissionResponse();
  },
  async requestCalendarPermissions() {
    await phone.step('requestPermissions');
    // iOS asks once in an app's life.
    if (phone.permission === 'undetermined' || (!isIos() && phone.permission === 'denied')) {
      phone.prompts += 1;
      phone.permission = phone.answer;
    }
    return permissionResponse();
  },
};

export const nativeCalendarModule = {
  ...permissions,
  ExpoCalendar: NativeCalendar,
  ExpoCalendarEvent: NativeEvent,
  ExpoCalendarAttendee: class {},
  ExpoCalendarReminder: class {},

  async getCalendars(type?: Expo.EntityTypes): Promise<NativeCalendar[]> {
    await enter('getCalendars', 'write');
    if (isIos() && type !== 'event') throw refusal('ERR_MISSION_PERMISSIONS');
    return phone.calendars.map(readCalendar);
  },

  getDefaultCalendarSync(): NativeCalendar {
    guard('write');
    const calendar = phone.calendars.find(({ isDefault }) => isDefault);
    if (!calendar) throw refusal('ERR_DEFAULT_CALENDAR_NOT_FOUND');
    return readCalendar(calendar);
  },

  getSourcesSync: (): Expo.Source[] => [{ id: 'local-source', name: 'Default', type: 'local' }],

  async createCalendar(details: CalendarDetails): Promise<NativeCalendar> {
    await enter('createCalendar');
    const { title, entityType, sourceId, source, accessLevel } = details;
    const hasHome = isIos()
      ? entityType === 'event' && sourceId === 'local-source'
      : source?.name && source.isLocalAccount;
    if (!title || !hasHome) throw refusal('ERR_CALENDAR_NOT_SAVED');
    const access = isIos() || accessLevel === 'owner' ? 'owner' : 'read';
    const account = source?.name ?? 'Default';
    const calendar = phone.addCalendar({ title, access, account, isLocal: true });
    await phone.step('createCalendar:written');
    return readCalendar(calendar);
  },

  async getEventById(id: string): Promise<NativeEvent | null> {
    await enter('getEventById');
    // iOS looks up by another identifier than the one that it hands out.
    if (isIos()) throw refusal('ERR_EVENT_NOT_FOUND');
    const event = phone.events.find(other => other.id === id);
    return event ? readEvent(event, 'single') : null;
  },
};
