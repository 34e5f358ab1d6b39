import { act, fireEvent, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { Linking, Platform } from 'react-native';

import { DateTimePickerAndroid } from '@test/phone/__mocks__/@react-native-community/datetimepicker';
import { phoneFiles } from '@test/phone/__mocks__/expo-file-system';
import { startActivityAsync } from '@test/phone/__mocks__/expo-intent-launcher';
import { phoneRegion } from '@test/phone/__mocks__/expo-localization';
import { locationService } from '@test/phone/__mocks__/expo-location';
import {
  heardAsleep,
  notificationCenter,
  scheduledNotifications,
} from '@test/phone/__mocks__/expo-notifications';
import { printJobs } from '@test/phone/__mocks__/expo-print';
import { sharedFiles } from '@test/phone/__mocks__/expo-sharing';
import { launchApp, pass, setAppState, tap, type } from '@test/phone/app';
import { phone } from '@test/phone/phone';
import { aCatalog, aLesson } from '@test/support/catalogFixture';
import { setTimeZone } from '@test/support/timeZone';

const get = (testID: string) => screen.getByTestId(testID);
const fireTimes = () => scheduledNotifications().map(({ trigger }) => new Date(trigger.date));

async function pickTime(hours: number, minutes: number) {
  const date = new Date(2025, 0, 15, hours, minutes);
  if (Platform.OS === 'ios') return fireEvent(get('time-picker'), 'valueChange', {}, date);
  await tap('time-picker');
  act(() => DateTimePickerAndroid.opened.onValueChange({}, date));
}

test('acceptance 1: a fresh install has three tracks at 0%, and Stats shows zeros', async () => {
  const { activity, progress, catalog } = await launchApp();
  await tap('tab-tracks');
  expect(screen.getAllByTestId(/^track-t/)).toHaveLength(3);
  for (const track of screen.getAllByTestId(/^track-t/)) expect(track).toHaveTextContent(/\b0%/);
  await tap('tab-stats');
  const figures = ['today', 'streak', 'longest', 'lessons', 'pages', 'share-t1'];
  for (const figure of figures) expect(get(`stats-${figure}`)).toHaveTextContent(/^\D*0\D*$/);
  expect(get('stats-streak')).toHaveTextContent(/0 يوم/);

  act(() => {
    activity.addListening(+new Date(2027, 0, 5, 23, 55), +new Date(2027, 0, 6, 0, 12));
    activity.addPage('b1', 3);
    progress.toggleCompleted(catalog.state.get().catalog.lesson('l1'));
  });
  await pass();
  [/^12$/, /يومان/, /يومان/, /1$/, /1$/, /33%/].forEach((shown, i) =>
    expect(get(`stats-${figures[i]}`)).toHaveTextContent(shown),
  );
  expect(screen.getByLabelText(/5 يناير 2027: 5 دقائق، 6 يناير 2027: 12 دقيقة/)).toBeTruthy();
});

test('acceptance 7: only at 100% is there a certificate; "A" is refused; Save makes a file', async () => {
  const lessons = Array.from({ length: 100 }, (_, i) => aLesson(`n${i}`, { order: i + 1 }));
  const [track] = aCatalog().tracks;
  phone.server.catalog = aCatalog({ lessons, tracks: [{ ...track, title: '<b>أ</b> & ب' }] });
  const { progress } = await launchApp('/tracks/t1/certificate');
  act(() => lessons.slice(0, 99).forEach((lesson) => progress.toggleCompleted(lesson)));
  await pass();
  expect(screen.queryByTestId('certificate-name')).toBeNull();

  await launchApp('/tracks/t1');
  await pass(500);
  expect(get('track-percent')).toHaveTextContent(/99%/);
  expect(screen.queryByTestId('issue-certificate')).toBeNull();
  await tap('mark-n99');
  await tap('issue-certificate');
  await type('certificate-name', 'A');
  await tap('certificate-issue');
  expect(get('certificate-error')).toHaveTextContent(/حرفين/);

  await type('certificate-name', 'عبد الله');
  await tap('certificate-issue');
  fireEvent(get('certificate-preview'), 'layout', { nativeEvent: { layout: { width: 358 } } });
  expect(get('certificate-preview')).toHaveTextContent(/عبد الله.*<b>أ<\/b> & ب.*T1-20270106-/);
  const font = { localUri: 'file:///app/cache/amiri.ttf' };
  phoneFiles.set(font.localUri, Buffer.from('font'));
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync: async () => font } as Asset);
  await tap('certificate-save');
  const pdfs = [...phoneFiles].filter(([uri]) => uri.endsWith('.pdf'));
  expect(pdfs.map(([uri, content]) => `${decodeURI(uri)} ${content}`)).toEqual([
    expect.stringMatching(/^file:\/\/\/picked\/شهادة T1-20270106-\w{4}\.pdf %PDF/),
  ]);
  expect(printJobs).toMatchObject([{ width: 842, height: 595 }]);
  expect(printJobs[0].html).toContain(`base64,${btoa('font')}`);
  expect(printJobs[0].html).toContain('&lt;b&gt;أ&lt;/b&gt; &amp; ب');

  const { storage } = await launchApp('/stats');
  await tap('certificate-row');
  await tap('certificate-share');
  expect(sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);

  phoneFiles.set('file:///app/cache/Print/cut-short.pdf', Buffer.from('%PDF'));
  await act(() => storage.erase());
  expect([...phoneFiles.keys()].filter((uri) => uri.includes('/Print'))).toEqual([]);
});

