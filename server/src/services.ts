import type { Config } from './config';
import type { Db } from './db/schema';

/** What routes and commands work with. */
export interface Services {
  config: Config;
  db: Db;
  /** Milliseconds since 1970; tests move it. */
  now(): number;
}
