import { isDiskFull } from '../findings';
import { runTool, ToolFailedError, type ToolOptions } from '../runTool';

/** Names a source for ffmpeg or ffprobe. Whatever the file holds, it cannot reach the network. */
export function inputOptions(file: string): string[] {
  return ['-protocol_whitelist', 'file', '-i', `file:${file}`];
}

/** Leaves out the source's tags (a phone's location among them) and ffmpeg's own version. */
export const NO_METADATA = ['-map_metadata', '-1', '-map_chapters', '-1', '-bitexact'];

export async function runFfmpeg(args: string[], options?: ToolOptions): Promise<void> {
  const { stderr } = await runTool('ffmpeg', ['-nostdin', '-v', 'error', '-y', ...args], options);
  // Before version 6.1, ffmpeg exits with 0 when only its last write has failed.
  const lateFailure = new ToolFailedError('ffmpeg', 0, stderr, 'could not finish its file');
  if (isDiskFull(lateFailure) || /Error (writing trailer|closing file)/.test(stderr)) {
    throw lateFailure;
  }
}

/** Reads what `-progress pipe:1` writes. */
export function progressOf(onSeconds: (done: number) => void): ToolOptions {
  return {
    onStdout(chunk) {
      const microseconds = /out_time_us=(\d+)/.exec(chunk.toString())?.[1];
      if (microseconds) onSeconds(Number(microseconds) / 1e6);
    },
  };
}
