import { z } from 'zod';

import { groupBy } from '@/core/groupBy';
import { TermFinder } from '@/domain/following/termFinder';

import type { SourceTerm } from '../folder/source';
import type { Workspace } from '../workspace/workspace';
import type { LessonFiles } from './lessonFiles';
import { digest, remembered } from './store';

/** Every app downloads the catalog, so it names only these. The app finds the rest in the words. */
const MOST_TERMS = 8;

/** The glossary's terms that each lesson's timed words have most often. */
export class SpokenTerms {
  private readonly glossary: string;
  private finder?: TermFinder<{ term: string; at: number }>;

  constructor(
    private readonly terms: readonly SourceTerm[],
    private readonly workspace: Workspace,
  ) {
    this.glossary = digest(terms.map(({ term }) => term));
  }

  async in(files: LessonFiles, wordsUrl?: string): Promise<SourceTerm[]> {
    if (!wordsUrl || this.terms.length === 0) return [];
    const record = { file: files.record('terms'), inputs: this.glossary, schema: z.array(z.int()) };
    const found = await remembered(this.workspace, record, async () => {
      const finder = (this.finder ??= new TermFinder(
        this.terms.map(({ term }, at) => ({ term, at })),
      ));
      const mentions = (await files.cuesAt(wordsUrl)).flatMap(({ text }) => finder.find(text));
      const counted = [...groupBy(mentions, ({ term }) => term.at)];
      return counted.sort(([, a], [, b]) => b.length - a.length).map(([at]) => at);
    });
    return found.slice(0, MOST_TERMS).flatMap((at) => this.terms[at] ?? []);
  }
}
