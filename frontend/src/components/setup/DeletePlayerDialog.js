import { fullName } from '@scorer/core/rules/names';
import { playerOf } from '@scorer/core/session/state';
import { useAction } from '../../hooks/useAction';
import { changePlayer, setAbsent } from '../../stores/roster.actions';
import { useStateBetweenTaps } from '../../stores/session.store';
import { plural } from '../../text/format';
import { Banner, Problem } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

const consequences = ({ points }) =>
  `They leave the ranking, with their ${plural(points, 'point')}. Their results stay, and nobody else’s points change. ` +
  'You can bring them back with their points at any time, under Deleted players.';

/** `onDone` gets a notice (see RosterNotice.js). */
export function DeletePlayerDialog({ player: chosen, onDone, onClose }) {
  const state = useStateBetweenTaps();
  const { run, problem } = useAction();
  // Before the start, a deleted player leaves the state altogether.
  const player = playerOf(state, chosen.id) ?? chosen;
  const started = state.session.status !== 'setup';
  const confirm = {
    label: 'Delete player',
    kind: 'danger',
    run: () => changePlayer(player.id, { removed: true }),
    onAccepted: () => onDone({ kind: 'deleted', player }),
  };
  function onAbsent() {
    onClose();
    onDone({ kind: 'absent', player });
  }
  return (
    <Dialog
      title={`Delete ${fullName(player)}?`}
      message={started && consequences(player)}
      confirm={confirm}
      onClose={onClose}
    >
      {started && !player.isAbsent && (
        <Banner title="Only away for this lesson?" detail="An absent player keeps their rank and cannot be chosen.">
          <Button grow label="Mark absent instead" onPress={() => run(() => setAbsent(player.id, true), onAbsent)} />
        </Banner>
      )}
      <Problem message={problem} />
    </Dialog>
  );
}
