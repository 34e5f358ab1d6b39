/** A phone's app is installed whole, so there is no shell to keep. */
export function startAppShell(): void {}
