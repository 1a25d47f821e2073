import { useAction } from '../../hooks/useAction';
import { useStateBetweenTaps } from '../../stores/session.store';
import { courtChoices } from '../match/choices';
import { Problem } from '../ui/Banner';
import { ChoiceGrid } from '../ui/ChoiceGrid';
import { PaneDialog } from './PaneDialog';

/** `onChoose(courtId)` is an action. */
export function MoveCourtDialog({ onChoose, onClose }) {
  const free = courtChoices(useStateBetweenTaps()).filter(({ disabled }) => !disabled);
  const { run, problem } = useAction();
  const choose = (courtId) => run(() => onChoose(courtId), onClose);
  return (
    <PaneDialog
      title="Move to a free court"
      message={free.length === 0 && 'Every court is in use. One appears here as soon as it is free.'}
      onClose={onClose}
    >
      <ChoiceGrid inDialog choices={free} onChoose={choose} />
      <Problem message={problem} />
    </PaneDialog>
  );
}
