import type { Language } from '../language';
import { midnightOf, minuteOfDay, type Day, type WallTime } from './clock';

// Tables, because Intl's names differ between Hermes on iOS, Hermes on Android and browsers.
const WEEKDAYS: Record<Language, string[]> = {
  de: 'Sonntag Montag Dienstag Mittwoch Donnerstag Freitag Samstag'.split(' '),
  en: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' '),
};
const MONTHS: Record<Language, string[]> = {
  de: 'Januar Februar März April Mai Juni Juli August September Oktober November Dezember'.split(
    ' ',
  ),
  en: 'January February March April May June July August September October November December'.split(
    ' ',
  ),
};

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** `19:30`, from minutes after midnight. */
export function formatMinuteOfDay(minute: number): string {
  return `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;
}

export function formatTime(wall: WallTime): string {
  return formatMinuteOfDay(minuteOfDay(wall));
}

export function formatTimeSpan(span: { wallStart: WallTime; wallEnd: WallTime }): string {
  return `${formatTime(span.wallStart)}–${formatTime(span.wallEnd)}`;
}

export interface DateParts {
  weekday: string;
  dayOfMonth: number;
  month: string;
}

export type DateLength = 'short' | 'long';

export function dateParts(wall: WallTime, language: Language, length: DateLength): DateParts {
  const date = new Date(wall);
  const weekday = WEEKDAYS[language][date.getUTCDay()] ?? '';
  const month = MONTHS[language][date.getUTCMonth()] ?? '';
  const short = length === 'short';
  return {
    weekday: short ? weekday.slice(0, language === 'de' ? 2 : 3) : weekday,
    dayOfMonth: date.getUTCDate(),
    month: short ? month.slice(0, 3) : month,
  };
}

/** Short: `Fri 12 Feb`, `Fr, 12. Feb`. Long: `Friday 12 February`, `Freitag, 12. Februar`. */
export function formatDate(
  wall: WallTime,
  language: Language,
  length: DateLength = 'short',
): string {
  const { weekday, dayOfMonth, month } = dateParts(wall, language, length);
  return language === 'de'
    ? `${weekday}, ${dayOfMonth}. ${month}`
    : `${weekday} ${dayOfMonth} ${month}`;
}

export function formatDay(day: Day, language: Language, length: DateLength = 'long'): string {
  return formatDate(midnightOf(day), language, length);
}

/** `Fri 12 Feb, 19:30`. */
export function formatDateTime(wall: WallTime, language: Language): string {
  return `${formatDate(wall, language)}, ${formatTime(wall)}`;
}
