import { existsSync } from 'node:fs';

import { compareWithCatalog, reportFindings, type Inspection } from './inspection';
import { changeLines, lossLines } from './output/changes';
import * as report from './output/report';
import type { PublishOptions } from './publishOptions';
import { purgeableUrls } from './workspace/withdrawal';

/** Prints what a publish would do, and writes nothing. */
export async function dryRun(inspection: Inspection, options: PublishOptions): Promise<void> {
  const { source, pipeline, print } = inspection;
  const { stored, plan } = await compareWithCatalog(inspection, options);
  const purged = (options.purge ? purgeableUrls(stored, plan.removals) : []).filter((url) =>
    existsSync(pipeline.context.workspace.pathOf(url)),
  );
  await pipeline.rehearse();
  reportFindings(inspection);
  print([
    ...report.block('Would change:', changeLines(plan, pipeline.context.published)),
    ...lossLines(plan, options.allowRemovals ? ':' : ', with --allow-removals:'),
    ...report.block('Would be deleted, with the old media of whatever changes:', purged),
    `Dry run: found ${report.contentsLine(source)}. Nothing was changed.`,
  ]);
}
