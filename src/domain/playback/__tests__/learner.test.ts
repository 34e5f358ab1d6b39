import fc from 'fast-check';

import { MemoryDocuments } from '@test/rules/memoryDocuments';
import { settle } from '@test/rules/world';
import { aLesson } from '@test/support/catalogFixture';

import { BackupService } from '../../backup/backupService';
import { Listener } from './listener';

const LENGTHS = { l1: 1500, l2: 2710, l3: 9000, l4: 9000 };
const LESSONS = Object.keys(LENGTHS);
/** A place is saved every 5 s, and resumed 3 s early. */
const NEAR_SEC = 8;
const TICK_SEC = 20;

type Spot = { lesson: string; sec: number };
const near = (a: Spot | undefined, b: Spot) =>
  a?.lesson === b.lesson && Math.abs(a.sec - b.sec) <= NEAR_SEC;

/** Someone who watches the learner, and knows nothing of the app but what its speaker plays. */
class Onlooker {
  studied: Spot;
  /** The end of one lesson and the opening of the next are one place. */
  private sameAsStudied?: Spot;
  /** The learner is at the studied place, so that listening moves it along. */
  private there = true;
  /** They have done nothing since but open a lesson at a place that it already had. */
  private onlyHopped = false;
  private listenedSec = 0;

  constructor(private at: Spot) {
    this.studied = at;
  }

  hears(to: Spot, awake: boolean) {
    const { at, studied } = this;
    const from = at.lesson === to.lesson ? at.sec : to.sec - TICK_SEC;
    const passes = to.lesson === studied.lesson && from < studied.sec && to.sec >= studied.sec;
    const heardSec = (at.lesson === to.lesson ? to.sec : LENGTHS[at.lesson]) - at.sec;
    this.at = to;
    this.listenedSec = awake ? this.listenedSec + heardSec : 0;
    this.there = awake && (this.there || passes || this.listenedSec >= 300);
    this.onlyHopped &&= awake;
    if (!this.there) return;
    this.studied = to;
    this.sameAsStudied = at.lesson === to.lesson ? undefined : { ...at, sec: LENGTHS[at.lesson] };
  }

  isStudied(spot: Spot) {
    return near(spot, this.studied) || near(this.sameAsStudied, spot);
  }

  sees(move: 'seek' | 'hop' | 'back', to: Spot) {
    const { at } = this;
    const distance = at.lesson === to.lesson ? Math.abs(at.sec - to.sec) : Infinity;
    this.at = to;
    if (distance < 5) return;
    // A lesson that was opened by choice is being studied, once it is past its first seconds.
    if (move === 'seek' && !this.there && this.onlyHopped && at.sec >= 10) this.studied = at;
    this.onlyHopped = move !== 'seek' && (this.there || this.onlyHopped);
    if (distance > 120 || this.there) this.listenedSec = 0;
    this.there = move !== 'seek' && near(to, this.studied);
  }
}

async function start(world: Listener) {
  const app = await world.start();
  const documents = new MemoryDocuments();
  app.engine.tickMs = TICK_SEC * 1000;
  const spot = () => ({ lesson: app.state().lessonId, sec: app.playback.positionSec() });
  return { ...app, spot, documents, backup: new BackupService({ ...app, documents }) };
}

function aPhone() {
  const world = new Listener();
  const lessons = world.server.catalog.lessons.filter(({ id }) => id in LENGTHS);
  world.server.publish({
    lessons: lessons.map((lesson) =>
      aLesson(lesson.id, { ...lesson, durationSec: LENGTHS[lesson.id] }),
    ),
  });
  return world;
}

/** Anywhere in a lesson, and often in the last tenth or past the end, where slips do most harm. */
const share = fc.oneof(fc.integer({ min: 0, max: 85 }), fc.constantFrom(93, 100));
const lesson = fc.constantFrom(...LESSONS);
const step = fc.oneof(
  { weight: 4, arbitrary: fc.tuple(fc.constant('listen'), fc.constantFrom(20, 100, 320)) },
  { weight: 3, arbitrary: fc.tuple(fc.constant('slip'), share) },
  { weight: 3, arbitrary: fc.tuple(fc.constant('jump'), share, lesson) },
  { weight: 2, arbitrary: fc.tuple(fc.constant('hop'), lesson) },
  { weight: 2, arbitrary: fc.tuple(fc.constant('back')) },
  fc.tuple(fc.constantFrom('sleep', 'passage')),
  fc.tuple(fc.constant('restart')),
  fc.tuple(fc.constant('restore'), lesson),
);

test('whatever the learner does, the last place really studied is current, or one tap away', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 14, size: 'max' }), async (steps) => {
      let app = await start(aPhone());
      app.playback.play('l2');
      await app.engine.run(320);
      const onlooker = new Onlooker(app.spot());

      async function listen(seconds: number, awake = true) {
        for (let sec = 0; sec < seconds; sec += TICK_SEC) {
          await app.engine.run(TICK_SEC);
          onlooker.hears(app.spot(), awake);
        }
      }
      const play = () => app.state().playing || app.playback.toggle();

      for (const [name, first, second] of steps) {
        const { playback } = app;
        // A track's last lesson has none after it, and the onlooker has no rule for starting again.
        if (app.spot().sec > 7500) break;
        if (name === 'listen') {
          play();
          await listen(first);
        } else if (name === 'slip' || name === 'jump') {
          const id = second ?? app.spot().lesson;
          const sec = Math.floor((Math.min(LENGTHS[id], 7000) * first) / 100);
          if (name === 'slip') playback.scrubTo(sec);
          else playback.play(id, { atSec: sec });
          onlooker.sees('seek', app.spot());
        } else if (name === 'hop' || name === 'back') {
          if (name === 'hop') playback.play(first);
          else playback.goBack();
          onlooker.sees(name, app.spot());
        } else if (name === 'passage') {
          playback.playPassage({ lessonId: 'l2', timeSec: 2500, endSec: 2560 });
          await app.engine.run(40);
          playback.leavePassages();
        } else if (name === 'sleep') {
          play();
          app.timer.start(15);
          await listen(600);
          await listen(300, false);
        } else if (name === 'restart') {
          await settle();
          app = await start(app.world);
        } else {
          const file = (await app.backup.create()).content;
          const world = aPhone();
          world.clock.set(new Date(app.world.clock.now() + 360_000));
          app = await start(world);
          app.playback.play(first);
          app.engine.tickMs = 1000;
          await app.engine.run(2);
          app.engine.tickMs = TICK_SEC * 1000;
          app.documents.picked = file;
          await app.backup.restore();
        }
        await settle();

        const { studied } = onlooker;
        if (studied.sec < 10 || onlooker.isStudied(app.spot())) continue;
        // The tap is made on a copy of the phone, so that the learner's own day goes on.
        const copy = aPhone();
        for (const entry of app.world.disk.values) copy.disk.values.set(...entry);
        const tapped = await start(copy);
        tapped.playback.goBack();
        expect({ studied, oneTapAway: onlooker.isStudied(tapped.spot()) || tapped.spot() }).toEqual(
          {
            studied,
            oneTapAway: true,
          },
        );
      }
    }),
    { numRuns: 40 },
  );
}, 60_000);
