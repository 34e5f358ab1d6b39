import { foldArabic } from '@/core/text/fold';

import { parseName } from './parseName';
import { spaced, withoutBitrate } from './readable';

/** A name as it is compared, so that «1 مقدمة.pdf» finds «01 - مقدّمة.mp3». */
export function nameKey({ name }: { name: string }): string {
  const { number, title } = parseName(withoutBitrate(name));
  return `${number}/${foldArabic(spaced(title))}`;
}
