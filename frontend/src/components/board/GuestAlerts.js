import { REFUSALS } from '@scorer/core/session/refusals';
import { useAction } from '../../hooks/useAction';
import { restartMatch } from '../../stores/match.actions';
import { useStateBetweenTaps, useView } from '../../stores/session.store';
import { stoppedMatchFacts } from '../../stores/stoppedMatch';
import { plural } from '../../text/format';
import { matchLine } from '../../text/labels';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** Each banner takes room from the ranking. Older matches show as these are dealt with. */
const STOPPED_SHOWN = 2;

function StoppedMatch({ kept, navigation }) {
  const state = useStateBetweenTaps();
  const { title, detail, step } = useView((view) => stoppedMatchFacts(view, kept));
  const { run, problem } = useAction();
  const open = () => navigation.navigate('Scoring', { matchId: kept.match.id });
  const canResume = step === 'resume';
  return (
    <Banner
      tone={canResume ? 'success' : 'warning'}
      title={(canResume && problem) || title}
      detail={`${detail} ${matchLine(state, kept.match, kept.players)} is kept on this tablet.`}
    >
      <Button label="Open" onPress={open} />
      {canResume && <Button kind="primary" label="Resume" onPress={() => run(() => restartMatch(kept.match), open)} />}
    </Banner>
  );
}

/** This tablet's matches that have stopped, and its results that wait for the teacher. */
export function GuestAlerts({ navigation }) {
  const state = useStateBetweenTaps();
  const deviceId = useView((view) => view.deviceId);
  const stopped = useView((view) => view.rolledBackMatches.slice(-STOPPED_SHOWN));
  const waiting = state.refused.filter((result) => result.deviceId === deviceId);
  const latest = waiting.at(-1);
  return (
    <>
      {stopped.map((kept) => (
        <StoppedMatch key={kept.match.id} kept={kept} navigation={navigation} />
      ))}
      {latest && (
        <Banner
          title={`${plural(waiting.length, 'result')} for the teacher to check`}
          detail={`${matchLine(state, latest)}. When it was sent: ${REFUSALS[latest.reason]}`}
        />
      )}
    </>
  );
}
