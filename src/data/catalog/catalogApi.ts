import axios from 'axios';
import { z } from 'zod';

import type { CatalogApi } from '@/domain/catalog/catalogApi';
import { briefReplySchema, catalogReplySchema } from '@/domain/catalog/schema';

const TIMEOUT_MS = 15_000;
const REST_TIMEOUT_MS = 90_000;

const firstReplySchema = z.union([briefReplySchema, catalogReplySchema]);

export function createCatalogApi(serverUrl: string, timeout = TIMEOUT_MS): CatalogApi {
  async function get(params: object, within: number): Promise<unknown> {
    const options = { params, timeout: within, withCredentials: false };
    return (await axios.get<unknown>(`${serverUrl}/catalog`, options)).data;
  }
  return {
    fetch: async (since) => catalogReplySchema.parse(await get({ since }, timeout)),
    fetchBrief: async () => firstReplySchema.parse(await get({ brief: 1 }, timeout)),
    fetchRest: async () => catalogReplySchema.parse(await get({}, REST_TIMEOUT_MS)),
  };
}
