import { canOpen } from '@/domain/downloads/rules';

import { useAppSelector } from '../useAppSelector';

/** Whether a lesson, book or clip is on the device, or can be had from the server. */
export function useCanOpen(itemId: string): boolean {
  return useAppSelector(({ downloads, connection }) => canOpen(downloads.get(itemId), connection));
}
