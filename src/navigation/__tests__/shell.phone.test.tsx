import { act, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Platform } from 'react-native';

import * as numbers from '@/core/numbers';
import { asyncStorageDisk } from '@test/phone/__mocks__/@react-native-async-storage/async-storage';
import { launchApp, pass, setNetwork, tap, type } from '@test/phone/app';
import { phone } from '@test/phone/phone';
import { aCatalog, aLesson } from '@test/support/catalogFixture';

import { linking } from '../linking';

describe('the catalog', () => {
  test('a first launch with no server offers a retry', async () => {
    phone.server.fault = 'drop';
    await launchApp();
    expect(screen.getByText('اتصل بالإنترنت لتحميل الدروس')).toBeOnTheScreen();
    phone.server.fault = undefined;
    await tap('retry');
    expect(screen.getByTestId('continue-listening')).toHaveTextContent(/مقدمة الكتاب/);
  });

  test('the cache shows while the server is slow, which counts as offline after 15 s', async () => {
    await launchApp();
    phone.server.fault = 'slow';
    await launchApp('/tracks/t1');
    await pass(14_000);
    expect(screen.getByTestId('lesson-l1')).toBeEnabled();
    await pass(1100);
    expect(screen.getByTestId('lesson-l1')).toBeDisabled();
    expect(screen.getByTestId('lesson-l1')).toHaveTextContent(/يتطلب اتصالًا/);

    phone.server.fault = undefined;
    await pass(6000);
    expect(screen.getByTestId('lesson-l1')).toBeEnabled();
  });

  test('a pull shows what has been published since', async () => {
    await launchApp('/tracks');
    phone.server.publish({ lessons: [aLesson('n1', { order: 3 })] });
    const [pull] = screen.UNSAFE_getAllByProps({ refreshing: false }).slice(-1);
    await act(() => void pull.props.onRefresh());
    await pass(50);
    expect(screen.getByTestId('track-t1')).toHaveTextContent(/4 دروس/);
  });

  test('the library searches its shelves by title, and disables what needs a connection', async () => {
    await launchApp('/library');
    await type('library-search', 'اصول');
    expect(screen.getByTestId('book-b2')).toHaveTextContent(/84 صفحة/);
    expect(screen.queryByTestId('book-b1')).toBeNull();
    await type('library-search', '');
    await tap('shelf-transcript');
    await setNetwork('NONE');
    expect(screen.getByTestId('book-b3')).toHaveTextContent(/كتاب التوكل · الدرس 1.*يتطلب اتصالًا/);
  });
});

describe('storage', () => {
  test('a failed save stays on screen until a retry stores it', async () => {
    await launchApp('/tracks/t1');
    asyncStorageDisk.failWrites = true;
    await tap('mark-l1');
    await pass(60_000);
    expect(screen.getByTestId('save-failed')).toBeOnTheScreen();

    asyncStorageDisk.failWrites = false;
    await tap('retry-save');
    expect(screen.queryByTestId('save-failed')).toBeNull();
    await launchApp('/tracks/t1');
    expect(screen.getByTestId('track-percent')).toHaveTextContent(/33%/);
  });

  test('a store that cannot be read is not taken for an empty one', async () => {
    await launchApp('/tracks/t1');
    await tap('mark-l1');
    asyncStorageDisk.failReads = true;
    await launchApp('/tracks/t1');
    expect(screen.getByText('تعذّر فتح بياناتك')).toBeOnTheScreen();
    asyncStorageDisk.failReads = false;
    await tap('retry');
    await pass(50);
    expect(screen.getByTestId('track-percent')).toHaveTextContent(/33%/);
  });

  test('places come back from the mirror after the system wipes the store', async () => {
    const { progress } = await launchApp();
    await act(() => progress.savePosition(aLesson('l1'), 272, { heard: true }));
    asyncStorageDisk.values.clear();
    await launchApp();
    expect(screen.getByTestId('continue-listening')).toHaveTextContent(/4:32 من 10:00/);
    expect(screen.getByText(/استعدنا علاماتك/)).toBeOnTheScreen();
  });

  test('5,000 lessons are cached within the limits, and a place is saved in a full store', async () => {
    const lessons = Array.from({ length: 5000 }, (_, n) => aLesson(`n${n}`, { order: n }));
    phone.server.catalog = aCatalog({ lessons });
    const { progress } = await launchApp();
    asyncStorageDisk.capacity = Buffer.byteLength([...asyncStorageDisk.values.values()].join(''));
    await act(() => progress.savePosition(lessons[4000], 90, { heard: true }));
    phone.network = 'NONE';
    await launchApp();
    expect(screen.getByTestId('continue-listening')).toHaveTextContent(/درس n4000.*1:30/);
  });

  test('on iOS a changing position leaves the file that all short values share', async () => {
    const { progress } = await launchApp();
    for (const sec of [5, 10, 15]) {
      await act(() => progress.savePosition(aLesson('l1'), sec, { heard: true }));
    }
    const { length } = asyncStorageDisk.values.get('learner/progress/l1');
    expect(length > 1024).toBe(Platform.OS === 'ios');
    expect((await launchApp()).records.progress.find('l1').positionSec).toBe(15);
  });
});

