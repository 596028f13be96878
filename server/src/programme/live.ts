import { gunzipSync } from 'node:zlib';
import { indexById } from '@foyer/core/collections';
import type { Feed, Film, ProgrammeMeta } from '@foyer/core/feed/schema';
import type { Db } from '../db/schema';
import { currentBodies, currentMeta } from './store';

const RECHECK_AFTER_MS = 250;

export class PublishedProgramme {
  readonly meta: ProgrammeMeta;
  readonly etag: string;
  readonly gzip: Buffer;
  readonly brotli: Buffer;
  #json?: Buffer;
  #feed?: Feed;
  #films?: Map<string, Film>;

  constructor(row: { meta: string; gzip: Buffer; brotli: Buffer }) {
    this.meta = JSON.parse(row.meta);
    this.etag = `W/"${this.meta.version}"`;
    this.gzip = row.gzip;
    this.brotli = row.brotli;
  }

  get json(): Buffer {
    return (this.#json ??= gunzipSync(this.gzip));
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

  async current(): Promise<PublishedProgramme | undefined> {
    if (!this.#held) await this.refresh();
    else if (performance.now() - this.#checkedAt > RECHECK_AFTER_MS) {
      // Visitors keep their programme while the database is away.
      await this.refresh().catch(this.onError);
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
