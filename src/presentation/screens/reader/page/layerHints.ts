/** A phone moves and scales a view without drawing it again, and needs no hint. */
export const HINTS_LAYERS: boolean = false;
