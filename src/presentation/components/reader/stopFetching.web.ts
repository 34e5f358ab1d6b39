import type { Image } from 'expo-image';

/** A browser would go on fetching the pages that were flicked past. */
export function stopFetchingOnUnmount(image: Image | null) {
  return () => (image?.nativeViewRef.current as HTMLImageElement | null)?.removeAttribute('src');
}
