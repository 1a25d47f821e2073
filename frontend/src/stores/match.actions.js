import { liveMatchOf } from '@scorer/core/session/state';
import { addPoints, startMatch, submitMatch } from '@scorer/core/sync/tablet';
import { setTrail, trailOf } from './memory.store';
import { currentTablet, explain } from './session.store';

/** A match that this tablet is scoring, or was until the host rolled it back: `{match, reason}`. Else undefined. */
export function ownMatch({ state, deviceId, stranded = [] }, matchId) {
  const match = liveMatchOf(state, matchId);
  return match?.deviceId === deviceId ? { match, reason: null } : stranded.find((entry) => entry.match.id === matchId);
}

export function beginMatch(choices) {
  const { matchId, refusal } = startMatch(currentTablet(), choices);
  return { matchId, problem: explain(refusal) };
}

export function scorePoint(matchId, side) {
  if (!addPoints(currentTablet(), matchId, side, 1)) setTrail(matchId, trailOf(matchId) + side);
}

export function undoPoint(matchId) {
  const trail = trailOf(matchId);
  if (trail && !addPoints(currentTablet(), matchId, trail.at(-1), -1)) setTrail(matchId, trail.slice(0, -1));
}

/** The match is read at the moment of the press, so a second press finds nothing to submit. */
export function submitResult(matchId) {
  const own = ownMatch(currentTablet().getView(), matchId);
  return own ? explain(submitMatch(currentTablet(), own.match)) : null;
}

/** A pause stops guests from starting matches, and the teacher's tablet works on. */
export function mayStartMatch({ role, state, connection }) {
  const { status } = state.session;
  return role === 'host' ? status !== 'closed' && connection !== 'superseded' : status === 'live';
}
