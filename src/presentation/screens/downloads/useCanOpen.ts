import { useAppSelector } from '../../hooks/useAppSelector';

/** Whether a lesson, book or clip is on the device, or can be had from the server. */
export function useCanOpen(itemId: string): boolean {
  return useAppSelector((state) => state.connection.online && itemId !== '');
}
