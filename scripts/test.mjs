// npm test [-- SUITE [filters for that suite's runner]]
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';

import { inProject } from './lib/project.mjs';
import { setUp } from './lib/setUp.mjs';
import { installSystemPrograms } from './lib/systemPrograms.mjs';
import { SUITES } from './test/suites.mjs';

const [chosen, ...args] = process.argv.slice(2);
if (chosen && !Object.hasOwn(SUITES, chosen)) {
  console.error(`Unknown suite "${chosen}". Choose from: ${Object.keys(SUITES).join(', ')}.`);
  process.exit(2);
}
const names = chosen ? [chosen] : Object.keys(SUITES);

await installSystemPrograms(names.flatMap((name) => SUITES[name].programs));
await setUp([...new Set(names.flatMap((name) => SUITES[name].builds))]);
mkdirSync(inProject('.cache/reports'), { recursive: true });

const total = { passed: 0, failed: 0, skipped: 0 };
const failedSuites = [];
for (const name of names) {
  console.log(`\nSuite: ${name}`);
  const report = inProject('.cache/reports', name);
  rmSync(report, { force: true });
  const exitCode = await SUITES[name].run(report, args);
  const counts = existsSync(report) ? SUITES[name].count(readFileSync(report, 'utf8')) : {};
  // A runner that crashes, or misses its coverage floor, fails without any failed test.
  if (exitCode !== 0) counts.failed ||= 1;
  if (counts.failed) failedSuites.push(name);
  for (const kind of Object.keys(total)) total[kind] += counts[kind] ?? 0;
}

if (failedSuites.length > 0) console.log(`\nSuites with failures: ${failedSuites.join(', ')}`);
const skipped = total.skipped > 0 ? `, ${total.skipped} skipped` : '';
console.log(`\n${total.passed} passed, ${total.failed} failed${skipped}`);
process.exitCode = total.failed > 0 ? 1 : 0;
