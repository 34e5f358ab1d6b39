import { useEffect, useRef } from 'react';

import type { Ends } from '@/domain/bookmarks/passageEnds';

import { useAppSelector } from '../../../hooks/useAppSelector';
import { useServices } from '../../../hooks/useServices';

/** Plays the passage being edited. Afterwards the lesson is where it was, and plays on if it did. */
export function useAudition(lessonId: string, ends: Ends | undefined) {
  const { playback } = useServices();
  const before = useRef<{ playing: boolean; revising: boolean }>(undefined);
  const playing = useAppSelector(({ playback: deck, revision: { passage } }) => {
    const isThis = passage?.lessonId === lessonId && passage.timeSec === ends?.timeSec;
    return deck.playing && isThis;
  });

  useEffect(
    () => () => {
      if (!before.current || before.current.revising) return;
      playback.leavePassages();
      if (before.current.playing) playback.toggle();
    },
    [playback],
  );

  function toggle() {
    if (playing || !ends) return playback.pause();
    before.current ??= playback.state.get();
    playback.playPassage({ lessonId, ...ends });
  }

  return { playing, toggle };
}
