import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { runTool } from '../../server/publish/runTool';
import { arabicDigits, type Leaf } from './layout';
import { GOLD, htmlPage, star } from './look';
import { addNavigation } from './navigation';
import { PCM_INPUT, say, secondsOf, silence } from './speech';
import type { Heading } from './texts';

/** A browser page to draw in, and a folder for drafts. */
export interface Studio {
  page: Page;
  scratch: string;
}

const BOOK_STYLE = readFileSync(join(__dirname, 'book.css'), 'utf8');
const SLIDE = { width: 960, height: 540 };

async function show({ page }: Studio, html: string): Promise<void> {
  await page.setContent(html);
  await page.evaluate('document.fonts.ready');
}

export async function printBook(
  studio: Studio,
  book: { title: string; ink: string; leaves: Leaf[] },
  file: string,
) {
  const { title, ink, leaves } = book;
  let printed = 0;
  const sections = leaves.map(({ html, style = '', letter, runningHead }) => {
    const label = letter ?? arabicDigits(++printed);
    const margins = `<header><span>${title}</span><span>${runningHead}</span></header><footer>${label}</footer>`;
    return `<section class="${style}">${html}${runningHead === undefined ? '' : margins}</section>`;
  });
  await show(
    studio,
    htmlPage(title, `:root { --ink: ${ink}; --gold: ${GOLD} } ${BOOK_STYLE}`, sections.join('')),
  );

  const overfull = await studio.page
    .locator('section')
    .evaluateAll((all) => all.findIndex((section) => section.scrollHeight > section.clientHeight));
  if (overfull >= 0) throw new Error(`The text does not fit page ${overfull + 1} of «${title}».`);

  const plain = join(studio.scratch, 'plain.pdf');
  await studio.page.pdf({ path: plain, preferCSSPageSize: true, printBackground: true });
  addNavigation(plain, leaves, file);
}

/** A slide for each paragraph, shown while it is spoken. */
export async function filmClip(
  studio: Studio,
  { title, paragraphs }: Heading,
  ink: string,
  file: string,
) {
  const style = `body { height: 100vh; padding: 0 110px; display: flex; flex-direction: column; gap: 14px;
      align-items: center; justify-content: center; text-align: center; background: ${ink}; color: #f5ecd4;
      outline: 5px double ${GOLD}; outline-offset: -26px }
    h1 { color: #dcc48a; font-size: 36px; font-weight: 400 }
    p { height: 220px; align-content: center; font-size: 58px; line-height: 1.85; text-wrap: balance }`;
  await studio.page.setViewportSize(SLIDE);

  const sounds = paragraphs.map((line) => Buffer.concat([silence(0.5), say(line), silence(1)]));
  const playlist: string[] = [];
  for (const [index, line] of paragraphs.entries()) {
    await show(studio, htmlPage(title, style, `${star('96px')}<h1>${title}</h1><p>${line}</p>`));
    await studio.page.screenshot({ path: join(studio.scratch, `${index}.png`) });
    playlist.push(`file ${index}.png`, `duration ${secondsOf(sounds[index])}`);
  }
  // ffmpeg keeps to the last duration only when another file follows it.
  writeFileSync(join(studio.scratch, 'slides.txt'), [...playlist, playlist.at(-2)].join('\n'));
  const encoding =
    '-vf fps=10,format=yuv420p -c:v libx264 -tune stillimage -crf 28 -c:a aac -b:a 32k -shortest';
  await runTool(
    'ffmpeg',
    ['-f', 'concat', '-i', 'slides.txt', ...PCM_INPUT, ...encoding.split(' '), file],
    {
      cwd: studio.scratch,
      input: Buffer.concat(sounds),
    },
  );
}
