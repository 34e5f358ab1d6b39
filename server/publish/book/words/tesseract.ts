import { groupBy } from '@/core/groupBy';

import { MissingToolError, runTool, ToolFailedError } from '../../runTool';
import type { PlacedWord } from './lines';

export interface ReadWord extends PlacedWord {
  /** Tesseract's own, from 0 to 100. */
  confidence: number;
  /** Of the picture, from 0. */
  page: number;
}

const TIMEOUT_MS = 600_000;
/** Its own layout analysis takes vocalised paragraphs for pictures, so it is told what it is given. */
const SEGMENTATION = { block: '6', line: '7' };
const OPTIONS = `-l ara --dpi 200 -c tessedit_do_invert=0 -c tessedit_create_tsv=1`;
const WORD_ROW = '5';

export async function canReadArabic(): Promise<boolean> {
  try {
    const { stdout } = await runTool('tesseract', ['--list-langs']);
    return /^ara\s*$/m.test(stdout.toString());
  } catch (error) {
    if (error instanceof MissingToolError || error instanceof ToolFailedError) return false;
    throw error;
  }
}

/** The words of each line in a picture, in reading order. */
export async function recognise(
  picture: Buffer,
  eachPageIs: keyof typeof SEGMENTATION,
): Promise<ReadWord[][]> {
  // Piped, because tesseract on Windows cannot open a path with Arabic in it.
  const { stdout } = await runTool(
    'tesseract',
    ['-', '-', '--psm', SEGMENTATION[eachPageIs], ...OPTIONS.split(' ')],
    {
      input: picture,
      // Every core already has a page of its own.
      env: { OMP_THREAD_LIMIT: '1' },
      timeoutMs: TIMEOUT_MS,
    },
  );
  const words = stdout
    .toString()
    .split('\n')
    .map((row) => row.split('\t'))
    .filter(([level]) => level === WORD_ROW)
    .map((cells) => {
      const [left = 0, top = 0, width = 0, height = 0, confidence = 0] = cells.slice(6).map(Number);
      const text = cells[11]!.replace(/[\s\p{Cf}]/gu, '');
      const word = {
        text,
        confidence,
        page: Number(cells[1]) - 1,
        left,
        top,
        right: left + width,
        bottom: top + height,
      };
      return { line: cells.slice(1, 5).join(), word };
    })
    .filter(({ word }) => word.text !== '');
  return [...groupBy(words, ({ line }) => line).values()].map((it) => it.map(({ word }) => word));
}
