import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { asyncStorageDisk } from '@test/phone/__mocks__/@react-native-async-storage/async-storage';
import { picker } from '@test/phone/__mocks__/expo-document-picker';
import { Directory, Paths, phoneFiles, phoneMedia } from '@test/phone/__mocks__/expo-file-system';
import { scheduledNotifications } from '@test/phone/__mocks__/expo-notifications';
import { sharedFiles, shareSheet } from '@test/phone/__mocks__/expo-sharing';
import { launchApp, pass, setNetwork, tap, tapLabel, type } from '@test/phone/app';

const toast = () => screen.queryByTestId('toast');
const filesUnder = (folder: string) =>
  [...phoneFiles].filter(([uri, content]) => content && uri.startsWith(folder)).map(([uri]) => uri);

async function writeANote() {
  await launchApp('/lesson/l1?t=272');
  await tap('bookmark-add');
  await type('bookmark-note', 'حقيقة التوكل');
  await tap('bookmark-save');
}

test('the folder picker: cancelled says nothing, a failure leaves no file, and done saves', async () => {
  await launchApp('/settings/backup');
  Directory.picked = undefined;
  await tap('backup-save');
  expect(toast()).toBeNull();

  Directory.picked = new Error('No app can pick a folder');
  await tap('backup-save');
  expect(toast()).toHaveTextContent(/تعذّر إخراج الملف/);
  await pass(15_000);

  Directory.picked = 'file:///picked';
  Paths.availableDiskSpace = 10;
  await tap('backup-save');
  expect(toast()).toHaveTextContent(/تعذّر إخراج الملف/);
  expect(filesUnder('file:///picked')).toEqual([]);

  Paths.availableDiskSpace = 10e9;
  await tap('backup-save');
  expect(toast()).toHaveTextContent('حُفظ الملف');
  expect(filesUnder('file:///picked')).toHaveLength(1);
});

test('the share sheet: opens once, claims nothing when dismissed, and tells of a failure', async () => {
  await launchApp('/settings/backup');
  shareSheet.staysOpen = true;
  await tap('backup-share');
  await tap('backup-share');
  shareSheet.dismiss();
  await pass(50);
  expect([sharedFiles.length, toast()]).toEqual([1, null]);

  Object.assign(shareSheet, { staysOpen: false, failure: new Error('No app can share it') });
  await tap('backup-share');
  expect(toast()).toHaveTextContent(/تعذّر إخراج الملف/);

  shareSheet.failure = undefined;
  await tap('backup-share');
  expect(sharedFiles[1]).toMatchObject({ name: 'durus-backup-2027-01-06.json' });
});

test('the file picker: cancelled says nothing, a failure says so, and done restores', async () => {
  await writeANote();
  await launchApp('/settings/backup');
  await tap('backup-share');
  await tapLabel('رجوع');
  await tap('tab-settings');
  await tap('erase-all');
  await tap('confirm');

  await launchApp('/settings/backup');
  await tap('backup-restore');
  expect(screen.queryByTestId('restore-outcome')).toBeNull();
  picker.content = new Error('Failed to read the selected document');
  await tap('backup-restore');
  expect(screen.getByTestId('restore-outcome')).toHaveTextContent(/تعذّرت القراءة/);

  picker.content = sharedFiles[0].content;
  await tap('backup-restore');
  await pass(50);
  expect(screen.getByTestId('restore-outcome')).toHaveTextContent(/تمّت الاستعادة/);
  await launchApp('/notebook');
  expect(screen.getByTestId('bookmark-row')).toHaveTextContent(/4:32.*حقيقة التوكل/);
});

test('after the system wipes the store, notes, places and reminders come back, twice over', async () => {
  await writeANote();
  await launchApp('/settings/fajr');
  await tap('fajr-switch');
  for (let wipe = 0; wipe < 2; wipe++) {
    asyncStorageDisk.values.clear();
    await launchApp();
    expect(screen.getByTestId('continue-listening')).toHaveTextContent(/4:\d\d من 10:00/);
    expect(screen.getByTestId('next-reminder')).toHaveTextContent(/الفجر 05:00/);
    await launchApp('/notebook');
    expect(screen.getByTestId('bookmark-row')).toHaveTextContent(/4:32.*حقيقة التوكل/);
  }
});

test('erasing takes books, half a download, cached pages and alarms, and the mirror too', async () => {
  const clearPictures = jest.spyOn(Image, 'clearDiskCache');
  await writeANote();
  const finish = phoneMedia.hold('/media/l2.mp3');
  const { downloads, reminders } = await launchApp('/settings');
  await act(async () => {
    await Promise.all([downloads.add('book', ['b3']), downloads.add('lesson', ['l2'])]);
    await reminders.setEnabled('fajr', true);
    await reminders.tryAlarm();
  });
  await setNetwork('CELLULAR');
  expect(filesUnder('file:///app/documents/media/b3-pages')).toHaveLength(4);
  expect(scheduledNotifications()).toHaveLength(8);

  await tap('erase-all');
  await tap('confirm');
  finish();
  await setNetwork('WIFI');
  expect(toast()).toHaveTextContent('مُسحت كل بياناتك');
  expect([filesUnder('file:///app'), scheduledNotifications()]).toEqual([[], []]);
  expect(clearPictures).toHaveBeenCalled();

  asyncStorageDisk.values.clear();
  await launchApp('/tracks/t1');
  await tap('download-l2');
  expect(phoneMedia.resumedAt).toEqual([]);
  await launchApp('/notebook');
  expect(screen.queryByTestId('bookmark-row')).toBeNull();
});
