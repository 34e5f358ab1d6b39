// Publishes like the command, but is killed just before its KILL_AT-th step in the data folder.
import files from 'node:fs/promises';

import '../../testing/publishProcess';

const dataDir = process.argv[process.argv.indexOf('--data') + 1];
let step = 0;
for (const name of ['mkdir', 'open', 'rename', 'rm', 'writeFile'] as const) {
  const original: any = files[name];
  files[name] = (...args: unknown[]) => {
    if (!String(args[0]).startsWith(dataDir)) return original(...args);
    if (++step === Number(process.env.KILL_AT)) process.kill(process.pid, 'SIGKILL');
    if (name === 'rename' && String(args[1]).endsWith('catalog.db')) console.log(`commit ${step}`);
    return original(...args);
  };
}
process.on('exit', () => console.log(`steps ${step}`));
