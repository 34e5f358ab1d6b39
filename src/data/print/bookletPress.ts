import { File } from 'expo-file-system';

import { FONT_FAMILY } from '@/domain/certificates/artwork';
import type { BookletPress } from '@/domain/notebook/booklet';

import { amiriBase64 } from './amiri';
import { BOOKLET_MARGIN as side, BOOKLET_STYLE, bookletHtml, picturesIn } from './bookletHtml';
import { printToPdf } from './printToPdf';

const A4 = { width: 595, height: 842 };

export const bookletPress: BookletPress = {
  givesFile: true,

  async print(booklet) {
    const inlined = new Map<string, string>();
    for (const uri of picturesIn(booklet)) inlined.set(uri, await new File(uri).base64());
    const html = `<!doctype html>
<html lang="ar" dir="rtl"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
@font-face { font-family: ${FONT_FAMILY}; src: url(data:font/ttf;base64,${await amiriBase64()}); font-display: swap; }
body { margin: 0; }
${BOOKLET_STYLE}
</style></head><body>${bookletHtml(booklet, (uri) => `data:image/webp;base64,${inlined.get(uri)}`)}</body></html>`;
    // iOS takes its margins from here, and Android from the style.
    const margins = { top: side, right: side, bottom: side, left: side };
    const content = await printToPdf({ html, ...A4, margins });
    return { name: `${booklet.title}.pdf`, mimeType: 'application/pdf', content };
  },

  clear() {
    // The printed file was deleted as soon as it had been read.
  },
};
