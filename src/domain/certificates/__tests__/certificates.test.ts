import fc from 'fast-check';

import { MemoryDocuments } from '@test/rules/memoryDocuments';
import { memoryPress } from '@test/rules/memoryPress';
import { settle, World } from '@test/rules/world';
import { aCatalog, aLesson } from '@test/support/catalogFixture';
import { setTimeZone } from '@test/support/timeZone';

import { Catalog } from '../../catalog/catalog';
import { CertificateService } from '../certificateService';
import { fitText } from '../fitText';
import { checkName } from '../name';
import type { Certificate } from '../record';
import { trackOf } from '../trackOf';

async function launch(world = new World()) {
  const foundation = await world.launch();
  const documents = new MemoryDocuments();
  const deps = { ...foundation, documents, certificatePress: memoryPress };
  const finish = (...ids: string[]) => {
    const { catalog } = foundation.catalog.state.get();
    for (const id of ids) foundation.progress.toggleCompleted(catalog.lesson(id));
  };
  return { world, finish, ...deps, certificates: new CertificateService(deps) };
}

test.each([
  'عبد الله',
  'عَبْدُ الرَّحْمٰنِ',
  'علی\u200Cرضا',
  'Jean-Luc Müller',
  '王伟',
  'मोहम्मद',
  'مُ'.repeat(60),
  '𠮷'.repeat(60),
])('%s is a name', (name) => {
  expect(checkName(name)).toEqual({ name });
});

test.each([
  ['A', 'short'],
  ['  ', 'short'],
  ['مُّ', 'short'],
  ['- -', 'short'],
  ['ــــ', 'short'],
  ['م'.repeat(61), 'long'],
  ['أحمد 2', 'characters'],
  ['<b>أحمد</b>', 'characters'],
  ['../أحمد', 'characters'],
  ['أحمد 🙂', 'characters'],
  [`أحم${'ُ'.repeat(9)}د`, 'characters'],
])('"%s" is refused as %s', (name, problem) => {
  expect(checkName(name)).toEqual({ problem });
});

test('a pasted name loses its stray spaces and unseen marks', () => {
  expect(checkName('\u200F عبد\u00A0 الله\u202C\n')).toEqual({ name: 'عبد الله' });
});

test('whatever is accepted is accepted again unchanged, and holds no markup', () => {
  const unit = fc.constantFrom(...'محدaZ王  -َّ\u200C\u200F\n<&');
  fc.assert(
    fc.property(fc.string({ unit }), (typed) => {
      const checked = checkName(typed);
      if (!('name' in checked)) return;
      expect(checkName(checked.name)).toEqual(checked);
      expect(checked.name).not.toMatch(/[<&\n]|^ | $/);
    }),
    { numRuns: 500 },
  );
});

test('fitting keeps every word, on two lines at most, and never enlarges', () => {
  const word = fc.string({ unit: fc.constantFrom(...'صبامWi王﷽'), minLength: 1 });
  fc.assert(
    fc.property(fc.array(word, { minLength: 1, maxLength: 30, size: 'max' }), (words) => {
      const { lines, size } = fitText(words.join(' '), { width: 700, size: 44, twoLineSize: 26 });
      expect(lines.join(' ')).toBe(words.join(' '));
      expect(lines.length).toBeLessThanOrEqual(2);
      expect(size).toBeLessThanOrEqual(lines.length === 1 ? 44 : 26);
      expect(size).toBeGreaterThan(0);
    }),
  );
});

test('an unfinished, empty or unknown track, or a bad name, issues nothing', async () => {
  const world = new World();
  world.server.catalog = aCatalog({ lessons: [aLesson('l1'), aLesson('l2')] });
  const { certificates, records, finish } = await launch(world);
  finish('l1');
  for (const trackId of ['t1', 't2', 'gone']) {
    expect(certificates.issue(trackId, 'أحمد')).toEqual({ problem: 'unfinished' });
  }
  finish('l2');
  expect(certificates.issue('t1', 'A')).toEqual({ problem: 'short' });
  expect(records.certificates.get().size).toBe(0);
});

