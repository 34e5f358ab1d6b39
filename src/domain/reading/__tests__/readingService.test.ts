import { aBook } from '@test/support/catalogFixture';
import { settle, World } from '@test/rules/world';

import { pagesReadOn } from '../../activity/record';
import { decodeRecord } from '../../storage/recordFormat';
import { ReadingService } from '../readingService';

const book = aBook('b1');

async function launch(world = new World()) {
  await settle();
  const foundation = await world.launch();
  const { records } = foundation;
  return {
    ...foundation,
    reading: new ReadingService(foundation),
    world,
    stored: () => records.reading.find(book.id),
    today: () => records.days.get().values().map(pagesReadOn),
  };
}

describe('the resume point', () => {
  it('is stored at every turn, for each book, and opening leaves it alone', async () => {
    const { reading, world } = await launch();
    expect(reading.resumePage(book)).toBeUndefined();
    void reading.turnTo(book, { page: 37 });
    void reading.turnTo(aBook('b2'), { page: 5 });

    const again = await launch(world);
    await again.reading.open(book);
    expect(again.reading.resumePage(book)).toBe(37);
    expect(again.reading.resumePage(aBook('b2'))).toBe(5);
  });

  it('is the last page of a shorter version, and comes back with a longer one', async () => {
    const { reading } = await launch();
    const shorter = { ...book, pages: 30 };
    await reading.turnTo(book, { page: 37 });
    await reading.open(shorter);
    expect(reading.resumePage(shorter)).toBe(30);
    expect(reading.resumePage(book)).toBe(37);
  });
});

describe('pages read', () => {
  it('counts a page after 2 s, once a day, and nothing that is flicked past', async () => {
    const { reading, world, stored, today } = await launch();
    const stay = (page: number, ms: number) => {
      const leave = reading.watchPage(book, page);
      world.clock.advance(ms);
      leave();
    };
    stay(1, 1999);
    stay(2, 2000);
    stay(1, 1999);
    stay(2, 9000);
    expect(today()).toEqual([1]);
    world.clock.advance(86_400_000);
    stay(2, 2000);
    expect(today()).toEqual([1, 1]);
    expect(stored().pagesRead).toEqual([2]);
  });

  it('counts no time while the app is hidden', async () => {
    const { reading, world, today } = await launch();
    reading.watchPage(book, 3, { inForeground: false });
    world.clock.advance(5000);
    await world.goTo('foreground');
    world.clock.advance(1500);
    await world.goTo('background');
    world.clock.advance(5000);
    expect(today()).toEqual([]);
    await world.goTo('foreground');
    world.clock.advance(2000);
    expect(today()).toEqual([1]);
  });

  it('writes nothing back after everything is erased', async () => {
    const { reading, world, storage, stored, today } = await launch();
    reading.watchPage(book, 3);
    await storage.erase();
    await world.goTo('foreground');
    world.clock.advance(5000);
    expect([stored(), today()]).toEqual([undefined, []]);
  });
});

it('keeps and forgets the printed page that the learner gave', async () => {
  const { reading, stored } = await launch();
  await reading.setPrintedPage(book, 37, 33);
  expect(stored().printedOffset).toBe(-4);
  await reading.setPrintedPage(book, 37, undefined);
  expect(stored().printedOffset).toBeUndefined();
});

it('opens a record of format 1 whole', async () => {
  const text =
    '{"v":1,"data":{"bookId":"b1","lastPage":37,"pagesRead":[36,37],"returnTo":{"page":12,"held":true},"printedOffset":-4,"updatedAt":"2027-01-06T12:00:00.000Z"}}';
  const { records } = await launch();
  expect(decodeRecord(records.reading.kind, text).record).toMatchObject(JSON.parse(text).data);
});

it('puts the volume that was read last in front of the others', async () => {
  const { reading, world } = await launch();
  const volumes = [book, aBook('b2'), aBook('b3')];
  const order = () => reading.lastReadFirst(volumes).map(({ id }) => id);
  expect(order()).toEqual(['b1', 'b2', 'b3']);
  await reading.open(volumes[1]);
  world.clock.advance(1000);
  await reading.open(volumes[2]);
  expect(order()).toEqual(['b3', 'b1', 'b2']);
});
