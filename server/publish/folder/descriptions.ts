import { checkCover } from '../covers';
import { Findings } from '../findings';
import { LIMITS } from '../limits';
import { splitExtension } from '../names/parseName';
import type { Entry } from './listFolder';
import { BOOK_KEYS, isOngoing, parseInfo, SECTION_KEYS } from './parseInfo';
import { readTextFile } from './readTextFile';
import type { AboutBook, AboutSection } from './source';

const TYPED_TEXT = {
  maxBytes: LIMITS.descriptionBytes,
  howToSave: 'In Notepad, choose Save As and the encoding UTF-8.',
};
const PICTURE = /^(jpe?g|jfif|png|webp|gif|bmp|tiff?|avif|heic|heif)$/;
const BOOK_INFO = /\.info$/i;

/** Which of the files that describe a folder this is. */
export function folderFileKind({ name, extension }: Entry) {
  const lower = name.toLowerCase();
  if (extension === 'txt' && (lower === 'description' || lower === 'info')) return lower;
  return lower === 'cover' && PICTURE.test(extension) ? 'cover' : undefined;
}

/** For «x.info.txt», the name of the PDF that it describes. */
export function describedBook({ name, extension }: Entry): string | undefined {
  if (extension !== 'txt' || !BOOK_INFO.test(name)) return undefined;
  return splitExtension(`${name.replace(BOOK_INFO, '')}.txt`).stem;
}

/** The catalog's fields for the item, if it is published. */
type Published = Record<string, unknown> | undefined;

/** Reads what the publisher says of a series or a book. */
export class Descriptions {
  constructor(private readonly findings: Findings) {}

  async ofSection(files: Entry[], published: Published): Promise<AboutSection> {
    const about: AboutSection = {};
    for (const [index, entry] of files.entries()) {
      const kind = folderFileKind(entry);
      const first = files.slice(0, index).find((other) => folderFileKind(other) === kind);
      if (first) this.skip(entry, `${first.shown} is used instead`);
      else if (kind === 'description') {
        const text = () => this.textOf(entry);
        about.description = await this.attempt(entry, published, ['description'], text);
      } else if (kind === 'cover') {
        about.cover = await this.attempt(entry, published, ['coverUrl'], async () => {
          await checkCover(entry.file);
          return { ...entry, title: entry.name };
        });
      } else {
        // Its own file may name another teacher, so it inherits none even if that cannot be read.
        about.teacher = about.ongoing = undefined;
        await this.attempt(entry, published, ['teacher', 'ongoing'], async () => {
          const { teacher, status } = await this.readInfo(entry, SECTION_KEYS);
          Object.assign(about, { teacher, ongoing: (status && isOngoing(status)) || undefined });
        });
      }
    }
    return about;
  }

  async ofBook(info: Entry, published: Published): Promise<AboutBook | undefined> {
    return this.attempt(info, published, ['author', 'edition'], () =>
      this.readInfo(info, BOOK_KEYS),
    );
  }

  async textOf({ file }: Entry): Promise<string | undefined> {
    return (await readTextFile(file, TYPED_TEXT)).trim().normalize('NFC') || undefined;
  }

  private async readInfo<Field extends string>(entry: Entry, keys: Record<Field, string[]>) {
    const { values, unread } = parseInfo((await this.textOf(entry)) ?? '', keys);
    const known = Object.values<string[]>(keys).map(([name]) => name);
    const lines = unread.length > 1 ? ` and ${unread.length - 1} more` : '';
    if (unread[0]) {
      this.skip(
        entry,
        `the line «${unread[0].slice(0, 60)}»${lines}; only ${known.join(' and ')} are read`,
      );
    }
    return values;
  }

  /** A published item that never had these fields may have had this file all along, unread. */
  private async attempt<T>(
    entry: Entry,
    published: Published,
    fields: string[],
    read: () => Promise<T>,
  ) {
    const own = new Findings();
    const result = await own.attempt(entry.shown, read);
    const losesNothing = published && fields.every((field) => !published[field]);
    this.findings[losesNothing ? 'skipped' : 'problems'].push(...own.problems);
    return result;
  }

  private skip({ shown }: Entry, cause: string): void {
    this.findings.skipped.push({ file: shown, cause });
  }
}
