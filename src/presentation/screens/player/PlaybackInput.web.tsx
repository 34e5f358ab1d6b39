import { useEffect, type ReactNode } from 'react';

import { useServices } from '../../hooks/useServices';
import { shortcutOf } from './shortcuts';
import { useFadeCancelling } from './useFadeCancelling';

/** Any touch, click or key cancels a fade. Space and the arrow keys work the player. */
export function PlaybackInput({ children }: { children: ReactNode }) {
  const { playback } = useServices();
  const noticeLearner = useFadeCancelling();

  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    let focusedByPointer = false;

    function takePointer(): void {
      focusedByPointer = true;
      noticeLearner();
    }

    function takeKey(event: KeyboardEvent): void {
      if (!event.repeat) noticeLearner();
      if (event.key === 'Tab') focusedByPointer = false;
      const shortcut = playback.state.get().lessonId && shortcutOf(event, focusedByPointer);
      if (!shortcut) return;
      event.preventDefault();
      event.stopPropagation();
      if (shortcut !== 'toggle') return playback.skip(shortcut);
      // Firefox would also press the focused button, when the key comes up.
      if (event.target instanceof HTMLButtonElement) event.target.blur();
      if (!event.repeat) playback.toggle();
    }

    window.addEventListener('pointerdown', takePointer, options);
    window.addEventListener('keydown', takeKey, options);
    return () => listening.abort();
  }, [playback, noticeLearner]);

  return children;
}
