import { stat } from 'node:fs/promises';
import { z } from 'zod';

import { hashesPath } from '../../db/dataFolder';
import type { SourceFile } from '../folder/source';
import { hashFile } from './hashFile';
import type { Workspace } from './workspace';

/** FAT keeps times in steps of two seconds, so a fresher file may change again unnoticed. */
const SETTLED_AFTER_MS = 2000;

const recordSchema = z.record(z.string(), z.object({ version: z.string(), hash: z.string() }));

async function look(file: string) {
  const { ino, size, mtimeMs, ctimeMs } = await stat(file);
  if (size === 0) throw new Error('is empty');
  const isSettled = Math.abs(Date.now() - ctimeMs) > SETTLED_AFTER_MS;
  return { version: `${ino}:${size}:${mtimeMs}:${ctimeMs}`, isSettled };
}

/** The content hashes of source files. One that has not been touched is not read again. */
export class SourceHashes {
  private readonly seen = new Map<string, { version: string; hash: string; isSettled: boolean }>();

  private constructor(
    private readonly workspace: Workspace,
    private readonly earlier: z.infer<typeof recordSchema>,
  ) {}

  static async load(workspace: Workspace): Promise<SourceHashes> {
    const earlier = await workspace.readRecord(hashesPath(workspace.dataDir), recordSchema);
    return new SourceHashes(workspace, earlier ?? {});
  }

  async measure({ file }: SourceFile): Promise<string> {
    const state = await look(file);
    const known = this.seen.get(file) ?? this.earlier[file];
    const hash = known?.version === state.version ? known.hash : await hashFile(file);
    this.seen.set(file, { ...state, hash });
    return hash;
  }

  of({ file, shown }: SourceFile): string {
    const seen = this.seen.get(file);
    if (!seen) throw new Error(`${shown} was used before it was read.`);
    return seen.hash;
  }

  /** False for a file that was still being copied or recorded when it was measured. */
  async isUnchanged(source: SourceFile): Promise<boolean> {
    const { version } = await look(source.file);
    if (version === this.seen.get(source.file)?.version) return true;
    return (await hashFile(source.file)) === this.of(source);
  }

  async save(): Promise<void> {
    const settled = [...this.seen].filter(([, { isSettled }]) => isSettled);
    const record = settled.map(([file, { version, hash }]) => [file, { version, hash }]);
    await this.workspace.writeRecord(
      hashesPath(this.workspace.dataDir),
      Object.fromEntries(record),
    );
  }
}
