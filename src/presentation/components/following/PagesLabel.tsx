import type { ReactNode } from 'react';

import { strings } from '@/core/strings';
import type { Book } from '@/domain/catalog/schema';

import { useBookToRead } from '../../hooks/downloads/useBookToRead';
import { usePageLabel } from '../../hooks/reader/usePageLabel';
import { useCatalog } from '../../hooks/useCatalog';

const words = strings.following;

interface Props {
  bookId: string;
  /** In the copy that opens. */
  page: number;
  lastPage?: number;
  children?(label: string): ReactNode;
}

/** «ص 37» or «ج 2 ص 7–12», by the numbers printed in the book once they are known. */
export function PagesLabel(props: Props) {
  const book = useCatalog()?.book(props.bookId);
  return book && <Label book={book} {...props} />;
}

function Label({ book, page, lastPage = page, children }: Props & { book: Book }) {
  const labelOf = usePageLabel(useBookToRead(book));
  const volumes = useCatalog()?.volumesOf(book.sectionId ?? '') ?? [];
  const pages = words.pages(labelOf(page), labelOf(lastPage));
  const label = volumes.length > 1 ? `${words.volume(volumes.indexOf(book) + 1)} ${pages}` : pages;
  return children ? children(label) : label;
}
