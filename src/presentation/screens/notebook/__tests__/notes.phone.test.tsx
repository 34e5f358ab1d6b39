import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { readFileSync } from 'node:fs';
import { DeviceEventEmitter, Modal, Platform, Share } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { asyncStorageDisk } from '@test/phone/__mocks__/@react-native-async-storage/async-storage';
import { speaker } from '@test/phone/__mocks__/expo-audio';
import { picker } from '@test/phone/__mocks__/expo-document-picker';
import { Directory, File, phoneFiles, phoneMedia } from '@test/phone/__mocks__/expo-file-system';
import { impactAsync } from '@test/phone/__mocks__/expo-haptics';
import { scheduledNotifications } from '@test/phone/__mocks__/expo-notifications';
import { printJobs } from '@test/phone/__mocks__/expo-print';
import { sharedFiles } from '@test/phone/__mocks__/expo-sharing';
import { launchApp, pass, tap, tapLabel, type } from '@test/phone/app';
import { phone } from '@test/phone/phone';
import { aLesson } from '@test/support/catalogFixture';

const BACKUP = readFileSync('src/domain/backup/__tests__/fixtures/backup-v1.json', 'utf8');

const rows = () => screen.queryAllByTestId('bookmark-row');
const filesUnder = (folder: string) =>
  [...phoneFiles].filter(([uri, content]) => content && uri.startsWith(folder)).map(([uri]) => uri);

async function listen(sec: number) {
  for (let half = 0; half < sec * 2; half++) {
    await pass(500);
    await act(async () => speaker.player.tick());
  }
}

async function restore(content: string) {
  picker.content = content;
  await tap('backup-restore');
  await pass(50);
}

test('a note typed in the player survives a kill with its sheet open, and is edited from the list', async () => {
  await launchApp('/lesson/l1?t=272');
  await tap('bookmark-add');
  expect(impactAsync).toHaveBeenCalled();
  const blockingWrite = jest.spyOn(File.prototype, 'write');
  await type('bookmark-note', 'بَّ'.repeat(205));
  expect(screen.getByText('200 من 200')).toBeOnTheScreen();
  expect(blockingWrite).not.toHaveBeenCalled();
  expect([...phoneFiles.values()].join()).toContain('بَّ'.repeat(200));
  await type('bookmark-note', `بَّت${'بَّ'.repeat(199)}`);
  expect(screen.getByTestId('bookmark-note').props.selection).toEqual({ start: 3, end: 3 });

  await launchApp('/lesson/l1');
  await tap('bookmarks-open');
  expect(rows()).toHaveLength(1);
  await tap('bookmark-edit');
  // iOS shows a second sheet only inside the first.
  const [list] = screen.UNSAFE_getAllByType(Modal);
  expect(within(list).getByTestId('bookmark-note').props.value).toBe('بَّ'.repeat(200));
  await tap('bookmark-nudge-back-5');
  await tap('bookmark-delete');
  expect(rows()).toHaveLength(0);
  await tap('toast-action');
  expect(rows()[0]).toHaveTextContent(/4:27بَّ/);
});

