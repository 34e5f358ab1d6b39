// One printable character a peak, none of which JSON has to escape.
const FIRST_CODE = 35;
const STEPS = 56;

export function packWaveform(peaks: number[]): string {
  return peaks.map((peak) => String.fromCharCode(FIRST_CODE + Math.round(peak * STEPS))).join('');
}

export function unpackWaveform(packed: string): number[] {
  return Array.from(packed, (step) => (step.charCodeAt(0) - FIRST_CODE) / STEPS);
}
