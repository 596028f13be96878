import {
  decimal,
  identifier,
  minutes,
  names,
  text,
  wholeNumber,
  yesNo,
} from '../../src/tables/cells';
import { feedTime, moment } from '../../src/tables/moments';
import { countries, languages } from '../../src/tables/places';

const timeOf = cell => {
  const { day, time, offset } = moment(cell);
  return feedTime(day, time, offset);
};

test.each([
  '2027-02-13 18:30',
  '2027-02-13T18:30:00.000',
  '2027/02/13 18:30',
  '13.02.2027 18:30',
  '13.2.27 18:30:00',
  'Sa., 13. 2. 2027, 18.30 Uhr',
  'Samstag, 13. Februar 2027 um 18:30',
  '13/02/2027 18:30',
  '2/13/27 6:30 PM',
  '13-Feb-27 18:30',
  'February 13, 2027 at 6:30pm',
  new Date('2027-02-13T18:29:59.999Z'),
])('%p is half past six on 13 February', cell => {
  expect(timeOf(cell)).toBe('2027-02-13T18:30:00');
});

test.each([
  [timeOf, '3/3/2027 12:05 AM', '2027-03-03T00:05:00'],
  [timeOf, '1. März 2027 20 Uhr', '2027-03-01T20:00:00'],
  [timeOf, '2027-10-31 02:30+01:00', '2027-10-31T02:30:00+01:00'],
  [moment, '12.02.27', { day: '2027-02-12' }],
  [moment, new Date('1899-12-30T21:09:59.999Z'), { time: 76_200_000 }],
  [decimal, '52,520', 52.52],
  [decimal, '-0.1276°', -0.1276],
  [wholeNumber, '2026,00', 2026],
  [minutes, '95 Min.', 95],
  [text, 1917, '1917'],
  [yesNo, 'WAHR', true],
  [yesNo, false, false],
  [names, 'Sam Ray, Jr., Ada Kim', ['Sam Ray, Jr.', 'Ada Kim']],
  [names, 'Kim, Ada; Ray, Sam', ['Kim, Ada', 'Ray, Sam']],
  [
    countries,
    'USA / Oesterreich; bosnia and herzegovina, Türkei, fr, USSR',
    ['US', 'AT', 'BA', 'TR', 'FR', 'USSR'],
  ],
  [languages, 'Hebräisch, Romanian, EN', ['he', 'ro', 'en']],
])('a cell is read (%#)', (read, cell, value) => {
  expect(read(cell)).toEqual(value);
});

test.each([
  [moment, '03/04/2027 19:30', 'is ambiguous'],
  [moment, '03-04-2027 19:30', 'is ambiguous'],
  [moment, '27-02-13 19:30', 'is not a date'],
  [moment, '30.02.2027 19:30', 'is no day of the calendar'],
  [moment, '12.02.2027 25:00', 'is no time of day'],
  [moment, 46430.8125, 'format the cell as a date'],
  [decimal, '52.520.008', 'is not a number'],
  [wholeNumber, '2.000', 'is not a whole number'],
  [minutes, new Date('1899-12-30T01:35Z'), 'write the minutes'],
  [identifier, '2,01813E+11', 'shortened this id'],
  [text, new Date('2027-09-11'), 'turned this into a date'],
  [yesNo, 'vielleicht', 'write one of: yes, no'],
])('a cell is not guessed (%#)', (read, cell, cause) => {
  expect(() => read(cell)).toThrow(cause);
});
