import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { asyncStorageDisk } from '@test/phone/__mocks__/@react-native-async-storage/async-storage';
import { speaker } from '@test/phone/__mocks__/expo-audio';
import { phoneFiles, phoneMedia } from '@test/phone/__mocks__/expo-file-system';
import { launchApp, pass, setAppState, setNetwork } from '@test/phone/app';
import { phone } from '@test/phone/phone';
import { aLesson } from '@test/support/catalogFixture';

import { createKeyValueStore } from '../storage/keyValueStore';

test('a player that loses its source keeps the place, and carries on from it', async () => {
  const { playback, records } = await launchApp();
  await act(async () => playback.play('l1', { atSec: 272 }));
  await pass(500);
  act(() => speaker.player.tick());
  await pass();
  act(() => speaker.player.loseSource());
  await pass(500);
  expect(playback.positionSec()).toBeCloseTo(272, -1);
  expect(speaker.player.sounding).toBe(true);
  act(() => playback.pause());
  await pass();
  expect(records.progress.find('l1').positionSec).toBeCloseTo(272, -1);
});

describe('a file that cannot be reached', () => {
  async function askForText() {
    const { media } = await launchApp();
    const outcome = { failure: undefined };
    return () => {
      media.readJson('/media/b1-text.json').catch(({ failure }) => (outcome.failure = failure));
      return outcome;
    };
  }

  test('fails at once with no network', async () => {
    const ask = await askForText();
    await setNetwork('NONE');
    const outcome = ask();
    await pass(50);
    expect(outcome.failure).toBe('connection');
  });

  test('fails when the server stays silent, counting only time in the foreground', async () => {
    const ask = await askForText();
    phone.server.fault = 'drop';
    const outcome = ask();
    await pass(50);
    await setAppState('background');
    await pass(60_000);
    expect(outcome.failure).toBe(Platform.OS === 'ios' ? undefined : 'connection');
    await setAppState('active');
    await pass(30_000);
    expect(outcome.failure).toBe('connection');
  });

  test('is not confused with a slow one that has begun', async () => {
    const finish = phoneMedia.hold('/media/l1.mp3');
    const { downloads, records } = await launchApp();
    await act(() => downloads.add('lesson', ['l1']));
    await pass(45_000);
    finish();
    await pass(50);
    expect(records.downloads.find('l1').state).toBe('done');
  });
});

test('a copy cut inside a letter stops neither the launch nor the recovery of the rest', async () => {
  const { progress } = await launchApp();
  await act(() => progress.savePosition(aLesson('l1'), 272, { heard: true }));
  const cut = Buffer.from('{"v":1,"data":{"note":"فائدة').subarray(0, -1);
  phoneFiles.set('file:///app/documents/mirror/learner+bookmarks+m1.part', cut);
  asyncStorageDisk.values.clear();
  await launchApp();
  expect(screen.getByTestId('continue-listening')).toHaveTextContent(/4:32 من 10:00/);
});

test('a network that is reported again unchanged costs no request', async () => {
  await launchApp();
  await setNetwork('WIFI');
  const before = phone.server.asked.length;
  for (let report = 0; report < 3; report++) await setNetwork('WIFI');
  expect(phone.server.asked).toHaveLength(before);
  await setNetwork('CELLULAR');
  expect(phone.server.asked).toHaveLength(before + 1);
});

test('thousands of records are read whole, in order and a few at a time', async () => {
  const entries = Array.from({ length: 2001 }, (_, n): [string, string] => [`kind/${n}`, `${n}`]);
  asyncStorageDisk.values = new Map(entries);
  const multiGet = jest.spyOn(AsyncStorage, 'multiGet');
  expect(await createKeyValueStore().readPrefix('kind/', String)).toEqual(entries);
  expect(Math.max(...multiGet.mock.calls.map(([keys]) => keys.length))).toBeLessThanOrEqual(250);
  multiGet.mockRestore();
});
