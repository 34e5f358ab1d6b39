import type { z } from 'zod';

import { lessonSchema } from '@/domain/catalog/schema';

import { checkDecodedLength, MAX_SECONDS } from './checks';
import type { Converter } from './converter';
import { inputOptions, NO_METADATA, runFfmpeg } from './ffmpeg';
import { WaveformMeter } from './waveform';

/** At this rate every frame has the same size, so a byte offset gives the exact second. */
const SAMPLE_RATE = 24_000;
const BITRATES = [24, 32, 40];
const TOP_BITRATE = 48;

const schema = lessonSchema.pick({
  durationSec: true,
  audioUrl: true,
  sizeBytes: true,
  waveform: true,
});

export type AudioFields = z.infer<typeof schema>;

/** The step nearest the source's own: more would cost learners data and add nothing. */
export function bitrateFor(sourceKbps: number): number {
  return BITRATES.find((kbps) => sourceKbps > 0 && sourceKbps <= kbps + 4) ?? TOP_BITRATE;
}

/** Constant bitrate without a Xing frame, whose coarse index would make seeks land seconds off. */
export function mp3Options(kbps: number): string[] {
  return [
    ...['-c:a', 'libmp3lame', '-b:a', `${kbps}k`, ...NO_METADATA],
    ...['-write_xing', '0', '-id3v2_version', '0', '-f', 'mp3'],
  ];
}

export const MONO_FILTER = `aformat=sample_fmts=s16p:sample_rates=${SAMPLE_RATE}:channel_layouts=mono`;

export const audioConverter: Converter<AudioFields> = {
  kind: 'audio',
  schema,
  async convert({ file, probe, workspace, onProgress }) {
    const draft = workspace.draftPath('mp3');
    const meter = new WaveformMeter();
    // One decoding feeds both the encoder and the meter. A file that hid its length stops early.
    const filters = `${MONO_FILTER},atrim=end_sample=${(MAX_SECONDS.audio + 1) * SAMPLE_RATE}`;
    await runFfmpeg(
      [
        ...inputOptions(file),
        ...['-filter_complex', `[0:${probe.stream}]${filters},asplit[mp3][pcm]`],
        ...['-map', '[mp3]', ...mp3Options(bitrateFor(probe.kbps)), draft],
        ...['-map', '[pcm]', '-flush_packets', '0', '-f', 's16le', 'pipe:1'],
      ],
      {
        onStdout(chunk) {
          meter.add(chunk);
          onProgress(meter.samples / SAMPLE_RATE);
        },
      },
    );
    const seconds = meter.samples / SAMPLE_RATE;
    checkDecodedLength('audio', seconds, probe);
    const { url, sizeBytes } = await workspace.storeMedia(draft);
    const durationSec = Math.max(1, Math.round(seconds));
    return { durationSec, audioUrl: url, sizeBytes, waveform: meter.peaks() };
  },
};
