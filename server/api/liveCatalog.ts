import path from 'node:path';

import type { CatalogStamp } from '../db/catalogFile';
import { openCatalogReader, type CatalogReader } from '../db/catalogReader';
import { hasLostCatalog } from '../db/dataFolder';

/** One published state of one data folder. */
export interface CatalogVersion {
  /** Never used twice, even if a restore brings an earlier state back. */
  serial: number;
  dataDir: string;
  /** When its items last changed, in ascending order. */
  changeStamps: string[];
}

const NOTICE_EVERY_MS = 1000;

/** Follows what is published now: the data folder's catalog, or the sample until there is one. */
export class LiveCatalog {
  private published?: CatalogReader;
  private sample?: CatalogReader;
  private known?: { stamp: CatalogStamp; version: CatalogVersion };
  private readonly noticing = setInterval(() => this.notice(), NOTICE_EVERY_MS).unref();

  constructor(
    private readonly dataDir: string,
    private readonly sampleDir: string,
  ) {
    this.notice();
  }

  /** Throws if there is no catalog that can be read. */
  current(): CatalogVersion {
    const reader = this.reader();
    // A new object whenever the file has changed, also by damage that leaves its values alone.
    const stamp = reader.stamp();
    if (this.known?.stamp !== stamp) {
      const serial = (this.known?.version.serial ?? 0) + 1;
      const dataDir = this.published ? this.dataDir : this.sampleDir;
      this.known = { stamp, version: { serial, dataDir, changeStamps: reader.changeStamps() } };
    }
    return this.known.version;
  }

  /** Undefined where nothing with any text has been published since search had an index. */
  searchIndexFile(): string | undefined {
    const { dataDir } = this.current();
    const url = this.reader().files().searchUrl;
    return url && path.join(dataDir, url);
  }

  close(): void {
    clearInterval(this.noticing);
    this.published?.close();
    this.sample?.close();
  }

  /** A worker that no request reaches must also learn that the sample's time is over. */
  private notice(): void {
    try {
      this.published ??= openCatalogReader(this.dataDir);
    } catch {
      // The next request meets the same error, and reports it.
    }
  }

  /** A catalog that goes missing, as in the middle of a restore, is never replaced by the sample. */
  private reader(): CatalogReader {
    this.published ??= openCatalogReader(this.dataDir);
    if (this.published) return this.published;
    if (hasLostCatalog(this.dataDir)) {
      throw new Error(`${this.dataDir} has media but no catalog.db. Restore it from a backup.`);
    }
    this.sample ??= openCatalogReader(this.sampleDir);
    if (!this.sample) throw new Error(`${this.dataDir} has no catalog. Run "durus publish" first.`);
    return this.sample;
  }
}
