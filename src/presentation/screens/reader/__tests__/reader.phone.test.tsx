import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { strings } from '@/core/strings';
import { clipboard } from '@test/phone/__mocks__/expo-clipboard';
import { phoneMedia } from '@test/phone/__mocks__/expo-file-system';
import { sharedFiles } from '@test/phone/__mocks__/expo-sharing';
import { pdfView } from '@test/phone/__mocks__/react-native-pdf';
import { CAPTURED } from '@test/phone/__mocks__/react-native-view-shot';
import { launchApp, pass, setAppState, setNetwork, tap, tapLabel } from '@test/phone/app';
import { phone } from '@test/phone/phone';
import { aBook } from '@test/support/catalogFixture';
import { aPageOfBoxes } from '@test/support/pageBoxes';

const ANY = { includeHiddenElements: true };
const PDF = '/media/b1.pdf';
const drawn = () => screen.queryAllByTestId(/^page-drawn-/).map(({ props }) => props.testID);
const pictures = () => screen.queryAllByTestId('page-picture', ANY);
const pictured = () =>
  pictures().map(({ props }) => Number(/(\d+)\.webp/.exec(props.source[0].uri)[1]));

async function picturesArrive() {
  for (const picture of pictures()) fireEvent(picture, 'load', { nativeEvent: {} });
  await pass(50);
}

async function layOut() {
  const nativeEvent = { layout: { width: 390, height: 500 } };
  fireEvent(screen.getByTestId('reader-stage'), 'layout', { nativeEvent });
  await pass(500);
}

async function open(path: string) {
  const services = await launchApp(path);
  await layOut();
  await picturesArrive();
  await picturesArrive();
  return { ...services, place: () => services.records.reading.find('b1') };
}

/** From its first event to its last. */
async function gesture(testID: string, first: object, ...rest: object[]) {
  const last = rest.at(-1) ?? first;
  const moves = [rest[0] ?? first, ...rest].map((event) => ({ ...event, state: State.ACTIVE }));
  const events = [{ ...first, state: State.BEGAN }, ...moves, { ...last, state: State.END }];
  act(() => fireGestureHandler(getByGestureTestId(testID), events));
  await pass(50);
}

const swipe = (from: number, to: number) =>
  gesture('page-drag', { x: from, y: 200 }, { x: to, y: 200, velocityX: 0, velocityY: 0 });

async function tapAt(x: number, times = 1) {
  for (let n = 0; n < times; n++) await gesture('page-tap', { x, y: 200 });
  await pass(400);
}

/** The zoom at which the current page is drawn. */
function zoom() {
  let view = screen.getByTestId(/^page-drawn-/);
  while (!StyleSheet.flatten(view.props.style)?.transform) view = view.parent;
  return StyleSheet.flatten(view.props.style).transform.at(-1).scale;
}

it('fetches only the pages near the one shown, swipes, and reopens there after a kill', async () => {
  const { records } = await launchApp('/read/b1?page=37');
  await layOut();
  await pass(3000);
  expect([drawn(), pictured(), records.reading.find('b1').pagesRead]).toEqual([[], [37], []]);
  await picturesArrive();
  expect([drawn(), pictured()]).toEqual([['page-drawn-37'], [36, 37, 38]]);
  await picturesArrive();

  await swipe(100, 130);
  expect(drawn()).toEqual(['page-drawn-37']);
  await swipe(100, 300);
  expect([drawn(), pictured()]).toEqual([['page-drawn-38'], [37, 38, 39]]);
  await setAppState('background');
  await pass(5000);
  await setAppState('active');
  expect(records.reading.find('b1').pagesRead).toEqual([]);
  await pass(2000);

  const { place } = await open('/read/b1');
  expect([drawn(), place().pagesRead]).toEqual([['page-drawn-38'], [38]]);
  expect(phoneMedia.asked).not.toContain(PDF);
});

it('counts a page as read with no render of it, nor of Home until that is uncovered', async () => {
  const { place } = await open('/read/b1?page=37');
  const streak = (days: number) => screen.getByLabelText(strings.home.streakLabel(days), ANY);
  const rendered = () => [screen.getByTestId('reader-stage').props, streak(0).props];
  const before = rendered();
  await pass(3000);
  expect(place().pagesRead).toEqual([37]);
  rendered().forEach((props, n) => expect(props).toBe(before[n]));
  await tapLabel(strings.back);
  expect(streak(1)).toBeOnTheScreen();
});

