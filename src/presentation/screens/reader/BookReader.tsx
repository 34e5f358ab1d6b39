import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Book } from '@/domain/catalog/schema';
import type { Step } from '@/domain/reading/viewport';

import { TapShield } from '../../components/common/controls/TapShield';
import { FollowingProvider } from '../../components/following/FollowingProvider';
import { useHeldLesson } from '../../hooks/player/usePlayback';
import { useNightPage } from '../../hooks/reader/useNightPage';
import { ReaderContext, type Reader } from '../../hooks/reader/useReader';
import { useAppSelector } from '../../hooks/useAppSelector';
import { ThemeScope, useScheme } from '../../theme/ThemeScope';
import { LessonPane } from './LessonSlots';
import { useMarking } from './marking/useMarking';
import { ReaderBars } from './ReaderBars';
import { ReaderStage, type Highlights } from './ReaderStage';
import { usePlace, type Link } from './usePlace';
import { useSpreads } from './useSpreads';

export function BookReader({ book, link }: { book: Book; link: Link }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const inFront = useIsFocused();
  const lesson = useHeldLesson();
  const scheme = useScheme();
  const { night } = useNightPage();
  const place = usePlace(book, link);
  const whole = useAppSelector((state) => state.reading.get(book.id)?.wholePage ?? false);
  const stage = useSpreads(book, whole);
  const { highlights, highlight } = useHighlights(link);
  const [barsHidden, setBarsHidden] = useState(false);

  const { page, jumpTo, guideTo } = place;
  const { guided } = place.shown;
  const { index, leaves } = stage.spreads.find(place.shown).spread;
  const [first, last] = [leaves[0].page, leaves.at(-1)!.page];
  const pagesShown = useMemo(() => [...new Set([first, last])], [first, last]);
  const reader = useMemo(
    (): Reader => ({ book, page, pagesShown, guided, jumpTo, guideTo, highlight }),
    [book, page, pagesShown, guided, jumpTo, guideTo, highlight],
  );
  // Lines stay in hand while a lesson leads on to the next page.
  const marking = useMarking(book, (sheet) => guided || pagesShown.includes(sheet));
  const turnBy = (step: Step) => {
    const next = stage.spreads.at(index + step);
    return next && (() => place.turnTo(stage.spreads.placeAt(next)));
  };

  return (
    <ReaderContext value={reader}>
      <FollowingProvider>
        <ThemeScope scheme={night ? 'dark' : scheme}>
          {night && inFront && <StatusBar style="light" />}
          <View
            className="flex-1 flex-row bg-card"
            style={{
              paddingTop: top,
              paddingBottom: bottom,
              paddingHorizontal: Math.max(left, right),
            }}
          >
            <ReaderBars
              {...{ place, whole, marking }}
              hidden={barsHidden && !marking.choosing}
              onShow={() => setBarsHidden(false)}
              onPrevious={turnBy(-1)}
              onNext={turnBy(1)}
            >
              <ReaderStage
                {...{ place, whole, highlights, marking }}
                {...stage}
                onMiddleTap={() => setBarsHidden((hidden) => !hidden)}
              />
            </ReaderBars>
            <LessonPane />
            {/* A lesson's controls come and go where the tap that played or closed it was. */}
            <TapShield key={lesson?.id} />
          </View>
        </ThemeScope>
      </FollowingProvider>
    </ReaderContext>
  );
}

/** What is tinted for now. A link to a search hit brings its own. */
function useHighlights({ page, area, hit }: Link) {
  const [highlights, setHighlights] = useState<Highlights>({});
  if (hit && page && area && highlights.hit?.boxes !== area) {
    setHighlights({ ...highlights, hit: { page, boxes: area } });
  }
  const highlight: Reader['highlight'] = useCallback(
    (kind, area) => setHighlights((others) => ({ ...others, [kind]: area })),
    [],
  );
  return { highlights, highlight };
}
