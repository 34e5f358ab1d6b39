import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseTypedChapters } from '../typedChapters';
import { typedPageFaults, withTypedTurns } from '../typedPages';

const parsed = (text) => {
  const { lines, faults } = parseTypedChapters(text);
  assert.deepEqual(faults, []);
  return lines.map(({ second, title, volume, page }) => [second, title, volume, page]);
};
const TITLE = 'باب فضل العلم';

test('reads a line however it is typed', () => {
  for (const line of [
    '12:40 باب فضل العلم ص 20',
    '١٢:٤٠ - باب فضل العلم ص٢٠',
    '\u200F۱۲:۴۰ – باب فضل العلم (ص ۲۰)',
    '[00:12:40] باب فضل العلم، صفحة 20',
    '3. 12:40\tباب فضل العلم - ص: 20.',
    '• 12:40-15:00 باب فضل العلم صـ 20-22',
    '12:40 ص 20 باب فضل العلم',
    '00:12:40.250 باب فضل العلم ص. 20',
    'باب فضل العلم ص 20 - 12:40',
  ]) {
    assert.deepEqual(parsed(line), [[760, TITLE, undefined, 20]], line);
  }
});

test('reads volumes, skips a heading and empty lines, and puts the lines in order', () => {
  assert.deepEqual(
    parsed(`فصول الدرس 3\n-----\n\n1:02:15 ج 2 ص 7\n\n75:00 الختام\n0:00 ${TITLE}\n`),
    [
      [0, TITLE, undefined, undefined],
      [3735, undefined, 2, 7],
      [4500, 'الختام', undefined, undefined],
    ],
  );
});

test('leaves in a title what only looks like a page', () => {
  for (const title of ['تفسير سورة ص 20', 'شرح النص 3', 'الحديث ٤٠ (تتمة)', '5 مسائل']) {
    assert.deepEqual(parsed(`1:00 ${title}`), [[60, title, undefined, undefined]]);
  }
});

test('names the line that it cannot read', () => {
  const faultOf = (text) => parseTypedChapters(text).faults.join();
  assert.match(faultOf('0:00 مقدمة\n12.40 باب'), /line 2, «12.40 باب», has no time/);
  assert.match(faultOf('12.40 باب'), /line 1.*has no time/);
  assert.match(faultOf('12:75 باب'), /more than 59/);
  assert.match(faultOf('12:40'), /neither a title nor a page/);
  assert.match(faultOf('مقدمة\nخاتمة'), /no line begins with a time/);
  const { lines } = parseTypedChapters('0:00 ص 9\n1:00 ج 2 ص 5\n2:00 ص 9\n3:00 ج 3 ص 1');
  assert.match(
    typedPageFaults(lines, [10, 8]).join(),
    /^line 3 names page 9.*line 4 names volume 3/,
  );
});

test('typed pages win, and computed ones fill in between only where they agree', () => {
  const turns = (...pairs) => pairs.map(([second, page]) => ({ second, bookId: 'b', page }));
  const computed = turns([10, 3], [100, 4], [200, 5], [290, 6]);
  assert.deepEqual(withTypedTurns(computed, turns([0, 9])), turns([0, 9]));
  assert.deepEqual(
    withTypedTurns(computed, turns([0, 3], [300, 6])),
    turns([0, 3], [100, 4], [200, 5], [300, 6]),
  );
  assert.deepEqual(withTypedTurns(computed, turns([210, 4])), turns([10, 3], [100, 4]));
  assert.deepEqual(withTypedTurns(computed, []), computed);
});
