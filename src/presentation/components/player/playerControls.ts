/** Marks a view's controls as the player's own, for the browser's keyboard shortcuts. */
export const PLAYER_CONTROLS = { dataSet: { playerControls: true } };
export const PLAYER_CONTROLS_SELECTOR = '[data-player-controls]';

/** For a button that stays pressed. The first is read on phones, the second in browsers. */
export const pressedState = (selected: boolean) => ({
  accessibilityState: { selected },
  'aria-pressed': selected,
});
