import { DownloadTask, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { MediaError, type FetchOptions } from '@/domain/downloads/ports';

/** The library gives the cause only in the message. */
function toMediaError(error: unknown): MediaError {
  const message = String(error);
  if (/HTTP \d{3}/.test(message)) return new MediaError('server', error);
  const full = /ENOSPC|no space left|enough space/i.test(message);
  return new MediaError(full ? 'no-space' : 'connection', error);
}

/**
 * The system's download tasks, by file name. Android writes into the file, and resumes from its
 * length. iOS keeps the bytes to itself, and resumes from the data that a pause gives.
 */
export class PhoneTasks {
  private readonly unsettled = new Map<string, Promise<unknown>>();
  private readonly resumeData = new Map<string, string | undefined>();

  get names(): string[] {
    return [...this.unsettled.keys(), ...this.resumeData.keys()];
  }

  /** Rejects at once on abort, though the task may write on for a moment. */
  download(url: string, file: File, options: FetchOptions): Promise<void> {
    const { name } = file;
    const finished = Promise.resolve(this.unsettled.get(name)).then(() =>
      this.run(url, file, options),
    );
    const settled = Promise.allSettled([finished]).then(() => {
      if (this.unsettled.get(name) === settled) this.unsettled.delete(name);
    });
    this.unsettled.set(name, settled);
    return new Promise((resolve, reject) => {
      options.signal.addEventListener('abort', () => reject(new MediaError('connection')));
      finished.then(resolve, (error: unknown) => reject(toMediaError(error)));
    });
  }

  /** Drops what a task left for resuming. If it has yet to stop, calls `cleanUp` once it has. */
  forget(name: string, cleanUp: () => void): void {
    this.resumeData.delete(name);
    const stopped = this.unsettled.get(name)?.then(() => {
      this.resumeData.delete(name);
      cleanUp();
    });
    stopped?.catch(() => undefined);
  }

  private async run(url: string, file: File, { signal, onBytes, resumable }: FetchOptions) {
    if (signal.aborted) return;
    const inFile = Platform.OS === 'android' && file.exists;
    const resumeData = inFile ? String(file.size) : this.resumeData.get(file.name);
    this.resumeData.delete(file.name);
    // Paused rather than cancelled: on Android a cancelled task may never settle.
    const pause = () => task.state === 'active' && task.pause();
    const options = {
      // iOS's background session outlasts a cut and a locked screen, but starts each file slowly.
      sessionType: resumable ? ('background' as const) : ('foreground' as const),
      // A pause that comes before the task has really begun is lost, so it is made again.
      onProgress: ({ bytesWritten }: { bytesWritten: number }) =>
        signal.aborted ? pause() : onBytes(bytesWritten),
    };
    const paused = { url, fileUri: file.uri, isDirectory: false, resumeData };
    const task = resumeData
      ? DownloadTask.fromSavable(paused, options)
      : File.createDownloadTask(url, file, options);
    signal.addEventListener('abort', pause);
    try {
      await (resumeData ? task.resumeAsync() : task.downloadAsync());
      if (task.state === 'paused') this.resumeData.set(file.name, task.savable().resumeData);
    } finally {
      task.release();
    }
  }
}
