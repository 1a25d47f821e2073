import Papa from 'papaparse';
import { InputError } from '../inputError.js';
import { LIMITS } from '../limits.js';
import { tidyText } from '../rules/names.js';
import { columnsNamedBy } from './headers.js';
import { holdsWholeNames } from './wholeNames.js';

const DELIMITERS = ['\t', ';', ','];
const TITLE_ROWS = 30;
const MOST_ROWS = 4 * LIMITS.players;

const tidyCell = (cell) => tidyText(cell).replace(/^"([^"]*)"$/, (_, inner) => inner.trim());
const filled = (cells) => cells.filter(Boolean).length;
const isBlank = (cells) => (cells.length === 1 && cells[0] === '') || /^sep=.?$/i.test(cells.join(''));

function findHeader(rows) {
  const candidates = rows.slice(0, TITLE_ROWS).flatMap(({ cells }, index) => {
    const columns = columnsNamedBy(cells);
    return columns ? [{ index, columns, strength: Object.keys(columns).length * 1000 + filled(cells) }] : [];
  });
  return candidates.sort((a, b) => b.strength - a.strength)[0] ?? null;
}

function parse(text, delimiter) {
  const { data, errors } = Papa.parse(text, { delimiter, newline: '\n' });
  const rows = [];
  for (let index = 0; index < data.length && rows.length <= MOST_ROWS; index += 1) {
    const row = { line: index + 1, cells: data[index].map(tidyCell) };
    if (!isBlank(row.cells)) rows.push(row);
  }
  const header = findHeader(rows);
  const split = rows.filter(({ cells }) => cells.length > 1).length;
  // Under a header of one column, a comma belongs to "Last, First".
  const strength = header ? header.strength + rows[header.index].cells.length : split / (rows.length + 1);
  return { rows, header, strength: errors.length > 0 ? strength / 2 : strength, unclosed: errors[0] };
}

/** With no header the columns are last name, first name and pool, after any that hold only numbers. */
function columnsByPosition(rows) {
  const column = (index) => rows.map(({ cells }) => cells[index] ?? '');
  const width = Math.max(...rows.map(({ cells }) => cells.length));
  const lettered = (index) =>
    column(index).some((cell) => cell.toLowerCase() !== cell.toUpperCase() || /[^\p{ASCII}]/u.test(cell));
  let start = 0;
  while (start < width - 1 && !lettered(start)) start += 1;
  const secondFilled = filled(column(start + 1)) > 0 && lettered(start + 1);
  const names = secondFilled && !holdsWholeNames(column(start)) ? ['last', 'first'] : ['whole'];
  return Object.fromEntries([...names, 'pool'].slice(0, width - start).map((role, index) => [role, start + index]));
}

/**
 * Finds the table in a class list's text: `{headers, rows, columns}`. `columns` maps each role ('last', 'secondLast',
 * 'first', 'whole', 'team', 'pool') to a column's index, and the teacher may change it. `headers` may be null.
 */
export function findTable(text) {
  const lines = text.replace(/\r\n?/g, '\n');
  const readings = DELIMITERS.map((delimiter) => parse(lines, delimiter));
  const { rows, header, unclosed } = readings.sort((a, b) => b.strength - a.strength)[0];
  if (unclosed)
    throw new InputError(`Line ${unclosed.row + 1} has a stray quotation mark ("). Remove it, then try again.`);
  if (rows.length > MOST_ROWS)
    throw new InputError(`This list is too long: a session holds at most ${LIMITS.players} players.`);
  const body = header ? rows.slice(header.index + 1) : rows;
  if (!body.some(({ cells }) => filled(cells) > 0)) throw new InputError('There are no names in this file.');
  return {
    headers: header && rows[header.index].cells,
    rows: body,
    columns: header?.columns ?? columnsByPosition(body),
  };
}
