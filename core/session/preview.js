import { createLadder } from '../rules/ladder.js';
import { pointsChange } from '../rules/points.js';

/** `{deltaA, deltaB}` if a match with a winner ended now, at its present score. */
export function previewResult(state, match) {
  const ladder = createLadder(state.players);
  const rankOf = (id) => ladder.rankOf(ladder.get(id));
  return pointsChange(match, rankOf(match.playerAId), rankOf(match.playerBId));
}
