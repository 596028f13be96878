const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const DAYS = 33;
const VENUES = 40;
const COUNTRIES = [...'ABCG'].flatMap(first => [...LETTERS.slice(0, 20)].map(next => first + next));

const range = (count: number) => Array.from({ length: count }, (_, place) => place);
const at = (day: number, hour: number) =>
  new Date(Date.UTC(2027, 1, 12 + day, hour)).toISOString().slice(0, 16);

/** 33 days from 12 February, 40 cinemas and 80 countries; three screenings of each film, and one film under Z. */
export const largeFeed = (filmCount = 400) => ({
  meta: { edition: 2027 },
  sections: range(20).map(order => ({ id: `c${order}`, nameEn: `Strand ${order + 1}`, order })),
  venues: range(VENUES).map(place => ({ id: `v${place}`, name: `Kino ${place + 1}` })),
  films: range(filmCount).map(place => ({
    id: `f${place}`,
    titleOriginal: `${place === 0 ? 'Z' : LETTERS[place % 25]}film ${place}${place % 7 ? '' : ', with a title that takes two lines'}`,
    directors: [`Director ${place}`],
    countries: [COUNTRIES[place % COUNTRIES.length]],
    sectionId: `c${place % 20}`,
  })),
  screenings: range(3 * filmCount).map(place => ({
    id: `s${place}`,
    filmId: `f${place % filmCount}`,
    venueId: `v${place % VENUES}`,
    startsAt: at(place % DAYS, 9 + (place % 13)),
    endsAt: at(place % DAYS, 11 + (place % 13)),
    isPress: place % 10 === 0,
    ticketUrl: `https://tickets.example.org/${place}`,
  })),
});
