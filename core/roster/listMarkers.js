// What people type around a name in a list.
import { DATE, EMAIL, mostly } from './cells.js';

// The private range holds the bullets of a word processor's symbol fonts.
const BULLET = /^([-‐–—−•·∙‣⁃■-◿☐-☒★☆✓✔✅❖➔-➾→⇒①-⑳\uf000-\uf0ff]\ufe0f? ?|\*(?!.*\*$) ?|[+>»]( |$)|\[[ x]?\] ?)+/i;
const NUMBER = /^((#|№|n[or°º]\.?) ?\d{1,3}[.):]?|[([]?\d{1,3}( ?[.):\]/°ºª]+-?| ?[-–—] |[-–—](?=\p{Lu})))(?!\d) ?/iu;
const KEYCAP_NUMBER = /^(\d\ufe0f?\u20e3|🔟)+ ?/u;
const LEADING_SYMBOL = /^\p{So}[^\p{L}\p{N}]*/u;
const BRACKETED_LETTER = /^\(?(\p{L}|[ivx]+)\) ?/iu;
const DOTTED_LETTER = /^(\p{L}|[ivx]+)\.( |$)/iu;
const BARE_MARKER = /^(\d+|o) /;
const TRAILING_DATA = new RegExp(`[ ,–-]+[(<]?(${DATE.source}|${EMAIL.source})[)>]?$`);

/** "a. b. c." or "i. ii. iii.", and not the initials of "A. Abbott" and "K. Baird". */
function countsInLetters(cells) {
  const letters = cells.flatMap((cell) => cell.match(DOTTED_LETTER)?.[1].toLowerCase() ?? []);
  const alphabets = ['abcdefghijklmnopqrstuvwxyz', 'абвгдежзик', 'iiiiiiivvviviiviiiixx'];
  return letters.length > 1 && alphabets.some((alphabet) => alphabet.startsWith(letters.slice(0, 10).join('')));
}

const without = (pattern, cells) => cells.map((cell) => cell.replace(pattern, ''));

/** An emoji that leads most rows is a bullet. Teams that each have their own keep it. */
function withoutSharedSymbol(cells) {
  const symbolOf = (cell) => cell.match(LEADING_SYMBOL)?.[0].trim();
  const symbols = cells.map(symbolOf).filter(Boolean).sort();
  // Whatever fills more than half of a sorted list stands in its middle.
  const commonest = symbols[Math.floor(symbols.length / 2)];
  const isBullet = symbols.length > 1 && mostly(cells, (cell) => symbolOf(cell) === commonest);
  return isBullet ? without(LEADING_SYMBOL, cells) : cells;
}

/**
 * A column's cells without their list numbers and bullets. What may also be part of a name, as in "3 Musketeers" and
 * "1. FC Otters", goes only if other rows have it too.
 */
export function withoutListMarkers(column) {
  let cells = withoutSharedSymbol(without(KEYCAP_NUMBER, without(BULLET, column)));
  cells = without(BRACKETED_LETTER, cells);
  const isUsual = (pattern) => mostly(cells, (cell) => pattern.test(cell));
  if (isUsual(NUMBER) || cells.filter((cell) => NUMBER.test(cell)).length > 1) cells = without(NUMBER, cells);
  else if (countsInLetters(cells)) cells = without(DOTTED_LETTER, cells);
  else if (cells.length > 1 && isUsual(BARE_MARKER)) cells = without(BARE_MARKER, cells);
  cells = without(/ ?[,;]$/, cells);
  return isUsual(TRAILING_DATA) ? without(TRAILING_DATA, cells) : cells;
}
