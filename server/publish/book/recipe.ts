/**
 * Part of the name of all that is made from a PDF, which is cached for ever. Change it with any
 * change to pictures, covers or text, and the next publish makes them again.
 */
export const RECIPE = 'r2';
