import type { Feed } from '@foyer/core/feed/schema';
import type { Change } from './changes';

/** Twenty are always many; in a small programme, so are three that make a tenth of it, or all. */
function isMany(removed: number, total: number): boolean {
  return (
    removed >= 20 || (removed >= 3 && removed >= total / 10) || (removed > 0 && removed === total)
  );
}

export function editionRisk(before: Feed, after: Feed): string | undefined {
  const [old, next] = [before.meta.edition, after.meta.edition];
  if (old === next) return undefined;
  return `This changes the edition from ${old} to ${next}, which ends all accreditations for ${old}.`;
}

export function removalRisk(before: Feed, changes: Change[]): string | undefined {
  const losses = (['screenings', 'events'] as const).flatMap(table => {
    const removed = changes.filter(change => change.table === table && change.kind === 'removed');
    const total = before[table].length;
    return isMany(removed.length, total) ? `${removed.length} of ${total} ${table}` : [];
  });
  if (losses.length === 0) return undefined;
  return [
    `This removes ${losses.join(' and ')}, and visitors lose their favourites among them.`,
    'If the ids changed in an export, bring the old ones back.',
    'To call something off, keep its row and set its status to "cancelled".',
  ].join('\n');
}
