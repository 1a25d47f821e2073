import { Buffer } from 'buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import { InputError } from '../inputError.js';
import { LIMITS } from '../limits.js';

/** What teachers pick by mistake, by how the file starts. */
const OTHER_KINDS = [
  [/^(504b0304|d0cf11e0)/, 'a workbook or an office document'],
  [/^25504446/, 'a PDF'],
  [/^(89504e47|ffd8ff|47494638|52494646|.{8}66747970)/, 'a picture'],
  [/^7b5c727466/, 'a formatted text document'],
];

const notCsv = (kind) => new InputError(`This file is ${kind}. Save the class list as CSV, then import that file.`);

export function checkClassListSize(bytes) {
  if (bytes > LIMITS.classListBytes) throw new InputError('This file is over 1 MB. Save only the class list, as CSV.');
}

/** The text of a class list's bytes. Throws an InputError for anything that is not text. */
export function classListText(bytes) {
  checkClassListSize(bytes.length);
  const buffer = Buffer.from(bytes);
  const other = OTHER_KINDS.find(([start]) => start.test(buffer.toString('hex', 0, 8)));
  if (other) throw notCsv(other[1]);
  const encoding = chardet.detect(buffer);
  if (!iconv.encodingExists(encoding)) throw notCsv('not plain text');
  const text = iconv.decode(buffer, encoding);
  if (text.includes('\0')) throw notCsv('not plain text');
  if (/^\s*<(!doctype|html|table|\?xml)/i.test(text)) throw notCsv('a web page or an XML workbook');
  return text;
}
