import { clamp } from '@/core/numbers';

export const WAVE = { markerHeight: 20, barsHeight: 56, barWidth: 3 };
const BAR_STEP = 5;
const MARKER_WIDTH = 10;
const SHORTEST_SPAN = 4;

/** As many bars as fit, each the mean of its share of the peaks, as one path to be stroked. */
export function barsPath(peaks: readonly number[], width: number): string {
  const count = Math.floor(width / BAR_STEP);
  const levels = Array.from({ length: count }, (_, bar) => {
    const from = Math.floor((bar * peaks.length) / count);
    const share = peaks.slice(from, Math.max(from + 1, ((bar + 1) * peaks.length) / count));
    return share.reduce((sum, peak) => sum + peak, 0) / Math.max(1, share.length);
  });
  const loudest = Math.max(0.01, ...levels);
  const tallest = WAVE.barsHeight - 8 - WAVE.barWidth;
  return levels
    .map((level, bar) => {
      const height = Math.max(1, (level / loudest) * tallest);
      const x = ((bar + 0.5) * width) / count;
      return `M${x.toFixed(1)} ${((WAVE.barsHeight - height) / 2).toFixed(1)}v${height.toFixed(1)}`;
    })
    .join('');
}

/** A ribbon over each bookmark, as one path. One that another would cover is left out. */
export function markersPath(sortedFractions: readonly number[], width: number): string {
  let path = '';
  let lastX = -Infinity;
  for (const fraction of sortedFractions) {
    const x = clamp(fraction * width - MARKER_WIDTH / 2, 0, width - MARKER_WIDTH);
    if (x - lastX < MARKER_WIDTH / 2) continue;
    lastX = x;
    path += `M${x.toFixed(1)} 3h${MARKER_WIDTH}v14l-5-4l-5 4z`;
  }
  return path;
}

/** A band behind the bars for each passage, as one path. The shortest is still wide enough to see. */
export function spansPath(spans: readonly (readonly [number, number])[], width: number): string {
  return spans
    .map(([from, to]) => {
      const length = Math.max(SHORTEST_SPAN, (Math.min(1, to) - from) * width).toFixed(1);
      const x = clamp(from * width, 0, width - SHORTEST_SPAN).toFixed(1);
      return `M${x} ${WAVE.markerHeight}h${length}v${WAVE.barsHeight}h-${length}z`;
    })
    .join('');
}
