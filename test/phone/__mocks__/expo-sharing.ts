import { phone } from '../phone';
import { phoneFiles } from './expo-file-system';

/** What the share sheet was given. */
export const sharedFiles: { name: string; mimeType?: string; content: Buffer }[] = [];
phone.onReset(() => (sharedFiles.length = 0));

export const isAvailableAsync = async () => true;

/** Takes only a local file, and resolves alike whether the learner shared it or not. */
export async function shareAsync(uri: string, { mimeType }: { mimeType?: string } = {}) {
  const content = uri.startsWith('file://') && phoneFiles.get(uri);
  if (!content) throw new Error(`Not a local file: ${uri}`);
  sharedFiles.push({ name: uri.split('/').at(-1), mimeType, content });
}
