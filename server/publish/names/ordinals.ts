import { foldArabic } from '@/core/text/fold';

function numbered(groups: string[], valueAt: (index: number) => number): [string, number][] {
  return groups.flatMap((group, index) =>
    group.split(' ').map((word): [string, number] => [foldArabic(word), valueAt(index)]),
  );
}

const withEndings = (stems: string[], endings: string[]) =>
  stems.map((stem) => endings.map((ending) => stem + ending).join(' '));

const UNITS = ['الثاني', 'الثالث', 'الرابع', 'الخامس', 'السادس', 'السابع', 'الثامن', 'التاسع'];
const TENS = ['العشر', 'الثلاث', 'الأربع', 'الخمس', 'الست', 'السبع', 'الثمان', 'التسع'];
const HUNDREDS = ['الثلاث', 'الأربع', 'الخمس', 'الست', 'السبع', 'الثمان', 'التسع'];

const VALUES = new Map([
  ...numbered(['الأول الأولى الحادي الحادية الواحد الواحدة'], () => 1),
  ...numbered(withEndings([...UNITS, 'العاشر'], ['', 'ة']), (index) => index + 2),
  ...numbered(withEndings(TENS, ['ون', 'ين']), (index) => (index + 2) * 10),
  ...numbered(['المائة المئة', 'المائتان المائتين المئتان المئتين'], (index) => (index + 1) * 100),
  ...numbered(withEndings(HUNDREDS, ['مائة', 'مئة']), (index) => (index + 3) * 100),
  ...numbered(['الألف'], () => 1000),
]);

const WORD = [...VALUES.keys()].join('|');
const PART = `(?:${WORD})(?: ?عشره?)?(?!\\p{L}| النوويه| حديثا)`;
// «ربيع الأول» and «جمادى الأولى» are months, and «الأربعون النووية» a book: none counts.
const ORDINAL = new RegExp(`(?<!\\p{L}|ربيع |جمادي )${PART}(?: (?:و ?|بعد )${PART})*`, 'gu');
const ONE_PART = new RegExp(`(${WORD})( ?عشره?)?(?!\\p{L})`, 'gu');

/** Writes the ordinals of folded text in digits: «الحادي والعشرون بعد المئة» becomes 121. */
export function ordinalsToDigits(folded: string): string {
  return folded.replace(ORDINAL, (phrase) => {
    let sum = 0;
    for (const [, word = '', teen] of phrase.matchAll(ONE_PART)) {
      sum += (VALUES.get(word) ?? 0) + (teen ? 10 : 0);
    }
    return String(sum);
  });
}
