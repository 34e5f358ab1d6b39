/** A browser draws a view again at each move, unless `will-change` gives it a layer of its own. */
export const HINTS_LAYERS = true;
