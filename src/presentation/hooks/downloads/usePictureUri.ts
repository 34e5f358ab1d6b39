import { useMemo } from 'react';

import { selectIsDownloaded } from '../../store/downloads';
import { useAppSelector } from '../useAppSelector';
import { useServices } from '../useServices';
import { useMediaSource } from './useMediaSource';

/** Where to load a cover, thumbnail or page from: the device if it was downloaded, else the server. */
export function usePictureUri(mediaPath: string): string | undefined {
  const { media, serverUrl } = useServices();
  const downloaded = useAppSelector((state) => selectIsDownloaded(state, mediaPath));
  const source = useMediaSource(
    useMemo(
      () => (downloaded ? () => media.pictureOf(mediaPath) : undefined),
      [downloaded, media, mediaPath],
    ),
  );
  return downloaded ? source?.uri : serverUrl + mediaPath;
}
