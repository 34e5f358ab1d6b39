import { act, fireEvent, screen } from '@testing-library/react-native';

import { speaker } from '@test/phone/__mocks__/expo-audio';
import { Paths, phoneFiles, phoneMedia } from '@test/phone/__mocks__/expo-file-system';
import { videoPlayers } from '@test/phone/__mocks__/expo-video';
import { launchApp, pass, setAppState, setNetwork, tap, tapLabel, type } from '@test/phone/app';
import { phone } from '@test/phone/phone';
import { aBook, aCatalog, aLesson } from '@test/support/catalogFixture';

import * as rows from '../../../components/common/layout/Row';

const FOLDER = 'file:///app/documents/media/';
const files = () =>
  [...phoneFiles.keys()]
    .filter((uri) => uri.startsWith(FOLDER))
    .map((uri) => uri.slice(FOLDER.length))
    .filter((name) => !name.includes('/'))
    .sort();
const stateOf = (id: string) => screen.getByTestId(`download-${id}`).props.accessibilityLabel;

function expectSoundingNear(second: number) {
  expect(speaker.player.sounding).toBe(true);
  expect(speaker.player.currentTime).toBeCloseTo(second, -1);
}

test('acceptance 6: in airplane mode a downloaded lesson plays, and the rest require a connection', async () => {
  await launchApp('/tracks/t1');
  await tap('download-l1');
  expect(stateOf('l1')).toBe('منزَّل: مقدمة الكتاب');

  await setNetwork('NONE');
  await launchApp('/tracks/t1');
  expect(screen.getByTestId('lesson-l2')).toHaveTextContent(/يتطلب اتصالًا/);
  expect(screen.getByTestId('lesson-l2')).toBeDisabled();
  expect(screen.getByTestId('download-l2')).toBeDisabled();
  await tap('lesson-l1');
  await pass(500);
  await tap('skip-forward');
  await pass(500);
  expect(speaker.player.uri).toBe(`${FOLDER}l1.mp3`);
  expectSoundingNear(30);
});

test('a downloaded book opens and searches while the server is down', async () => {
  const pages = Array.from({ length: 120 }, (_, i) => ({
    layer: i === 6 ? 'حقيقة التوكل' : 'نص',
    ocr: '',
  }));
  phoneMedia.serve('/media/b1-text.json', { v: 1, ocr: false, pages });
  await launchApp('/library');
  await tap('download-b1');

  phone.server.fault = 'error';
  await launchApp('/library');
  expect(screen.getByTestId('book-b2')).toHaveTextContent(/يتطلب اتصالًا/);
  expect(JSON.stringify(screen.toJSON(), ['props', 'children', 'source', 'uri'])).toContain(
    `${FOLDER}b1-cover.webp`,
  );
  await tap('book-b1');
  const nativeEvent = { layout: { width: 390, height: 500 } };
  fireEvent(screen.getByTestId('reader-stage'), 'layout', { nativeEvent });
  await pass(500);
  const pictures = screen.getAllByTestId('page-picture', { includeHiddenElements: true });
  expect(JSON.stringify(pictures.map(({ props }) => props.source))).toContain(
    `${FOLDER}b1-pages/1.webp`,
  );
  await tap('reader-search');
  await type('reader-search-input', 'التوكل');
  await pass(500);
  expect(screen.getByTestId('search-hit')).toHaveTextContent(/7/);
});

test('a section shows its size, waits for Wi-Fi, goes now if asked, and outlives a kill', async () => {
  phone.network = 'CELLULAR';
  const small = { pages: 2, downloadBytes: 5000 };
  phone.server.publish({
    books: [aBook('b1', { ...small, sectionId: 's1' }), aBook('b3', { ...small, lessonId: 'l1' })],
  });
  const finish = phoneMedia.hold('/media/l2.mp3');
  await launchApp('/tracks/t1');
  expect(screen.getByTestId('section-download-s1')).toHaveTextContent(/نزّل الكل · 14 كيلوبايت/);
  await tap('section-download-s1');
  expect([stateOf('l1'), phoneMedia.asked]).toEqual(['ينتظر الواي فاي: مقدمة الكتاب', []]);
  await tap('toast-action');
  expect(stateOf('l2')).toMatch(/جارٍ التنزيل .25%/);

  await launchApp('/downloads');
  expect(screen.getByTestId('downloads-row-l2')).toHaveTextContent(/25%/);
  finish();
  await pass(50);
  expect(screen.getByTestId('downloads-total')).toHaveTextContent(/11 كيلوبايت4 ملفات/);
  expect(
    files()
      .filter((name) => /mp3|pdf|pages/.test(name))
      .join(' '),
  ).toBe('b1-pages b1.pdf b3-pages b3.pdf l1.mp3 l2.mp3');
});

