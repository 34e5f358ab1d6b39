import { isDeepStrictEqual } from 'node:util';

import { catalogPath } from '../db/catalogFile';
import { serializeCatalog, type StoredCatalog } from '../db/catalogStore';
import { nextStamp, reviseCatalog } from '../db/reviseCatalog';
import { catalogItems } from './catalogItems';
import { publishCovers } from './covers';
import { dryRun } from './dryRun';
import { PublishRefusal } from './findings';
import type { Identities } from './ids/identities';
import { compareWithCatalog, inspectFolder, reportFindings, type Inspection } from './inspection';
import { changeLines, lossLines } from './output/changes';
import * as report from './output/report';
import { withHistories } from './plan';
import type { PublishOptions } from './publishOptions';
import { publishSearchIndex } from './searchStage';
import { markStartOfPublish } from './workspace/lostCatalog';
import { Withdrawal } from './workspace/withdrawal';
import type { Workspace } from './workspace/workspace';

const OCR_HINT = {
  off: 'Publish without --no-ocr to add it.',
  missing: 'Install tesseract with its Arabic data (ara), then publish again.',
};

/** Makes the catalog match the folder, or throws and leaves it as it was. */
export async function publish(options: PublishOptions): Promise<void> {
  const inspection = await inspectFolder(options);
  if (options.dryRun) return dryRun(inspection, options);
  const { workspace } = inspection.pipeline.context;
  await workspace.exclusively(() => replaceCatalog(inspection, options));
}

async function replaceCatalog(inspection: Inspection, options: PublishOptions): Promise<void> {
  const { allowRemovals, purge, sample = false, now = Date.now } = options;
  const { source, pipeline, print } = inspection;
  const { workspace, hashes, published } = pipeline.context;
  const { stored, previous, plan } = await compareWithCatalog(inspection, options);
  const losses = lossLines(plan, ':');
  if (losses.length > 0 && !allowRemovals && !previous?.sample) {
    const advice = 'If that is what you want, publish again with --allow-removals.';
    throw new PublishRefusal([...losses, advice].join('\n'));
  }
  await markStartOfPublish(workspace);
  await hashes.save();

  const { items, followingLines, ocrLines } = await makeItems(inspection, plan.ids);
  const searchUrl = await publishSearchIndex(workspace, items, stored?.files.searchUrl);
  const files = searchUrl ? { searchUrl } : {};
  const time = now();
  const versioned = withHistories(items, plan, nextStamp(previous, time));
  const revision = reviseCatalog(previous, versioned, { sample, now: time, files });
  const withdrawal = new Withdrawal(workspace, stored, { now: time, purge });
  const catalog = await withdrawal.withExpiries(revision.catalog);
  await commit(workspace, catalog, stored);

  // From here on the catalog is the new one, so nothing may be reported as a failure.
  await withdrawal.clear(catalog).then(
    (urls) => print(report.deletionLines(urls, purge)),
    (error: Error) => print([`Unused files could not be cleared: ${error.message}`]),
  );
  print([
    ...followingLines,
    ...report.block('Changes:', changeLines(plan, published, items)),
    ...report.removalLines('Removed:', plan.removals),
    ...ocrLines,
    `Published ${report.contentsLine(source)} to ${workspace.dataDir}.`,
    report.changesLine(revision),
  ]);
}

/** Converts and aligns the media, and gives the catalog's items with what to report of them. */
async function makeItems(inspection: Inspection, ids: Identities) {
  const { source, pipeline, following, ocr } = inspection;
  const { hashes } = pipeline.context;
  const media = await pipeline.convert();
  reportFindings(inspection);

  const followed = await following.publish({
    lesson: (file) => media.audio.get(hashes.of(file))!,
    book: (file) => ({ ...media.books.get(hashes.of(file))!, id: ids.of(file).id }),
  });
  const covers = await publishCovers(source, pipeline.context);
  const withoutOcr = source.books.filter((book) => media.books.get(hashes.of(book))?.lacksOcr);
  return {
    items: catalogItems(source, ids, { ...media, covers }, followed),
    followingLines: followed.summary,
    ocrLines: report.block(
      `These have no OCR text, so search will miss words in them. ${OCR_HINT[ocr ? 'missing' : 'off']}`,
      withoutOcr.map(({ shown }) => shown),
    ),
  };
}

/** The one step that learners can see: a whole new file takes the old one's name. */
async function commit(workspace: Workspace, catalog: StoredCatalog, stored?: StoredCatalog) {
  if (isDeepStrictEqual(catalog, stored)) return;
  await workspace.flushFolder(workspace.mediaDir);
  await workspace.writeWhole(catalogPath(workspace.dataDir), serializeCatalog(catalog));
  await workspace.flushFolder(workspace.dataDir);
}
