/** Props for the browser, which would otherwise guess from the text. Phones are forced natively. */
export const RIGHT_TO_LEFT = { dir: 'rtl' };
