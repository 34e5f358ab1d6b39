import escapeHtml from 'escape-html';

import { strings } from '@/core/strings';
import { PALETTES } from '@/core/theme/tokens';
import { COLORS, FONT_FAMILY } from '@/domain/certificates/artwork';
import type { Booklet, BookletEntry, PicturedLines } from '@/domain/notebook/booklet';
import type { Box } from '@/domain/reading/bookFiles';

const words = strings.bookmarks.booklet;
const { secondary, border } = PALETTES.light;
/** A sheet is drawn on a square of this side, and stretched to its own shape. */
const SIDE = 1000;

export const BOOKLET_ID = 'booklet';
/** In points, on every side. */
export const BOOKLET_MARGIN = 54;

// Amiri is bundled in one weight, so size and colour do the work of bold.
export const BOOKLET_STYLE =
  `
@page { size: A4; margin: ${BOOKLET_MARGIN}pt;
  @bottom-center { content: counter(page); font: 10pt ${FONT_FAMILY}, serif; color: ${secondary}; } }
#${BOOKLET_ID} { direction: rtl; font: 14pt/1.9 ${FONT_FAMILY}, serif; color: ${COLORS.ink}; overflow-wrap: anywhere; }` +
  scoped({
    '*': 'margin: 0; font-weight: normal',
    header: `text-align: center; padding: 12pt 0 16pt; border-bottom: 3pt double ${COLORS.gold}`,
    h1: `font-size: 28pt; line-height: 1.7; color: ${COLORS.green}`,
    '.byline': 'font-size: 16pt',
    h2: `margin-top: 22pt; font-size: 19pt; line-height: 1.7; color: ${COLORS.green}; break-after: avoid`,
    'h2 small': 'margin-right: 8pt',
    'small, .aside': `font-size: 11pt; color: ${secondary}`,
    article: `display: flex; padding: 7pt 0; border-top: 0.5pt solid ${border}; break-inside: avoid`,
    '.place': `flex: none; width: 84pt; padding: 2pt 0 0 10pt; font-size: 12pt; line-height: 1.7; color: ${COLORS.gold}`,
    '.body': 'flex: 1; min-width: 0',
    '.kind': `margin-left: 5pt; color: ${COLORS.green}`,
    '.note': 'white-space: pre-wrap',
    '.blank': `height: 22pt; margin-bottom: 3pt; border-bottom: 0.5pt dotted ${secondary}`,
    '.lines': `display: block; box-sizing: border-box; width: 100%; max-height: 520pt; margin: 4pt 0; padding: 3pt; border: 0.5pt solid ${border}`,
    a: `display: block; direction: ltr; text-align: right; font-size: 9pt; line-height: 1.5; color: ${secondary}; text-decoration: none`,
  });

function scoped(rules: Record<string, string>): string {
  const within = (selectors: string) => selectors.replace(/(^|, )/g, `$1#${BOOKLET_ID} `);
  return Object.entries(rules)
    .map(([selectors, style]) => `\n${within(selectors)} { ${style}; }`)
    .join('');
}

export function picturesIn({ chapters }: Booklet): string[] {
  const entries = chapters.flatMap((chapter) => chapter.entries);
  return [...new Set(entries.flatMap(({ lines }) => lines?.uri ?? []))];
}

/** `sourceOf` gives what to load for a picture. Each is written once, however many marks show it. */
export function bookletHtml(booklet: Booklet, sourceOf = (uri: string) => uri): string {
  const pictures = picturesIn(booklet);
  const sheets = pictures.map(
    (uri, n) =>
      `<image id="sheet-${n}" width="${SIDE}" height="${SIDE}" preserveAspectRatio="none" href="${escapeHtml(sourceOf(uri))}"/>`,
  );
  const chapters = booklet.chapters.map(
    ({ title, caption, entries }) =>
      `<h2>${escapeHtml(title)} ${tag('small', '', caption)}</h2>${entries.map((entry) => entryHtml(entry, pictures)).join('')}`,
  );
  return `<div id="${BOOKLET_ID}" lang="ar" dir="rtl">
<svg width="0" height="0" style="position: absolute"><defs>${sheets.join('')}</defs></svg>
<header>${tag('h1', '', booklet.title)}${tag('p', 'byline', booklet.byline)}${tag('p', 'aside', booklet.caption)}</header>
${chapters.join('\n')}</div>`;
}

function tag(name: string, className: string, text: string | undefined): string {
  return text ? `<${name} class="${className}">${escapeHtml(text)}</${name}>` : '';
}

function entryHtml(entry: BookletEntry, pictures: string[]): string {
  const { time, page, kind, note, source, caution, lines, links } = entry;
  const body = [
    kind || note
      ? `<p class="note">${tag('span', 'kind', kind && `${kind}:`)}${escapeHtml(note)}</p>`
      : '',
    // Room to write the note by hand.
    lines ? linesHtml(lines, pictures) : note ? '' : '<p class="blank"></p>',
    tag('p', 'aside', [source, caution].filter(Boolean).join(' · ')),
    ...links.map((link) => `<a href="${escapeHtml(link)}">${escapeHtml(link)}</a>`),
  ];
  return `<article><div class="place">${tag('p', '', time)}${tag('p', '', page)}</div><div class="body">${body.join('')}</div></article>`;
}

function linesHtml({ uri, aspect, windows, marked }: PicturedLines, pictures: string[]): string {
  if (!uri) return tag('p', 'aside', words.pictureMissing);
  const scaled = ({ x, y, width, height }: Box) =>
    [x * aspect, y, width * aspect, height].map((fraction) => (fraction * SIDE).toFixed(1));
  // Laid over the print, since not every printer knows blend modes.
  const tints = marked
    .map(scaled)
    .map(
      ([x, y, width, height]) =>
        `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${PALETTES.dark.mark}" fill-opacity="0.16"/>`,
    );
  const sheet = `<use href="#sheet-${pictures.indexOf(uri)}" transform="scale(${aspect} 1)"/>`;
  return windows
    .map((window) => {
      const [, , width, height] = scaled(window);
      const box = scaled(window).join(' ');
      return `<svg class="lines" role="img" viewBox="0 0 ${width} ${height}"><svg viewBox="${box}" width="${width}" height="${height}">${sheet}${tints.join('')}</svg></svg>`;
    })
    .join('');
}
