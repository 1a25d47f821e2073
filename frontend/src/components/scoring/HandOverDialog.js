import { liveMatchOf } from '@scorer/core/session/state';
import { useAction } from '../../hooks/useAction';
import { useHandOvers } from '../../stores/handOvers.store';
import { useSessionPart, useStateBetweenTaps, useView } from '../../stores/session.store';
import { handOverMatch } from '../../stores/teacher.actions';
import { tabletName } from '../../text/labels';
import { Problem } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ChoiceGrid } from '../ui/ChoiceGrid';
import { PaneDialog } from './PaneDialog';

/** The teacher gives a match back to the tablet that had it, or to any other that is connected. */
export function HandOverDialog({ matchId, onClose }) {
  const state = useStateBetweenTaps();
  const scorer = useSessionPart((current) => liveMatchOf(current, matchId)?.deviceId);
  const tablets = useView((view) => view.online).filter((id) => id !== scorer);
  const former = useHandOvers(({ formerScorers }) => formerScorers[matchId]);
  const { run, problem } = useAction();
  const handTo = (deviceId) => run(() => handOverMatch(matchId, deviceId), onClose);
  const others = tablets.filter((id) => id !== former).map((id) => ({ id, title: tabletName(state, id) }));
  return (
    <PaneDialog
      title="Hand to another tablet"
      message={tablets.length > 0 ? 'It carries on from the present score.' : 'No other tablet is connected.'}
      onClose={onClose}
    >
      {tablets.includes(former) && (
        <Button kind="primary" label={`Hand back to ${tabletName(state, former)}`} onPress={() => handTo(former)} />
      )}
      <ChoiceGrid inDialog choices={others} onChoose={handTo} />
      <Problem message={problem} />
    </PaneDialog>
  );
}
