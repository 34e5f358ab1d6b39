/** For a FlashList that is replaced or reordered, and would otherwise follow its old first row. */
export const NO_ANCHOR = { disabled: true };
