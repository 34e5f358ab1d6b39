import { Image, View } from 'react-native';

import type { Video } from '@/domain/catalog/schema';

import { usePictureUri } from '../../hooks/downloads/usePictureUri';
import { Icon } from '../common/display/Icon';

/** The icon shows until the picture arrives, and offline. */
export function ClipThumbnail({ video, className }: { video: Video; className: string }) {
  const uri = usePictureUri(video.thumbUrl);
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden bg-tint ${className}`}
    >
      <Icon name="film" size={20} tone="primary" />
      {uri && <Image key={uri} source={{ uri }} className="absolute h-full w-full" />}
    </View>
  );
}
