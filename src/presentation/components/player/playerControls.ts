/** Marks a view's controls as the player's own, for the browser's keyboard shortcuts. */
export const PLAYER_CONTROLS = { dataSet: { playerControls: true } };
export const PLAYER_CONTROLS_SELECTOR = '[data-player-controls]';
