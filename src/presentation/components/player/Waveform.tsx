import { useQuery } from '@tanstack/react-query';
import { memo, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { clamp } from '@/core/numbers';
import type { Lesson } from '@/domain/catalog/schema';
import type { Recording } from '@/domain/playback/recording';

import { useLessonBookmarks } from '../../hooks/bookmarks/useBookmarks';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { usePalette } from '../../theme/ThemeScope';
import { ChapterTicks } from '../following/ChapterTicks';
import { barsPath, markersPath, spansPath, WAVE } from './waveformPaths';

const DRAG_AFTER_PX = 6;
const NO_PEAKS: number[] = [];

interface Props {
  recording: Recording;
  width: number;
  /** The share of the lesson under the finger, or undefined once it is lifted. */
  onDrag(fraction: number | undefined): void;
  onScrub(fraction: number): void;
}

/** Drawn once. Progress only slides a window over the played bars. */
export const Waveform = memo(function Waveform({ recording, width, onDrag, onScrub }: Props) {
  const { position } = useServices().playback;
  const palette = usePalette();
  const peaks = usePeaks(recording.lesson);
  const bars = useMemo(() => barsPath(peaks, width), [peaks, width]);
  const played = useSharedValue(0);
  const dragged = useSharedValue<number | null>(null);

  useEffect(() => {
    const show = ({ sec }: { sec: number }) =>
      played.set(clamp(sec / Math.max(1, recording.durationSec), 0, 1));
    show(position.get());
    return position.subscribe(show);
  }, [position, played, recording.durationSec]);

  const gesture = useMemo(() => {
    const at = (x: number) => clamp(x / Math.max(1, width), 0, 1);
    // Until it has been measured, every touch would count as its very end.
    const scrub = (x: number, finished: boolean) => finished && width > 0 && onScrub(at(x));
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
      .onEnd(({ x }, finished) => scrub(x, finished))
      .onFinalize(() => drag());
    const tap = Gesture.Tap()
      .withTestId('waveform-tap')
      .runOnJS(true)
      .maxDistance(2 * DRAG_AFTER_PX)
      .maxDuration(60_000)
      .onEnd(({ x }, finished) => scrub(x, finished));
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
      <View
        collapsable={false}
        className="web:cursor-pointer"
        style={{ paddingTop: WAVE.markerHeight }}
      >
        <Markers recording={recording} width={width} />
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

/** A ribbon over each bookmark, and a span for each passage. The one that is held stands out. */
function Markers({ recording, width }: Pick<Props, 'recording' | 'width'>) {
  const { lesson, durationSec } = recording;
  const { mark } = usePalette();
  const marks = useLessonBookmarks(lesson.id);
  const held = useAppSelector(({ revision }) => revision.passage);
  const share = (sec: number) => sec / Math.max(1, durationSec);
  const spansOf = (passages: readonly { timeSec: number | null; endSec?: number | null }[]) =>
    spansPath(
      passages.flatMap(({ timeSec, endSec }) =>
        endSec ? [[share(timeSec ?? 0), share(endSec)] as const] : [],
      ),
      width,
    );
  const starts = marks.map(({ timeSec }) => share(timeSec ?? 0));
  return (
    <Svg width={width} height={WAVE.markerHeight + WAVE.barsHeight} style={StyleSheet.absoluteFill}>
      <Path testID="waveform-spans" d={spansOf(marks)} fill={mark} fillOpacity={0.18} />
      {held && <Path testID="waveform-held" d={spansOf([held])} fill={mark} fillOpacity={0.3} />}
      <ChapterTicks {...{ recording, width }} bottom={WAVE.markerHeight + WAVE.barsHeight} />
      <Path testID="waveform-markers" d={markersPath(starts, width)} fill={mark} />
    </Svg>
  );
}

/** Without its peaks the lesson is drawn as a flat line, which still seeks. */
function usePeaks(lesson: Lesson): number[] {
  const { catalog } = useServices();
  const { data } = useQuery({
    queryKey: ['waveform', lesson.id, lesson.updatedAt],
    queryFn: async () => (await catalog.waveformOf(lesson.id)) ?? NO_PEAKS,
    networkMode: 'always',
  });
  return data ?? NO_PEAKS;
}
