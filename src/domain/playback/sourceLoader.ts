import type { Lesson } from '../catalog/schema';
import { Signal } from '../observable';
import type { AudioEngine } from './audioEngine';

export interface Source {
  uri: string;
  local: boolean;
  release(): void;
}

interface Outcomes {
  onReady(uri: string): void;
  onFailure(): void;
}

export interface LessonMedia {
  canOpen(lessonId: string): boolean;
  sourceOf(lesson: Lesson): Promise<Source>;
  pictureOf(path: string): Promise<Source>;
  readJson(path: string): Promise<unknown>;
}

/** Finds a lesson's audio. Of several requests in quick succession, only the last is answered. */
export class SourceLoader {
  readonly starting = new Signal();
  stage: 'empty' | 'finding' | 'loaded' = 'empty';
  private source?: Source;
  private turn = 0;

  constructor(private readonly deps: { audioEngine: AudioEngine; media: LessonMedia }) {}

  load(lesson: Lesson, then: Outcomes): void {
    this.stage = 'finding';
    this.deps.audioEngine.standBy();
    this.letGo();
    this.starting.emit();
    const { turn } = this;
    this.deps.media.sourceOf(lesson).then(
      (source) => {
        if (turn !== this.turn) return source.release();
        this.source = source;
        this.stage = 'loaded';
        then.onReady(source.uri);
      },
      () => turn === this.turn && then.onFailure(),
    );
  }

  unload(): void {
    this.stage = 'empty';
    this.deps.audioEngine.unload();
    this.letGo();
  }

  private letGo(): void {
    this.turn++;
    this.source?.release();
    this.source = undefined;
  }
}
