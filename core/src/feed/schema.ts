import * as z from 'zod/mini';

export const DEFAULT_TIME_ZONE = 'Europe/Berlin';
export const PREMIERES = ['world', 'international', 'european', 'german', 'none'] as const;
export const STATUSES = ['scheduled', 'soldOut', 'cancelled'] as const;
export const EVENT_TYPES = ['panel', 'party', 'gala', 'other'] as const;

const isUnknown = (value: unknown): boolean =>
  !value || (typeof value === 'string' && !value.trim());

/** `0`, `""`, `null` and absent all mean unknown, and all become absent. */
const optional = <Schema extends z.ZodMiniType>(schema: Schema) =>
  z.optional(
    z.pipe(
      z.transform((value: unknown) => (isUnknown(value) ? undefined : value)),
      z.optional(schema),
    ),
  );

const withDefault = <Schema extends z.ZodMiniType>(schema: Schema, fallback: z.output<Schema>) =>
  z.pipe(
    optional(schema),
    z.transform(value => (value ?? fallback) as z.output<Schema>),
  );

const expected = (what: string) => ({
  error: ({ input }: { input?: unknown }): string =>
    isUnknown(input) ? 'is missing' : `must be ${what}, not ${JSON.stringify(input).slice(0, 60)}`,
});

const oneOf = <const Values extends readonly string[]>(values: Values) =>
  z.enum(values, expected(`one of ${values.join(', ')}`));

// A title or an id such as 1917 is often written as a number.
const text = z.pipe(
  z.transform((value: unknown) => (typeof value === 'number' ? String(value) : value)),
  z.string(expected('text')).check(z.trim(), z.minLength(1, 'is missing')),
);
const optionalText = optional(text);
const texts = z.pipe(
  withDefault(z.array(optionalText, expected('a list')), []),
  z.transform(list => list.filter(entry => entry !== undefined)),
);
const wholeNumber = z.int(expected('a whole number'));
const positive = wholeNumber.check(z.positive('must be more than 0'));
const degrees = (limit: number) =>
  z
    .number(expected('a number'))
    .check(z.refine(value => Math.abs(value) <= limit, `must be between -${limit} and ${limit}`));
const record = <Shape extends z.core.$ZodLooseShape>(shape: Shape) =>
  z.object(shape, expected('an object'));
const table = <Schema extends z.ZodMiniType>(schema: Schema) => z.array(schema, expected('a list'));

const Film = record({
  id: text,
  titleOriginal: text,
  titleDe: optionalText,
  titleEn: optionalText,
  sortTitle: optionalText,
  originalLanguage: optionalText,
  directors: texts,
  countries: texts,
  year: optional(positive),
  runtimeMin: optional(positive),
  sectionId: optionalText,
  premiere: withDefault(oneOf(PREMIERES), 'none'),
  ageRating: optionalText,
  synopsisDe: optionalText,
  synopsisEn: optionalText,
  stillUrl: optionalText,
  /** A smaller copy of the still for cards; the server sets it for stills that it holds. */
  stillCardUrl: optionalText,
  stillCredit: optionalText,
  websiteUrl: optionalText,
  socialUrl: optionalText,
});

const scheduling = {
  venueId: text,
  startsAt: text,
  endsAt: text,
  ticketUrl: optionalText,
  status: withDefault(oneOf(STATUSES), 'scheduled'),
};

const Screening = record({
  id: text,
  filmId: text,
  ...scheduling,
  isPress: withDefault(z.boolean(expected('true or false')), false),
  hall: optionalText,
  subtitles: optional(texts),
  noteDe: optionalText,
  noteEn: optionalText,
  slotId: optionalText,
});

const FestivalEvent = record({
  id: text,
  type: withDefault(oneOf(EVENT_TYPES), 'other'),
  titleDe: optionalText,
  titleEn: optionalText,
  descriptionDe: optionalText,
  descriptionEn: optionalText,
  ...scheduling,
});

const Section = record({
  id: text,
  nameDe: optionalText,
  nameEn: optionalText,
  order: withDefault(wholeNumber, 0),
});

const Venue = record({
  id: text,
  name: text,
  addressText: optionalText,
  lat: optional(degrees(90)),
  lng: optional(degrees(180)),
  transitText: optionalText,
  transitTextEn: optionalText,
  accessText: optionalText,
  accessTextEn: optionalText,
});

const InfoPage = record({
  id: text,
  titleDe: optionalText,
  titleEn: optionalText,
  bodyDe: optionalText,
  bodyEn: optionalText,
  order: withDefault(wholeNumber, 0),
});

export const ProgrammeMeta = record({
  edition: positive,
  /** An editor leaves these two out: the server sets them when it publishes. */
  version: withDefault(text, ''),
  updatedAt: withDefault(text, ''),
  timeZone: withDefault(text, DEFAULT_TIME_ZONE),
  festivalName: optionalText,
});

export const Feed = record({
  meta: ProgrammeMeta,
  films: table(Film),
  screenings: withDefault(table(Screening), []),
  events: withDefault(table(FestivalEvent), []),
  sections: withDefault(table(Section), []),
  venues: withDefault(table(Venue), []),
  infoPages: withDefault(table(InfoPage), []),
});

export type Film = z.output<typeof Film>;
export type Screening = z.output<typeof Screening>;
export type FestivalEvent = z.output<typeof FestivalEvent>;
export type Section = z.output<typeof Section>;
export type Venue = z.output<typeof Venue>;
export type InfoPage = z.output<typeof InfoPage>;
export type ProgrammeMeta = z.output<typeof ProgrammeMeta>;
export type Feed = z.output<typeof Feed>;
export type Table = Exclude<keyof Feed, 'meta'>;
export const TABLES: Table[] = ['films', 'screenings', 'events', 'sections', 'venues', 'infoPages'];
export type Status = (typeof STATUSES)[number];
