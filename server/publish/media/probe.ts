import { z } from 'zod';

import { runTool, ToolFailedError } from '../runTool';
import { inputOptions } from './ffmpeg';

const SAMPLED_PACKETS = 600;
const TIMEOUT_MS = 120_000;
/** Lists of other files, and text that ffmpeg would draw as a film. */
const NOT_MEDIA = /^(hls|dash|concat|imf|tty)$/;
const STATES_LENGTH = /^(mov|mp3|flac|au|wv|tta|ape|flv)\b/;

const number = z.coerce.number().catch(0);
const reportSchema = z.object({
  format: z.object({ format_name: z.string(), duration: number }),
  streams: z.array(z.object({ index: z.int(), duration: number, channels: number })).default([]),
  packets: z.array(z.object({ size: number, duration_time: number })).default([]),
});

export interface Probe {
  /** The first stream of the kind asked for. Cover art is no video. */
  stream?: number;
  channels: number;
  /** What the file says of its length, or 0. */
  seconds: number;
  /** Whether that length was stored by the recorder, so that a shorter file has been cut. */
  isLengthStored: boolean;
  /** Whether ffprobe guessed it from the first frames, which can be several times too much. */
  isLengthGuessed: boolean;
  /** Measured on the opening packets, since headers mislead; 0 if unknown. */
  kbps: number;
  packetSeconds: number;
}

async function ffprobe(file: string, args: string[]) {
  try {
    return await runTool('ffprobe', ['-v', 'warning', ...args, ...inputOptions(file)], {
      timeoutMs: TIMEOUT_MS,
    });
  } catch (error) {
    if (error instanceof ToolFailedError && error.exitCode !== null) return undefined;
    throw error;
  }
}

/** A quick look at a file's head. For a file that is no such media, `stream` is missing. */
export async function probeMedia(file: string, kind: 'audio' | 'video'): Promise<Probe> {
  const result = await ffprobe(file, [
    ...['-select_streams', kind === 'audio' ? 'a:0' : 'V:0', '-of', 'json=compact=1'],
    ...['-read_intervals', `%+#${SAMPLED_PACKETS}`, '-show_entries'],
    'format=format_name,duration:stream=index,duration,channels:packet=size,duration_time',
  ]);
  const report = result && reportSchema.parse(JSON.parse(result.stdout.toString()));
  const [stream] = report?.streams ?? [];
  const packets = report?.packets ?? [];
  const format = report?.format.format_name ?? '';
  const sampledSeconds = packets.reduce((sum, packet) => sum + packet.duration_time, 0);
  const sampledBits = packets.reduce((sum, packet) => sum + packet.size * 8, 0);
  const isLengthGuessed = Boolean(result?.stderr.includes('Estimating duration from bitrate'));
  return {
    stream: packets.length === 0 || NOT_MEDIA.test(format) ? undefined : stream?.index,
    channels: stream?.channels ?? 0,
    // A clip lasts as long as its sound, even if its picture is one still.
    seconds: (kind === 'audio' && stream?.duration) || report?.format.duration || 0,
    isLengthStored: !isLengthGuessed && STATES_LENGTH.test(format),
    isLengthGuessed,
    kbps: sampledSeconds > 0 ? sampledBits / sampledSeconds / 1000 : 0,
    packetSeconds: sampledSeconds / (packets.length || 1),
  };
}

/** The true length where it was only guessed, by counting packets without decoding them. */
export async function countSeconds(file: string, probe: Probe): Promise<number> {
  const result = await ffprobe(file, [
    ...['-select_streams', String(probe.stream), '-count_packets'],
    ...['-show_entries', 'stream=nb_read_packets', '-of', 'csv=p=0'],
  ]);
  return parseInt(result?.stdout.toString() ?? '0', 10) * probe.packetSeconds;
}
