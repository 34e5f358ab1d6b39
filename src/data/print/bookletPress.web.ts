import type { BookletPress } from '@/domain/notebook/booklet';

import { certificatePress } from '../certificates/press';
import { BOOKLET_ID, BOOKLET_STYLE, bookletHtml } from './bookletHtml';

const IN_PLACE_OF_THE_APP = `
@media screen { #${BOOKLET_ID} { display: none; } }
@media print {
  html, body { height: auto !important; overflow: visible !important; background: white !important; color-scheme: light; }
  body > :not(#${BOOKLET_ID}) { display: none !important; }
}`;

let takeOut: (() => void) | undefined;

/** In the page itself, since phones' browsers print the page when asked to print a frame. */
export const bookletPress: BookletPress = {
  givesFile: false,

  async print(booklet) {
    const template = document.createElement('template');
    template.innerHTML = `<style>${BOOKLET_STYLE}${IN_PLACE_OF_THE_APP}</style>${bookletHtml(booklet)}`;
    const parts = [...template.content.children];
    const pictures = [...template.content.querySelectorAll('image')].map(
      (picture) => new Promise((resolve) => (picture.onload = picture.onerror = resolve)),
    );
    const { title } = document;
    document.body.append(...parts);
    // The dialog names the PDF after it.
    document.title = booklet.title;
    const mine = (takeOut = () => {
      for (const part of parts) part.remove();
      document.title = title;
    });
    await Promise.all([certificatePress.loadFont(), ...pictures]);
    if (takeOut === mine) window.print();
    return undefined;
  },

  clear() {
    takeOut?.();
    takeOut = undefined;
  },
};
