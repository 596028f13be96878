import { showingTitle, type Showing } from '../programme/showing';
import { fold } from '../text/fold';
import { dateOf, MINUTE } from '../time/clock';
import { contentOf, entryKeyOf, type EntryContext, type Reminder } from './entry';
import { digest, fieldDigests, type Anchor } from './marker';

/** What was last handed out as a file, so that the next file replaces that entry. */
export interface Download extends Anchor {
  uid: string;
  sequence: number;
  /** Of all that the file said. */
  digest: string;
  /** Of its time and place alone. */
  whereabouts: string;
}

const SEQUENCE_EPOCH = Date.UTC(2020, 0, 1);
const MOST_OCTETS = 75;

export function nextDownload(
  showing: Showing,
  context: EntryContext,
  reminder: Reminder,
  previous?: Download,
): Download {
  const { edition, updatedAt } = context.programme.meta;
  const content = digest(JSON.stringify([contentOf(showing, context), reminder]));
  if (previous?.digest === content) return previous;
  // Counting from the feed's date keeps the sequence rising in a browser that has forgotten.
  const feedAge = Math.floor((Date.parse(updatedAt) - SEQUENCE_EPOCH) / MINUTE) || 0;
  return {
    edition,
    key: showing.key,
    slotId: showing.slotId,
    uid: previous?.uid ?? `${edition}-${encodeURIComponent(entryKeyOf(showing))}@${context.issuer}`,
    sequence: Math.max(feedAge, previous ? previous.sequence + 1 : 0),
    digest: content,
    whereabouts: whereaboutsDigest(showing, context),
  };
}

/** Whether the file now names a wrong time or place. */
export function isDownloadOutdated(
  download: Download,
  showing: Showing,
  context: EntryContext,
): boolean {
  return download.whereabouts !== whereaboutsDigest(showing, context);
}

function whereaboutsDigest(showing: Showing, context: EntryContext): string {
  const { time, location } = fieldDigests(contentOf(showing, context));
  return time + location;
}

/** `the-quiet-year-2027-02-12.ics` for one showing, else the festival's name and year. */
export function fileNameOf(showings: readonly Showing[], context: EntryContext): string {
  const { festivalName = 'festival', edition } = context.programme.meta;
  const only = showings.length === 1 ? showings[0] : undefined;
  const name = only ? showingTitle(only, context.language) : festivalName;
  const words = fold(name)
    .slice(0, 60)
    .match(/[a-z0-9]+/g) ?? ['festival'];
  return `${[...words, only ? dateOf(only.wallStart) : edition].join('-')}.ics`;
}

/** An iCalendar file (RFC 5545). Times are in UTC, which every calendar reads alike. */
export function calendarFile(
  items: readonly { showing: Showing; download: Download }[],
  context: EntryContext,
  reminder: Reminder,
  now: number,
): string {
  const events = items.flatMap(({ showing, download }) => {
    const { title, location, start, end, lines, pageUrl } = contentOf(showing, context);
    const alarm = [
      'BEGIN:VALARM',
      'ACTION:DISPLAY',
      `DESCRIPTION:${escaped(title)}`,
      `TRIGGER:-PT${reminder}M`,
      'END:VALARM',
    ];
    return [
      'BEGIN:VEVENT',
      `UID:${escaped(download.uid)}`,
      `SEQUENCE:${download.sequence}`,
      `DTSTAMP:${utc(now)}`,
      `DTSTART:${utc(start)}`,
      ...(end > start ? [`DTEND:${utc(end)}`] : []),
      `SUMMARY:${escaped(title)}`,
      `LOCATION:${escaped(location)}`,
      `DESCRIPTION:${escaped(lines.join('\n'))}`,
      `URL:${pageUrl}`,
      'STATUS:CONFIRMED',
      ...(reminder ? alarm : []),
      'END:VEVENT',
    ];
  });
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Foyer//Festival planner//EN',
    'CALSCALE:GREGORIAN',
    ...events,
    'END:VCALENDAR',
  ]
    .map(line => `${folded(line)}\r\n`)
    .join('');
}

function utc(instant: number): string {
  return new Date(instant).toISOString().replace(/[-:]|\.\d+/g, '');
}

function escaped(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n|[\r\n]/g, '\\n')
    .replace(/[^\t -~\u0080-\uffff]/g, '');
}

/** Breaks between characters, never inside one's bytes. */
function folded(line: string): string {
  let result = '';
  let octets = 0;
  for (const character of line) {
    const code = character.codePointAt(0) ?? 0;
    const size = code < 0x80 ? 1 : code < 0x800 ? 2 : code < 0x10000 ? 3 : 4;
    if (octets + size > MOST_OCTETS) {
      result += '\r\n ';
      octets = 1;
    }
    result += character;
    octets += size;
  }
  return result;
}
