import { statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { formatClock } from '@/core/format/time';
import { lessonMapSchema, type LessonChapter } from '@/domain/following/lessonMap';
import { timedWordsSchema, type Cue } from '@/domain/following/timedWords';

import type { Findings } from '../findings';
import { readTextFile } from '../folder/readTextFile';
import type { SourceFile, SourceLesson } from '../folder/source';
import { LIMITS } from '../limits';
import { countSeconds, probeMedia } from '../media/probe';
import type { StageContext } from '../pipeline/stage';
import { readEmbeddedChapters } from './embeddedChapters';
import { readMediaJson, storeMediaJson } from './store';
import { readSubtitles } from './subtitles';
import { tidyCues } from './tidyCues';
import { parseTypedChapters, type TypedLine } from './typedChapters';

/** A recogniser may run on for one of its half-minute windows, and an editor trims a little. */
const mostSecondsOfWords = (recording: number) => recording * 1.05 + 30;

const CHAPTERS_FILE = {
  maxBytes: LIMITS.chaptersBytes,
  howToSave: 'In Notepad, choose Save As and the encoding UTF-8.',
};

const recordingSchema = z.object({ chapters: lessonMapSchema.shape.chapters, seconds: z.number() });
const wordsRecordSchema = z.object({ wordsUrl: z.string(), bytes: z.int(), recording: z.string() });

type WordsRecord = z.infer<typeof wordsRecordSchema>;

/** What a lesson's recording and the files beside it say of its chapters, pages and words. */
export class LessonFiles {
  typed: TypedLine[] = [];
  embedded: LessonChapter[] = [];
  private isRecordingRecorded = false;
  private length?: Promise<number>;
  /** Cues as JSON, off the heap: a first publish holds those of every lesson at once. */
  private unpublished?: Buffer;
  private published?: WordsRecord;

  constructor(
    readonly lesson: SourceLesson,
    private readonly context: StageContext,
  ) {}

  /** Reads what no earlier publish has, and reports its faults. Writes nothing. */
  async inspect(findings: Findings): Promise<void> {
    const { shown, words, chapters } = this.lesson;
    await findings.attempt(shown, () => this.inspectRecording());
    if (words) await findings.attempt(words.shown, () => this.inspectWords(words, findings));
    if (chapters) await findings.attempt(chapters.shown, () => this.readTyped(chapters, findings));
  }

  /** Gives the URL of its timed words, if it has any. */
  async publish({ audioUrl, durationSec }: { audioUrl: string; durationSec: number }) {
    const { workspace, hashes } = this.context;
    const { words } = this.lesson;
    if (!this.isRecordingRecorded) {
      this.embedded = this.embedded.filter(({ second }) => second < durationSec);
      await workspace.writeRecord(this.recordingRecord(), {
        chapters: this.embedded,
        seconds: durationSec,
      });
    }
    if (!words) return undefined;
    if (this.published?.recording === audioUrl && this.isWhole(this.published)) {
      return this.published.wordsUrl;
    }

    const read: Cue[] = this.unpublished
      ? JSON.parse(this.unpublished.toString())
      : tidyCues(await readSubtitles(words.file));
    this.unpublished = undefined;
    const cues = read
      .filter(({ second }) => second < durationSec)
      .map((cue) => ({ ...cue, endSec: Math.min(cue.endSec, durationSec) }));
    if (cues.length === 0) return undefined;
    const file = { v: 1, cues, recording: audioUrl };
    const wordsUrl = await storeMediaJson(workspace, file);
    const bytes = Buffer.byteLength(JSON.stringify(file));
    if (await hashes.isUnchanged(words)) {
      await workspace.writeRecord(this.record('words'), { wordsUrl, bytes, recording: audioUrl });
    }
    return wordsUrl;
  }

  /** A lesson published without such a file may have had it all along, unread, and loses nothing. */
  skipFaultyFiles(found: Findings, findings: Findings): void {
    const { lesson } = this;
    const mayGo = (file: string, kind: 'words' | 'chapters', field: 'wordsUrl' | 'mapUrl') =>
      file === lesson[kind]?.shown && this.context.published.isWithout(lesson.shown, field);
    const words = found.problems.filter(({ file }) => mayGo(file, 'words', 'wordsUrl'));
    const chapters = found.problems.filter(({ file }) => mayGo(file, 'chapters', 'mapUrl'));
    if (words.length > 0) lesson.words = this.unpublished = undefined;
    if (chapters.length > 0) [lesson.chapters, this.typed] = [undefined, []];

    const skipped = [...words, ...chapters];
    findings.skipped.push(...skipped);
    findings.problems.push(...found.problems.filter((it) => !skipped.includes(it)));
    findings.notes.push(...found.notes);
  }

  async cuesAt(wordsUrl: string): Promise<Cue[]> {
    const { workspace } = this.context;
    return (await readMediaJson(workspace, wordsUrl, timedWordsSchema)).cues;
  }

  /** Where work on this recording with these words is remembered. */
  record(name: string): string {
    const { workspace, hashes } = this.context;
    const { words } = this.lesson;
    return workspace.recordPath(
      hashes.of(this.lesson),
      words ? `${name}-${hashes.of(words)}` : name,
    );
  }

  private recordingRecord(): string {
    return this.context.workspace.recordPath(this.context.hashes.of(this.lesson), 'chapters');
  }

  private async inspectRecording(): Promise<void> {
    const recorded = await this.context.workspace.readRecord(
      this.recordingRecord(),
      recordingSchema,
    );
    this.isRecordingRecorded = recorded !== undefined;
    this.length = recorded && Promise.resolve(recorded.seconds);
    this.embedded = recorded?.chapters ?? (await readEmbeddedChapters(this.lesson.file));
  }

  private async inspectWords(words: SourceFile, findings: Findings): Promise<void> {
    const { workspace, hashes } = this.context;
    await hashes.measure(words);
    this.published = await workspace.readRecord(this.record('words'), wordsRecordSchema);
    if (this.published) return;

    const cues = tidyCues(await readSubtitles(words.file));
    this.unpublished = Buffer.from(JSON.stringify(cues));
    const last = cues.at(-1);
    if (!last) return void findings.notes.push({ file: words.shown, cause: 'holds no words' });
    const seconds = await this.seconds();
    if (last.second <= mostSecondsOfWords(seconds)) return;
    throw new Error(
      `is far longer than its recording: its words run to ${formatClock(last.endSec)}, and the ` +
        `recording ends at ${formatClock(seconds)}. It may belong to another lesson`,
    );
  }

  private async readTyped({ file, shown }: SourceFile, findings: Findings): Promise<void> {
    const { lines, faults } = parseTypedChapters(await readTextFile(file, CHAPTERS_FILE));
    this.typed = lines;
    const seconds = await this.seconds();
    for (const { line, second } of lines.filter(({ second }) => second > Math.ceil(seconds))) {
      const [at, end] = [second, seconds].map(formatClock);
      faults.push(`line ${line} is at ${at}, but the recording ends at ${end}`);
    }
    findings.problems.push(...faults.slice(0, 10).map((cause) => ({ file: shown, cause })));
  }

  private seconds(): Promise<number> {
    const { file } = this.lesson;
    return (this.length ??= probeMedia(file, 'audio').then(async (probe) =>
      probe.isLengthGuessed || probe.seconds === 0 ? countSeconds(file, probe) : probe.seconds,
    ));
  }

  private isWhole({ wordsUrl, bytes }: WordsRecord): boolean {
    const file = path.join(this.context.workspace.dataDir, wordsUrl);
    return statSync(file, { throwIfNoEntry: false })?.size === bytes;
  }
}
