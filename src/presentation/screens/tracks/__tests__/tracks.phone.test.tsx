import { act, fireEvent, screen } from '@testing-library/react-native';

import { launchApp, pass, tap } from '@test/phone/app';
import { phone } from '@test/phone/phone';
import { aCatalog, aLesson } from '@test/support/catalogFixture';

test('a long press marks a lesson, which raises the track, lasts, and can be undone', async () => {
  await launchApp('/tracks/t1');
  fireEvent(screen.getByTestId('lesson-l2'), 'longPress');
  await pass();
  expect(screen.getByTestId('lesson-l2')).toHaveTextContent(/2حقيقة التوكل45:10 · مكتمل/);

  await launchApp('/tracks/t1');
  expect(screen.getByTestId('track-percent')).toHaveTextContent(/33%/);
  await tap('fold-s1');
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
  expect(screen.getByTestId('lesson-n200')).toHaveTextContent(/^201.*قيد الاستماع/);
  expect(screen.queryByTestId('lesson-n0')).toBeNull();
});

test('a link to a track that is gone leads home', async () => {
  await launchApp('/tracks/gone');
  fireEvent.press(screen.getByText('إلى الرئيسية'));
  await pass();
  expect(screen.getByTestId('continue-listening')).toHaveTextContent(/مقدمة الكتاب/);
});

const text = (testID: string) => expect(screen.getByTestId(testID));

test('a track shows the lessons of its current series, and unfolds the others', async () => {
  await launchApp('/tracks/t1');
  expect(screen.queryByTestId('lesson-l3')).toBeNull();
  await tap('fold-s2');
  text('lesson-l3').toHaveTextContent(/المجلس الأول/);
  await tap('fold-s2');
  await tap('mark-l1');
  await tap('mark-l2');
  await tap('fold-s1');
  expect(screen.queryByTestId('lesson-l1')).toBeNull();
  await tap('section-s1');
  text('section-progress').toHaveTextContent('2 من درسين');
});

test('someone who joins a series midway completes what came before, and can undo it', async () => {
  const lessons = [1, 2, 3, 4].map((n) => aLesson(`n${n}`, { order: n, title: `الدرس ${n}` }));
  phone.server.catalog = aCatalog({ lessons });
  phone.server.catalog.sections[0].teacher = 'اسم الشارح';
  const { progress } = await launchApp('/sections/s1');
  expect(screen.getByText('اسم الشارح')).toBeOnTheScreen();
  await tap('catch-up');
  await tap('reached-n3');
  text('section-progress').toHaveTextContent('2 من 4 دروس');
  text('section-continue').toHaveTextContent(/ابدأ الدرس 3$/);
  await tap('toast-action');
  text('section-progress').toHaveTextContent('4 دروس');

  await act(() => progress.savePosition(lessons[3], 30, { heard: true }));
  await tap('catch-up');
  text('section-progress').toHaveTextContent('3 من 4 دروس');
  text('section-continue').toHaveTextContent(/تابع الدرس 4$/);
});

test('Home keeps every series in progress, and marks what was published since', async () => {
  phone.server.catalog.sections[2].ongoing = true;
  const { progress, catalog } = await launchApp();
  text('hijri-date').toHaveTextContent('28رجب');
  const lesson = (id: string) => catalog.current.lesson(id);
  await act(() => progress.savePosition(lesson('l2'), 900, { heard: true }));
  await act(() => ['l3', 'l4'].forEach((id) => progress.toggleCompleted(lesson(id))));
  await pass(1000);
  await act(() => progress.savePosition(lesson('l5'), 6, { heard: true }));
  text('section-s1').toHaveTextContent(/2\. حقيقة التوكل/);
  text('section-s3').toHaveTextContent(/وبقيتها تأتي/);
  expect(screen.queryByTestId('section-s2')).toBeNull();

  phone.server.publish({ lessons: [aLesson('n1', { sectionId: 's3', order: 2 })] });
  const { playback } = await launchApp();
  text('section-s3').toHaveTextContent(/جديد: درس واحد/);
  await tap('series-continue-s1');
  await pass(500);
  expect([playback.state.get().lessonId, playback.positionSec() >= 897]).toEqual(['l2', true]);
  await launchApp('/sections/s3');
  text('lesson-n1').toHaveTextContent(/جديد/);
  text('lesson-l4').not.toHaveTextContent(/جديد/);
});
