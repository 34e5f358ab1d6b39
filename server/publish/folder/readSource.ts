import type { Findings } from '../findings';
import { readGlossary } from '../glossary/readGlossary';
import { titleOf } from '../names/parseName';
import { looksLikeFileName } from '../names/readable';
import { describeBooks } from './describeBooks';
import { describedBook } from './descriptions';
import type { EarlierPublish } from './earlierPublish';
import { isMeantAs } from './fileKinds';
import { FolderLister, type Entry, type FolderEntry } from './listFolder';
import { TracksReader } from './readTracks';
import { lessonsOf, sectionsOf, type Source, type SourceFile } from './source';
import { titleFromTags } from './tags';
import { joinTitles, NOUNS, toSourceFile } from './titles';

interface LooseFiles {
  noun: string;
  accepts(entry: Entry): boolean | Promise<boolean>;
  otherwise: string;
}

const BOOKS: LooseFiles = {
  noun: NOUNS.volume,
  accepts: ({ extension }) => extension === 'pdf',
  otherwise: 'not a PDF',
};
const VIDEOS: LooseFiles = {
  noun: NOUNS.video,
  accepts: (entry) => isMeantAs('video', entry),
  otherwise: 'not a video',
};

const OUTSIDE = 'only tracks/, books/, videos/ and glossary.csv are read';

/** Reads the publisher's folder into a catalog's shape. It only ever reads. */
export async function readSource(
  root: string,
  findings: Findings,
  earlier: EarlierPublish,
): Promise<Source> {
  const lister = new FolderLister(findings);
  const skip = ({ shown }: Entry, cause: string) => findings.skipped.push({ file: shown, cause });

  async function readLooseFiles(kind: LooseFiles, folder: FolderEntry, trail: string[] = []) {
    const { files, folders } = await lister.list(folder);
    const noun = joinTitles([...trail.map((name) => titleOf(name, kind.noun)), kind.noun]);
    let found: SourceFile[] = [];
    const infos = files.filter((file) => kind === BOOKS && describedBook(file) !== undefined);
    for (const file of files.filter((it) => !infos.includes(it))) {
      const name = [...trail, file.name].join('/');
      if (await kind.accepts(file)) found.push({ ...toSourceFile(file, noun), name });
      else skip(file, kind.otherwise);
    }
    if (kind === BOOKS) await describeBooks(found, infos, { earlier, findings });
    else await titleFromTags(found);
    for (const inner of folders) {
      found = found.concat(await readLooseFiles(kind, inner, [...trail, inner.name]));
    }
    return found;
  }

  const top = await lister.list({ file: root, shown: '', name: '', extension: '', ancestors: [] });
  const inTracks = new TracksReader(lister, findings, earlier);
  let books: SourceFile[] = [];
  let videos: SourceFile[] = [];
  for (const folder of top.folders) {
    const name = folder.name.toLowerCase();
    if (name === 'tracks') await inTracks.read(folder);
    else if (name === 'books') books = books.concat(await readLooseFiles(BOOKS, folder));
    else if (name === 'videos') videos = videos.concat(await readLooseFiles(VIDEOS, folder));
    else skip(folder, OUTSIDE);
  }

  const named = top.files.filter(({ name }) => name.toLowerCase() === 'glossary');
  const glossary = named.find(({ extension }) => extension === 'csv');
  for (const file of top.files) {
    if (file === glossary) continue;
    skip(file, !glossary && named.includes(file) ? 'save it as glossary.csv (CSV UTF-8)' : OUTSIDE);
  }

  const { tracks } = inTracks;
  const terms = glossary ? await readGlossary(glossary, tracks, findings) : [];
  const source = { tracks, books: [...books, ...inTracks.books], videos, terms };
  noteRawTitles(source, findings);
  return source;
}

function noteRawTitles(source: Source, findings: Findings): void {
  const { tracks, videos } = source;
  // A transcript, and a section of a track's own recordings, only repeat another's title.
  const books = source.books.filter(({ lesson }) => !lesson);
  const sections = sectionsOf(source).filter(({ name }) => name !== '');
  for (const { shown, title } of [
    ...tracks,
    ...sections,
    ...lessonsOf(source),
    ...books,
    ...videos,
  ]) {
    const cause = `its title «${title}» looks like a file name; rename it`;
    if (looksLikeFileName(title)) findings.notes.push({ file: shown, cause });
  }
}
