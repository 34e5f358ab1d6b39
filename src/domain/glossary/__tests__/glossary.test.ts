import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { existsSync, readFileSync } from 'node:fs';

import { aTerm } from '@test/support/catalogFixture';

import { sharedFile } from '../../../../server/testing/sharedData';
import { Glossary } from '../glossary';

const glossaryOf = (names: string[]) => new Glossary(names.map((name, i) => aTerm(`w${i}`, name)));
const namesOf = (terms) => terms.map(({ term }) => term);
const asTyped = (name: string) => name.replace(/\p{M}/gu, '').replace(/[أإآ]/g, 'ا');

test('the order is Arabic and ignores the article, but not an alef and lam of the word itself', () => {
  const ordered = [
    'الإِخْلَاص',
    'اِلْتِزَام',
    'الْتِفَات',
    'إِلْحَاد',
    'الله',
    'آلة',
    'الإيمان',
    'بدعة',
    '«التَّوَكُّل»',
    'ٱلْحَدِيث',
    'زكاة',
    'النية',
    'الهجرة',
    'ورع',
    'اليقين',
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(ordered, { minLength: ordered.length }), (names) => {
      expect(namesOf(glossaryOf(names).terms)).toEqual(ordered);
    }),
  );
});

describe('search', () => {
  const glossary = glossaryOf(['الاستعلام', 'أهل العِلْم', 'علم الحديث', 'العِلْمُ', 'الإِيمَان']);

  test.each([
    ['علم', ['العِلْمُ', 'علم الحديث', 'أهل العِلْم']],
    ['العلم', ['العِلْمُ', 'علم الحديث', 'أهل العِلْم']],
    ['ايمان', ['الإِيمَان']],
    [' الأَيمـان ', ['الإِيمَان']],
    ['علام', ['الاستعلام']],
    ['الحديث علم', ['علم الحديث']],
    ['للإيمان', ['الإِيمَان']],
    ['ٱلۡإِيمَٰنَ', ['الإِيمَان']],
    ['(', []],
  ])('«%s» gives the best matches first', (typed, found) => {
    expect(namesOf(glossary.search(typed))).toEqual(found);
  });

  test('nothing typed lists them all', () => {
    expect(glossary.search(' ')).toBe(glossary.terms);
  });
});

const MUGHRIB = sharedFile('glossary.csv');

(existsSync(MUGHRIB) ? test : test.skip)(
  "each of a real lexicon's terms is the first hit for itself",
  () => {
    const names: string[] = parse(readFileSync(MUGHRIB), { from: 2 }).map(([name]) => name);
    const glossary = glossaryOf(names);
    const spelling = (name: string) => asTyped(name).replace(/ة/g, 'ه').replace(/ى/g, 'ي');
    const missed = names.filter((name) => {
      const [first] = glossary.search(asTyped(name));
      return !first || spelling(first.term) !== spelling(name);
    });
    expect(missed).toEqual([]);
  },
);
