import { strings } from '@/core/strings';

import type { Book } from '../catalog/schema';

/** Where a quotation is from. */
export interface Citation extends Pick<Book, 'title' | 'author' | 'edition'> {
  page: string;
  link: string;
}

export function citationText({ title, author, edition, page, link }: Citation): string {
  return `${[title, author, edition, page].filter(Boolean).join('، ')}\n${link}`;
}

/** The printed page wherever it is known, whichever numbering the learner reads by. */
export function citedPage(page: number, printed: string | undefined): string {
  return strings.reader.shortPage(printed ?? strings.reader.ofFile(page));
}
