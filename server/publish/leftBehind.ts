import { companionsOf } from './companions';
import type { SourceBook } from './folder/source';
import { originOf, type Identities, type Identity } from './ids/identities';
import type { Companions } from './ids/matching';
import { fileNameOf } from './names/fileName';
import { nameKey } from './names/nameKey';

const SIDE_FILES = { wordsUrl: 'its timed words', mapUrl: 'its .chapters.txt' };

const termsIn = ({ termIds }: Companions = {}) => termIds?.split(',').filter(Boolean) ?? [];

/** What a renamed recording would lose, because it is found by a name that the recording has left. */
export function findLeftBehind(ids: Identities, companions: Map<string, Companions>): string[] {
  const lessons = ids.all().filter(({ kind }) => kind === 'lesson');
  const bearers = new Map(lessons.map((it) => [`${it.origin.parent}/${nameKey(it.origin)}`, it]));
  const strandedTranscripts = new Map(
    ids.all().flatMap(({ kind, item, origin, row }) => {
      if (kind !== 'book' || !row?.fields) return [];
      const { lessonId } = JSON.parse(row.fields) as { lessonId?: string };
      const { lesson } = item as SourceBook;
      const keptItsName = fileNameOf(originOf(row).shown) === fileNameOf(origin.shown);
      const keptItsLesson = lesson && ids.of(lesson).id === lessonId;
      return keptItsName && !keptItsLesson ? [[lessonId, fileNameOf(origin.shown)] as const] : [];
    }),
  );

  function lossesOf({ id, origin, row }: Identity): string[] {
    if (!row?.fields) return [];
    const old = originOf(row);
    if (nameKey(old) === nameKey(origin)) return [];
    const had = companionsOf(row);
    const has = companions.get(id) ?? {};
    const heir = bearers.get(`${origin.parent}/${nameKey(old)}`);
    const heirs = (heir && companions.get(heir.id)) ?? {};
    const transcript = strandedTranscripts.get(id);
    const losesTerms = termsIn(had).some(
      (term) => !termsIn(has).includes(term) && termsIn(heirs).includes(term),
    );
    const losses = [
      ...(transcript ? [`its transcript ${transcript}`] : []),
      ...Object.entries(SIDE_FILES).flatMap(([field, name]) => {
        const isLost = had[field] !== has[field] && (!has[field] || had[field] === heirs[field]);
        return had[field] && isLost ? [name] : [];
      }),
      ...(losesTerms ? ['its links in glossary.csv'] : []),
    ];
    const rename = `${old.shown} → ${fileNameOf(origin.shown)}`;
    return losses.length > 0 ? [`${rename} leaves behind ${losses.join(', ')}`] : [];
  }
  return lessons.flatMap(lossesOf);
}
