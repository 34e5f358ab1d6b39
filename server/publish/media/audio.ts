import { writeFile } from 'node:fs/promises';
import type { z } from 'zod';

import { lessonSchema } from '@/domain/catalog/schema';

import { mediaUrlOf, type Workspace } from '../workspace/workspace';
import { checkDecodedLength } from './checks';
import { DAMAGED, type ConversionJob, type Converter } from './converter';
import { inputOptions, NO_METADATA, progressOf, runFfmpeg } from './ffmpeg';
import { SAMPLE_RATE } from './sound/frames';
import { listenTo, soundFileOf, type Heard } from './sound/listen';
import { levelFilter, SILENT_BELOW_LUFS, TARGET_LUFS } from './sound/loudness';
import { CANCELLED, hasCancelled, surveySound, type Survey } from './sound/survey';
import { waveformOf } from './sound/waveform';

const BITRATES = [24, 32, 40];
const TOP_BITRATE = 48;

/** How far from the target new audio may be, and audio that learners may already hold. */
const TOLERANCE_LU = { new: 1, published: 3 };
const MOST_ENCODINGS = 4;
/** The share of a conversion's time that the survey takes. */
const SURVEY_SHARE = 0.25;

/** All that 1.0.0 did to a recording. */
const UNLEVELLED = `aformat=sample_fmts=s16p:sample_rates=${SAMPLE_RATE}:channel_layouts=mono`;

const publishedSchema = lessonSchema.pick({
  durationSec: true,
  audioUrl: true,
  sizeBytes: true,
  waveform: true,
  soundUrl: true,
});
const schema = publishedSchema.required();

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

const distanceOf = ({ lufs }: { lufs: number }) => Math.abs(lufs - TARGET_LUFS);
const isSilent = ({ lufs }: { lufs: number }) => lufs < SILENT_BELOW_LUFS;
const SILENT = `is silent (below ${SILENT_BELOW_LUFS} LUFS); check that it plays`;

async function encode(job: ConversionJob, { seconds }: Survey, filter: string, draft: string) {
  await runFfmpeg(
    [
      ...['-progress', 'pipe:1', ...inputOptions(job.file), '-map', '0:a:0', '-af', filter],
      ...[...mp3Options(bitrateFor(job.probe.kbps)), draft],
    ],
    progressOf((done) => job.onProgress(SURVEY_SHARE + ((1 - SURVEY_SHARE) * done) / seconds)),
  );
}

/** The limiter takes loudness from a recording with sharp peaks, so the result is measured too. */
async function encodeLevelled(job: ConversionJob, source: Survey, draft: string): Promise<Heard> {
  let gainDb = isSilent(source) ? 0 : TARGET_LUFS - source.lufs;
  for (let encodings = 1; ; encodings++) {
    await encode(job, source, `${source.mix},${levelFilter(gainDb)}`, draft);
    const heard = await listenTo(draft);
    const isDone = distanceOf(heard) <= TOLERANCE_LU.new || isSilent(source) || isSilent(heard);
    if (isDone || encodings === MOST_ENCODINGS) return heard;
    gainDb += TARGET_LUFS - heard.lufs;
  }
}

/** A retagged or repaired lesson of 1.0.0 gets its very file again, and nobody downloads it anew. */
async function encodeAsBefore(job: ConversionJob, source: Survey, draft: string) {
  const couldStay = distanceOf(source) <= TOLERANCE_LU.published + 1;
  if (!job.twinUrl || !couldStay || source.cancelling.length > 0) return undefined;
  await encode(job, source, UNLEVELLED, draft);
  if ((await mediaUrlOf(draft)) !== job.twinUrl) return undefined;
  const heard = await listenTo(draft);
  return distanceOf(heard) <= TOLERANCE_LU.published ? heard : undefined;
}

async function storeSound(workspace: Workspace, { voice }: Heard): Promise<string> {
  const draft = workspace.draftPath('json');
  await writeFile(draft, JSON.stringify(soundFileOf(voice)));
  return (await workspace.storeMedia(draft)).url;
}

export const audioConverter: Converter<AudioFields> = {
  kind: 'audio',
  schema,

  async review({ file, probe, workspace, complain }, published) {
    const { soundUrl, ...fields } = publishedSchema.parse(published);
    if (!(await workspace.isWhole(fields.audioUrl))) return DAMAGED;
    if (soundUrl && (await workspace.isWhole(soundUrl))) {
      return { keep: async () => ({ ...fields, soundUrl }) };
    }
    const heard = await listenTo(workspace.pathOf(fields.audioUrl));
    const source = await surveySound(file, probe.channels);
    if (hasCancelled(source, heard.energies)) return { reason: CANCELLED };
    if (isSilent(source)) complain(SILENT);
    else if (distanceOf(heard) > TOLERANCE_LU.published) {
      return { reason: `levelled from ${heard.lufs.toFixed(0)} to ${TARGET_LUFS} LUFS` };
    }
    return {
      keep: async () => ({ ...fields, soundUrl: await storeSound(workspace, heard) }),
      reason: 'its pauses are listed; its audio stays',
    };
  },

  async convert(job) {
    const { file, probe, workspace } = job;
    const source = await surveySound(file, probe.channels, {
      onProgress: (done) => job.onProgress(SURVEY_SHARE * Math.min(1, done / probe.seconds)),
    });
    checkDecodedLength('audio', source.seconds, probe, job.complain);
    if (isSilent(source)) job.complain(SILENT);

    const draft = workspace.draftPath('mp3');
    const heard =
      (await encodeAsBefore(job, source, draft)) ?? (await encodeLevelled(job, source, draft));
    const { url, sizeBytes } = await workspace.storeMedia(draft);
    return {
      durationSec: Math.max(1, Math.round(source.seconds)),
      audioUrl: url,
      sizeBytes,
      waveform: waveformOf(heard.energies),
      soundUrl: await storeSound(workspace, heard),
    };
  },
};
