import type { BriefReply, CatalogReply } from './schema';

/** Each call rejects unless a whole, valid reply arrives in time. */
export interface CatalogApi {
  /** Everything, or what has changed since a stamp. */
  fetch(since?: string): Promise<CatalogReply>;
  /** Only what Home needs. A server of release 1.0.0 sends everything. */
  fetchBrief(): Promise<BriefReply | CatalogReply>;
  /** Everything, after the brief reply. It may take longer, as a lesson may be streaming too. */
  fetchRest(): Promise<CatalogReply>;
}
