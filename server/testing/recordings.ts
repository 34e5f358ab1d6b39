import { execFileSync, spawnSync } from 'node:child_process';

import { seededRandom } from './seededRandom';

const RATE = 8000;

/** 16-bit samples that rise and fall in syllables and pauses, different for each seed. */
export function speechSamples(seconds: number, seed: number): Buffer {
  const random = seededRandom(seed);
  const samples = new Int16Array(Math.round(seconds * RATE));
  for (let at = 0; at < samples.length;) {
    const length = Math.floor(RATE * (0.1 + random() * 0.2));
    const loudness = 3000 + random() * 15_000;
    const pitch = (2 * Math.PI * (110 + random() * 200)) / RATE;
    for (let step = 0; step < length && at < samples.length; step++) {
      const voice = Math.sin(pitch * step) + 0.3 * (random() - 0.5);
      samples[at++] = loudness * Math.sin((Math.PI * step) / length) * voice;
    }
    if (random() < 0.15) at += Math.floor(RATE * random() * 1.5);
  }
  return Buffer.from(samples.buffer);
}

/** A WAV file of speech-like sound, made without ffmpeg. */
export function wav(seed: number, seconds = 0.5): Buffer {
  return wavOf(speechSamples(seconds, seed));
}

/** The samples from one second up to another. */
export const during = (samples: Buffer, from: number, to = Infinity) =>
  samples.subarray(Math.round(from * RATE) * 2, Math.round(to * RATE) * 2);

/** The parts one after another, as a WAV file. */
export function wavOf(...parts: Buffer[]): Buffer {
  const samples = Buffer.concat(parts);
  const header = Buffer.from('RIFF....WAVEfmt ....................data....');
  header.writeUInt32LE(36 + samples.length, 4);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(RATE, 24);
  header.writeUInt32LE(RATE * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

/** Makes `file` with ffmpeg; `options` is split at spaces, and `input` is what `-i -` reads. */
export function makeWithFfmpeg(file: string, options: string, input?: Buffer): void {
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...options.split(' '), file], { input });
}

/** The loudness in LUFS by ffmpeg's own meter; `options` choose a part. */
export function loudnessByFfmpeg(file: string, ...options: string[]): number {
  const args = [...options, '-i', file, '-vn', '-af', 'ebur128', '-f', 'null', '-'];
  const { stderr } = spawnSync('ffmpeg', args, { encoding: 'utf8' });
  return Number(/^ +I: +(\S+) LUFS/m.exec(stderr)![1]);
}

/** The mean square of each 20 ms, as the publisher measures it, without ffmpeg. */
export function energiesOf(bytes: Buffer): Float32Array {
  const samples = new Int16Array(Uint8Array.from(bytes).buffer);
  const size = RATE / 50;
  return new Float32Array(Math.floor(samples.length / size)).map((_, frame) => {
    let sum = 0;
    for (let at = frame * size; at < (frame + 1) * size; at++) sum += samples[at]! ** 2;
    return sum / size / 2 ** 30;
  });
}
