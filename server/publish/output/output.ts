export interface PublishOutput {
  /** A line that stays. */
  line(text: string): void;
  /** Passing progress, which the next status or line replaces. It may come very often. */
  status?(text: string): void;
}

/** How often the status is redrawn on a terminal, and how often a log gets it as a line. */
const STATUS_INTERVAL_MS = { terminal: 100, log: 15_000 };
const CLEAR_LINE = '\r\x1b[2K';

/** Tools quote the files that they read, and a file must not be able to drive the terminal. */
export function printable(text: string): string {
  return text.replace(/(?!\n)\p{Cc}/gu, ' ');
}

export function streamOutput(stream: NodeJS.WriteStream): PublishOutput & { clear(): void } {
  const interval = STATUS_INTERVAL_MS[stream.isTTY ? 'terminal' : 'log'];
  const clearLine = stream.isTTY ? CLEAR_LINE : '';
  let shownAt = performance.now();
  return {
    line(text) {
      stream.write(`${clearLine}${printable(text)}\n`);
      if (!stream.isTTY) shownAt = performance.now();
    },
    status(text) {
      if (performance.now() - shownAt < interval) return;
      shownAt = performance.now();
      const shown = printable(text);
      stream.write(
        stream.isTTY ? clearLine + shown.slice(0, (stream.columns || 80) - 1) : `${shown}\n`,
      );
    },
    clear: () => stream.write(clearLine),
  };
}
