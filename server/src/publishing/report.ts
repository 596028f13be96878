import { groupBy } from '@foyer/core/collections';
import type { Feed } from '@foyer/core/feed/schema';
import { counted } from '../refusal';
import { KINDS_OF_CHANGE, type Change } from './changes';

const LISTED_PER_KIND = 20;

const HEADINGS: Record<Change['table'], string> = {
  meta: 'Festival',
  films: 'Films',
  screenings: 'Screenings',
  events: 'Events',
  sections: 'Sections',
  venues: 'Venues',
  infoPages: 'Info pages',
};

export function summaryOf({ meta, films, screenings, events, venues }: Feed): string {
  const counts = [
    counted(films.length, 'film'),
    counted(screenings.length, 'screening'),
    counted(events.length, 'event'),
    counted(venues.length, 'venue'),
  ];
  return `edition ${meta.edition}, version ${meta.version}: ${counts.join(', ')}`;
}

export function reportOf(changes: Change[], listsAll = false): string[] {
  return [...groupBy(changes, change => change.table)].flatMap(([table, ofTable]) => {
    const kinds = KINDS_OF_CHANGE.map(kind => ({
      kind,
      all: ofTable.filter(change => change.kind === kind),
    })).filter(({ all }) => all.length > 0);
    const lines = kinds.flatMap(({ kind, all }) => {
      const listed = listsAll ? all : all.slice(0, LISTED_PER_KIND);
      const more = all.length - listed.length;
      const texts = listed.map(change => change.text);
      if (more > 0) texts.push(`… and ${more} more (--all lists them)`);
      return texts.map(text => `  ${kind.padEnd(9)} ${text}`);
    });
    const counts = kinds.map(({ kind, all }) => `${all.length} ${kind}`);
    return [`${HEADINGS[table]}: ${counts.join(', ')}`, ...lines];
  });
}
