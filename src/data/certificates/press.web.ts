import { Amiri_400Regular } from '@expo-google-fonts/amiri/400Regular';
import { Asset } from 'expo-asset';

import { ARTWORK, FONT_FAMILY, PAGE } from '@/domain/certificates/artwork';
import type { CertificatePress } from '@/domain/certificates/certificateService';
import { BASELINE_DROP, type TextLine } from '@/domain/certificates/page';

/** A4 at 300 dots to the inch. */
const PIXELS = { width: 3508, height: 2480 };

let fontLoad: Promise<void> | undefined;

function loadFont(): Promise<void> {
  fontLoad ??= new FontFace(FONT_FAMILY, `url("${Asset.fromModule(Amiri_400Regular).uri}")`)
    .load()
    .then(
      (face) => void document.fonts.add(face),
      () => (fontLoad = undefined),
    );
  return fontLoad;
}

function draw(context: OffscreenCanvasRenderingContext2D, lines: TextLine[]): void {
  context.scale(PIXELS.width / PAGE.width, PIXELS.height / PAGE.height);
  for (const { d, fill, stroke, strokeWidth } of ARTWORK) {
    const path = new Path2D(d);
    Object.assign(context, { fillStyle: fill, strokeStyle: stroke, lineWidth: strokeWidth });
    if (fill !== 'none') context.fill(path);
    if (stroke !== 'none') context.stroke(path);
  }
  Object.assign(context, { direction: 'rtl', textAlign: 'center' });
  for (const { text, x, y, size, color } of lines) {
    Object.assign(context, { font: `${size}px ${FONT_FAMILY}, serif`, fillStyle: color });
    context.fillText(text, x, y + size * BASELINE_DROP);
  }
}

export const certificatePress: CertificatePress = {
  loadFont,

  async print(text) {
    await loadFont();
    const canvas = new OffscreenCanvas(PIXELS.width, PIXELS.height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The browser gave no canvas to draw the certificate on.');
    draw(context, text);
    const png = await canvas.convertToBlob({ type: 'image/png' });
    return {
      content: new Uint8Array(await png.arrayBuffer()),
      mimeType: png.type,
      extension: 'png',
    };
  },
};
