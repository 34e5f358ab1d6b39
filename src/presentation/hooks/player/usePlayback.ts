import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';

import type { Lesson } from '@/domain/catalog/schema';

import { useAppSelector } from '../useAppSelector';
import { useServices } from '../useServices';

/** A wait shorter than this would show only as a flicker. */
const NOTICEABLE_MS = 300;

export function useHeldLesson(): Lesson | undefined {
  return useAppSelector(({ playback, catalog }) =>
    playback.lessonId === null ? undefined : catalog.catalog?.lesson(playback.lessonId),
  );
}

/** The whole second. It bypasses the store, so that a tick redraws only what shows it. */
export function usePositionSec(): number {
  const { position } = useServices().playback;
  const subscribe = useCallback((redraw: () => void) => position.subscribe(redraw), [position]);
  return useSyncExternalStore(subscribe, () => Math.floor(position.get().sec));
}

export function useIsBuffering(): boolean {
  const { clock } = useServices();
  const buffering = useAppSelector(({ playback }) => playback.buffering);
  const [noticeable, setNoticeable] = useState(false);
  useEffect(() => {
    if (!buffering) return;
    const cancel = clock.after(NOTICEABLE_MS, () => setNoticeable(true));
    return () => {
      cancel();
      setNoticeable(false);
    };
  }, [buffering, clock]);
  return buffering && noticeable;
}
