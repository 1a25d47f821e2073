import { planRefusal } from './courtPlan.js';
import { courtOf, fromSource, isInKnownPool, playersOf } from './state.js';

/** Whether each result's players had joined by then, without which the history cannot be replayed. */
export function historyIsPlayable({ roster, history }) {
  const known = new Set(roster.map(({ id }) => id));
  return history.every((entry) => {
    if (entry.player) return known.add(entry.player.id);
    return known.has(entry.playerAId) && known.has(entry.playerBId);
  });
}

/** Whether everything that a screen will look up is there. The history is vouched for by having been replayed. */
export function referencesAreValid(state) {
  const hasPlayers = (match) => playersOf(state, match, match.unknownPlayers).every(Boolean);
  const hasPool = (player) => player.removed || isInKnownPool(player, state.pools);
  return (
    planRefusal(state.plan) === null &&
    state.players.every(hasPool) &&
    state.live.every((match) => hasPlayers(match) && courtOf(state, match.courtId)) &&
    state.refused.every(hasPlayers)
  );
}

/** The state for a source that fits its schema, or null if it names something that is not there. */
export function soundStateOf(source) {
  if (!historyIsPlayable(source)) return null;
  const state = fromSource(source);
  return referencesAreValid(state) ? state : null;
}
