import { FakeAudioEngine } from '@test/rules/fakeAudioEngine';
import { MemoryFiles } from '@test/rules/memoryFiles';
import { settle, World } from '@test/rules/world';

import { createDownloadServices } from '../../downloads';
import { offerOf } from '../detours';
import { PlaybackService } from '../playbackService';

/** A device that plays lessons. Each `start` is a relaunch, or another tab. */
export class Listener extends World {
  readonly files = new MemoryFiles(this);

  async start(options: { sync?: boolean } = {}) {
    const devices = this.files.connect({});
    const foundation = await this.launch(options);
    const stored = { ...foundation, ...createDownloadServices({ ...foundation, ...devices }) };
    const engine = new FakeAudioEngine(this);
    const playback = new PlaybackService({ ...stored, audioEngine: engine });
    await settle();
    const { records, catalog } = foundation;
    return {
      ...stored,
      world: this,
      engine,
      playback,
      timer: playback.sleepTimer,
      state: () => playback.state.get(),
      lesson: (id: string) => catalog.current.lesson(id),
      /** As it is on the disk. */
      saved: (id: string) =>
        JSON.parse(this.disk.values.get(`learner/progress/${id}`) ?? '{}').data,
      listened: (date = '2027-01-06') => records.days.find(date)?.listenSec ?? 0,
      offered: () => offerOf(records.listening.get(), catalog.current)?.point,
      completedToday: () => records.days.find('2027-01-06')?.lessonsCompleted ?? 0,
      /** Plays a lesson from a second, with nothing to go back to. */
      async listenAt(id: string, sec: number) {
        playback.play(id);
        playback.scrubTo(sec);
        await settle();
        await records.listening.patch({ detours: [], returnPoints: [] });
      },
    };
  }
}

export const aListener = () => new Listener().start();
