import type { Span } from '@foyer/core/calendar/locate';
import type { Marker } from '@foyer/core/calendar/marker';
import type { EntryFields } from '@foyer/core/calendar/revise';
import type { CalendarInfo } from '@foyer/core/calendar/target';

export interface DeviceEntry extends EntryFields {
  id: string;
  calendarId: string;
  /** A listed entry may lack its alarms. Undefined if it has been deleted since. */
  withAlarms(): Promise<DeviceEntry | undefined>;
  update(changes: Partial<EntryFields>, timeZone: string): Promise<void>;
  remove(): Promise<void>;
  /** Settles when the user has closed the system's view of it. */
  open(): Promise<void>;
}

export interface DeviceCalendar extends CalendarInfo {
  entries(span: Span): Promise<DeviceEntry[]>;
  /** Returns the new entry's id. */
  create(fields: EntryFields, timeZone: string): Promise<string>;
}

export interface DeviceAdapter {
  kind: 'device';
  /** Never prompts. */
  hasAccess(): Promise<boolean>;
  requestAccess(): Promise<boolean>;
  openSettings(): Promise<void>;
  calendars(): Promise<DeviceCalendar[]>;
  createLocalCalendar(name: string): Promise<DeviceCalendar>;
  /** For calendars that cannot be listed, which only Android has. */
  entryById(id: string): Promise<DeviceEntry | undefined>;
}

export interface FileAdapter {
  kind: 'file';
  save(name: string, text: string): void;
}

export type CalendarAdapter = DeviceAdapter | FileAdapter;

/** What the app last saw of one of its entries. The calendar itself has the last word. */
export interface EntryRecord {
  calendarEventId: string;
  calendarId: string;
  calendarName: string;
  start: number;
  marker: Marker;
  /** The programme changed, and the entry could not be made to follow. */
  isBehind: boolean;
}
