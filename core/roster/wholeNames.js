import { foldText } from '../rules/names.js';
import { mostly, wordList } from './cells.js';

/** Words that begin a surname, such as the Dutch tussenvoegsel. */
const PREFIXES = new Set(
  wordList(`van de den der het 't ten ter te in op aan uit bij onder over voor vd v.d. v/d vande vanden vander
    von vom zu zur da das do dos di del della du des le la los las el al bin af av`),
);

export const isSurnamePrefix = (text) => text.split(' ').every((word) => PREFIXES.has(foldText(word)));

const isSmallPrefix = (word) => word === word.toLowerCase() && isSurnamePrefix(word);
const inCapitals = (word) => word === word.toUpperCase() && word !== word.toLowerCase();
const cut = (words, at) => [words.slice(0, at).join(' '), words.slice(at).join(' ')];

// Each way to split a name gives `[last, first]`, or null if the name is not written that way.

/** "LAST First" or "First LAST". */
function splitByCapitals(text) {
  const words = text.split(' ');
  const isOfSurname = (word) => inCapitals(word) || isSmallPrefix(word);
  const leading = isOfSurname(words[0]);
  const turn = words.findIndex((word) => isOfSurname(word) !== leading);
  if (turn < 0) return null;
  const [last, first] = leading ? cut(words, turn) : cut(words, turn).reverse();
  return /\p{Lu}{2}/u.test(last) && last.split(' ').every(isOfSurname) ? [last, first] : null;
}

function splitByComma(text) {
  const comma = text.search(/[,;]/);
  return comma < 0 ? null : [text.slice(0, comma).trim(), text.slice(comma + 1).trim()];
}

function splitFirstLast(text) {
  const words = text.split(' ');
  const prefix = words.findIndex((word, index) => index > 0 && isSurnamePrefix(word));
  const lastWord = words.length - (words.length > 1 && /\(\S*\)$/.test(text) ? 2 : 1);
  return cut(words, prefix > 0 ? prefix : lastWord).reverse();
}

function splitLastFirst(text) {
  const words = text.split(' ');
  const stem = words.findIndex((word) => !isSurnamePrefix(word));
  return cut(words, Math.max(1, Math.min(stem + 1, words.length - 1)));
}

export const holdsWholeNames = (values) => mostly(values, (text) => splitByComma(text) ?? splitByCapitals(text));

/**
 * Each whole name of a column as `[last, first]`. Capitals count only where most of the column uses them, so a team
 * called "FC Otters" stays whole. `order` is for names that show none: 'firstLast', 'lastFirst', or null to keep them whole.
 */
export function splitWholeNames(values, order) {
  const byCapitals = mostly(values, splitByCapitals) ? splitByCapitals : () => null;
  const byOrder = { firstLast: splitFirstLast, lastFirst: splitLastFirst }[order] ?? ((text) => [text, '']);
  return values.map((text) => splitByComma(text) ?? byCapitals(text) ?? byOrder(text));
}

/** "Dijk, Pim van" is Pim van Dijk. */
export function withPrefixOnSurname([last, first]) {
  const words = first.split(' ');
  let end = words.length;
  while (end > 1 && isSmallPrefix(words[end - 1])) end -= 1;
  const [given, prefix] = cut(words, end);
  return last && prefix ? [`${prefix} ${last}`, given] : [last, first];
}
