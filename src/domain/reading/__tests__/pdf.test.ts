import fc from 'fast-check';

import { FakeClock, settle } from '@test/rules/world';

import { PageFollower } from '../pageFollower';
import { mayFetchWhole, OPENING_BYTES, rangeBytesFor } from '../pdfFetching';
import { RangeQueue } from '../rangeQueue';

it('fetches a PDF over 10 MB whole only on Wi-Fi', () => {
  expect(mayFetchWhole({ sizeBytes: 10_000_000 }, 'cellular')).toBe(true);
  expect(mayFetchWhole({ sizeBytes: 10_000_001 }, 'cellular')).toBe(false);
  expect(mayFetchWhole({ sizeBytes: 10_000_001 }, 'unknown')).toBe(false);
  expect(mayFetchWhole({ sizeBytes: 900e6 }, 'wifi')).toBe(true);
});

it('can read a range at every page of a book of up to 1,000 within the allowance', () => {
  for (let pages = 1; pages <= 1000; pages++) {
    expect(rangeBytesFor({ pages }) * pages).toBeLessThan(OPENING_BYTES * 0.75);
  }
});

describe('ranges', () => {
  const file = Uint8Array.from({ length: 200_000 }, (_, index) => index % 251);

  it('come back whole, with never more than 64 KB or four requests on the link', async () => {
    const range = fc.tuple(fc.nat(99_999), fc.integer({ min: 1, max: 100_000 }));
    const check = fc.asyncProperty(fc.array(range, { maxLength: 8 }), async (ranges) => {
      const queue = new RangeQueue();
      const load = { bytes: 0, requests: 0 };
      const read = async (begin: number, end: number) => {
        expect((load.bytes += end - begin)).toBeLessThanOrEqual(65_536);
        expect(++load.requests).toBeLessThanOrEqual(4);
        await settle();
        load.bytes -= end - begin;
        load.requests--;
        return file.slice(begin, end);
      };
      const reads = ranges.map(async ([begin, length]) => {
        const bytes = await queue.read(read, begin, begin + length);
        expect(Buffer.compare(bytes, file.subarray(begin, begin + length))).toBe(0);
      });
      await Promise.all(reads);
    });
    await fc.assert(check, { numRuns: 30 });
  });

  it('wait for every picture, then go latest first, past one that fails', async () => {
    const queue = new RangeQueue();
    const asked = [];
    const read = async (begin: number, end: number) => {
      asked.push(begin);
      if (begin === 20) throw new Error('dropped');
      return file.slice(begin, end);
    };
    const [first, second] = [queue.pauseReads(), queue.pauseReads()];
    const reads = [10, 20, 30].map((begin) => queue.read(read, begin, begin + 5));
    const outcomes = Promise.allSettled([...reads, queue.clear()]);
    first();
    first();
    await settle();
    expect(asked).toEqual([]);
    second();
    expect((await outcomes).filter(({ status }) => status === 'rejected')).toHaveLength(1);
    expect(asked).toEqual([30, 20, 10]);
  });
});

describe("a phone's PDF view", () => {
  function follow(page: number) {
    const clock = new FakeClock();
    const [sendTo, onTurn, onReady] = [jest.fn(), jest.fn(), jest.fn()];
    const follower = new PageFollower(page, { clock, sendTo, onTurn, onReady });
    return { clock, follower, sendTo, onTurn, onReady };
  }

  it('turns nothing while it loads, and is sent to the page reached meanwhile', () => {
    const { clock, follower, sendTo, onTurn, onReady } = follow(37);
    follower.onReported(1);
    follower.show(39);
    follower.onLoaded();
    for (const page of [1, 37, 39]) follower.onReported(page);
    expect(onReady).not.toHaveBeenCalled();
    clock.advance(400);
    expect([sendTo.mock.calls, onTurn.mock.calls]).toEqual([[[39]], []]);
    expect(onReady).toHaveBeenCalled();
  });

  it('is believed once it has settled, though it never said that it arrived', () => {
    const { clock, follower, sendTo, onTurn } = follow(1);
    follower.onLoaded();
    clock.advance(400);
    follower.onReported(2);
    follower.show(2);
    expect([sendTo.mock.calls, onTurn.mock.calls]).toEqual([[[1]], [[2]]]);
  });

  it('is sent once more if it ends up elsewhere, and that page is never the place', () => {
    const { clock, follower, sendTo, onTurn } = follow(37);
    follower.onLoaded();
    follower.onReported(1);
    clock.advance(5000);
    expect([sendTo.mock.calls, onTurn.mock.calls]).toEqual([[[37], [37]], []]);
  });
});