test('acceptance 9: Fajr on, manual 04:30 and +10 puts the next notification at 04:40', async () => {
  await launchApp('/settings/fajr');
  await tap('fajr-switch');
  await tap('fajr-time');
  await pickTime(4, 30);
  await tap('time-save');
  await tap('fajr-offset');
  await type('minutes-input', '١٠');
  await tap('minutes-save');
  expect(get('fajr-switch')).toHaveTextContent(/غدًا 04:40/);

  await launchApp();
  expect(get('next-reminder')).toHaveTextContent(/الفجر 04:40/);
  expect(fireTimes()).toEqual([7, 8, 9, 10, 11, 12, 13].map((d) => new Date(2027, 0, d, 4, 40)));
  expect(await notificationCenter.handler.handleNotification()).toMatchObject({
    shouldPlaySound: true,
  });
  const channel = notificationCenter.channels.get(scheduledNotifications()[0].trigger.channelId);
  const ALARM = 4;
  expect(channel?.audioAttributes.usage).toBe(Platform.OS === 'android' ? ALARM : undefined);
});

test('acceptance 10: with location denied, calculated Fajr gives a notice and manual mode', async () => {
  const { records } = await launchApp('/settings/fajr');
  locationService.granted = false;
  await tap('fajr-calculated');
  expect(get('location-notice')).toHaveTextContent(/يدويًا/);
  expect(get('fajr-manual')).toBeChecked();
  expect(records.fajr.get().mode).toBe('manual');

  locationService.granted = true;
  await tap('fajr-calculated');
  await tap('fajr-method');
  await tap('method-Egyptian');
  expect(screen.queryByTestId('location-notice')).toBeNull();
  expect(records.fajr.get()).toMatchObject({ mode: 'calculated', method: 'Egyptian', lat: 21.43 });
});

test('a refused reminder stays saved and says so, links to the settings, and works on return', async () => {
  notificationCenter.answer = 'denied';
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await launchApp();
  await tap('next-reminder');
  await tap('reminder-add');
  await pickTime(21, 15);
  for (const day of [0, 1, 2, 3, 4, 5, 6]) await tap(`weekday-${day}`);
  await tap('reminder-save');
  expect(screen.getByText('اختر يومًا واحدًا على الأقل.')).toBeTruthy();
  await tap('weekday-0');
  await tap('reminder-save');
  expect(get('reminder-row')).toHaveTextContent(/21:15 · الأحد · الإشعارات متوقفة/);
  expect(get('notifications-off')).toHaveTextContent(/الإشعارات متوقفة/);
  await tap('notifications-allow');
  expect(Platform.OS === 'ios' ? openSettings : startActivityAsync).toHaveBeenCalledTimes(1);

  notificationCenter.status = 'granted';
  await setAppState('active');
  expect(get('reminder-row')).not.toHaveTextContent(/متوقفة/);
  expect(fireTimes()).toEqual([new Date(2027, 0, 10, 21, 15)]);
});

