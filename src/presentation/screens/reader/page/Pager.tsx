import { useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import type { Book } from '@/domain/catalog/schema';
import type { Spreads } from '@/domain/reading/spreads';

import { LeftToRight } from '../../../components/common/layout/LeftToRight';
import { NightShade } from '../../../components/reader/NightShade';
import { useNightPage } from '../../../hooks/reader/useNightPage';
import { useServices } from '../../../hooks/useServices';
import { useStable } from '../../../hooks/useStable';
import { markGesture } from '../marking/markGesture';
import type { Press } from '../marking/useMarking';
import type { PlaceControls } from '../usePlace';
import type { PictureStatus } from './LeafView';
import { pageGestures, type Grip, type TakesTap } from './pageGestures';
import { SpreadPages } from './SpreadPages';
import { useDesktopInput } from './useDesktopInput';
import { useMotion } from './useMotion';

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
  /** False until the current page is shown, so that it has the connection to itself. */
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
  const { spread: current, leaf } = spreads.find(place.shown);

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

  return (
    <GestureDetector gesture={gestures}>
      <View collapsable={false} style={laidOut ? FILL : UNSEEN}>
        <View ref={element} style={FILL}>
          <NightShade night={night}>
            <LeftToRight style={FILL}>
              {near.map(({ index, leaves: [first] }) => (
                <SpreadPages
                  key={`${first.page} ${first.half}`}
                  {...{ book, spreads, index, motion }}
                  opensAt={place.zoom}
                  current={index === current.index ? current.leaves.indexOf(leaf) : undefined}
                  inView={laidOut && inFront}
                  fetchesAhead={props.fetchesAhead}
                  overlayOf={props.overlayOf}
                  onStatus={props.onStatus}
                />
              ))}
            </LeftToRight>
          </NightShade>
        </View>
      </View>
    </GestureDetector>
  );
}
