import { memo, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { clamp } from '@/core/numbers';
import type { Lesson } from '@/domain/catalog/schema';

import { useLessonBookmarks } from '../../hooks/bookmarks/useBookmarks';
import { useServices } from '../../hooks/useServices';
import { usePalette } from '../../theme/ThemeScope';
import { barsPath, markersPath, WAVE } from './waveformPaths';

const DRAG_AFTER_PX = 6;
const NO_PEAKS: number[] = [];

interface Props {
  lesson: Lesson;
  width: number;
  /** The share of the lesson under the finger, or undefined once it is lifted. */
  onDrag(fraction: number | undefined): void;
  onScrub(fraction: number): void;
}

/** Drawn once. Progress only slides a window over the played bars. */
export const Waveform = memo(function Waveform({ lesson, width, onDrag, onScrub }: Props) {
  const { position } = useServices().playback;
  const palette = usePalette();
  const peaks = usePeaks(lesson);
  const bars = useMemo(() => barsPath(peaks, width), [peaks, width]);
  const played = useSharedValue(0);
  const dragged = useSharedValue<number | null>(null);

  useEffect(() => {
    const show = ({ sec }: { sec: number }) =>
      played.set(clamp(sec / Math.max(1, lesson.durationSec), 0, 1));
    show(position.get());
    return position.subscribe(show);
  }, [position, played, lesson.durationSec]);

  const gesture = useMemo(() => {
    const at = (x: number) => clamp(x / Math.max(1, width), 0, 1);
    const drag = (fraction?: number) => {
      dragged.set(fraction ?? null);
      onDrag(fraction);
    };
    // A finger that moves up or down is scrolling the screen, and must not seek.
    const pan = Gesture.Pan()
      .withTestId('waveform-drag')
      .runOnJS(true)
      .activeOffsetX([-DRAG_AFTER_PX, DRAG_AFTER_PX])
      .onStart(({ x }) => drag(at(x)))
      .onUpdate(({ x }) => drag(at(x)))
      .onEnd(({ x }, finished) => finished && onScrub(at(x)))
      .onFinalize(() => drag());
    const tap = Gesture.Tap()
      .withTestId('waveform-tap')
      .runOnJS(true)
      .maxDistance(2 * DRAG_AFTER_PX)
      .maxDuration(60_000)
      .onEnd(({ x }, finished) => finished && onScrub(at(x)));
    return Gesture.Race(pan, tap);
  }, [width, dragged, onDrag, onScrub]);

  const windowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: ((dragged.get() ?? played.get()) - 1) * width }],
  }));
  const barsStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - (dragged.get() ?? played.get())) * width }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} className="web:cursor-pointer">
        <Markers lesson={lesson} width={width} />
        <View className="overflow-hidden" style={{ height: WAVE.barsHeight }}>
          <Bars path={bars} width={width} color={palette.secondary} opacity={0.35} />
          <Animated.View style={[StyleSheet.absoluteFill, CLIPPED, windowStyle]}>
            <Animated.View style={barsStyle}>
              <Bars path={bars} width={width} color={palette.brand} />
            </Animated.View>
            <View className="absolute h-full w-0.5 self-end rounded-full bg-ink" />
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
});

const CLIPPED = { overflow: 'hidden' } as const;

function Bars(props: { path: string; width: number; color: string; opacity?: number }) {
  return (
    <Svg width={props.width} height={WAVE.barsHeight}>
      <Path
        d={props.path}
        stroke={props.color}
        strokeOpacity={props.opacity}
        strokeWidth={WAVE.barWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}

function Markers({ lesson, width }: Pick<Props, 'lesson' | 'width'>) {
  const { mark } = usePalette();
  const fractions = useLessonBookmarks(lesson.id).map(
    ({ timeSec }) => (timeSec ?? 0) / Math.max(1, lesson.durationSec),
  );
  return (
    <Svg width={width} height={WAVE.markerHeight}>
      <Path testID="waveform-markers" d={markersPath(fractions, width)} fill={mark} />
    </Svg>
  );
}

/** Without its peaks the lesson is drawn as a flat line, which still seeks. */
function usePeaks(lesson: Lesson): number[] {
  const { catalog } = useServices();
  const [found, setFound] = useState<{ lessonId: string; peaks?: number[] }>();
  useEffect(() => {
    let wanted = true;
    void catalog
      .waveformOf(lesson.id)
      .then((peaks) => wanted && setFound({ lessonId: lesson.id, peaks }));
    return () => void (wanted = false);
  }, [catalog, lesson]);
  return (found?.lessonId === lesson.id && found.peaks) || NO_PEAKS;
}
