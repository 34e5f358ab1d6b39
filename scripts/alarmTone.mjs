// Writes the Fajr alarm's tone: soft pulses on one pitch, which grow louder. Run it after a change.
import { writeFileSync } from 'node:fs';

import { inProject } from './lib/project.mjs';

const RATE = 16_000;
/** iOS plays its usual chime in place of a sound longer than 30 seconds. */
const SECONDS = 28;
const PITCH = 520;
/** Multiples of the pitch, with their strength. A phone's speaker carries the higher ones best. */
const OVERTONES = [
  [1, 0.7],
  [3, 0.25],
  [5, 0.05],
];
const PULSES = { every: 0.4, length: 0.3, inGroup: 3, groupEvery: 2 };
const FULL_VOLUME_AT = 14;

function sampleAt(second) {
  const inGroup = second % PULSES.groupEvery;
  const inPulse = inGroup % PULSES.every;
  if (inGroup >= PULSES.every * PULSES.inGroup || inPulse >= PULSES.length) return 0;
  const swell = Math.sin((Math.PI * inPulse) / PULSES.length);
  const volume = 0.15 + 0.85 * Math.min(second / FULL_VOLUME_AT, 1);
  const wave = OVERTONES.reduce(
    (sum, [multiple, strength]) =>
      sum + strength * Math.sin(2 * Math.PI * PITCH * multiple * second),
    0,
  );
  return swell * volume * wave;
}

/** 16-bit mono PCM, which both systems play as a notification's sound. */
function toWav(samples) {
  const file = Buffer.alloc(44 + 2 * samples.length);
  file.write('RIFF....WAVEfmt ');
  file.writeUInt32LE(file.length - 8, 4);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(RATE, 24);
  file.writeUInt32LE(2 * RATE, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write('data', 36);
  file.writeUInt32LE(2 * samples.length, 40);
  samples.forEach((sample, i) => file.writeInt16LE(Math.round(sample * 32767), 44 + 2 * i));
  return file;
}

const samples = Array.from({ length: RATE * SECONDS }, (_, i) => sampleAt(i / RATE));
writeFileSync(inProject('assets/fajr_alarm.wav'), toWav(samples));
