import Papa from 'papaparse';
import { InputError } from '../inputError.js';
import { LIMITS } from '../limits.js';
import { tidyText } from '../rules/names.js';
import { countFilled } from './cells.js';
import { findHeader } from './headers.js';
import { columnsByPosition } from './positions.js';
import { breakNumberedLines, isRunningText, oneNameToARow } from './runningText.js';

const MOST_ROWS = 4 * LIMITS.players;
const MOST_CELLS = 200 * LIMITS.players;
const LONGEST_CELL = 4 * LIMITS.nameLength;
/** No list holds this character, so it leaves each line in one piece. */
const NO_DELIMITER = '\0';
/** With no header, a delimiter that parts a smaller share of the rows belongs to a title or to "Last, First". */
const LEAST_SPLIT = 0.3;
/** Columns that were lined up with spaces, or parted by a dash. */
const TYPED_GAP = /(\p{L})( +[-–—] +| {2,})(?=[\p{L}\d])/gu;
const WIDE_GAP = /\p{L}( [-–—] | {3,})[\p{L}\d]/u;

const tooLong = () => new InputError(`This list is too long: a session holds at most ${LIMITS.players} players.`);

/** The parser leaves the quotes on a cell that has a space before them. */
const tidyCell = (cell) =>
  tidyText(
    cell
      .replace(/^\s+"([^"]*)"\s*$/, '$1')
      .trim()
      .slice(0, LONGEST_CELL),
  );
const isBlank = (cells) => (cells.length === 1 && cells[0] === '') || /^sep=.?$/i.test(cells.join(''));

/** One way to read the text. The strongest is taken. */
function parse(text, delimiter) {
  const { data, errors } = Papa.parse(text, { delimiter, newline: '\n' });
  if (data.some((cells) => cells.length > MOST_ROWS)) throw tooLong();
  const rows = data
    .map((cells, index) => ({ line: index + 1, cells: cells.map(tidyCell) }))
    .filter(({ cells }) => !isBlank(cells));
  const shareOfRows = (test) => rows.filter(({ cells }) => test(cells)).length / Math.max(1, rows.length);
  const split = delimiter === NO_DELIMITER ? LEAST_SPLIT : shareOfRows((cells) => cells.length > 1);
  let header = findHeader(rows);
  const headsColumns = header !== null && countFilled(rows[header.index].cells) > 1;
  // A lone "Name" above "Okafor, Ben" heads both halves.
  if (header && !headsColumns && shareOfRows((cells) => countFilled(cells) > 1) > LEAST_SPLIT)
    header = { ...header, columns: columnsByPosition(rows.slice(header.index + 1)) };
  const strength = headsColumns ? header.strength : split;
  return { rows, header, strength: errors.length > 0 ? strength / 2 : strength, unclosed: errors[0] };
}

function bestReading(text) {
  const readingsBy = (...delimiters) => delimiters.filter((one) => text.includes(one)).map((one) => parse(text, one));
  const readings = [
    ...readingsBy('\t', ';', '|'),
    ...(WIDE_GAP.test(text) ? [parse(text.replace(TYPED_GAP, '$1\t'), '\t')] : []),
    ...readingsBy(','),
    parse(text, NO_DELIMITER),
  ];
  return readings.sort((a, b) => b.strength - a.strength)[0];
}

/**
 * Finds the table in a class list's text. Throws an InputError.
 *   rows         every row that is not blank, titles and the header included, as `{line, cells}`
 *   headerIndex  which of them is the header, or null
 *   columns      a column's index for each role found: 'last', 'secondLast', 'prefix', 'first', 'whole', 'team', 'pool'
 */
export function findTable(text) {
  if (text.length > LIMITS.classListBytes) throw tooLong();
  const lines = breakNumberedLines(text.replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n'));
  if (lines.match(/\S.*/g)?.length > MOST_ROWS) throw tooLong();
  if (lines.split(/[\n\t,;|]/, MOST_CELLS).length === MOST_CELLS)
    throw new InputError('This list has too many cells. Keep only the names and the pools.');
  const { rows: parsed, header, unclosed } = bestReading(lines);
  if (unclosed)
    throw new InputError(`Line ${unclosed.row + 1} has a stray quotation mark ("). Remove it, then try again.`);
  const isRunning = isRunningText(parsed, header);
  const rows = isRunning ? oneNameToARow(parsed) : parsed;
  if (rows.length > MOST_ROWS) throw tooLong();
  if (!rows.some(({ cells }, index) => index !== header?.index && countFilled(cells) > 0))
    throw new InputError('There are no names in this list.');
  const columns = isRunning ? { whole: 0 } : (header?.columns ?? columnsByPosition(rows));
  const headerIndex = header && rows.findIndex(({ line }) => line === parsed[header.index].line);
  return { rows, headerIndex, columns };
}
