import { z } from 'zod';

import { TermFinder } from '@/domain/following/termFinder';

import type { SourceTerm } from '../folder/source';
import type { Workspace } from '../workspace/workspace';
import type { LessonFiles } from './lessonFiles';
import { digest, remembered } from './store';

/** The glossary's terms that occur in each lesson's timed words. */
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
      return [...new Set(mentions.map(({ term }) => term.at))];
    });
    return found.flatMap((at) => this.terms[at] ?? []);
  }
}
