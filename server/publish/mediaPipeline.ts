import { availableParallelism } from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';

import { inspectPdf, prepareBook, type PreparedBook } from './book';
import type { Findings } from './findings';
import { lessonsOf, type Source, type SourceFile } from './folder/source';
import { audioConverter, type AudioFields } from './media/audio';
import { inspectMedia } from './media/checks';
import type { Converter } from './media/converter';
import type { Probe } from './media/probe';
import { videoConverter, type VideoFields } from './media/video';
import type { PublishOutput } from './output/output';
import { Progress, type Task } from './output/progress';
import type { SourceHashes } from './workspace/sourceHashes';
import type { Workspace } from './workspace/workspace';

/** The catalog fields of every source file, by its content hash. */
export interface ConvertedMedia {
  audio: Map<string, AudioFields>;
  video: Map<string, VideoFields>;
  books: Map<string, PreparedBook>;
}

/** Rough seconds of one core for a second of media, or a page, to weigh the progress. */
const COST = { audio: 0.006, video: 0.5, page: 0.2, pageWithOcr: 1.2 };

/** Checks, then converts, all the files of a source, on every core and each content once. */
export class MediaPipeline {
  private readonly limit = pLimit(availableParallelism());
  private readonly probes = new Map<string, Promise<Probe>>();
  private readonly pages = new Map<SourceFile, number>();
  /** A failure that would strike every file, such as a full disk. Nothing more is started. */
  private fatal: unknown;

  constructor(
    private readonly source: Source,
    private readonly workspace: Workspace,
    private readonly hashes: SourceHashes,
    private readonly findings: Findings,
    private readonly output: PublishOutput,
  ) {}

  /** Hashes every file and looks into those not yet converted. Writes nothing. */
  async inspect(): Promise<void> {
    const media = (converter: Converter<object>) => async (file: SourceFile) => {
      if (!(await this.recall(converter, file))) await this.probe(converter, file);
    };
    const pdf = async (file: SourceFile) => {
      this.pages.set(file, (await inspectPdf(file.file)).pages);
    };
    const checks = [
      ...lessonsOf(this.source).map((file) => ({ file, check: media(audioConverter) })),
      ...this.source.videos.map((file) => ({ file, check: media(videoConverter) })),
      ...this.source.books.map((file) => ({ file, check: pdf })),
    ];
    let done = 0;
    await this.settle(
      checks.map(({ file, check }) =>
        this.limit(async () => {
          await this.attempt(file, () => this.hashes.measure(file).then(() => check(file)));
          this.output.status?.(`Checking files: ${++done} of ${checks.length}`);
        }),
      ),
    );
  }

  /** Whatever finishes is kept for the next publish, even if this one then fails. */
  async convert({ ocr }: { ocr: boolean }): Promise<ConvertedMedia> {
    const progress = new Progress(this.output);
    const media: ConvertedMedia = { audio: new Map(), video: new Map(), books: new Map() };
    const jobs = [
      ...(await this.plan(audioConverter, lessonsOf(this.source), media.audio)),
      ...(await this.plan(videoConverter, this.source.videos, media.video)),
    ];
    // The longest first, so that no core is left alone with it at the end.
    const conversions = jobs
      .sort((a, b) => b.cost - a.cost)
      .map(({ file, cost, run }) => {
        const task = progress.add(file.shown, cost);
        return this.limit(() => this.track(file, () => run(task), task));
      });
    const books = this.distinct(this.source.books).map((file) => {
      const cost = (this.pages.get(file) ?? 0) * (ocr ? COST.pageWithOcr : COST.page);
      return this.convertBook(file, ocr, media.books, () => progress.add(file.shown, cost));
    });
    await this.settle([...conversions, ...books]);
    return media;
  }

  private async plan<T extends object>(
    converter: Converter<T>,
    files: SourceFile[],
    results: Map<string, T>,
  ) {
    const { workspace, hashes } = this;
    const jobs = [];
    for (const file of this.distinct(files)) {
      const remembered = await this.recall(converter, file);
      if (remembered) {
        results.set(hashes.of(file), remembered);
        continue;
      }
      const probe = await this.probe(converter, file);
      const run = async (task: Task) => {
        const onProgress = (seconds: number) => task.advance(seconds / probe.seconds);
        const fields = await converter.convert({ file: file.file, probe, workspace, onProgress });
        await this.checkUnchanged(file);
        await workspace.writeRecord(this.recordPath(converter, file), fields);
        results.set(hashes.of(file), fields);
      };
      jobs.push({ file, cost: probe.seconds * COST[converter.kind], run });
    }
    return jobs;
  }

  private async convertBook(
    file: SourceFile,
    ocr: boolean,
    results: Map<string, PreparedBook>,
    startTask: () => Task,
  ): Promise<void> {
    const { mediaDir, cacheDir } = this.workspace;
    const contentHash = this.hashes.of(file);
    const job = { file: file.file, contentHash, mediaDir, cacheDir, ocr, limit: this.limit };
    // A book has a task only if it turns out to need work.
    let task: Task | undefined;
    const onProgress = (done: number, total: number) => {
      (task ??= startTask()).advance(done / total);
    };
    const work = async () => {
      await this.checkUnchanged(file);
      results.set(contentHash, await prepareBook({ ...job, onProgress }));
    };
    await this.track(file, work, { finish: (succeeded) => task?.finish(succeeded) });
  }

  /** What was made from a file that changed meanwhile must not be kept under its old hash. */
  private async checkUnchanged(file: SourceFile): Promise<void> {
    if (await this.hashes.isUnchanged(file)) return;
    throw new Error('changed while it was being published; wait until it is complete');
  }

  private distinct(files: SourceFile[]): SourceFile[] {
    const seen = new Set<string>();
    return files.filter((file) => seen.size < seen.add(this.hashes.of(file)).size);
  }

  private recordPath({ kind }: Converter<object>, file: SourceFile): string {
    return path.join(this.workspace.cacheDir, this.hashes.of(file), `${kind}.json`);
  }

  private async recall<T extends object>(converter: Converter<T>, file: SourceFile) {
    const fields = await this.workspace.readRecord(
      this.recordPath(converter, file),
      converter.schema,
    );
    return fields && this.workspace.hasMediaOf(fields) ? fields : undefined;
  }

  private probe({ kind }: Converter<object>, file: SourceFile): Promise<Probe> {
    const key = `${kind}/${this.hashes.of(file)}`;
    const probe = this.probes.get(key) ?? inspectMedia(file.file, kind);
    this.probes.set(key, probe);
    return probe;
  }

  private async track(file: SourceFile, work: () => Promise<void>, task: Pick<Task, 'finish'>) {
    const succeeded = await this.attempt(file, work);
    if (!this.fatal) task.finish(succeeded);
  }

  private async attempt(file: SourceFile, work: () => Promise<void>): Promise<boolean> {
    if (this.fatal) return false;
    try {
      return (await this.findings.attempt(file.shown, () => work().then(() => true))) ?? false;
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