test('a mark becomes a passage that settles on pauses, and is heard and shared without moving the place', async () => {
  const lesson = phone.server.catalog.lessons.find(({ id }) => id === 'l1');
  phone.server.publish({
    lessons: [aLesson('l1', { ...lesson, soundUrl: '/media/l1-sound.json' })],
  });
  // Pauses of 0.4 s, at 4:31, 4:51.4 and 5:01.8.
  phoneMedia.serve('/media/l1-sound.json', {
    v: 1,
    peaks: '',
    runs: [13_550, 20, 1000, 20, 500, 20],
  });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { records, playback } = await launchApp('/lesson/l1?t=272');
  const stored = () => records.bookmarks.get().values()[0];
  await tap('bookmark-add');
  await tap('bookmark-kind-evidence');
  await tap('passage-edit');
  await pass(50);
  expect(stored()).toMatchObject({ timeSec: 271.2, endSec: 291.6, kind: 'evidence' });

  fireEvent(screen.getByTestId('passage-close-up', { includeHiddenElements: true }), 'layout', {
    nativeEvent: { layout: { width: 367 } },
  });
  await pass();
  const dragged = { x: 375, translationX: 90 };
  act(() =>
    fireGestureHandler(getByGestureTestId('passage-drag'), [
      { state: State.ACTIVE, ...dragged },
      { state: State.END, ...dragged },
    ]),
  );
  await pass(50);
  expect(stored()).toMatchObject({ timeSec: 271.2, endSec: 302 });
  await tap('passage-share');
  expect(share.mock.lastCall[0].message).toMatch(/\/lesson\/l1\?t=271\.2&end=302$/);

  await tap('passage-listen');
  await listen(5);
  expect(playback.positionSec()).toBeGreaterThan(275);
  expect(records.progress.find('l1').positionSec).toBe(272);
  await tap('passage-remove');
  expect(stored()).toMatchObject({ timeSec: 271, endSec: undefined });
  // The lesson plays on, from 3 s before its place as any resume does.
  expect(playback.state.get().playing).toBe(true);
  expect(playback.positionSec()).toBeCloseTo(269, 0);
  await tap('toast-action');
  expect(stored()).toMatchObject({ timeSec: 271.2, endSec: 302 });
});

test("a series' notes are filtered, brought back from the deleted, and printed with their lines", async () => {
  const { bookmarks } = await launchApp('/notebook?sectionId=s1');
  await act(async () => {
    const area = [{ x: 0.1, y: 0.2, width: 0.8, height: 0.05 }];
    const lines = bookmarks.add({ page: { bookId: 'b1', page: 12, area } });
    await bookmarks.setNote(lines.id, '<img src=x> & حاشية');
    for (const lessonId of ['l1', 'l4']) bookmarks.add({ moment: { lessonId, timeSec: 10 } });
    bookmarks.remove(lines.id);
  });
  await pass(50);
  expect(rows()).toHaveLength(1);
  await tap('notebook-deleted');
  await tap('deleted-restore');
  expect(screen.getByTestId('page-lines')).toBeOnTheScreen();
  await tap('notebook-unwritten');
  expect(rows()).toHaveLength(1);
  await tap('notebook-unwritten');

  const font = { localUri: 'file:///app/cache/amiri.ttf' };
  phoneFiles.set(font.localUri, Buffer.from('font'));
  jest.spyOn(Asset, 'fromModule').mockReturnValueOnce({ downloadAsync: async () => font } as Asset);
  await tap('notebook-booklet');
  await tap('booklet-share');
  await pass(50);
  expect(printJobs).toMatchObject([{ width: 595, height: 842 }]);
  const [{ html }] = printJobs;
  expect(html).toContain('&lt;img src=x&gt; &amp; حاشية');
  expect(html).toContain(`data:image/webp;base64,${btoa('RIFF....WEBP')}`);
  expect(html).toContain(`base64,${btoa('font')}`);
  expect(html).not.toContain('/lesson/l4');
  expect(sharedFiles[0].name).toBe('فوائد من كتاب التوكل.pdf');
});

test("the next morning, the reader's mini player marks the page and only offers last night's moment", async () => {
  await launchApp('/lesson/l1?t=272');
  await listen(6);
  const { records } = await launchApp('/read/b1?page=9');
  await tap('mini-bookmark');
  expect(records.bookmarks.get().values()).toMatchObject([{ page: 9, lessonId: null }]);
  await tap('bookmark-link');
  expect(records.bookmarks.get().values()).toMatchObject([{ page: 9, lessonId: 'l1' }]);

  const notebook = await launchApp('/notebook');
  await tap('notebook-listen');
  const [{ id, timeSec }] = records.bookmarks.get().values();
  expect(notebook.playback.revision.state.get().passages).toMatchObject([
    { markId: id, timeSec, endSec: timeSec + 45 },
  ]);
});

test('a row that is measured only after typing has filtered it out breaks nothing', async () => {
  await launchApp('/glossary');
  let cell = screen.getByTestId('term-w2');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;
  await type('glossary-search', 'لا وجود له');
  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 60 } } })).not.toThrow();
});

