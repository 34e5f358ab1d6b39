import path from 'node:path';

import { openCatalogReader, type CatalogReader } from '../db/catalogReader';

/** One published state of one data folder. */
export interface CatalogVersion {
  /** Never used twice, even if a restore brings an earlier state back. */
  serial: number;
  dataDir: string;
  catalogId: string;
  syncedAt: string;
  /** When its items last changed, in ascending order. */
  changeStamps: string[];
}

const NOTICE_EVERY_MS = 1000;

/** Follows what is published now: the data folder's catalog, or the sample until there is one. */
export class LiveCatalog {
  private published?: CatalogReader;
  private sample?: CatalogReader;
  private version?: CatalogVersion;
  private checkedThisTurn = false;
  private readonly noticing = setInterval(() => this.notice(), NOTICE_EVERY_MS).unref();

  constructor(
    private readonly dataDir: string,
    private readonly sampleDir: string,
  ) {
    this.notice();
  }

  /** Throws if there is no catalog that can be read. */
  current(): CatalogVersion {
    // Requests that arrive together share one look at the disk.
    if (this.version && this.checkedThisTurn) return this.version;
    this.version = this.look();
    this.checkedThisTurn = true;
    setImmediate(() => (this.checkedThisTurn = false));
    return this.version;
  }

  /** Undefined where nothing with any text has been published since search had an index. */
  searchIndexFile(): string | undefined {
    const { dataDir } = this.current();
    const url = (this.published ?? this.sample)?.files().searchUrl;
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

  private look(): CatalogVersion {
    // A catalog that goes missing, as in the middle of a restore, is an error. Falling back to the
    // sample would replace it on every learner's device.
    this.published ??= openCatalogReader(this.dataDir);
    const reader = this.published ?? (this.sample ??= openCatalogReader(this.sampleDir));
    if (!reader) throw new Error(`${this.dataDir} has no catalog. Run "durus publish" first.`);

    const dataDir = this.published ? this.dataDir : this.sampleDir;
    const { catalogId, syncedAt } = reader.stamp();
    const known = this.version;
    if (
      known?.dataDir === dataDir &&
      known.catalogId === catalogId &&
      known.syncedAt === syncedAt
    ) {
      return known;
    }
    const serial = (known?.serial ?? 0) + 1;
    return { serial, dataDir, catalogId, syncedAt, changeStamps: reader.changeStamps() };
  }
}
