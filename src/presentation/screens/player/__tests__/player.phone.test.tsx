import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { PALETTES } from '@/core/theme/tokens';
import { setAudioModeAsync, speaker } from '@test/phone/__mocks__/expo-audio';
import { launchApp, pass, setAppState, setNetwork, tap, tapLabel, type } from '@test/phone/app';
import { phone } from '@test/phone/phone';

const WIDTH = 300;
const text = (testID: string) => expect(screen.getByTestId(testID));

/** Audio plays and the clock runs, but no timer fires, as on Android with the screen locked. */
async function listen(seconds: number, tickMs = 500) {
  await act(async () => {
    for (let tick = 0; tick < (seconds * 1000) / tickMs; tick++) {
      speaker.player.tick(tickMs);
      await new Promise(setImmediate);
    }
  });
}

async function outside(action: (player: typeof speaker.player) => void) {
  act(() => action(speaker.player));
  await pass();
}

function layOutWaveform() {
  fireEvent(screen.getByTestId('waveform'), 'layout', {
    nativeEvent: { layout: { width: WIDTH } },
  });
}

/** Taps the waveform of a ten-minute lesson. */
async function scrubTo(sec: number) {
  layOutWaveform();
  await pass();
  const x = ((sec + 0.5) / 600) * WIDTH;
  act(() => fireGestureHandler(getByGestureTestId('waveform-tap'), [{ state: State.END, x }]));
  await pass();
}

test('acceptance 2: playing past 9:00 of ten minutes completes the lesson', async () => {
  await launchApp('/tracks/t1');
  await tap('lesson-l1');
  await scrubTo(550);
  text('position').toHaveTextContent('9:10');
  await listen(1);

  await launchApp('/tracks/t1');
  text('lesson-l1').toHaveTextContent(/مكتمل/);
  text('track-percent').toHaveTextContent(/33%/);
  text('mini-player').toHaveTextContent(/مقدمة الكتاب9:07 من 10:00/);
  expect(speaker.player).toMatchObject({ currentTime: 547, sounding: false, activations: 0 });
});

test('acceptance 3: the speed cycles, keeps the pitch, and holds across lessons and calls', async () => {
  await launchApp('/lesson/l1');
  text('speed').toHaveTextContent('1.0x');
  for (const speed of ['1.25x', '1.5x', '1.75x', '2.0x', '0.75x']) {
    await tap('speed');
    text('speed').toHaveTextContent(speed);
  }
  await launchApp('/lesson/l2');
  await tap('next-lesson');
  await outside((player) => player.pressOnLockScreen('pause'));
  await outside((player) => player.resumeAfterCall());
  expect(speaker.player).toMatchObject({ rate: 0.75, keepsPitch: true, sounding: true });
  expect(speaker.player.uri).toMatch('l3.mp3');
});

test('acceptance 4: a bookmark at 4:32 outlasts typing, a speed change and a kill', async () => {
  await launchApp('/lesson/l1?t=270');
  await listen(2);
  await tap('bookmark-add');
  await listen(20);
  await type('bookmark-note', 'تعريف التوكل');
  await tap('bookmark-save');
  await tap('speed');
  await tap('speed');

  await launchApp();
  await tap('player-open');
  expect(speaker.player.sounding).toBe(false);
  layOutWaveform();
  expect(screen.getByTestId('waveform-markers').props.d).toMatch(`M${(272 / 600) * WIDTH - 5}.0 `);
  text('bookmark-row').toHaveTextContent(/4:32.*تعريف التوكل/);
  await tap('bookmark-row');
  text('position').toHaveTextContent('4:32');
  await listen(0.5);
  expect(speaker.heard.at(-1)).toMatchObject({ fromSec: 272, toSec: 272.75 });

  text('undo-seek').toHaveTextContent(/4:5[0-2]/);
  await tap('undo-seek');
  text('position').toHaveTextContent(/4:5[0-2]/);
});

test('acceptance 5: a 15-minute timer fades from 10:00 and pauses at 15:00, while locked', async () => {
  const { records } = await launchApp('/lesson/l2');
  await tap('night-open');
  await tap('sleep-15');
  text('sleep-remaining').toHaveTextContent('15:00');
  // Back in the player, which has turned dark.
  text('position').toHaveStyle({ color: PALETTES.dark.primary });
  await setAppState('background');
  await listen(595, 5000);
  await listen(4);
  expect(speaker.player.volume).toBe(1);
  await listen(6);
  await listen(145, 5000);
  expect(speaker.player.volume).toBeCloseTo(0.5);
  await listen(140, 5000);
  await listen(20);
  expect(speaker.player).toMatchObject({ sounding: false, currentTime: 900 });
  expect(records.settings.get().sleepTimer.endsAt).toBeNull();
  expect(screen.queryByTestId('sleep-remaining')).toBeNull();
  expect(records.days.find('2027-01-06').listenSec).toBeCloseTo(900, -1);

  await outside((player) => player.pressOnLockScreen('play'));
  await listen(1);
  expect(speaker.heard.at(-1)).toMatchObject({ toSec: 901, volume: 1 });
  text('undo-seek').toHaveTextContent(/ما قبل النوم: 10:00/);
});

