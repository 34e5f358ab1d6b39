import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Spread } from '@/domain/reading/spreads';
import { keepOnStage, openingPose, type Size } from '@/domain/reading/viewport';

import type { Motion } from './motion';

const CORNER = { position: 'absolute', top: 0, start: 0 } as const;
const CLIP = { ...CORNER, width: '100%', height: '100%', overflow: 'hidden' } as const;

interface Props {
  spread: Spread;
  stage: Size;
  motion: Motion;
  /** The zoom at rest. The neighbours take up a pinch only when it ends. */
  opensAt: number;
  children: ReactNode;
}

/** Follows the fingers with no render. The next spread lies to the left. */
export function SpreadView({ spread: { index, extent }, stage, motion, opensAt, children }: Props) {
  const { pose, leaving, position } = motion;
  const slid = useAnimatedStyle(() => ({
    transform: [{ translateX: (position.get() - index) * stage.width }],
  }));
  const posed = useAnimatedStyle(() => {
    const [current, left] = [pose.get(), leaving.get()];
    const own = current.index === index ? current : left?.index === index ? left : undefined;
    const { zoom, x, y } = own
      ? keepOnStage(own, extent, stage)
      : openingPose(opensAt, extent, stage);
    // A view is scaled about its centre.
    const translateX = x + (extent.width * (zoom - 1)) / 2;
    const translateY = y + (extent.height * (zoom - 1)) / 2;
    return { transform: [{ translateX }, { translateY }, { scale: zoom }] };
  });
  return (
    <Animated.View style={[CLIP, slid]}>
      <Animated.View style={[CORNER, { width: extent.width, height: extent.height }, posed]}>
        {children}
      </Animated.View>
    </Animated.View>
  );
}
