import fc from 'fast-check';

import { clash } from '../src/plan/clashes';
import { phaseOf } from '../src/programme/showing';
import { createClock } from '../src/time/clock';
import { formatDate, formatDateTime, formatTime } from '../src/time/format';
import { programmeOf } from './sampleProgramme';

const berlin = createClock('Europe/Berlin');
const utc = (text: string, clock = berlin) =>
  new Date(clock.instantOf(text)).toISOString().slice(0, 16);
const shown = (text: string) => formatTime(berlin.wallTimeOf(berlin.instantOf(text)));

const showings = (...times: [string, string][]) =>
  programmeOf({
    films: [{ id: 'f', titleOriginal: 'F' }],
    screenings: times.map(([startsAt, endsAt], id) => ({
      id: `s${id}`,
      filmId: 'f',
      venueId: 'here',
      startsAt,
      endsAt,
    })),
  });

afterEach(() => jest.useRealTimers());

test('the tests run on a device far from the festival', () => {
  expect(new Date('2027-02-12T12:00Z').getHours()).toBe(4);
});

test.each([
  ['2027-04-06T09:00', '09:00', '2027-04-06T07:00'],
  ['2027-03-27T10:00', '10:00', '2027-03-27T09:00'],
  ['2027-03-28T10:00', '10:00', '2027-03-28T08:00'],
  ['2027-02-12T19:30', '19:30', '2027-02-12T18:30'],
  ['2027-02-12T18:30:00Z', '19:30', '2027-02-12T18:30'],
  ['2027-02-12T19:30:00+01:00', '19:30', '2027-02-12T18:30'],
  ['2027-02-12T13:30:00.000-0500', '19:30', '2027-02-12T18:30'],
  ['2027-02-13T00:00', '00:00', '2027-02-12T23:00'],
  ['2027-03-28T02:30', '03:30', '2027-03-28T01:30'],
])('%s shows %s and is %s UTC', (text, time, instant) => {
  jest.useFakeTimers({ now: new Date('2027-03-18') });
  expect([shown(text), utc(text)]).toEqual([time, instant]);
});

test.each(['2027-01-15', '2027-07-15'])(
  'the repeated autumn hour means its first pass, read on %s',
  today => {
    jest.useFakeTimers({ now: new Date(today) });
    expect(utc('2027-10-31T02:30', createClock('Europe/Berlin'))).toBe('2027-10-31T00:30');
  },
);

test.each([
  '2027-02-30T10:00',
  '2027-13-01T10:00',
  '2027-02-12T25:00',
  '2027-02-12',
  '12.02.2027 19:30',
  '',
])('"%s" is no time', text => expect(berlin.instantOf(text)).toBeNaN());

test('two evenings are exactly two festival days', () => {
  const { days } = showings(
    ['2027-02-12T21:00', '2027-02-12T23:00'],
    ['2027-02-13T21:00', '2027-02-13T23:00'],
  );
  expect(days).toEqual(['2027-02-12', '2027-02-13']);
});

test('a festival day turns at 05:00', () => {
  const dayOf = (text: string) => berlin.dayOf(berlin.instantOf(text));
  expect([dayOf('2027-02-13T04:59'), dayOf('2027-02-13T05:00')]).toEqual([
    '2027-02-12',
    '2027-02-13',
  ]);
});

test('a show past midnight stays with its evening, and clashes with one at 00:30', () => {
  const [late, later] = showings(
    ['2027-02-12T23:30', '2027-02-13T01:15'],
    ['2027-02-13T00:30', '2027-02-13T02:00'],
  ).showings;
  expect([late.day, later.day]).toEqual(['2027-02-12', '2027-02-12']);
  expect(formatDateTime(later.wallStart, 'en')).toBe('Sat 13 Feb, 00:30');
  expect(phaseOf(late, berlin.instantOf('2027-02-13T00:30'))).toBe('running');
  expect(clash(late, later)).toBe(true);
});

test('dates read naturally in both languages', () => {
  const wall = Date.parse('2027-03-05T19:30Z');
  expect([
    formatDate(wall, 'de'),
    formatDate(wall, 'de', 'long'),
    formatDate(wall, 'en', 'long'),
  ]).toEqual(['Fr, 5. Mär', 'Freitag, 5. März', 'Friday 5 March']);
});

test.each(['Europe/Berlin', 'Australia/Lord_Howe', 'America/St_Johns', 'Asia/Tokyo'])(
  'every minute in %s agrees with Intl and survives being written to a feed',
  timeZone => {
    const clock = createClock(timeZone);
    const reference = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' });
    const nearAChange = fc.tuple(
      fc.constantFrom(
        '2027-03-14',
        '2027-03-28',
        '2027-04-04',
        '2027-10-03',
        '2027-10-31',
        '2027-11-07',
      ),
      fc.integer({ min: -60, max: 60 }),
    );
    fc.assert(
      fc.property(nearAChange, ([day, quarters]) => {
        const instant = Date.parse(day) + quarters * 15 * 60_000;
        expect(formatTime(clock.wallTimeOf(instant))).toBe(reference.format(instant));
        expect(clock.instantOf(clock.feedTimeOf(instant))).toBe(instant);
      }),
      { seed: 1, numRuns: 600 },
    );
  },
);
