import type { SearchReply } from './hits';

export interface SearchApi {
  /** Resolves to `busy` where the server has too many searches at once, and rejects if it is unreachable. */
  search(query: string): Promise<SearchReply | 'busy'>;
}

export interface SearchDevices {
  searchApi: SearchApi;
  /** Resolves once input has been handled, and a frame drawn if one is due. */
  breathe(): Promise<void>;
}
