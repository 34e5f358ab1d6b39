import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { strings } from '@/core/strings';
import { pagePicturePath } from '@/domain/reading/bookFiles';
import { fitPage, USUAL_ASPECT } from '@/domain/reading/viewport';

import { useServices } from '../../../hooks/useServices';
import { drawnTestID } from './drawnTestID';
import { pageGestures } from './pageGestures';
import { PageMotion, poseIn, type Scene } from './PageMotion';
import { PagePicture } from './PagePicture';
import { PageSheet } from './PageSheet';
import type { PageViewProps, SharpPageProps } from './types';
import { useDesktopInput } from './useDesktopInput';
import { usePagerPages } from './usePagerPages';

const FRAME = { flex: 1, overflow: 'hidden' } as const;

interface Props extends PageViewProps {
  renderSharp?(props: SharpPageProps): ReactNode;
  /** Told whether the page is zoomed, scrolled or being swiped. */
  onMoved?(moved: boolean): void;
}

/** Pages through the publisher's pictures, with the two neighbours ready beside the current one. */
export function PicturePager({ renderSharp, onMoved, ...props }: Props) {
  const { book, page, stage, fit, aspects, inFront, onTurn, onMiddleTap, onStatus } = props;
  const { serverUrl } = useServices();
  const { numbers, arrivedOf, report } = usePagerPages(page, book.pages, props.expected);
  const sizeOf = (n: number) =>
    fitPage(stage, aspects?.[n - 1] ?? arrivedOf(n).aspect ?? USUAL_ASPECT, fit);

  const scene = { page, pages: book.pages, size: sizeOf(page), stage, onTurn, onMiddleTap };
  const { motion, gestures, state } = useMotion(scene);
  const element = useRef<View>(null);
  useDesktopInput(motion, element, inFront);

  const current = arrivedOf(page);
  const shown = current.picture === 'shown' || Boolean(current.sharp);
  const status = shown ? 'shown' : current.picture ? 'no-picture' : 'loading';
  useLayoutEffect(() => onStatus(page, status), [onStatus, page, status]);

  const { zoom, y } = poseIn(state, page);
  const moved = zoom > 1 || y < 0 || state.slide !== 0;
  useEffect(() => onMoved?.(moved), [onMoved, moved]);

  const drawsLocally = Boolean(renderSharp && props.pdf?.local);
  /** The current page has the link to itself until it is shown. */
  const wantsPicture = (n: number) => {
    const { picture, sharp, late, skipped } = arrivedOf(n);
    if (sharp || picture === 'shown') return !sharp;
    if (drawsLocally) return n === page && Boolean(late);
    return n === page || (shown && !picture && !skipped);
  };
  // Drawing would make a swipe stutter.
  const idle = Boolean(current.sharp) && state.slide === 0;
  const mayDraw = (n: number) => n === page || (idle && (drawsLocally || Math.abs(n - page) === 1));
  const anchor = state.slide === 0 ? page : state.page;

  return (
    <GestureDetector gesture={gestures}>
      <View collapsable={false} style={FRAME}>
        <View ref={element} className="flex-1">
          {numbers.map((n) => {
            const pose = poseIn(state, n);
            const size = sizeOf(n);
            return (
              <PageSheet
                key={n}
                size={size}
                stage={stage}
                pose={pose}
                shift={(anchor - n) * stage.width + state.slide}
                label={n === page ? strings.library.pageOf(n, book.pages) : undefined}
                testID={n === page && shown && inFront ? drawnTestID(n) : undefined}
              >
                {wantsPicture(n) && (
                  <PagePicture
                    uri={serverUrl + pagePicturePath(book, n)}
                    onLoad={(aspect) => report(n, { picture: 'shown', aspect })}
                    onError={() =>
                      report(n, n === page ? { picture: 'failed' } : { skipped: true })
                    }
                  />
                )}
                {renderSharp?.({
                  page: n,
                  width: size.width * pose.zoom,
                  mayDraw: mayDraw(n),
                  onDrawn: (aspect) => report(n, { sharp: true, aspect }),
                })}
              </PageSheet>
            );
          })}
        </View>
      </View>
    </GestureDetector>
  );
}

function useMotion(scene: Scene) {
  const [motion] = useState(() => new PageMotion(scene));
  const [gestures] = useState(() => pageGestures(motion));
  useLayoutEffect(() => motion.follow(scene));
  useEffect(() => () => motion.stop(), [motion]);
  const subscribe = useCallback((changed: () => void) => motion.state.subscribe(changed), [motion]);
  return { motion, gestures, state: useSyncExternalStore(subscribe, () => motion.state.get()) };
}
