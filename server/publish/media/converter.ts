import type { z } from 'zod';

import type { Workspace } from '../workspace/workspace';
import type { Probe } from './probe';

export interface ConversionJob {
  file: string;
  probe: Probe;
  workspace: Workspace;
  onProgress(doneSeconds: number): void;
}

/** Turns a source file into the files that learners get, and the catalog fields that name them. */
export interface Converter<Fields> {
  kind: 'audio' | 'video';
  /** Checks fields that were remembered from an earlier publish. */
  schema: z.ZodType<Fields>;
  convert(job: ConversionJob): Promise<Fields>;
}
