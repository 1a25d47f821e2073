// The steps of merging.js. Each gives the commands that bring over one kind of change. It is handed the `other`
// copy, the `base` as it was, the last revision that they `shared`, and the `state` so far.
import { DEFAULT_OPTIONS, FIXED_OPTIONS, allOptionsOf, pointValuesOf, samePointValues } from '../rules/options.js';
import { poolKey } from '../rules/pools.js';
import { includesVersion, versionOf } from './epochs.js';
import { missingResultsOf, offerOf } from './missingResults.js';
import { MOST_OFFERED_AT_ONCE } from './schemas.js';
import {
  TEACHER,
  deviceOf,
  liveMatchOf,
  matchOnCourt,
  playerOf,
  resultOf,
  rosterEntry,
  wasAbandoned,
} from './state.js';

const isOnlyInOther = ({ other, base, shared }, part) =>
  other.changedAt[part] > shared && base.changedAt[part] <= shared;

/** That pool in another copy, or one that was added there under the same label. */
const counterpartOf = (pool, { pools }) =>
  pools.find(({ id }) => id === pool.id) ?? pools.find((own) => poolKey(own) === poolKey(pool));

/** Pools and courts. */
function layoutCommands(merge) {
  const { other, base, shared } = merge;
  const newPools = other.pools.filter((pool) => !counterpartOf(pool, base));
  const pools = isOnlyInOther(merge, 'pools') ? other.pools : [...base.pools, ...newPools];
  return [
    other.changedAt.pools > shared && { type: 'rosterChanged', payload: { pools, players: [] } },
    isOnlyInOther(merge, 'plan') && { type: 'courtsChanged', payload: { courts: other.plan } },
  ].filter(Boolean);
}

/** Lessons that only `other` has begun. */
function lessonCommands({ other, base }) {
  const settings = allOptionsOf(other.session);
  return Array.from({ length: Math.max(0, other.session.lesson - base.session.lesson) }, (_, index) => ({
    type: 'lessonStarted',
    payload: { lesson: base.session.lesson + index + 1, settings },
  }));
}

function registerCommands(merge) {
  const { other, base, state } = merge;
  const isNewer = other.session.lesson > base.session.lesson || isOnlyInOther(merge, 'absent');
  if (!isNewer || other.session.lesson !== state.session.lesson) return [];
  return state.players.map(({ id }) => ({
    type: 'registerChanged',
    payload: { playerId: id, isAbsent: other.absent.includes(id) },
  }));
}

/** A pause changes the session too, so where both have changed it, the point values that each has known must tell. */
function optionCommands(merge) {
  const { other, base } = merge;
  const settings = (payload) => [{ type: 'settingsChanged', payload }];
  if (isOnlyInOther(merge, 'session')) {
    const isOpen = (name) => base.session.status === 'setup' || !FIXED_OPTIONS.includes(name);
    const names = ['name', ...Object.keys(DEFAULT_OPTIONS)].filter(isOpen);
    return settings(Object.fromEntries(names.map((name) => [name, other.session[name]])));
  }
  const hasKnown = ({ pointValues }, { session }) => pointValues.some((values) => samePointValues(values, session));
  return hasKnown(other, base) && !hasKnown(base, other) ? settings(pointValuesOf(other.session)) : [];
}

/** A tablet that was removed in `other` stays out. */
function tabletCommands({ other, base, shared }) {
  if (other.changedAt.devices <= shared) return [];
  return other.devices
    .filter(({ id, removed }) => removed && !deviceOf(base, id)?.removed)
    .map((device) => ({ type: 'deviceChanged', payload: { device } }));
}

/** What was done to the class list during Setup, which leaves no history. */
function changedFounders(merge) {
  const { other, base, shared } = merge;
  if (other.changedAt.roster <= shared) return [];
  if (!isOnlyInOther(merge, 'roster')) return other.roster.filter(({ id }) => !playerOf(base, id));
  const textOf = (player) => JSON.stringify(rosterEntry(player));
  const unchanged = new Set(base.roster.map(textOf));
  const gone = base.roster.filter(({ id }) => !other.roster.some((player) => player.id === id));
  return [
    ...gone.map((player) => ({ ...player, removed: true })),
    ...other.roster.filter((player) => !unchanged.has(textOf(player))),
  ];
}

