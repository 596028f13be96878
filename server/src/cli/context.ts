import type { Command } from 'commander';
import type { Config } from '../config';
import type { Services } from '../services';

/** What a command gets from the world, so that tests can run it without a process. */
export interface CommandContext {
  /** From the environment, with these variables replaced. */
  config(overrides?: Record<string, string | undefined>): Config;
  /**
   * Opens the database on first use; it is closed when the command ends. With `create: false`, a
   * SQLite file that is not there reads as empty and is not made.
   */
  services(options?: { create: boolean }): Promise<Services>;
  /** For what is slow to make and safe to lose. A new build empties it. */
  cacheDir?: string;
  print(line: string): void;
  /** To standard error, apart from the result. */
  warn(line: string): void;
  /** Call it for every item; it reports only now and then, and only when the work takes long. */
  progress(what: string, done: number, total: number): void;
  /** False when nobody is at a terminal to ask. */
  confirm(question: string): Promise<boolean>;
}

/** Adds commands. Actions `import()` their work, so that no command loads another's libraries. */
export type Commands = (program: Command, context: CommandContext) => void;
