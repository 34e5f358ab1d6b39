import type { z } from 'zod';

import { lessonSchema } from '@/domain/catalog/schema';

import { checkDecodedLength, MAX_SECONDS } from './checks';
import type { ConversionJob, Converter } from './converter';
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

/** Half the difference of two channels, where the ordinary mix is half their sum. */
const DIFFERENCE_FILTER = `aformat=channel_layouts=stereo,pan=mono|c0=0.5*c0-0.5*c1,${MONO_FILTER}`;
/** About -36 dB: quieter than any ordinary recording of speech. */
const FAINT_LEVEL = 0.016;

/** One decoding feeds the meter and, given a `draft`, the encoder. */
async function decode({ file, probe, onProgress }: ConversionJob, mix: string, draft?: string) {
  const meter = new WaveformMeter();
  // A file that hid its length stops just past the limit.
  const mono = `[0:${probe.stream}]${mix},atrim=end_sample=${(MAX_SECONDS.audio + 1) * SAMPLE_RATE}`;
  await runFfmpeg(
    [
      ...[...inputOptions(file), '-filter_complex', `${mono}${draft ? ',asplit[mp3]' : ''}[pcm]`],
      ...(draft ? ['-map', '[mp3]', ...mp3Options(bitrateFor(probe.kbps)), draft] : []),
      ...['-map', '[pcm]', '-flush_packets', '0', '-f', 's16le', 'pipe:1'],
    ],
    {
      onStdout(chunk) {
        meter.add(chunk);
        if (draft) onProgress(meter.samples / SAMPLE_RATE);
      },
    },
  );
  return meter;
}

/** A mosque's balanced microphone, plugged into a stereo socket, gives channels that cancel. */
async function cancelsOut(job: ConversionJob, mixed: WaveformMeter): Promise<boolean> {
  if (job.probe.channels !== 2 || mixed.level() >= FAINT_LEVEL) return false;
  return (await decode(job, DIFFERENCE_FILTER)).level() > mixed.level() * 3;
}

export const audioConverter: Converter<AudioFields> = {
  kind: 'audio',
  schema,
  async convert(job) {
    const draft = job.workspace.draftPath('mp3');
    let meter = await decode(job, MONO_FILTER, draft);
    const seconds = meter.samples / SAMPLE_RATE;
    checkDecodedLength('audio', seconds, job.probe);
    if (await cancelsOut(job, meter)) meter = await decode(job, DIFFERENCE_FILTER, draft);
    const { url, sizeBytes } = await job.workspace.storeMedia(draft);
    const durationSec = Math.max(1, Math.round(seconds));
    return { durationSec, audioUrl: url, sizeBytes, waveform: meter.peaks() };
  },
};
