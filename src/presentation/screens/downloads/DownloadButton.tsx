import type { ItemType } from '@/domain/downloads/record';

export function DownloadButton(_: { type: ItemType; id: string }) {
  return null;
}
