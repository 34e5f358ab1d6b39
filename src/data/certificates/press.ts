import { Amiri_400Regular } from '@expo-google-fonts/amiri/400Regular';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { loadAsync } from 'expo-font';
import { printToFileAsync } from 'expo-print';

import { FONT_FAMILY, PAGE } from '@/domain/certificates/artwork';
import type { CertificatePress } from '@/domain/certificates/certificateService';

import { certificateHtml } from './html';

export const certificatePress: CertificatePress = {
  loadFont: () => loadAsync({ [FONT_FAMILY]: Amiri_400Regular }).catch(() => undefined),

  async print(text) {
    const font = await Asset.fromModule(Amiri_400Regular).downloadAsync();
    const html = certificateHtml(text, await new File(font.localUri ?? font.uri).base64());
    // Android ignores `orientation`, and would enlarge the text by the system's font scale.
    const printed = new File((await printToFileAsync({ html, ...PAGE, textZoom: 100 })).uri);
    try {
      return { content: await printed.bytes(), mimeType: 'application/pdf', extension: 'pdf' };
    } finally {
      printed.delete();
    }
  },

  async discardLeftovers() {
    const folder = new Directory(Paths.cache, 'Print');
    if (folder.exists) folder.delete();
  },
};