test('a touch during the fade, even in a sheet, cancels the timer at full volume', async () => {
  const { playback } = await launchApp('/lesson/l1?t=540');
  await tap('bookmark-add');
  act(() => playback.sleepTimer.start('end'));
  await listen(30);
  expect(speaker.player.volume).toBeCloseTo(0.5);
  fireEvent(screen.getByTestId('bookmark-note'), 'touchStart');
  await listen(1);
  expect([speaker.player.volume, playback.sleepTimer.remainingSec()]).toEqual([1, undefined]);
});

test('acceptance 8: audio goes on when locked, and the lock screen works it', async () => {
  const { records } = await launchApp('/lesson/l1?t=590');
  // What a video clip leaves behind.
  await setAudioModeAsync({ interruptionMode: 'mixWithOthers' });
  await setAppState('background');
  expect(speaker.mode).toEqual({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  await listen(12);
  expect(speaker.player).toMatchObject({
    currentTime: 2,
    activations: 1,
    options: { keepAudioSessionActive: true },
    lockScreen: {
      metadata: { title: 'حقيقة التوكل', artworkUrl: expect.stringMatching(/^file:/) },
      options: { showSeekBackward: true, showSeekForward: true, isLiveStream: false },
    },
  });

  await outside((player) => player.pressOnLockScreen({ seekTo: 1000 }));
  await listen(1);
  await outside((player) => player.pressOnLockScreen('pause'));
  await listen(5);
  expect(records.progress.find('l2').positionSec).toBe(1001);
  expect(screen.getByTestId('play-toggle')).toHaveAccessibleName('تشغيل');
  await outside((player) => player.pressOnLockScreen('play'));
  expect(screen.getByTestId('play-toggle')).toHaveAccessibleName('إيقاف مؤقت');
  if (Platform.OS === 'android') expect(speaker.player.hasFocus).toBe(true);
});

test('quick switches keep every place, and no lesson sounds from its start', async () => {
  const { playback, records } = await launchApp('/lesson/l2?t=1000');
  act(() => playback.play('l1', { atSec: 200 }));
  await listen(1);
  await setAudioModeAsync({ interruptionMode: 'mixWithOthers' });
  for (const id of ['l2', 'l1', 'l2', 'l1']) {
    await act(async () => playback.play(id));
  }
  await listen(1);
  expect(records.progress.find('l2').positionSec).toBe(1000);
  const audible = speaker.heard.filter(({ volume }) => volume > 0);
  expect(audible).not.toEqual([]);
  expect(audible.every(({ uri, fromSec }) => uri.endsWith('l1.mp3') && fromSec > 190)).toBe(true);
  expect(speaker.mode).toMatchObject({ interruptionMode: 'doNotMix' });
  expect(screen.getByRole('heading', { name: 'مقدمة الكتاب' })).toBeOnTheScreen();
});

test('a cut stream says so, and carries on when the connection returns', async () => {
  await launchApp('/lesson/l1?t=239');
  await listen(1);
  await setNetwork('NONE');
  await outside((player) => player.cutStream());
  await pass(6000);
  text('playback-interrupted').toHaveTextContent(/انقطع الصوت/);

  await setNetwork('WIFI');
  await listen(0.5);
  expect(speaker.heard.at(-1)).toMatchObject({ fromSec: 240, uri: expect.stringMatching('l1') });
  expect(screen.queryByTestId('playback-interrupted')).toBeNull();
});

test('the lock screen plays again a lesson that was given up, but not one that was closed', async () => {
  const { playback } = await launchApp('/lesson/l1?t=240');
  await tap('play-toggle');
  await outside((player) => player.fail());
  await outside((player) => player.pressOnLockScreen('play'));
  await listen(0.5);
  expect(speaker.heard).toMatchObject([{ fromSec: expect.closeTo(240, 0) }]);

  act(() => playback.stop());
  await outside((player) => player.pressOnLockScreen('play'));
  expect(speaker.player.sounding).toBe(false);
});

test('buffering is shown, and a pause made meanwhile holds', async () => {
  await launchApp('/lesson/l1');
  await outside((player) => player.stall(true));
  await pass(500);
  expect(screen.getByTestId('play-toggle')).toBeBusy();
  await tap('play-toggle');
  await outside((player) => player.stall(true));
  expect(screen.getByTestId('play-toggle')).toHaveAccessibleName('تشغيل');
});

test('"end of lesson" loads no other lesson, and the lock screen plays this one again', async () => {
  await launchApp('/lesson/l1?t=595');
  await tap('night-open');
  await tap('sleep-end');
  await listen(8);
  expect(speaker.player.sounding).toBe(false);
  await outside((player) => player.pressOnLockScreen('play'));
  await listen(0.5);
  expect(speaker.heard.at(-1)).toMatchObject({ fromSec: 0, volume: 1 });
  expect(speaker.heard.every(({ uri }) => uri.endsWith('l1.mp3'))).toBe(true);
});

test('a screen reader adjusts the waveform, and a finished track offers its certificate', async () => {
  await launchApp('/lesson/l4?t=520');
  expect(screen.queryByTestId('offer-certificate')).toBeNull();
  fireEvent(screen.getByTestId('waveform'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await listen(1);
  expect(screen.getByTestId('waveform')).toHaveAccessibilityValue({ text: '9:11 من 10:00' });
  await tap('offer-certificate');
  expect(screen.getByTestId('mini-player')).toBeOnTheScreen();
  expect(speaker.player.sounding).toBe(true);
});

const audible = () => speaker.heard.filter(({ volume }) => volume > 0);

test('locked, the next lesson starts at its own place, and the player is never paused', async () => {
  const { playback, progress, catalog } = await launchApp('/lesson/l1?t=597');
  await act(() => progress.savePosition(catalog.current.lesson('l2'), 1000, { heard: true }));
  await setAppState('background');
  const pause = jest.spyOn(speaker.player, 'pause');
  await listen(6);
  expect(pause).not.toHaveBeenCalled();
  expect(playback.state.get()).toMatchObject({ lessonId: 'l2', playing: true });
  expect(audible().find(({ uri }) => uri.endsWith('l2.mp3'))).toMatchObject({ fromSec: 997 });
});

test('a slip past the end is undone from the pill, and an unmeasured waveform takes none', async () => {
  const { records } = await launchApp('/lesson/l1?t=200');
  act(() => fireGestureHandler(getByGestureTestId('waveform-tap'), [{ state: State.END, x: 90 }]));
  await listen(1);
  text('position').toHaveTextContent('3:21');

  await scrubTo(700);
  await listen(3);
  text('undo-seek').toHaveTextContent(/3:21 من «1. مقدمة الكتاب»/);
  text('time-left').toHaveTextContent(/المتبقي/);
  await tap('undo-seek');
  text('position').toHaveTextContent('3:21');
  expect(records.progress.find('l1').completed).toBe(false);
  expect(records.days.find('2027-01-06').lessonsCompleted).toBe(0);
});

test("in a fade, the lock screen's seek cancels the timer, and after its pause Home offers the start", async () => {
  const { records } = await launchApp('/lesson/l1?t=100');
  await tap('night-open');
  await tap('sleep-end');
  await setAppState('background');
  await listen(250, 5000);
  expect(speaker.player.volume).toBeLessThan(0.9);
  await outside((player) => player.pressOnLockScreen({ seekTo: 335 }));
  await listen(1);
  expect([speaker.player.volume, screen.queryByTestId('sleep-remaining')]).toEqual([1, null]);

  await tap('night-open');
  await tap('sleep-end');
  await listen(220, 5000);
  await outside((player) => player.pressOnLockScreen('pause'));
  expect([speaker.player.sounding, records.progress.find('l1').completed]).toEqual([false, true]);

  jest.setSystemTime(Date.now() + 8 * 3600_000);
  await setAppState('active');
  await tapLabel('صغّر المشغّل');
  text('continue-listening').toHaveTextContent(/من حيث خفت الصوت.*5:(3[6-9]|4[01]) من 10:00/);
  await tap('continue-listening');
  await listen(1);
  expect(speaker.heard.at(-1)).toMatchObject({ toSec: expect.closeTo(340, -1), volume: 1 });
  expect(records.progress.find('l1').completed).toBe(false);
});

test('a call, or unplugged headphones, pause the lesson with its place saved', async () => {
  const { records } = await launchApp('/lesson/l1?t=100');
  await tap('speed');
  await listen(4);
  await outside((player) => Object.assign(player, { inCall: true }).interrupt());
  await listen(60, 5000);
  await pass(10_000);
  expect(speaker.player.sounding).toBe(false);
  expect(records.progress.find('l1').positionSec).toBe(105);
  expect(records.days.find('2027-01-06').listenSec).toBeCloseTo(4, 0);
  if (Platform.OS === 'ios') await tap('play-toggle');
  expect(screen.getByTestId('play-toggle')).toHaveAccessibleName('تشغيل');

  await outside((player) => player.resumeAfterCall());
  await listen(1);
  expect(speaker.heard.at(-1).toSec).toBe(106.25);
  expect(screen.queryByTestId('undo-seek')).toBeNull();
});

test('locked, a stream that dies between Wi-Fi and cellular carries on from its second', async () => {
  await launchApp('/lesson/l1?t=239');
  await listen(1);
  await setAppState('background');
  await setNetwork('CELLULAR');
  await outside((player) => player.loseSource());
  await listen(0.5);
  expect(speaker.heard.at(-1)).toMatchObject({ fromSec: expect.closeTo(240, 0), volume: 1 });
  expect(screen.queryByTestId('playback-interrupted')).toBeNull();
});

test('a linked passage repeats while locked, within half a second, with a silence to recite in', async () => {
  const { records } = await launchApp('/lesson/l1?t=560.4&end=567.3');
  for (let taps = 0; taps < 4; taps++) await tap('speed');
  await tap('passage-silence');
  await tap('passage-repeat');
  await setAppState('background');
  const pause = jest.spyOn(speaker.player, 'pause');
  await listen(15, speaker.player.options.updateInterval);
  const turns = speaker.heard.filter(({ toSec }, i, all) => all[i + 1]?.fromSec < toSec);
  expect(turns.map(({ volume }) => volume)).toEqual([1, 0, 1, 0]);
  for (const { toSec } of turns) expect(Math.abs(toSec - 567.3)).toBeLessThan(0.5);
  expect(Math.min(...speaker.heard.map(({ fromSec }) => fromSec))).toBe(560.4);
  expect(pause).not.toHaveBeenCalled();
  expect([records.progress.find('l1'), records.listening.get().lessonId]).toEqual([
    undefined,
    null,
  ]);
});

test('holding marks ten seconds back; the notebook plays the marks, and returns to the place', async () => {
  const { records, playback } = await launchApp('/lesson/l1?t=100');
  fireEvent(screen.getByTestId('bookmark-add'), 'longPress');
  await tap('next-lesson');
  await listen(30, 5000);
  await tap('night-open');
  await tap('night-bookmark');
  expect(screen.queryByTestId('bookmark-note')).toBeNull();
  expect(records.bookmarks.get().values()).toMatchObject([{ timeSec: 90 }, { timeSec: 20 }]);
  act(() => playback.pause());

  await launchApp('/notebook');
  await tapLabel('استمع إلى فوائدي');
  await setAppState('background');
  speaker.heard = [];
  await listen(50, 2500);
  const starts = audible().filter(({ uri }, i, all) => uri !== all[i - 1]?.uri);
  expect(starts.map(({ fromSec }) => fromSec).sort()).toEqual([20, 90]);
  await setAppState('active');
  await tap('previous-passage');
  await tapLabel('رجوع');
  text('mini-player').toHaveTextContent(/حقيقة التوكل0:27 من 45:10/);
  expect(speaker.player.sounding).toBe(false);
});

test('Home agrees with the mini player, offline too, and still offers a lesson that was closed', async () => {
  await launchApp('/lesson/l1?t=272');
  await launchApp();
  text('continue-listening').toHaveTextContent(/4:29 من 10:00/);
  text('mini-player').toHaveTextContent(/4:29 من 10:00.*15/);
  await tap('play-toggle');
  await setNetwork('NONE');
  text('continue-listening').not.toHaveTextContent(/يتطلب اتصالًا/);
  await setNetwork('WIFI');
  await tap('mini-close');
  expect([screen.queryByTestId('mini-player'), speaker.player.sounding]).toEqual([null, false]);
  text('continue-listening').toHaveTextContent(/مقدمة الكتاب.*4:32 من 10:00/);
});

test('the player and the lock screen name the teacher and the series, with its cover', async () => {
  const [section] = phone.server.catalog.sections;
  phone.server.publish({
    sections: [{ ...section, teacher: 'الشارح', coverUrl: '/media/s1.jpg' }],
  });
  await launchApp('/lesson/l1');
  text('player-series').toHaveTextContent('كتاب التوكل · الشارح');
  expect(speaker.player.lockScreen.metadata).toMatchObject({
    artist: 'الشارح',
    albumTitle: 'كتاب التوكل',
    artworkUrl: expect.stringMatching('s1.jpg'),
  });
});
