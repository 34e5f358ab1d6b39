import { Path } from 'react-native-svg';

import type { Recording } from '@/domain/playback/recording';

import { useLessonMap } from '../../hooks/following/useLessonMap';
import { usePalette } from '../../theme/ThemeScope';

const TICK_HEIGHT = 5;
/** A tick at the very start would mark nothing. */
const LEAST_X = 3;

interface Props {
  recording: Recording;
  width: number;
  /** Where the ticks end. */
  bottom: number;
}

/** A tick under the waveform where each chapter begins. It belongs inside an `Svg`. */
export function ChapterTicks({ recording: { lesson, durationSec }, width, bottom }: Props) {
  const { secondary } = usePalette();
  const chapters = useLessonMap(lesson).map?.chapters ?? [];
  const ticks = chapters
    .map(({ second }) => (second / Math.max(1, durationSec)) * width)
    .filter((x) => x >= LEAST_X)
    .map((x) => `M${x.toFixed(1)} ${bottom - TICK_HEIGHT}l3 ${TICK_HEIGHT}h-6z`);
  return <Path testID="waveform-chapters" d={ticks.join('')} fill={secondary} />;
}