test('with notifications denied, the Fajr switch shows that it is armed, and disarms', async () => {
  notificationCenter.answer = 'denied';
  await launchApp('/settings/fajr');
  await tap('fajr-switch');
  expect(get('fajr-switch')).toBeChecked();
  expect(get('fajr-switch')).toHaveTextContent(/لن يرنّ/);
  await tap('fajr-try');
  await tap('fajr-switch');
  notificationCenter.status = 'granted';
  await setAppState('active');
  expect([get('fajr-switch').props.accessibilityState.checked, fireTimes()]).toEqual([false, []]);
});

test('Fajr and its trial sound the alarm tone to a sleeper, and a study reminder does not', async () => {
  notificationCenter.channels.set('fajr-alarm-1', {});
  const { reminders } = await launchApp('/settings/fajr');
  expect(get('fajr-silence')).toHaveTextContent(
    Platform.OS === 'ios' ? /الصامت يكتمه/ : /قد يكتمه/,
  );
  await tap('fajr-try');
  await tap('fajr-try');
  await tap('fajr-switch');
  await act(() => reminders.saveStudy({ time: '20:00', weekdays: [3], label: '' }));
  const [trial, study, fajr] = scheduledNotifications();
  expect(trial.trigger.date - Date.now()).toBeCloseTo(10_000, -3);
  expect([trial, study, fajr].map(heardAsleep)).toEqual([
    'fajr_alarm.wav',
    undefined,
    'fajr_alarm.wav',
  ]);
  expect(notificationCenter.channels.has('fajr-alarm-1')).toBe(Platform.OS === 'ios');
});

test('a traveller’s reminders move with no restart, and calculated Fajr asks for the new place', async () => {
  phoneRegion.timeZone = 'Africa/Cairo';
  setTimeZone('Africa/Cairo');
  locationService.coords = { latitude: 30.04, longitude: 31.24 };
  const { reminders, records } = await launchApp();
  await act(async () => {
    await reminders.chooseCalculated();
    await reminders.setEnabled('fajr', true);
    await reminders.saveStudy({ time: '03:00', weekdays: [4], label: '' });
  });
  const first = () =>
    fireTimes()
      .slice(0, 2)
      .map((date) => date.toISOString().slice(11, 16));
  expect([records.fajr.get().method, first()]).toEqual(['Egyptian', ['01:00', '03:20']]);

  await setAppState('background');
  phoneRegion.timeZone = 'Asia/Riyadh';
  locationService.coords = { latitude: 21.43, longitude: 39.83 };
  await setAppState('active');
  expect(first()).toEqual(['00:00', '03:20']);
  expect(get('next-reminder')).toHaveTextContent(/03:00.*حدّث موقعك/);
  await tap('next-reminder');
  await tap('fajr-update');
  expect(screen.queryByTestId('fajr-travelled')).toBeNull();
  expect(get('fajr-switch')).toHaveTextContent(/غدًا 05:39/);
});

test('discarding an edited reminder closes both sheets, and going back closes only the question', async () => {
  const { records } = await launchApp('/settings/reminders');
  const pressBack = () => fireEvent(screen.UNSAFE_getByType('Modal' as never), 'requestClose');
  await tap('reminder-add');
  await type('reminder-label', 'ورد');
  pressBack();
  expect(screen.queryByTestId('reminder-save')).toBeNull();
  pressBack();
  expect(get('reminder-label')).toHaveDisplayValue('ورد');
  pressBack();
  await tap('confirm');
  expect([screen.UNSAFE_queryAllByType('Modal' as never), records.reminders.get().size]).toEqual([
    [],
    0,
  ]);
});

test('a certificate follows its track to a new id, is corrected from its name, and is deleted', async () => {
  const { progress, catalog, certificates, connection } = await launchApp('/stats');
  act(() => {
    progress.toggleCompleted(catalog.current.lesson('l4'));
    certificates.issue('t2', 'احمد');
  });
  const { tracks, sections } = phone.server.catalog;
  phone.server.publish({
    removed: [{ kind: 'track', id: 't2' }],
    tracks: [{ ...tracks[1], id: 'moved', title: 'التزكية' }],
    sections: [{ ...sections[2], trackId: 'moved' }],
  });
  await act(() => connection.check());
  await tap('certificate-row');
  await tap('certificate-reissue');
  expect(get('certificate-name')).toHaveDisplayValue('احمد');

  await tap('certificate-row');
  await tap('certificate-delete');
  await pass(500);
  expect(screen.queryByTestId('certificate-row')).toBeNull();
  await tap('toast-action');
  expect(get('certificate-row')).toHaveTextContent(/احمد/);
});
