import { Dialog } from '../components/ui/Dialog';
import { goToSession } from '../navigation/moves';
import { openSaveFile } from '../stores/opening.actions';
import { done } from '../stores/outcome';

/** Goes to the session whose place is an outcome's value, if it has one. */
export const enterSession = ({ value: place }) => place && goToSession(place);

/**
 * Returns an action that opens what `fetchSaved()` gives, for `enterSession`. Its value is null if there was nothing,
 * or if the teacher is being asked through `open` (see useDialog).
 */
export const useOpening = (open) => async (fetchSaved) => {
  const fetched = await fetchSaved();
  const saved = fetched.value;
  const outcome = saved ? await openSaveFile(saved) : fetched;
  if (outcome.refusal !== 'damagedHere') return outcome;
  const replace = () => openSaveFile(saved, { replaceDamaged: true });
  open(Dialog, {
    title: `Replace ${saved.state.session.name}?`,
    message: 'This tablet holds a damaged copy of this session, which cannot be opened. This one will replace it.',
    confirm: { label: 'Replace it', kind: 'danger', run: replace, onAccepted: enterSession },
  });
  return done();
};
