import { spawn } from 'node:child_process';

const PACKAGES = {
  ffmpeg: { apt: 'ffmpeg', brew: 'ffmpeg', windows: 'winget install Gyan.FFmpeg' },
  poppler: {
    apt: 'poppler-utils',
    brew: 'poppler',
    windows: 'winget install oschwartz10612.Poppler',
  },
  tesseract: {
    apt: 'tesseract-ocr tesseract-ocr-ara',
    brew: 'tesseract tesseract-lang',
    windows: 'winget install --interactive UB-Mannheim.TesseractOCR (tick Arabic; add it to PATH)',
  },
};

type Tool = 'ffmpeg' | 'ffprobe' | 'tesseract' | `pdf${string}`;

/** Enough for any real message, however long a damaged file makes a tool complain. */
const STDERR_KEPT = 8192;

export interface ToolOptions {
  /** Written to the tool's standard input. */
  input?: Uint8Array;
  /** Added to this process's environment. */
  env?: Record<string, string>;
  cwd?: string;
  timeoutMs?: number;
  /** Receives the output as it comes, which is then not collected. */
  onStdout?: (chunk: Buffer) => void;
}

export class MissingToolError extends Error {
  constructor(tool: Tool) {
    const name = tool === 'tesseract' ? tool : tool.startsWith('pdf') ? 'poppler' : 'ffmpeg';
    const { apt, brew, windows } = PACKAGES[name];
    super(
      [
        `The program ${tool} was not found. Install ${name}, open a new terminal and try again:`,
        `  Debian, Ubuntu:  sudo apt install ${apt}`,
        `  macOS:           brew install ${brew}`,
        `  Windows:         ${windows}`,
      ].join('\n'),
    );
  }
}

export class ToolFailedError extends Error {
  constructor(
    tool: Tool,
    /** Null when the tool was stopped by a signal or ran out of time. */
    readonly exitCode: number | null,
    readonly stderr: string,
    ending: string,
  ) {
    const lastLine = stderr.trim().split(/\r?\n/).at(-1);
    super(`${tool} ${ending}${lastLine ? `: ${lastLine}` : ''}`);
  }
}

/**
 * Runs a program without a shell. Pass files by absolute path, so that none reads as an option.
 * Rejects with `MissingToolError` or `ToolFailedError`.
 */
export function runTool(
  tool: Tool,
  args: readonly string[],
  { input, env, cwd, timeoutMs, onStdout }: ToolOptions = {},
): Promise<{ stdout: Buffer; stderr: string }> {
  return new Promise((resolve, reject) => {
    const child = spawn(tool, args, { cwd, env: { ...process.env, ...env }, windowsHide: true });
    const timer = timeoutMs ? setTimeout(() => child.kill('SIGKILL'), timeoutMs) : undefined;
    const chunks: Buffer[] = [];
    let stderr = '';

    child.on('error', (error: NodeJS.ErrnoException) => {
      clearTimeout(timer);
      reject(error.code === 'ENOENT' ? new MissingToolError(tool) : error);
    });
    child.on('close', (code, signal) => {
      clearTimeout(timer);
      if (code === 0) return resolve({ stdout: Buffer.concat(chunks), stderr });
      const stopped = child.killed ? 'took too long' : `was stopped by ${signal}`;
      reject(new ToolFailedError(tool, code, stderr, code === null ? stopped : 'failed'));
    });
    child.stdout.on('data', onStdout ?? ((chunk: Buffer) => chunks.push(chunk)));
    child.stderr.setEncoding('utf8').on('data', (text: string) => {
      stderr = (stderr + text).slice(-STDERR_KEPT);
    });
    // A tool that exits before reading its input says why through its exit code.
    child.stdin.on('error', () => {}).end(input);
  });
}
