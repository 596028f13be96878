import { digest, withoutMarker, type Marker } from './marker';

interface Notes {
  /** The user's lines above the app's first. */
  above: string[];
  ours: string[];
  /** The user's other lines, those typed between the app's included. */
  below: string[];
}

export function splitNotes(text: string, marker: Marker): Notes {
  const notes: Notes = { above: [], ours: [], below: [] };
  let reachedOurs = false;
  for (const whole of text.split(/\r?\n/)) {
    const line = withoutMarker(whole);
    const isOurs = marker.digests.includes(digest(line.trim()));
    reachedOurs ||= isOurs || line !== whole;
    if (isOurs) notes.ours.push(line.trim());
    else if (line || !whole) (reachedOurs ? notes.below : notes.above).push(line);
  }
  return notes;
}

export function joinNotes({ above, ours, below }: Notes): string {
  return [above, ours, below]
    .map(lines => lines.join('\n').replace(/^\s*\n|\s+$/g, ''))
    .filter(Boolean)
    .join('\n\n');
}
