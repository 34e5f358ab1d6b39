import type { PublishOutput } from './output/output';

export interface PublishOptions {
  folder: string;
  dataDir: string;
  /** Checks the folder and prints its order, without writing anything. */
  dryRun?: boolean;
  allowRemovals?: boolean;
  /** Deletes withdrawn media now, and not after its days of grace. */
  purge?: boolean;
  /** Whether books are also read by OCR; true by default. */
  ocr?: boolean;
  /** Marks the catalog as the sample, which any later publish replaces without asking. */
  sample?: boolean;
  /** Silent by default. */
  output?: PublishOutput;
  now?: () => number;
}
