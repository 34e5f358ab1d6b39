import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { fileNameOf, type Documents } from '@/domain/backup/documents';

export function createDocuments(): Documents {
  const outbox = new Directory(Paths.cache, 'shared');
  // Where expo-document-picker puts its copies.
  const inbox = new Directory(Paths.cache, 'DocumentPicker');

  return {
    async save({ name, mimeType, content }) {
      const folder = await Directory.pickDirectoryAsync().catch(unlessCancelled);
      if (!folder) return 'cancelled';
      // Android numbers a name that is taken, but iOS refuses it.
      const taken = new Set(folder.list().map((entry) => entry.name.normalize()));
      let copy = 1;
      while (taken.has(fileNameOf(name, copy).normalize())) copy++;
      const file = folder.createFile(fileNameOf(name, copy), mimeType);
      try {
        file.write(content);
      } catch (error) {
        // Half a backup would pass for a whole one until it is needed.
        file.delete();
        throw error;
      }
      return 'saved';
    },
    async share({ name, mimeType, content }) {
      // The receiving app may read the file later, so it stays until the next share.
      remove(outbox);
      outbox.create();
      const file = new File(outbox, fileNameOf(name));
      file.write(content);
      await shareAsync(file.uri, { mimeType });
      return 'shared';
    },
    async shareText(message) {
      const { action } = await Share.share({ message });
      return action === Share.dismissedAction ? 'cancelled' : 'shared';
    },
    async pick() {
      remove(inbox);
      // Any type: messengers and drives often pass a file on under the wrong one.
      const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
      if (!asset) return undefined;
      const file = new File(asset.uri);
      return { sizeBytes: file.size, text: () => file.text() };
    },
    async clearTemporary() {
      remove(outbox);
      remove(inbox);
    },
  };
}

function remove(folder: Directory): void {
  if (folder.exists) folder.delete();
}

/** The folder picker rejects when it is dismissed, under another code on each platform. */
function unlessCancelled(error: unknown): undefined {
  if (/cancelled by the user/.test(String(error))) return undefined;
  throw error;
}
