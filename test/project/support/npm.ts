/** The program and arguments that run npm without a shell. */
export function npmCommand(...args: string[]): [string, string[]] {
  const script = process.env.npm_execpath;
  return script ? [process.execPath, [script, ...args]] : ['npm', args];
}
