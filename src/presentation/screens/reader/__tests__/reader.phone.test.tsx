import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { phoneMedia } from '@test/phone/__mocks__/expo-file-system';
import { pdfView } from '@test/phone/__mocks__/react-native-pdf';
import { launchApp, pass, setAppState, setNetwork, tap, tapLabel } from '@test/phone/app';
import { phone } from '@test/phone/phone';
import { aBook } from '@test/support/catalogFixture';

const ANY = { includeHiddenElements: true };
const PDF = '/media/b1.pdf';
const drawn = () => screen.queryAllByTestId(/^page-drawn-/).map(({ props }) => props.testID);
const pictures = () => screen.queryAllByTestId('page-picture', ANY);

async function picturesArrive() {
  const nativeEvent = { source: { width: 900, height: 1273 } };
  for (const picture of pictures()) fireEvent(picture, 'load', { nativeEvent });
  await pass(50);
}

async function pdfArrives() {
  await pass(100);
  await pass(1000);
}

async function open(path: string) {
  const services = await launchApp(path);
  await layOut(390, 600);
  await picturesArrive();
  await pdfArrives();
  return { ...services, place: () => services.records.reading.find('b1') };
}

async function layOut(width: number, height: number) {
  const nativeEvent = { layout: { width, height } };
  fireEvent(screen.getByTestId('reader-stage'), 'layout', { nativeEvent });
  act(() => pdfView.current?.resize());
  await pass(1000);
}

async function onView(action: (view: typeof pdfView.current) => void) {
  act(() => action(pdfView.current));
  await pass(50);
}

it('opens at page 37, turns, and reopens there after closing and after a kill', async () => {
  const { place } = await open('/read/b1?page=37');
  expect([drawn(), pdfView.current.showing, pictures()]).toEqual([['page-drawn-37'], 37, []]);
  const ios = Platform.OS === 'ios';
  expect(pdfView.current.props).toMatchObject({ enableRTL: ios, horizontal: ios });

  await onView((view) => view.swipe(1));
  await onView((view) => view.tap(20));
  await onView((view) => view.tap(20));
  await onView((view) => view.tap(370));
  await tap('night-page');
  await onView((view) => view.tap(195));
  expect(screen.queryByTestId('page-number')).toBeNull();
  await tap('show-bars');
  await onView((view) => view.swipe(1));
  await layOut(800, 250);
  expect([drawn(), pdfView.current.showing]).toEqual([['page-drawn-40'], 40]);
  expect([place().lastPage, pdfView.loads]).toEqual([40, 1]);

  await tapLabel('رجوع');
  await tap('continue-reading');
  await pdfArrives();
  expect([drawn(), pdfView.current.showing]).toEqual([['page-drawn-40'], 40]);

  await tap('page-fit');
  await pdfArrives();
  expect([pdfView.current.showing, pdfView.current.props.fitPolicy]).toEqual([40, 0]);
  await onView((view) => view.swipe(1));
  await setNetwork('NONE');
  await launchApp('/read/b1');
  await pdfArrives();
  expect([drawn(), pdfView.current.showing]).toEqual([['page-drawn-41'], 41]);
});

it('turns through pictures while the PDF arrives, which then takes over there', async () => {
  const arrive = phoneMedia.hold(PDF);
  const { place } = await launchApp('/read/b1?page=37').then(({ records }) => ({
    place: () => records.reading.find('b1'),
  }));
  await pass(5000);
  expect([drawn(), place().pagesRead]).toEqual([[], []]);
  expect(phoneMedia.asked).not.toContain(PDF);

  await picturesArrive();
  await picturesArrive();
  expect(drawn()).toEqual(['page-drawn-37']);
  act(() => fireGestureHandler(getByGestureTestId('page-tap'), [{ x: 10, y: 300 }]));
  await pass();
  expect(drawn()).toEqual(['page-drawn-38']);

  await setAppState('background');
  await pass(5000);
  expect(place().pagesRead).toEqual([]);
  await setAppState('active');
  arrive();
  await pdfArrives();
  await pass(1000);
  expect([pdfView.current.showing, pictures()]).toEqual([38, []]);
  expect(place()).toMatchObject({ lastPage: 38, pagesRead: [38] });
});

it('keeps a large book as pictures off Wi-Fi, until the learner downloads it', async () => {
  phone.network = 'CELLULAR';
  phone.server.publish({ books: [aBook('b1', { sizeBytes: 10_000_001 })] });
  await open('/read/b1?page=37');
  expect([drawn(), pdfView.current]).toEqual([['page-drawn-37'], undefined]);
  expect(phoneMedia.asked).not.toContain(PDF);

  await tap('reader-download');
  await pdfArrives();
  await pdfArrives();
  expect([pdfView.current.showing, pictures()]).toEqual([37, []]);
  expect(screen.queryByTestId('reader-download')).toBeNull();
});

it.each(['damaged', 3] as const)(
  'keeps the place and retries when the file is %s',
  async (file) => {
    pdfView.file = file;
    const { place } = await open('/read/b1?page=37');
    expect(drawn()).toEqual(['page-drawn-37']);
    expect(screen.getByText(/تعذّر فتح ملف الكتاب/)).toBeOnTheScreen();
    await tap('page-next');
    for (const picture of pictures()) fireEvent(picture, 'error');
    expect(screen.getByText('تعذّر عرض الصفحة')).toBeOnTheScreen();

    pdfView.file = 120;
    await tap('retry');
    await pdfArrives();
    expect([drawn(), place().lastPage]).toEqual([['page-drawn-38'], 38]);
    expect(phoneMedia.asked.filter((path) => path === PDF)).toHaveLength(2);
  },
);
