import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const TEXT_FOLDER = join(__dirname, '..', 'text');

/** A Markdown heading, with the paragraphs and the deeper headings under it. */
export interface Heading {
  title: string;
  paragraphs: string[];
  children: Heading[];
}

export function readHeadings(name: string): Heading[] {
  const root: Heading = { title: '', paragraphs: [], children: [] };
  const open = [root];
  for (const line of readFileSync(join(TEXT_FOLDER, name), 'utf8').split(/\r?\n/)) {
    const [, hashes, title] = /^(#+) (.+)/.exec(line) ?? [];
    if (hashes) {
      const heading = { title, paragraphs: [], children: [] };
      open[hashes.length - 1].children.push(heading);
      open.splice(hashes.length, Infinity, heading);
    } else if (line) {
      open[open.length - 1].paragraphs.push(line);
    }
  }
  return root.children;
}

/** As a transcriber would write it, without the harakat that guide the voice. */
export const unvocalised = (text: string) => text.replace(/[\u064C-\u0652]/g, '');
