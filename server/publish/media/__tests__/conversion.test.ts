import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';

import { makeWithFfmpeg, wav } from '../../../testing/recordings';
import { NEEDS_SHARED_DATA, sharedFile } from '../../../testing/sharedData';
import { TestSite } from '../../../testing/testSite';
import { bitrateFor } from '../audio';
import { checkWhole, inspectMedia } from '../checks';

function describeFile(file: string) {
  const args = ['-v', 'error', '-of', 'json', '-show_streams', '-show_format', '-show_packets'];
  return JSON.parse(execFileSync('ffprobe', [...args, file]).toString());
}

/** Checks that a file is constant-bitrate mono MP3 and nothing else. */
function measureMp3(file: string) {
  const { streams, packets } = describeFile(file);
  const [{ codec_name, channels, bit_rate }] = streams;
  assert.deepEqual([streams.length, codec_name, channels], [1, 'mp3', 1]);
  assert.equal(new Set(packets.map(({ size }) => size)).size, 1);
  // No Xing frame and no tag: audio frames are all that there is.
  assert.equal(statSync(file).size, packets.length * packets[0].size);
  return { kbps: bit_rate / 1000, seconds: packets.length * packets[0].duration_time };
}

test('the bitrate follows the source, from 24 to 48 kbit/s', () => {
  assert.deepEqual([8, 24, 32, 40, 48, 320, 0].map(bitrateFor), [24, 24, 32, 40, 48, 48, 48]);
});

test('real recordings publish with their true lengths', NEEDS_SHARED_DATA, async (t) => {
  const site = new TestSite(t);
  cpSync(sharedFile('audio'), site.path('tracks/t'), { recursive: true });
  await assert.rejects(site.publish(), /1 problem[^]*silence\.wma: is silent/);
  site.remove('tracks/t/silence.wma');
  await site.publish();
  const lengths = {
    example: 11.36,
    'speech-mono': 5,
    'speech-stereo': 5,
    'vbr-no-xing': 10.71,
    'vbr-xing': 8.91,
    'voice-memo': 1.02,
  };
  const { lessons } = site.catalog();
  assert.deepEqual(
    lessons.map(({ title }) => title),
    Object.keys(lengths),
  );
  for (const { title, audioUrl, durationSec } of lessons) {
    const { seconds, kbps } = measureMp3(site.media(audioUrl));
    assert.ok(Math.abs(seconds - lengths[title]) <= 0.1, `${title} lasts ${seconds} s`);
    assert.equal(durationSec, Math.round(lengths[title]));
    assert.equal(kbps, { example: 40, 'speech-mono': 24 }[title] ?? 48);
  }
});

test('cover art, joined files and unfamiliar formats give plain MP3s', async (t) => {
  const site = new TestSite(t);
  const art = '-f lavfi -i testsrc=s=600x600:d=0.04 -map 0 -map 1 -c:v png -metadata title=secret';
  makeWithFfmpeg(site.path('tracks/t/1.mp3'), `-i - ${art} -ar 22050 -b:a 32k`, wav(1, 2));
  makeWithFfmpeg(site.path('tracks/t/2.mp3'), '-i - -ar 44100 -ac 2 -write_xing 0', wav(2, 3));
  const parts = ['2.mp3', '1.mp3'].map((name) => readFileSync(site.path(`tracks/t/${name}`)));
  site.write({ 'tracks/t/2.mp3': Buffer.concat(parts) });
  makeWithFfmpeg(site.path('tracks/t/3.au'), '-i -', wav(3, 1));
  await site.publish();

  const { lessons } = site.catalog();
  assert.deepEqual(
    lessons.map(({ durationSec }) => durationSec),
    [2, 5, 1],
  );
  assert.equal(measureMp3(site.media(lessons[0].audioUrl)).kbps, 32);
  assert.equal(lessons[0].sizeBytes, statSync(site.media(lessons[0].audioUrl)).size);
});

