import { isReadOnly } from '@scorer/core/sync/connectionStates';
import { liveMatchOf } from '@scorer/core/session/state';
import { addPoints, startMatch, submitMatch } from '@scorer/core/sync/tablet';
import { LOCKED, isLocked } from './lock.store';
import { setTrail, trailOf } from './memory.store';
import { done, isRefused, outcomeOf, refusedAs } from './outcome';
import { act, currentTablet } from './session.store';

/** A match that this tablet is scoring, or was until the host rolled it back: `{match, players, reason}`. Else undefined. */
export function ownMatch({ state, deviceId, rolledBackMatches = [] }, matchId) {
  const match = liveMatchOf(state, matchId);
  return match?.deviceId === deviceId
    ? { match, reason: null }
    : rolledBackMatches.find((entry) => entry.match.id === matchId);
}

/** The value is the match's id. */
export const beginMatch = (choices) => outcomeOf(startMatch(currentTablet(), choices));

export function scorePoint(matchId, side) {
  const outcome = outcomeOf(addPoints(currentTablet(), matchId, side, 1));
  if (!isRefused(outcome)) setTrail(matchId, trailOf(matchId) + side);
  return outcome;
}

export function undoPoint(matchId) {
  const trail = trailOf(matchId);
  if (!trail) return done();
  const outcome = outcomeOf(addPoints(currentTablet(), matchId, trail.at(-1), -1));
  if (!isRefused(outcome)) setTrail(matchId, trail.slice(0, -1));
  return outcome;
}

/** The match is read at the moment of the press, so a second press finds nothing to submit. */
export function submitResult(matchId) {
  const own = ownMatch(currentTablet().getView(), matchId);
  return own ? outcomeOf(submitMatch(currentTablet(), own.match)) : refusedAs('matchEnded');
}

/** The teacher's tablet may act on any match, but in pupils' hands only on its own. */
function actOnMatch(type, payload) {
  const view = currentTablet().getView();
  const isAnothers = liveMatchOf(view.state, payload.matchId) && !ownMatch(view, payload.matchId);
  return isLocked() && isAnothers ? LOCKED : act(type, payload);
}

export const moveMatch = (matchId, courtId) => actOnMatch('matchMoved', { matchId, courtId });

export const abandonMatch = (matchId) => actOnMatch('matchAbandoned', { matchId });

/** Starts a match that the host no longer has again, at its score. */
export const restartMatch = (match, courtId) => act('matchStarted', { match: { ...match, courtId } });

/** A pause stops guests from starting matches, and the teacher's tablet works on. */
export function mayStartMatch({ role, state, connection }) {
  const { status } = state.session;
  return role === 'host' ? status !== 'closed' && !isReadOnly(connection) : status === 'live';
}
