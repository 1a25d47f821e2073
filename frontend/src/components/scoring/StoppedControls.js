import { useAction } from '../../hooks/useAction';
import { abandonMatch, restartMatch, submitResult } from '../../stores/match.actions';
import { currentState } from '../../stores/session.store';
import { matchLine } from '../../text/labels';
import { Banner, Problem } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Row, Stack } from '../ui/Stack';
import { buttonsFor, matchCommands } from './matchCommands';
import { MoveCourtDialog } from './MoveCourtDialog';
import { PaneDialog } from './PaneDialog';
import { useOwnMatch } from './useOwnMatch';

/** Why a match has stopped, and its next step as the one main button. `leave` is a further command, or none. */
export function StoppedControls({ matchId, players, stopped, large, leave, open }) {
  const { title, detail, step, canSend, canEnd } = stopped;
  const match = useOwnMatch(matchId);
  const { run, problem } = useAction();
  const line = matchLine(currentState(), match, players);
  const discard = {
    title: 'Discard this score?',
    message: `${line} is forgotten on this tablet. Nobody wins or loses points by it.`,
    closeLabel: 'Keep it',
    confirm: { label: 'Discard the score', kind: 'danger', run: () => abandonMatch(matchId) },
  };
  const send = {
    title: 'Send this score to the teacher?',
    message: `The teacher decides whether ${line} counts.`,
    confirm: { label: 'Send the score', run: () => submitResult(matchId) },
  };
  const onChoose = (courtId) => restartMatch(match, courtId);
  const steps = {
    resume: { label: 'Resume', onPress: () => run(() => restartMatch(match)) },
    wait: { label: 'Resume', disabled: true },
    move: { label: 'Move court', onPress: () => open(MoveCourtDialog, { onChoose }) },
    send: { label: 'Send to the teacher', onPress: () => open(PaneDialog, send) },
    discard: { label: 'Discard', onPress: () => open(PaneDialog, discard) },
  };
  const others = [
    step !== 'discard' && { ...steps.discard, kind: 'danger' },
    leave,
    step === 'discard' && canSend && steps.send,
    canEnd && { ...matchCommands({ matchId, players, open }).end, kind: 'secondary' },
  ];
  return (
    <Stack gap={0.6}>
      <Banner tone={step === 'resume' ? 'success' : 'warning'} title={title} detail={detail} />
      <Problem message={step === 'resume' && problem} />
      <Row wrap gap={0.6} align="stretch">
        {buttonsFor(others)}
        <Button grow large={large} kind="primary" testID="next-step" {...steps[step]} />
      </Row>
    </Stack>
  );
}
