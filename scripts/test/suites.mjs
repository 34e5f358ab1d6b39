import { availableParallelism } from 'node:os';
import path from 'node:path';

import { filesUnder } from '../lib/files.mjs';
import { ROOT, inProject } from '../lib/project.mjs';
import { runTool } from '../lib/run.mjs';
import { PUBLISHER_PROGRAMS } from '../lib/systemPrograms.mjs';

const WORKERS = Math.min(availableParallelism(), 4);

/** A suite of Node's test runner. Each filter is a part of a file's path. */
const nodeTests = (folder) => ({
  run(report, filters) {
    const files = filesUnder(inProject(folder))
      .map((file) => path.relative(ROOT, file))
      .filter((file) => file.endsWith('.test.ts'))
      .filter((file) => filters.length === 0 || filters.some((part) => file.includes(part)));
    if (files.length === 0) {
      console.error(`No test file in ${folder} matches.`);
      return 1;
    }
    return runTool('tsx', [
      ...['--test', `--test-concurrency=${WORKERS}`],
      ...['--test-reporter=spec', '--test-reporter-destination=stdout'],
      ...['--test-reporter=tap', `--test-reporter-destination=${report}`],
      ...files,
    ]);
  },
  count(tap) {
    const total = (name) => Number(tap.match(new RegExp(`^# ${name} (\\d+)`, 'm'))?.[1] ?? 0);
    return {
      passed: total('pass'),
      failed: total('fail') + total('cancelled'),
      skipped: total('skipped') + total('todo'),
    };
  },
});

/** Each suite: what it needs, how it runs and writes its report, and how that is counted. */
export const SUITES = {
  app: {
    programs: [],
    builds: [],
    // The coverage floor is for the whole suite, so a part of it runs without.
    run: (report, args) =>
      runTool('jest', [
        ...[`--maxWorkers=${WORKERS}`, '--json', `--outputFile=${report}`],
        ...(args.length > 0 ? args : ['--coverage']),
      ]),
    count(json) {
      const report = JSON.parse(json);
      return {
        passed: report.numPassedTests,
        failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
        skipped: report.numPendingTests + report.numTodoTests,
      };
    },
  },
  server: { programs: [...PUBLISHER_PROGRAMS, 'qpdf'], builds: [], ...nodeTests('server') },
  project: {
    programs: [...PUBLISHER_PROGRAMS, 'nginx', 'openssl'],
    builds: ['server', 'web'],
    ...nodeTests('test/project'),
  },
  browser: {
    programs: [...PUBLISHER_PROGRAMS, 'qpdf', 'chromium'],
    builds: ['server', 'web'],
    run: (report, args) =>
      runTool('@playwright/test', ['test', '--reporter=list,json', ...args], {
        PLAYWRIGHT_JSON_OUTPUT_FILE: report,
      }),
    count(json) {
      const { expected, flaky, unexpected, skipped } = JSON.parse(json).stats;
      return { passed: expected + flaky, failed: unexpected, skipped };
    },
  },
};
