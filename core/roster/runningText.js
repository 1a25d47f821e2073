// Names that run on along a line: "Ada Abbott, Ben Baird and Cleo Castro."
import { distinct } from '../distinct.js';
import { couldBeName, countFilled, hasDigit, hasSeveralWords } from './cells.js';
import { withoutListMarkers } from './listMarkers.js';
import { isSurnamePrefix } from './wholeNames.js';

const AND = /(?:^| )(?:and|et|und|en|och|og|и|&) /;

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

/** Gives each name of "1. Ada Abbott 2. Ben Baird" a line. */
export const breakNumberedLines = (text) =>
  text.replace(/^1[.)] .* 2[.)] .*/gm, (line) => line.replace(/[,;]? (?=\d{1,3}[.)] )/g, '\n'));
