import { runTool } from '../runTool';
import { DamagedPdfError } from './inspectPdf';

export interface Pixels {
  raw: { width: number; height: number; channels: 1 | 3 };
  pixels: Buffer;
}

interface Bitmap extends Pixels {
  page: number;
  /** The same pixels as a whole PPM or PGM file. */
  file: Buffer;
}

export interface PageRun {
  first: number;
  last: number;
}

const TIMEOUT_PER_PAGE_MS = 120_000;
const HEADER = /^P([56])\s(\d+)\s(\d+)\s255\s/;

/** Groups ascending pages into unbroken runs, each of which poppler draws in one go. */
export function toRuns(pages: number[], longest: number): PageRun[] {
  const runs: PageRun[] = [];
  for (const page of pages) {
    const run = runs.at(-1);
    if (run && run.last === page - 1 && page - run.first < longest) run.last = page;
    else runs.push({ first: page, last: page });
  }
  return runs;
}

/** Sized in pixels and not by resolution, since scanners give their pages any size at all. */
export async function renderPages(
  pdf: string,
  { first, last }: PageRun,
  { longSide, gray = false }: { longSide: number; gray?: boolean },
): Promise<Bitmap[]> {
  const options = `-cropbox -f ${first} -l ${last} -scale-to ${longSide}${gray ? ' -gray' : ''}`;
  let { stdout: rest } = await runTool('pdftoppm', [...options.split(' '), pdf], {
    timeoutMs: TIMEOUT_PER_PAGE_MS * (last - first + 1),
  });

  const bitmaps: Bitmap[] = [];
  for (let page = first; page <= last; page++) {
    const header = HEADER.exec(rest.toString('latin1', 0, 32));
    if (!header) throw new DamagedPdfError(`page ${page} cannot be drawn`);
    const channels = header[1] === '5' ? 1 : 3;
    const raw = { width: Number(header[2]), height: Number(header[3]), channels } as const;
    const file = rest.subarray(0, header[0].length + raw.width * raw.height * channels);
    bitmaps.push({ page, raw, pixels: file.subarray(header[0].length), file });
    rest = rest.subarray(file.length);
  }
  return bitmaps;
}
