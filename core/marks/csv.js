import { unparse } from '../libraries/papaparse.js';

/** Without it, Excel reads UTF-8 as the computer's own code page. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
/** Papa Parse's own pattern misses a text of several lines. */
const FORMULA_START = /^[=+\-@\t\r]/;
/** A spreadsheet may split at any of these, whichever the file uses. */
const SEPARATORS = /[,;\t]/;

/**
 * Rows of texts, numbers and nulls as a file for a spreadsheet. A text that would be taken for a formula gets an
 * apostrophe in front, and a number never does.
 */
export function csvText(rows, delimiter = ',') {
  const quotes = (cell) => SEPARATORS.test(cell);
  const table = unparse(rows, { delimiter, newline: LINE_END, escapeFormulae: FORMULA_START, quotes });
  return BYTE_ORDER_MARK + table + LINE_END;
}
