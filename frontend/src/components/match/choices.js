// What New Match and Enter a result offer at each step. The checks are the ones that the host makes.
import { absenceRefusal, busyRefusal, capRefusal, matchesLeft, pairRefusal } from '@scorer/core/rules/eligibility';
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

/** What a player has left of the cap, or null where no cap applies: to a challenged player, none does. */
export function leftNote(player, side, session) {
  const left = matchesLeft(player, session);
  if (left === null) return null;
  if (session.format === 'challenger') return side === 'A' ? `${plural(left, 'challenge')} left` : null;
  return `${left} ${left === 1 ? 'match' : 'matches'} left`;
}

/** A choice has the same lines whatever its state, so that a result never changes its height. */
function playerChoice(state, player, side, isPlayed) {
  const { session, pools } = state;
  const busy = !isPlayed && busyRefusal(player) ? `On court ${courtOf(state, player.currentCourtId).number}` : null;
  const blocked = busy ?? REFUSALS[absenceRefusal(player) ?? capRefusal(player, side, session)];
  const pool = side === 'A' && pools.length > 0 && poolLabelOf(pools, player.poolId);
  return {
    id: player.id,
    title: fullName(player),
    detail: dotted(`Rank ${player.rank}`, pool || `${player.points} points`),
    note: blocked ?? leftNote(player, side, session) ?? `${player.matchesPlayed} played`,
    disabled: Boolean(blocked),
    testID: 'pick-player',
  };
}

/** With `isPlayed`, the match is already over, so a player who is on a court now can be chosen. */
export const firstPlayerChoices = (state, { isPlayed } = {}) =>
  playersByName(state).map((player) => playerChoice(state, player, 'A', isPlayed));

export const opponentChoices = (state, first, { isPlayed } = {}) =>
  playersByName(state)
    .filter((player) => !pairRefusal(first, player))
    .map((player) => playerChoice(state, player, 'B', isPlayed));

export const playerTitles = ({ format }) =>
  format === 'challenger' ? ['Who is challenging?', 'Challenge a player'] : ['Choose player 1', 'Choose the opponent'];
