import type { z } from 'zod';

import { videoSchema } from '@/domain/catalog/schema';

import { checkDecodedLength, MAX_SECONDS } from './checks';
import type { Converter } from './converter';
import { inputOptions, NO_METADATA, runFfmpeg } from './ffmpeg';
import { probeMedia } from './probe';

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

export const videoConverter: Converter<VideoFields> = {
  kind: 'video',
  schema,
  async convert({ file, probe, workspace, onProgress }) {
    const draft = workspace.draftPath('mp4');
    await runFfmpeg(
      [
        ...['-progress', 'pipe:1', ...inputOptions(file), '-t', String(MAX_SECONDS.video + 2)],
        ...['-map', `0:${probe.stream}`, '-vf', fitWithin(1280), '-fpsmax', '30'],
        ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '26', '-pix_fmt', 'yuv420p'],
        ...['-map', '0:a:0?', '-c:a', 'aac', '-b:a', '64k', '-ac', '1', '-ar', '44100'],
        // With the index first, playing starts before the file has all arrived.
        ...[...NO_METADATA, '-movflags', '+faststart', draft],
      ],
      {
        onStdout(chunk) {
          const microseconds = /out_time_us=(\d+)/.exec(chunk.toString())?.[1];
          if (microseconds) onProgress(Number(microseconds) / 1e6);
        },
      },
    );
    const { seconds } = await probeMedia(draft, 'video');
    checkDecodedLength('video', seconds, probe);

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
