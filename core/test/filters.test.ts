import fc from 'fast-check';

import { filterChoices, stillOffered } from '../src/programme/filterChoices';
import { countFilters, NO_FILTERS, TIME_STEPS, toggleValue } from '../src/programme/filters';
import { searchTerm } from '../src/programme/search';
import { listFilms, listShowings } from '../src/programme/views';
import { formatMinuteOfDay } from '../src/time/format';
import {
  COUNTRIES,
  DAYS,
  festivalDayOf,
  randomProgramme,
  SECTION_IDS,
  SEEDED,
  VENUE_IDS,
  WORDS,
} from './randomProgramme';
import { programmeOf } from './sampleProgramme';

const minutes = (time?: string) =>
  time === undefined ? undefined : Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const idsIn = (groups: ReturnType<typeof listShowings>) =>
  groups.flatMap(({ showings }) => showings.map(({ id }) => id));

describe('the time filter', () => {
  const programme = programmeOf({
    films: [{ id: 'f', titleOriginal: 'Film' }],
    screenings: ['00:30', '08:00', '23:59'].map(time => ({
      id: time,
      filmId: 'f',
      venueId: 'here',
      startsAt: `2027-02-12T${time}`,
      endsAt: '2027-02-13T02:00',
    })),
  });

  test.each([
    ['22:00', '02:00', ['00:30', '23:59']],
    [undefined, undefined, ['00:30', '08:00', '23:59']],
    ['22:00', undefined, ['00:30', '23:59']],
    [undefined, '12:00', ['08:00']],
    ['08:00', '08:00', ['08:00']],
    ['00:00', '08:00', ['00:30', '08:00']],
    ['08:30', '23:30', []],
  ])('from %s to %s lists %j', (from, to, expected) => {
    const filters = { ...NO_FILTERS, from: minutes(from), to: minutes(to) };
    expect(idsIn(listShowings(programme, 'date', { term: '', filters }))).toEqual(expected);
  });

  test('offers each half hour once, in the order of a festival day', () => {
    const times = TIME_STEPS.map(formatMinuteOfDay);
    expect(new Set(times).size).toBe(48);
    expect([times[0], times[1], times[47]]).toEqual(['05:00', '05:30', '04:30']);
  });
});

test('the count is of fields, not values, and midnight is a time', () => {
  expect(countFilters(NO_FILTERS)).toBe(0);
  expect(countFilters({ ...NO_FILTERS, days: [DAYS[1]], venueIds: VENUE_IDS })).toBe(2);
  expect(countFilters({ ...NO_FILTERS, from: 0 })).toBe(1);
  expect(countFilters({ ...NO_FILTERS, from: 600, to: 900, countries: ['DE'] })).toBe(2);
});

test('toggling a value twice leaves no filter', () => {
  const once = toggleValue(NO_FILTERS, 'countries', 'DE');
  expect(once.countries).toEqual(['DE']);
  expect(toggleValue(once, 'countries', 'DE')).toEqual(NO_FILTERS);
});

describe('the choices', () => {
  const at = (venueId: string) => ({
    id: venueId,
    filmId: 'f',
    venueId,
    startsAt: '2027-02-12T19:00',
    endsAt: '2027-02-12T20:00',
  });
  const programme = programmeOf({
    sections: SECTION_IDS.map(id => ({ id, nameEn: id })),
    venues: ['Kino 10', 'Kino 2', 'Élysée', 'Unused'].map(name => ({ id: name, name })),
    films: [
      { id: 'f', titleOriginal: 'F', countries: ['PL', 'AT', 'USSR'], sectionId: 'side' },
      { id: 'g', titleOriginal: 'G', countries: ['DE', 'AT'] },
    ],
    screenings: ['Kino 10', 'Kino 2', 'Élysée'].map(at),
  });
  const labels = (language: 'de' | 'en', field: 'countries' | 'venueIds' | 'sectionIds') =>
    filterChoices(programme, language)[field].map(({ label }) => label);

  test('are what the programme holds, named and sorted in the chosen language', () => {
    expect(labels('en', 'countries')).toEqual(['Austria', 'Germany', 'Poland', 'USSR']);
    expect(labels('de', 'countries')).toEqual(['Deutschland', 'Österreich', 'Polen', 'USSR']);
    expect(labels('de', 'venueIds')).toEqual(['Élysée', 'Kino 2', 'Kino 10']);
    expect(labels('de', 'sectionIds')).toEqual(['side']);
  });

  test('decide which filters outlive a new programme', () => {
    const filters = { ...NO_FILTERS, from: 0, days: ['2026-02-12'], countries: ['DE', 'FR'] };
    expect(stillOffered(filters, programme)).toEqual({
      ...NO_FILTERS,
      from: 0,
      countries: ['DE'],
    });
  });
});

