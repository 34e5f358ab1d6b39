import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { strings } from '@/core/strings';
import type { Book } from '@/domain/catalog/schema';
import { chapterAt, type Chapter } from '@/domain/reading/chapters';
import type { JumpReason } from '@/domain/reading/place';
import { PrintedPages } from '@/domain/reading/printedPages';

import { Touchable } from '../../components/common/controls/Touchable';
import { Pill } from '../../components/common/display/Pill';
import { MiniPlayer } from '../../components/player/MiniPlayer';
import { useOutline } from '../../hooks/reader/useBookFiles';
import { useAppSelector } from '../../hooks/useAppSelector';
import { PicturesNotice } from './PageStates';
import { ReaderFooter } from './ReaderFooter';
import { ReaderHeader } from './ReaderHeader';
import { ReaderStage } from './ReaderStage';
import { ContentsSheet } from './sheets/ContentsSheet';
import { JumpSheet } from './sheets/JumpSheet';
import { SearchSheet } from './sheets/SearchSheet';
import { useMarkPage } from './useMarkPage';
import { useFit } from './usePageLook';
import { usePageSource } from './usePageSource';
import { usePlace } from './usePlace';

const NO_CHAPTERS: Chapter[] = [];

export function BookReader({ book, linkedPage }: { book: Book; linkedPage: number | undefined }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const inFront = useIsFocused();
  const place = usePlace(book, linkedPage);
  const { page } = place;
  const source = usePageSource(book, page);
  const fit = useFit();
  const { mark, sharedPage } = useMarkPage(book, page);
  const outline = useOutline(book, source.settled).data;
  const chapters = outline?.chapters ?? NO_CHAPTERS;
  const offset = useAppSelector((state) => state.reading.get(book.id)?.printedOffset);
  const printed = useMemo(
    () => new PrintedPages(book.pages, outline?.labels, offset),
    [book.pages, outline, offset],
  );

  const [barsHidden, setBarsHidden] = useState(false);
  const bars = !barsHidden || source.stuck;
  const [sheet, setSheet] = useState<'jump' | 'search' | 'outline' | 'bookmarks'>();
  const [lastQuery, setLastQuery] = useState('');
  if (sheet && !inFront) setSheet(undefined);
  const close = () => setSheet(undefined);
  const jump = (to: number, reason: JumpReason) => {
    close();
    place.jump(to, reason);
  };

  return (
    <View
      className={`flex-1 ${bars ? 'bg-card' : 'bg-well'}`}
      style={{ paddingTop: top, paddingBottom: bottom, paddingHorizontal: Math.max(left, right) }}
    >
      {bars && (
        <ReaderHeader
          title={book.title}
          chapter={chapterAt(chapters, page)?.title}
          onSearch={() => setSheet('search')}
          onContents={() => setSheet('outline')}
          onMark={mark}
        />
      )}
      <ReaderStage
        {...{ book, place, source }}
        fit={fit.current}
        aspects={outline?.aspects}
        onMiddleTap={() => setBarsHidden((hidden) => !hidden)}
        onAllMarks={() => setSheet('bookmarks')}
      >
        {!bars && <ShowBars page={page} pages={book.pages} onPress={() => setBarsHidden(false)} />}
      </ReaderStage>
      {bars && (
        <View className="border-t border-border">
          <PicturesNotice book={book} source={source} />
          <ReaderFooter
            {...{ book, place, chapters, printed, fit }}
            onPageNumber={() => setSheet('jump')}
          />
          {inFront && <MiniPlayer page={sharedPage} />}
        </View>
      )}
      {sheet === 'jump' && (
        <JumpSheet
          {...{ book, page, printed }}
          onExpect={place.expect}
          onJump={(to) => jump(to, 'browse')}
          onClose={close}
        />
      )}
      {(sheet === 'outline' || sheet === 'bookmarks') && (
        <ContentsSheet {...{ book, page }} first={sheet} onJump={jump} onClose={close} />
      )}
      {sheet === 'search' && (
        <SearchSheet
          {...{ book, chapters, lastQuery }}
          onClose={(query, to) => {
            setLastQuery(query);
            if (to) jump(to, 'revise');
            else close();
          }}
        />
      )}
    </View>
  );
}

/** All that is left of the bars, and the way back to them for a keyboard or a screen reader. */
function ShowBars({ page, pages, onPress }: { page: number; pages: number; onPress(): void }) {
  return (
    <Touchable
      aria-label={strings.reader.showBars}
      onPress={onPress}
      testID="show-bars"
      className="absolute bottom-0 start-2 min-h-[44px] justify-center"
    >
      <Pill tint="muted" label={strings.outOf(page, pages)} />
    </Touchable>
  );
}
