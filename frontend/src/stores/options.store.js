import { create } from 'zustand';
import { capFor, readDraft } from './optionDrafts';
import { done, isRefused } from './outcome';
import { currentSession, currentState } from './session.store';
import { actAsTeacher } from './teacher.actions';

const UNTOUCHED = { drafts: {}, isOwnCap: false };

/**
 * The Options tab's own state.
 *   drafts    by option, `{text, before}` for each field that is being typed in or is not valid, with the value that the
 *             option had until then
 *   isOwnCap  whether the cap is known to be one that the teacher typed
 */
export const useOptionForm = create(() => UNTOUCHED);

const readDrafts = () =>
  Object.entries(useOptionForm.getState().drafts).map(([name, { text }]) => ({
    name,
    ...readDraft(name, text, currentState().session),
  }));

export const draftsAreValid = () => readDrafts().every(({ error }) => !error);

/** Applies `changes`, whose fields then show the session's values again. */
function applyChanges(changes) {
  const outcome = actAsTeacher('settingsChanged', changes);
  const others = Object.entries(useOptionForm.getState().drafts).filter(([name]) => !(name in changes));
  if (!isRefused(outcome)) useOptionForm.setState({ drafts: Object.fromEntries(others) });
  return outcome;
}

/** For when typing has ended, however it ends. What is not valid stays in its field, with its error. */
export function applyValidDrafts() {
  const valid = currentSession() ? readDrafts().filter(({ error }) => !error) : [];
  return valid.length > 0 ? applyChanges(Object.fromEntries(valid.map(({ name, value }) => [name, value]))) : done();
}

export function leaveOptionForm() {
  applyValidDrafts();
  useOptionForm.setState(UNTOUCHED);
}

/**
 * After the start nothing applies yet, for the 1 of 15 would reach a match. Before it, the option follows the field, and
 * goes back to its old value while the field is not valid, so that the 6 of a refused 60 is not left behind.
 */
export function typeOption(name, text) {
  const { session } = currentState();
  const { drafts, isOwnCap } = useOptionForm.getState();
  const { before } = drafts[name] ?? { before: session[name] };
  const { value, error } = readDraft(name, text, session);
  useOptionForm.setState({
    drafts: { ...drafts, [name]: { text, before } },
    isOwnCap: name === 'matchCap' ? !error : isOwnCap,
  });
  return session.status === 'setup' ? actAsTeacher('settingsChanged', { [name]: error ? before : value }) : done();
}

export const chooseMode = (mode) => applyChanges({ mode });

export function chooseFormat(format) {
  const { format: old, matchCap } = currentState().session;
  if (old === 'normal') useOptionForm.setState({ isOwnCap: matchCap !== null });
  return applyChanges({ format, matchCap: capFor(format, matchCap, useOptionForm.getState().isOwnCap) });
}
