import { checkFeed, describeProblem } from '@foyer/core/feed/check';
import { EVENT_TYPES, PREMIERES, STATUSES } from '@foyer/core/feed/schema';
import { letterOf, sortKeyOf } from '@foyer/core/programme/titles';
import { createClock, HOUR, MINUTE } from '@foyer/core/time/clock';
import sharp from 'sharp';
import { drawStill } from '../src/demo/artwork';
import { SHOTS } from '../src/demo/artwork/shots';
import { demoFeed } from '../src/demo/festival';

const clock = createClock('Europe/Berlin');

function feedAt(time) {
  const check = checkFeed(demoFeed(clock.instantOf(time)));
  if (!check.ok) throw new Error(check.problems.map(describeProblem).join('\n'));
  return check.feed;
}

const distinct = values => [...new Set(values)].sort();
const startOf = item => clock.instantOf(item.startsAt);
const endOf = item => clock.instantOf(item.endsAt);

describe.each([
  ['an ordinary day', '2027-06-16T12:00', '2027-06-16', 2027],
  ['the small hours', '2027-06-17T01:00', '2027-06-16', 2027],
  ['the eve of summer time', '2027-03-27T12:00', '2027-03-27', 2027],
  ['the eve of winter time', '2027-10-30T12:00', '2027-10-30', 2027],
  ['a week before winter time', '2027-10-23T12:00', '2027-10-23', 2027],
  ['New Year', '2028-01-01T12:00', '2028-01-01', 2027],
  ['a leap day', '2028-02-29T12:00', '2028-02-29', 2028],
])('the demo festival on %s', (_name, now, today, edition) => {
  const { meta, films, screenings, events } = feedAt(now);

  test('runs for ten days, with today as the third', () => {
    const days = distinct([...screenings, ...events].map(item => clock.dayOf(startOf(item))));
    expect(days).toHaveLength(10);
    expect(days[2]).toBe(today);
    expect(meta.edition).toBe(edition);
  });

  test('never has two showings in one hall at once', () => {
    const items = [...screenings, ...events].map(item => ({
      showing: item.slotId ?? item.id,
      room: `${item.venueId}/${item.hall}`,
      start: startOf(item),
      end: endOf(item),
    }));
    const doubleBooked = items.filter(a =>
      items.some(
        b => a.showing !== b.showing && a.room === b.room && a.start < b.end && b.start < a.end,
      ),
    );
    expect(doubleBooked).toEqual([]);
  });

  test('ends each feature after its running time', () => {
    for (const screening of screenings.filter(({ slotId }) => !slotId)) {
      const { runtimeMin } = films.find(film => film.id === screening.filmId);
      if (runtimeMin) expect(endOf(screening) - startOf(screening)).toBe(runtimeMin * MINUTE);
    }
  });

  test.each([
    ['for the press, with tickets', s => s.isPress && s.ticketUrl],
    ['for the press, without tickets', s => s.isPress && !s.ticketUrl],
    ['with no ticket link yet', s => !s.isPress && !s.ticketUrl],
    ['that is sold out', s => s.status === 'soldOut' && s.ticketUrl],
    ['cancelled with a note', s => s.status === 'cancelled' && s.noteDe && s.noteEn],
    ['after midnight', s => clock.dayOf(startOf(s)) < s.startsAt.slice(0, 10)],
    ['with a Q&A, a hall and subtitles', s => s.noteEn?.includes('Q&A') && s.hall && s.subtitles],
    ['of the first shorts programme', s => s.slotId?.startsWith('shorts-1')],
    ['of the second shorts programme', s => s.slotId?.startsWith('shorts-2')],
  ])('has a screening %s', (_state, matches) => {
    expect(screenings.some(matches)).toBe(true);
  });
});

describe('the demo festival', () => {
  const feed = feedAt('2027-06-16T12:00');
  const { films, screenings, events } = feed;

  test('is the same all day, and keeps its ids from day to day', () => {
    const morning = clock.instantOf('2027-06-16T06:00');
    expect(demoFeed(morning + 17 * HOUR)).toEqual(demoFeed(morning));
    const ids = list => list.map(({ id }) => id);
    expect(ids(feedAt('2027-10-30T12:00').screenings)).toEqual(ids(screenings));
  });

  test('is a full programme', () => {
    expect(films).toHaveLength(60);
    expect(screenings.length).toBeGreaterThan(170);
    expect(feed.venues).toHaveLength(8);
    expect(distinct(films.map(film => film.premiere))).toEqual(distinct(PREMIERES));
    expect(distinct(events.map(event => event.type))).toEqual(distinct(EVENT_TYPES));
    expect(distinct(events.map(event => event.status))).toEqual(distinct(STATUSES));
  });

  test.each([
    ['no screenings', film => !screenings.some(({ filmId }) => filmId === film.id)],
    ['no still', film => !film.stillUrl],
    ['only a German synopsis', film => film.synopsisDe && !film.synopsisEn],
    ['only an English synopsis', film => !film.synopsisDe && film.synopsisEn],
    ['a long synopsis', film => film.synopsisDe?.length > 700 && film.synopsisEn?.length > 700],
    ['no year', film => !film.year],
    ['no running time', film => !film.runtimeMin],
    ['no director', film => film.directors.length === 0],
    ['a country without a code', film => film.countries.some(country => country.length > 2)],
    ['both links', film => film.websiteUrl && film.socialUrl],
    ['no links', film => !film.websiteUrl && !film.socialUrl],
    ['an age rating and a credit', film => film.ageRating && film.stillCredit],
  ])('has a film with %s', (_state, matches) => {
    expect(films.some(matches)).toBe(true);
  });

  test.each(['de', 'en'])('fills the alphabet in %s', language => {
    const letters = films.map(film => letterOf(sortKeyOf(film, language)));
    expect(distinct(letters).length).toBeGreaterThanOrEqual(25);
    expect(letters).toContain('#');
    expect(letters.filter(letter => letter === 'Q').length).toBeGreaterThanOrEqual(3);
  });

  test('links only to example domains', () => {
    const hosts = JSON.stringify(feed).match(/(?<=:\/\/|\w@)[\w.-]*\w/g);
    expect(hosts.filter(host => !/(^|\.)example\.(org|com|net)$/.test(host))).toEqual([]);
  });
});

describe('the demo artwork', () => {
  test('has a shot for each still in the feed, and no other', () => {
    const stills = feedAt('2027-06-16T12:00').films.flatMap(film => film.stillUrl ?? []);
    expect(distinct(Object.keys(SHOTS).map(id => `${id}.jpg`))).toEqual(distinct(stills));
  });

  test('draws the same 1600 by 900 JPEG every time', async () => {
    const still = await drawStill('amber.jpg');
    expect(await sharp(still).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1600,
      height: 900,
    });
    expect(still.equals(await drawStill('amber.jpg'))).toBe(true);
  });

  test('refuses a name that is no still of the festival', async () => {
    await expect(drawStill('amber.png')).rejects.toThrow('no still "amber.png"');
  });
});
