import fc from 'fast-check';

import { programmeOf } from './sampleProgramme';

// Few values of everything, so that random cases collide often.
export const DAYS = ['2027-02-12', '2027-02-13', '2027-02-14'];
export const VENUE_IDS = ['here', 'nextDoor', 'far'];
export const COUNTRIES = ['DE', 'FR', 'PL'];
export const SECTION_IDS = ['main', 'side'];

/** Each word with its plain spelling, written out so that the reference needs no folding. */
export const WORDS = {
  Berg: 'berg',
  Über: 'uber',
  Żuławski: 'zulawski',
  draußen: 'draussen',
  'L’été': "l'ete",
  'a.*': 'a.*',
  '(Amber)': '(amber)',
};

export const SEEDED = { seed: 2027, numRuns: 300 };

const phrase = fc
  .array(fc.constantFrom(...Object.keys(WORDS)), { minLength: 1, maxLength: 2 })
  .map(words => words.join(' '));
const maybe = <Value>(value: fc.Arbitrary<Value>) => fc.option(value, { nil: undefined, freq: 2 });

const film = fc.record({
  titleOriginal: phrase,
  titleDe: maybe(phrase),
  titleEn: maybe(phrase),
  directors: fc.array(phrase, { maxLength: 2 }),
  countries: fc.subarray(COUNTRIES),
  sectionId: maybe(fc.constantFrom(...SECTION_IDS)),
});

const quarterHours = (count: number) =>
  new Date(Date.parse('2027-02-12T05:00Z') + count * 15 * 60_000).toISOString().slice(0, 16);

const scheduling = fc
  .record({
    start: fc.nat(3 * 96 - 1),
    length: fc.integer({ min: 1, max: 40 }),
    venueId: fc.constantFrom(...VENUE_IDS),
    status: fc.constantFrom('scheduled', 'scheduled', 'soldOut', 'cancelled'),
  })
  .map(({ start, length, ...rest }) => ({
    ...rest,
    startsAt: quarterHours(start),
    endsAt: quarterHours(start + length),
  }));

/** A feed as an editor wrote it, for the reference, beside the programme made from it. */
export const randomProgramme = fc
  .record({
    films: fc.array(film, { minLength: 1, maxLength: 6 }),
    slots: fc.array(fc.tuple(scheduling, fc.boolean(), fc.nat(5), fc.boolean()), {
      maxLength: 16,
      size: 'max',
    }),
    events: fc.array(fc.tuple(scheduling, phrase), { maxLength: 4 }),
  })
  .map(({ films, slots, events }) => {
    const feed = {
      sections: SECTION_IDS.map((id, order) => ({ id, nameEn: id, order })),
      films: films.map((fields, place) => ({ id: `f${place}`, ...fields })),
      screenings: slots.flatMap(([when, isPress, firstFilm, isDoubleBill], place) =>
        (isDoubleBill ? [0, 1] : [0]).map(part => ({
          id: `s${place}.${part}`,
          filmId: `f${(firstFilm + part) % films.length}`,
          slotId: isDoubleBill ? `slot${place}` : undefined,
          isPress,
          ...when,
        })),
      ),
      events: events.map(([when, titleEn], place) => ({ id: `e${place}`, titleEn, ...when })),
    };
    return { feed, programme: programmeOf(feed) };
  });

/** The festival day of a feed time, worked out from its text alone. */
export function festivalDayOf(startsAt: string) {
  const date = startsAt.slice(0, 10);
  return startsAt.slice(11) < '05:00' ? `2027-02-${Number(date.slice(8)) - 1}` : date;
}
