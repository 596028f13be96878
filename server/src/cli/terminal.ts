import { createInterface } from 'node:readline/promises';
import type { CommandContext } from './context';

const PROGRESS_EVERY_MS = 1_000;

export function terminal(): Pick<CommandContext, 'print' | 'warn' | 'progress' | 'confirm'> {
  // A reader that has seen enough, such as `head`, must not end a command halfway.
  process.stdout.on('error', () => {});
  let reportedAt = performance.now();
  return {
    print: line => console.log(line),
    warn: line => console.error(line),
    progress(what, done, total) {
      if (performance.now() - reportedAt < PROGRESS_EVERY_MS) return;
      reportedAt = performance.now();
      console.error(`${what}: ${done} of ${total}`);
    },
    async confirm(question) {
      if (!process.stdin.isTTY) return false;
      const prompt = createInterface({ input: process.stdin, output: process.stderr });
      // Ctrl+C and Ctrl+D reject, and mean no.
      const answer = await prompt.question(`${question} [y/N] `).catch(() => '');
      prompt.close();
      return /^(y|yes|j|ja)$/i.test(answer.trim());
    },
  };
}
