import fc from 'fast-check';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { NEEDS_SHARED_DATA, sharedFile } from '../../../testing/sharedData';
import { TestSite } from '../../../testing/testSite';
import { Findings } from '../../findings';
import { LIMITS } from '../../limits';
import { tidyName, titleOf } from '../../names/parseName';
import { parseGlossary } from '../parseGlossary';
import { readGlossary } from '../readGlossary';

const SEEDED = { seed: 1445, numRuns: 500 };

const placed = (name: string) => ({ name, shown: name, title: titleOf(name, 'الدرس') });
const section = (name: string, lessons: string[]) => ({
  ...placed(name),
  lessons: lessons.map((lesson) => ({ ...placed(lesson), file: `${name}/${lesson}` })),
});
const TRACKS = [
  {
    ...placed('1 العقيدة'),
    description: '',
    sections: [
      section('1 التوكل', ['01 مقدمة', '02 معنى التوكل', '03', '04 شرح', '05 شرح']),
      section('2 الإيمان', ['01 مقدمة']),
    ],
  },
];

async function read(content: string | Buffer) {
  const site = new TestSite().write({ 'glossary.csv': content });
  const findings = new Findings();
  const terms = await readGlossary(
    { file: site.path('glossary.csv'), shown: '' },
    TRACKS,
    findings,
  );
  site.dispose();
  return {
    rows: terms.map((it) => [it.term, it.definition, ...it.lessons.map(({ file }) => file)]),
    problems: findings.problems.map(({ cause }) => cause),
    skipped: findings.skipped.map(({ cause }) => cause),
  };
}

const CLEAN = [
  ['التَّوَكُّل', 'الاعتماد, مع السبب; لا "التواكل"', '1 التوكل/02 معنى التوكل', '1 التوكل/03'],
  ['المتن', 'نص\nالكتاب'],
];
const body = (d: string) =>
  `التَّوَكُّل${d}"الاعتماد, مع السبب; لا ""التواكل"""${d}معنى التوكل|الدرس 3\nالمتن${d}"نص\nالكتاب"${d}\n`;
const table = (d = ',', header = 'term,definition,lessons') =>
  `${header.replaceAll(',', d)}\n${body(d)}`;

const AS_SAVED = {
  plainly: table(),
  'with a BOM and CRLF': `\uFEFF${table().replaceAll('\n', '\r\n')}`,
  'with semicolons': table(';'),
  'with tabs': table('\t'),
  'with Arabic commas': table('،'),
  'with a space after each comma': table(', '),
  'under title rows': `sep=;\nمعجم "الدورة, الأولى;;\n;;\n\n${table(';')};;\n\n`,
  'with Arabic headers': table(',', 'المُصطلح,التعريف,الدروس المرتبطة'),
  'with headers in any case': table(',', '" TERM ",Definition:,Lessons (optional)'),
  'twice over, with letters as headings': `${table()}حرف الميم,,\n${table()}ي\n`,
  'with decomposed letters and direction marks': table()
    .normalize('NFD')
    .replace('المتن', '\u200F$&'),
  'in another order, after an empty column': [
    '\tlessons\tdefinition\tterm',
    '\tمعنى التوكل | الدرس ٣\tالاعتماد, مع السبب; لا "التواكل"\tالتَّوَكُّل',
    '\t\t"نص\nالكتاب"\tالمتن',
  ].join('\n'),
};

for (const [how, text] of Object.entries(AS_SAVED)) {
  test(`reads a glossary saved ${how}`, async () => {
    const rows = CLEAN.map((row) => row.map((cell) => cell.normalize('NFC')));
    assert.deepEqual(await read(text), { rows, problems: [], skipped: [] });
  });
}

test('finds lessons by title, by file name and within a section', async () => {
  const cells = {
    مقدمه: ['1 التوكل/01 مقدمة', '2 الإيمان/01 مقدمة'],
    'الإيمان / مقدمة': ['2 الإيمان/01 مقدمة'],
    '1 العقيدة/1 التوكل/01 مقدمة.mp3': ['1 التوكل/01 مقدمة'],
    '5 - شرح': ['1 التوكل/05 شرح'],
  };
  for (const [cell, lessons] of Object.entries(cells)) {
    const { rows } = await read(`term,definition,lessons\nسند,طريق,${cell}`);
    assert.deepEqual(rows, [['سند', 'طريق', ...lessons]]);
  }
});

test('keeps two meanings of one word, and names a column that it does not read', async () => {
  const { rows, skipped } = await read('term,definition,المصدر\nعين,"باصرة" ترى,ق\nعين,ماء,ق');
  assert.deepEqual(rows, [
    ['عين', '"باصرة" ترى'],
    ['عين', 'ماء'],
  ]);
  assert.match(skipped.join(), /the column «المصدر»/);
});

