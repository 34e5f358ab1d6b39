/** The commands of `npx durus` and `npm start`, as npm names them to what it runs. */
const NPM_COMMAND = /^(["']?durus["']?|node scripts\/start\.mjs)$/;
const PARENT_CHECK_MS = 250;

/** Resolves on SIGTERM or Ctrl+C. */
export function waitForStopRequest(): Promise<unknown> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);

    // npm passes a signal on only to the shell between us, and Debian's dies without telling us.
    if (NPM_COMMAND.test(process.env.npm_lifecycle_script ?? '')) {
      const shell = process.ppid;
      setInterval(() => process.ppid !== shell && resolve(undefined), PARENT_CHECK_MS).unref();
    }
  });
}
