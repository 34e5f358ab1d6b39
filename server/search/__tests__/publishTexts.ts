import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Cue } from '@/domain/following/timedWords';

import { catalogPath } from '../../db/catalogFile';
import { loadCatalog, serializeCatalog } from '../../db/catalogStore';
import { reviseCatalog, type WantedItem } from '../../db/reviseCatalog';
import { publishSearchIndex } from '../../publish/searchStage';
import { Workspace } from '../../publish/workspace/workspace';

export interface Texts {
  /** The OCR of each page, by the book's id. */
  books?: Record<string, string[]>;
  lessons?: Record<string, Cue[]>;
}

/** A publish of words alone, without the minutes of drawing and encoding. Gives the index's file. */
export async function publishTexts(dataDir: string, texts: Texts, now = Date.now()) {
  const workspace = new Workspace(dataDir);
  function item(kind: 'book' | 'lesson', id: string, field: string, content: object): WantedItem {
    const json = JSON.stringify({ v: 1, ...content });
    const url = `/media/${createHash('sha256').update(json).digest('hex').slice(0, 24)}.json`;
    writeFileSync(path.join(dataDir, url), json);
    return { kind, id, fields: JSON.stringify({ [field]: url }), origin: '{}' };
  }
  return workspace.exclusively(async () => {
    const items = [
      ...Object.entries(texts.books ?? {}).map(([id, pages]) =>
        item('book', id, 'textUrl', { ocr: true, pages: pages.map((ocr) => ({ layer: '', ocr })) }),
      ),
      ...Object.entries(texts.lessons ?? {}).map(([id, cues]) =>
        item('lesson', id, 'wordsUrl', { cues }),
      ),
    ];
    const stored = loadCatalog(dataDir);
    const searchUrl = (await publishSearchIndex(workspace, items, stored?.files.searchUrl)) ?? '';
    const { catalog } = reviseCatalog(stored, items, { sample: false, now, files: { searchUrl } });
    await workspace.writeWhole(catalogPath(dataDir), serializeCatalog(catalog));
    return path.join(dataDir, searchUrl);
  });
}