describe('against a naive reference', () => {
  const HALF_HOURS = TIME_STEPS.map(formatMinuteOfDay);
  const some = (values: string[]) => fc.oneof(fc.constant([]), fc.subarray(values));
  const bound = fc.option(fc.constantFrom(...HALF_HOURS), { nil: undefined, freq: 2 });
  const randomFields = fc.record({
    days: some(DAYS),
    venueIds: some(VENUE_IDS),
    countries: some(COUNTRIES),
    sectionIds: some(SECTION_IDS),
    from: bound,
    to: bound,
  });
  const randomQuery = fc.oneof(
    fc.constant(''),
    fc
      .tuple(fc.constantFrom(...Object.values(WORDS)), fc.nat(2), fc.nat(5))
      .map(([word, start, length]) => word.slice(start, start + length).toUpperCase()),
  );

  function reference(feed, query, { days, venueIds, countries, sectionIds, from, to }) {
    const plain = text =>
      text
        .split(' ')
        .map(word => WORDS[word])
        .join(' ');
    const mentions = texts =>
      query.length < 2 || texts.some(text => text && plain(text).includes(query.toLowerCase()));
    const allows = (chosen, ...values) =>
      chosen.length === 0 || values.some(value => chosen.includes(value));
    const [first, last] = [from ?? '05:00', to ?? '04:59'];
    const inTime = time =>
      first <= last ? first <= time && time <= last : first <= time || time <= last;
    const fits = ({ startsAt, venueId }) =>
      allows(days, festivalDayOf(startsAt)) &&
      allows(venueIds, venueId) &&
      inTime(startsAt.slice(11));

    const films = feed.films.filter(
      film =>
        mentions([film.titleOriginal, film.titleDe, film.titleEn, ...film.directors]) &&
        allows(countries, ...film.countries) &&
        allows(sectionIds, film.sectionId),
    );
    const screenings = feed.screenings.filter(
      screening => fits(screening) && films.some(({ id }) => id === screening.filmId),
    );
    const needsScreening = days.length > 0 || venueIds.length > 0 || from || to;
    return {
      az: films.filter(({ id }) => !needsScreening || screenings.some(s => s.filmId === id)),
      section: screenings,
      date: screenings,
      cinema: screenings,
      press: screenings.filter(({ isPress }) => isPress),
      events: feed.events.filter(
        event =>
          fits(event) && mentions([event.titleEn]) && allows(countries) && allows(sectionIds),
      ),
    };
  }

  test.each([
    ['search', randomQuery, fc.constant(NO_FILTERS)],
    ['filters', fc.constant(''), randomFields],
    ['search and filters', randomQuery, randomFields],
  ])('%s list the same in every view', (_, queries, allFields) => {
    let found = 0;
    fc.assert(
      fc.property(randomProgramme, queries, allFields, ({ feed, programme }, query, fields) => {
        const filters = { ...fields, from: minutes(fields.from), to: minutes(fields.to) };
        const criteria = { term: searchTerm(query), filters };
        for (const [view, expected] of Object.entries(reference(feed, query, fields))) {
          const listed =
            view === 'az'
              ? listFilms(programme, 'de', criteria).map(({ film }) => film.id)
              : idsIn(listShowings(programme, view, criteria));
          expect([view, listed.sort()]).toEqual([view, expected.map(({ id }) => id).sort()]);
          found += listed.length;
        }
      }),
      SEEDED,
    );
    expect(found).toBeGreaterThan(SEEDED.numRuns);
  });
});
