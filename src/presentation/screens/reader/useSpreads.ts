import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import type { Book } from '@/domain/catalog/schema';
import { leavesOf } from '@/domain/reading/leaves';
import { Spreads } from '@/domain/reading/spreads';
import type { Size } from '@/domain/reading/viewport';

import { useLayout, useOutline } from '../../hooks/reader/useBookFiles';

/** After this long a page is shown whole, and cropped when its layout comes. */
const LAYOUT_PATIENCE_MS = 2500;

/** The book's pages, laid out for the stage that `onStageLayout` measures. */
export function useSpreads(book: Book, whole: boolean) {
  const { width, height } = useWindowDimensions();
  const [stage, setStage] = useState<Size>();
  const outline = useOutline(book);
  const layout = useLayout(book);
  const aspects = outline.data?.aspects;
  const crops = whole ? undefined : layout.data;
  const leaves = useMemo(() => leavesOf(book.pages, aspects, crops), [book.pages, aspects, crops]);
  const spreads = useMemo(
    () => new Spreads(leaves, stage ?? { width, height }, { width, height }, whole),
    [leaves, stage, width, height, whole],
  );
  const isLoading = outline.isLoading || layout.isLoading;
  const [waited, setWaited] = useState(false);
  useEffect(() => {
    if (!isLoading) return;
    const timer = setTimeout(() => setWaited(true), LAYOUT_PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [isLoading]);
  return {
    spreads,
    laidOut: waited || !isLoading,
    onStageLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
      // A browser measures a screen that is under another as nothing.
      if (layout.height > 0) setStage({ width: layout.width, height: layout.height });
    },
  };
}
