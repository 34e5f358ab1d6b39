import { z } from 'zod';

import { sectionsOf, type Source, type SourceFile } from './folder/source';
import { inputOptions } from './media/ffmpeg';
import type { StageContext } from './pipeline/stage';
import { runTool } from './runTool';

/** Enough for a lock screen. JPEG, which every system's media controls read. */
const RECIPE = { side: 640, quality: 82 };
const RECORD_NAME = `cover-${RECIPE.side}-${RECIPE.quality}`;
const recordSchema = z.object({ coverUrl: z.string() });

async function openPicture(file: string) {
  const { default: sharp } = await import('sharp');
  if (!/\.bmp$/i.test(file)) return sharp(file);
  // The one usual format that sharp does not read.
  const toPng = ['-v', 'error', ...inputOptions(file), '-f', 'image2pipe', '-c:v', 'png', '-'];
  return sharp((await runTool('ffmpeg', toPng)).stdout);
}

/** Throws unless the whole picture can be read. */
export async function checkCover(file: string): Promise<void> {
  try {
    await (await openPicture(file)).resize(8).toBuffer();
  } catch (cause) {
    throw new Error('is not a picture that can be read. Save it as JPEG or PNG.', { cause });
  }
}

/** A square that holds the whole picture, on the picture's own main colour. */
async function drawCover(file: string, draft: string): Promise<void> {
  const picture = (await openPicture(file)).autoOrient().flatten({ background: 'white' });
  const { dominant } = await picture.stats();
  await picture
    .resize(RECIPE.side, RECIPE.side, { fit: 'contain', background: dominant })
    .jpeg({ quality: RECIPE.quality, mozjpeg: true })
    .toFile(draft);
}

/** The URL of each section's cover. */
export async function publishCovers(source: Source, { workspace, hashes, limit }: StageContext) {
  async function urlOf(cover: SourceFile): Promise<string> {
    const record = workspace.recordPath(await hashes.measure(cover), RECORD_NAME);
    const earlier = await workspace.readRecord(record, recordSchema);
    if (earlier && (await workspace.isWhole(earlier.coverUrl))) return earlier.coverUrl;
    const draft = workspace.draftPath('jpg');
    await drawCover(cover.file, draft);
    const { url } = await workspace.storeMedia(draft);
    await workspace.writeRecord(record, { coverUrl: url });
    return url;
  }
  const covers = new Set(sectionsOf(source).flatMap(({ cover }) => cover ?? []));
  const urls = [...covers].map(async (cover) => [cover, await limit(urlOf, cover)] as const);
  return new Map(await Promise.all(urls));
}
