import { byName, fullName } from '@scorer/core/rules/names';
import { useAction } from '../../hooks/useAction';
import { restorePlayer } from '../../stores/roster.actions';
import { useStateBetweenTaps } from '../../stores/session.store';
import { plural } from '../../text/format';
import { Problem } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ListCard } from '../ui/ListCard';

/** `onDone` gets a notice (see RosterNotice.js). */
export function DeletedPlayersDialog({ onDone, onClose }) {
  const { players } = useStateBetweenTaps();
  const { run, problem } = useAction();
  const deleted = players.filter(({ removed }) => removed).sort(byName);
  function bringBack(player) {
    run(
      () => restorePlayer(player),
      () => {
        onClose();
        onDone({ kind: 'restored', player });
      },
    );
  }
  return (
    <Dialog
      title="Deleted players"
      message="A player comes back with their points."
      closeLabel="Close"
      onClose={onClose}
    >
      <Problem message={problem} />
      {deleted.map((player) => (
        <ListCard key={player.id} title={fullName(player)} detail={plural(player.points, 'point')}>
          <Button label="Bring back" aria-label={`Bring back ${fullName(player)}`} onPress={() => bringBack(player)} />
        </ListCard>
      ))}
    </Dialog>
  );
}