test("the number has the track's place and the local date; the page has the day of finishing", async () => {
  setTimeZone('Asia/Riyadh');
  const { certificates, finish, world, documents } = await launch();
  finish('l4');
  world.clock.set(new Date(2027, 1, 1, 0, 30));
  const issued = certificates.issue('t2', ' أحمد ') as Certificate;
  expect(issued.number).toMatch(/^T2-20270201-[0-9A-Z]{4}$/);

  setTimeZone('Pacific/Pago_Pago');
  expect(await certificates.save(issued)).toBe('saved');
  await certificates.share(issued);
  expect(documents.shared).toEqual(documents.saved);
  const [{ name, content }] = documents.saved;
  expect(name).toBe(`شهادة ${issued.number}.txt`);
  expect(String(content).split('\n')).toEqual(
    expect.arrayContaining(['أحمد', 'التزكية والسلوك', '6 يناير 2027', '10 دقائق', issued.number]),
  );
});

test('a corrected name makes another certificate, and a second tap does not', async () => {
  const { certificates, records, finish } = await launch();
  finish('l4');
  const first = certificates.issue('t2', 'احمد');
  expect(certificates.issue('t2', 'احمد')).toEqual(first);
  certificates.issue('t2', 'أحمد');
  expect(
    new Set(
      records.certificates
        .get()
        .values()
        .map(({ number }) => number),
    ).size,
  ).toBe(2);
});

test('a certificate outlives its track', async () => {
  const { certificates, finish, world } = await launch();
  finish('l4');
  const issued = certificates.issue('t2', 'أحمد') as Certificate;
  await settle();
  world.server.catalog = aCatalog({ catalogId: 'new', tracks: [], sections: [], lessons: [] });
  const later = await launch(world);
  expect(later.catalog.state.get().catalog.track('t2')).toBeUndefined();
  await later.certificates.save(later.records.certificates.find(issued.id));
  expect(String(later.documents.saved[0].content)).toContain('التزكية والسلوك');
});

describe('a certificate finds its track again', () => {
  const earned = {
    trackId: 'old',
    trackTitle: 'العقيدة',
    lessonIds: ['a', 'b', 'c'],
    totalSec: 1800,
  };
  const first = { ...earned, lessonIds: undefined };

  /** Each track as `id title lessons…`. */
  function catalogOf(tracks: string[]) {
    const parts = tracks.map((track) => track.split(' '));
    const byId = (items) => new Map(items.map((item) => [item.id, item]));
    const lessons = parts.flatMap(([sectionId, , ...ids]) =>
      ids.map((id) => aLesson(id, { sectionId })),
    );
    const items = {
      tracks: byId(parts.map(([id, title]) => ({ id, title }))),
      sections: byId(parts.map(([id]) => ({ id, trackId: id }))),
      lessons: byId(lessons),
      books: new Map(),
      videos: new Map(),
    };
    return new Catalog(items as never, false);
  }

  test.each([
    ['a new id and title', earned, ['x الفقه d', 'new التوحيد intro a b c'], 'new'],
    ['its id given to another track', earned, ['old الفقه a d e', 'new العقيدة b c'], 'new'],
    ['new lesson ids too', earned, ['new العقيدة p q r'], 'new'],
    ['a new title alone', first, ['old التوحيد a b c'], 'old'],
    ['a new id, from 1.0.0', first, ['x الفقه d', 'new العقيدة intro a b c'], 'new'],
    ['nothing but a lesson in common', earned, ['x الفقه a d e'], undefined],
    ['two tracks of its title', first, ['x العقيدة a b c', 'y العقيدة p q r'], undefined],
    ['its id and title on different tracks', first, ['old الفقه d', 'y العقيدة a b c'], undefined],
    ['a far longer track of its title', first, ['x العقيدة p q r s t u v w'], undefined],
  ])('with %s', (_, certificate, tracks, expected) => {
    expect(trackOf(certificate as Certificate, catalogOf(tracks))?.id).toBe(expected);
  });
});
