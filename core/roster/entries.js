// Reads each row of a table as a pupil, and says why it may be none.
import { LIMITS } from '../limits.js';
import { foldText } from '../rules/names.js';
import { columnOf, isPoolLabel } from './cells.js';
import { DOUBTS } from './doubts.js';
import { isPlainlyHeader } from './headers.js';
import { withoutListMarkers } from './listMarkers.js';
import { findRemarks } from './remarks.js';
import { splitWholeNames, withPrefixOnSurname } from './wholeNames.js';

/** How the app's own ranking begins. Its names are taken exactly as they stand. */
const RANKING_HEADER = ['Last name', 'First name', 'Pool', 'Rank', 'Points'];
/** This many names above a header are pupils: the header was sorted in among them, or heads a second page. */
const PUPILS_ABOVE_HEADER = 3;

const joined = (...parts) => parts.filter(Boolean).join(' ');

/** An apostrophe keeps a spreadsheet from reading a cell as a formula. */
const unguarded = (cell) => cell.replace(/^'(?=[=+\-@])/, '');

/** `[last, first]` for each row. */
function readNames(rows, { last, secondLast, prefix, first, whole, team }, nameOrder, isRanking) {
  const column = (index) =>
    (isRanking ? columnOf(rows, index) : withoutListMarkers(columnOf(rows, index))).map(unguarded);
  if (team !== undefined && nameOrder === null) return column(team).map((name) => [name, '']);
  if (last === undefined) return splitWholeNames(column(whole ?? team ?? first), nameOrder).map(withPrefixOnSurname);
  const [prefixes, lasts, secondLasts, firsts] = [prefix, last, secondLast, first].map(column);
  const names = lasts.map((name, at) => [name && joined(prefixes[at], name, secondLasts[at]), firsts[at]]);
  return isRanking ? names : names.map(withPrefixOnSurname);
}

function faultOf({ lastName, firstName, pool }, cells, headers, columns) {
  if (lastName === '') return firstName === '' ? 'noName' : 'noLastName';
  if (Math.max(lastName.length, firstName.length, pool.length) > LIMITS.nameLength) return 'tooLong';
  if (firstName === '' && columns.first !== undefined && columns.last !== undefined) return 'noFirstName';
  // An unquoted comma in a name pushes the pool one column on.
  const isShifted = headers && columns.pool < headers.length && cells.slice(headers.length).some(Boolean);
  return isShifted ? 'shifted' : null;
}

function repeatsHeader(cells, headers, columns) {
  const used = (row) => Object.values(columns).map((index) => foldText(row[index] ?? ''));
  return used(cells).join() === used(headers).join() || isPlainlyHeader(used(cells));
}

/** A line that says only "Pool A" gives its pool to the names below it. */
function withPoolHeadings(entries) {
  const headingOf = ({ text }) => [text.replace(/ ?:$/, '')].find(isPoolLabel);
  if (entries.filter(headingOf).length * 2 > entries.length) return entries;
  let pool = '';
  return entries.map((entry) => {
    const heading = headingOf(entry);
    pool = heading ?? pool;
    return heading ? { ...entry, doubt: 'poolHeading' } : { ...entry, pool: entry.pool || pool };
  });
}

/** What stands above the header, or with no header above the first pupil. */
function withTitles(entries, headerIndex) {
  const top = headerIndex ?? entries.findIndex(({ doubt }) => doubt === null);
  const namesAbove = entries.slice(0, top).filter(({ doubt }) => doubt === null).length;
  const arePupils = namesAbove >= PUPILS_ABOVE_HEADER && namesAbove * 2 > top;
  return entries.map((entry, index) => {
    if (index >= top || DOUBTS[entry.doubt]?.isExpected) return entry;
    if (entry.doubt === null) return arePupils ? entry : { ...entry, doubt: 'aboveHeader' };
    const isTitle = entry.doubt === 'remark' || (headerIndex !== null && !arePupils);
    return isTitle ? { ...entry, doubt: 'title' } : entry;
  });
}

/**
 * One `{line, text, lastName, firstName, pool, doubt}` for each row. `text` is the whole row, `pool` is as written, and
 * `doubt` is null for a pupil, or a key of DOUBTS in doubts.js.
 */
export function readEntries(rows, { headerIndex, columns, nameOrder }) {
  const headers = rows[headerIndex]?.cells;
  const isRanking = RANKING_HEADER.every((header, index) => header === headers?.[index]);
  const body = rows.map((row, index) => (index === headerIndex ? { cells: [] } : row));
  const names = readNames(body, columns, nameOrder, isRanking);
  const asWritten = nameOrder ? readNames(body, columns, null, isRanking) : names;
  const remarks = findRemarks(rows.map(({ line }, index) => ({ line, text: joined(...asWritten[index]) })));

  function doubtOf(entry, cells, index) {
    if (index === headerIndex) return 'header';
    const fault = faultOf(entry, cells, headers, columns);
    if (isRanking && index > headerIndex) return fault === 'noFirstName' && entry.pool !== '' ? null : fault;
    if (/^[\p{P}\p{Sm}`─-╿ ]+$/u.test(entry.text)) return 'divider';
    if (headers && index > headerIndex && fault !== 'noName' && repeatsHeader(cells, headers, columns)) return 'header';
    return remarks[index] ? 'remark' : fault;
  }

  const entries = rows.map(({ line, cells }, index) => {
    const [lastName, firstName] = names[index];
    const pool = unguarded(cells[columns.pool] ?? '');
    const entry = { line, text: cells.filter(Boolean).join(', '), lastName, firstName, pool };
    return { ...entry, doubt: doubtOf(entry, cells, index) };
  });
  return withTitles(withPoolHeadings(entries), headerIndex);
}
