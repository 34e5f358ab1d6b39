import { useLayoutEffect, useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { rectToShow, type Spreads } from '@/domain/reading/spreads';

import { useStable } from '../../../hooks/useStable';
import type { ShownPlace } from '../usePlace';
import { arrive, type Motion, type Scene, type SpreadPose } from './motion';

function sceneAround(spreads: Spreads, index: number): Scene {
  const near = [-2, -1, 0, 1, 2].flatMap((step) => spreads.at(index + step) ?? []);
  return {
    stage: spreads.stage,
    count: spreads.count,
    extents: Object.fromEntries(near.map((spread) => [spread.index, spread.extent])),
    usual: spreads.at(index)!.extent,
  };
}

/** The UI thread owns the pose while it moves, and React hears only of where it comes to rest. */
export function useMotion(
  spreads: Spreads,
  place: ShownPlace,
  zoom: number,
  onRest: (pose: SpreadPose) => void,
): Motion {
  const { spread, leaf } = spreads.find(place);
  const { index } = spread;
  const scene = useMemo(() => sceneAround(spreads, index), [spreads, index]);
  const pose = { ...spreads.poseAt(place, zoom), index };
  const [turnsHeard, setTurnsHeard] = useState(0);
  const [motion] = useState<Motion>({
    scene: useSharedValue(scene),
    pose: useSharedValue(pose),
    leaving: useSharedValue<SpreadPose | undefined>(undefined),
    position: useSharedValue(index),
    turns: useSharedValue(0),
    onRest: useStable((rest: SpreadPose, turns?: number) => {
      if (turns !== undefined) setTurnsHeard(turns);
      onRest(rest);
    }),
  });

  const takeUp = useStable(() => {
    const rect = rectToShow(leaf, place.boxes ?? [], spreads.stage.width / zoom);
    scheduleOnUI(arrive, motion, pose, rect, turnsHeard);
  });
  useLayoutEffect(() => motion.scene.set(scene), [motion, scene]);
  useLayoutEffect(() => takeUp(), [takeUp, spreads, place.arrival]);
  return motion;
}
