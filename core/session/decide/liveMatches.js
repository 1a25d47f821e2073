import { LIMITS } from '../../limits.js';
import {
  absenceRefusal,
  busyRefusal,
  contractRefusal,
  courtRefusal,
  matchupRefusal,
  pairRefusal,
} from '../../rules/eligibility.js';
import { FIXED_OPTIONS, samePointValues } from '../../rules/options.js';
import { breakRefusal } from '../breaks.js';
import {
  TEACHER,
  countedResults,
  courtOf,
  deviceOf,
  liveMatchOf,
  matchOnCourt,
  playersOf,
  resultOf,
  wasAbandoned,
} from '../state.js';
import { ALREADY_DONE, unlessRefused } from './verdicts.js';

export const statusRefusal = ({ status }) => ({ setup: 'notStarted', closed: 'closed' })[status] ?? null;

export const endedRefusal = (state, id) => (wasAbandoned(state, id) || resultOf(state, id) ? 'matchEnded' : null);

export function fullRefusal(state, added = 1) {
  const isFull = (entries) => entries.length + added > LIMITS.results;
  return isFull(state.history) && isFull(countedResults(state)) ? 'tooManyResults' : null;
}

/** A match that was begun before a close, or in another lesson, does not carry on. */
export function closedRefusal({ session }, match) {
  if (match.lesson !== session.lesson) return 'lessonOver';
  return match.reopenCount === session.reopenCount ? null : 'closed';
}

export function optionsRefusal({ session, pointValues }, { options, lesson }) {
  const fitsLesson = lesson !== session.lesson || FIXED_OPTIONS.every((name) => options[name] === session[name]);
  return fitsLesson && pointValues.some((values) => samePointValues(values, options)) ? null : 'unknownOptions';
}

/** A player who is on a court has that match still to come off their cap. */
function withLiveMatch(state, player) {
  const match = player?.currentCourtId && matchOnCourt(state, player.currentCourtId);
  if (!match) return player;
  const isChallenged = match.challengerId !== null && match.challengerId !== player.id;
  return isChallenged ? player : { ...player, capUsed: player.capUsed + 1 };
}

/** A match has one scoring tablet. Only that tablet or the teacher's may touch it. */
export function scorerRefusal(match, actor) {
  if (!match) return 'matchEnded';
  return actor === match.deviceId || actor === TEACHER ? null : 'notYourMatch';
}

/** What stops two players from playing this match, wherever they and the court are at the moment. */
export function entryRefusal(state, match) {
  const [a, b] = playersOf(state, match).map((player) => withLiveMatch(state, player));
  return matchupRefusal(a, b, state.session) ?? contractRefusal(match, state.session) ?? optionsRefusal(state, match);
}

/** A match as a tablet describes it, with what only the host may say about it. */
export const stamped = (match, deviceId, startedAt) => ({
  ...match,
  challengerId: match.options.format === 'challenger' ? match.playerAId : null,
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
    closedRefusal(state, match) ??
    breakRefusal(state, at) ??
    endedRefusal(state, match.id) ??
    fullRefusal(state) ??
    courtRefusal(courtOf(state, match.courtId)) ??
    pairRefusal(a, b) ??
    absenceRefusal(a) ??
    absenceRefusal(b) ??
    busyRefusal(a) ??
    busyRefusal(b) ??
    entryRefusal(state, match);
  return unlessRefused(refusal, 'matchStarted', { match: stamped(match, actor, at) });
}

export const scoreChanged = (state, payload, { actor }) =>
  unlessRefused(scorerRefusal(liveMatchOf(state, payload.matchId), actor), 'scoreChanged', payload);

export function matchMoved(state, payload, { actor }) {
  const match = liveMatchOf(state, payload.matchId);
  if (match?.courtId === payload.courtId) return ALREADY_DONE;
  return unlessRefused(
    scorerRefusal(match, actor) ?? courtRefusal(courtOf(state, payload.courtId)),
    'matchMoved',
    payload,
  );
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
