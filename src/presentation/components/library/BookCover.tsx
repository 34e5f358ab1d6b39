import { Image, View } from 'react-native';

import type { Book } from '@/domain/catalog/schema';

import { usePictureUri } from '../../hooks/downloads/usePictureUri';
import { Icon } from '../common/display/Icon';

/** The icon shows until the picture arrives, and offline. */
export function BookCover({ book, large }: { book: Book; large?: boolean }) {
  const uri = usePictureUri(book.coverUrl);
  const size = large ? 'h-[104px] w-[74px]' : 'h-[76px] w-[54px]';
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-md border border-border bg-tint ${size}`}
    >
      <Icon name={book.kind === 'book' ? 'book' : 'file-alt'} size={20} tone="primary" />
      {uri && <Image key={uri} source={{ uri }} className="absolute h-full w-full" />}
    </View>
  );
}
