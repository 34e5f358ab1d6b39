import { State } from '../observable';
import {
  briefChanges,
  tableChanges,
  tableKeyOf,
  withChanges,
  type BriefChanges,
} from './cacheTables';
import type { Clock } from '../ports';
import { withArrivals, type Arrivals } from './arrivals';
import { Catalog } from './catalog';
import type { CatalogApi } from './catalogApi';
import type { CatalogCache, CatalogStamp } from './catalogCache';
import type { CatalogReply, Term } from './schema';
import { schemaFingerprint } from './schemaFingerprint';
import { unpackWaveform } from './waveform';

export interface CatalogState {
  /** Undefined until a cache or the server has given one. */
  catalog: Catalog | undefined;
  /** Undefined until `loadTerms` has read them. */
  terms: ReadonlyMap<string, Term> | undefined;
  arrivals: Arrivals;
}

/** Holds the catalog, from the cache first, and brings it up to date. */
export class CatalogService {
  readonly state = new State<CatalogState>({ catalog: undefined, terms: undefined, arrivals: {} });
  private stamp?: CatalogStamp;
  private syncing?: Promise<void>;

  constructor(
    private readonly deps: { catalogApi: CatalogApi; cache: CatalogCache; clock: Clock },
  ) {}

  get current(): Catalog | undefined {
    return this.state.get().catalog;
  }

  async open(): Promise<void> {
    const cached = await this.deps.cache.load();
    if (!cached) return;
    this.stamp = cached.stamp;
    const { sample, arrivals = {} } = cached.stamp;
    this.state.patch({ catalog: new Catalog(cached.items, sample), arrivals });
  }

  /** Rejects, with the cache as it was, unless the server gave a sound reply. */
  sync(): Promise<void> {
    this.syncing ??= this.fetchChanges().finally(() => (this.syncing = undefined));
    return this.syncing;
  }

  /** Rejects where they are neither on the device nor to be had from the server. */
  async loadTerms(): Promise<void> {
    if (this.state.get().terms) return;
    this.state.patch({ terms: await this.readOrRefetch(() => this.deps.cache.readTable('terms')) });
  }

  /** Undefined where it is neither on the device nor to be had from the server. */
  async waveformOf(lessonId: string): Promise<number[] | undefined> {
    const keys = [tableKeyOf('waveforms', lessonId)];
    const read = () => this.deps.cache.readTable('waveforms', keys);
    const packed = (await this.readOrRefetch(read).catch(() => undefined))?.get(lessonId);
    return packed === undefined ? undefined : unpackWaveform(packed);
  }

  private async readOrRefetch<T>(read: () => Promise<T>): Promise<T> {
    try {
      return await read();
    } catch {
      await this.syncing?.catch(() => undefined);
      return read().catch(async () => {
        this.stamp = undefined;
        await this.sync();
        return read();
      });
    }
  }

  private async fetchChanges(): Promise<void> {
    const { catalogApi } = this.deps;
    if (!this.current) {
      const first = await catalogApi.fetchBrief();
      if (!('brief' in first)) return this.take(first, { replace: true });
      await this.store(briefChanges(first), { ...first, syncedAt: null }, { replace: true });
    }
    const known = this.stamp;
    // The changes alone would leave out fields that an earlier release of the app dropped.
    if (known?.syncedAt && known.schema === schemaFingerprint()) {
      const reply = await catalogApi.fetch(known.syncedAt);
      const sameCatalog = reply.catalogId === known.catalogId;
      const ahead = Date.parse(reply.syncedAt) - Date.parse(known.syncedAt);
      if (sameCatalog && ahead === 0) return;
      const followsOurs = (reply.changesAfter ?? known.syncedAt) === known.syncedAt;
      if (sameCatalog && ahead > 0 && followsOurs && (await this.merge(reply))) return;
    }
    const everything = known?.syncedAt === null ? catalogApi.fetchRest() : catalogApi.fetch();
    await this.take(await everything, { replace: true });
  }

  /** False where the cache turns out to be damaged. */
  private merge(reply: CatalogReply): Promise<boolean> {
    return this.take(reply, { replace: false }).then(
      () => true,
      () => false,
    );
  }

  private async take(reply: CatalogReply, how: { replace: boolean }): Promise<void> {
    if (reply.sample && this.current?.isSample === false) {
      throw new Error('The server has lost its catalog, and offers the sample in its place.');
    }
    await this.store(tableChanges(reply), reply, how);
  }

  private async store(
    changes: BriefChanges,
    { catalogId, syncedAt, sample }: CatalogStamp,
    { replace }: { replace: boolean },
  ): Promise<void> {
    const arrivals = this.arrivalsAfter(changes, catalogId);
    const stamp = { catalogId, syncedAt, sample, schema: schemaFingerprint(), arrivals };
    await this.deps.cache.apply(changes, stamp, { replace });
    this.stamp = stamp;
    const { catalog, terms } = this.state.get();
    const before = replace ? undefined : catalog?.items;
    const items = {
      tracks: withChanges(before?.tracks, changes.tracks),
      sections: withChanges(before?.sections, changes.sections),
      lessons: withChanges(before?.lessons, changes.lessons),
      books: withChanges(before?.books, changes.books),
      videos: withChanges(before?.videos, changes.videos),
    };
    this.state.patch({
      catalog: new Catalog(items, sample),
      terms: terms && withChanges(replace ? undefined : terms, changes.terms ?? []),
      arrivals,
    });
  }

  /** Nothing is new in a catalog that is itself new to the device. */
  private arrivalsAfter({ lessons }: BriefChanges, catalogId: string): Arrivals {
    const { catalog, arrivals } = this.state.get();
    if (!catalog || this.stamp?.catalogId !== catalogId) return {};
    return withArrivals(arrivals, catalog.items.lessons, lessons, this.deps.clock.now());
  }
}
