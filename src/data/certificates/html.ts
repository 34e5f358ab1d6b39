import escapeHtml from 'escape-html';

import { ARTWORK, FONT_FAMILY, PAGE } from '@/domain/certificates/artwork';
import { BASELINE_DROP, type TextLine } from '@/domain/certificates/page';

/** The page for a phone to print. Its web view can load no file, so the font comes inline. */
export function certificateHtml(lines: TextLine[], fontBase64: string): string {
  const shapes = ARTWORK.map(
    ({ d, fill, stroke, strokeWidth }) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
  );
  const text = lines.map(
    ({ text, x, y, size, color }) =>
      `<text x="${x}" y="${y + size * BASELINE_DROP}" font-size="${size}" fill="${color}">${escapeHtml(text)}</text>`,
  );
  // A drawing exactly as tall as the paper can spill on to a second page.
  return `<!doctype html>
<html lang="ar" dir="rtl"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
@font-face { font-family: ${FONT_FAMILY}; src: url(data:font/ttf;base64,${fontBase64}); font-display: swap; }
@page { margin: 0; }
body { margin: 0; }
svg { display: block; width: 99.5%; margin: 0 auto; }
text { font-family: ${FONT_FAMILY}, serif; direction: rtl; text-anchor: middle; }
</style></head><body>
<svg viewBox="0 0 ${PAGE.width} ${PAGE.height}">${shapes.join('')}${text.join('')}</svg>
</body></html>`;
}
