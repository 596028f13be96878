import * as z from 'zod/mini';

export const LIMITS = {
  email: 254,
  passwordMin: 8,
  password: 200,
  displayNameMin: 2,
  displayName: 80,
  company: 100,
  role: 80,
  bio: 500,
  phone: 40,
  requestMessage: 300,
  message: 2000,
  search: 100,
  requestsPerDay: 50,
  photoBytes: 10 * 1024 * 1024,
  page: 200,
} as const;

// Control characters and halves of surrogate pairs, which PostgreSQL cannot store.
const UNPRINTABLE = /[\u0000-\u0008\u000b-\u001f\u007f\ud800-\udfff]/gu;

const printable = (text: string): string =>
  text.replace(/\r\n?/g, '\n').replace(UNPRINTABLE, '').trim();

export const characterCount = (text: string): number => [...text].length;

export const between = (min: number, max: number) => [
  z.minLength(min, min === 1 ? 'is missing' : `must have at least ${min} characters`),
  z.maxLength(max, `must have at most ${max} characters`),
];

export const text = () =>
  z.string({ error: ({ input }) => (input === undefined ? 'is missing' : 'must be text') });

export const paragraphs = (max: number, min = 0) =>
  text().check(z.overwrite(printable), ...between(min, max));

export const line = (max: number, min = 0) =>
  text().check(
    z.overwrite((value: string) => printable(value).replace(/\s+/g, ' ')),
    ...between(min, max),
  );

export const Email = line(LIMITS.email, 1).check(
  z.toLowerCase(),
  z.regex(/^[^\s@<>(),;:"\\[\]]+@(?:[^\s@<>(),;:"\\[\].]+\.)+[^\s@<>(),;:"\\[\].]+$/, {
    error: 'must be an email address',
  }),
);

export const Id = text().check(
  z.toLowerCase(),
  z.regex(/^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'must be a UUID'),
);
export const IdParams = z.object({ id: Id });

/** An instant in ISO 8601, in UTC. */
export const Timestamp = z.string();

export const wholeNumber = (min: number, max = 2 ** 31 - 1) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).check(z.int(error), z.gte(min, error), z.lte(max, error));
};

export const PageQuery = z.object({
  limit: z._default(wholeNumber(1, LIMITS.page), 100),
  offset: z._default(wholeNumber(0), 0),
});
export type PageQuery = z.output<typeof PageQuery>;

export const SearchText = z._default(line(LIMITS.search), '');
