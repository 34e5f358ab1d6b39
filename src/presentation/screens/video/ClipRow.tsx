import type { Video } from '@/domain/catalog/schema';

export function ClipRow(_: { video: Video }) {
  return null;
}
