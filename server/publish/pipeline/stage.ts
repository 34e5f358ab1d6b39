import type { LimitFunction } from 'p-limit';

import type { Findings } from '../findings';
import type { SourceFile } from '../folder/source';
import type { SourceHashes } from '../workspace/sourceHashes';
import type { Workspace } from '../workspace/workspace';
import type { PublishedMedia } from './publishedMedia';

export interface StageContext {
  workspace: Workspace;
  hashes: SourceHashes;
  published: PublishedMedia;
  findings: Findings;
  /** One slot a core. */
  limit: LimitFunction;
}

export interface Job<Fields> {
  /** A guess at the seconds of one core that it takes; 0 if an earlier publish has done it. */
  cost: number;
  /** For a dry run: finds out whether what is published would be made again. */
  rehearse?(): Promise<void>;
  /** `advance` takes the share that is done, from 0 to 1. */
  run(advance: (share: number) => void): Promise<Fields>;
}

/** How one kind of file is checked and converted. */
export interface Stage<Fields> {
  /** Throws the cause if the file cannot be published. Writes nothing. */
  inspect(file: SourceFile): Promise<Job<Fields>>;
}

export const CHANGED_MEANWHILE = 'changed while it was being published; wait until it is complete';
