import type { z } from 'zod';

import { videoSchema } from '@/domain/catalog/schema';

import { checkDecodedLength, MAX_SECONDS } from './checks';
import { DAMAGED, type Converter } from './converter';
import { inputOptions, NO_METADATA, progressOf, runFfmpeg } from './ffmpeg';
import { probeMedia } from './probe';
import { levelFilter, SILENT_BELOW_LUFS, TARGET_LUFS } from './sound/loudness';
import { CANCELLED, hasCancelled, surveySound, type Survey } from './sound/survey';

const schema = videoSchema.pick({
  videoUrl: true,
  thumbUrl: true,
  durationSec: true,
  sizeBytes: true,
});

export type VideoFields = z.infer<typeof schema>;

/** Square pixels and even sides, shrunk (never enlarged) until the longer side fits. */
function fitWithin(pixels: number): string {
  const ratio = `min(1,${pixels}/max(iw*sar,ih))`;
  const even = (side: string) => `'max(2,round(${side}*${ratio}/2)*2)'`;
  return `scale=${even('iw*sar')}:${even('ih')},setsar=1`;
}

/** Undefined for a clip without sound. */
async function surveyClip(file: string): Promise<Survey | undefined> {
  const { stream, channels } = await probeMedia(file, 'audio');
  return stream === undefined ? undefined : surveySound(file, channels, { sampleRate: 44_100 });
}

function soundOptions({ mix, lufs }: Survey): string[] {
  const level = levelFilter(lufs < SILENT_BELOW_LUFS ? 0 : TARGET_LUFS - lufs);
  return ['-map', '0:a:0', '-af', `${mix},${level}`, '-c:a', 'aac', '-b:a', '64k'];
}

export const videoConverter: Converter<VideoFields> = {
  kind: 'video',
  schema,

  async review({ file, workspace }, published) {
    const fields = schema.parse(published);
    for (const url of [fields.videoUrl, fields.thumbUrl]) {
      if (!(await workspace.isWhole(url))) return DAMAGED;
    }
    const source = await surveyClip(file);
    const heard =
      source?.cancelling.length && (await surveyClip(workspace.pathOf(fields.videoUrl)));
    if (heard && hasCancelled(source, heard.energies)) return { reason: CANCELLED };
    return { keep: async () => fields };
  },

  async convert({ file, probe, workspace, onProgress, complain }) {
    const sound = await surveyClip(file);
    const draft = workspace.draftPath('mp4');
    await runFfmpeg(
      [
        ...['-progress', 'pipe:1', ...inputOptions(file), '-t', String(MAX_SECONDS.video + 2)],
        ...['-map', `0:${probe.stream}`, '-vf', fitWithin(1280), '-fpsmax', '30'],
        ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '26', '-pix_fmt', 'yuv420p'],
        ...(sound ? soundOptions(sound) : []),
        // With the index first, playing starts before the file has all arrived.
        ...[...NO_METADATA, '-movflags', '+faststart', draft],
      ],
      progressOf((done) => onProgress(done / probe.seconds)),
    );
    const { seconds } = await probeMedia(draft, 'video');
    checkDecodedLength('video', seconds, probe, complain);

    // The most typical frame of the opening, which passes over a fade from black.
    const thumbnail = workspace.draftPath('jpg');
    await runFfmpeg([
      ...['-t', '10', ...inputOptions(draft), '-frames:v', '1', '-q:v', '4'],
      ...['-vf', `select='not(mod(n,10))',${fitWithin(640)},thumbnail=30`],
      ...[...NO_METADATA, '-f', 'mjpeg', thumbnail],
    ]);
    const video = await workspace.storeMedia(draft);
    return {
      videoUrl: video.url,
      thumbUrl: (await workspace.storeMedia(thumbnail)).url,
      durationSec: Math.max(1, Math.round(seconds)),
      sizeBytes: video.sizeBytes,
    };
  },
};
