import type { Unsubscribe } from '@/domain/observable';

interface NavigateEvent extends Event {
  navigationType: string;
  userInitiated: boolean;
  destination: { index: number; sameDocument: boolean };
}

/** Older browsers lack it. There the back button leaves the screen, and its sheets close. */
const { navigation } = window as unknown as {
  navigation?: EventTarget & { currentEntry: { index: number } };
};

const takers: (() => void)[] = [];
let step: 'back' | 'returning' | undefined;

navigation?.addEventListener('navigate', (event) => {
  const { navigationType, userInitiated, destination } = event as NavigateEvent;
  const pressedBack =
    navigationType === 'traverse' &&
    userInitiated &&
    destination.sameDocument &&
    destination.index === navigation.currentEntry.index - 1;
  if (pressedBack) step = takers.length > 0 ? 'back' : undefined;
});

// Listens before the navigator does, which so hears neither of the step back nor of its undoing.
window.addEventListener('popstate', (event) => {
  if (!step) return;
  event.stopImmediatePropagation();
  if (step === 'returning') return void (step = undefined);
  step = 'returning';
  history.forward();
  takers.at(-1)?.();
});

/** The browser's back button calls the latest taker, in place of leaving the screen. */
export function takeBackButton(onBack: () => void): Unsubscribe {
  takers.push(onBack);
  return () => void takers.splice(takers.indexOf(onBack), 1);
}
