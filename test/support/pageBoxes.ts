const LINES = ['طلب العلم سبيل الفهم', 'والصبر على التوكل زاد', 'ومن قيد فائدته حفظها'];

/** Three lines of four words, as the publisher stores them: 0.05 of the sheet apart, from 0.1. */
export function aPageOfBoxes(page: number, source: 'layer' | 'ocr') {
  const lines = LINES.map((text, line) => ({
    words: text
      .split(' ')
      .map((word, at) => [word, 7100 - at * 2000, 1000 + line * 500, 1800, 400]),
  }));
  return { page, source, lines };
}
