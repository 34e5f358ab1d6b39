import { act, fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { TextInput } from 'react-native';

import { strings } from '@/core/strings';
import { phoneMedia } from '@test/phone/__mocks__/expo-file-system';
import { launchApp, pass, passFrames, setNetwork, tap, tapLabel, type } from '@test/phone/app';
import { phone } from '@test/phone/phone';
import { aBook, aCatalog, aLesson } from '@test/support/catalogFixture';

const PHRASE = 'قيدها في الحاشية';
const PAGES = ['', 'ثم قبدها فى الحاشية', 'فائدة قيدها في الحاشية'];
const book = aBook('b1', {
  title: 'كتاب التوكل',
  sectionId: 's1',
  pages: 3,
  boxesUrl: '/media/boxes',
});
const lessons = [
  aLesson('l1', { title: 'مقدمة الكتاب', wordsUrl: '/media/words.json' }),
  aLesson('l4', { title: 'حياة القلب', sectionId: 's3', wordsUrl: '/media/other.json' }),
];
const SERVED = {
  lessonId: 'l4',
  second: 75,
  exact: true,
  distance: 0,
  snippet: ['قال ', PHRASE, ''],
};

const hits = () => screen.queryAllByTestId('search-hit');

beforeEach(() => {
  phone.server.catalog = aCatalog({ books: [book], lessons });
  const linesOf = (text: string) =>
    text
      ? [{ words: text.split(' ').map((word, n) => [word, 8000 - n * 1000, 4000, 900, 300]) }]
      : [];
  phoneMedia.serve(book.textUrl, {
    v: 1,
    ocr: true,
    pages: PAGES.map((ocr) => ({ layer: '', ocr })),
  });
  phoneMedia.serve('/media/boxes/1.json', {
    v: 1,
    pages: PAGES.map((text, n) => ({ page: n + 1, source: 'ocr', lines: linesOf(text) })),
  });
  phoneMedia.serve('/media/words.json', { v: 1, cues: [{ second: 31, endSec: 34, text: PHRASE }] });
});

test('offline, one field finds notes, pages and speech, and a page opens with its hit marked', async () => {
  const { downloads, bookmarks } = await launchApp();
  await act(async () => {
    await downloads.addItems([book, lessons[0]]);
    const { id } = bookmarks.add({ moment: { lessonId: 'l1', timeSec: 12 } });
    await bookmarks.setNote(id, 'الفائدة إن لم تُقيّدها في الحاشية ضاعت');
  });
  await pass(1000);
  await setNetwork('NONE');
  await tap('search-open');
  await type('search-input', PHRASE);
  const list = screen.getByTestId('hit-list');
  fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
  fireEvent(list, 'contentSizeChange', 390, 700);
  expect(screen.queryAllByTestId('page-lines')).toHaveLength(0);
  await passFrames(45);

  expect(screen.getByTestId('search-coverage')).toHaveTextContent(/لا اتصال.*درس واحد/);
  const shown = [
    /0:12.*تُقيّدها في الحاشية/,
    /^.كتاب التوكلص 3$/,
    /ص 2قريب من بحثك$/,
    /0:30.*تفريغ آلي/,
  ];
  expect(hits()).toHaveLength(shown.length);
  shown.forEach((text, n) => expect(hits()[n]).toHaveTextContent(text));
  expect(screen.getAllByTestId('page-lines')).toHaveLength(2);

  fireEvent.press(hits()[1]);
  await pass(100);
  await pass(100);
  expect(screen.getByTestId('hit-position')).toHaveTextContent('1 من 2');
  await tap('hit-next');
  await pass(100);
  expect(screen.getByTestId('page-number')).toHaveTextContent(/2 من 3/);
  expect(screen.getByTestId('hit-position')).toHaveTextContent('2 من 2 · قريب');
});

test('the field keeps its own text, and clearing it brings the prompt back', async () => {
  await launchApp('/search');
  await type('search-input', 'حياة القلب');
  const field = screen.getByTestId('search-input');
  expect([field.props.value, hits().length]).toEqual([undefined, 1]);
  await tapLabel(strings.clearSearch);
  await passFrames(4);
  expect(TextInput.prototype.clear).toHaveBeenCalledTimes(1);
  expect(screen.getByText(strings.search.prompt)).toBeOnTheScreen();
  expect([hits(), screen.queryByLabelText(strings.clearSearch)]).toEqual([[], null]);
});

test('the server hears only the words, and only when the learner asks', async () => {
  const post = jest.spyOn(axios, 'post').mockResolvedValueOnce({ status: 429 });
  post.mockResolvedValue({ status: 200, data: { hits: [SERVED], more: false, indexed: true } });
  const { playback } = await launchApp('/search');
  await type('search-input', PHRASE);
  expect(post).not.toHaveBeenCalled();

  await tap('search-library');
  expect(screen.getByTestId('search-coverage')).toHaveTextContent(/الخادم مشغول/);
  fireEvent(screen.getByTestId('search-input'), 'submitEditing');
  await pass(50);
  expect(post).toHaveBeenLastCalledWith(
    expect.stringMatching(/\/search$/),
    { q: PHRASE },
    expect.anything(),
  );

  await tap('search-kind-books');
  expect(hits()).toHaveLength(0);
  await tap('search-kind-lessons');
  await tap('search-hit');
  expect(playback.state.get().lessonId).toBe('l4');
  expect(screen.getByTestId('position')).toHaveTextContent('1:15');
});
