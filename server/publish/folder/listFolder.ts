import { readdir, realpath, stat } from 'node:fs/promises';
import path from 'node:path';

import { PublishRefusal, type Findings } from '../findings';
import { formatCount, LIMITS } from '../limits';
import { splitExtension, tidyName } from '../names/parseName';
import { unescapeName } from '../names/readable';
import { sortByName } from '../names/sortByName';

export interface Entry {
  /** The absolute path. */
  file: string;
  shown: string;
  /** Tidy, and without the extension. */
  name: string;
  /** In lower case. */
  extension: string;
}

export interface FolderEntry extends Entry {
  /** The real paths of the folders that it lies in. */
  ancestors: string[];
}

interface Listing {
  files: Entry[];
  folders: FolderEntry[];
}

/** What operating systems, network drives and office programs leave behind. */
const LITTER =
  /^(?:\._.*|\.DS_Store|\.localized|\.directory|\.git.*|\.Trash.*|\.Spotlight-V100|\.fseventsd|\.~lock\..*|~\$.*|(?:eh)?Thumbs\.db|desktop\.ini|Icon|__MACOSX|@eaDir|\$RECYCLE\.BIN|System Volume Information)$/i;

/** Lists folders in a person's order, following links, and counts entries against the limit. */
export class FolderLister {
  private entries = 0;

  constructor(private readonly findings: Findings) {}

  async list(folder: FolderEntry): Promise<Listing> {
    const listing = await this.findings.attempt(folder.shown || '.', () => this.read(folder));
    return listing ?? { files: [], folders: [] };
  }

  private async read(folder: FolderEntry): Promise<Listing> {
    const real = await realpath(folder.file);
    if (folder.ancestors.includes(real)) throw new Error('is a link to a folder that contains it');
    if (folder.ancestors.length > LIMITS.folderDepth) {
      throw new Error(`lies more than ${LIMITS.folderDepth} folders deep; move it up`);
    }
    const found = await readdir(folder.file, { withFileTypes: true });
    this.entries += found.length;
    if (this.entries > LIMITS.entries) {
      throw new PublishRefusal(
        `The folder holds more than ${formatCount(LIMITS.entries)} files, which is the limit.`,
      );
    }

    const { files, folders }: Listing = { files: [], folders: [] };
    for (const item of found.sort((a, b) => (a.name < b.name ? -1 : 1))) {
      const name = tidyName(unescapeName(item.name));
      if (LITTER.test(name)) continue;
      const file = path.join(folder.file, item.name);
      const shown = path.posix.join(folder.shown, tidyName(item.name));
      if (name.startsWith('.')) {
        this.findings.skipped.push({ file: shown, cause: 'its name begins with a dot' });
        continue;
      }
      const type = item.isSymbolicLink()
        ? await this.findings.attempt(shown, () => stat(file))
        : item;
      if (type?.isDirectory()) {
        folders.push({ file, shown, name, extension: '', ancestors: [...folder.ancestors, real] });
      } else if (type?.isFile()) {
        const { stem, extension } = splitExtension(name);
        files.push({ file, shown, name: stem, extension });
      } else if (type) this.findings.skipped.push({ file: shown, cause: 'not an ordinary file' });
    }
    return { files: sortByName(files), folders: sortByName(folders) };
  }
}
