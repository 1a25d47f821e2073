import { REFUSALS } from '@scorer/core/session/refusals';
import { useStateBetweenTaps, useView } from '../../stores/session.store';
import { plural } from '../../text/format';
import { matchLine } from '../../text/labels';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** This tablet's matches that were rolled back, and its results that wait for the teacher. */
export function GuestAlerts({ navigation }) {
  const state = useStateBetweenTaps();
  const { deviceId, rolledBackMatches } = useView((view) => ({
    deviceId: view.deviceId,
    rolledBackMatches: view.rolledBackMatches,
  }));
  const waiting = state.refused.filter((result) => result.deviceId === deviceId);
  const [rolledBack, latest] = [rolledBackMatches.at(-1), waiting.at(-1)];
  return (
    <>
      {rolledBack && (
        <Banner
          tone="warning"
          title={REFUSALS[rolledBack.reason]}
          detail={`${matchLine(state, rolledBack.match, rolledBack.players)} is kept on this tablet.`}
        >
          <Button label="Open" onPress={() => navigation.navigate('Scoring', { matchId: rolledBack.match.id })} />
        </Banner>
      )}
      {latest && (
        <Banner
          title={`${plural(waiting.length, 'result')} for the teacher to check`}
          detail={`${matchLine(state, latest)}: ${REFUSALS[latest.reason]}`}
        />
      )}
    </>
  );
}
