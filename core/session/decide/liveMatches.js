import { LIMITS } from '../../limits.js';
import { busyRefusal, capRefusal, contractRefusal, pairRefusal } from '../../rules/eligibility.js';
import { samePointValues } from '../../rules/options.js';
import { TEACHER, countedResults, courtOf, deviceOf, liveMatchOf, playersOf, resultOf } from '../state.js';
import { ALREADY_DONE, unlessRefused } from './verdicts.js';

export const statusRefusal = ({ status }) => ({ setup: 'notStarted', closed: 'closed' })[status] ?? null;

export const endedRefusal = (state, id) => (state.abandoned.includes(id) || resultOf(state, id) ? 'matchEnded' : null);

export const fullRefusal = (state) => (countedResults(state).length >= LIMITS.results ? 'tooManyResults' : null);

/** A match has one scoring tablet. Only that tablet or the teacher's may touch it. */
export function scorerRefusal(match, actor) {
  if (!match) return 'matchEnded';
  return actor === match.deviceId || actor === TEACHER ? null : 'notYourMatch';
}

/** What stops two players from playing this match, wherever they and the court are at the moment. */
export function entryRefusal(state, match) {
  const [a, b] = playersOf(state, match);
  return (
    pairRefusal(a, b) ??
    capRefusal(a, 'A', state.session) ??
    capRefusal(b, 'B', state.session) ??
    contractRefusal(match, state.session) ??
    (state.pointValues.some((values) => samePointValues(values, match.options)) ? null : 'unknownOptions')
  );
}

function courtRefusal(state, courtId) {
  const court = courtOf(state, courtId);
  if (!court) return 'courtGone';
  return court.occupiedByMatchId ? 'courtBusy' : null;
}

/** A match as a tablet describes it, with what only the host may say about it. */
export const stamped = (match, { format }, deviceId, startedAt) => ({
  ...match,
  challengerId: format === 'challenger' ? match.playerAId : null,
  deviceId,
  startedAt,
  status: 'inProgress',
});

export function matchStarted(state, { match }, { actor, at }) {
  const known = liveMatchOf(state, match.id);
  if (known) return known.deviceId === actor ? ALREADY_DONE : { refusal: 'notYourMatch' };
  const [a, b] = playersOf(state, match);
  const refusal =
    statusRefusal(state.session) ??
    endedRefusal(state, match.id) ??
    fullRefusal(state) ??
    courtRefusal(state, match.courtId) ??
    entryRefusal(state, match) ??
    busyRefusal(a) ??
    busyRefusal(b);
  return unlessRefused(refusal, 'matchStarted', { match: stamped(match, state.session, actor, at) });
}

export const scoreChanged = (state, payload, { actor }) =>
  unlessRefused(scorerRefusal(liveMatchOf(state, payload.matchId), actor), 'scoreChanged', payload);

export function matchMoved(state, payload, { actor }) {
  const match = liveMatchOf(state, payload.matchId);
  if (match?.courtId === payload.courtId) return ALREADY_DONE;
  return unlessRefused(scorerRefusal(match, actor) ?? courtRefusal(state, payload.courtId), 'matchMoved', payload);
}

export function matchAbandoned(state, payload, { actor }) {
  const match = liveMatchOf(state, payload.matchId);
  return match ? unlessRefused(scorerRefusal(match, actor), 'matchAbandoned', payload) : ALREADY_DONE;
}

export function matchHandedOver(state, payload, { actor }) {
  const present = payload.deviceId === TEACHER || deviceOf(state, payload.deviceId)?.removed === false;
  const refusal = scorerRefusal(liveMatchOf(state, payload.matchId), actor) ?? (present ? null : 'tabletGone');
  return unlessRefused(refusal, 'matchHandedOver', payload);
}
