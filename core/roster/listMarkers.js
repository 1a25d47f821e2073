// What people type around a name in a list.
import { DATE, EMAIL, mostly } from './cells.js';

// The private range holds the bullets of a word processor's symbol fonts.
const BULLET = /^([-‐–—−•·∙‣⁃■-◿☐-☒★☆✓✔✅❖➔-➾→⇒①-⑳\uf000-\uf0ff]\ufe0f? ?|\*(?!.*\*$) ?|[+>»]( |$)|\[[ x]?\] ?)+/i;
const NUMBER = /^((#|№|n[or°º]\.?) ?\d{1,3}[.):]?|[([]?\d{1,3}( ?[.):\]/°ºª]+-?| ?[-–—] |[-–—](?=\p{Lu})))(?!\d) ?/iu;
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

/**
 * A column's cells without their list numbers and bullets. What may also be part of a name, as in "3 Musketeers" and
 * "1. FC Otters", goes only if other rows have it too.
 */
export function withoutListMarkers(column) {
  let cells = without(BRACKETED_LETTER, without(BULLET, column));
  const isUsual = (pattern) => mostly(cells, (cell) => pattern.test(cell));
  if (isUsual(NUMBER) || cells.filter((cell) => NUMBER.test(cell)).length > 1) cells = without(NUMBER, cells);
  else if (countsInLetters(cells)) cells = without(DOTTED_LETTER, cells);
  else if (cells.length > 1 && isUsual(BARE_MARKER)) cells = without(BARE_MARKER, cells);
  cells = without(/ ?[,;]$/, cells);
  return isUsual(TRAILING_DATA) ? without(TRAILING_DATA, cells) : cells;
}
