import { Image, StyleSheet } from 'react-native';

import type { PagePictureProps } from './types';

export function PagePicture({ uri, onLoad, onError }: PagePictureProps) {
  return (
    <Image
      aria-hidden
      testID="page-picture"
      source={{ uri }}
      resizeMode="contain"
      fadeDuration={0}
      onLoad={({ nativeEvent: { source } }) => onLoad(source.width / source.height)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
