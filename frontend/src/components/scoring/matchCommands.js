// What can be done to a live match besides scoring it. Each command is the props of a Button.
import { HandOverDialog } from '../../navigation/teacherScreens';
import { abandonMatch, moveMatch } from '../../stores/match.actions';
import { Button } from '../ui/Button';
import { Confirmation } from './Confirmation';
import { MoveCourtDialog } from './MoveCourtDialog';
import { PaneDialog } from './PaneDialog';
import { SetScoreDialog } from './SetScoreDialog';

/** `open` shows a dialog over the match. */
export function matchCommands({ matchId, players, open }) {
  const abandon = {
    title: 'Abandon this match?',
    message: 'Its score is discarded, and nobody wins or loses points.',
    closeLabel: 'Keep playing',
    confirm: { label: 'Abandon match', kind: 'danger', run: () => abandonMatch(matchId) },
  };
  const onChoose = (courtId) => moveMatch(matchId, courtId);
  return {
    end: { label: 'End match', kind: 'primary', onPress: () => open(Confirmation, { matchId, players }) },
    setScore: { label: 'Set the score', onPress: () => open(SetScoreDialog, { matchId, players }) },
    move: { label: 'Move court', onPress: () => open(MoveCourtDialog, { onChoose }) },
    handOver: { label: 'Hand over', onPress: () => open(HandOverDialog, { matchId }) },
    abandon: { label: 'Abandon', kind: 'danger', onPress: () => open(PaneDialog, abandon) },
  };
}

/** A button for each command. One that does not apply is false. */
export const buttonsFor = (commands, props) =>
  commands.filter(Boolean).map((command) => <Button key={command.label} {...props} {...command} />);

/** The commands that there is no room for. */
export function MoreDialog({ title, commands, onClose }) {
  const closing = (command) => ({
    ...command,
    onPress() {
      onClose();
      command.onPress();
    },
  });
  return (
    <PaneDialog title={title} onClose={onClose}>
      {buttonsFor(commands.filter(Boolean).map(closing))}
    </PaneDialog>
  );
}
