/** A modal that is still fading in hands Escape to what is behind it. */
export const SHEET_ANIMATION = 'none';
