import { ClassChangeDialog } from '../components/home/ClassChangeDialog';
import { Dialog } from '../components/ui/Dialog';
import { goToSession } from '../navigation/moves';
import { classWithTablets } from '../stores/classChange.actions';
import { hostPlace } from '../stores/library.store';
import { openSaveFile } from '../stores/opening.actions';
import { done } from '../stores/outcome';

function show({ value: place }) {
  if (place) goToSession(place);
}

/**
 * The ways into a session. They ask first, through `open` (see useDialog), where that would stop another class.
 *   enter(prepare, place)  `prepare` is an action whose value is the session's place; `place` is given if it is known
 *   enterSaved(fetch)      `fetch` is an action whose value is what a save file holds, or null
 * Both are actions.
 */
export function useEntering(open) {
  async function enter(prepare, place) {
    const shared = place?.role === 'guest' ? null : classWithTablets();
    if (shared && shared.place.sessionId !== place?.sessionId) {
      open(ClassChangeDialog, { shared, prepare, onPrepared: show });
      return done();
    }
    const outcome = await prepare();
    show(outcome);
    return outcome;
  }

  async function openOrAsk(saved) {
    const outcome = await openSaveFile(saved);
    if (outcome.refusal !== 'damagedHere') return outcome;
    const replace = () => enter(() => openSaveFile(saved, { replaceDamaged: true }), hostPlace(saved));
    open(Dialog, {
      title: `Replace ${saved.state.session.name}?`,
      message: 'This tablet holds a damaged copy of this session, which cannot be opened. This one will replace it.',
      confirm: { label: 'Replace it', kind: 'danger', run: replace },
    });
    return done();
  }

  async function enterSaved(fetchSaved) {
    const fetched = await fetchSaved();
    return fetched.value ? enter(() => openOrAsk(fetched.value), hostPlace(fetched.value)) : fetched;
  }

  return { enter, enterSaved };
}