test('a screen that crashes offers the way Home', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(numbers, 'percentOf').mockImplementation(() => {
    throw new Error('broken');
  });
  await launchApp('/tracks/t1');
  expect(screen.getByText('حدث خطأ غير متوقع')).toBeOnTheScreen();
  broken.mockRestore();
  quiet.mockRestore();
  await tap('retry');
  expect(screen.getByTestId('continue-listening')).toBeOnTheScreen();
});

describe('links', () => {
  const open = (path: string) => linking.getStateFromPath(path, linking.config)?.routes.at(-1);

  test.each([
    ['/lesson/l1?t=272', 'Player', { id: 'l1', t: 272 }],
    ['/lesson/l1?t=272.6', 'Player', { id: 'l1', t: 272 }],
    ['/lesson/l1?t=-4', 'Player', { id: 'l1' }],
    ['/read/b1?page=٣٧', 'Reader', { id: 'b1', page: 37 }],
    ['/notebook', 'Notebook', undefined],
    ['/glossary', 'Glossary', undefined],
    ['/downloads', 'Downloads', undefined],
    ['/nothing/here', 'NotFound', undefined],
  ])('%s opens %s', (path, name, params) => {
    const route = open(path);
    expect([route.name, route.params]).toEqual([name, params]);
  });

  test('no link throws, or gives a second or a page that is not a whole number', () => {
    const junk = fc.string({ unit: fc.constantFrom(...'%?&=/#.-+e019٣ tpage') });
    const start = fc.constantFrom(
      '/lesson/l1?t=',
      '/read/b1?page=',
      '/lesson/l1?t=1&t=',
      '/',
      '/tracks/',
    );
    fc.assert(
      fc.property(start, junk, (path, rest) => {
        const { name, params } = open(path + rest) ?? {};
        const value = { Player: params?.t, Reader: params?.page }[name];
        expect(value === undefined || (Number.isInteger(value) && value >= 0)).toBe(true);
      }),
      { numRuns: 500, seed: 1445 },
    );
  });
});

test('what a tap opens or uncovers is shielded from a second tap, for 300 ms', async () => {
  const shielded = () => screen.queryAllByTestId('tap-shield').length;
  await launchApp();
  await pass(300);
  expect(shielded()).toBe(0);
  for (const control of ['continue-listening', 'bookmark-add', 'bookmark-save']) {
    await tap(control);
    await pass(200);
    const atSecondTap = shielded();
    await pass(100);
    expect([control, atSecondTap > shielded()]).toEqual([control, true]);
  }
  await tap('speed');
  expect(shielded()).toBe(0);
});
