import type { Findings } from '../findings';
import type { Entry } from '../folder/listFolder';
import { readTextFile } from '../folder/readTextFile';
import type { SourceTerm, SourceTrack } from '../folder/source';
import { LIMITS } from '../limits';
import { createLessonFinder } from './lessonFinder';
import { HOW_TO_SAVE_CSV, parseGlossary } from './parseGlossary';

export async function readGlossary(
  { file, shown }: Pick<Entry, 'file' | 'shown'>,
  tracks: SourceTrack[],
  findings: Findings,
): Promise<SourceTerm[]> {
  const glossary = await findings.attempt(shown, async () => {
    const options = { maxBytes: LIMITS.glossaryBytes, howToSave: HOW_TO_SAVE_CSV };
    return parseGlossary(await readTextFile(file, options), createLessonFinder(tracks));
  });
  for (const cause of glossary?.faults ?? []) findings.problems.push({ file: shown, cause });
  for (const column of glossary?.unreadColumns ?? []) {
    const cause = `the column «${column.trim()}», since only term, definition and lessons are read`;
    findings.skipped.push({ file: shown, cause });
  }
  return glossary?.terms ?? [];
}
