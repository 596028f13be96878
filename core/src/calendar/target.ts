export interface CalendarInfo {
  id: string;
  name: string;
  account: string;
  isWritable: boolean;
  /** Shown in the user's calendar app. Android lists entries of such calendars only. */
  isVisible: boolean;
  /** Not one that somebody else shares with the user. */
  isOwn: boolean;
  /** The system's own choice for new entries. Android marks none or several. */
  isPreferred: boolean;
  isLocal: boolean;
}

export type ChosenCalendar = Pick<CalendarInfo, 'id' | 'name' | 'account'>;

export function usableCalendars<Info extends CalendarInfo>(calendars: readonly Info[]): Info[] {
  return calendars.filter(calendar => calendar.isWritable && calendar.isVisible);
}

/** Undefined when one has to be made: nothing goes unasked into somebody else's calendar. */
export function defaultCalendar<Info extends CalendarInfo>(
  calendars: readonly Info[],
): Info | undefined {
  const rank = (calendar: Info) => Number(calendar.isPreferred) * 2 + Number(!calendar.isLocal);
  return usableCalendars(calendars)
    .filter(calendar => calendar.isOwn)
    .sort((a, b) => rank(b) - rank(a))[0];
}

/** Ids change when an account is synced afresh, and an old one may then name another calendar. */
export function findChosen<Info extends CalendarInfo>(
  calendars: readonly Info[],
  chosen: ChosenCalendar,
): Info | undefined {
  const inAccount = usableCalendars(calendars).filter(({ account }) => account === chosen.account);
  const named = inAccount.filter(({ name }) => name === chosen.name);
  return (named.length > 0 ? named : inAccount).find(({ id }) => id === chosen.id) ?? named[0];
}
