import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Spread } from '@/domain/reading/spreads';
import {
  keepOnStage,
  openingPose,
  type Extent,
  type Pose,
  type Size,
} from '@/domain/reading/viewport';

import { HINTS_LAYERS } from './layerHints';
import type { Motion } from './motion';

const CORNER = { position: 'absolute', top: 0, start: 0 } as const;
const CLIP = { ...CORNER, width: '100%', height: '100%', overflow: 'hidden' } as const;

const OWN_LAYER = HINTS_LAYERS && ({ willChange: 'transform' } as ViewStyle);

function styleOf({ zoom, x, y }: Pose, extent: Extent, restingZoom: number) {
  'worklet';
  // A view is scaled about its centre.
  const translateX = x + (extent.width * (zoom - 1)) / 2;
  const translateY = y + (extent.height * (zoom - 1)) / 2;
  const transform = [{ translateX }, { translateY }, { scale: zoom }];
  // A layer is only stretched, so it is given up at rest for the print to be drawn sharp.
  const willChange = zoom === restingZoom ? 'auto' : 'transform';
  return HINTS_LAYERS ? { transform, willChange } : { transform };
}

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
  // Always the same style, so that a neighbour is left alone while the fingers move the current one.
  const waiting = styleOf(openingPose(opensAt, extent, stage), extent, opensAt);
  const posed = useAnimatedStyle(() => {
    const [current, left] = [pose.get(), leaving.get()];
    const own = current.index === index ? current : left?.index === index ? left : undefined;
    return own ? styleOf(keepOnStage(own, extent, stage), extent, opensAt) : { ...waiting };
  });
  return (
    <Animated.View style={[CLIP, OWN_LAYER, slid]}>
      <Animated.View style={[CORNER, { width: extent.width, height: extent.height }, posed]}>
        {children}
      </Animated.View>
    </Animated.View>
  );
}
