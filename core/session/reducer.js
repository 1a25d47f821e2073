// Applies the host's events. They are already validated, and host and guests run this same code.
import { pointValuesOf, samePointValues } from '../rules/options.js';
import { replay } from './replay.js';
import { isInKnownPool, liveMatchOf, playerOf, refusedOf, replayed, resultOf, seated, timeOf } from './state.js';

const ABANDONED_KEPT = 200;

const patch = (list, id, fields) => list.map((item) => (item.id === id ? { ...item, ...fields } : item));
const changeLive = (state, id, fields) => ({ ...state, live: patch(state.live, id, fields) });
const changeResult = (state, id, fields) => replayed({ ...state, history: patch(state.history, id, fields) });
const offCourt = (state, id) => ({ ...state, live: state.live.filter((match) => match.id !== id) });

/** Items replace those with the same id, and new ones go last. */
const merged = (list, items) => [...new Map([...list, ...items].map((item) => [item.id, item])).values()];

/** Puts entries that share one time after everything up to that time. Only an insertion needs a full replay. */
function record(state, entries) {
  const { history } = state;
  let place = history.length;
  while (place > 0 && entries.length > 0 && timeOf(history[place - 1]) > timeOf(entries[0])) place -= 1;
  if (place < history.length) {
    return replayed({ ...state, history: [...history.slice(0, place), ...entries, ...history.slice(place)] });
  }
  const added = replay(state.players, entries, state.session);
  return { ...state, players: added.players, history: history.concat(added.history) };
}

/** A result never stands before the arrival of its own players, whatever the clocks said. */
function recordResult(state, result) {
  const arrival = (id) =>
    state.roster.some((player) => player.id === id) ? 0 : state.history.find((entry) => entry.player?.id === id).at;
  const endedAt = Math.max(result.endedAt, arrival(result.playerAId), arrival(result.playerBId));
  return record(offCourt(state, result.id), [{ ...result, endedAt }]);
}

/** A match counts once: if it already has a result, the refused one replaces its score. */
function countRefused(state, { result, strangers }) {
  const { id, scoreA, scoreB, endedAt } = result;
  if (resultOf(state, id)) return changeResult(state, id, { scoreA, scoreB, status: 'submitted' });
  const arrivals = strangers
    .filter((player) => !playerOf(state, player.id))
    .map((player) => {
      const poolId = isInKnownPool(player, state.pools) ? player.poolId : null;
      return { at: endedAt, player: { ...player, poolId } };
    });
  return recordResult(record(state, arrivals), result);
}

function abandon(state, ids) {
  const live = state.live.filter((match) => !ids.includes(match.id));
  return { ...state, live, abandoned: [...state.abandoned, ...ids].slice(-ABANDONED_KEPT) };
}

function changeSession(state, fields) {
  const session = { ...state.session, ...fields };
  const known = session.status === 'setup' || state.pointValues.some((values) => samePointValues(values, session));
  return { ...state, session, pointValues: known ? state.pointValues : [...state.pointValues, pointValuesOf(session)] };
}

const REDUCERS = {
  matchStarted: (state, { match }) => ({ ...state, live: [...state.live, match] }),
  matchMoved: (state, { matchId, courtId }) => changeLive(state, matchId, { courtId }),
  matchHandedOver: (state, { matchId, deviceId }) => changeLive(state, matchId, { deviceId }),
  matchAbandoned: (state, { matchId }) => abandon(state, [matchId]),
  matchSubmitted: (state, { result }) => recordResult(state, result),
  matchEdited: (state, { matchId, scoreA, scoreB }) => changeResult(state, matchId, { scoreA, scoreB }),
  matchDeleted: (state, { matchId }) => changeResult(state, matchId, { status: 'deleted' }),
  settingsChanged: changeSession,
  courtsChanged: (state, { courts }) => ({ ...state, plan: courts }),

  resultRefused(state, entry) {
    const { id, deviceId } = entry.result;
    // Any tablet can offer a result in any other's name, so an offer frees no court.
    const endedByItsScorer = entry.reason !== 'missingFromCopy' && liveMatchOf(state, id)?.deviceId === deviceId;
    return { ...(endedByItsScorer ? offCourt(state, id) : state), refused: [...state.refused, entry] };
  },

  refusalDecided(state, { ticket, counted }) {
    const entry = refusedOf(state, ticket);
    const refused = state.refused.map((other) => (other === entry ? { ...entry, decided: true } : other));
    return { ...(counted ? countRefused(state, entry) : state), refused };
  },

  statusChanged(state, { status }) {
    const term = state.session.term + (state.session.status === 'closed' ? 1 : 0);
    const unfinished = status === 'closed' ? state.live.map((match) => match.id) : [];
    return changeSession(abandon(state, unfinished), { status, term });
  },

  rosterChanged(state, { pools = state.pools, players, at }) {
    if (state.session.status === 'setup') {
      return replayed({ ...state, pools, roster: merged(state.roster, players).filter((player) => !player.removed) });
    }
    const entries = players.map((player) => ({ at, player }));
    return record({ ...state, pools }, entries);
  },

  deviceChanged: (state, { device }) => ({
    ...changeSession(state, { needsApproval: state.session.needsApproval || device.removed }),
    devices: merged(state.devices, [device]),
  }),
};

/** The state one revision on. */
export function applyEvent(state, { type, payload }) {
  const revision = state.revision + 1;
  if (type !== 'scoreChanged') return seated({ ...REDUCERS[type](state, payload), revision });
  const { matchId, scoreA, scoreB } = payload;
  return { ...state, revision, live: patch(state.live, matchId, { scoreA, scoreB }) };
}

/** Whether only taps lie between two states. Every other event rebuilds `players`. */
export const differsOnlyInScores = (a, b) => a.players === b.players && a.epoch === b.epoch;
