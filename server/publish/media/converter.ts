import type { z } from 'zod';

import type { Workspace } from '../workspace/workspace';
import type { Probe } from './probe';

export interface ConversionJob {
  file: string;
  probe: Probe;
  workspace: Workspace;
  /** The published audio of the same sound, which learners may have downloaded. */
  twinUrl?: string;
  /** `share` runs from 0 to 1. */
  onProgress(share: number): void;
  /** Throws, unless this very file is published already: then it is only worth a look. */
  complain(cause: string): void;
}

export interface Verdict<Fields> {
  /** Missing if the source must be converted again. */
  keep?(): Promise<Fields>;
  /** What changes, for the report. */
  reason?: string;
}

export const DAMAGED = { reason: 'converted again, since its file in media/ was lost or damaged' };

/** Turns a source file into the files that learners get, and the catalog fields that name them. */
export interface Converter<Fields> {
  kind: 'audio' | 'video';
  /** Checks fields that were remembered from an earlier publish. */
  schema: z.ZodType<Fields>;
  /** Judges the catalog's fields for this source, which 1.0.0 may have made. Writes nothing. */
  review(job: ConversionJob, published: object): Promise<Verdict<Fields>>;
  convert(job: ConversionJob): Promise<Fields>;
}
