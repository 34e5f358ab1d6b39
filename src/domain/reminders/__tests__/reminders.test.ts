import dayjs from 'dayjs';
import fc from 'fast-check';

import { strings } from '@/core/strings';
import { MemoryLocator, MemoryScheduler } from '@test/rules/memoryScheduler';
import { settle, World } from '@test/rules/world';
import { setTimeZone } from '@test/support/timeZone';

import { DEFAULT_FAJR_REMINDER, EVERY_DAY, FAJR_ID } from '../record';
import { ReminderService } from '../reminderService';

const MINUTE = 60_000;
const daily = (time: string, label = '') => ({ time, weekdays: EVERY_DAY, label });
const never = () => new Promise<never>(() => undefined);

/** It is noon on Wednesday 6 January, and Fajr is on for 05:00 unless `fajr` is false. */
async function aPhone({ fajr = true } = {}) {
  const world = new World();
  const scheduler = new MemoryScheduler();
  const locator = new MemoryLocator();
  async function launch(device = scheduler) {
    const foundation = await world.launch({ sync: false });
    const services = {
      reminders: new ReminderService({ ...foundation, scheduler: device, locator }),
    };
    await settle();
    return { ...foundation, ...services };
  }
  const app = await launch();
  if (fajr) await app.reminders.setEnabled(FAJR_ID, true);
  const times = () => scheduler.items.map(({ fireAt }) => dayjs(fireAt).format('DD HH:mm'));
  return { world, scheduler, locator, launch, times, ...app };
}

test('manual 04:30 with +10 holds seven alarms at 04:40, and the record has their ids', async () => {
  const { reminders, records, scheduler, times } = await aPhone();
  reminders.setFajrTime('04:30');
  await records.fajr.patch({ offsetMin: 10 });
  await settle();
  expect(times()).toEqual(['07', '08', '09', '10', '11', '12', '13'].map((day) => `${day} 04:40`));
  expect(records.reminders.find(FAJR_ID).notificationIds).toEqual(await scheduler.pending());

  await reminders.setEnabled(FAJR_ID, false);
  expect(times()).toEqual([]);
  expect(records.reminders.find(FAJR_ID).notificationIds).toEqual([]);
});

test('only the last notification asks the learner to open the app, and opening renews', async () => {
  const { world, scheduler, times } = await aPhone();
  const asking = () => scheduler.items.map(({ body }) => body.includes('افتح التطبيق'));
  expect(asking()).toEqual([...Array(6).fill(false), true]);
  world.clock.set(new Date(2027, 0, 9, 12));
  await world.goTo('foreground');
  expect([times()[0], times().at(-1)]).toEqual(['10 05:00', '16 05:00']);
  expect(asking()).toEqual([...Array(6).fill(false), true]);
});

test("nine daily reminders and Fajr stay under iOS's cap, with every Fajr kept", async () => {
  const { reminders, scheduler } = await aPhone();
  for (let hour = 13; hour < 22; hour++) await reminders.saveStudy(daily(`${hour}:00`));
  reminders.setFajrTime('04:00');
  await settle();
  const ofKind = (kind: string) => scheduler.items.filter((item) => item.kind === kind);
  expect(scheduler.peak).toBeLessThan(64);
  expect(ofKind('fajr')).toHaveLength(7);
  expect(ofKind('study').filter(({ fireAt }) => fireAt < +new Date(2027, 0, 11))).toHaveLength(45);
  expect(ofKind('study').at(-1).body).toContain(strings.reminders.notification.renew);
});

test('a study reminder can be edited, deleted and brought back', async () => {
  const { reminders, records, scheduler, times } = await aPhone({ fajr: false });
  await reminders.saveStudy({ time: '20:00', weekdays: [5, 1, 5], label: ' ' });
  const [{ id, weekdays }] = records.reminders.get().values();
  expect([weekdays, times()]).toEqual([
    [1, 5],
    ['08 20:00', '11 20:00'],
  ]);
  expect(scheduler.items[0].title).toBe('وِرد الدراسة');

  await reminders.saveStudy({ time: '20:00', weekdays: [5], label: 'م'.repeat(50) }, id);
  expect(scheduler.items.map(({ title }) => title)).toEqual(['م'.repeat(40)]);

  const undo = reminders.remove(records.reminders.find(id));
  await reminders.setEnabled(id, true);
  expect([records.reminders.get().size, times()]).toEqual([0, []]);
  undo();
  await settle();
  expect(times()).toEqual(['08 20:00']);
});

test("records written by a restore are followed, and another phone's ids replaced", async () => {
  const { records, scheduler, times } = await aPhone({ fajr: false });
  const restored = { ...DEFAULT_FAJR_REMINDER, enabled: true, notificationIds: ['foreign'] };
  await records.reminders.put(FAJR_ID, restored);
  await settle();
  expect(times()).toHaveLength(7);
  expect(records.reminders.find(FAJR_ID).notificationIds).toEqual(await scheduler.pending());
});

