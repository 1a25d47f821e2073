import { LIMITS } from '../../limits.js';
import { drawRefusal } from '../../rules/eligibility.js';
import { breakRefusal } from '../breaks.js';
import { stillMissing } from '../missingResults.js';
import { TEACHER, courtOf, deviceOf, liveMatchOf, playerOf, playersOf } from '../state.js';
import { looksLikeSameMatch, overlapsLiveMatch } from './conflicts.js';
import {
  closedRefusal,
  endedRefusal,
  entryRefusal,
  fullRefusal,
  scorerRefusal,
  stamped,
  statusRefusal,
} from './liveMatches.js';
import { ALREADY_DONE, unlessRefused } from './verdicts.js';

/** With this many results waiting for the teacher, each tablet may add only a few of its own. */
const CROWDED_LIST = { from: 1000, perTablet: 5 };

/** A resent submission gets its first verdict again. */
function earlierVerdict(state, submissionId) {
  const isIt = (entry) => entry.submissionId === submissionId;
  const refused = state.refused.find(isIt) ?? state.decided.find(isIt);
  if (refused) return { refusal: refused.reason };
  return state.history.some(isIt) ? ALREADY_DONE : null;
}

/** What makes it no result at all, so that the teacher could not count it either. */
function formRefusal(state, result, players) {
  const [a, b] = playersOf(state, result, players);
  if (state.session.status === 'setup') return 'notStarted';
  return !a || !b || a === b ? 'invalid' : drawRefusal(result);
}

const isMissing = ({ reason }) => reason === 'missingFromCopy';

/** Each tablet has room of its own in the teacher's list. Only an opened file can lack more results than that. */
function hasRoomInList(state, { deviceId, reason }) {
  if (deviceId === TEACHER) return true;
  const isWelcome = state.ancestors.length > 0 && !deviceOf(state, deviceId)?.removed;
  if (isWelcome && isMissing({ reason })) {
    return state.refused.filter((listed) => listed.deviceId === deviceId).length < LIMITS.results;
  }
  const others = state.ancestors.length > 0 ? state.refused.filter((listed) => !isMissing(listed)) : state.refused;
  const own = (isWelcome ? others : state.refused).filter((listed) => listed.deviceId === deviceId);
  return own.length < (others.length < CROWDED_LIST.from ? LIMITS.undecidedResultsPerTablet : CROWDED_LIST.perTablet);
}

function asListed(state, result, players, reason) {
  const unknownPlayers = playersOf(state, result, players).filter((player) => !playerOf(state, player.id));
  return { ...result, reason, unknownPlayers };
}

function conflictRefusal(state, result) {
  const isSameMatch = (other) => other.status === 'submitted' && looksLikeSameMatch(result, other);
  if (state.history.some(isSameMatch)) return 'duplicate';
  return state.live.some((match) => overlapsLiveMatch(result, match)) ? 'stillBeingPlayed' : null;
}

function countingRefusal(state, result, live) {
  if (deviceOf(state, result.deviceId)?.removed) return 'tabletRemoved';
  return (
    statusRefusal(state.session) ??
    closedRefusal(state, result) ??
    breakRefusal(state, result.endedAt) ??
    (live ? null : breakRefusal(state, result.startedAt)) ??
    (live ? scorerRefusal(live, result.deviceId) : endedRefusal(state, result.id)) ??
    // A live match holds its place: its players cannot be in another, and its cap was checked at its start.
    conflictRefusal(live ? { ...state, live: [] } : state, result) ??
    (live ? null : entryRefusal(state, result)) ??
    fullRefusal(state)
  );
}

/** Judged whole: the host need not have seen the match start, and its court and players need not be free now. */
export function matchSubmitted(state, { match, submissionId, duration, players }, { actor, at, receivedAt = null }) {
  const earlier = earlierVerdict(state, submissionId);
  if (earlier) return earlier;

  const { courtId, scoreA, scoreB } = match;
  const live = liveMatchOf(state, match.id);
  const { revision, ...begun } = live ?? stamped(match, actor, Math.max(0, at - duration));
  const result = {
    ...begun,
    courtId,
    scoreA,
    scoreB,
    deviceId: actor,
    status: 'submitted',
    isEdited: false,
    submissionId,
    courtNumber: courtOf(state, courtId)?.number ?? null,
    endedAt: Math.max(at, begun.startedAt),
    receivedAt,
  };
  const malformed = formRefusal(state, result, players);
  if (malformed) return { refusal: malformed };

  const reason = countingRefusal(state, result, live);
  if (!reason) return unlessRefused(null, 'matchSubmitted', { result });
  const listed = asListed(state, result, players, reason);
  if (hasRoomInList(state, listed)) {
    return { refusal: reason, event: { type: 'resultsRefused', payload: { results: [listed] } } };
  }
  // It waits on its tablet until there is room, but must not hold its court meanwhile.
  const freesCourt = live?.deviceId === actor && { event: { type: 'matchAbandoned', payload: { matchId: live.id } } };
  return { refusal: 'tooManyUndecided', ...freesCourt };
}

/** Results that a tablet saw on an earlier host. Nothing in them is proven, so they are listed in that tablet's name. */
export function resultsOffered(state, { results, players }, { actor, now }) {
  if (state.session.status === 'setup') return { refusal: 'notStarted' };
  const distinctResults = [...new Map(results.map((result) => [result.submissionId, result])).values()];
  const listed = stillMissing(distinctResults, state)
    .filter((result) => !formRefusal(state, result, players))
    .map((result) => {
      const endedAt = Math.min(result.endedAt, now);
      const offered = stamped(result, actor, Math.min(result.startedAt, endedAt));
      // If the pair have entered it again meanwhile, it must not be counted along with the rest.
      const isRepeated = conflictRefusal({ ...state, live: [] }, { ...result, receivedAt: now });
      const reason = isRepeated ?? result.reason ?? 'missingFromCopy';
      return asListed(state, { ...offered, status: 'submitted', endedAt }, players, reason);
    });
  if (listed.length === 0) return ALREADY_DONE;
  const hasRoom = listed.every((result) => hasRoomInList(state, result));
  return unlessRefused(hasRoom ? null : 'tooManyUndecided', 'resultsRefused', { results: listed });
}
