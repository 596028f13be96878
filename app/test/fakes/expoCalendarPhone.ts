import type { Alarm } from 'expo-calendar';
import { Platform } from 'react-native';

export type Permission = 'undetermined' | 'granted' | 'denied' | 'writeOnly';

export interface StoredCalendar {
  id: string;
  title: string;
  account: string;
  access: 'owner' | 'editor' | 'read';
  /** Android only. */
  isHidden: boolean;
  /** The default on iOS, a primary one on Android. */
  isDefault: boolean;
  isLocal: boolean;
}

export interface StoredEvent {
  id: string;
  calendar: StoredCalendar;
  title: string;
  location: string | null;
  notes: string | null;
  startDate: string;
  endDate: string;
  timeZone: string;
  /** Android only. */
  endTimeZone?: string;
  alarms: Alarm[];
}

interface Fault {
  /** How many steps pass first. */
  after: number;
  /** Counts only steps of this name. */
  step?: string;
  /** `death` ends the app there: the call never returns. */
  kind: 'error' | 'death';
  onDeath?: () => void;
}

const DEVICE_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The phone behind the fake expo-calendar: what a test sets up, does as the user, and inspects. */
class Phone {
  os: string = Platform.OS;
  permission: Permission = 'undetermined';
  /** What the user answers when the system asks. */
  answer: Permission = 'granted';
  prompts = 0;
  calendars: StoredCalendar[] = [];
  events: StoredEvent[] = [];
  opened: StoredEvent[] = [];
  /** Each event that the app changed or deleted. */
  touched = new Set<StoredEvent>();
  steps: string[] = [];
  /** Steps that fail for as long as they are listed. */
  broken = new Set<string>();
  fault: Fault | undefined = undefined;
  private lastId = 0;

  constructor() {
    this.addCalendar({ title: 'Personal', isDefault: true });
  }

  reset(): void {
    Object.assign(this, new Phone());
  }

  newId(): string {
    this.lastId += 1;
    return this.os === 'ios' ? `ID-${this.lastId}` : String(this.lastId);
  }

  addCalendar(details: Partial<StoredCalendar> & { title: string }): StoredCalendar {
    const calendar: StoredCalendar = {
      id: this.newId(),
      account: 'me@example.org',
      access: 'owner',
      isHidden: false,
      isDefault: false,
      isLocal: false,
      ...details,
    };
    this.calendars.push(calendar);
    return calendar;
  }

  deleteCalendar(calendar: StoredCalendar): void {
    this.calendars = this.calendars.filter(other => other !== calendar);
    this.events = this.events.filter(event => event.calendar !== calendar);
  }

  addEvent(
    details: Partial<StoredEvent> & Pick<StoredEvent, 'calendar' | 'startDate' | 'endDate'>,
  ): StoredEvent {
    const event: StoredEvent = {
      title: '',
      location: null,
      notes: null,
      timeZone: DEVICE_ZONE,
      alarms: [],
      ...details,
      id: this.newId(),
    };
    this.events.push(event);
    return event;
  }

  deleteEvent(event: StoredEvent): void {
    this.events = this.events.filter(other => other !== event);
  }

  /** As after a full sync of the account: every id is new, and old ones name other things. */
  changeIds(): void {
    for (const items of [this.calendars, this.events]) {
      const ids = [...items.map(item => item.id), this.newId()];
      items.forEach((item, index) => (item.id = ids[index + 1] ?? item.id));
    }
  }

  /** Each place at which the native code can fail. */
  async step(name: string): Promise<void> {
    this.steps.push(name);
    if (this.broken.has(name)) throw new Error(`${name} failed`);
    const { fault } = this;
    if (!fault || (fault.step && fault.step !== name) || fault.after-- > 0) return;
    this.fault = undefined;
    if (fault.kind === 'error') throw new Error(`${name} failed`);
    fault.onDeath?.();
    await new Promise(() => undefined);
  }
}

export const phone = new Phone();
