/** A fade moves nothing, so it suits reduced motion too. */
export const SHEET_ANIMATION = 'fade';
