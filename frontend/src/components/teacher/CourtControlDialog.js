import { TEACHER, courtOf, liveMatchOf } from '@scorer/core/session/state';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { noteFormerScorer } from '../../stores/handOvers.store';
import { abandonMatch, moveMatch } from '../../stores/match.actions';
import { useSessionPart, useStateBetweenTaps, useView } from '../../stores/session.store';
import { handOverMatch } from '../../stores/teacher.actions';
import { matchLine, tabletName } from '../../text/labels';
import { HandOverDialog } from '../scoring/HandOverDialog';
import { MoveCourtDialog } from '../scoring/MoveCourtDialog';
import { Problem } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

/** What the teacher can do about a match that another tablet is scoring. */
export function CourtControlDialog({ matchId, navigation, onClose }) {
  const state = useStateBetweenTaps();
  const match = useSessionPart((current) => liveMatchOf(current, matchId));
  const online = useView((view) => view.online);
  const [step, setStep] = useState('menu');
  const { run, problem } = useAction();
  if (!match) return <Dialog title="That match has ended" closeLabel="Done" onClose={onClose} />;

  function onTakenOver() {
    noteFormerScorer(matchId, match.deviceId);
    onClose();
    navigation.navigate('Scoring', { matchId });
  }

  if (step === 'hand') return <HandOverDialog matchId={matchId} onClose={onClose} />;
  if (step === 'move') return <MoveCourtDialog onChoose={(courtId) => moveMatch(matchId, courtId)} onClose={onClose} />;
  if (step === 'free') {
    const confirm = { label: 'Free the court', kind: 'danger', run: () => abandonMatch(matchId) };
    const message = `${matchLine(state, match)} ends without a result. If its tablet sends one later, it is listed for you.`;
    return <Dialog title="Free the court?" message={message} confirm={confirm} onClose={onClose} />;
  }

  const hasOthers = online.some((id) => id !== match.deviceId);
  const scorer = `${tabletName(state, match.deviceId)}${online.includes(match.deviceId) ? '' : ', which is offline'}`;
  return (
    <Dialog
      title={`Court ${courtOf(state, match.courtId).number}`}
      message={`${matchLine(state, match)}. Scored on ${scorer}.`}
      onClose={onClose}
    >
      <Button
        kind="primary"
        label="Take over"
        onPress={() => run(() => handOverMatch(matchId, TEACHER), onTakenOver)}
      />
      <Button label="Hand to another tablet" disabled={!hasOthers} onPress={() => setStep('hand')} />
      <Button label="Move court" onPress={() => setStep('move')} />
      <Button kind="danger" label="Free the court" onPress={() => setStep('free')} />
      <Problem message={problem} />
    </Dialog>
  );
}
