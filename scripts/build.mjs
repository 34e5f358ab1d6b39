// npm run build [-- server | web]. QUICK_BUILD=1 leaves the web app uncompressed.
import { BUILD_TARGETS, build } from './build/index.mjs';
import { applyPatches } from './lib/installPackages.mjs';
import { setUp } from './lib/setUp.mjs';

const targets = process.argv.slice(2);
const unknown = targets.find((target) => !BUILD_TARGETS.includes(target));
if (unknown) {
  console.error(`Unknown target "${unknown}". Choose from: ${BUILD_TARGETS.join(', ')}.`);
  process.exit(2);
}

if (process.env.npm_lifecycle_event !== 'prepare') {
  await setUp(targets.length > 0 ? targets : BUILD_TARGETS);
} else if (process.env.npm_command === 'exec') {
  // `npx durus` makes an install too, and would sit silent through a web build.
  await build(['server']);
} else {
  await applyPatches();
  await build(BUILD_TARGETS);
}
