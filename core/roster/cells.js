// What a cell, or a column of them, looks like.
import { foldText } from '../rules/names.js';

export const DATE = /\d{1,4}[./-] ?\d{1,2}[./-] ?\d{1,4}/;
export const EMAIL = /[^\s@<(]+@[^\s@]+\.[^\s@>)]+/;
const SPELLED_DATE = /\d\D+\d{4}$|^\d+[ /-]\p{L}+\.?[ /-]\d+$/u;
const ID = /^([a-z]{0,2}|[A-Z]*)[-_/ ]?\d{3}|\S\d{4}/;
const PHONE = /\d \d/;

/** A list of words from text that has spaces between them, without case or accents. */
export const wordList = (text) => foldText(text).trim().split(/\s+/);

/** The words and numbers in a cell, without case, accents or punctuation. */
export const wordsOf = (cell) => foldText(cell).match(/[\p{L}\p{N}]+/gu) ?? [];

export const countFilled = (cells) => cells.filter(Boolean).length;

export const columnOf = (rows, index) => rows.map(({ cells }) => cells[index] ?? '');

/** Whether more than half of the filled cells pass the test. */
export const mostly = (cells, test) => cells.filter((cell) => cell && test(cell)).length * 2 > countFilled(cells);

/** Whether each value comes twice on average, as pools and classes do. */
export const repeats = (cells) =>
  countFilled(cells) > 0 && new Set(cells.filter(Boolean)).size * 2 <= countFilled(cells);

export const hasDigit = (cell) => /\d/.test(cell);

export const hasSeveralWords = (cell) => /\p{L}[.,]? \p{L}/u.test(cell);

/** A date, an e-mail address, an id or a phone number. */
export const isData = (cell) => [DATE, SPELLED_DATE, EMAIL, ID, PHONE].some((pattern) => pattern.test(cell));

/** "A", "2" or "8b". */
export const isShortCode = (cell) => /^([a-zа-я]|\d{1,2}[a-z]?|[a-z]\d)$/i.test(cell);

/** "Pool A" or "Gruppe 2". */
export const isPoolLabel = (cell) => /^(pool|poule|groupe?|gruppe|grupo|groep|girone|группа) \S{1,2}$/i.test(cell);

const SEXES = new Set(
  wordList(`
    male female boy girl männlich weiblich divers masculin féminin garçon fille masculino femenino feminino hombre mujer
    maschio femmina jongen meisje pojke flicka мужской женский`),
);

export const isSex = (cell) => SEXES.has(foldText(cell));

export const couldBeName = (cell) =>
  /\p{L}/u.test(cell) && ![isData, isShortCode, isPoolLabel, isSex].some((test) => test(cell));
