import { readFileSync } from 'node:fs';

export const GOLD = '#b8923f';
export const GREEN = '#1d4d33';

function amiri(weight: number, name: string): string {
  const font = readFileSync(require.resolve(`@expo-google-fonts/amiri/${name}/Amiri_${name}.ttf`));
  const source = `url(data:font/ttf;base64,${font.toString('base64')})`;
  return `@font-face { font-family: Amiri; font-weight: ${weight}; src: ${source} }`;
}

const FONTS = amiri(400, '400Regular') + amiri(700, '700Bold');

/** An eight-pointed star, made of two squares, around `label`. */
export function star(size: string, label = ''): string {
  const squares = (half: number) =>
    [0, 45]
      .map(
        (angle) =>
          `<rect x="${-half}" y="${-half}" width="${2 * half}" height="${2 * half}" transform="rotate(${angle})"/>`,
      )
      .join('');
  const centre = label
    ? `<text y="11" font-size="36" text-anchor="middle" fill="${GOLD}" stroke="none">${label}</text>`
    : `${squares(17)}<circle r="5" fill="${GOLD}"/>`;
  return `<svg viewBox="-50 -50 100 100" style="width: ${size}; height: ${size}; flex: none" fill="none" stroke="${GOLD}" stroke-width="1.6">${squares(34)}${centre}</svg>`;
}

export function htmlPage(title: string, style: string, body: string): string {
  return `<!doctype html><html lang="ar" dir="rtl"><meta charset="utf-8"><title>${title}</title>
    <style>${FONTS} * { margin: 0; box-sizing: border-box } body { font-family: Amiri } ${style}</style>${body}`;
}
