import type { View } from 'react-native';

const PICTURE_WIDTH = 1200;

/** Not through react-native-view-shot, which gives a laptop a picture only as wide as the card. */
export async function capture(view: View): Promise<Uint8Array> {
  const { default: html2canvas } = await import('html2canvas');
  const element = view as unknown as HTMLElement;
  const scale = PICTURE_WIDTH / element.offsetWidth;
  const canvas = await html2canvas(element, { scale, logging: false });
  const png = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve));
  if (!png) throw new Error('The card could not be drawn.');
  return new Uint8Array(await png.arrayBuffer());
}
