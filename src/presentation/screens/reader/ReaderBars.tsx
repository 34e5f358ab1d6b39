import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { strings } from '@/core/strings';
import { chapterAt, type Chapter } from '@/domain/reading/chapters';
import { isPhoneOnItsSide, type PagePlace } from '@/domain/reading/spreads';

import { Touchable } from '../../components/common/controls/Touchable';
import { AppText } from '../../components/common/display/AppText';
import { useLessonBeside } from '../../components/following/LessonBeside';
import { MiniPlayer } from '../../components/player/MiniPlayer';
import { useAddPageBookmark } from '../../hooks/bookmarks/useBookmarkEditor';
import { useBookBookmarks } from '../../hooks/bookmarks/useBookmarks';
import { useLessonOfBook } from '../../hooks/following/useLessonsOfBook';
import { useOutline } from '../../hooks/reader/useBookFiles';
import { usePrintedPages } from '../../hooks/reader/usePageLabel';
import { useReader } from '../../hooks/reader/useReader';
import { useStable } from '../../hooks/useStable';
import { HitBar } from './HitBar';
import { MarkingMenu } from './marking/MarkingMenu';
import type { MarkingControls } from './marking/useMarking';
import { ReaderFooter, type Turns } from './ReaderFooter';
import { ReaderHeader } from './ReaderHeader';
import { ContentsSheet } from './sheets/ContentsSheet';
import { JumpSheet } from './sheets/JumpSheet';
import { SearchSheet } from './sheets/SearchSheet';
import type { PlaceControls } from './usePlace';

const NO_CHAPTERS: Chapter[] = [];

interface Props extends Turns {
  place: PlaceControls;
  whole: boolean;
  marking: MarkingControls;
  hidden: boolean;
  onShow(): void;
  /** The stage. */
  children: ReactNode;
}

/** The bars above and below the page, and the sheets that they open. */
export function ReaderBars({ place, marking, hidden, onShow, children, ...footer }: Props) {
  const { book, page, pagesShown } = useReader();
  const inFront = useIsFocused();
  const addMark = useAddPageBookmark();
  const { lesson } = useLessonOfBook();
  // The mini player's bookmark takes the page too, if its lesson is about this book.
  const sharedPage = lesson ? { bookId: book.id, page } : undefined;
  const marks = useBookBookmarks(book.id).filter((mark) => pagesShown.includes(mark.page ?? 0));
  const chapters = useOutline(book).data?.chapters ?? NO_CHAPTERS;
  const printed = usePrintedPages(book);
  const label = strings.reader.shortPage(printed.labelOf(page));
  const lessonBeside = useLessonBeside();
  const low = isPhoneOnItsSide(useWindowDimensions());

  const [sheet, setSheet] = useState<'jump' | 'search' | 'contents'>();
  const [lastQuery, setLastQuery] = useState('');
  if (sheet && !inFront) setSheet(undefined);
  const close = () => setSheet(undefined);
  const openSearch = useCallback(() => setSheet('search'), []);
  const openContents = useCallback(() => setSheet('contents'), []);
  const closeSearch = useCallback((query: string) => {
    setLastQuery(query);
    setSheet(undefined);
  }, []);
  const jump = (to: PagePlace) => {
    close();
    void place.jumpTo(to);
  };

  const { marked, choosing } = marking;
  const mark = useStable(() => {
    marking.clear();
    addMark(book, marked?.page ?? page, marked?.boxes);
  });

  return (
    <View className="flex-1">
      {!hidden && (
        <ReaderHeader
          {...{ low }}
          title={book.title}
          chapter={chapterAt(chapters, page)?.title}
          marked={marks.length > 0}
          onSearch={openSearch}
          onContents={openContents}
          onMark={mark}
        />
      )}
      {children}
      <HitBar hidden={hidden} onSearch={openSearch} />
      {hidden ? (
        <ShowBars label={label} onPress={onShow} />
      ) : (
        <View className="border-t border-border">
          <View>
            <View aria-hidden={choosing} className={choosing ? 'web:invisible' : ''}>
              <ReaderFooter
                {...{ place, chapters, printed, marks, low, ...footer }}
                onPageNumber={() => setSheet('jump')}
              />
            </View>
            {marked && choosing && (
              <MarkingMenu marked={marked} onMark={mark} onDone={marking.clear} />
            )}
          </View>
          {inFront && !low && !lessonBeside && <MiniPlayer page={sharedPage} />}
        </View>
      )}
      {sheet === 'jump' && (
        <JumpSheet
          {...{ book, page, printed }}
          onExpect={place.expect}
          onJump={jump}
          onClose={close}
        />
      )}
      {sheet === 'contents' && <ContentsSheet onClose={close} />}
      {sheet === 'search' && <SearchSheet lastQuery={lastQuery} onClose={closeSearch} />}
    </View>
  );
}

/** All that is left of the bars, and the way back to them for a keyboard or a screen reader. */
function ShowBars({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Touchable
      aria-label={strings.reader.showBars}
      onPress={onPress}
      testID="show-bars"
      hitSlop={10}
      className="min-h-[24px] justify-center"
    >
      <AppText variant="tiny" tone="secondary" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}
