import { z } from 'zod';

import { hashText } from '@/core/text/hash';

import { catalogReplySchema } from './schema';

let fingerprint: number | undefined;

/** Changes whenever the catalog's schema does, so that nobody has to remember to raise a number. */
export function schemaFingerprint(): number {
  return (fingerprint ??= hashText(
    JSON.stringify(z.toJSONSchema(catalogReplySchema, { unrepresentable: 'any' })),
  ));
}
