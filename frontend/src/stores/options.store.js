import { tidyText } from '@scorer/core/rules/names';
import { OPTION_RANGES } from '@scorer/core/rules/options';
import { create } from 'zustand';
import { readNumber } from '../text/numbers';
import { FIELDS_INVALID, done, isRefused } from './outcome';
import { currentState } from './session.store';
import { actAsTeacher } from './teacher.actions';

const FIRST_CHALLENGER_CAP = 5;

/** What is typed in the Options tab, by option. It may not be valid, or not applied yet. */
export const useOptionDrafts = create(() => ({}));

export const clearDrafts = () => useOptionDrafts.setState({}, true);

/** `{value}` or `{error}` for what was typed in one field. */
export function readDraft(name, text, { format }) {
  if (name === 'name') return tidyText(text) ? { value: tidyText(text) } : { error: 'Enter a name' };
  if (name === 'matchCap' && format === 'normal' && text.trim() === '') return { value: null };
  return readNumber(text, OPTION_RANGES[name]);
}

const readDrafts = () =>
  Object.entries(useOptionDrafts.getState()).map(([name, text]) => [
    name,
    readDraft(name, text, currentState().session),
  ]);

export const draftsAreValid = () => readDrafts().every(([, { error }]) => !error);

export function applyDrafts() {
  const outcome = actAsTeacher(
    'settingsChanged',
    Object.fromEntries(readDrafts().map(([name, { value }]) => [name, value])),
  );
  if (!isRefused(outcome)) clearDrafts();
  return outcome;
}

/** Before the start, a valid value applies as it is typed. After it, half-typed values would reach live matches. */
export function typeOption(name, text) {
  const { session } = currentState();
  const { value, error } = readDraft(name, text, session);
  useOptionDrafts.setState({ [name]: text });
  if (error) return FIELDS_INVALID;
  return session.status === 'setup' ? actAsTeacher('settingsChanged', { [name]: value }) : done();
}

export const chooseMode = (mode) => actAsTeacher('settingsChanged', { mode });

export function chooseFormat(format) {
  const matchCap = currentState().session.matchCap ?? (format === 'challenger' ? FIRST_CHALLENGER_CAP : null);
  const outcome = actAsTeacher('settingsChanged', { format, matchCap });
  if (!isRefused(outcome)) useOptionDrafts.setState({ matchCap: String(matchCap ?? '') });
  return outcome;
}
