import { CATALOG_LISTS, type CatalogKind, type CatalogReply } from '@/domain/catalog/schema';

import { aCatalog } from './catalogFixture';

export type Fault = 'slow' | 'error' | 'drop' | 'cut-short' | 'captive-portal';

/** The catalog server as tests see it: a fixed catalog that can change, be slow, fail or vanish. */
export class FakeServer {
  fault?: Fault;
  /** The `since` of each request so far. */
  readonly asked: (string | undefined)[] = [];
  private removals: { kind: CatalogKind; id: string; at: string }[] = [];

  constructor(public catalog: CatalogReply = aCatalog()) {}

  /** Adds or replaces the items given, and removes those in `removed`. */
  publish(changes: Partial<CatalogReply>): void {
    const at = new Date(Date.parse(this.catalog.syncedAt) + 1000).toISOString();
    const next = { ...this.catalog, syncedAt: at };
    for (const [kind, list] of Object.entries(CATALOG_LISTS)) {
      const changed = (changes[list] ?? []).map((item) => ({ ...item, updatedAt: at }));
      const removed = (changes.removed ?? []).filter((removal) => removal.kind === kind);
      const gone = new Set([...changed, ...removed].map(({ id }) => id));
      next[list] = [...next[list].filter(({ id }) => !gone.has(id)), ...changed];
    }
    this.removals.push(...(changes.removed ?? []).map((removal) => ({ ...removal, at })));
    this.catalog = next;
  }

  reply(since?: string): CatalogReply {
    this.asked.push(since);
    if (!since) return this.catalog;
    const changed = Object.values(CATALOG_LISTS).map((list) => [
      list,
      this.catalog[list].filter(({ updatedAt }) => updatedAt > since),
    ]);
    const removed = this.removals
      .filter(({ at }) => at > since)
      .map(({ kind, id }) => ({ kind, id }));
    return { ...this.catalog, ...Object.fromEntries(changed), removed };
  }

  briefReply() {
    const { terms, lessons, ...rest } = this.catalog;
    return { ...rest, brief: true as const, lessons: lessons.map(({ waveform, ...item }) => item) };
  }

  /** What goes over the wire. Undefined where the connection is dropped or left hanging. */
  respond({ since, brief }: { since?: string; brief?: unknown } = {}):
    { status: number; body: string } | undefined {
    const body = JSON.stringify(brief ? this.briefReply() : this.reply(since));
    if (this.fault === 'drop' || this.fault === 'slow') return undefined;
    if (this.fault === 'error') return { status: 500, body: '{"error":"boom"}' };
    if (this.fault === 'cut-short') return { status: 200, body: body.slice(0, body.length / 2) };
    if (this.fault === 'captive-portal') return { status: 200, body: '<html>Sign in</html>' };
    return { status: 200, body };
  }
}
