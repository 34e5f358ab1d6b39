import { clamp } from '@/core/numbers';

import type { Book } from '../catalog/schema';
import type { NetworkKind } from '../ports';

const LARGEST_OFF_WIFI = 10_000_000;

/** What a browser may fetch of a PDF before it has drawn a page of it. */
export const OPENING_BYTES = 3_000_000;

/** For a phone, whose view needs the whole file before it shows a page. */
export function mayFetchWhole(book: Pick<Book, 'sizeBytes'>, network: NetworkKind): boolean {
  return network === 'wifi' || book.sizeBytes <= LARGEST_OFF_WIFI;
}

/**
 * The least that pdf.js fetches at a time. To open a scan it may read each page's few bytes of
 * description, which lie between the pictures: large ranges would add up to the whole file.
 */
export function rangeBytesFor(book: Pick<Book, 'pages'>): number {
  return clamp(Math.floor(OPENING_BYTES / book.pages / 3), 2048, 65_536);
}
