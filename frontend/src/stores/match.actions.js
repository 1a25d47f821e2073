import { LIMITS } from '@scorer/core/limits';
import { isReadOnly } from '@scorer/core/sync/connectionStates';
import { liveMatchOf } from '@scorer/core/session/state';
import { startMatch, submitMatch } from '@scorer/core/sync/tablet';
import { markKnown } from './handOvers.store';
import { LOCKED, isLocked } from './lock.store';
import { isRefused, outcomeOf, refused, refusedAs } from './outcome';
import { act, currentState, currentTablet } from './session.store';
import { setTrail, stepsTo } from './trails.store';

/** A match that this tablet is scoring, or was until the host rolled it back: `{match, players, reason}`. Else undefined. */
export function ownMatch({ state, deviceId, rolledBackMatches = [] }, matchId) {
  const match = liveMatchOf(state, matchId);
  return match?.deviceId === deviceId
    ? { match, reason: null }
    : rolledBackMatches.find((entry) => entry.match.id === matchId);
}

/** The matches that this tablet is scoring now. */
export const ownLiveMatches = ({ state, deviceId }) => state.live.filter((match) => match.deviceId === deviceId);

/** The value is the match's id. */
export function beginMatch(choices) {
  const outcome = outcomeOf(startMatch(currentTablet(), choices));
  if (!isRefused(outcome)) markKnown(outcome.value);
  return outcome;
}

/** `change(match, steps)` returns the new `{scoreA, scoreB, steps}`, given the match and the steps that led to its score. */
function changeScore(matchId, change) {
  const match = liveMatchOf(currentState(), matchId);
  if (!match) return refusedAs('matchEnded');
  const trail = change(match, stepsTo(match));
  const outcome = act('scoreChanged', { matchId, scoreA: trail.scoreA, scoreB: trail.scoreB });
  if (!isRefused(outcome)) setTrail(matchId, trail);
  return outcome;
}

const withPoints = ({ scoreA, scoreB }, side, count) =>
  side === 'A' ? { scoreA: scoreA + count, scoreB } : { scoreA, scoreB: scoreB + count };

export const scorePoint = (matchId, side) =>
  changeScore(matchId, (match, steps) => {
    const isAtLimit = match[`score${side}`] === LIMITS.score;
    return isAtLimit
      ? { ...withPoints(match, side, 0), steps }
      : { ...withPoints(match, side, 1), steps: [...steps, side] };
  });

export const setScore = (matchId, scoreA, scoreB) =>
  changeScore(matchId, (match, steps) => {
    const isSame = match.scoreA === scoreA && match.scoreB === scoreB;
    return { scoreA, scoreB, steps: isSame ? steps : [...steps, { scoreA: match.scoreA, scoreB: match.scoreB }] };
  });

/** For when Undo does not know who won the last point. */
export const takeBackPoint = (matchId, side) =>
  changeScore(matchId, (match) => ({ ...withPoints(match, side, match[`score${side}`] > 0 ? -1 : 0), steps: [] }));

/** Whether Undo has to ask whose point to take back. */
export function isLastPointUnknown(matchId) {
  const match = liveMatchOf(currentState(), matchId);
  return Boolean(match) && stepsTo(match).length === 0 && match.scoreA > 0 && match.scoreB > 0;
}

/** Takes back the last point or Set the score. With no record of that, it needs only one player to have any points. */
export function undoLastStep(matchId) {
  const match = liveMatchOf(currentState(), matchId);
  if (!match) return refusedAs('matchEnded');
  if (isLastPointUnknown(matchId)) return refused('This tablet does not know who won the last point');
  const last = stepsTo(match).at(-1);
  if (!last) return takeBackPoint(matchId, match.scoreA > 0 ? 'A' : 'B');
  const before = typeof last === 'string' ? withPoints(match, last, -1) : last;
  return changeScore(matchId, (_match, steps) => ({ ...before, steps: steps.slice(0, -1) }));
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
export function restartMatch(match, courtId = match.courtId) {
  const outcome = act('matchStarted', { match: { ...match, courtId } });
  if (!isRefused(outcome)) markKnown(match.id);
  return outcome;
}

/** A pause stops guests from starting matches, and the teacher's tablet works on. */
export function mayStartMatch({ role, state, connection }) {
  const { status } = state.session;
  return role === 'host' ? status !== 'closed' && !isReadOnly(connection) : status === 'live';
}
