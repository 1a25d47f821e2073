// Applies the host's events. They are already validated, and host and guests run this same code.
// Each reducer is given the state with the event's own revision, and stamps the entries that it adds or changes.
import { LIMITS } from '../limits.js';
import { pointValuesOf, samePointValues } from '../rules/options.js';
import { withBreakBegun, withBreakEnded } from './breaks.js';
import { withReading } from './calendar.js';
import { WHOLE_PARTS } from './schemas.js';
import {
  isInKnownPool,
  liveMatchOf,
  playerOf,
  replayed,
  resultOf,
  timeOf,
  withHistory,
  withOccupancy,
} from './state.js';

const ABANDONED_KEPT = 200;

export const latestAbandoned = (abandoned) => abandoned.slice(-ABANDONED_KEPT);

const stamp = ({ revision }, entry) => ({ ...entry, revision });
const patch = (list, id, fields) => list.map((item) => (item.id === id ? { ...item, ...fields } : item));
const changeLive = (state, id, fields) => ({ ...state, live: patch(state.live, id, stamp(state, fields)) });
const changeResult = (state, id, fields) => withHistory(state, patch(state.history, id, stamp(state, fields)));
const offCourt = (state, ids) => ({ ...state, live: state.live.filter((match) => !ids.includes(match.id)) });

/** Items replace those with the same id, and new ones go last. */
const merged = (list, items) => [...new Map([...list, ...items].map((item) => [item.id, item])).values()];

/** Puts each entry into the history after everything up to its time. */
function record(state, entries) {
  const history = state.history.slice();
  for (const entry of entries) {
    let place = history.length;
    while (place > 0 && timeOf(history[place - 1]) > timeOf(entry)) place -= 1;
    history.splice(place, 0, stamp(state, entry));
  }
  return withHistory(state, history);
}

/** A result never stands before the arrival of its own players, nor in a lesson that this copy has not reached. */
function recordResults(state, results) {
  const founders = new Set(state.roster.map(({ id }) => id));
  const arrivalOf = (id) => (founders.has(id) ? 0 : state.history.find((entry) => entry.player?.id === id).at);
  const entries = results.map((result) => ({
    ...result,
    lesson: Math.min(result.lesson, state.session.lesson),
    endedAt: Math.max(result.endedAt, arrivalOf(result.playerAId), arrivalOf(result.playerBId)),
  }));
  const matchIds = results.map(({ id }) => id);
  return record(offCourt(state, matchIds), entries);
}

/** Adds the players whom the session does not know, each as of their first result. */
function addUnknownPlayers(state, listedResults) {
  const arrivals = new Map();
  for (const { unknownPlayers, endedAt } of listedResults) {
    for (const player of unknownPlayers.filter(({ id }) => !playerOf(state, id))) {
      const poolId = isInKnownPool(player, state.pools) ? player.poolId : null;
      const at = Math.min(endedAt, arrivals.get(player.id)?.at ?? Infinity);
      arrivals.set(player.id, { at, player: { ...player, poolId } });
    }
  }
  return record(state, [...arrivals.values()]);
}

/** A match counts once: if it already has a result, the refused one replaces its score. */
function countRefused(state, listedResults) {
  const recorded = new Set(state.history.map(({ id }) => id));
  const [firsts, replacements] = [[], []];
  for (const listed of listedResults) {
    (recorded.has(listed.id) ? replacements : firsts).push(listed);
    recorded.add(listed.id);
  }
  const results = firsts.map(({ reason, unknownPlayers, ...result }) => result);
  let next = recordResults(addUnknownPlayers(state, firsts), results);
  for (const { id, scoreA, scoreB } of replacements) {
    next = changeResult(next, id, { scoreA, scoreB, status: 'submitted' });
  }
  return withDecided(next, replacements);
}

/** Bonuses, and the challenge, stay with the sides. */
function sidesFor(state, matchId, playerAId, playerBId) {
  return { playerAId, playerBId, challengerId: resultOf(state, matchId).challengerId && playerAId };
}

/** Counts one listed result in place of another match, or beside it. */
function countAgainst(state, listed, { matchId, isReplaced }) {
  if (matchId === listed.id) return countRefused(state, [isReplaced ? listed : { ...listed, id: listed.submissionId }]);
  if (!isReplaced) return countRefused(state, [listed]);
  const isLive = liveMatchOf(state, matchId);
  return countRefused(isLive ? abandon(state, [matchId]) : changeResult(state, matchId, { status: 'deleted' }), [
    listed,
  ]);
}

/** A tablet can only be unsure of its latest results, so no more are remembered than it may have had listed. */
function withDecided(state, listedResults) {
  if (listedResults.length === 0) return state;
  const added = listedResults.map(({ submissionId, deviceId, reason }) => ({ submissionId, deviceId, reason }));
  const counts = new Map();
  const newestFirst = [...state.decided, ...added].reverse().filter(({ deviceId }) => {
    counts.set(deviceId, (counts.get(deviceId) ?? 0) + 1);
    return counts.get(deviceId) <= LIMITS.undecidedResultsPerTablet;
  });
  return { ...state, decided: newestFirst.reverse() };
}

