import { LIMITS } from '../../limits.js';
import { drawRefusal } from '../../rules/eligibility.js';
import {
  countedResults,
  courtOf,
  deviceOf,
  liveMatchOf,
  playerOf,
  playersOf,
  refusedOf,
  resultOf,
  undecidedResults,
} from '../state.js';
import { looksLikeSameMatch } from './conflicts.js';
import { endedRefusal, entryRefusal, fullRefusal, scorerRefusal, stamped, statusRefusal } from './liveMatches.js';
import { ALREADY_DONE, unlessRefused } from './verdicts.js';

/** Each submission has a ticket of its own, by which a resent one gets its first verdict again. */
function earlierVerdict(state, ticket) {
  const listed = refusedOf(state, ticket);
  if (listed) return { refusal: listed.reason };
  return state.history.some((entry) => entry.ticket === ticket) ? ALREADY_DONE : null;
}

/** What makes it no result at all, so that the teacher could not count it either. */
function formRefusal(state, result, players) {
  const [a, b] = playersOf(state, result, players);
  if (state.session.status === 'setup') return 'notStarted';
  return !a || !b || a === b ? 'invalid' : drawRefusal(result);
}

function listForTeacher(state, result, players, reason) {
  if (undecidedResults(state).length >= LIMITS.undecidedResults) return { refusal: 'tooManyUndecided' };
  const strangers = playersOf(state, result, players).filter((player) => !playerOf(state, player.id));
  return { refusal: reason, event: { type: 'resultRefused', payload: { result, reason, strangers, decided: false } } };
}

function countingRefusal(state, result, live, term) {
  if (deviceOf(state, result.deviceId)?.removed) return 'tabletRemoved';
  if (term < state.session.term) return 'closed';
  return (
    statusRefusal(state.session) ??
    (live ? scorerRefusal(live, result.deviceId) : (endedRefusal(state, result.id) ?? entryRefusal(state, result))) ??
    fullRefusal(state) ??
    (countedResults(state).some((other) => looksLikeSameMatch(result, other)) ? 'duplicate' : null)
  );
}

/** Judged whole: the host need not have seen the match start, and its court and players need not be free now. */
export function matchSubmitted(state, { match, ticket, duration, term, players }, { actor, at, receivedAt = null }) {
  const earlier = earlierVerdict(state, ticket);
  if (earlier) return earlier;

  const { courtId, scoreA, scoreB } = match;
  const live = liveMatchOf(state, match.id);
  const result = {
    ...(live ?? stamped(match, state.session, actor, Math.max(0, at - duration))),
    courtId,
    scoreA,
    scoreB,
    deviceId: actor,
    status: 'submitted',
    ticket,
    courtNumber: courtOf(state, courtId)?.number ?? null,
    endedAt: at,
    receivedAt,
  };
  const malformed = formRefusal(state, result, players);
  if (malformed) return { refusal: malformed };

  const reason = countingRefusal(state, result, live, term);
  return reason ? listForTeacher(state, result, players, reason) : unlessRefused(null, 'matchSubmitted', { result });
}

/** A result that a tablet saw on an earlier host, and that this one lacks. */
export function resultOffered(state, { result, players }, { at }) {
  if (earlierVerdict(state, result.ticket)) return ALREADY_DONE;
  const malformed = formRefusal(state, result, players);
  if (malformed) return { refusal: malformed };
  const offered = { ...result, status: 'submitted', endedAt: Math.min(result.endedAt, at) };
  return listForTeacher(state, offered, players, 'missingFromCopy');
}

const goneRefusal = (state, id) => (resultOf(state, id)?.status === 'submitted' ? null : 'resultGone');

export const matchEdited = (state, payload) =>
  unlessRefused(goneRefusal(state, payload.matchId) ?? drawRefusal(payload), 'matchEdited', payload);

export const matchDeleted = (state, payload) =>
  unlessRefused(goneRefusal(state, payload.matchId), 'matchDeleted', payload);

export function refusalDecided(state, payload) {
  if (refusedOf(state, payload.ticket)?.decided !== false) return { refusal: 'resultGone' };
  return unlessRefused(payload.counted ? fullRefusal(state) : null, 'refusalDecided', payload);
}
