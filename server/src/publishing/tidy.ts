import type { FeedProblem } from '@foyer/core/feed/check';
import type { Feed, Table } from '@foyer/core/feed/schema';
import { webUrl } from '@foyer/core/text/links';
import { createClock } from '@foyer/core/time/clock';
import { plainLine, plainText } from './plainText';

type Kind = 'line' | 'paragraphs' | 'link' | 'time';
type Fields = { [Name in Table]: Partial<Record<Kind, (keyof Feed[Name][number] & string)[]>> };

// The bodies of info pages are Markdown, and stay as written.
const FIELDS: Fields = {
  films: {
    line: ['titleOriginal', 'titleDe', 'titleEn', 'sortTitle', 'directors', 'stillCredit'],
    paragraphs: ['synopsisDe', 'synopsisEn'],
    link: ['websiteUrl', 'socialUrl'],
  },
  screenings: {
    line: ['hall'],
    paragraphs: ['noteDe', 'noteEn'],
    link: ['ticketUrl'],
    time: ['startsAt', 'endsAt'],
  },
  events: {
    line: ['titleDe', 'titleEn'],
    paragraphs: ['descriptionDe', 'descriptionEn'],
    link: ['ticketUrl'],
    time: ['startsAt', 'endsAt'],
  },
  sections: { line: ['nameDe', 'nameEn'] },
  venues: {
    line: ['name'],
    paragraphs: ['addressText', 'transitText', 'transitTextEn', 'accessText', 'accessTextEn'],
  },
  infoPages: { line: ['titleDe', 'titleEn'] },
};

export const unusableLink = (link: unknown): string =>
  `"${link}" is no web address; it is left out`;

/** Rewrites a checked feed as apps get it: plain text, safe links, one spelling of each time. */
export function tidyFeed(feed: Feed): FeedProblem[] {
  const clock = createClock(feed.meta.timeZone);
  const tidiers: Record<Kind, (text: string) => string | undefined> = {
    line: plainLine,
    paragraphs: plainText,
    link: webUrl,
    time: text => clock.feedTimeOf(clock.instantOf(text)),
  };
  feed.meta.festivalName &&= plainLine(feed.meta.festivalName);
  const notes: FeedProblem[] = [];
  for (const table of Object.keys(FIELDS) as Table[]) {
    for (const [kind, fields] of Object.entries(FIELDS[table]) as [Kind, string[]][]) {
      const tidy = tidiers[kind];
      feed[table].forEach((record: { id: string; [field: string]: unknown }, index) => {
        for (const field of fields) {
          const value = record[field] as string | string[] | undefined;
          if (value === undefined) continue;
          record[field] = Array.isArray(value) ? value.map(entry => tidy(entry)) : tidy(value);
          if (record[field] === undefined) {
            notes.push({ table, index, id: record.id, field, cause: unusableLink(value) });
          }
        }
      });
    }
  }
  return notes;
}
