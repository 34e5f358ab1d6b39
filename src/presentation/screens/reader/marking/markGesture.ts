import { Gesture } from 'react-native-gesture-handler';

import { pointOn, type LaidLeaf, type Spread } from '@/domain/reading/spreads';
import type { Point } from '@/domain/reading/viewport';

import type { Motion } from '../page/motion';
import type { Press } from './useMarking';

const LONG_PRESS_MS = 400;

interface Listener {
  spreadAt(index: number): Spread | undefined;
  onHold(): void;
  onPress(press: Press): void;
}

/** A long press and drag. It stays on the leaf where it began. */
export function markGesture(motion: Motion, { spreadAt, onHold, onPress }: Listener) {
  let held: { leaf: LaidLeaf; point: Point } | undefined;

  function report(at: Point, lifted: boolean) {
    const pose = motion.pose.get();
    const spread = spreadAt(pose.index);
    if (!spread) return;
    const now = pointOn(spread, pose, at, held?.leaf);
    held ??= now;
    onPress({
      page: now.leaf.page,
      window: now.leaf.window,
      from: held.point,
      to: now.point,
      lifted,
    });
  }

  // In an object, where Babel does not make worklets of them.
  const handlers = {
    start(at: Point) {
      held = undefined;
      onHold();
      report(at, false);
    },
    move: (at: Point) => report(at, false),
    end: (at: Point) => report(at, true),
  };
  return Gesture.Pan()
    .withTestId('page-mark')
    .runOnJS(true)
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(handlers.start)
    .onUpdate(handlers.move)
    .onEnd(handlers.end);
}
