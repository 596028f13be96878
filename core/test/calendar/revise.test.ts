import fc from 'fast-check';

import { ownMarker, showingFor } from '../../src/calendar/locate';
import { formatMarker, readMarker } from '../../src/calendar/marker';
import { newEntry, reviseEntry } from '../../src/calendar/revise';
import { calendarFeed, contextOf, LATER_AT_DEPOT, showingIn, withScreenings } from './festival';

const original = contextOf();
const added = (id = 's1', context = original) => newEntry(showingIn(context, id), context, 30);

/** Reads the marker from the notes each time, as the app does. */
function revision(entry, context) {
  const marked = { ...entry, marker: readMarker(entry.notes) };
  return reviseEntry(marked, showingFor(marked, context), context);
}
const after = (entry, changes, language?) =>
  Object.assign(
    { ...entry },
    ...revision(entry, contextOf(withScreenings(changes), language)).steps,
  );

const CANCELLED = { s1: { status: 'cancelled' } };

test('an entry that is right is not written', () => {
  expect(revision(added(), original).steps).toEqual([]);
  expect(revision(added(), contextOf(withScreenings({ s1: { status: 'soldOut' } }))).steps).toEqual(
    [],
  );
});

test('a move changes time and place, and keeps the user’s title, notes and alarms', () => {
  const entry = added();
  const lines = entry.notes.split('\n');
  const notes = ['With Anna', lines[0], 'Tickets: row 5', ...lines.slice(1), 'Bring a coat'].join(
    '\r\n',
  );
  const alarms = [{ offset: -120 }];
  const moved = after({ ...entry, title: 'Cinema night', notes, alarms }, { s1: LATER_AT_DEPOT });

  expect(moved).toMatchObject({
    title: 'Cinema night',
    location: 'Depot, Gleisweg 9, 22765 Hamburg',
    start: Date.parse('2027-02-12T20:00Z'),
    alarms,
  });
  const ours = added('s1', contextOf(withScreenings({ s1: LATER_AT_DEPOT }))).notes;
  expect(moved.notes).toBe(`With Anna\n\n${ours}\n\nTickets: row 5\nBring a coat`);
});

test('text typed onto the marker’s line survives', () => {
  const entry = added();
  expect(after({ ...entry, notes: `${entry.notes}row 5` }, {}, 'de').notes).toMatch(/\]\n\nrow 5$/);
});

test.each([
  [CANCELLED, 'Cancelled: The Quiet Year'],
  [{ s1: null }, 'No longer in programme: The Quiet Year'],
])('%j is marked and silent, and comes back as it was', (changes, title) => {
  const alarms = [
    { offset: -30 },
    { offset: -60, method: 'email' },
    { offset: 0, at: 1802400000000 },
  ];
  const entry = { ...added(), alarms };
  const off = after(entry, changes);
  expect(off).toMatchObject({ title, alarms: [], start: entry.start });
  expect(after(off, changes)).toEqual(off);
  expect(after(off, {})).toEqual(entry);
});

test('the mark follows the language and never doubles', () => {
  const german = after(after(added(), CANCELLED), CANCELLED, 'de');
  expect(german.title).toBe('Abgesagt: Das stille Jahr');
  expect(german.notes).not.toContain('Director');
  expect(after(german, { s1: null }).title).toBe('No longer in programme: Das stille Jahr');
});

test('alarms survive a failure after any step', () => {
  const entry = added();
  const [marking] = revision(entry, contextOf(withScreenings(CANCELLED))).steps;
  expect(after({ ...entry, ...marking }, {})).toEqual(entry);

  const off = after(entry, CANCELLED);
  const [restoring] = revision(off, original).steps;
  expect(after({ ...off, ...restoring }, {})).toEqual(entry);
  expect(after({ ...off, ...restoring }, CANCELLED)).toEqual(off);
});

test('an entry follows its screening to a new id, and its programme when the film leaves', () => {
  const renamed = after(added(), { s1: { id: 'new-1' } });
  expect([renamed.title, readMarker(renamed.notes)?.key]).toEqual([
    'The Quiet Year',
    'screening:new-1',
  ]);
  expect(after(added('k2'), { k2: null }).title).toBe('Moth + Tin + Wick');
});

describe('whose entry it is', () => {
  const entry = added();

  test('not another edition’s or another festival’s', () => {
    const feed = calendarFeed();
    expect(ownMarker(entry, original)).toEqual(entry.marker);
    expect(
      ownMarker(entry, contextOf({ ...feed, meta: { ...feed.meta, edition: 2028 } })),
    ).toBeUndefined();
    expect(ownMarker(entry, { ...original, issuer: 'org.example.other' })).toBeUndefined();
  });

  test('without its marker, only where id, title, place and time all agree', () => {
    const bare = { ...entry, notes: 'Typed over' };
    expect(ownMarker(bare, original)).toBeUndefined();
    expect(ownMarker(bare, original, entry.marker)).toBe(entry.marker);
    expect(ownMarker({ ...bare, title: 'Dentist' }, original, entry.marker)).toBeUndefined();
    expect(ownMarker({ ...bare, location: '' }, original, entry.marker)).toBeUndefined();
  });

  test('a marker quoted in the feed is only text', () => {
    const context = contextOf(withScreenings({ s2: { noteEn: formatMarker(entry.marker) } }));
    expect(readMarker(added('s2', context).notes)?.key).toBe('screening:s2');
  });

  test('any id survives the marker', () => {
    const id = fc.string({ unit: 'binary', minLength: 1 });
    fc.assert(
      fc.property(id, id, (key, slotId) => {
        const marker = { ...entry.marker, key, slotId };
        expect(readMarker(`Before\n${formatMarker(marker)} after`)).toEqual(marker);
      }),
      { seed: 4 },
    );
  });
});
