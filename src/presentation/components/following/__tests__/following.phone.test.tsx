import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import savedMap from '@/domain/following/__tests__/fixtures/map-v1.json';
import savedWords from '@/domain/following/__tests__/fixtures/words-v1.json';
import { speaker } from '@test/phone/__mocks__/expo-audio';
import { phoneMedia } from '@test/phone/__mocks__/expo-file-system';
import { launchApp, pass, setNetwork, tap, tapLabel } from '@test/phone/app';
import { phone } from '@test/phone/phone';
import { aBook, aLesson } from '@test/support/catalogFixture';

const ANY = { includeHiddenElements: true };
const isFollowing = () => screen.getByTestId('follow-toggle').props.accessibilityState.checked;

// Pages 7 and 8 are read from 0:10 and 0:40, then explained from 1:10 and 5:00.
function publish(map = savedMap) {
  const files = { mapUrl: '/media/l1-map.json', wordsUrl: '/media/l1-words.json' };
  const pageRanges = [{ bookId: 'b1', first: 7, last: 8 }];
  phone.server.publish({ lessons: [aLesson('l1', { ...files, pageRanges, termIds: ['w1'] })] });
  phoneMedia.serve(files.mapUrl, map);
  phoneMedia.serve(files.wordsUrl, savedWords);
}

async function shownPage() {
  await pass(50);
  const nativeEvent = { layout: { width: 390, height: 500 } };
  fireEvent(screen.getByTestId('reader-stage'), 'layout', { nativeEvent });
  await pass(500);
  for (const picture of screen.queryAllByTestId('page-picture', ANY)) {
    fireEvent(picture, 'load', { nativeEvent: {} });
  }
  await pass(50);
  return Number(screen.getByTestId(/^page-drawn-/).props.testID.split('-')[2]);
}

async function listen(seconds: number) {
  await act(async () => {
    for (let tick = 0; tick < seconds * 2; tick++) speaker.player.tick();
  });
}

it('offline, turns with the teacher until a turn by hand, and keeps the own page', async () => {
  publish();
  const first = await launchApp('/read/b1?page=30');
  const catalog = first.catalog.current;
  void first.downloads.addItems([catalog.lesson('l1'), catalog.book('b1')]);
  for (let round = 0; round < 20; round++) await pass(200);
  await setNetwork('NONE');

  const { records } = await launchApp('/lesson/l1?t=36');
  await tap('following-hint');
  expect([await shownPage(), isFollowing()]).toEqual([7, true]);
  await listen(5);
  expect(await shownPage()).toBe(8);
  await listen(31);
  expect(await shownPage()).toBe(7);
  expect(screen.getByTestId('spoken-mark', ANY)).toBeTruthy();
  await tap('follow-toggle');
  expect(records.reading.find('b1').lastPage).toBe(30);

  await tap('follow-toggle');
  await tap('page-previous');
  await listen(2);
  expect([await shownPage(), isFollowing()]).toEqual([6, false]);
  await tap('follow-toggle');
  expect([await shownPage(), isFollowing()]).toEqual([7, true]);

  await launchApp('/lesson/l1');
  expect(screen.queryByTestId('following-hint')).toBeNull();
  await tap('words-tab');
  expect(screen.getAllByTestId('cue-row').length).toBeGreaterThan(0);
});

it('keeps buttons from moving under a second tap, as pages and words come and go', async () => {
  publish({ ...savedMap, turns: [{ second: 300, bookId: 'b1', page: 7 }] });
  phoneMedia.serve('/media/l1-words.json', { ...savedWords, cues: [] });
  await launchApp('/lesson/l1?t=20');
  await pass(500);
  const shields = () => screen.queryAllByTestId('tap-shield').length;
  const resting = shields();
  fireEvent.press(screen.getByTestId('next-lesson'));
  // The way back has a shield of its own.
  expect(shields()).toBe(resting + 2);

  await tap('previous-lesson');
  await tap('bookmark-add');
  await pass(500);
  expect(screen.getAllByTestId('spoken-there').at(-1)).toHaveTextContent('');
});

it('plays a page from where it is explained, with a way back, and follows into the next volume', async () => {
  const turns = [...savedMap.turns, { second: 305, bookId: 'b4', page: 2 }];
  publish({ ...savedMap, turns });
  phone.server.publish({ books: [aBook('b4', { sectionId: 's1', order: 4 })] });
  await launchApp('/lesson/l2?t=100');
  await listen(3);
  const { playback } = await launchApp('/read/b1?page=7');
  await shownPage();
  expect(screen.getByTestId('page-explained')).toHaveTextContent(/يُشرح هنا في الدرس 1/);
  await tap('page-explained');
  expect([playback.moment().lessonId, playback.moment().timeSec, isFollowing()]).toEqual([
    'l1',
    70,
    true,
  ]);

  act(() => playback.scrubTo(304));
  await listen(2);
  expect([await shownPage(), isFollowing()]).toEqual([2, true]);
  expect(screen.getByText('كتاب b4')).toBeOnTheScreen();
  await tap('player-open');
  expect(screen.getByTestId('page-now')).toHaveTextContent(/ج 2 ص 2/);
  await tap('undo-seek');
  expect(playback.moment().lessonId).toBe('l2');
});

it('plays from a chapter or a line, bookmarks a line, and opens a term', async () => {
  publish();
  const { playback, records } = await launchApp('/lesson/l1');
  await tap('chapters-tab');
  fireEvent.press(screen.getAllByTestId('chapter-row')[1]);
  await pass(50);
  expect(playback.moment().timeSec).toBe(70);
  expect(screen.getByTestId('chapter-now')).toHaveTextContent('شرح الباب');

  await tap('words-tab');
  await pass(50);
  await tapLabel('شغّل من 0:10');
  expect(playback.moment().timeSec).toBe(10);
  fireEvent(screen.getByText('ثم نقرأ الباب'), 'longPress');
  await pass(50);
  await tap('bookmark-save');
  expect([...records.bookmarks.get().values()]).toMatchObject([
    { lessonId: 'l1', timeSec: 10, page: null, note: '' },
  ]);
  fireEvent.press(screen.getByRole('link', { name: 'التوكل' }));
  await pass(50);
  expect(screen.getByText('تعريف التَّوَكُّل')).toBeOnTheScreen();
});

it('with no map, opens the book at the nearest bookmark, beside the lesson on a tablet', async () => {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, width: 1180, height: 820 } });
  const { bookmarks } = await launchApp('/lesson/l1?t=200');
  for (const [timeSec, page] of [
    [20, 3],
    [230, 12],
  ]) {
    act(
      () =>
        void bookmarks.add({ moment: { lessonId: 'l1', timeSec }, page: { bookId: 'b1', page } }),
    );
  }
  await tap('open-text');
  expect(await shownPage()).toBe(12);
  expect(screen.queryByTestId('follow-toggle')).toBeNull();
  expect(within(screen.getByTestId('lesson-pane')).getByTestId('play-toggle')).toBeOnTheScreen();
  act(() => Dimensions.set({ window }));
});
