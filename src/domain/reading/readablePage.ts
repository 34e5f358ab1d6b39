import type { BookText } from './bookFiles';
import { readLayers } from '../search/passages/textLayer';

/** A page's words from its better source: the text layer, unless that is damaged or a scan's. */
export function readablePage({ pages }: BookText, page: number): string {
  const sources = pages[page - 1] ?? { layer: '', ocr: '' };
  const [layer] = readLayers([sources.layer]);
  const fromLayer = layer?.text.trim() ?? '';
  const fromOcr = sources.ocr.trim();
  const layerIsPoor = layer?.damaged || fromLayer.length < fromOcr.length / 2;
  return layerIsPoor && fromOcr !== '' ? fromOcr : fromLayer;
}