test('a term that reads like a header is still a term', async () => {
  assert.deepEqual((await read('term,definition\nاللفظ,المعنى')).rows, [['اللفظ', 'المعنى']]);
});

test('lists every faulty row by its number in the sheet', async () => {
  const lines = ['معجم', 'term,definition,lessons', 'سند,"سطر\nوسطر",', '', 'متن,نص,غائب', ',يتيم'];
  const { problems } = await read([...lines, 'علة,', 'شاذ,أ,ب,ج', '???,???'].join('\n'));
  const expected = [
    /^row 5: no lesson is called «غائب»/,
    /^row 6: it has no term/,
    /^row 7: «علة» has no definition/,
    /^row 8: it has more cells than the header/,
    /^row 9: .*question marks.*CSV UTF-8/,
  ];
  assert.equal(problems.length, expected.length);
  expected.forEach((pattern, index) => assert.match(problems[index], pattern));
});

const rowsOf = (count: number) =>
  `term,definition\n${Array.from({ length: count }, (_, n) => `t${n},d\n`).join('')}`;

const REFUSED: Record<string, [string | Buffer, RegExp]> = {
  'Windows-1256': [
    Buffer.from('term,definition\n\xe3\xca\xe4,x', 'latin1'),
    /not UTF-8.*"CSV UTF-8"/,
  ],
  'UTF-16': [Buffer.from(table(), 'utf16le'), /not UTF-8.*"CSV UTF-8"/],
  'a missing header': [body(','), /no header row/],
  'an unclosed quote': ['term,definition\nسند,طريق\nمتن,"نص\nعلة,سبب', /^row 3: a quotation mark/],
  'a quote that swallows rows': ['term,definition\nمتن,"نص\nعلة,"سبب" خفي', /^row 2: a quotation/],
  'too many rows': [rowsOf(LIMITS.glossaryRows + 1), /more than 50,000 rows/],
  'too long a term': [`term,definition\n${'س'.repeat(201)},x`, /limit of 200/],
  'too long a definition': [`term,definition\nسند,${'س'.repeat(20_001)}`, /limit of 20,000/],
};

for (const [what, [content, cause]] of Object.entries(REFUSED)) {
  test(`refuses ${what}`, async () => assert.match((await read(content)).problems.join(), cause));
}

test('empty rows do not count against the limit', async () => {
  const { rows, problems } = await read(`${rowsOf(LIMITS.glossaryRows)},\n\n,\n`);
  assert.deepEqual([rows.length, problems], [LIMITS.glossaryRows, []]);
});

test('reads a real dictionary whole', NEEDS_SHARED_DATA, async () => {
  const { rows, problems } = await read(readFileSync(sharedFile('glossary.csv')));
  assert.deepEqual([rows.length, problems], [1120, []]);
});

const awkward = fc.constantFrom(...'ع|ل|م|َ|x|1|=|,|;|،|"|""|\t|\n| |\u200F'.split('|'));

test('whatever a spreadsheet writes is read back as it was', () => {
  const cell = fc.string({ unit: awkward }).map((text) => `سن${text}د`);
  const rows = fc.uniqueArray(fc.tuple(cell, cell), { selector: ([term]) => tidyName(term) });
  const quoted = (text: string) =>
    /[",;\t\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
  const property = fc.property(rows, fc.constantFrom(',', ';', '\t'), (given, delimiter) => {
    const lines = [['term', 'definition'], ...given].map((row) => row.map(quoted).join(delimiter));
    const { terms, faults } = parseGlossary(lines.join('\n'), () => []);
    assert.deepEqual(faults, []);
    assert.deepEqual(
      terms.map(({ term, definition }) => [term, definition]),
      given.map(([term, definition]) => [tidyName(term), definition.normalize('NFC')]),
    );
  });
  fc.assert(property, SEEDED);
});

test('any text gives whole terms, or a cause with its row', () => {
  const noise = fc.oneof(
    fc.string({ unit: awkward, maxLength: 60 }),
    fc.string({ unit: 'binary' }),
  );
  const property = fc.property(noise, (text) => {
    let result;
    try {
      result = parseGlossary(`term,definition,lessons\n${text}`, () => []);
    } catch (error) {
      return assert.match((error as Error).message, /^row \d+: a quotation mark/);
    }
    for (const { term, definition } of result.terms) assert.ok(term && definition);
    for (const fault of result.faults) assert.match(fault, /^row \d+: /);
  });
  fc.assert(property, { ...SEEDED, numRuns: 2000 });
});
