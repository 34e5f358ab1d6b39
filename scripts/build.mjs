// npm run build [-- server | web]. QUICK_BUILD=1 leaves the web app uncompressed.
import { BUILD_TARGETS, build } from './build/index.mjs';
import { setUp } from './lib/setUp.mjs';

const targets = process.argv.slice(2);
const unknown = targets.find((target) => !BUILD_TARGETS.includes(target));
if (unknown) {
  console.error(`Unknown target "${unknown}". Choose from: ${BUILD_TARGETS.join(', ')}.`);
  process.exit(2);
}

if (process.env.npm_lifecycle_event !== 'prepare') {
  await setUp(targets.length > 0 ? targets : BUILD_TARGETS);
} else {
  // Inside an install. `npx durus` makes one too, and would sit silent through a web build.
  await build(process.env.npm_command === 'exec' ? ['server'] : BUILD_TARGETS);
}
