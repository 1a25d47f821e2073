import { unparse } from '../libraries/papaparse.js';

/** Without it, Excel reads UTF-8 as the computer's own code page. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
/** Papa Parse's own pattern misses a text of several lines. */
const FORMULA_START = /^[=+\-@\t\r]/;
/** Some spreadsheets split at these as well as at commas. */
const OTHER_SEPARATORS = /[;\t]/;

/**
 * Rows of texts, numbers and nulls as a file for a spreadsheet. A text that would be taken for a formula gets an
 * apostrophe in front, and a number never does.
 */
export function csvText(rows) {
  const quotes = (cell) => OTHER_SEPARATORS.test(cell);
  return BYTE_ORDER_MARK + unparse(rows, { newline: LINE_END, escapeFormulae: FORMULA_START, quotes }) + LINE_END;
}
