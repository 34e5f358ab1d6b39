import { runTool } from '../../runTool';

/** Drops the direction marks and blank lines that poppler adds. */
function tidy(text: string): string {
  // poppler writes punctuation between Arabic words as a left-to-right run, space first.
  return text
    .replace(/\u202A([\p{P} ]+)\u202C/gu, (_, run: string) => [...run].reverse().join(''))
    .replace(/[\u200E\u200F\u202A-\u202E]/g, '')
    .replace(/\s+/g, (space) => (space.includes('\n') ? '\n' : ' '))
    .trim();
}

/** The plain text of each page's layer, as poppler orders it. */
export async function readLayerTexts(pdf: string, first: number, last: number): Promise<string[]> {
  const range = ['-f', `${first}`, '-l', `${last}`];
  const { stdout } = await runTool('pdftotext', [...range, '-enc', 'UTF-8', pdf, '-']);
  const layers = stdout.toString().split('\f').slice(0, -1);
  if (layers.length === last - first + 1) return layers.map(tidy);
  if (first === last) return [tidy(layers.join(' '))];
  // A font with wrong letters can spell the form feed that ends a page, and shift all that follow.
  const middle = Math.floor((first + last) / 2);
  return [
    ...(await readLayerTexts(pdf, first, middle)),
    ...(await readLayerTexts(pdf, middle + 1, last)),
  ];
}
