import path from 'node:path';

import { loadCatalog } from '../db/catalogStore';
import { checkFolders } from './checkFolders';
import { Findings, PublishRefusal } from './findings';
import { EarlierPublish } from './folder/earlierPublish';
import { readSource } from './folder/readSource';
import { lessonsOf, type Source } from './folder/source';
import { Following } from './following/following';
import * as report from './output/report';
import { MediaPipeline } from './pipeline/mediaPipeline';
import { PublishedMedia } from './pipeline/publishedMedia';
import { planChanges } from './plan';
import type { PublishOptions } from './publishOptions';
import { refuseLostCatalog } from './workspace/lostCatalog';
import { SourceHashes } from './workspace/sourceHashes';
import { Workspace } from './workspace/workspace';

const EXPECTED_LAYOUT = `It should hold at least one of:
  tracks/<track>/<section>/<lesson>.mp3
  books/<book>.pdf
  videos/<clip>.mp4
  glossary.csv`;

/** A folder whose files have all been read and checked, where a publish and a dry run both start. */
export interface Inspection {
  folder: string;
  source: Source;
  pipeline: MediaPipeline;
  following: Following;
  ocr: boolean;
  print(lines: string[]): void;
}

/** Writes nothing, and refuses a folder that has problems. */
export async function inspectFolder(options: PublishOptions): Promise<Inspection> {
  const { ocr = true, output = { line() {} } } = options;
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

  const inspection = { folder, source, pipeline, following, ocr, print };
  if (options.dryRun) print(report.orderLines(source));
  print(report.findingLines('Skipped:', findings.skipped));
  reportFindings(inspection);
  return inspection;
}

/** Prints the notes made since the last call, and refuses if a problem was found. */
export function reportFindings({ pipeline, print }: Inspection): void {
  const { findings } = pipeline.context;
  print(report.findingLines('Worth a look:', findings.notes.splice(0)));
  findings.refuseIfProblems();
}

export async function compareWithCatalog(
  { folder, source, pipeline }: Inspection,
  { allowRemovals, sample }: PublishOptions,
) {
  const stored = loadCatalog(pipeline.context.workspace.dataDir);
  // The first real catalog starts afresh, under a new id that makes every app fetch it whole.
  const previous = stored?.sample && !sample ? undefined : stored;
  if (isEmpty(source) && !(allowRemovals && previous)) {
    throw new PublishRefusal(`There is nothing to publish in ${folder}. ${EXPECTED_LAYOUT}`);
  }
  return { stored, previous, plan: await planChanges(source, previous, pipeline.context) };
}

function isEmpty(source: Source): boolean {
  const { books, videos, terms } = source;
  return [lessonsOf(source), books, videos, terms].every((items) => items.length === 0);
}
