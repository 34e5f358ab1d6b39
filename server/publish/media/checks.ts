import { LIMITS } from '../limits';
import { countSeconds, probeMedia, type Probe } from './probe';
import { sharePresent } from './statedSize';

type Kind = 'audio' | 'video';
type Complain = (cause: string) => void;

const NOT_READABLE = {
  audio: 'is not audio that ffmpeg can read: it is damaged, incomplete or holds no sound',
  video: 'is not video that ffmpeg can read: it is damaged, incomplete or holds no picture',
};

export const MAX_SECONDS = { audio: LIMITS.lessonHours * 3600, video: LIMITS.videoHours * 3600 };

function checkLimit(kind: Kind, seconds: number): void {
  if (seconds < MAX_SECONDS[kind] + 1) return;
  throw new Error(`is longer than the limit of ${MAX_SECONDS[kind] / 3600} hours; split it`);
}

function hhmmss(seconds: number): string {
  return new Date(seconds * 1000).toISOString().slice(11, 19);
}

/** Everything that can be known about a recording or clip without decoding it. */
export async function inspectMedia(file: string, kind: Kind): Promise<Probe> {
  const probe = await probeMedia(file, kind);
  if (probe.stream === undefined) throw new Error(NOT_READABLE[kind]);
  const doubtful = probe.isLengthGuessed && probe.seconds > MAX_SECONDS[kind];
  const seconds = doubtful ? await countSeconds(file, probe) : probe.seconds;
  checkLimit(kind, seconds);
  return { ...probe, seconds };
}

/** Less than this is a recorder's own inexactness. */
const isMuchShorter = (seconds: number, stated: number) =>
  stated - seconds > Math.max(2, stated * 0.02);

const cutShort = (seconds: number, stated: number) =>
  `is cut short or damaged: it should last ${hhmmss(stated)}, but only ` +
  `${hhmmss(seconds)} can be played. Copy it again, or save it anew from an editor`;

/** Checks a file against the size that its header gives it. */
export async function checkWhole(file: string, probe: Probe, complain: Complain): Promise<void> {
  const share = await sharePresent(file);
  if (share === 1) return;
  const seconds = await countSeconds(file, probe);
  if (isMuchShorter(seconds, seconds / share)) complain(cutShort(seconds, seconds / share));
}

/** Checks the length that decoding found, since ffmpeg passes over damage without failing. */
export function checkDecodedLength(kind: Kind, seconds: number, probe: Probe, complain: Complain) {
  if (seconds === 0) throw new Error(NOT_READABLE[kind]);
  checkLimit(kind, seconds);
  if (probe.isLengthStored && isMuchShorter(seconds, probe.seconds)) {
    complain(cutShort(seconds, probe.seconds));
  }
}
