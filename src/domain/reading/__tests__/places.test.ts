import fc from 'fast-check';

import { aBook } from '@test/support/catalogFixture';
import { settle, World } from '@test/rules/world';

import { joinReadings } from '../joinReadings';
import { ReadingIn } from '../readingIn';
import { ReadingService } from '../readingService';

const book = aBook('b1');

/** Reads as the screen does: every page is watched for as long as it is shown. */
async function aLearner(world = new World(), copy = book) {
  await settle();
  const foundation = await world.launch();
  const reading = new ReadingService(foundation);
  const page = () => reading.resumePage(copy) ?? 1;
  function stay(ms: number, options = {}, at = page()) {
    const leave = reading.watchPage(copy, at, options);
    world.clock.advance(ms);
    leave();
  }
  return {
    ...{ world, reading, page, stay },
    stored: () => foundation.records.reading.find(book.id),
    offered: () => reading.of(copy)?.returnTo?.page,
    jump: (to: number) => void reading.jump(copy, { page: to }),
    turn: (to: number) => void reading.turnTo(copy, { page: to }),
    readTo(last: number) {
      for (stay(30_000); page() < last; stay(30_000)) this.turn(page() + 1);
    },
  };
}

describe('the way back', () => {
  it('is to page 15 after a search from the cover and a reading of 5 to 15', async () => {
    const learner = await aLearner();
    learner.stay(9000);
    learner.jump(5);
    expect(learner.offered()).toBeUndefined();
    learner.readTo(15);
    learner.jump(24);
    expect(learner.offered()).toBe(15);
  });

  it('is to page 7 after the slider went on to 25 and 28, also after a restart', async () => {
    const learner = await aLearner();
    for (const page of [7, 25, 28]) {
      learner.jump(page);
      learner.stay(5000);
    }
    const again = await aLearner(learner.world);
    expect([again.page(), again.offered()]).toEqual([28, 7]);
    await again.reading.dismissReturn(book);
    expect(again.offered()).toBeUndefined();
  });

  it('keeps offering a place further on, until it is reached', async () => {
    const learner = await aLearner();
    learner.turn(30);
    learner.jump(20);
    learner.readTo(24);
    expect(learner.offered()).toBe(30);
    learner.jump(90);
    expect(learner.offered()).toBe(24);
    learner.jump(24);
    expect(learner.offered()).toBe(30);
    learner.readTo(30);
    expect(learner.offered()).toBeUndefined();
  });

  it('leads to the place within the page, on the first page too', async () => {
    const { reading, jump } = await aLearner();
    const place = { page: 1, spot: { x: 0.8, y: 0.6 } };
    await reading.turnTo(book, place);
    jump(9);
    expect(reading.of(book).returnTo).toMatchObject(place);
  });

  it('is not lost to pages that a lesson led through', async () => {
    const learner = await aLearner();
    learner.turn(10);
    learner.jump(50);
    for (const page of [60, 61, 62, 63]) learner.stay(60_000, { guided: true }, page);
    expect([learner.page(), learner.offered()]).toEqual([50, 10]);
  });

  it('always leaves the last place studied current, or one tap away', async () => {
    const move = fc.oneof(
      fc.record({ jump: fc.integer({ min: 2, max: 14 }) }),
      fc.record({ turn: fc.constantFrom(1, 1, 1, -1) }),
      fc.record({ turn: fc.constant(1), stay: fc.constant(3000) }),
      fc.record({ stay: fc.constantFrom(500, 3000) }),
      fc.constantFrom({ back: true }, { restart: true }),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(move, { maxLength: 40, size: 'max' }), async (moves: any[]) => {
        let learner = await aLearner();
        learner.turn(7);
        let studied = 7;
        /** The pages read on a visit. Undefined while the learner is at their own place. */
        let visit: Set<number> | undefined;
        for (const { jump, turn, stay, back, restart } of moves) {
          const from = learner.page();
          const to = back ? learner.offered() : jump;
          if (restart) learner = await aLearner(learner.world);
          if (turn) learner.turn(Math.max(2, from + turn));
          if (to && to !== from) {
            const isBack = to === learner.offered();
            learner.jump(to);
            // Going back from a place that was studied too leaves that one on offer.
            if (isBack && !visit) expect(learner.offered()).toBe(studied);
            visit = isBack ? undefined : new Set();
          }
          if (turn && learner.page() === studied) visit = undefined;
          if (stay) learner.stay(stay);
          if (stay >= 2000 && visit?.add(learner.page()).size === 3) visit = undefined;
          if (!visit) studied = learner.page();
          expect([learner.page(), learner.offered()]).toContain(studied);
        }
      }),
      { numRuns: 60 },
    );
  });
});

describe('after four pages were put before the PDF', () => {
  const until = '2020-06-01T00:00:00.000Z';
  const kept = [{ first: 1, last: 116, by: 4 }];
  const old = { ...book, pdfUrl: '/media/old.pdf', pages: 116 };
  const latest = { ...book, earlier: [{ version: old.pdfUrl, length: 116, until, kept }] };
  const of1 = {
    ...{ bookId: 'b1', lastPage: 37, pagesRead: [36, 37], printedOffset: -2 },
    returnTo: { page: 50, held: true },
    updatedAt: '2020-01-01T00:00:00.000Z',
  };
  const shown = ({ resume, returnTo, pagesRead, printedOffset }: ReadingIn) => [
    ...[resume.page, returnTo?.page, [...pagesRead].sort(), printedOffset],
  ];

  it('a record of 1.0.0 follows its pages, and stays in step with an older copy', () => {
    expect(shown(new ReadingIn(of1, latest))).toEqual([41, 54, [40, 41], -6]);
    expect(shown(new ReadingIn(of1, latest, old))).toEqual([37, 50, [36, 37], -2]);
  });

  it('opening and reading on keep each page with its own version', async () => {
    const world = new World();
    world.server.publish({ books: [latest] });
    await (await world.launch()).records.reading.put('b1', of1);
    const learner = await aLearner(world, latest);
    await learner.reading.open(latest);
    expect(learner.stored()).toMatchObject({ lastPage: 37, version: old.pdfUrl });
    learner.readTo(42);
    expect(learner.stored().readElsewhere).toEqual({ [old.pdfUrl]: [36, 37] });
    expect(shown(learner.reading.of(latest))).toEqual([42, 54, [40, 41, 42], -6]);
    expect(shown(learner.reading.of(old))).toEqual([38, 50, [36, 37, 38], -2]);
  });

  it('a restore joins the pages read in either version', () => {
    const own = { ...of1, version: book.pdfUrl, pagesRead: [9], printedOffset: undefined };
    expect(shown(new ReadingIn(joinReadings(of1, own, latest), latest))).toEqual([
      ...[41, 54, [40, 41, 9], -6],
    ]);
  });

  it('a place that no shift fits says so, and no printed number is guessed', () => {
    const replaced = { ...book, earlier: [{ ...latest.earlier[0], kept: [] }] };
    const reading = new ReadingIn(of1, replaced);
    expect([reading.resume.fits, ...shown(reading)]).toEqual([false, 37, 50, [], undefined]);
  });
});
