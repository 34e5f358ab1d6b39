import { runTool } from '../../runTool';
import { DamagedPdfError } from '../inspectPdf';

export interface Pixels {
  raw: { width: number; height: number; channels: 3 };
  pixels: Buffer;
}

const TIMEOUT_MS = 120_000;
const HEADER = /^P6\s(\d+)\s(\d+)\s255\s/;
/** At this size smoothing cannot be seen, but would treble a typeset page's weight. */
const UNSMOOTHED = '-aa no -aaVector no';

/** Sized in pixels and not by resolution, since scanners give their pages any size at all. */
export async function renderPage(pdf: string, page: number, longSide: number): Promise<Pixels> {
  const options = `-cropbox -f ${page} -l ${page} -scale-to ${longSide} ${UNSMOOTHED}`;
  const { stdout } = await runTool('pdftoppm', [...options.split(' '), pdf], {
    timeoutMs: TIMEOUT_MS,
  });
  const header = HEADER.exec(stdout.toString('latin1', 0, 32));
  if (!header) throw new DamagedPdfError(`page ${page} cannot be drawn`);
  const raw = { width: Number(header[1]), height: Number(header[2]), channels: 3 } as const;
  return { raw, pixels: stdout.subarray(header[0].length) };
}
