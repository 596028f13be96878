import type { EntryContent } from './entry';

export interface Alarm {
  /** Minutes from the start; negative is before it. */
  offset: number;
  /** The instant of an alarm that does not move with the entry. */
  at?: number;
  /** How Android delivers it. */
  method?: string;
}

export type Standing = 'on' | 'cancelled' | 'vanished';

/** Which showing an entry is for. */
export interface Anchor {
  edition: number;
  key: string;
  slotId?: string;
}

/**
 * The last line of an entry's notes. It holds all that is needed to keep the entry right and is
 * written in one step with it, so neither a reinstall nor a crash can part the two.
 */
export interface Marker extends Anchor {
  issuer: string;
  standing: Standing;
  /** Of each field and line that the app wrote; whatever else the entry holds is the user's. */
  digests: string[];
  /** The alarms to bring back if the showing is reinstated. */
  silenced: Alarm[];
}

const DIGEST_LENGTH = 5;
const DIGESTS = new RegExp(`.{${DIGEST_LENGTH}}`, 'g');
const OPENING = '[foyer1/';
const MARKER =
  /\[foyer1\/(\w+)\/(\d+)\/([^\s/\]]+)\/([^\s/\]]*)\/(on|cancelled|vanished)\/(\w*)\/([\w,:-]*)\]/;

/** FNV-1a, shortened. It tells texts apart and keeps no secret. */
export function digest(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(36).padStart(DIGEST_LENGTH, '0').slice(-DIGEST_LENGTH);
}

export function fieldDigests(
  fields: Pick<EntryContent, 'title' | 'location' | 'start' | 'end'>,
): Record<'title' | 'location' | 'time', string> {
  return {
    title: digest(`title ${fields.title}`),
    location: digest(`location ${fields.location}`),
    time: digest(`time ${fields.start} ${fields.end}`),
  };
}

export function formatMarker(marker: Marker): string {
  const parts = [
    marker.issuer,
    marker.edition,
    encodeURIComponent(marker.key).replace('%3A', ':'),
    encodeURIComponent(marker.slotId ?? ''),
    marker.standing,
    marker.digests.join(''),
    marker.silenced.map(formatAlarm).join(','),
  ];
  return `${OPENING}${parts.join('/')}]`;
}

/** Undefined where the notes hold no marker, or one that was damaged by editing. */
export function readMarker(notes: string): Marker | undefined {
  const match = MARKER.exec(notes);
  if (!match) return undefined;
  const [, issuer = '', edition, key = '', slotId, standing, digests = '', alarms] = match;
  try {
    return {
      issuer,
      edition: Number(edition),
      key: decodeURIComponent(key),
      slotId: slotId ? decodeURIComponent(slotId) : undefined,
      standing: standing as Standing,
      digests: digests.match(DIGESTS) ?? [],
      silenced: alarms ? alarms.split(',').map(readAlarm) : [],
    };
  } catch {
    return undefined;
  }
}

export function withoutMarker(line: string): string {
  return line.replace(MARKER, '');
}

/** Keeps a text from the feed from being read as a marker. */
export function defused(text: string): string {
  return text.replaceAll(OPENING, '[ foyer1/');
}

export function formatAlarm({ offset, method, at }: Alarm): string {
  return [offset, method, at].join(':').replace(/:+$/, '');
}

function readAlarm(text: string): Alarm {
  const [offset, method, at] = text.split(':');
  return { offset: Number(offset) || 0, method: method || undefined, at: Number(at) || undefined };
}
