// Names that run on along a line: "Ada Abbott, Ben Baird and Cleo Castro."
import { distinct } from '../distinct.js';
import { couldBeName, countFilled, hasDigit, hasSeveralWords } from './cells.js';
import { withoutListMarkers } from './listMarkers.js';
import { isSurnamePrefix } from './wholeNames.js';

const AND = /(?:^| )(?:and|et|und|en|och|og|и|&) /;
const LIST_NUMBER = /\b\d{1,3}(?=[.)][ \t]+\p{L})/gu;
const BEFORE_LIST_NUMBER = /([^\s,;])[\s,;]+(?=\d{1,3}[.)]\s+\p{L})/gu;

/** Whether the delimiters part one pupil from the next, and not one column from the next. */
export function isRunningText(rows, header) {
  if (header && countFilled(rows[header.index].cells) > 1) return false;
  const lines = rows.filter(({ cells }) => countFilled(cells) > 1);
  const names = withoutListMarkers(lines.flatMap(({ cells }) => cells.filter(Boolean)));
  if (names.length === 0 || !names.every(couldBeName)) return false;
  // Up to three cells may be one pupil's last name, first name and pool.
  if (lines.length === 1)
    return names.length > 3 || names.every((name) => name.includes(' ') && !isSurnamePrefix(name.split(' ')[0]));
  const wholeNames = names.filter((name) => hasSeveralWords(name) && !hasDigit(name));
  return names.length > 2 * lines.length && wholeNames.length > 0.8 * names.length && distinct(names);
}

function namesOnLine(cells) {
  const names = cells.filter(Boolean);
  if (names.length < 2) return [names[0] ?? ''];
  const last = names.pop().replace(/(\p{Ll}{3})\.$/u, '$1');
  // A title may lead the line, up to a colon.
  const opening = names
    .shift()
    .replace(/(\p{L}.*:) /u, '$1\n')
    .split('\n');
  return [...opening, ...names, ...last.split(AND).filter(Boolean)];
}

export const oneNameToARow = (rows) =>
  rows.flatMap(({ line, cells }) => namesOnLine(cells).map((name) => ({ line, cells: [name] })));

/** Whether the list's numbers are each of 1 to n once, in any order, as those of columns side by side are. */
function isNumberedThrough(text) {
  const numbers = (text.match(LIST_NUMBER) ?? []).map((number) => parseInt(number, 10)).sort((a, b) => a - b);
  return numbers.every((number, index) => number === index + 1);
}

/** Gives each name of "1. Ada Abbott 2. Ben Baird" a line. */
export function breakNumberedLines(text) {
  const numberedLine = isNumberedThrough(text) ? /^ *\d{1,3}[.)][ \t].*/gm : /^1[.)] .* 2[.)] .*/gm;
  return text.replace(numberedLine, (line) => line.trim().replace(BEFORE_LIST_NUMBER, '$1\n'));
}
