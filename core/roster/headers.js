import {
  columnOf,
  couldBeName,
  countFilled,
  hasDigit,
  hasSeveralWords,
  isData,
  mostly,
  repeats,
  wordsOf,
} from './cells.js';
import { HEADERS, JOINING_WORDS, PEOPLE } from './headerWords.js';
import { readsAsRemark } from './remarks.js';

const SEARCHED_ROWS = 50;
/** Shorter headers, such as Last, Nome and Ime, are also people's names. */
const UNMISTAKABLE_LENGTH = 6;

const halves = [...HEADERS.last, ...HEADERS.first, ...HEADERS.name];
const MEANINGS = new Map(
  Object.entries(HEADERS).flatMap(([role, keys]) =>
    keys.map((key, rank) => [key, { role, rank, isSure: role === 'team' || key.length >= UNMISTAKABLE_LENGTH }]),
  ),
);

/** "Nom et prénom", "Last, First". */
const namesBothHalves = (key) => halves.some((half) => key.startsWith(half) && halves.includes(key.slice(half.length)));

/** `{role, rank, isSure}` for a header, or null. A lower rank is a better match, and a sure one is nobody's name. */
function headerMeaning(cell) {
  const words = wordsOf(cell.replace(/\(.*?\)|[/*:_](a|in|innen)\b|['’]s\b|ʼ/gi, ''));
  // The last word joins nothing: "Team A" is a team.
  const telling = words.filter((word, index) => index === words.length - 1 || !JOINING_WORDS.has(word));
  if (telling.length === 0) return null;
  const key = telling
    .filter((word) => !PEOPLE.has(word))
    .join('')
    .replace(/^(student|pupil|player|schuler)/, '');
  if (MEANINGS.has(key)) return MEANINGS.get(key);
  if (namesBothHalves(key)) return { role: 'whole', rank: 0, isSure: true };
  return key === '' ? { role: 'whole', rank: HEADERS.whole.length, isSure: false } : null;
}

/** The columns that a row's meanings name, as `{role: index}`, or null if none holds a name. */
function columnsNamedBy(meanings) {
  const best = (role) =>
    meanings
      .flatMap((meaning, index) => (meaning?.role === role ? [{ rank: meaning.rank, index }] : []))
      .sort((a, b) => a.rank - b.rank)[0];
  const [last, secondLast, prefix, first, name, whole, team, pool] = Object.keys(HEADERS).map(best);
  const indexes = (columns) =>
    Object.fromEntries(Object.entries({ ...columns, pool }).flatMap(([role, at]) => (at ? [[role, at.index]] : [])));

  if (last && (first ?? name)) return indexes({ last, secondLast, prefix, first: first ?? name });
  if (first && name) return indexes({ last: name, prefix, first });
  const lone = whole ?? name ?? last ?? first;
  if (lone) return indexes({ whole: lone });
  return team ? indexes({ team }) : null;
}

/** Whether a row is a header wherever it stands: no pupil has two cells that both read as one. */
export function isPlainlyHeader(cells) {
  const meanings = cells.map(headerMeaning);
  return countFilled(meanings) >= 2 && columnsNamedBy(meanings) !== null;
}

/** A row with one header word may be a pupil, such as Tim Schuler. The rows around it decide. */
function standsAsHeader(rows, index, meaning, column) {
  const { cells } = rows[index];
  const below = rows.slice(index + 1, index + SEARCHED_ROWS);
  const headsWholeNames = mostly(columnOf(below, column), hasSeveralWords);
  const headsData = cells.some((cell, at) => {
    const values = columnOf(below, at);
    return (
      couldBeName(cell) && !hasDigit(cell) && !values.includes(cell) && (mostly(values, isData) || repeats(values))
    );
  });
  const isName = (cell) => couldBeName(cell) && !readsAsRemark(cell) && (!headsWholeNames || hasSeveralWords(cell));
  const standsAlone = cells.filter(couldBeName).length === 1;
  const namesInARow = standsAlone || headsWholeNames ? 1 : 2;
  const pupilsAbove = rows.slice(0, index).filter((row) => row.cells.filter(isName).length >= namesInARow).length;
  const isSure = meaning.isSure || (meaning.role === 'name' && standsAlone && headsWholeNames);
  return isSure ? pupilsAbove <= 1 : pupilsAbove === 0 && (standsAlone || headsWholeNames || headsData);
}

/** `{index, columns, strength}` for the row that heads the list, or null. Of two, the stronger names more columns. */
export function findHeader(rows) {
  const candidates = rows.slice(0, SEARCHED_ROWS).flatMap(({ cells }, index) => {
    const meanings = cells.map(headerMeaning);
    const columns = columnsNamedBy(meanings);
    if (!columns) return [];
    const column = meanings.findIndex(Boolean);
    if (!isPlainlyHeader(cells) && !standsAsHeader(rows, index, meanings[column], column)) return [];
    return [{ index, columns, strength: Object.keys(columns).length * 1000 + countFilled(cells) }];
  });
  return candidates.sort((a, b) => b.strength - a.strength)[0] ?? null;
}
