import axios from 'axios';

import type { CatalogApi } from '@/domain/catalog/catalogApi';
import { catalogReplySchema } from '@/domain/catalog/schema';

const TIMEOUT_MS = 15_000;

export function createCatalogApi(serverUrl: string, timeout = TIMEOUT_MS): CatalogApi {
  return {
    async fetch(since) {
      const { data } = await axios.get<unknown>(`${serverUrl}/catalog`, {
        params: { since },
        timeout,
        withCredentials: false,
      });
      return catalogReplySchema.parse(data);
    },
  };
}
