import type { Message } from './messages';

/** In the thread's order, each message once. */
export function mergeMessages(known: readonly Message[], arrived: readonly Message[]): Message[] {
  const byPosition = new Map([...known, ...arrived].map(message => [message.position, message]));
  return [...byPosition.values()].sort((a, b) => a.position - b.position);
}

/**
 * The position up to which nothing is missing. A message just sent can lie beyond one that the
 * other side wrote a moment earlier and that has not been fetched yet.
 */
export function lastWithoutGap(messages: readonly Message[]): number {
  let last = (messages[0]?.position ?? 1) - 1;
  for (const { position } of messages) if (position === last + 1) last = position;
  return last;
}
