const ARABIC_LETTER = /[\u0621-\u064A]/;
const ESCAPES = /(?:%[\da-f]{2})+/gi;
/** What archives add to tell the copies of one recording apart: «x_64kb», «x_vbr». */
const BITRATE = /[ _-](?:\d{2,3} ?k(?:b|bps)|vbr)$/i;
const FILE_NAME_SIGNS = /_|%[\da-f]{2}|www\.|\.(?:com|net|org)\b|\d{9,}/i;

export const hasArabic = (text: string): boolean => ARABIC_LETTER.test(text);

/** An Arabic name that was saved from a web address, as it read before. Others stay as they are. */
export function unescapeName(name: string): string {
  const unescaped = name.replace(ESCAPES, (run) =>
    Buffer.from(run.replaceAll('%', ''), 'hex').toString(),
  );
  const isSound = unescaped !== name && hasArabic(unescaped) && !unescaped.includes('\uFFFD');
  return isSound ? unescaped.replaceAll('+', ' ') : name;
}

export const withoutBitrate = (name: string): string => name.replace(BITRATE, '');

/** An Arabic title without the underscores that stood for its spaces, or for a date's dashes. */
export function spaced(title: string): string {
  if (!hasArabic(title)) return title;
  return title
    .replace(/(?<=\p{Nd})_(?=\p{Nd})/gu, '-')
    .replace(/ *_[ _]*/g, ' ')
    .trim();
}

export function looksLikeFileName(title: string): boolean {
  return !hasArabic(title) || FILE_NAME_SIGNS.test(title);
}