test('acceptance 11: a term typed without harakat is found, and its lesson opens the player', async () => {
  await launchApp('/glossary');
  await type('glossary-search', 'توكل');
  expect(screen.queryByTestId('term-w2')).toBeNull();
  expect(screen.getByTestId('term-w1')).toHaveTextContent(/التَّوَكُّل/);
  await tap('term-w1');
  await tap('lesson-l1');
  await listen(1);
  expect(screen.getByTestId('waveform')).toBeOnTheScreen();
  expect(speaker.heard.at(-1).uri).toContain('l1.mp3');
});

if (Platform.OS === 'android') {
  test("a search's results end above the keyboard", async () => {
    await launchApp('/glossary');
    const frame = screen.getByTestId('above-keyboard');
    const layout = { x: 0, y: 0, width: 360, height: 640 };
    fireEvent(frame, 'layout', { nativeEvent: { layout }, persist() {} });
    const endCoordinates = { screenX: 0, screenY: 400, width: 360, height: 240 };
    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
    await pass(50);
    expect(frame).toHaveStyle({ paddingBottom: 240 });
  });
}

test('a backup is saved beside an earlier one, and brings the notebook to a new phone', async () => {
  await launchApp('/settings/backup');
  await restore(BACKUP.slice(0, 500));
  expect(screen.getByTestId('restore-outcome')).toHaveTextContent(/تالفة أو ناقصة/);
  await restore(BACKUP);
  await tap('backup-save');
  await tap('backup-save');
  Directory.picked = undefined;
  await tap('backup-save');
  expect(screen.getByTestId('toast')).toHaveTextContent('حُفظ الملف');
  const saved = filesUnder('file:///picked');
  expect(saved).toEqual([
    'file:///picked/durus-backup-2027-01-06.json',
    'file:///picked/durus-backup-2027-01-06 (2).json',
  ]);

  const text = phoneFiles.get(saved[1]).toString();
  phone.reset();
  phone.server.publish({ removed: [{ kind: 'lesson', id: 'l2' }] });
  await launchApp('/settings/backup');
  await restore(text);
  expect(screen.getByTestId('restore-outcome')).toHaveTextContent(/3 علامات/);
  expect(scheduledNotifications().length).toBeGreaterThan(7);

  await launchApp('/notebook');
  await type('notebook-search', 'التوكل لغه');
  expect(screen.getByText(/حقيقة التوكل/)).toBeOnTheScreen();
  expect(screen.getByTestId('bookmark-row')).toHaveTextContent(/4:32.*أُزيل هذا الدرس/);
  await tap('notebook-share');
  expect(sharedFiles[0].content.toString()).toContain('/lesson/l2?t=272');
});

test('acceptance 12: erasing leaves no record, file, sound or notification, and none comes back', async () => {
  const { downloads, playback, records } = await launchApp('/settings/backup');
  await restore(BACKUP);
  await tap('backup-share');
  await act(() => downloads.add('lesson', ['l1']));
  await act(async () => playback.play('l2'));
  await listen(4);
  expect(speaker.heard).not.toEqual([]);
  expect(records.downloads.find('l1').state).toBe('done');
  expect(scheduledNotifications()).not.toEqual([]);
  await tapLabel('رجوع');
  fireEvent.press(screen.getByTestId('tab-settings'));
  await pass(50);

  asyncStorageDisk.failWrites = true;
  await tap('erase-all');
  await tap('confirm');
  expect(screen.getByText(/تعذّر مسح/)).toBeOnTheScreen();
  asyncStorageDisk.failWrites = false;
  await tap('confirm');
  expect(screen.getByTestId('toast')).toHaveTextContent('مُسحت كل بياناتك');

  speaker.heard = [];
  await listen(4);
  await pass(70_000);
  await launchApp();
  expect(speaker.heard).toEqual([]);
  expect([...asyncStorageDisk.values.keys()].filter((key) => /^learner/.test(key))).toEqual([]);
  expect(filesUnder('file:///app')).toEqual([]);
  expect(scheduledNotifications()).toEqual([]);
});
