import type { Image } from 'expo-image';

/** A phone gives up a picture by itself when its view goes. */
export function stopFetchingOnUnmount(_image: Image | null): (() => void) | undefined {
  return undefined;
}
