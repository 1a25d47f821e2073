// What New Match offers at each step. The checks are the ones that the host makes.
import { busyRefusal, capRefusal, matchesLeft, pairRefusal } from '@scorer/core/rules/eligibility';
import { fullName } from '@scorer/core/rules/names';
import { REFUSALS } from '@scorer/core/session/refusals';
import { courtOf, playersByName } from '@scorer/core/session/state';
import { dotted, plural } from '../../text/format';
import { poolLabelOf } from '../../text/labels';

export const courtChoices = ({ courts }) =>
  [...courts]
    .sort((a, b) => a.number - b.number)
    .map(({ id, number, occupiedByMatchId }) => ({
      id,
      title: `Court ${number}`,
      detail: occupiedByMatchId ? 'In use' : 'Free',
      disabled: Boolean(occupiedByMatchId),
      testID: `pick-court-${number}`,
    }));

export function challengesNote(player, session) {
  return session.format === 'challenger' && `${plural(matchesLeft(player, session), 'challenge')} left`;
}

function playerChoice(state, player, side) {
  const { session, pools } = state;
  const busy = busyRefusal(player) && `On court ${courtOf(state, player.currentCourtId).number}`;
  const blocked = busy ?? REFUSALS[capRefusal(player, side, session)];
  const pool = side === 'A' && pools.length > 0 && poolLabelOf(pools, player.poolId);
  const detail =
    blocked ??
    dotted(pool, `Rank ${player.rank}`, side === 'A' ? challengesNote(player, session) : `${player.points} points`);
  return { id: player.id, title: fullName(player), detail, disabled: Boolean(blocked), testID: 'pick-player' };
}

// Players are listed by name, so that nobody moves under a finger when a result comes in.
export const firstPlayerChoices = (state) => playersByName(state).map((player) => playerChoice(state, player, 'A'));

export const opponentChoices = (state, first) =>
  playersByName(state)
    .filter((player) => !pairRefusal(first, player))
    .map((player) => playerChoice(state, player, 'B'));

export const playerTitles = ({ format }) =>
  format === 'challenger' ? ['Who is challenging?', 'Challenge a player'] : ['Choose player 1', 'Choose the opponent'];
