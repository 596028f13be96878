import { describeFormer, whereaboutsOf } from '../../src/calendar/changes';
import { contentOf, onePerEntry } from '../../src/calendar/entry';
import { defaultCalendar, findChosen } from '../../src/calendar/target';
import { calendarFeed, contextOf, LATER_AT_DEPOT, showingIn, withScreenings } from './festival';

const content = (id, feed?, language?) => {
  const context = contextOf(feed, language);
  return contentOf(showingIn(context, id), context);
};

describe('what an entry holds', () => {
  test('title, place, times and notes', () => {
    expect(content('s1')).toMatchObject({
      title: 'The Quiet Year',
      location: 'Kino am Hafen, Kai 1, 20457 Hamburg',
      start: Date.parse('2027-02-12T18:30Z'),
      end: Date.parse('2027-02-12T20:10Z'),
      lines: [
        'Director: Ada Berg',
        'Subtitles: English',
        'Screen: 2',
        'Getting there: U3 to Baumwall',
        'Tickets: https://tickets.example.org/s1',
        'About the film: https://fest.example.org/film/quiet',
      ],
    });
  });

  test('in German', () => {
    const { title, lines } = content('s1', undefined, 'de');
    expect(title).toBe('Das stille Jahr');
    expect(lines).toEqual(
      expect.arrayContaining([
        'Regie: Ada Berg',
        'Untertitel: Englisch',
        'Anfahrt: U3 bis Baumwall',
      ]),
    );
  });

  test('no empty label, and no link that is not http(s)', () => {
    const feed = withScreenings({ s3: { venueId: 'depot', ticketUrl: 'javascript:alert(1)' } });
    expect(content('s3', feed).lines).toEqual([
      'About the film: https://fest.example.org/film/salt',
    ]);
  });

  test('an event links to its own page', () => {
    expect(content('event:s1').lines).toEqual([
      'About the event: https://fest.example.org/event/s1',
    ]);
  });

  test.each([
    ['2027-04-06T09:00', '2027-04-06T07:00Z'],
    ['2027-03-27T10:00', '2027-03-27T09:00Z'],
    ['2027-03-28T10:00', '2027-03-28T08:00Z'],
    ['2027-10-31T02:30', '2027-10-31T00:30Z'],
  ])('%s at the festival is %s', (startsAt, instant) => {
    const feed = withScreenings({ s1: { startsAt, endsAt: '2027-11-01T00:00' } });
    expect(content('s1', feed).start).toBe(Date.parse(instant));
  });

  test('a shorts programme is one entry, led by the film that was chosen', () => {
    expect(content('k2').title).toBe('Pylon + 3 more films');
    expect(content('k2').lines[0]).toBe(
      'Films: Moth (Director 1); Pylon (Director 2); Tin (Director 3); Wick (Director 4)',
    );
    expect(onePerEntry(contextOf(calendarFeed()).programme.showings)).toHaveLength(5);
  });

  test('a shorts programme goes on without a cancelled film', () => {
    expect(content('k2', withScreenings({ k2: { status: 'cancelled' } }))).toMatchObject({
      title: 'Moth + Tin + Wick',
      isCancelled: false,
    });
  });
});

describe('which calendar', () => {
  const calendar = (name, rest = {}) => ({
    id: name,
    name,
    account: 'me',
    isWritable: true,
    isVisible: true,
    isOwn: true,
    isPreferred: false,
    isLocal: false,
    ...rest,
  });
  const unfit = [
    calendar('holidays', { isWritable: false, isPreferred: true }),
    calendar('hidden', { isVisible: false, isPreferred: true }),
    calendar('team', { isOwn: false }),
  ];

  test('the system’s choice, else a synced one, else a local one, else none', () => {
    const fit = [
      calendar('local', { isLocal: true }),
      calendar('synced'),
      calendar('main', { isPreferred: true }),
    ];
    const names = [3, 2, 1, 0].map(
      count => defaultCalendar([...unfit, ...fit.slice(0, count)])?.name,
    );
    expect(names).toEqual(['main', 'synced', 'local', undefined]);
  });

  test('a chosen one is followed through new ids and a new name', () => {
    const chosen = { id: '1', name: 'Films', account: 'me' };
    const renumbered = [calendar('Work', { id: '1' }), calendar('Films', { id: '2' })];
    expect(findChosen(renumbered, chosen)?.id).toBe('2');
    expect(findChosen([calendar('Cinema', { id: '1' })], chosen)?.name).toBe('Cinema');
    expect(findChosen([calendar('Films', { id: '1', account: 'office' })], chosen)).toBeUndefined();
  });
});

test.each([
  [{ startsAt: '2027-02-12T20:00' }, '19:30'],
  [{ startsAt: '2027-02-11T19:30' }, 'Fri 12 Feb, 19:30'],
  [{ hall: '1' }, 'Kino am Hafen · 2'],
  [LATER_AT_DEPOT, '19:30, Kino am Hafen · 2'],
])('a move to %j was "%s"', (change, text) => {
  const was = whereaboutsOf(showingIn(contextOf(), 's1'));
  expect(
    describeFormer(was, showingIn(contextOf(withScreenings({ s1: change })), 's1'), 'en'),
  ).toBe(text);
});
