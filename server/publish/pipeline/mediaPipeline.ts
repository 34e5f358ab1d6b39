import type { PreparedBook } from '../book';
import type { Findings } from '../findings';
import { lessonsOf, type Source, type SourceFile } from '../folder/source';
import { audioConverter, type AudioFields } from '../media/audio';
import { videoConverter, type VideoFields } from '../media/video';
import type { PublishOutput } from '../output/output';
import { Progress } from '../output/progress';
import type { SourceHashes } from '../workspace/sourceHashes';
import type { Workspace } from '../workspace/workspace';
import { bookStage } from './bookStage';
import { createCoreLimit } from './coreLimit';
import type { PublishedMedia } from './publishedMedia';
import { recordingStage } from './recordingStage';
import type { Job, Stage, StageContext } from './stage';

/** The catalog fields of every source file, by its content hash. */
export interface ConvertedMedia {
  audio: Map<string, AudioFields>;
  video: Map<string, VideoFields>;
  books: Map<string, PreparedBook>;
}

interface PipelineOptions {
  workspace: Workspace;
  hashes: SourceHashes;
  published: PublishedMedia;
  findings: Findings;
  output: PublishOutput;
  ocr: boolean;
}

/** Checks, then converts, all the files of a source: on every core, and each content once. */
export class MediaPipeline {
  readonly context: StageContext;
  private readonly media: ConvertedMedia = { audio: new Map(), video: new Map(), books: new Map() };
  private readonly jobs: (Job<void> & { file: SourceFile })[] = [];
  /** A failure that would strike every file, such as a full disk. */
  private fatal: unknown;

  constructor(private readonly options: PipelineOptions) {
    const { workspace, hashes, published, findings } = options;
    this.context = { workspace, hashes, published, findings, limit: createCoreLimit() };
  }

  /** Hashes every file and looks into those not yet converted. Writes nothing. */
  async inspect(source: Source): Promise<void> {
    const { context, media, options } = this;
    const checks = [
      ...this.checksOf(lessonsOf(source), recordingStage(audioConverter, context), media.audio),
      ...this.checksOf(source.videos, recordingStage(videoConverter, context), media.video),
      ...this.checksOf(source.books, bookStage(options, context), media.books),
    ];
    let done = 0;
    await this.settle(
      checks.map(async ({ file, check }) => {
        await this.attempt(file, () => context.limit(check));
        options.output.status?.(`Checking files: ${++done} of ${checks.length}`);
      }),
    );
  }

  /** For a dry run: finds what is published and would be converted again. Writes nothing. */
  async rehearse(): Promise<void> {
    await Promise.all(
      this.jobs.map(({ file, rehearse }) => rehearse && this.attempt(file, rehearse)),
    );
    if (this.fatal) throw this.fatal;
  }

  /** Whatever finishes is kept for the next publish, even if this one then fails. */
  async convert(): Promise<ConvertedMedia> {
    const progress = new Progress(this.options.output);
    // The longest first, so that no core is left alone with it at the end.
    const jobs = this.jobs.sort((a, b) => b.cost - a.cost);
    await this.settle(
      jobs.map(async ({ file, cost, run }) => {
        const task = cost > 0 ? progress.add(file.shown, cost) : undefined;
        const succeeded = await this.attempt(file, () => run((share) => task?.advance(share)));
        if (!this.fatal) task?.finish(succeeded);
      }),
    );
    return this.media;
  }

  private checksOf<T>(files: SourceFile[], stage: Stage<T>, results: Map<string, T>) {
    const inspections = new Map<string, Promise<void>>();
    const inspect = async (file: SourceFile, hash: string) => {
      const { cost, rehearse, run } = await stage.inspect(file);
      this.jobs.push({
        file,
        cost,
        rehearse,
        run: async (advance) => void results.set(hash, await run(advance)),
      });
    };
    return files.map((file) => ({
      file,
      check: async () => {
        const hash = await this.context.hashes.measure(file);
        if (!inspections.has(hash)) inspections.set(hash, inspect(file, hash));
        await inspections.get(hash);
      },
    }));
  }

  private async attempt(file: SourceFile, work: () => Promise<void>): Promise<boolean> {
    try {
      const outcome = await this.options.findings.attempt(file.shown, () =>
        work().then(() => true),
      );
      return outcome ?? false;
    } catch (error) {
      this.fatal ??= error;
      return false;
    }
  }

  /** Waits for all jobs even after a failure, so that none is still writing when the lock goes. */
  private async settle(jobs: Promise<void>[]): Promise<void> {
    await Promise.all(jobs);
    if (this.fatal) throw this.fatal;
  }
}
