import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdirSync, mkdtempSync, writeFileSync } from 'node:fs';
import { connect, createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

export const PROJECT_DIR = path.resolve(__dirname, '../../..');
export const BUILT_DURUS = path.join(PROJECT_DIR, 'dist/server/durus.js');

/** Open to all, since nginx's workers give up root. */
export function makeScratchFolder(): string {
  const folder = mkdtempSync(path.join(tmpdir(), 'durus-project-'));
  chmodSync(folder, 0o755);
  return folder;
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export async function waitUntil(what: string, holds: () => Promise<boolean>): Promise<void> {
  const deadline = Date.now() + 60_000;
  while (!(await holds())) {
    if (Date.now() > deadline) throw new Error(`Gave up waiting until ${what}`);
    await pause(100);
  }
}

/** Returns a function that sends a signal and resolves with the exit code. */
function stopperOf(child: ChildProcess) {
  const closed = once(child, 'close');
  return async (signal: NodeJS.Signals | 0 = 'SIGTERM'): Promise<number | null> => {
    child.kill(signal);
    return (await closed)[0];
  };
}

/** Runs `durus serve`, on a free port unless `args` names one, and waits for its address. */
export function startDurus(args: string[], { script = BUILT_DURUS, cwd = PROJECT_DIR } = {}) {
  return startServing(process.execPath, [script, 'serve', ...args], cwd);
}

export async function startServing(program: string, args: string[], cwd = PROJECT_DIR) {
  const env = { ...process.env, DATA_DIR: '', HOST: '', PORT: '0' };
  const child = spawn(program, args, { cwd, env });
  const stop = stopperOf(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const address = () => /Serving at (\S+)\n/.exec(output)?.[1];
  await waitUntil('durus serves', async () => {
    if (child.exitCode !== null) throw new Error(`durus ended: ${output}`);
    return Boolean(address());
  });
  return { origin: address()!, pid: child.pid, stop, output: () => output };
}

/** Runs nginx with all of its files in `folder`, and waits until it listens on `port`. */
export async function startNginx(folder: string, config: string, port: number) {
  mkdirSync(folder, { recursive: true });
  const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
    .map((kind) => `${kind}_temp_path ${folder}/${kind};`)
    .join(' ');
  const file = path.join(folder, 'nginx.conf');
  writeFileSync(file, config.replace(/^http {/m, `http { ${temporaryPaths}`));

  const child = spawn('nginx', ['-p', folder, '-c', file, '-g', 'daemon off;']);
  const stop = stopperOf(child);
  let output = '';
  child.stderr.on('data', (text) => (output += text));
  await waitUntil('nginx listens', async () => {
    if (child.exitCode !== null) throw new Error(`nginx ended: ${output}`);
    const socket = connect(port, '127.0.0.1');
    return once(socket, 'connect').then(
      () => Boolean(socket.destroy()),
      () => false,
    );
  });
  return { stop, output: () => output };
}