it('keeps a pinch across turns and a kill, and then turns only by steps', async () => {
  const { place } = await open('/read/b1?page=37');
  const fingers = { focalX: 390, focalY: 0, numberOfPointers: 2 };
  await gesture('page-pinch', { ...fingers, scale: 1 }, { ...fingers, scale: 1.5 });
  await swipe(10, 380);
  await swipe(10, 380);
  expect([drawn(), zoom()]).toEqual([['page-drawn-37'], 1.5]);
  await tapAt(20);
  expect(place()).toMatchObject({ lastPage: 37, spot: { x: 1, y: expect.any(Number) } });
  await tapAt(20);
  expect([drawn(), zoom(), place().spot]).toEqual([['page-drawn-38'], 1.5, undefined]);

  await open('/read/b1');
  expect([drawn(), zoom()]).toEqual([['page-drawn-38'], 1.5]);
  await tapAt(20, 2);
  expect([drawn(), zoom()]).toEqual([['page-drawn-38'], 1]);
  await tapAt(195);
  expect(screen.queryByTestId('page-number')).toBeNull();
  await tap('show-bars');
  expect(screen.getByTestId('page-number')).toBeOnTheScreen();
});

it('gives the UI thread only worklets and plain data', async () => {
  await open('/read/b1?page=37');
  const strays = [];
  const seen = new Set();
  function visit(value, name: string) {
    if (value !== Object(value) || seen.has(value)) return;
    seen.add(value);
    // The libraries' own, which their doubles do not mark, and the one way back to React.
    if (/^(withTiming|Easing|scheduleOnRN|onRest)$/.test(name)) return;
    // Counters that a run with coverage adds.
    if (name.startsWith('cov_')) return;
    const plain = Array.isArray(value) || Object.getPrototypeOf(value) === Object.prototype;
    if (!plain && !value.__workletHash) return void strays.push(name);
    // A worklet takes what it uses when it is defined, and finds nothing of a later one.
    if (Object.values(value.__closure ?? {}).includes(undefined)) strays.push(name);
    for (const [key, part] of Object.entries(value.__closure ?? value)) visit(part, key);
  }
  for (const testID of ['page-drag', 'page-pinch']) {
    const { onBegin, onStart, onUpdate, onEnd } = getByGestureTestId(testID).handlers as any;
    visit({ onBegin, onStart, onUpdate, onEnd }, testID);
  }
  visit({ ...require('../page/motion') }, 'motion');
  expect([strays, seen.size > 20]).toEqual([[], true]);
});

it('says soon that the server hangs, and shows the page when it comes', async () => {
  await launchApp('/read/b1?page=37');
  await pass(8500);
  expect(screen.getByText('الخادم لا يستجيب')).toBeOnTheScreen();
  await picturesArrive();
  expect([drawn(), screen.queryByTestId('retry')]).toEqual([['page-drawn-37'], null]);

  await tap('page-next');
  await setNetwork('NONE');
  for (const picture of pictures()) fireEvent(picture, 'error', { nativeEvent: {} });
  await pass(50);
  expect(screen.getByText(/نزِّل الكتاب لتقرأه دون اتصال/)).toBeOnTheScreen();
  await setNetwork('WIFI');
  await picturesArrive();
  expect(drawn()).toEqual(['page-drawn-38']);
});

it('plays a passage from the margin as a passage, which moves no place', async () => {
  const { bookmarks, playback, records } = await open('/read/b1?page=37');
  const moment = { lessonId: 'l1', timeSec: 100, endSec: 103 };
  await act(() => bookmarks.add({ moment, page: { bookId: 'b1', page: 37 } }).saved);
  await tap('margin-mark');
  await pass(5000);
  expect(playback.revision.state.get().passage).toEqual(moment);
  expect(records.progress.find('l1')).toBeUndefined();
});

