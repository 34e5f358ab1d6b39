// npm run build [-- server | web]. QUICK_BUILD=1 leaves the web app uncompressed.
import { BUILD_TARGETS, build } from './build/index.mjs';
import { setUp } from './lib/setUp.mjs';

const targets = process.argv.slice(2);
const unknown = targets.find((target) => !BUILD_TARGETS.includes(target));
if (unknown) {
  console.error(`Unknown target "${unknown}". Choose from: ${BUILD_TARGETS.join(', ')}.`);
  process.exit(2);
}

// As `prepare`, this runs inside an install already.
const action = process.env.npm_lifecycle_event === 'prepare' ? build : setUp;
await action(targets.length > 0 ? targets : BUILD_TARGETS);
