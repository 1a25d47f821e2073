// React Native cannot measure text before it is drawn, so widths are estimated. They are in ems, for bold text, and
// err on the wide side.

/** The letters of a text, each with its accents, so that a cut never parts the two. */
export const lettersOf = (text) => text.match(/\P{M}\p{M}*|\p{M}+/gu) ?? [];

const WIDTHS = [
  [/^[ .'’ijlI]/, 0.32],
  [/^[-()frt]/, 0.42],
  [/^[mwMWæœÆŒ…]/, 1],
  [/^[A-Z]/, 0.76],
  [/^[ -ɏ]/, 0.62],
  [/^[Ͱ-ۿ]/, 0.8],
];
const ANY_OTHER_WIDTH = 1.1;

const knownWidths = new Map();

function letterWidth(letter) {
  if (!knownWidths.has(letter)) {
    const [, width = ANY_OTHER_WIDTH] = WIDTHS.find(([pattern]) => pattern.test(letter.normalize('NFD'))) ?? [];
    knownWidths.set(letter, width);
  }
  return knownWidths.get(letter);
}

export const textWidth = (text) => lettersOf(text).reduce((sum, letter) => sum + letterWidth(letter), 0);

/** As many of the letters as fit in `room`, from the first on. */
export function lettersWithin(letters, room) {
  let used = 0;
  const firstTooMany = letters.findIndex((letter) => (used += letterWidth(letter)) > room);
  return firstTooMany === -1 ? letters : letters.slice(0, firstTooMany);
}

/** The text if it fits in `room`, and otherwise its beginning and an ellipsis. */
export function cutToFit(text, room) {
  if (textWidth(text) <= room) return text;
  const beginning = lettersWithin(lettersOf(text), room - textWidth('…')).join('');
  return `${beginning.trimEnd()}…`;
}