describe('a long press', () => {
  /** The middle of a word, counted from the right, on the stage. */
  const on = (line: number, word: number) => ({
    x: (0.8 - word * 0.2) * 390,
    y: ((0.12 + line * 0.05) * 390) / 0.7,
  });

  function publish(source: 'layer' | 'ocr') {
    const pages = Array(120).fill({ crop: { x: 0, y: 0, width: 1, height: 1 } });
    phoneMedia.serve('/media/layout.json', { v: 1, pages, printedOffset: 4, soundText: true });
    phoneMedia.serve('/media/boxes/37.json', { v: 1, pages: [aPageOfBoxes(37, source)] });
    const files = { layoutUrl: '/media/layout.json', boxesUrl: '/media/boxes' };
    phone.server.publish({ books: [aBook('b1', { ...files, title: 'المتن', author: 'المؤلف' })] });
  }

  it('and drag marks lines, which stay on the page and are shared as a card', async () => {
    publish('layer');
    const { records } = await open('/read/b1?page=37');
    await gesture('page-mark', on(0, 2), on(0, 2), on(1, 1));
    await tap('lines-mark');
    const [{ page, area }] = records.bookmarks.get().values();
    expect([page, area.map(({ x }) => x)]).toEqual([37, [0.11, 0.51]]);

    await open('/read/b1');
    expect(screen.getByTestId('marked-lines', ANY)).toBeTruthy();
    expect(screen.getByTestId('bookmark-add')).toHaveAccessibleName(/في الصفحة علامة/);
    await gesture('page-mark', on(1, 0));
    await tap('lines-share');
    expect(screen.getByTestId('quote-share')).toBeDisabled();
    await picturesArrive();
    await tap('quote-share');
    expect(sharedFiles).toMatchObject([{ mimeType: 'image/png', content: CAPTURED }]);
    expect(screen.getByTestId('quote-card')).toHaveTextContent(/المتن.*المؤلف.*ص 33.*b1\?page=37/);
    await tap('quote-copy');
    expect(clipboard.text).toMatch(/^«سبيل الفهم والصبر على»\nالمتن، المؤلف، ص 33\n/);
  });

  it("on a scan offers a word's definition, and none of its text", async () => {
    publish('ocr');
    await open('/read/b1?page=37');
    await gesture('page-mark', on(1, 1));
    expect(screen.queryByTestId('word-meaning')).toBeNull();
    await tapAt(20);
    expect([drawn(), screen.queryByTestId('lines-mark')]).toEqual([['page-drawn-37'], null]);

    await gesture('page-mark', on(1, 2));
    await tap('word-meaning');
    expect(screen.getByText('تعريف التَّوَكُّل')).toBeOnTheScreen();
    await tapLabel('إغلاق');
    await tap('lines-share');
    expect(screen.queryByTestId('quote-copy')).toBeNull();
    await tapLabel('إغلاق');
    await tap('reader-contents');
    await tap('contents-text');
    await pass(50);
    expect(screen.getByTestId('page-text')).toHaveTextContent(/قراءة آلية.*طلب العلم.*حفظها/);
    expect(screen.getByTestId('page-text').props.selectable).toBe(false);
  });
});

describe('the original file', () => {
  async function openOriginal() {
    await tap('reader-contents');
    await tap('original-open');
    await pass(100);
    await pass(1000);
  }

  it('asks before it takes mobile data, loads once, and leaves its page as the place', async () => {
    phone.network = 'CELLULAR';
    const { place } = await open('/read/b1?page=37');
    await openOriginal();
    expect(phoneMedia.asked).not.toContain(PDF);
    await tap('original-fetch');
    await pass(1000);
    expect([pdfView.current.showing, place().lastPage]).toEqual([37, 37]);
    act(() => pdfView.current.swipe(1));
    await setNetwork('WIFI');
    await tapLabel('رجوع');
    expect([drawn(), place().lastPage, pdfView.loads]).toEqual([['page-drawn-38'], 38, 1]);
  });

  it('opens offline for a book that was downloaded without its pictures', async () => {
    const { downloads, records } = await open('/read/b1?page=37');
    await act(() => downloads.add('book', ['b1']));
    await pass(5000);
    await act(() =>
      records.downloads.update('b1', (done) => ({
        ...done,
        wanted: { ...done.wanted, folders: [] },
      })),
    );
    await setNetwork('NONE');
    await launchApp('/read/b1');
    await pass(1000);
    await pass(1000);
    expect([drawn(), pdfView.current.showing]).toEqual([[], 37]);
  });

  it.each(['damaged', 3] as const)('is fetched again when it is %s', async (file) => {
    pdfView.file = file;
    const { place } = await open('/read/b1?page=37');
    await openOriginal();
    expect(screen.getByText('تعذّر فتح الملف')).toBeOnTheScreen();
    pdfView.file = 120;
    await tap('retry');
    await pass(1000);
    expect([pdfView.current.showing, place().lastPage]).toEqual([37, 37]);
    expect(phoneMedia.asked.filter((path) => path === PDF)).toHaveLength(2);
  });
});
