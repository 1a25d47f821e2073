import { createLadder } from '../rules/ladder.js';
import { pointsChange } from '../rules/points.js';
import { newcomer } from './replay.js';
import { playerOf } from './state.js';

/** `{deltaA, deltaB}` if a match with a winner ended now, at its present score. An unknown player is a newcomer. */
export function previewResult(state, match, players = []) {
  const newcomers = players.filter(({ id }) => !playerOf(state, id)).map(newcomer);
  const ladder = createLadder([...state.players, ...newcomers]);
  const rankOf = (id) => ladder.rankOf(ladder.get(id));
  return pointsChange(match, rankOf(match.playerAId), rankOf(match.playerBId));
}
