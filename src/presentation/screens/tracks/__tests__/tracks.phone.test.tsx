import { act, fireEvent, screen } from '@testing-library/react-native';

import { launchApp, pass, tap } from '@test/phone/app';
import { phone } from '@test/phone/phone';
import { aCatalog, aLesson } from '@test/support/catalogFixture';

test('a long press marks a lesson, which raises the track, lasts, and can be undone', async () => {
  await launchApp('/tracks/t1');
  fireEvent(screen.getByTestId('lesson-l2'), 'longPress');
  await pass();
  expect(screen.getByTestId('lesson-l2')).toHaveTextContent(/2\. حقيقة التوكل45:10 · مكتمل/);

  await launchApp('/tracks/t1');
  expect(screen.getByTestId('track-percent')).toHaveTextContent(/33%/);
  await tap('mark-l2');
  expect(screen.getByTestId('track-percent')).toHaveTextContent(/\b0%/);
  await tap('toast-action');
  expect(screen.getByTestId('track-percent')).toHaveTextContent(/33%/);
});

test('a long track opens at the current lesson', async () => {
  const lessons = Array.from({ length: 300 }, (_, i) => aLesson(`n${i}`, { order: i + 1 }));
  phone.server.catalog = aCatalog({ lessons });
  const { progress } = await launchApp();
  await act(() => progress.savePosition(lessons[200], 30, { heard: true }));

  await launchApp('/tracks/t1');
  await pass(500);
  expect(screen.getByTestId('lesson-n200')).toHaveTextContent(/201\. .*قيد الاستماع/);
  expect(screen.queryByTestId('lesson-n0')).toBeNull();
});

test('a link to a track that is gone leads home', async () => {
  await launchApp('/tracks/gone');
  fireEvent.press(screen.getByText('إلى الرئيسية'));
  await pass();
  expect(screen.getByTestId('continue-listening')).toHaveTextContent(/مقدمة الكتاب/);
});
