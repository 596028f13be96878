import { alternativeTo, conflictsOf } from '../src/plan/fit';
import { companionsOf } from '../src/programme/companions';
import { dayOf } from './sampleProgramme';

const MORNING = Date.parse('2027-02-12T08:00+01:00');

describe('conflicts', () => {
  const conflicts = (times: Parameters<typeof dayOf>[0], id: string) => {
    const { programme, get } = dayOf(times);
    return conflictsOf(get(id), programme.showings).map(({ other, ...rest }) => ({
      id: other.id,
      ...rest,
    }));
  };

  test('a short gap across town is tight, from both sides', () => {
    const times = { a: ['10:00', '12:00'], b: ['12:20', '14:00', { venueId: 'far' }] } as const;
    expect(conflicts(times, 'a')).toEqual([
      { id: 'b', kind: 'tightBefore', gapMinutes: 20, travelMinutes: 36 },
    ]);
    expect(conflicts(times, 'b')).toEqual([
      { id: 'a', kind: 'tightAfter', gapMinutes: 20, travelMinutes: 36 },
    ]);
  });

  test.each([
    ['the same venue', '12:00', {}],
    ['a venue next door', '12:10', { venueId: 'nextDoor' }],
    ['a venue with no coordinates', '12:00', { venueId: 'nowhere' }],
    ['a long gap', '12:45', { venueId: 'far' }],
    ['a cancelled screening', '11:00', { venueId: 'far', status: 'cancelled' }],
  ])('%s is no conflict', (_what, start, more) => {
    expect(conflicts({ a: ['10:00', '12:00'], b: [start, '14:00', more] }, 'a')).toEqual([]);
  });

  test('a shorts programme overlaps others once, and never itself', () => {
    const slot = ['10:00', '12:00', { slotId: 'x' }];
    const times = { a: slot, b: slot, c: ['11:00', '13:00'] };
    expect(conflicts(times, 'c')).toEqual([{ id: 'a', kind: 'overlap' }]);
    expect(conflicts(times, 'a')).toEqual([{ id: 'c', kind: 'overlap' }]);
  });
});

describe('the alternative to a screening', () => {
  const offer = (others: object, starred = ['mine', 'rival'], now = MORNING) => {
    const { programme, get } = dayOf({
      mine: ['10:00', '12:00', { filmId: 'f' }],
      rival: ['11:00', '13:00'],
      ...others,
    });
    return alternativeTo(get('mine'), programme, starred.map(get), now)?.id;
  };
  const of = (more = {}) => ({ filmId: 'f', ...more });

  test('is the first free one, and rather one without a tight change', () => {
    expect(
      offer({
        busy: ['12:30', '14:00', of()],
        free: ['15:00', '17:00', of()],
        late: ['20:00', '22:00', of()],
      }),
    ).toBe('free');
    expect(
      offer({ tight: ['13:05', '15:00', of({ venueId: 'far' })], late: ['20:00', '22:00', of()] }),
    ).toBe('late');
    expect(offer({ tight: ['13:05', '15:00', of({ venueId: 'far' })] })).toBe('tight');
  });

  test.each([
    { status: 'soldOut' },
    { status: 'cancelled' },
    { isPress: true },
    { startsAt: '2027-02-12T07:00', endsAt: '2027-02-12T09:00' },
  ])('is never %j', more => expect(offer({ other: ['15:00', '17:00', of(more)] })).toBeUndefined());

  test('is offered only for a starred screening that overlaps or is cancelled', () => {
    const free = { free: ['15:00', '17:00', of()] };
    expect(offer(free, ['mine'])).toBeUndefined();
    expect(offer(free, ['rival'])).toBeUndefined();
    expect(offer(free, ['mine', 'rival', 'free'])).toBeUndefined();
    expect(offer(free, ['mine', 'rival'], Date.parse('2027-02-12T14:00+01:00'))).toBeUndefined();
    expect(
      offer({ ...free, mine: ['10:00', '12:00', of({ status: 'cancelled' })] }, ['mine']),
    ).toBe('free');
  });
});

test('a short film’s companions are listed once per line-up', () => {
  const { programme } = dayOf({
    a1: ['10:00', '11:00', { filmId: 'a', slotId: '1' }],
    b1: ['10:00', '11:00', { filmId: 'b', slotId: '1' }],
    a2: ['12:00', '13:00', { filmId: 'a', slotId: '2' }],
    b2: ['12:00', '13:00', { filmId: 'b', slotId: '2' }],
    a3: ['14:00', '15:00', { filmId: 'a', slotId: '3' }],
    c3: ['14:00', '15:00', { filmId: 'c', slotId: '3' }],
    a4: ['16:00', '17:00', { filmId: 'a' }],
  });
  const lineUps = companionsOf(programme, programme.filmById.get('a')!);
  expect(
    lineUps.map(({ films, showings }) => [films.map(film => film.id), showings.length]),
  ).toEqual([
    [['b'], 2],
    [['c'], 1],
  ]);
});
