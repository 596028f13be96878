import fc from 'fast-check';
import ICAL from 'ical.js';

import { calendarFile, fileNameOf, isDownloadOutdated, nextDownload } from '../../src/calendar/ics';
import { calendarFeed, contextOf, LATER_AT_DEPOT, showingIn, withScreenings } from './festival';

const NOW = Date.parse('2027-02-01T12:00Z');

function fileOf(context, ids, reminder = 30 as const) {
  const items = ids
    .map(id => showingIn(context, id))
    .map(showing => ({ showing, download: nextDownload(showing, context, reminder) }));
  return calendarFile(items, context, reminder, NOW);
}
const eventsIn = text => new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');

function titled(title: string) {
  const feed = calendarFeed();
  feed.films[1].titleOriginal = title;
  return contextOf(feed);
}

test('an independent parser reads times in UTC, the place, the notes and the reminder', () => {
  const [event] = eventsIn(fileOf(contextOf(), ['s1']));
  const value = name => String(event.getFirstPropertyValue(name));
  expect(['dtstart', 'dtend', 'summary', 'location', 'url'].map(value)).toEqual([
    '2027-02-12T18:30:00Z',
    '2027-02-12T20:10:00Z',
    'The Quiet Year',
    'Kino am Hafen, Kai 1, 20457 Hamburg',
    'https://fest.example.org/film/quiet',
  ]);
  expect(value('description')).toContain('Director: Ada Berg\nSubtitles: English');
  expect(event.getFirstSubcomponent('valarm').getFirstPropertyValue('trigger').toSeconds()).toBe(
    -1800,
  );
});

test('no reminder, no alarm', () => {
  expect(fileOf(contextOf(), ['s1'], 0)).not.toContain('VALARM');
});

test('each showing has its own UID, which neither a move nor the language changes', () => {
  const uids = context =>
    eventsIn(fileOf(context, ['s1', 's2', 'event:s1'])).map(event =>
      event.getFirstPropertyValue('uid'),
    );
  expect(new Set(uids(contextOf())).size).toBe(3);
  expect(uids(contextOf(withScreenings({ s1: LATER_AT_DEPOT }), 'de'))).toEqual(uids(contextOf()));
});

test('the sequence rises on a change and only then, also in a browser that has forgotten', () => {
  const download = (feed, previous?) => {
    const context = contextOf(feed);
    return nextDownload(showingIn(context, 's1'), context, 30, previous);
  };
  const first = download(calendarFeed());
  const moved = withScreenings({ s1: LATER_AT_DEPOT });
  expect(download(calendarFeed(), first).sequence).toBe(first.sequence);
  expect(download(moved, first).sequence).toBe(first.sequence + 1);
  moved.meta.updatedAt = '2027-01-21T08:00:00Z';
  expect(download(moved).sequence).toBeGreaterThan(first.sequence);
});

test('a file is outdated by a move, not by the language', () => {
  const first = nextDownload(showingIn(contextOf(), 's1'), contextOf(), 30);
  const isOutdatedIn = context => isDownloadOutdated(first, showingIn(context, 's1'), context);
  expect(isOutdatedIn(contextOf(calendarFeed(), 'de'))).toBe(false);
  expect(isOutdatedIn(contextOf(withScreenings({ s1: LATER_AT_DEPOT })))).toBe(true);
});

test('any title reads back unchanged, in lines of at most 75 bytes', () => {
  const awkward = `Salt, pepper; a \\ and\nEND:VEVENT ${'🎬ü'.repeat(30)}`;
  const titles = fc
    .string({ unit: 'grapheme', minLength: 1, maxLength: 120 })
    .map(text => `<${text}>`);
  fc.assert(
    fc.property(titles, title => {
      const text = Buffer.from(fileOf(titled(title), ['s3'])).toString();
      expect(eventsIn(text).map(event => event.getFirstPropertyValue('summary'))).toEqual([title]);
      expect(
        Math.max(...text.split('\r\n').map(line => Buffer.byteLength(line))),
      ).toBeLessThanOrEqual(75);
    }),
    { seed: 4, examples: [[awkward]] },
  );
});

test.each([
  ['L’été / ../Ω', ['s3'], 'l-ete-2027-02-13.ics'],
  ['ワンダフル', ['s3'], 'festival-2027-02-13.ics'],
  ['Salt', ['s1', 's3'], 'hafen-filmfest-2027.ics'],
])('the file for %s %j is %s', (title, ids, name) => {
  const context = titled(title);
  expect(
    fileNameOf(
      ids.map(id => showingIn(context, id)),
      context,
    ),
  ).toBe(name);
});
