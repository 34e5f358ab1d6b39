import { pdfImageOf } from './scannedPages';

const FONT = '/Font << /F << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >>';

interface TestPage {
  entries?: string;
  content?: string;
}

/** Pages are short by default, to be quick to draw. Page N is object 2N + 1, and `objects` are numbered on from the last page's content. */
export function pdfOf(
  pages: TestPage[],
  { catalog = '', objects = [] as string[], trailer = '' } = {},
): Buffer {
  const kids = pages.map((_, index) => `${2 * index + 3} 0 R`).join(' ');
  const bodies = [
    `<< /Type /Catalog /Pages 2 0 R ${catalog} >>`,
    `<< /Type /Pages /Count ${pages.length} /Kids [${kids}] /MediaBox [0 0 400 100] /Resources << ${FONT} >> >>`,
    ...pages.flatMap(({ entries = '', content = '' }, index) => [
      `<< /Type /Page /Parent 2 0 R /Contents ${2 * index + 4} 0 R ${entries} >>`,
      streamOf(content),
    ]),
    ...objects,
  ];
  let pdf = '%PDF-1.7\n';
  let xref = `xref\n0 ${bodies.length + 1}\n0000000000 65535 f \n`;
  bodies.forEach((body, index) => {
    xref += `${String(pdf.length).padStart(10, '0')} 00000 n \n`;
    pdf += `${index + 1} 0 obj\n${body}\nendobj\n`;
  });
  const end = `trailer\n<< /Size ${bodies.length + 1} /Root 1 0 R ${trailer} >>\nstartxref\n${pdf.length}\n%%EOF\n`;
  return Buffer.from(pdf + xref + end, 'latin1');
}

export function streamOf(content: string, entries = ''): string {
  return `<< ${entries} /Length ${content.length} >>\nstream\n${content}\nendstream`;
}

/** A scan of these pictures. `over` is drawn on each, and `entries` go into each page. */
export async function scanOf(pictures: Buffer[], { over = '', entries = '' } = {}) {
  const images = await Promise.all(pictures.map(pdfImageOf));
  const pages = images.map(({ width, height }, index) => ({
    entries: `/MediaBox [0 0 ${width} ${height}] /Resources << ${FONT} /XObject << /I ${2 * images.length + 3 + index} 0 R >> >> ${entries}`,
    content: `q ${width} 0 0 ${height} 0 0 cm /I Do Q ${over}`,
  }));
  return pdfOf(pages, { objects: images.map((it) => streamOf(it.content, it.entries)) });
}

export const pagesSaying = (...words: string[]): TestPage[] =>
  words.map((word) => ({ content: `BT /F 30 Tf 50 40 Td (${word}) Tj ET` }));
