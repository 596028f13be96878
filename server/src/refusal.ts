/** A command's refusal: printed as it is, without a stack trace, and the exit code is 1. */
export class Refusal extends Error {}

export function counted(count: number, noun: string, plural = `${noun}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? noun : plural}`;
}

/** Refuses with the whole list, so that one round of corrections is enough. */
export function refuseIfAny(problems: string[]): void {
  if (problems.length === 0) return;
  const summary = `${counted(problems.length, 'problem')}. Nothing was changed.`;
  throw new Refusal([...problems, summary].join('\n'));
}

/** The cause of a failure in one line. Node reports a refused connection without a message. */
export function causeOf(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || code || String(error);
}
