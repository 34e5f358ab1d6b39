import { runTool } from '../../runTool';
import type { Block } from '../ink/columns';
import { heightOf, holdsMiddleOf, middleX, middleY, rectAround, widthOf } from '../ink/rect';
import type { Size, Turn } from '../ink/rect';
import { inReadingOrder, type PlacedLine, type PlacedWord } from './lines';
import { inLogicalOrder } from './logicalOrder';

/** A page's text layer as poppler gives it: in points, with words and letters from left to right. */
export interface Layer extends Size {
  /** Lines, or pieces of lines. */
  pieces: PlacedWord[][];
  /** It lies over a picture of the page, so some OCR made it. */
  isOverScan: boolean;
}

const PAGE = /<page width="([\d.]+)" height="([\d.]+)">(.*?)<\/page>/s;
const LINE = /<line .*?<\/line>/gs;
const WORD = /<word xMin="(\S+)" yMin="(\S+)" xMax="(\S+)" yMax="(\S+)">(.*?)<\/word>/gs;
const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };
const POINTS_AN_INCH = 72;

function wordsIn(line: string): PlacedWord[] {
  return [...line.matchAll(WORD)]
    .map(([, left, top, right, bottom, text = '']) => ({
      ...{ left: Number(left), top: Number(top), right: Number(right), bottom: Number(bottom) },
      text: text.replace(/&(\w+);/g, (_, name: string) => ENTITIES[name] ?? '').trim(),
    }))
    .filter(({ text }) => text !== '');
}

/** The square points that pictures cover. */
async function pictureArea(pdf: string, range: string[]): Promise<number> {
  const { stdout } = await runTool('pdfimages', ['-list', ...range, pdf]);
  const areas = stdout
    .toString()
    .split('\n')
    .map((row) => row.trim().split(/ +/))
    .filter(([, , kind]) => kind === 'image' || kind === 'stencil')
    .map((cells) => {
      const [width = 0, height = 0] = cells.slice(3).map(Number);
      const [across = 0, down = 0] = cells.slice(-4).map(Number);
      return (width / across) * (height / down) * POINTS_AN_INCH ** 2;
    });
  return areas.reduce((sum, area) => sum + area, 0);
}

export async function readLayer(pdf: string, page: number): Promise<Layer> {
  const range = ['-f', `${page}`, '-l', `${page}`];
  const options = ['-bbox-layout', '-cropbox', '-enc', 'UTF-8'];
  const { stdout } = await runTool('pdftotext', [...options, ...range, pdf, '-']);
  const [, pageWidth, pageHeight, body = ''] = PAGE.exec(stdout.toString()) ?? [];
  const [width, height] = [Number(pageWidth), Number(pageHeight)];
  const pieces = (body.match(LINE) ?? []).map(wordsIn).filter((words) => words.length > 0);
  const isOverScan = pieces.length > 0 && (await pictureArea(pdf, range)) > (width * height) / 2;
  return { width, height, pieces, isOverScan };
}

/** The layer's pieces in the pixels of the page's picture, without those that lie off it. */
export function piecesOn(picture: Size, { pieces, width, height }: Layer): PlacedWord[][] {
  // poppler places words on the rotated page, but gives its size from before the rotation.
  const scale = Math.max(picture.width, picture.height) / Math.max(width, height);
  const sheet = { left: 0, top: 0, right: picture.width, bottom: picture.height };
  const scaled = ({ text, left, top, right, bottom }: PlacedWord) => ({
    ...{ text, left: left * scale, top: top * scale },
    ...{ right: right * scale, bottom: bottom * scale },
  });
  return pieces
    .map((words) => words.map(scaled).filter((word) => holdsMiddleOf(sheet, word)))
    .filter((words) => words.length > 0);
}

/** The turn that makes most lines run from left to right, as poppler lists their words. */
export function turnOf(pieces: PlacedWord[][]): Turn {
  let [across, down] = [0, 0];
  for (const words of pieces) {
    const [first, last] = [words[0]!, words.at(-1)!];
    across += middleX(last) - middleX(first);
    down += middleY(last) - middleY(first);
  }
  if (Math.abs(down) > Math.abs(across)) return down > 0 ? 270 : 90;
  return across < 0 ? 180 : 0;
}

/** poppler breaks a line at wide spaces, at harakat and where the font changes. */
function joinPieces(pieces: PlacedWord[][]): PlacedWord[][] {
  const lines: { level: number; reach: number; words: PlacedWord[] }[] = [];
  const widest = pieces
    .map((words) => ({ words, rect: rectAround(words) }))
    .sort((a, b) => widthOf(b.rect) - widthOf(a.rect));
  for (const { words, rect } of widest) {
    const offBy = ({ level }: { level: number }) => Math.abs(level - middleY(rect));
    const [line] = lines.filter((it) => offBy(it) < it.reach).sort((a, b) => offBy(a) - offBy(b));
    if (line) line.words.push(...words);
    else lines.push({ level: middleY(rect), reach: 0.45 * heightOf(rect), words: [...words] });
  }
  return lines.map(({ words }) => words.sort((a, b) => middleX(a) - middleX(b)));
}

/** The lines of an upright sheet's layer. */
export function layerLines(pieces: PlacedWord[][], blocks: Block[]): PlacedLine[] {
  const visual = blocks.map((block) =>
    joinPieces(
      pieces
        .map((words) => words.filter((word) => holdsMiddleOf(block, word)))
        .filter((words) => words.length > 0),
    ),
  );
  const toLogical = inLogicalOrder(visual.flat());
  return inReadingOrder(
    blocks,
    visual.map((lines) => lines.map((words) => ({ words: toLogical(words) }))),
  );
}
