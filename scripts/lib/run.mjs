import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { ROOT, inProject, readJson } from './project.mjs';

/** Runs a program in the project's folder, without a shell, and resolves with its exit code. */
export async function run(program, args, env = {}) {
  const child = spawn(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  // Steps run side by side, and one that fails ends this script while others are under way.
  const abandon = () => child.kill();
  process.once('exit', abandon);
  const [exitCode] = await once(child, 'exit');
  process.off('exit', abandon);
  return exitCode ?? 1;
}

/** Runs a package's command through Node, since Windows can start npm's shims only in a shell. */
export function runTool(packageName, args, env) {
  const folder = `node_modules/${packageName}`;
  const { bin } = readJson(inProject(folder, 'package.json'));
  const script = typeof bin === 'string' ? bin : Object.values(bin)[0];
  return run(process.execPath, [inProject(folder, script), ...args], env);
}

export const runExpo = (args) =>
  runTool('expo', args, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' });

export function runNpm(args) {
  const npm = process.env.npm_execpath;
  return npm ? run(process.execPath, [npm, ...args]) : run('npm', args);
}

/** Ends this script if a step failed. The step itself has printed why. */
export async function orExit(step) {
  const exitCode = await step;
  if (exitCode !== 0) process.exit(exitCode);
}
