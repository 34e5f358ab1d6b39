import type { Services } from '@/domain/services';

export const playbackSources = ({ records, playback }: Services) => ({
  listening: records.listening,
  playback: playback.state,
  sleepTimer: playback.sleepTimer.state,
});
