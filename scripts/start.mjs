// npm start [-- the options of `durus serve`]
import { pathToFileURL } from 'node:url';

import { inProject } from './lib/project.mjs';
import { setUp } from './lib/setUp.mjs';

await setUp();

// In this process, so that a signal to it reaches the server.
process.argv.splice(2, 0, 'serve');
await import(pathToFileURL(inProject('dist/server/durus.js')).href);