/** Pupils who were added, changed or removed only in `other`. A removed one's match is ended first. */
function pupilCommands(merge) {
  const { other, base, shared, state } = merge;
  const changedIn = ({ history }) => history.filter((entry) => entry.player && entry.revision > shared);
  const changedInBase = new Set(changedIn(base).map(({ player }) => player.id));
  return [...changedFounders(merge).map((player) => ({ player })), ...changedIn(other)]
    .filter(({ player }) => !changedInBase.has(player.id))
    .flatMap(({ player, at }) => {
      const pool = other.pools.find(({ id }) => id === player.poolId);
      const poolId = (pool && counterpartOf(pool, state)?.id) ?? null;
      const known = playerOf(state, player.id);
      const match = player.removed && known?.currentCourtId && matchOnCourt(state, known.currentCourtId);
      return [
        match && { type: 'matchAbandoned', payload: { matchId: match.id } },
        {
          type: 'rosterChanged',
          payload: { players: [{ ...rosterEntry(player), poolId }] },
          at: known ? undefined : at,
        },
      ].filter(Boolean);
    });
}

/** Results that wait for the teacher here, and were counted or dismissed in `other`. */
function decisionCommands({ other, base, shared }) {
  const command = (entries, counted) => {
    const submissionIds = entries.map(({ submissionId }) => submissionId);
    return { type: 'refusalsDecided', payload: { submissionIds, counted } };
  };
  if (base.refused.length === 0 || other.changedAt.refusedRemoved <= shared) return [];
  const recorded = other.history.filter((entry) => !entry.player && entry.revision > shared);
  return [command(recorded, true), command(other.decided, false)];
}

/** Results that both hold, and that were deleted in `other`, or corrected or restored only there. */
function correctionCommands({ other, base, shared, state }) {
  const changedInBase = new Set(base.history.filter(({ revision }) => revision > shared).map(({ id }) => id));
  const held = new Map(state.history.map((entry) => [entry.id, entry]));
  return other.history
    .filter((entry) => !entry.player && entry.revision > shared && held.has(entry.id))
    .flatMap(({ id: matchId, status, playerAId, playerBId, scoreA, scoreB }) => {
      if (status === 'deleted') return [{ type: 'matchDeleted', payload: { matchId } }];
      if (changedInBase.has(matchId)) return [];
      return [
        { type: 'matchRestored', payload: { matchId } },
        { type: 'matchEdited', payload: { matchId, playerAId, playerBId, scoreA, scoreB } },
      ];
    });
}

/** The teacher's matches that were ended in `other`. A guest reports on its own. */
function endedCommands({ other, state }) {
  // Closing the old tablet's session after a move must not stop the matches that carry on here.
  const hasEnded = (id) => resultOf(other, id) || (wasAbandoned(other, id) && other.session.status !== 'closed');
  return state.live
    .filter(({ id, deviceId }) => deviceId === TEACHER && hasEnded(id))
    .map(({ id }) => ({ type: 'matchAbandoned', payload: { matchId: id } }));
}

/** The teacher's matches that were moved or handed on only in `other`. */
function courtCommands({ other, shared, state }) {
  return state.live
    .filter(({ deviceId }) => deviceId === TEACHER)
    .flatMap(({ id: matchId, revision }) => {
      const theirs = liveMatchOf(other, matchId);
      if (!theirs || theirs.revision <= shared || revision > shared) return [];
      return [
        { type: 'matchMoved', payload: { matchId, courtId: theirs.courtId } },
        { type: 'matchHandedOver', payload: { matchId, deviceId: theirs.deviceId } },
      ];
    });
}

/** Matches that were being scored on the other teacher's tablet. A guest brings back its own. */
function liveCommands({ other, state }) {
  const pointsIn = ({ scoreA, scoreB }) => scoreA + scoreB;
  const isListed = (id) => state.refused.some((result) => result.id === id);
  return other.live
    .filter(({ id, deviceId }) => deviceId === TEACHER && !isListed(id))
    .flatMap(({ revision, ...match }) => {
      const { id: matchId, scoreA, scoreB } = match;
      const held = liveMatchOf(state, matchId);
      if (!held) return [{ type: 'matchStarted', payload: { match }, at: match.startedAt }];
      const isBehind = held.deviceId === TEACHER && pointsIn(held) < pointsIn(match);
      return isBehind ? [{ type: 'scoreChanged', payload: { matchId, scoreA, scoreB } }] : [];
    });
}

/** Results that only `other` holds, to be listed for the teacher. One that `base` has dismissed is not brought back. */
function resultCommands({ other, state }) {
  const isStale = includesVersion(state, versionOf(other));
  const missing = missingResultsOf(other, state).filter(({ reason }) => !isStale || reason === null);
  const starts = Array.from(
    { length: Math.ceil(missing.length / MOST_OFFERED_AT_ONCE) },
    (_, n) => n * MOST_OFFERED_AT_ONCE,
  );
  return starts.map((from) => offerOf(missing.slice(from, from + MOST_OFFERED_AT_ONCE), state));
}

export const MERGE_STEPS = [
  ...[layoutCommands, lessonCommands, optionCommands, tabletCommands, pupilCommands, registerCommands],
  ...[decisionCommands, correctionCommands, resultCommands, endedCommands, courtCommands, liveCommands],
];
