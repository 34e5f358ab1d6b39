import { readFile, stat } from 'node:fs/promises';

import type { Cue } from '@/domain/following/timedWords';

import { formatCount, LIMITS } from '../limits';
import { runTool, ToolFailedError } from '../runTool';

const TIMING = /^\d+\n(\d+):(\d+):(\d+),(\d+) --> (\d+):(\d+):(\d+),(\d+).*$/m;
const FIELDS_OF_A_CUE = 9;
/** A timing with words under it. YouTube leaves a line of one space between the two. */
const WRITTEN_CUE = /-->.*\r?\n(?: \r?\n)?\S/g;
/** Recognisers write some cues twice, and ffmpeg drops the copies. */
const LEAST_SHARE_READ = 0.8;

const NOT_SUBTITLES =
  'is not an .srt or .vtt file that ffmpeg can read: it has no lines such as ' +
  '«00:00:01,000 --> 00:00:04,000», or it is damaged. Export it again';
const NOT_UTF8 = 'is not UTF-8 text. In Notepad, choose Save As and the encoding UTF-8';

async function toPlainSrt(input: Buffer): Promise<string> {
  try {
    const { stdout, stderr } = await runTool(
      'ffmpeg',
      [
        ...['-nostdin', '-v', 'error', '-format_whitelist', 'srt,webvtt', '-i', 'pipe:0'],
        ...['-map', '0:s:0', '-c:s', 'text', '-f', 'srt', 'pipe:1'],
      ],
      { input },
    );
    if (stderr.includes('Invalid UTF-8')) throw new Error(NOT_UTF8);
    return stdout.toString().replace(/\r\n?/g, '\n');
  } catch (error) {
    if (!(error instanceof ToolFailedError) || error.exitCode === null) throw error;
    throw new Error(error.stderr.includes('Invalid UTF-8') ? NOT_UTF8 : NOT_SUBTITLES);
  }
}

function toSeconds([hours = 0, minutes = 0, seconds = 0, thousandths = 0]: number[]): number {
  return hours * 3600 + minutes * 60 + seconds + thousandths / 1000;
}

/** The cues of an .srt or .vtt file as they stand, with their line breaks and without styles. */
export async function readSubtitles(file: string): Promise<Cue[]> {
  if ((await stat(file)).size > LIMITS.timedWordsBytes) {
    throw new Error(`is larger than the limit of ${formatCount(LIMITS.timedWordsBytes)} bytes`);
  }
  // ffmpeg 5 loses a cue where lines end in a lone CR, and stops at a .vtt's block of styles.
  const bytes = (await readFile(file, 'latin1'))
    .replace(/\r(?![\n\0])/g, '\n')
    .replace(/^(?=(STYLE|REGION)\r?\n)/gm, 'NOTE ');
  // What a recogniser writes for a recording in which it heard nothing.
  if (/^(\xEF\xBB\xBF)?(WEBVTT)?\s*$/.test(bytes)) return [];

  const [, ...fields] = (await toPlainSrt(Buffer.from(bytes, 'latin1'))).split(TIMING);
  const cues: Cue[] = [];
  for (let at = 0; at < fields.length; at += FIELDS_OF_A_CUE) {
    const times = fields.slice(at, at + 8).map(Number);
    const text = fields[at + 8]?.trim() ?? '';
    cues.push({ second: toSeconds(times.slice(0, 4)), endSec: toSeconds(times.slice(4)), text });
  }

  // ffmpeg gives up on a damaged file without a word.
  const written = bytes.match(WRITTEN_CUE)?.length ?? 0;
  if (cues.length === 0) throw new Error(NOT_SUBTITLES);
  if (cues.length < written * LEAST_SHARE_READ) {
    throw new Error(`is damaged: ffmpeg read only ${cues.length} of its ${written} cues`);
  }
  return cues;
}
