import axios from 'axios';

import { NOT_INDEXED, searchReplySchema } from '@/domain/search/hits';
import type { SearchApi } from '@/domain/search/ports';

const TIMEOUT_MS = 15_000;
const TOO_MANY = 429;
/** A server of 1.0.0 has no such route. */
const NO_ROUTE = 404;

export function createSearchApi(serverUrl: string): SearchApi {
  return {
    async search(q) {
      const { status, data } = await axios.post<unknown>(
        `${serverUrl}/search`,
        { q },
        {
          timeout: TIMEOUT_MS,
          withCredentials: false,
          validateStatus: (code) => [200, TOO_MANY, NO_ROUTE].includes(code),
        },
      );
      if (status === TOO_MANY) return 'busy';
      return status === NO_ROUTE ? NOT_INDEXED : searchReplySchema.parse(data);
    },
  };
}
