import { TEACHER, courtOf, liveMatchOf } from '@scorer/core/session/state';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { abandonMatch, moveMatch } from '../../stores/match.actions';
import { useSessionPart, useStateBetweenTaps, useView } from '../../stores/session.store';
import { handOverMatch } from '../../stores/teacher.actions';
import { matchLine, tabletName } from '../../text/labels';
import { MoveCourtDialog } from '../scoring/MoveCourtDialog';
import { Problem } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ChoiceGrid } from '../ui/ChoiceGrid';
import { Dialog } from '../ui/Dialog';

/** What the teacher can do about a match that another tablet is scoring. */
export function CourtControlDialog({ matchId, navigation, onClose }) {
  const state = useStateBetweenTaps();
  const match = useSessionPart((current) => liveMatchOf(current, matchId));
  const online = useView((view) => view.online);
  const [step, setStep] = useState('menu');
  const { run, problem } = useAction();
  if (!match) return <Dialog title="That match has ended" closeLabel="Done" onClose={onClose} />;

  function handTo(deviceId) {
    function onHandedOver() {
      onClose();
      if (deviceId === TEACHER) navigation.navigate('Scoring', { matchId });
    }
    run(() => handOverMatch(matchId, deviceId), onHandedOver);
  }

  if (step === 'move') return <MoveCourtDialog onChoose={(courtId) => moveMatch(matchId, courtId)} onClose={onClose} />;
  if (step === 'free') {
    const confirm = { label: 'Free the court', kind: 'danger', run: () => abandonMatch(matchId) };
    const message = `${matchLine(state, match)} ends without a result. If its tablet sends one later, it is listed for you.`;
    return <Dialog title="Free the court?" message={message} confirm={confirm} onClose={onClose} />;
  }

  const others = online.filter((id) => id !== match.deviceId).map((id) => ({ id, title: tabletName(state, id) }));
  const scorer = `${tabletName(state, match.deviceId)}${online.includes(match.deviceId) ? '' : ', which is offline'}`;
  return (
    <Dialog
      title={`Court ${courtOf(state, match.courtId).number}`}
      message={`${matchLine(state, match)}. Scored on ${scorer}.`}
      onClose={onClose}
    >
      {step === 'hand' ? (
        <ChoiceGrid inDialog choices={others} onChoose={handTo} />
      ) : (
        <>
          <Button kind="primary" label="Take over" onPress={() => handTo(TEACHER)} />
          <Button label="Hand to another tablet" disabled={others.length === 0} onPress={() => setStep('hand')} />
          <Button label="Move court" onPress={() => setStep('move')} />
          <Button kind="danger" label="Free the court" onPress={() => setStep('free')} />
        </>
      )}
      <Problem message={problem} />
    </Dialog>
  );
}
