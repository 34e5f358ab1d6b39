import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { catalogPath } from '../db/catalogFile';
import { loadCatalog, serializeCatalog, type StoredCatalog } from '../db/catalogStore';
import { nextStamp, reviseCatalog } from '../db/reviseCatalog';
import { catalogItems } from './catalogItems';
import { checkFolders } from './checkFolders';
import { publishCovers } from './covers';
import { Findings, PublishRefusal } from './findings';
import { EarlierPublish } from './folder/earlierPublish';
import { readSource } from './folder/readSource';
import { lessonsOf, type Source } from './folder/source';
import { Following } from './following/following';
import { changeLines, lossLines } from './output/changes';
import type { PublishOutput } from './output/output';
import * as report from './output/report';
import { MediaPipeline } from './pipeline/mediaPipeline';
import { PublishedMedia } from './pipeline/publishedMedia';
import { planChanges, withHistories } from './plan';
import { publishSearchIndex } from './searchStage';
import { markStartOfPublish, refuseLostCatalog } from './workspace/lostCatalog';
import { SourceHashes } from './workspace/sourceHashes';
import { purgeableUrls, Withdrawal } from './workspace/withdrawal';
import { Workspace } from './workspace/workspace';

export interface PublishOptions {
  folder: string;
  dataDir: string;
  /** Checks the folder and prints its order, without writing anything. */
  dryRun?: boolean;
  allowRemovals?: boolean;
  /** Deletes withdrawn media now, and not after its days of grace. */
  purge?: boolean;
  /** Whether books are also read by OCR; true by default. */
  ocr?: boolean;
  /** Marks the catalog as the sample, which any later publish replaces without asking. */
  sample?: boolean;
  /** Silent by default. */
  output?: PublishOutput;
  now?: () => number;
}

const EXPECTED_LAYOUT = `It should hold at least one of:
  tracks/<track>/<section>/<lesson>.mp3
  books/<book>.pdf
  videos/<clip>.mp4
  glossary.csv`;

const OCR_HINT = {
  off: 'Publish without --no-ocr to add it.',
  missing: 'Install tesseract with its Arabic data (ara), then publish again.',
};

/** Makes the catalog match the folder, or throws and leaves it as it was. */
export async function publish(options: PublishOptions): Promise<void> {
  const { dryRun, allowRemovals, purge, ocr = true, sample = false, now = Date.now } = options;
  const { output = { line() {} } } = options;
  const print = (lines: string[]) => lines.forEach((line) => output.line(line));
  const folder = path.resolve(options.folder);
  const workspace = new Workspace(path.resolve(options.dataDir));
  await checkFolders(folder, workspace);
  refuseLostCatalog(workspace);

  const findings = new Findings();
  const hashes = await SourceHashes.load(workspace);
  const rows = loadCatalog(workspace.dataDir)?.rows ?? [];
  const source = await readSource(folder, findings, new EarlierPublish(rows, hashes));
  const published = new PublishedMedia(rows);
  const pipeline = new MediaPipeline({ workspace, hashes, published, findings, output, ocr });
  await pipeline.inspect(source);
  const following = new Following(source, pipeline.context);
  await following.inspect(findings);
  if (dryRun) print(report.orderLines(source));
  print(report.findingLines('Skipped:', findings.skipped));
  const printNotes = () => print(report.findingLines('Worth a look:', findings.notes.splice(0)));
  printNotes();
  findings.refuseIfProblems();

  async function compareWithCatalog() {
    const stored = loadCatalog(workspace.dataDir);
    // The first real catalog starts afresh, under a new id that makes every app fetch it whole.
    const previous = stored?.sample && !sample ? undefined : stored;
    if (isEmpty(source) && !(allowRemovals && previous)) {
      throw new PublishRefusal(`There is nothing to publish in ${folder}. ${EXPECTED_LAYOUT}`);
    }
    return { stored, previous, plan: await planChanges(source, previous, pipeline.context) };
  }

  if (dryRun) {
    const { stored, plan } = await compareWithCatalog();
    const purged = purge ? purgeableUrls(stored, plan.removals) : [];
    await pipeline.rehearse();
    printNotes();
    findings.refuseIfProblems();
    print([
      ...report.block('Would change:', changeLines(plan, published)),
      ...lossLines(plan, allowRemovals ? ':' : ', with --allow-removals:'),
      ...report.block('Would be deleted, with the old media of whatever changes:', purged),
      `Dry run: found ${report.contentsLine(source)}. Nothing was changed.`,
    ]);
    return;
  }

  await workspace.exclusively(async () => {
    const { stored, previous, plan } = await compareWithCatalog();
    const { ids } = plan;
    const losses = lossLines(plan, ':');
    if (losses.length > 0 && !allowRemovals && !previous?.sample) {
      const advice = 'If that is what you want, publish again with --allow-removals.';
      throw new PublishRefusal([...losses, advice].join('\n'));
    }
    await markStartOfPublish(workspace);
    await hashes.save();
    const media = await pipeline.convert();
    printNotes();
    findings.refuseIfProblems();

    const followed = await following.publish({
      lesson: (file) => media.audio.get(hashes.of(file))!,
      book: (file) => ({ ...media.books.get(hashes.of(file))!, id: ids.of(file).id }),
    });
    const covers = await publishCovers(source, pipeline.context);
    const items = catalogItems(source, ids, { ...media, covers }, followed);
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
    const withoutOcr = source.books.filter((book) => media.books.get(hashes.of(book))?.lacksOcr);
    print([
      ...followed.summary,
      ...report.block('Changes:', changeLines(plan, published, items)),
      ...report.removalLines('Removed:', plan.removals),
      ...report.block(
        `These have no OCR text, so search will miss words in them. ${OCR_HINT[ocr ? 'missing' : 'off']}`,
        withoutOcr.map(({ shown }) => shown),
      ),
      `Published ${report.contentsLine(source)} to ${workspace.dataDir}.`,
      report.changesLine(revision),
    ]);
  });
}

function isEmpty(source: Source): boolean {
  const { books, videos, terms } = source;
  return [lessonsOf(source), books, videos, terms].every((items) => items.length === 0);
}

/** The one step that learners can see: a whole new file takes the old one's name. */
async function commit(workspace: Workspace, catalog: StoredCatalog, stored?: StoredCatalog) {
  if (isDeepStrictEqual(catalog, stored)) return;
  await workspace.flushFolder(workspace.mediaDir);
  await workspace.writeWhole(catalogPath(workspace.dataDir), serializeCatalog(catalog));
  await workspace.flushFolder(workspace.dataDir);
}
