import { Image, type ImageProps } from 'expo-image';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { usePictureUri } from '../../hooks/downloads/usePictureUri';
import { stopFetchingOnUnmount } from './stopFetching';

interface Props extends Pick<ImageProps, 'onLoad' | 'onError' | 'priority' | 'testID'> {
  path: string;
  /** Keeps every pixel, where it would be drawn only as large as it is laid out. */
  zoomable?: boolean;
}

/** The picture of a whole sheet, from the device if it is there. */
export const PagePicture = memo(function PagePicture({ path, zoomable, ...rest }: Props) {
  const uri = usePictureUri(path);
  if (!uri) return null;
  return (
    <Image
      ref={stopFetchingOnUnmount}
      aria-hidden
      alt=""
      testID="page-picture"
      source={{ uri }}
      contentFit="fill"
      loading="eager"
      // A download is on the disk already.
      cachePolicy={uri.startsWith('file:') ? 'none' : 'disk'}
      draggable={false}
      allowDownscaling={!zoomable}
      style={StyleSheet.absoluteFill}
      {...rest}
    />
  );
});