test('a clip becomes an H.264/AAC MP4 with its index first, and a thumbnail', async (t) => {
  const site = new TestSite(t);
  const source = '-f lavfi -i testsrc=s=1401x201:d=2:r=5 -i - -c:v mjpeg -metadata location=secret';
  makeWithFfmpeg(site.path('videos/1 آداب.MKV'), source, wav(1, 2));
  makeWithFfmpeg(site.path('videos/2.avi'), '-f lavfi -i testsrc=s=63x95:d=0.3:r=10');
  makeWithFfmpeg(site.path('videos/3.mp4'), '-f lavfi -i testsrc=s=64x64:d=0.04 -i -', wav(1, 9));
  await site.publish();

  const [clip, silent, still] = site.catalog().videos;
  assert.deepEqual([clip.title, clip.order, clip.durationSec], ['آداب', 1, 2]);
  assert.deepEqual([silent.title, silent.order, silent.durationSec], ['المقطع 2', 2, 1]);
  assert.equal(still.durationSec, 9);
  assert.equal(describeFile(site.media(still.thumbUrl)).streams[0].width, 64);
  const [picture, sound] = describeFile(site.media(clip.videoUrl)).streams;
  assert.deepEqual(
    [picture.codec_name, picture.pix_fmt, picture.width, picture.height, sound.codec_name],
    ['h264', 'yuv420p', 1280, 184, 'aac'],
  );
  const bytes = readFileSync(site.media(clip.videoUrl));
  assert.ok(bytes.indexOf('moov') < bytes.indexOf('mdat'));
  assert.deepEqual([bytes.length, bytes.includes('secret')], [clip.sizeBytes, false]);
  assert.equal(describeFile(site.media(clip.thumbUrl)).streams[0].width, 640);
});

test('a file that was cut short is refused, and the other conversions are kept', async (t) => {
  const site = new TestSite(t).write({ 'tracks/t/1.wav': wav(1) });
  const cut = site.path('tracks/t/2.m4a');
  makeWithFfmpeg(cut, '-i - -movflags +faststart', wav(2, 10));
  truncateSync(cut, statSync(cut).size >> 1);
  await assert.rejects(site.publish(), /2\.m4a: is cut short.*00:00:10/);

  site.remove('tracks/t/2.m4a');
  assert.doesNotMatch(await site.publish(), /\] .*1\.wav/);
  assert.equal(site.catalog().lessons.length, 1);
});

test('a cut is seen in every container that states its size, before decoding', async (t) => {
  const site = new TestSite(t);
  const complaintsOf = async (file: string) => {
    const causes: string[] = [];
    await checkWhole(file, await inspectMedia(file, 'audio'), (cause) => causes.push(cause));
    return causes.join();
  };
  const formats = ['wav', 'wav -rf64 always', 'w64', 'aiff', 'caf', 'avi', 'wma', 'webm'];
  for (const [extension, ...options] of formats.map((format) => format.split(' '))) {
    const file = site.path(`a.${extension}`);
    makeWithFfmpeg(file, ['-i -', ...options].join(' '), wav(1, 12));
    truncateSync(file, Math.round(statSync(file).size * 0.7));
    assert.match(await complaintsOf(file), /should last 00:00:1[0-3]/, extension);
  }

  // What was recorded through a pipe has no true size in its header, and is whole.
  for (const format of ['wav', 'webm', 'caf']) {
    const args = ['-v', 'error', '-i', '-', '-f', format, '-'];
    writeFileSync(site.path('piped'), execFileSync('ffmpeg', args, { input: wav(1, 5) }));
    assert.equal(await complaintsOf(site.path('piped')), '', format);
  }
});

test('a lesson or clip past its limit is refused without decoding it', async (t) => {
  const site = new TestSite(t);
  makeWithFfmpeg(site.path('long.wav'), '-f lavfi -i anullsrc=r=1:cl=mono:n=4096 -t 43300');
  await assert.rejects(inspectMedia(site.path('long.wav'), 'audio'), /limit of 12 hours/);
  makeWithFfmpeg(site.path('long.mkv'), '-f lavfi -i color=s=16x16:r=1/1000:d=12000');
  await assert.rejects(inspectMedia(site.path('long.mkv'), 'video'), /limit of 3 hours/);
});

test('a length that is only a bad guess does not count against the limit', async (t) => {
  const site = new TestSite(t);
  const mp3At = (kbps: number, seconds: number) => {
    const options = `-i - -ar 24000 -b:a ${kbps}k -write_xing 0 -id3v2_version 0`;
    makeWithFfmpeg(site.path('part.mp3'), options, wav(1, seconds));
    return readFileSync(site.path('part.mp3'));
  };
  // Its first minute is twenty times thinner than the 40 minutes that follow.
  const thick = Array(240).fill(mp3At(160, 10));
  site.write({ 'vbr.mp3': Buffer.concat([mp3At(8, 60), ...thick]) });
  const { seconds } = await inspectMedia(site.path('vbr.mp3'), 'audio');
  assert.equal(Math.round(seconds / 60), 41);
});
