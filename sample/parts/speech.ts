import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { runTool } from '../../server/publish/runTool';
import { toSrt } from '../../server/testing/subtitles';
import { unvocalised } from './texts';

const SAMPLE_RATE = 22_050;
const WAV_HEADER_BYTES = 44;
const WORDS_A_MINUTE = 118;
const PAUSE_SEC = { sentence: 0.5, paragraph: 1.2 };

/** ffmpeg's options for reading what this module makes from its standard input. */
export const PCM_INPUT = ['-f', 's16le', '-ar', `${SAMPLE_RATE}`, '-ac', '1', '-i', 'pipe:0'];

export const secondsOf = (pcm: Buffer) => pcm.length / 2 / SAMPLE_RATE;
export const silence = (seconds: number) => Buffer.alloc(2 * Math.round(seconds * SAMPLE_RATE));

/** espeak-ng drops a vowel typed before its shadda, and sounds the alef that is silent in «الِاسْم». */
function respell(text: string): string {
  return text.replace(/([\u064B-\u0650])\u0651/g, '\u0651$1').replace(/لِا/g, 'لِ');
}

export function say(text: string): Buffer {
  const options = ['-v', 'ar', '-s', `${WORDS_A_MINUTE}`, '-p', '40', '-b', '1', '--stdout'];
  const wav = execFileSync('espeak-ng', options, { input: respell(text), maxBuffer: Infinity });
  return wav.subarray(WAV_HEADER_BYTES);
}

/** Writes `<stem>.mp3` and its timed words. With `lengthSec`, the pauses stretch to fill it. */
export async function recordLesson(paragraphs: string[], stem: string, lengthSec?: number) {
  const sentences = paragraphs.flatMap((paragraph) =>
    paragraph.split(/(?<=[.؟]) /).map((sentence, index, all) => ({
      text: unvocalised(sentence),
      sound: say(sentence),
      pause: index === all.length - 1 ? PAUSE_SEC.paragraph : PAUSE_SEC.sentence,
    })),
  );
  const spoken = sentences.reduce((sum, { sound }) => sum + secondsOf(sound), 0);
  const paused = sentences.reduce((sum, { pause }) => sum + pause, 0);
  const stretch = lengthSec ? (lengthSec - spoken) / paused : 1;
  if (stretch < 0.5 || stretch > 3) {
    throw new Error(`${Math.round(spoken)} s of speech do not suit a lesson of ${lengthSec} s.`);
  }
  const pcm = Buffer.concat(
    sentences.flatMap(({ sound, pause }) => [sound, silence(pause * stretch)]),
  );
  // The publisher follows the source's bitrate, and the lowest keeps the repository small.
  await runTool('ffmpeg', [...PCM_INPUT, '-b:a', '24k', `${stem}.mp3`], { input: pcm });

  let next = 0;
  const cues = sentences.map(({ text, sound, pause }) => {
    const [second, endSec] = [next, next + secondsOf(sound)];
    next = endSec + pause * stretch;
    return { second, endSec, text };
  });
  writeFileSync(`${stem}.srt`, toSrt(cues));
}
