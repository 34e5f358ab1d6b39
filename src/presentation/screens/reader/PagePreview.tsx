import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import type { Book } from '@/domain/catalog/schema';
import { pagePicturePath } from '@/domain/reading/bookFiles';

import { AppText } from '../../components/common/display/AppText';
import { NightShade } from '../../components/reader/NightShade';
import { PagePicture } from '../../components/reader/PagePicture';
import { useNightPage } from '../../hooks/reader/useNightPage';

/** The pages that the finger only passes over are not fetched. */
const REST_MS = 120;

interface Props {
  book: Book;
  page: number;
  chapter: string | undefined;
  label: string;
  onRest(page: number): void;
}

/** Floats above the slider. Where there are no pictures, it gives the page and chapter alone. */
export function PagePreview({ book, page, chapter, label, onRest }: Props) {
  const { night } = useNightPage();
  const [restedOn, setRestedOn] = useState<number>();
  const [failed, setFailed] = useState(false);
  const path = restedOn && pagePicturePath(book, restedOn);
  useEffect(() => {
    const timer = setTimeout(() => {
      setRestedOn(page);
      onRest(page);
    }, REST_MS);
    return () => clearTimeout(timer);
  }, [page, onRest]);

  return (
    <View
      aria-hidden
      pointerEvents="none"
      testID="page-preview"
      className="absolute bottom-[52px] w-[176px] items-center self-center rounded-2xl border border-border bg-card p-2"
    >
      {!failed && (
        <View className="mb-1 h-[170px] w-[120px] overflow-hidden rounded-md border border-border">
          <NightShade night={night}>
            <View className="flex-1 bg-white">
              {path && <PagePicture path={path} onError={() => setFailed(true)} />}
            </View>
          </NightShade>
        </View>
      )}
      <AppText variant="label" align="center">
        {strings.reader.page(label)}
      </AppText>
      <AppText variant="caption" tone="secondary" align="center" numberOfLines={1}>
        {chapter ?? book.title}
      </AppText>
    </View>
  );
}
