import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path, Rect } from 'react-native-svg';

import { closeUpOf, type End, type Ends } from '@/domain/bookmarks/passageEnds';
import { finePeaks, type SoundFile } from '@/domain/playback/soundFile';

import { useAtPosition } from '../../../hooks/following/useAtPosition';
import { useIsPlaying } from '../../../hooks/player/useIsPlaying';
import { usePalette } from '../../../theme/ThemeScope';
import { LeftToRight } from '../../common/layout/LeftToRight';

const HEIGHT = 104;
const BAR_STEP = 3;
const GRIP = { width: 16, height: 36 };
const DRAG_AFTER_PX = 4;

interface Props {
  lessonId: string;
  sound: SoundFile | undefined;
  /** As stored, and as they are under the finger. */
  ends: Ends;
  shown: Ends;
  onDrag(end: End, sec: number): void;
  onDrop(end: End, sec: number): void;
  onRelease(): void;
}

/** The waveform around a passage. A drag takes the nearer end, and moves it as far as the finger. */
export function CloseUp({ lessonId, sound, ends, shown, onDrag, onDrop, onRelease }: Props) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const [held, setView] = useState(() => closeUpOf(ends));
  const view = closeUpOf(ends, held);
  if (view !== held) setView(view);
  const pxPerSec = Math.max(1, width) / (view.endSec - view.timeSec);
  const xOf = (sec: number) => (sec - view.timeSec) * pxPerSec;

  const moved = ({ x, translationX }: { x: number; translationX: number }) => {
    const end = x - translationX < xOf((ends.timeSec + ends.endSec) / 2) ? 'timeSec' : 'endSec';
    return [end, ends[end] + translationX / pxPerSec] as const;
  };
  const pan = Gesture.Pan()
    .withTestId('passage-drag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_AFTER_PX, DRAG_AFTER_PX])
    .onUpdate((event) => onDrag(...moved(event)))
    .onEnd((event, finished) => finished && onDrop(...moved(event)))
    .onFinalize(onRelease);

  const peaks = sound ? finePeaks(sound, view.timeSec, view.endSec) : [];
  const [left, right] = [xOf(shown.timeSec), xOf(shown.endSec)];
  const stroke = { strokeWidth: 2, strokeLinecap: 'round' } as const;
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        aria-hidden
        collapsable={false}
        testID="passage-close-up"
        className="overflow-hidden rounded-2xl bg-well web:cursor-ew-resize"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <LeftToRight pointerEvents="none">
          <Svg width={width} height={HEIGHT}>
            <Rect x={left} width={right - left} height={HEIGHT} fill={palette['mark-tint']} />
            <Path
              d={bars(peaks, width, 0, width)}
              {...stroke}
              stroke={palette.secondary}
              opacity={0.45}
            />
            <Path d={bars(peaks, width, left, right)} {...stroke} stroke={palette.mark} />
            <Playhead lessonId={lessonId} xOf={xOf} color={palette.ink} />
            {[left, right].map((x, side) => (
              <Grip key={side} x={x} color={palette.mark} lineColor={palette['mark-tint']} />
            ))}
          </Svg>
        </LeftToRight>
      </View>
    </GestureDetector>
  );
}

function Grip({ x, color, lineColor }: { x: number; color: string; lineColor: string }) {
  const top = HEIGHT - GRIP.height;
  return (
    <>
      <Rect x={x - 1} width={2} height={HEIGHT} fill={color} />
      <Rect x={x - GRIP.width / 2} y={top} {...GRIP} rx={6} fill={color} />
      <Path d={`M${x - 2} ${top + 11}v14m4 0v-14`} stroke={lineColor} strokeWidth={1.5} />
    </>
  );
}

function Playhead(props: { lessonId: string; xOf(sec: number): number; color: string }) {
  const x = useAtPosition((sec) => Math.round(props.xOf(sec)));
  if (!useIsPlaying(props.lessonId)) return null;
  return <Rect x={x - 1} width={2} height={HEIGHT} fill={props.color} />;
}

/** The bars between two points, each the loudest of its peaks, so that a pause stays a gap. */
function bars(peaks: readonly number[], width: number, fromX: number, toX: number): string {
  let path = '';
  for (let x = Math.ceil(fromX / BAR_STEP) * BAR_STEP; x < toX; x += BAR_STEP) {
    const [first, last] = [x, x + BAR_STEP].map((at) => Math.floor((at / width) * peaks.length));
    const level = Math.max(0, ...peaks.slice(first, Math.max(first! + 1, last!)));
    const height = Math.max(1, level * (HEIGHT - 28));
    path += `M${x} ${((HEIGHT - height) / 2).toFixed(1)}v${height.toFixed(1)}`;
  }
  return path;
}
