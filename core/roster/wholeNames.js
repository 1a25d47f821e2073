const inCapitals = (word) => word === word.toUpperCase() && word !== word.toLowerCase();

/** `[last, first]` for "LAST First" or "First LAST", else null. */
function splitByCapitals(text) {
  const words = text.split(' ');
  const leading = inCapitals(words[0]);
  const turn = words.findIndex((word) => inCapitals(word) !== leading);
  if (turn < 0) return null;
  const halves = [words.slice(0, turn).join(' '), words.slice(turn).join(' ')];
  const [last, first] = leading ? halves : halves.reverse();
  return last.replace(/\./g, '').length > 1 && last === last.toUpperCase() ? [last, first] : null;
}

function splitByComma(text) {
  const comma = text.indexOf(',');
  return comma < 0 ? null : [text.slice(0, comma).trim(), text.slice(comma + 1).trim()];
}

const mostly = (values, test) => values.filter(test).length * 2 > values.filter(Boolean).length;

export const holdsWholeNames = (values) => mostly(values, (text) => splitByComma(text) ?? splitByCapitals(text));

/**
 * How to split this column's values into `[last, first]`. Capitals count only where most of the column uses them,
 * so a team called "FC Otters" stays whole.
 */
export function nameSplitterFor(values) {
  const byCapitals = mostly(values, splitByCapitals) ? splitByCapitals : () => null;
  return (text) => splitByComma(text) ?? byCapitals(text) ?? [text, ''];
}
