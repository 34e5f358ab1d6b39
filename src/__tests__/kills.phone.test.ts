import { Platform } from 'react-native';

import { createDevices } from '@/data/devices';
import { startServices, type Services } from '@/domain/services';
import { asyncStorageDisk } from '@test/phone/__mocks__/@react-native-async-storage/async-storage';
import { speaker } from '@test/phone/__mocks__/expo-audio';
import { phoneFiles } from '@test/phone/__mocks__/expo-file-system';
import { phone } from '@test/phone/phone';
import { aBook, aCatalog, aLesson } from '@test/support/catalogFixture';

import { seededRandom } from '../../server/testing/seededRandom';

const KILLS = 200;
const LESSONS = ['l1', 'l2', 'l3'].map((id, order) => aLesson(id, { order, durationSec: 36_000 }));
const BOOKS = [aBook('b1'), aBook('b2')];

const settle = () => new Promise(setImmediate);

/** The values that storage may hold for each key: the last that was confirmed, or a later one. */
class Promised<T> {
  readonly allowed = new Map<string, T[]>();

  constructor(private readonly initial: T) {}

  tried(key: string, value: T, saved?: Promise<boolean>) {
    const values = this.allowed.get(key) ?? [this.initial];
    this.allowed.set(key, values);
    values.push(value);
    const { length } = values;
    // Blanked, not removed, so that later confirmations still find their own place.
    void saved?.then((stored) => stored && values.fill(value, 0, length));
  }

  confirmed(key: string, value: T) {
    this.allowed.set(key, [value]);
  }

  check(read: (key: string) => T, matches = (a: T, b: T) => a === b) {
    for (const [key, values] of this.allowed) {
      const stored = read(key);
      if (!values.some((value) => matches(value, stored))) {
        throw new Error(`${key} is ${stored}, and should be one of ${[...new Set(values)]}`);
      }
      this.confirmed(key, stored);
    }
  }
}

test(`${KILLS} kills at random points lose no confirmed bookmark or page, and no place by over 5 s`, async () => {
  const random = seededRandom(Number(process.env.TEST_SEED ?? 1445) + Platform.OS.length);
  const upTo = (count: number) => Math.floor(random() * count);
  const pick = <T>(items: T[]) => items[upTo(items.length)];
  const notes = new Promised<string | undefined>(undefined);
  const pages = new Promised<number | undefined>(undefined);
  const places = new Promised(0);
  const seen = { failedSaves: 0, heardTicks: 0, downloaded: new Set() };
  let app: Services;

  async function listen() {
    for (let ticks = upTo(40); ticks >= 0; ticks--) {
      await settle();
      notePlace({ settled: true });
      seen.heardTicks += Number(speaker.player.sounding);
      speaker.player.tick();
    }
  }

  function notePlace({ settled }: { settled: boolean }) {
    const { lessonId } = app.playback.state.get();
    if (!lessonId) return;
    const { sounding, currentTime } = speaker.player;
    const own = app.playback.positionSec();
    const sec = sounding && Math.abs(currentTime - own) < 2 ? currentTime : own;
    if (settled && !app.storage.health.get().unsaved) places.confirmed(lessonId, sec);
    else places.tried(lessonId, sec);
  }

  function bookmark() {
    const moment = { lessonId: pick(LESSONS).id, timeSec: upTo(36_000) };
    const { id, isNew, saved } = app.bookmarks.add({ moment });
    if (isNew) notes.tried(id, '', saved);
  }

  function typeNote() {
    const { id, note } = pick(app.records.bookmarks.get().values()) ?? {};
    if (id) notes.tried(id, `${note}ف`, app.bookmarks.setNote(id, `${note}ف`));
  }

  function turnPage() {
    const [book, page] = [pick(BOOKS), 1 + upTo(120)];
    pages.tried(book.id, page, app.reading.turnTo(book, { page }));
  }

  function publish() {
    const id = `extra${upTo(6)}`;
    const added = { lessons: [aLesson(id, { sectionId: 's3', order: upTo(9) })] };
    phone.server.publish(upTo(3) ? added : { removed: [{ kind: 'lesson', id }] });
    void app.connection.check();
  }

  const actions = [
    ...[listen, listen, listen, bookmark, typeNote, turnPage, publish],
    () => app.playback.play(pick(LESSONS).id),
    () => app.playback.toggle(),
    () => app.playback.scrubTo(upTo(30_000)),
    () => app.playback.skip(pick(['back', 'forward'])),
    () => app.playback.cycleSpeed(),
    () => void app.downloads.add('lesson', [pick(LESSONS).id, `extra${upTo(6)}`]),
    () => void app.downloads.add('book', [pick(BOOKS).id]),
    () => void app.downloads.remove([pick([...LESSONS, ...BOOKS]).id]),
  ];
  const fillStore = () => {
    asyncStorageDisk.capacity = Buffer.byteLength([...asyncStorageDisk.values.values()].join(''));
  };
  const mendStore = () =>
    Object.assign(asyncStorageDisk, { failWrites: false, capacity: Infinity });
  const faults = [mendStore, mendStore, fillStore, () => (asyncStorageDisk.failWrites = true)];

  async function relaunch() {
    mendStore();
    app = await startServices(createDevices());
    await app.storage.catchUp();
    const { bookmarks, reading, progress, downloads } = app.records;
    expect(app.storage.health.get().setAside).toBe(0);
    notes.check((id) => bookmarks.find(id)?.note);
    pages.check((id) => reading.find(id)?.lastPage);
    places.check(
      (id) => progress.find(id)?.positionSec ?? 0,
      (heard, stored) => Math.abs(heard - stored) <= 5,
    );

    expect(await app.connection.check()).toBe(true);
    const published = phone.server.catalog.lessons.map(({ id }) => id);
    expect([...app.catalog.current.items.lessons.keys()].sort()).toEqual(published.sort());
    await settle();
    for (const { state, itemId, localPath, wanted } of downloads.get().values()) {
      if (state !== 'done') continue;
      const [, content] = [...phoneFiles].find(([uri]) => uri.endsWith(`/${localPath}`));
      expect(content).toHaveLength(wanted.sizeBytes);
      seen.downloaded.add(itemId);
    }
  }

  phone.server.catalog = aCatalog({ lessons: LESSONS, books: BOOKS });
  for (let kill = 0; kill < KILLS; kill++) {
    await relaunch();
    for (let steps = 1 + upTo(8); steps > 0; steps--) {
      await settle();
      notePlace({ settled: true });
      seen.failedSaves += Number(app.storage.health.get().unsaved);
      if (upTo(5) === 0) pick(faults)();
      await pick(actions)();
      notePlace({ settled: false });
    }
    // The last action is under way, at any of its asynchronous steps.
    await new Promise(process.nextTick);
    for (let turns = upTo(40); turns > 0; turns--) await Promise.resolve();
    phone.kill();
    jest.clearAllTimers();
    await settle();
    if (Platform.OS === 'android' && upTo(20) === 0) asyncStorageDisk.values.clear();
  }
  await relaunch();

  expect(app.records.bookmarks.get().size).toBeGreaterThan(20);
  expect(seen.heardTicks).toBeGreaterThan(300);
  expect(seen.failedSaves).toBeGreaterThan(10);
  expect(seen.downloaded.size).toBeGreaterThan(4);
});
