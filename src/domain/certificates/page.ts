import dayjs from 'dayjs';

import { formatDate, formatLength } from '@/core/format/time';
import { strings } from '@/core/strings';

import { localDate } from '../activity/dates';
import { COLORS, PAGE } from './artwork';
import { fitText } from './fitText';
import type { Certificate } from './record';

/** One line of right-to-left text, centred on `x` and `y`. */
export interface TextLine {
  text: string;
  x: number;
  y: number;
  size: number;
  color: string;
}

/** How far Amiri's baseline lies below the middle of its line, in ems. */
export const BASELINE_DROP = 0.245;

const CENTRE = PAGE.width / 2;
const TEXT_WIDTH = 700;
const LINE_PITCH = 1.45;

export function completionDate({ completedOn, issuedAt }: Certificate): string {
  return formatDate(dayjs(completedOn ?? localDate(issuedAt)).toDate());
}

/** The words on the page. The preview, the PDF and the PNG all draw these over `ARTWORK`. */
export function certificateText(certificate: Certificate): TextLine[] {
  const words = strings.certificate.page;
  const { green, gold, ink } = COLORS;
  const facts = [
    [words.completedOn, completionDate(certificate)],
    [words.hours, formatLength(certificate.totalSec)],
    [words.number, certificate.number],
  ] as const;
  return [
    { text: strings.appName, x: CENTRE, y: 74, size: 20, color: gold },
    { text: words.heading, x: CENTRE, y: 124, size: 46, color: green },
    { text: words.awardedTo, x: CENTRE, y: 208, size: 20, color: ink },
    ...block(certificate.name, { y: 264, size: 44, twoLineSize: 26, color: green }),
    { text: words.reason, x: CENTRE, y: 324, size: 20, color: ink },
    ...block(certificate.trackTitle, { y: 373, size: 32, twoLineSize: 21, color: green }),
    { text: words.prayer, x: CENTRE, y: 428, size: 18, color: ink },
    ...facts.flatMap(([label, value], column) => {
      const x = CENTRE + (1 - column) * 220;
      return [
        { text: label, x, y: 492, size: 15, color: gold },
        { text: value, x, y: 520, size: 18, color: ink },
      ];
    }),
  ];
}

function block(
  text: string,
  { y, color, ...sizes }: { y: number; size: number; twoLineSize: number; color: string },
): TextLine[] {
  const plain = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  const { lines, size } = fitText(plain, { width: TEXT_WIDTH, ...sizes });
  return lines.map((line, i) => ({
    text: line,
    x: CENTRE,
    y: y + (i - (lines.length - 1) / 2) * size * LINE_PITCH,
    size,
    color,
  }));
}
