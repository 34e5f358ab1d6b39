import { Amiri_400Regular } from '@expo-google-fonts/amiri/400Regular';
import { Directory, Paths } from 'expo-file-system';
import { loadAsync } from 'expo-font';

import { FONT_FAMILY, PAGE } from '@/domain/certificates/artwork';
import type { CertificatePress } from '@/domain/certificates/certificateService';

import { amiriBase64 } from '../print/amiri';
import { printToPdf } from '../print/printToPdf';
import { certificateHtml } from './html';

export const certificatePress: CertificatePress = {
  loadFont: () => loadAsync({ [FONT_FAMILY]: Amiri_400Regular }).catch(() => undefined),

  async print(text) {
    // Android ignores `orientation`.
    const content = await printToPdf({ html: certificateHtml(text, await amiriBase64()), ...PAGE });
    return { content, mimeType: 'application/pdf', extension: 'pdf' };
  },

  async discardLeftovers() {
    const folder = new Directory(Paths.cache, 'Print');
    if (folder.exists) folder.delete();
  },
};
