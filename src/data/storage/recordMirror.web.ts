import type { RecordMirror } from '@/domain/storage/ports';

/** A browser drops all of a site's data together, so a second copy there would protect nothing. */
export function createRecordMirror(): RecordMirror | undefined {
  return undefined;
}
