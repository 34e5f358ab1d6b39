/** Words that many series' titles share, and that would make their covers alike. */
const COMMON_OPENING = /^(?:(?:شرح|كتاب|متن|سلسلة|دروس|التعليق|على|في|من)\s+)+/;
const COVER_WORDS = 3;
const COVER_LETTERS = 22;

/** The few words of a title that fit on a cover. */
export function coverWords(title: string): string {
  const [first = '', ...rest] = title.replace(COMMON_OPENING, '').split(/\s+/);
  const words = [first];
  for (const word of rest.slice(0, COVER_WORDS - 1)) {
    if ([...words, word].join(' ').length > COVER_LETTERS || !/\p{L}/u.test(word)) break;
    words.push(word);
  }
  // A cover does not end on a particle.
  if (words.length > 1 && words.length <= rest.length && (words.at(-1)?.length ?? 0) <= 3)
    words.pop();
  return words.join(' ');
}
