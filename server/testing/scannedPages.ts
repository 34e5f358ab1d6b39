import { deflateSync } from 'node:zlib';

import sharp, { type OverlayOptions } from 'sharp';

import { seededRandom } from './seededRandom';

const FONT = require.resolve('@expo-google-fonts/amiri/400Regular/Amiri_400Regular.ttf');
const WORDS = `الْعِلْمُ طَلَبَ الدَّرْسَ الْكِتَابِ الشَّيْخُ مَسْأَلَةٌ بَابُ فَصْلٌ قَالَ ذَكَرَ وَجْهُ الْأَوَّلِ الثَّانِي عَلَى هَذَا الَّذِي كَانَ
  الْمَعْنَى الدَّلِيلُ الْفَائِدَةَ الْقِرَاءَةِ الْحِفْظُ الْفَهْمِ الْمُرَاجَعَةُ يَنْبَغِي الطَّالِبُ يَكْتُبُ دَفْتَرِهِ صَبَاحًا السُّؤَالَ`.split(
  /\s+/,
);

/** Fully vocalised lines that mean nothing. */
export function vocalisedLines(seed: number, lines: number, words = 8): string[] {
  const random = seededRandom(seed);
  const word = () => WORDS[Math.floor(random() * WORDS.length)];
  return Array.from({ length: lines }, () => Array.from({ length: words }, word).join(' '));
}

/** Lines of print, `size` pixels to the em, whose top right corner lies at `right` and `top`. */
export async function printed(lines: string[], right: number, top: number, size = 44) {
  const text = { text: lines.join('\n'), font: `Amiri ${size}`, fontfile: FONT, rgba: true };
  const { data, info } = await sharp({ text }).png().toBuffer({ resolveWithObject: true });
  return { input: data, left: right - info.width, top, width: info.width, height: info.height };
}

export function patch(left: number, top: number, width: number, height: number, colour = '#000') {
  return {
    input: { create: { width, height, channels: 3, background: colour } },
    left,
    top,
  } as const;
}

export async function sheetOf(
  parts: OverlayOptions[],
  { width = 1400, height = 2000, paper = '#fff' } = {},
): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: paper } })
    .composite(parts.map(({ input, left, top }) => ({ input, left, top })))
    .png({ compressionLevel: 1 })
    .toBuffer();
}

/** The entries and content of a picture in a PDF. */
export async function pdfImageOf(picture: Buffer) {
  const { data, info } = await sharp(picture)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const entries = `/Subtype /Image /Width ${width} /Height ${height} /BitsPerComponent 8 /ColorSpace /DeviceRGB /Filter /FlateDecode`;
  return { width, height, entries, content: deflateSync(data, { level: 1 }).toString('latin1') };
}
