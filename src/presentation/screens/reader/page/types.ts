import type { Book } from '@/domain/catalog/schema';
import type { PageFit, Size } from '@/domain/reading/viewport';

/** `no-picture`: nothing is shown yet, and only the PDF can bring it. */
export type PageStatus = 'loading' | 'shown' | 'no-picture';

/** `too-large`: opening it would take more of the file than is fetched unasked. */
export type PdfFault = 'failed' | 'too-large';

export interface PdfFile {
  uri: string;
  /** On the device, so reading it costs the link nothing. */
  local: boolean;
}

/** Shows one page of a book: its picture, and then the PDF's own page in the same place. */
export interface PageViewProps {
  book: Book;
  page: number;
  /** A page that the learner is about to jump to, which may be got ready out of sight. */
  expected: number | undefined;
  /** Undefined until it has arrived, and where it will not. */
  pdf: PdfFile | undefined;
  stage: Size;
  fit: PageFit;
  night: boolean;
  /** Each page's width ÷ height, once the outline has arrived. */
  aspects: number[] | undefined;
  /** False under another screen. */
  inFront: boolean;
  onTurn(page: number): void;
  onMiddleTap(): void;
  onStatus(page: number, status: PageStatus): void;
  onPdfFault(fault: PdfFault): void;
}

export interface PagePictureProps {
  uri: string;
  onLoad(aspect: number): void;
  onError(): void;
}

/** The PDF's own drawing of a page, laid over its picture. */
export interface SharpPageProps {
  page: number;
  /** In points, with the zoom. */
  width: number;
  /** False for a neighbour while the current page is being drawn. */
  mayDraw: boolean;
  onDrawn(aspect: number): void;
}