test('a new time zone moves the alarms, whether the app stays open or comes back', async () => {
  setTimeZone('Asia/Riyadh');
  const { world, times } = await aPhone();
  const clockTimes = () => times().map((time) => time.slice(3));
  setTimeZone('Europe/London');
  expect(clockTimes()[0]).toBe('02:00');
  world.clock.advance(MINUTE);
  await settle();
  expect(clockTimes()).toEqual(Array(7).fill('05:00'));
  setTimeZone('Asia/Jakarta');
  await world.goTo('foreground');
  expect(clockTimes()).toEqual(Array(7).fill('05:00'));
});

test.each([
  ['a second before it', 4, 59, 59],
  ['while the system is late with it', 5, 3, 0],
])('opening the app %s neither cancels the alarm nor sets it again', async (_, ...time) => {
  const { world, scheduler, launch, times } = await aPhone();
  world.clock.set(new Date(2027, 0, 7, ...time));
  await launch();
  expect(times()[0]).toBe('07 05:00');
  scheduler.held.delete((await scheduler.pending())[0]);
  await launch();
  expect(times()[0]).toBe('08 05:00');
});

test('after any edits, each cut short by a kill or not, one notification is held for each time', async () => {
  const step = fc.record({
    id: fc.constantFrom('a', 'b', FAJR_ID),
    time: fc.constantFrom('04:30', '13:00', '21:15'),
    on: fc.boolean(),
    killAfter: fc.option(fc.nat(14), { freq: 2 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 6 }), async (steps) => {
      const phone = await aPhone({ fajr: false });
      const { scheduler } = phone;
      const expected = new Map<string, string[]>();
      let { reminders } = phone;
      for (const { id, time, on, killAfter } of steps) {
        let left = killAfter ?? Infinity;
        scheduler.beforeChange = () => (left-- > 0 ? undefined : never());
        if (id === FAJR_ID) reminders.setFajrTime(time);
        else void reminders.saveStudy(daily(time), id);
        void reminders.setEnabled(id, on);
        await settle();
        expected.set(id, on ? Array(7).fill(`${id} ${time}`) : []);
        scheduler.beforeChange = () => undefined;
        // A killed app hears nothing more, unlike another tab.
        phone.world.disk['tabs'].clear();
        if (killAfter !== null) ({ reminders } = await phone.launch());
        const held = scheduler.items.map((n) => `${n.id} ${dayjs(n.fireAt).format('HH:mm')}`);
        expect(held.sort()).toEqual([...expected.values()].flat().sort());
      }
    }),
    { numRuns: 60 },
  );
});

test('two tabs hold the same ids, and an erase in one clears the other', async () => {
  const { reminders, storage, scheduler, launch, world } = await aPhone();
  const otherTab = new MemoryScheduler();
  await launch(otherTab);
  await reminders.saveStudy(daily('20:00'));
  await settle();
  expect(otherTab.held).toEqual(scheduler.held);
  expect(otherTab.held.size).toBe(14);

  await storage.erase();
  await settle();
  expect(otherTab.held.size + scheduler.held.size).toBe(0);
  expect([...world.disk.values.keys()].filter((key) => key.startsWith('learner/'))).toEqual([]);
});

test('an erase in the middle of scheduling and locating leaves nothing behind', async () => {
  const { reminders, storage, scheduler, locator, world } = await aPhone();
  let found: (place: object) => void;
  locator.locate = () => new Promise((resolve) => (found = resolve));
  const locating = reminders.chooseCalculated();
  let erased: Promise<void>;
  scheduler.beforeChange = () => void (erased ??= storage.erase());
  await reminders.saveStudy(daily('20:00'));
  await erased;
  found({ lat: 30, lng: 31 });
  await locating;
  world.clock.advance(5 * MINUTE);
  await settle();
  expect(scheduler.items).toEqual([]);
  expect([...world.disk.values.keys()].filter((key) => key.startsWith('learner/'))).toEqual([]);
});

test('cancelAll clears the device, also of what no record knows', async () => {
  const { reminders, scheduler } = await aPhone();
  await scheduler.schedule({ id: 'stray', kind: 'study', title: '', body: '' }, 1);
  void reminders.refresh();
  await reminders.cancelAll();
  expect(scheduler.items).toEqual([]);
});

