import type { Command } from 'commander';
import type { Config } from '../config';
import type { Services } from '../services';

/** What a command gets from the world, so that tests can run it without a process. */
export interface CommandContext {
  config(): Config;
  /** Opens the database on first use; it is closed when the command ends. */
  services(): Promise<Services>;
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
