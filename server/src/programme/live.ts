import { setTimeout as sleep } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';
import { indexById } from '@foyer/core/collections';
import type { Feed, Film, ProgrammeMeta } from '@foyer/core/feed/schema';
import type { Db } from '../db/schema';
import { currentBodies, currentMeta } from './store';

const RECHECK_AFTER_MS = 250;
const PATIENCE_MS = 500;

export class PublishedProgramme {
  readonly meta: ProgrammeMeta;
  readonly json: Buffer;
  readonly gzip: Buffer;
  readonly brotli: Buffer;
  #feed?: Feed;
  #films?: Map<string, Film>;

  constructor(row: { meta: string; gzip: Buffer; brotli: Buffer }) {
    this.meta = JSON.parse(row.meta);
    this.json = gunzipSync(row.gzip);
    this.gzip = row.gzip;
    this.brotli = row.brotli;
  }

  get feed(): Feed {
    return (this.#feed ??= JSON.parse(this.json.toString()) as Feed);
  }

  get films(): Map<string, Film> {
    return (this.#films ??= indexById(this.feed.films));
  }
}

/** The published programme, held in memory and following whatever any process publishes. */
export class LiveProgramme {
  #held?: PublishedProgramme;
  #checkedAt = -Infinity;
  #checking?: Promise<void>;

  constructor(
    private readonly db: Db,
    private readonly onError: (error: unknown) => void,
  ) {}

  /** The programme, if the database confirmed it a moment ago. */
  recent(): PublishedProgramme | undefined {
    return performance.now() - this.#checkedAt > RECHECK_AFTER_MS ? undefined : this.#held;
  }

  async current(): Promise<PublishedProgramme | undefined> {
    if (!this.#held) await this.refresh();
    else if (!this.recent()) {
      // Visitors keep their programme while the database is away or stalls.
      await Promise.race([
        this.refresh().catch(this.onError),
        sleep(PATIENCE_MS, null, { ref: false }),
      ]);
    }
    return this.#held;
  }

  refresh(): Promise<void> {
    return (this.#checking ??= this.#load().finally(() => {
      this.#checkedAt = performance.now();
      this.#checking = undefined;
    }));
  }

  async #load(): Promise<void> {
    const meta = await currentMeta(this.db);
    if (JSON.stringify(meta) === JSON.stringify(this.#held?.meta)) return;
    const row = await currentBodies(this.db);
    this.#held = row && new PublishedProgramme(row);
  }
}
