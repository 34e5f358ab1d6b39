import type { SourceFile } from '../folder/source';
import type { StageContext } from '../pipeline/stage';
import type { Compared } from './soundComparisons';

/** Compares changed PDFs with the published ones in media/. Writes nothing. */
export class BookComparisons {
  private readonly results = new Map<string, Compared>();

  constructor(private readonly context: StageContext) {}

  async pagesOf({ file }: SourceFile): Promise<number> {
    const { inspectPdf } = await import('../book');
    return (await inspectPdf(file)).pages;
  }

  async compare(file: SourceFile, pdfUrl: string): Promise<Compared> {
    const { hashes, workspace } = this.context;
    const { findPageShift } = await import('../book');
    const key = `${hashes.of(file)} ${pdfUrl}`;
    const result = this.results.get(key) ?? {
      length: await this.pagesOf(file),
      kept: await findPageShift(workspace.pathOf(pdfUrl), file.file),
    };
    this.results.set(key, result);
    return result;
  }
}
