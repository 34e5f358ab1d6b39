import { star } from './look';
import { unvocalised, type Heading } from './texts';

/** One page. Those before the text proper carry a letter, and the rest count from 1. */
export interface Leaf {
  html: string;
  style?: string;
  letter?: string;
  runningHead?: string;
  chapter?: { title: string; depth: number };
}

const ORDINALS = ['الأول', 'الثاني', 'الثالث', 'الرابع', 'الخامس'];
const ENTRIES_A_PAGE = 20;
const TRANSCRIPT_CHARACTERS_A_PAGE = 620;
const NOTICE =
  'نص تجريبي كتبه نموذج ذكاء اصطناعي لتطبيق «الدروس العلمية»، ولم يراجعه أحد من أهل العلم.';

export const arabicDigits = (number: number) => number.toLocaleString('ar-u-nu-arab');

function prose(paragraphs: string[]): string {
  return paragraphs
    .map((text) => (text.startsWith('> ') ? `<aside>${text.slice(2)}</aside>` : `<p>${text}</p>`))
    .join('');
}

function cover(title: string, subtitle: string): Leaf {
  const html = `${star('42mm')}<h1>${title}</h1><p>${subtitle}</p><footer>الدروس العلمية · نموذج للتجربة</footer>`;
  return { html, style: 'centred cover', letter: 'أ' };
}

function chapterLeaf({ title, paragraphs }: Heading, depth: number, runningHead = ''): Leaf {
  return { html: `<h2>${title}</h2>${prose(paragraphs)}`, runningHead, chapter: { title, depth } };
}

function partLeaves(part: Heading, index: number): Leaf[] {
  const name = `الباب ${ORDINALS[index]}`;
  const divider: Leaf = {
    html: `${star('30mm', arabicDigits(index + 1))}<p>${name}</p><h1>${part.title}</h1>${prose(part.paragraphs)}`,
    style: 'centred',
    chapter: { title: `${name}: ${part.title}`, depth: 0 },
  };
  return [divider, ...part.children.map((chapter) => chapterLeaf(chapter, 1, part.title))];
}

function contents(body: Leaf[]): Leaf[] {
  const entries = body.map(
    ({ chapter }, index) =>
      `<div class="entry ${chapter?.depth ? '' : 'main'}">${chapter?.title}<i></i>${arabicDigits(index + 1)}</div>`,
  );
  const pageOf = (letter: string, heading: string, from: number) => ({
    html: heading + entries.slice(from, from + ENTRIES_A_PAGE).join(''),
    runningHead: 'الفهرس',
    letter,
  });
  return [
    { ...pageOf('ج', '<h2>الفهرس</h2>', 0), chapter: { title: 'الفهرس', depth: 0 } },
    pageOf('د', '', ENTRIES_A_PAGE),
  ];
}

/** A page for each chapter; a book in parts also gets their title pages and a table of contents. */
export function layOutBook(book: Heading): Leaf[] {
  const parts = book.children.filter(({ children }) => children.length > 0);
  const body = book.children.flatMap((heading) =>
    parts.includes(heading) ? partLeaves(heading, parts.indexOf(heading)) : chapterLeaf(heading, 0),
  );
  const titlePage = {
    html: `<h1>${book.title}</h1>${star('14mm')}<p>${NOTICE}</p>`,
    style: 'centred',
    letter: 'ب',
  };
  return [
    cover(book.title, book.paragraphs[0]),
    titlePage,
    ...(parts.length > 0 ? contents(body) : []),
    ...body,
  ];
}

export function layOutTranscript({ title, paragraphs }: Heading): Leaf[] {
  const pages: string[][] = [[]];
  for (const paragraph of paragraphs.map(unvocalised)) {
    const filled = pages[pages.length - 1].join('').length + paragraph.length;
    if (filled > TRANSCRIPT_CHARACTERS_A_PAGE) pages.push([]);
    pages[pages.length - 1].push(paragraph);
  }
  pages[pages.length - 1].push(`> ${NOTICE}`);
  return [
    cover(title, 'تفريغ الدرس'),
    ...pages.map((page) => ({
      html: prose(page),
      style: 'transcript',
      runningHead: 'تفريغ الدرس',
    })),
  ];
}
