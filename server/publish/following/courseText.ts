import { z } from 'zod';

import type { Book } from '@/domain/catalog/schema';
import {
  bookBoxesSchema,
  bookOutlineSchema,
  boxesPath,
  PAGES_IN_A_BOXES_FILE,
  type BookOutline,
} from '@/domain/reading/bookFiles';

import type { Workspace } from '../workspace/workspace';
import { TextIndex, type PrintedPage } from './align/textIndex';
import { locateHeading, namesAChapter, type Heading } from './headings';
import { readMediaJson, remembered } from './store';

type Files = 'pdfUrl' | 'outlineUrl' | 'boxesUrl' | 'downloadBytes';

export interface Volume extends Pick<Book, 'id' | 'pages' | Files> {
  contentHash: string;
}

const headingsSchema = z.array(
  z.object({ title: z.string(), page: z.int(), top: z.number().optional() }),
);

/** The volumes that a section explains. Their pages are read only if a lesson needs aligning. */
export class CourseText {
  private indexed?: Promise<TextIndex>;
  private readonly located = new Map<Volume, Promise<Heading[]>>();

  constructor(
    readonly volumes: readonly Volume[],
    private readonly workspace: Workspace,
  ) {}

  index(): Promise<TextIndex> {
    return (this.indexed ??= this.readPages().then((pages) => new TextIndex(pages)));
  }

  outlineOf({ outlineUrl }: Volume): Promise<BookOutline> {
    return readMediaJson(this.workspace, outlineUrl, bookOutlineSchema);
  }

  headingsOf(volume: Volume): Promise<Heading[]> {
    const { workspace, located } = this;
    const file = workspace.recordPath(volume.contentHash, 'headings');
    const record = { file, inputs: [volume.outlineUrl, volume.boxesUrl], schema: headingsSchema };
    const headings =
      located.get(volume) ?? remembered(workspace, record, () => this.locate(volume));
    located.set(volume, headings);
    return headings;
  }

  private async locate(volume: Volume): Promise<Heading[]> {
    const headings: Heading[] = [];
    for (const entry of (await this.outlineOf(volume)).chapters.filter(namesAChapter)) {
      const near = await this.pagesAround(volume, entry.page);
      headings.push(
        locateHeading(entry, near.find(({ page }) => page === entry.page)?.lines ?? []),
      );
    }
    return headings;
  }

  private async pagesAround({ boxesUrl }: Volume, page: number) {
    if (!boxesUrl) return [];
    return (await readMediaJson(this.workspace, boxesPath(boxesUrl, page), bookBoxesSchema)).pages;
  }

  private async readPages(): Promise<PrintedPage[]> {
    const pages: PrintedPage[] = [];
    for (const [volume, book] of this.volumes.entries()) {
      for (let first = 1; first <= book.pages; first += PAGES_IN_A_BOXES_FILE) {
        for (const { page, lines } of await this.pagesAround(book, first)) {
          const kept = lines.map(({ text, second, box }) => ({ text, second, box }));
          pages.push({ volume, page, lines: kept });
        }
      }
    }
    return pages;
  }
}
