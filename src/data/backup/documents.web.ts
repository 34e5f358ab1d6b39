import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';

import { fileNameOf, type Documents, type OutgoingDocument } from '@/domain/backup/documents';

const fileOf = ({ name, mimeType, content }: OutgoingDocument) =>
  new File([content as BlobPart], fileNameOf(name), { type: mimeType });

export function createDocuments(): Documents {
  // The browser reads it some time after the click, so it is kept until the next download.
  let lastUrl = '';

  function download(file: File): 'saved' {
    URL.revokeObjectURL(lastUrl);
    lastUrl = URL.createObjectURL(file);
    Object.assign(document.createElement('a'), { href: lastUrl, download: file.name }).click();
    return 'saved';
  }

  return {
    save: async (outgoing) => download(fileOf(outgoing)),
    async share(outgoing) {
      const file = fileOf(outgoing);
      if (!navigator.canShare?.({ files: [file] })) return download(file);
      return navigator.share({ files: [file] }).then(
        () => 'shared',
        // Chromium refuses some types, JSON among them, only when it is asked to share them.
        (error: Error) => (error.name === 'AbortError' ? 'cancelled' : download(file)),
      );
    },
    async shareText(text) {
      const copy = () => setStringAsync(text).then(() => 'copied' as const);
      if (!navigator.canShare?.({ text })) return copy();
      return navigator.share({ text }).then(
        () => 'shared',
        (error: Error) => (error.name === 'AbortError' ? 'cancelled' : copy()),
      );
    },
    async pick() {
      const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
      const file = asset?.file;
      if (!file) return undefined;
      URL.revokeObjectURL(asset.uri);
      return { sizeBytes: file.size, text: () => file.text() };
    },
    clearTemporary: async () => URL.revokeObjectURL(lastUrl),
  };
}