test('with notifications refused a reminder is saved but disabled, until they are allowed', async () => {
  const { world, scheduler, launch, times } = await aPhone({ fajr: false });
  Object.assign(scheduler, { status: 'unasked', answer: 'denied' });
  const { reminders, records } = await launch();
  expect(scheduler.status).toBe('unasked');
  await reminders.saveStudy(daily('20:00'), 'a');
  expect(reminders.state.get().permission).toBe('denied');
  expect(records.reminders.find('a')).toMatchObject({ time: '20:00', enabled: false });
  expect(times()).toEqual([]);

  for (const [status, enabled, held] of [
    ['granted', true, 7],
    ['denied', false, 0],
  ] as const) {
    scheduler.status = status;
    await world.goTo('foreground');
    expect([records.reminders.find('a').enabled, times().length]).toEqual([enabled, held]);
  }
});

test('a device that refuses to schedule is reported, and tried again', async () => {
  const { reminders, scheduler, world, times } = await aPhone({ fajr: false });
  scheduler.beforeChange = () => Promise.reject(new Error('refused'));
  await reminders.setEnabled(FAJR_ID, true);
  expect(reminders.state.get().failed).toBe(true);
  scheduler.beforeChange = () => undefined;
  world.clock.advance(MINUTE);
  await settle();
  expect([reminders.state.get().failed, times().length]).toEqual([false, 7]);
});

test('calculated mode locates once and keeps coarse coordinates, out of the mirror', async () => {
  setTimeZone('Asia/Riyadh');
  const { reminders, records, locator, launch, world, times } = await aPhone();
  const locate = jest.spyOn(locator, 'locate');
  expect(await reminders.chooseCalculated()).toBe('located');
  await settle();
  expect(records.fajr.get()).toMatchObject({ mode: 'calculated', lat: 21.43, lng: 39.83 });
  await launch();
  expect(times()[0]).toBe('07 05:39');
  expect(locate).toHaveBeenCalledTimes(1);
  expect([...world.disk.mirrored.values()].join()).not.toContain('21.43');
});

test('no fix changes nothing, and a refusal falls back to manual and forgets the place', async () => {
  const { reminders, records, locator, world } = await aPhone();
  await reminders.chooseCalculated();
  locator.locate = () => Promise.reject(new Error('location services are off'));
  expect(await reminders.chooseCalculated()).toBe('unavailable');
  locator.locate = never;
  const waiting = reminders.chooseCalculated();
  world.clock.advance(MINUTE);
  expect([await waiting, records.fajr.get().mode]).toEqual(['unavailable', 'calculated']);

  locator.locate = async () => 'denied';
  expect(await reminders.chooseCalculated()).toBe('denied');
  expect(records.fajr.get()).toMatchObject({ mode: 'manual', lat: null, lng: null });
});

test('a position that arrives after the learner went back to manual is dropped', async () => {
  const { reminders, records } = await aPhone();
  const locating = reminders.chooseCalculated();
  reminders.chooseManual();
  await locating;
  expect(records.fajr.get()).toMatchObject({ mode: 'manual', lat: null });
});

test('editing a reminder leaves its switch as it was', async () => {
  const { reminders, records, times } = await aPhone({ fajr: false });
  await reminders.saveStudy(daily('20:00'), 'r1');
  await reminders.setEnabled('r1', false);
  await reminders.saveStudy(daily('21:00'), 'r1');
  expect([records.reminders.find('r1').time, times()]).toEqual(['21:00', []]);
  await reminders.setEnabled('r1', true);
  await reminders.saveStudy(daily('22:00'), 'r1');
  expect(times()[0]).toBe('06 22:00');
});

test.each([
  ['Africa/Cairo', 'Egyptian'],
  ['Asia/Riyadh', 'UmmAlQura'],
  ['Asia/Jakarta', 'Singapore'],
  ['America/Toronto', 'NorthAmerica'],
  ['Europe/Berlin', 'MuslimWorldLeague'],
])('in %s the method is %s, until the learner chooses one', async (zone, method) => {
  setTimeZone(zone);
  const { reminders, records } = await aPhone();
  await reminders.chooseCalculated();
  expect(records.fajr.get().method).toBe(method);
  reminders.chooseMethod('Karachi');
  await reminders.chooseCalculated();
  expect(records.fajr.get().method).toBe('Karachi');
});

test('a position saved by 1.0.0 keeps its method, and its alarm tells of the next journey', async () => {
  setTimeZone('Africa/Cairo');
  const { world, launch, scheduler } = await aPhone();
  const data = { mode: 'calculated', method: 'UmmAlQura', offsetMin: 0, lat: 30.04, lng: 31.24 };
  world.disk.values.set('learner/fajr/only', JSON.stringify({ v: 1, data }));
  const { reminders, records } = await launch();
  const warns = () => scheduler.items[0].body.includes(strings.reminders.fajr.travelled);
  expect(warns()).toBe(false);
  await reminders.chooseCalculated();
  expect(records.fajr.get().method).toBe('UmmAlQura');

  setTimeZone('Asia/Riyadh');
  await world.goTo('foreground');
  expect(warns()).toBe(true);
});
