// Spelled. Particles, pronouns, and the formulas and names of a chain of narration.
const STOCK = new Set(
  `ان انه او الا الي اليه اذا بعد به ثم حتي ذلك علي عليه عن عنه غير في فيه قد كان كل لا لم له ما من يا
  هو هذا هذه الذي الذين قال قول قوله يقول باب رواه الله اللهم اله تعالي عز جل رسول النبي صلي سلم رضي
  بن ابن ابو ابي ابا عبد عبدالله عبدالرحمن محمد احمد عمر عمرو عباس مسعود هريره داود`.split(/\s+/),
);

/** It stands on almost any page of these books, and so hardly tells one phrase from another. */
export const isStockWord = (word: string) =>
  STOCK.has(word) || ((word[0] === 'و' || word[0] === 'ف') && STOCK.has(word.slice(1)));
