import { indexById } from '@foyer/core/collections';
import {
  TABLES,
  type Feed,
  type FestivalEvent,
  type Screening,
  type Table,
} from '@foyer/core/feed/schema';
import { inLanguage } from '@foyer/core/language';

export const KINDS_OF_CHANGE = ['added', 'moved', 'cancelled', 'removed', 'changed'] as const;

export interface Change {
  table: Table | 'meta';
  kind: (typeof KINDS_OF_CHANGE)[number];
  /** Names the record, and what became of it. */
  text: string;
}

type Item = Feed[Table][number];
type Show = Screening | FestivalEvent;

const isShow = (item: Item): item is Show => 'startsAt' in item;

function namesIn(feed: Feed) {
  const films = indexById(feed.films);
  const venues = indexById(feed.venues);
  const title = (item: Item): string => {
    if ('filmId' in item) return films.get(item.filmId)?.titleOriginal ?? '';
    if ('titleOriginal' in item) return item.titleOriginal;
    if ('name' in item) return item.name;
    const texts: Partial<Record<'titleDe' | 'titleEn' | 'nameDe' | 'nameEn' | 'id', string>> = item;
    return inLanguage('en', texts.titleDe ?? texts.nameDe, texts.titleEn ?? texts.nameEn);
  };
  const slot = ({ startsAt, endsAt, venueId }: Show): string =>
    `${startsAt.slice(0, 10)} ${startsAt.slice(11, 16)}–${endsAt.slice(11, 16)}, ${venues.get(venueId)?.name}`;
  const label = (item: Item): string =>
    `${item.id} "${title(item)}"${isShow(item) ? `, ${slot(item)}` : ''}`;
  return { title, slot, label };
}

function differingFields(before: object, after: object): string[] {
  const [old, now] = [before, after] as Record<string, unknown>[];
  return Object.keys({ ...old, ...now }).filter(
    field => JSON.stringify(old?.[field]) !== JSON.stringify(now?.[field]),
  );
}

export function changesBetween(before: Feed, after: Feed): Change[] {
  const [was, is] = [namesIn(before), namesIn(after)];
  const changes: Change[] = [];

  // Renumbered rows keep the ids but give them to other films, which is no mere change.
  const isSameItem = (old: Item, item: Item): boolean =>
    !('filmId' in old && 'filmId' in item) ||
    old.filmId === item.filmId ||
    was.title(old) === is.title(item);

  function describe(old: Item, item: Item): Omit<Change, 'table'> | undefined {
    const fields = differingFields(old, item);
    if (fields.length === 0) return undefined;
    if (isShow(old) && isShow(item)) {
      if (item.status === 'cancelled' && old.status !== 'cancelled') {
        return { kind: 'cancelled', text: is.label(item) };
      }
      if (fields.includes('startsAt') || fields.includes('venueId')) {
        return { kind: 'moved', text: `${was.label(old)} → ${is.slot(item)}` };
      }
    }
    const named = fields.map(field =>
      field === 'status' && isShow(item) ? `now ${item.status}` : field,
    );
    return { kind: 'changed', text: `${is.label(item)}: ${named.join(', ')}` };
  }

  for (const table of TABLES) {
    const unmatched = indexById<Item>(before[table]);
    for (const item of after[table]) {
      const old = unmatched.get(item.id);
      const isKept = old !== undefined && isSameItem(old, item);
      if (isKept) unmatched.delete(item.id);
      const change = isKept
        ? describe(old, item)
        : { kind: 'added' as const, text: is.label(item) };
      if (change) changes.push({ table, ...change });
    }
    for (const old of unmatched.values()) {
      changes.push({ table, kind: 'removed', text: was.label(old) });
    }
  }

  for (const field of ['edition', 'timeZone', 'festivalName'] as const) {
    const [old = 'none', now = 'none'] = [before.meta[field], after.meta[field]];
    if (old !== now) {
      changes.push({ table: 'meta', kind: 'changed', text: `${field} ${old} → ${now}` });
    }
  }
  return changes;
}
