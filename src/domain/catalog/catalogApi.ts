import type { CatalogReply } from './schema';

export interface CatalogApi {
  /** Rejects unless a whole, valid reply arrives in time. */
  fetch(since?: string): Promise<CatalogReply>;
}
