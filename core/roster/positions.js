import { LIMITS } from '../limits.js';
import {
  columnOf,
  couldBeName,
  countFilled,
  hasDigit,
  hasSeveralWords,
  isData,
  isPoolLabel,
  isSex,
  isShortCode,
  mostly,
  repeats,
} from './cells.js';
import { withoutListMarkers } from './listMarkers.js';
import { holdsWholeNames, isSurnamePrefix } from './wholeNames.js';

const SEARCHED_COLUMNS = 8;

const holdsPrefixes = (cells) => mostly(cells, (cell) => isSurnamePrefix(cell) && cell === cell.toLowerCase());
const holdsSexes = (cells) => cells.every((cell) => /^[mfwvkмж]?$/i.test(cell) || isSex(cell));
const holdsAges = (cells) => cells.every((cell) => cell === '' || Number(cell) > LIMITS.pools);
const holdsPoolLetters = (cells) => mostly(cells, (cell) => /^[a-h]$/i.test(cell) || isPoolLabel(cell));

/** Pupils share a pool, but each has their own birthday, address and id. */
function couldHoldPools(cells) {
  if (countFilled(cells) === 0 || mostly(cells, isData) || holdsSexes(cells) || holdsAges(cells)) return false;
  if (holdsPoolLetters(cells) || repeats(cells)) return true;
  const isNumbered = (cell) => /\d\d/.test(cell) || (hasDigit(cell) && !isShortCode(cell));
  return new Set(cells.filter(Boolean)).size <= LIMITS.pools && !mostly(cells, isNumbered);
}

/** Whether the second of two columns of words holds first names, and not the pools or addresses of whole names. */
function areHalves(left, right) {
  if (holdsWholeNames(left) || (mostly(right, hasDigit) && !mostly(left, hasDigit))) return false;
  return !(mostly(left, hasSeveralWords) && !repeats(left) && repeats(right));
}

/** With no header the columns are last name, first name and pool. Those that hold numbers or other data are passed over. */
export function columnsByPosition(allRows) {
  const wideRows = allRows.filter(({ cells }) => countFilled(cells) > 1);
  const rows = wideRows.length * 3 >= allRows.length ? wideRows : allRows;
  const columns = Array.from({ length: SEARCHED_COLUMNS }, (_, index) => columnOf(rows, index));
  const names = columns.map(withoutListMarkers);
  const fullest = Math.max(...names.map(countFilled));
  const holdsNames = (cells) =>
    countFilled(cells) * 2 >= fullest && mostly(cells, couldBeName) && !holdsPrefixes(cells);
  const [left = 0, right] = names.flatMap((cells, index) => (holdsNames(cells) ? [index] : []));
  const prefix = columns.findIndex(holdsPrefixes);

  let roles = { last: left, first: right };
  if (right === undefined || !areHalves(names[left], names[right])) roles = { whole: left };
  else if (prefix > left && prefix < right) roles = { last: right, prefix, first: left };
  else if (prefix >= 0) roles = { last: left, prefix, first: right };

  const next = Math.max(...Object.values(roles)) + 1;
  const pool = columns.findIndex(
    (cells, index) =>
      couldHoldPools(cells) && (index === next || (index > next && holdsPoolLetters(cells) && repeats(cells))),
  );
  return pool < 0 ? roles : { ...roles, pool };
}
