import { useAction } from '../../hooks/useAction';
import { beginMatch } from '../../stores/match.actions';
import { explain } from '../../stores/outcome';
import { unforeseenProblem, useStartRefusal } from '../../stores/results.actions';
import { Problem } from '../ui/Banner';
import { Button } from '../ui/Button';
import { PlayerCards } from './Bets';

/** The last step of New Match: both players, their bonuses if the mode has them, and Start match. */
export function MatchSummary({ session, courtId, players, bets, started, onStarted }) {
  const { run, outcome } = useAction();
  const choices = { courtId, playerAId: players[0].id, playerBId: players[1].id, ...bets.choicesOf(players) };
  const refusal = useStartRefusal(choices);
  // A contract's error stands beside its field.
  const obstacle = started || refusal === 'contractMissing' ? null : refusal;

  function start() {
    if (!bets.check(players)) return;
    run(
      () => beginMatch(choices),
      ({ value: matchId }) => onStarted(matchId),
    );
  }

  return (
    <>
      <PlayerCards session={session} players={players} bets={bets} />
      <Problem message={explain(obstacle) ?? unforeseenProblem(outcome)} />
      <Button kind="primary" large label="Start match" disabled={started || Boolean(obstacle)} onPress={start} />
    </>
  );
}
