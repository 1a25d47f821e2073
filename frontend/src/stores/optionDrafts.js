// What is typed for the options, in Setup or for the next lesson.
import { tidyText } from '@scorer/core/rules/names';
import { OPTION_RANGES } from '@scorer/core/rules/options';
import { readNumber } from '../text/numbers';

const SUGGESTED_CHALLENGES = 5;

/** `{value}` or `{error}` for what was typed in one field. */
export function readDraft(name, text, { format }) {
  if (name === 'name') return tidyText(text) ? { value: tidyText(text) } : { error: 'Enter a name' };
  if (name === 'matchCap' && format === 'normal' && text.trim() === '') return { value: null };
  return readNumber(text, OPTION_RANGES[name]);
}

/** Challenger needs a cap, so one is suggested. It leaves with that format, unless it is known as the teacher's own. */
export function capFor(format, cap, isOwnCap) {
  if (format === 'challenger') return cap ?? SUGGESTED_CHALLENGES;
  return cap === SUGGESTED_CHALLENGES && !isOwnCap ? null : cap;
}
