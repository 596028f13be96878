import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const example = name => join(__dirname, '../../../examples', name);

export const STILL = readFileSync(example('stills/ebbe.jpg'));

/** Each film has one screening, on 12 February 2027 at 10:00. */
export function programmeOf(size, meta = {}) {
  const numbers = Array.from({ length: size }, (_, index) => index + 1);
  return {
    meta: { edition: 2027, ...meta },
    venues: [
      { id: 'astor', name: 'Astor' },
      { id: 'babylon', name: 'Babylon' },
    ],
    films: numbers.map(number => ({ id: `f${number}`, titleOriginal: `Film ${number}` })),
    screenings: numbers.map(number => ({
      id: `s${number}`,
      filmId: `f${number}`,
      venueId: 'astor',
      startsAt: '2027-02-12T10:00',
      endsAt: '2027-02-12T11:30',
    })),
  };
}

export const served = async ({ app }) => (await app.inject('/programme')).json();

export const runOn = (festival, command, feed, ...options) =>
  festival.run(command, festival.file('feed.json', JSON.stringify(feed)), ...options);