test('a download stops when Wi-Fi gives way to cellular, and resumes from the same byte', async () => {
  const finish = phoneMedia.hold('/media/l1.mp3');
  await launchApp('/tracks/t1');
  await tap('download-l1');
  await setNetwork('CELLULAR');
  finish();
  await pass(50);
  expect([stateOf('l1'), phoneMedia.asked.length]).toEqual(['ينتظر الواي فاي: مقدمة الكتاب', 1]);

  await setNetwork('WIFI');
  expect(stateOf('l1')).toBe('منزَّل: مقدمة الكتاب');
  expect([phoneMedia.resumedAt, files()]).toEqual([[500], ['l1.mp3']]);
});

test('a download that breaks off in the background is queued again, and ends on return', async () => {
  const finish = phoneMedia.hold('/media/l1.mp3');
  phoneMedia.fail('/media/l1.mp3', 'cut');
  await launchApp('/tracks/t1');
  await tap('download-l1');
  await setAppState('background');
  finish();
  await pass(60_000);
  expect(stateOf('l1')).toBe('ينتظر دوره: مقدمة الكتاب');

  phoneMedia.fail('/media/l1.mp3');
  await setAppState('active');
  expect([stateOf('l1'), files()]).toEqual(['منزَّل: مقدمة الكتاب', ['l1.mp3']]);
});

test('a row opens its item, unless the publisher has withdrawn it', async () => {
  const { downloads, connection } = await launchApp('/downloads');
  await act(() => downloads.add('lesson', ['l1', 'l2']));
  phone.server.publish({ removed: [{ kind: 'lesson', id: 'l2' }] });
  await act(() => connection.check());
  await pass(50);
  expect(screen.getByTestId('downloads-row-l2')).toHaveTextContent(/سحبه الناشر/);
  expect(screen.getByTestId('downloads-row-l2')).not.toHaveTextContent(/منزَّل/);
  await tap('downloads-row-l1');
  await pass(500);
  expect(speaker.player).toMatchObject({ sounding: true, uri: `${FOLDER}l1.mp3` });
});

test('the Wi-Fi switch in Settings lets a waiting download go', async () => {
  phone.network = 'CELLULAR';
  const { downloads } = await launchApp('/settings');
  await act(() => downloads.add('lesson', ['l1']));
  expect(files()).toEqual([]);
  await tap('wifi-only');
  expect(files()).toEqual(['l1.mp3']);
});

test('a tick of progress redraws no row', async () => {
  const { downloads } = await launchApp('/tracks/t1');
  phoneMedia.hold('/media/l1.mp3');
  await tap('download-l1');
  const drawn = jest.spyOn(rows, 'Row');
  act(() => downloads.progress.patch({ l1: 60 }));
  expect(stateOf('l1')).toContain('60%');
  expect(drawn).not.toHaveBeenCalled();
  drawn.mockRestore();
});

test('each failure says its cause; retry, cancel and delete work', async () => {
  phoneMedia.fail('/media/l1.mp3', 'cut');
  phoneMedia.fail('/media/l2.mp3', 'error');
  phoneMedia.fail('/media/l3.mp3', 'captive-portal');
  const { downloads } = await launchApp('/downloads');
  expect(screen.getByText('لا تنزيلات بعد')).toBeTruthy();
  await act(() => downloads.add('lesson', ['l1', 'l2', 'l3']));
  await pass(15_000);
  expect(screen.getByTestId('downloads-row-l1')).toHaveTextContent(/انقطع الاتصال/);
  expect(screen.getByTestId('downloads-row-l2')).toHaveTextContent(/لم يرسل الخادم/);
  expect(screen.getByTestId('downloads-row-l3')).toHaveTextContent(/تسجيل الدخول/);

  for (const id of ['l1', 'l2', 'l3']) phoneMedia.fail(`/media/${id}.mp3`);
  phoneMedia.hold('/media/l1.mp3');
  await tap('retry');
  await tapLabel('ألغِ التنزيل: مقدمة الكتاب');
  expect(files()).toEqual(['l2.mp3', 'l3.mp3']);

  await tapLabel('احذف من الجهاز: حقيقة التوكل');
  await tap('confirm');
  expect(files()).toEqual(['l3.mp3']);
  phoneFiles.delete(`${FOLDER}l3.mp3`);
  await setAppState('active');
  expect(screen.getByTestId('downloads-row-l3')).toHaveTextContent(/لم يعد الملف على الجهاز/);
  await tapLabel('أعد المحاولة: المجلس الأول');
  expect(files()).toEqual(['l3.mp3']);
  await tapLabel('احذف الكل');
  await tap('confirm');
  expect(files()).toEqual([]);
});

