import { PLAYER_CONTROLS_SELECTOR } from '../../components/player/playerControls';

type Shortcut = 'toggle' | 'back' | 'forward';

const TAKES_EVERY_KEY = 'input, textarea, select, [contenteditable], [aria-modal]';
const TAKES_SPACE =
  'button, a, [role=button], [role=tab], [role=switch], [role=radio], [role=checkbox]';
const TAKES_ARROWS = '[role=slider], [role=radio]';

// Time runs left to right, as on the waveform.
const ARROWS: Record<string, Shortcut> = { ArrowLeft: 'back', ArrowRight: 'forward' };
const SLIDER_ARROWS: Record<string, Shortcut> = {
  ...ARROWS,
  ArrowDown: 'back',
  ArrowUp: 'forward',
};

/** What a key in the browser asks of the player, unless something else has a better claim to it. */
export function shortcutOf(event: KeyboardEvent, focusedByPointer: boolean): Shortcut | undefined {
  const { target, key, altKey, ctrlKey, metaKey, shiftKey } = event;
  const within = (selector: string) => target instanceof Element && target.closest(selector);
  const screen = window.location.pathname.split('/')[1];
  if (altKey || ctrlKey || metaKey || shiftKey) return undefined;
  if (within(TAKES_EVERY_KEY) || screen === 'video') return undefined;

  const own = within(PLAYER_CONTROLS_SELECTOR);
  // Someone who tabbed to a button means to press it. A click only left the focus there.
  if (key === ' ') return !within(TAKES_SPACE) || (own && focusedByPointer) ? 'toggle' : undefined;
  if (screen === 'read') return undefined;
  if (!within(TAKES_ARROWS)) return ARROWS[key];
  return own ? SLIDER_ARROWS[key] : undefined;
}
