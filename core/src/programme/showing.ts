import type { FestivalEvent, Film, Screening, Status, Venue } from '../feed/schema';
import { inLanguage, type Language } from '../language';
import type { Day, WallTime } from '../time/clock';
import { filmTitle } from './titles';

export type ShowingKind = 'screening' | 'event';

interface Scheduled {
  /** Unique across screenings and events, whose ids may be the same. */
  key: string;
  id: string;
  venue: Venue;
  /** Instants, in milliseconds. */
  start: number;
  end: number;
  wallStart: WallTime;
  wallEnd: WallTime;
  day: Day;
  status: Status;
  isPress: boolean;
  ticketUrl: string | undefined;
  hall: string | undefined;
  slotId: string | undefined;
}

export interface FilmShowing extends Scheduled {
  kind: 'screening';
  film: Film;
  screening: Screening;
}

export interface EventShowing extends Scheduled {
  kind: 'event';
  event: FestivalEvent;
}

/** Something to go to: a screening or an event, with its times and references resolved. */
export type Showing = FilmShowing | EventShowing;

export function showingKey(kind: ShowingKind, id: string): string {
  return `${kind}:${id}`;
}

export function showingTitle(showing: Showing, language: Language): string {
  return showing.kind === 'screening'
    ? filmTitle(showing.film, language)
    : inLanguage(language, showing.event.titleDe, showing.event.titleEn);
}

/** `Kino am Hafen · Saal 2` */
export function showingPlace({ venue, hall }: Showing): string {
  return hall ? `${venue.name} · ${hall}` : venue.name;
}

export type Phase = 'upcoming' | 'running' | 'over';

export function phaseOf(showing: Showing, now: number): Phase {
  return now < showing.start ? 'upcoming' : now < showing.end ? 'running' : 'over';
}

/** Whether it still takes place, and so can go into a calendar. */
export function canAttend(showing: Showing, now: number): boolean {
  return showing.status !== 'cancelled' && phaseOf(showing, now) !== 'over';
}
