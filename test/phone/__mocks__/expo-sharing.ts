import { phone } from '../phone';
import { phoneFiles } from './expo-file-system';

/** What the share sheet was given. */
export const sharedFiles: { name: string; mimeType?: string; content: Buffer }[] = [];
phone.onReset(() => (sharedFiles.length = 0));

/** A test may have it fail, or keep it open until it calls `dismiss`. */
export const shareSheet: { failure?: Error; staysOpen?: boolean; dismiss?(): void } = {};
phone.onReset(() => Object.keys(shareSheet).forEach((key) => delete shareSheet[key]));

export const isAvailableAsync = async () => true;

/** Takes only a local file, and resolves alike whether the learner shared it or not. */
export async function shareAsync(uri: string, { mimeType }: { mimeType?: string } = {}) {
  const content = uri.startsWith('file://') && phoneFiles.get(uri);
  if (!content) throw new Error(`Not a local file: ${uri}`);
  if (shareSheet.failure) throw shareSheet.failure;
  if (shareSheet.dismiss) throw new Error('Another share request is being processed now.');
  sharedFiles.push({ name: uri.split('/').at(-1), mimeType, content });
  if (shareSheet.staysOpen) await new Promise<void>((resolve) => (shareSheet.dismiss = resolve));
  shareSheet.dismiss = undefined;
}