test('under 200 MB of free space a download is refused with a message', async () => {
  Paths.availableDiskSpace = 199e6;
  await launchApp('/tracks/t1');
  await tap('download-l1');
  expect(screen.getByText(/المساحة لا تكفي/)).toBeTruthy();
  expect(phoneMedia.asked).toEqual([]);
});

test('a lesson whose file is replaced, then deleted, as it plays keeps its place and frees the space', async () => {
  const { downloads, playback, connection } = await launchApp('/tracks/t1');
  await tap('download-l1');
  await act(async () => playback.play('l1', { atSec: 272 }));
  await pass(500);
  phone.server.publish({ lessons: [aLesson('l1', { audioUrl: '/media/new.mp3' })] });
  await act(() => connection.check());
  await pass(500);
  await act(() => downloads.remove(['l1']));
  await pass(500);
  expectSoundingNear(272);
  expect([speaker.player.uri, files()]).toEqual([expect.stringMatching(/^http.*new.mp3/), []]);

  const again = await launchApp();
  expect(again.records.progress.find('l1').positionSec).toBeCloseTo(272, -1);
  expect(files()).toEqual([]);
});

describe('clips', () => {
  test('a clip pauses the lesson, and leaves its lock-screen controls working', async () => {
    const { playback } = await launchApp();
    await act(async () => playback.play('l1'));
    await pass(500);
    for (let visit = 0; visit < 2; visit++) {
      await tap('video-v1');
      expect([speaker.player.sounding, videoPlayers[0].playing]).toEqual([false, true]);
      await tapLabel('رجوع');
      await pass(500);
      expect(videoPlayers).toMatchObject([
        { playing: false, source: null, clearedLockScreen: false },
      ]);
    }
    speaker.mode = { interruptionMode: 'mixWithOthers' };
    await setAppState('background');
    await act(async () => speaker.player.pressOnLockScreen('play'));
    expect(speaker.mode).toMatchObject({ interruptionMode: 'doNotMix' });
    expect(speaker.player).toMatchObject({ sounding: true, activations: 1 });
  });

  test('a lesson started from a headset pauses the clip, and the clip pauses it again', async () => {
    const { playback } = await launchApp('/video/v1');
    await act(async () => playback.play('l1'));
    await pass(500);
    expect([speaker.player.sounding, videoPlayers[0].playing]).toEqual([true, false]);
    await act(async () => videoPlayers[0].play());
    expect([speaker.player.sounding, videoPlayers[0].playing]).toEqual([false, true]);
  });

  test('a clip needs a connection unless it was downloaded', async () => {
    await launchApp();
    await setNetwork('NONE');
    expect(screen.getByTestId('video-v1')).toHaveTextContent(/يتطلب اتصالًا/);
    await launchApp('/video/v1');
    expect(screen.getByText('يتطلب اتصالًا')).toBeTruthy();
    await setNetwork('WIFI');
    expect(videoPlayers[0].playing).toBe(true);
    await tap('download-v1');

    await setNetwork('NONE');
    await launchApp('/video/v1');
    expect(videoPlayers[0]).toMatchObject({ playing: true, source: `${FOLDER}v1.mp4` });
  });

  test('a clip whose server hangs says so, and can be tried again', async () => {
    await launchApp();
    phone.server.fault = 'slow';
    await tap('video-v1');
    await pass(10_000);
    expect(screen.getByText(/طال انتظار المقطع/)).toBeTruthy();
    phone.server.fault = undefined;
    await tap('retry');
    await pass(11_000);
    expect([videoPlayers[0].playing, screen.queryByTestId('retry')]).toEqual([true, null]);
  });

  test('Home shows no row where there are no clips', async () => {
    phone.server.catalog = aCatalog({ videos: [] });
    await launchApp();
    expect(screen.getByTestId('continue-listening')).toBeTruthy();
    expect(screen.queryByText('مقاطع قصيرة')).toBeNull();
  });
});
