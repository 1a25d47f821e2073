const NAMESAKE_NUMBER = /\(\d+\)/g;
const LETTER_OR_DIGIT = /[\p{Lu}\p{Ll}\p{Lo}\p{Nd}]/u;

/** The first letter or digit of the first two words that have one. The "(2)" of a namesake is not a word. */
export function initialsOf(name) {
  const words = name.replace(NAMESAKE_NUMBER, '').toUpperCase().normalize('NFC').split(/\s+/);
  const initials = words.flatMap((word) => word.match(LETTER_OR_DIGIT) ?? []);
  return initials.slice(0, 2).join('') || '?';
}
