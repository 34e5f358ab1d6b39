import fc from 'fast-check';

import { barsPath, markersPath, WAVE } from '../waveformPaths';

const share = fc.double({ min: 0, max: 1, noNaN: true });
const width = fc.integer({ min: 200, max: 1400 });

test('bars stay inside the waveform, whatever the peaks and the width', () => {
  const peaks = fc.oneof(fc.constant([]), fc.array(share, { minLength: 200, maxLength: 200 }));
  fc.assert(
    fc.property(peaks, width, (peaks, width) => {
      const bars = [...barsPath(peaks, width).matchAll(/M([\d.]+) ([\d.]+)v([\d.]+)/g)];
      expect(bars).toHaveLength(Math.floor(width / 5));
      expect(bars.every(([, x, y, h]) => +x < width && +y + +h <= WAVE.barsHeight)).toBe(true);
    }),
  );
});

test('every bookmark lies under a marker, and markers never outnumber the room', () => {
  fc.assert(
    fc.property(fc.array(share, { maxLength: 500, size: 'max' }), width, (shares, width) => {
      const path = markersPath(
        shares.sort((a, b) => a - b),
        width,
      );
      const starts = [...path.matchAll(/M([\d.]+)/g)].map(([, x]) => Number(x));
      const covered = (x: number) => starts.some((start) => x >= start - 0.1 && x <= start + 15.1);
      expect(shares.every((fraction) => covered(fraction * width))).toBe(true);
      expect(starts.length).toBeLessThanOrEqual(width / 5);
    }),
  );
});
