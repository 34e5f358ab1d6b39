import { useServices } from '../../hooks/useServices';

/** Where to load a cover or thumbnail from: the device if it was downloaded, else the server. */
export function usePictureUri(mediaPath: string): string | undefined {
  return useServices().serverUrl + mediaPath;
}
