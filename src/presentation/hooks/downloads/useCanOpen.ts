import { useAppSelector } from '../useAppSelector';
import { useServices } from '../useServices';

/** Whether a lesson, book or clip is on the device, or can be had from the server. */
export function useCanOpen(itemId: string): boolean {
  const { media } = useServices();
  // The store mirrors all that the answer depends on, so it is asked again after each change.
  return useAppSelector(() => media.canOpen(itemId));
}