function abandon(state, ids) {
  const entries = ids.map((id) => stamp(state, { id }));
  return { ...offCourt(state, ids), abandoned: latestAbandoned([...state.abandoned, ...entries]) };
}

function changeSession(state, fields) {
  const session = { ...state.session, ...fields };
  const known = session.status === 'setup' || state.pointValues.some((values) => samePointValues(values, session));
  return { ...state, session, pointValues: known ? state.pointValues : [...state.pointValues, pointValuesOf(session)] };
}

const REDUCERS = {
  matchStarted: (state, { match }) => ({ ...state, live: [...state.live, stamp(state, match)] }),
  matchMoved: (state, { matchId, courtId }) => changeLive(state, matchId, { courtId }),
  matchHandedOver: (state, { matchId, deviceId }) => changeLive(state, matchId, { deviceId }),
  matchAbandoned: (state, { matchId }) => abandon(state, [matchId]),
  matchSubmitted: (state, { result }) => recordResults(state, [result]),
  matchEdited: (state, { matchId, playerAId, playerBId, scoreA, scoreB }) =>
    changeResult(state, matchId, { ...sidesFor(state, matchId, playerAId, playerBId), scoreA, scoreB, isEdited: true }),
  matchRestored: (state, { matchId }) => changeResult(state, matchId, { status: 'submitted' }),
  matchDeleted: (state, { matchId }) => changeResult(state, matchId, { status: 'deleted' }),
  settingsChanged: changeSession,
  courtsChanged: (state, { courts }) => ({ ...state, plan: courts }),
  dateNoted: (state, reading) => ({ ...state, calendar: withReading(state.calendar, reading) }),

  classLeft: (state, { at, invitation }) => ({ ...state, breaks: withBreakBegun(state, at, invitation) }),
  classResumed: (state, { at }) => ({ ...state, breaks: withBreakEnded(state, at) }),

  resultsRefused(state, { results }) {
    const wasHandedIn = (match) => results.some(({ id, deviceId }) => id === match.id && deviceId === match.deviceId);
    return {
      ...state,
      live: state.live.filter((match) => !wasHandedIn(match)),
      refused: state.refused.concat(results.map((result) => stamp(state, result))),
    };
  },

  refusalsDecided(state, { places, counted, clash }) {
    const chosen = new Set(places.map((place) => state.refused[place]));
    const decided = clash
      ? countAgainst(state, [...chosen][0], clash)
      : (counted ? countRefused : withDecided)(state, [...chosen]);
    return {
      ...decided,
      refused: state.refused.filter((listed) => !chosen.has(listed)),
      changedAt: { ...state.changedAt, refusedRemoved: state.revision },
    };
  },

  statusChanged(state, { status }) {
    const reopenCount = state.session.reopenCount + (state.session.status === 'closed' ? 1 : 0);
    const unfinished = status === 'closed' ? state.live.map((match) => match.id) : [];
    return changeSession(abandon(state, unfinished), { status, reopenCount });
  },

  lessonStarted(state, { lesson, settings }) {
    const unfinished = state.live.map((match) => match.id);
    return replayed({ ...changeSession(abandon(state, unfinished), { ...settings, lesson }), absent: [] });
  },

  registerChanged(state, { playerId, isAbsent }) {
    const others = state.absent.filter((id) => id !== playerId);
    return { ...state, absent: isAbsent ? [...others, playerId] : others };
  },

  rosterChanged(state, { pools = state.pools, players, at }) {
    if (state.session.status === 'setup') {
      return replayed({ ...state, pools, roster: merged(state.roster, players).filter((player) => !player.removed) });
    }
    const entries = players.map((player) => ({ at, player }));
    return record({ ...state, pools }, entries);
  },

  deviceAdmitted(state, { device, forgottenIds }) {
    return { ...state, devices: [...state.devices.filter(({ id }) => !forgottenIds.includes(id)), device] };
  },

  deviceChanged: (state, { device }) => ({
    ...changeSession(state, { needsApproval: state.session.needsApproval || device.removed }),
    devices: merged(state.devices, [device]),
  }),
};

/** The state after an event. Its revision is the next, unless taps before it were left out. */
export function applyEvent(state, { type, payload, revision = state.revision + 1 }) {
  if (type === 'scoreChanged') {
    const { matchId, scoreA, scoreB } = payload;
    return { ...state, revision, live: patch(state.live, matchId, { scoreA, scoreB }) };
  }
  const next = REDUCERS[type]({ ...state, revision, structureRevision: revision }, payload);
  const changedAt = { ...next.changedAt };
  for (const part of WHOLE_PARTS) if (next[part] !== state[part]) changedAt[part] = revision;
  return withOccupancy({ ...next, changedAt });
}
