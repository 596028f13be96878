import fc from 'fast-check';

import { clashesWith } from '../src/plan/clashes';
import { planDays } from '../src/plan/days';
import { newFavourite, planOf } from '../src/plan/favourites';
import { conflictsOf } from '../src/plan/fit';
import { festivalDayOf, randomProgramme, SEEDED } from './randomProgramme';
import { dayOf } from './sampleProgramme';

const starAll = programme => programme.showings.map(showing => newFavourite(2027, showing, 0));
const outline = days =>
  days.map(({ day, items }) => [
    day,
    ...items.map(({ favourite, showing }) => `${favourite.itemId}${showing ? '' : ' (gone)'}`),
  ]);

test('a moved favourite is at its new place, and a dropped one where it was last seen', () => {
  const before = dayOf({ s1: ['10:00', '11:00'], s2: ['12:00', '13:00'], s3: ['14:00', '15:00'] });
  const after = dayOf({
    s1: ['', '', { startsAt: '2027-02-13T10:00', endsAt: '2027-02-13T11:00' }],
    s3: ['14:00', '15:00'],
  });
  expect(outline(planDays(after.programme, starAll(before.programme)))).toEqual([
    ['2027-02-12', 's2 (gone)', 's3'],
    ['2027-02-13', 's1'],
  ]);
});

describe('against a naive reference', () => {
  const randomPlan = randomProgramme.chain(({ feed, programme }) =>
    fc.shuffledSubarray(starAll(programme)).map(favourites => ({
      programme,
      favourites,
      written: [...feed.screenings, ...feed.events].filter(({ id }) =>
        favourites.some(({ itemId }) => itemId === id),
      ),
    })),
  );

  test('every favourite is listed once, under its day, in time order', () => {
    fc.assert(
      fc.property(randomPlan, ({ programme, favourites, written }) => {
        const days = planDays(programme, favourites);
        const listed = days.flatMap(({ day, items }) =>
          items.map(({ showing }) => `${day} ${showing.id}`),
        );
        const expected = written
          .map(({ id, startsAt }) => `${startsAt} ${festivalDayOf(startsAt)} ${id}`)
          .sort()
          .map(line => line.slice(17));
        expect(listed).toEqual(expected);
        expect(new Set(days.map(({ day }) => day)).size).toBe(days.length);
      }),
      SEEDED,
    );
  });

  test('clashes are the same, and each is warned of on both sides', () => {
    let found = 0;
    fc.assert(
      fc.property(randomPlan, ({ programme, favourites, written }) => {
        const plan = planOf(programme, favourites);
        for (const showing of plan) {
          const one = written.find(({ id }) => id === showing.id);
          const expected = written.filter(
            other =>
              other !== one &&
              ![one.status, other.status].includes('cancelled') &&
              !(one.slotId && one.slotId === other.slotId) &&
              one.startsAt < other.endsAt &&
              other.startsAt < one.endsAt,
          );
          const ids = items => items.map(({ id }) => id).sort();
          expect(ids(clashesWith(showing, plan))).toEqual(ids(expected));
          const warnings = conflictsOf(showing, plan).filter(({ kind }) => kind === 'overlap');
          expect(warnings).toHaveLength(new Set(expected.map(o => o.slotId ?? o.id)).size);
          found += expected.length;
        }
      }),
      SEEDED,
    );
    expect(found).toBeGreaterThan(SEEDED.numRuns);
  });
});
