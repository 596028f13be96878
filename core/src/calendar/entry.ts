import { inLanguage, type Language } from '../language';
import { languageName } from '../names/names';
import { slotOf, type Programme } from '../programme/programme';
import { showingTitle, type Showing } from '../programme/showing';
import { transitOf } from '../programme/venues';
import { pagePath, webUrl } from '../text/links';
import { WORDING } from './wording';

export const REMINDER_CHOICES = [0, 15, 30, 60] as const;
/** Minutes before the start; 0 is no reminder. */
export type Reminder = (typeof REMINDER_CHOICES)[number];
export const DEFAULT_REMINDER: Reminder = 30;

export interface EntryContext {
  programme: Programme;
  language: Language;
  /** Where the web build is served, without a closing slash. */
  siteUrl: string;
  /** Names this festival's app, so that two festivals on one phone leave each other alone. */
  issuer: string;
}

/** What a calendar says about a showing, on a phone and in a file alike. */
export interface EntryContent {
  title: string;
  location: string;
  start: number;
  end: number;
  lines: string[];
  pageUrl: string;
  isCancelled: boolean;
}

const MOST_TITLES = 3;

/** Showings with the same key share one entry. */
export function entryKeyOf({ key, slotId }: Pick<Showing, 'key' | 'slotId'>): string {
  return slotId ? `slot:${slotId}` : key;
}

/** The first showing of each entry. */
export function onePerEntry(showings: readonly Showing[]): Showing[] {
  const seen = new Set<string>();
  return showings.filter(
    showing => !seen.has(entryKeyOf(showing)) && seen.add(entryKeyOf(showing)),
  );
}

export function contentOf(chosen: Showing, context: EntryContext): EntryContent {
  const slot = slotOf(context.programme, chosen);
  const playing = slot.filter(showing => showing.status !== 'cancelled');
  const bill = playing.length > 0 ? playing : slot;
  const lead = bill.find(showing => showing.key === chosen.key) ?? bill[0] ?? chosen;
  const pageUrl =
    context.siteUrl +
    (lead.kind === 'screening' ? pagePath('film', lead.film.id) : pagePath('event', lead.id));
  return {
    title: titleOf(lead, bill, context.language),
    location: [lead.venue.name, lead.venue.addressText?.replace(/\s*[\r\n]\s*/g, ', ')]
      .filter(Boolean)
      .join(', '),
    start: Math.min(...bill.map(showing => showing.start)),
    end: Math.max(...bill.map(showing => showing.end)),
    lines: linesOf(lead, bill, pageUrl, context.language),
    pageUrl,
    isCancelled: playing.length === 0,
  };
}

function titleOf(lead: Showing, bill: Showing[], language: Language): string {
  return bill.length > MOST_TITLES
    ? `${showingTitle(lead, language)} + ${WORDING[language].moreFilms(bill.length - 1)}`
    : bill.map(showing => showingTitle(showing, language)).join(' + ');
}

function directorsOf(showing: Showing): string {
  return showing.kind === 'screening' ? showing.film.directors.join(', ') : '';
}

function linesOf(lead: Showing, bill: Showing[], pageUrl: string, language: Language): string[] {
  const words = WORDING[language];
  const screening = lead.kind === 'screening' ? lead.screening : undefined;
  const labelled = (label: string, value?: string) => (value ? `${label}: ${value}` : '');
  const credit = (showing: Showing) =>
    showingTitle(showing, language) + (directorsOf(showing) && ` (${directorsOf(showing)})`);
  const subtitles = screening?.subtitles?.map(code => languageName(code, language));
  const ticketUrl = [lead, ...bill].map(showing => webUrl(showing.ticketUrl)).find(Boolean);

  return [
    lead.isPress ? words.press : '',
    inLanguage(language, screening?.noteDe, screening?.noteEn),
    bill.length > 1
      ? labelled(words.films, bill.map(credit).join('; '))
      : labelled(words.director, directorsOf(lead)),
    labelled(words.subtitles, subtitles?.join(', ')),
    labelled(words.hall, lead.hall),
    labelled(words.transport, transitOf(lead.venue, language)),
    labelled(words.tickets, ticketUrl),
    labelled(screening ? words.film : words.event, pageUrl),
  ]
    .map(line => line.replace(/\s+/g, ' '))
    .filter(Boolean);
}
