// What every state must satisfy, written out here so that no test asks the product to vouch for itself.
import assert from 'node:assert/strict';

const distinct = (values) => new Set(values).size === values.length;

/** Throws unless the state is sound. With `lastEntries`, only that much of the history is looked at. */
export function expectSound(state, { lastEntries = Infinity } = {}) {
  const { live, refused, plan, pools, players } = state;
  const history = state.history.slice(-lastEntries);
  const results = history.filter((entry) => !entry.player);
  const playerIds = new Set(players.map(({ id }) => id));
  const isNamed = (match, id) => playerIds.has(id) || match.unknownPlayers?.some((player) => player.id === id);
  const times = history.map((entry) => entry.at ?? entry.endedAt);

  for (const match of [...live, ...results, ...refused]) {
    assert(isNamed(match, match.playerAId) && isNamed(match, match.playerBId), 'a match has a player with no name');
    assert([match.scoreA, match.scoreB].every(Number.isInteger), 'a match has no score');
  }
  for (const { removed, poolId, points } of players) {
    assert(removed || poolId === null || pools.some(({ id }) => id === poolId), 'a player is in no pool');
    assert(Number.isInteger(points), 'a player has no points');
  }
  assert(
    live.every(({ courtId }) => plan.some(({ id }) => id === courtId)),
    'a match is on no court',
  );
  assert(distinct(plan.map(({ number }) => number)), 'two courts share a number');
  assert(distinct(live.map((match) => match.courtId)), 'two matches share a court');
  assert(distinct(live.flatMap((match) => [match.playerAId, match.playerBId])), 'a player is in two matches');
  assert(distinct([...live, ...results].map(({ id }) => id)), 'a match is there twice');
  assert(
    times.every((time, index) => index === 0 || times[index - 1] <= time),
    'the history is out of order',
  );
}
