import { useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { strings } from '@/core/strings';
import type { Book } from '@/domain/catalog/schema';
import type { Spread, Spreads } from '@/domain/reading/spreads';

import { LeftToRight } from '../../../components/common/layout/LeftToRight';
import { NightShade } from '../../../components/reader/NightShade';
import { useLayout } from '../../../hooks/reader/useBookFiles';
import { useNightPage } from '../../../hooks/reader/useNightPage';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useServices } from '../../../hooks/useServices';
import { markGesture } from '../marking/markGesture';
import type { Press } from '../marking/useMarking';
import type { PlaceControls } from '../usePlace';
import { LeafView, type PictureStatus } from './LeafView';
import { pageGestures, type Grip, type TakesTap } from './pageGestures';
import { SpreadView } from './SpreadView';
import { useDesktopInput } from './useDesktopInput';
import { useMotion, useStable } from './useMotion';

const FILL = { flex: 1 };
const UNSEEN = { flex: 1, opacity: 0 };

interface Props {
  book: Book;
  spreads: Spreads;
  /** False until the pages' shapes and crops are known. The picture is fetched meanwhile. */
  laidOut: boolean;
  place: PlaceControls;
  /** False under another screen. */
  inFront: boolean;
  /** The current page has the link to itself until it is shown. */
  fetchesAhead: boolean;
  overlayOf(page: number): ReactNode;
  onStatus(status: PictureStatus): void;
  takesTap: TakesTap;
  onPress(press: Press): void;
}

/** Pages through the publisher's pictures, with the two neighbours ready beside the current one. */
export function Pager({ book, spreads, laidOut, place, inFront, ...props }: Props) {
  const { haptics } = useServices();
  const { night } = useNightPage();
  const layout = useLayout(book).data;
  const downloaded = useAppSelector((state) => state.downloads.get(book.id)?.state === 'done');
  const { spread: current, leaf: currentLeaf } = spreads.find(place.shown);

  const motion = useMotion(spreads, place.shown, place.zoom, (pose) => {
    const spread = spreads.at(pose.index);
    if (spread)
      place.restAt(spreads.placeAt(spread, pose), pose.zoom, pose.index !== current.index);
  });
  const grip = useSharedValue<Grip | undefined>(undefined);
  const takesTap = useStable(props.takesTap);
  const marker = {
    spreadAt: useStable((index: number) => spreads.at(index)),
    onHold: () => haptics.light(),
    onPress: useStable(props.onPress),
  };
  const [gestures] = useState(() =>
    pageGestures(motion, grip, takesTap, markGesture(motion, marker)),
  );
  const element = useRef<View>(null);
  useDesktopInput(motion, element, inFront);

  // A turn shows a neighbour that is there already. The next one is got ready afterwards.
  const around = useDeferredValue(current.index);
  const expected = place.expected && spreads.find({ page: place.expected }).spread.index;
  const indexes = new Set([around - 1, around, around + 1, current.index, expected ?? -1]);
  const near = [...indexes].sort((a, b) => a - b).flatMap((index) => spreads.at(index) ?? []);

  const leavesOf = ({ index, leaves }: Spread) =>
    leaves.map((leaf) => {
      const { page, half } = leaf;
      const onStage = index === current.index;
      const isCurrent = page === currentLeaf.page && half === currentLeaf.half;
      const standsForPage = onStage && (isCurrent || page !== currentLeaf.page);
      return (
        <LeafView
          key={`${page} ${half}`}
          {...{ book, leaf }}
          lightFirst={!downloaded && Boolean(layout?.pages[page - 1]?.light)}
          label={onStage ? strings.library.pageOf(page, book.pages) : undefined}
          ahead={props.fetchesAhead}
          drawnTestID={standsForPage && laidOut && inFront ? `page-drawn-${page}` : undefined}
          onStatus={isCurrent ? props.onStatus : undefined}
        >
          {props.overlayOf(page)}
        </LeafView>
      );
    });

  return (
    <GestureDetector gesture={gestures}>
      <View collapsable={false} style={laidOut ? FILL : UNSEEN}>
        <View ref={element} style={FILL}>
          <NightShade night={night}>
            <LeftToRight style={FILL}>
              {near.map((spread) => (
                <SpreadView
                  key={`${spread.leaves[0].page} ${spread.leaves[0].half}`}
                  {...{ spread, motion }}
                  stage={spreads.stage}
                  opensAt={place.zoom}
                >
                  {leavesOf(spread)}
                </SpreadView>
              ))}
            </LeftToRight>
          </NightShade>
        </View>
      </View>
    </GestureDetector>
  );
}
