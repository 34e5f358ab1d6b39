import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';

import { asyncStorageDisk } from '@test/phone/__mocks__/@react-native-async-storage/async-storage';
import { speaker } from '@test/phone/__mocks__/expo-audio';
import { picker } from '@test/phone/__mocks__/expo-document-picker';
import { Directory, phoneFiles } from '@test/phone/__mocks__/expo-file-system';
import { impactAsync } from '@test/phone/__mocks__/expo-haptics';
import { scheduledNotifications } from '@test/phone/__mocks__/expo-notifications';
import { sharedFiles } from '@test/phone/__mocks__/expo-sharing';
import { launchApp, pass, tap, tapLabel, type } from '@test/phone/app';
import { phone } from '@test/phone/phone';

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
  await type('bookmark-note', 'بَّ'.repeat(205));
  expect(screen.getByText('200 من 200')).toBeOnTheScreen();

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
