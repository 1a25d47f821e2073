// Brings together two copies of one session that each came from a teacher's tablet, so that nothing done in either is
// undone. Each copy is `{code, clock, state}`.
import { decide } from './decide/index.js';
import { includesVersion, lastSharedRevision, versionOf } from './epochs.js';
import { missingResultsOf, offerOf } from './missingResults.js';
import { applyEvent } from './reducer.js';
import { MOST_OFFERED_AT_ONCE } from './schemas.js';
import { TEACHER, isInKnownPool, playerOf, rosterEntry } from './state.js';

const TEACHERS_PARTS = ['session', 'pools', 'roster', 'plan', 'decided'];

/** Whether anything has happened in `state` since it parted from `other`, apart from what guests would bring back. */
function hasOwnChanges(state, other) {
  const shared = lastSharedRevision(state, other);
  const entries = [...state.history, ...state.live.filter(({ deviceId }) => deviceId === TEACHER)];
  return (
    TEACHERS_PARTS.some((part) => state.changedAt[part] > shared) || entries.some(({ revision }) => revision > shared)
  );
}

/** Whether to carry on from `a`, and bring over from `b`. */
function isFurtherOn(a, b) {
  if (includesVersion(a, versionOf(b)) || includesVersion(b, versionOf(a))) return includesVersion(a, versionOf(b));
  if (!hasOwnChanges(a, b) || !hasOwnChanges(b, a)) return hasOwnChanges(a, b);
  const [aHasStarted, bHasStarted] = [a, b].map(({ session }) => session.status !== 'setup');
  return aHasStarted === bHasStarted ? a.epoch >= b.epoch : aHasStarted;
}

/** Pools, courts and options that were changed only in `other`. */
function setupCommands(other, base, shared) {
  const isOnlyInOther = (part) => other.changedAt[part] > shared && base.changedAt[part] <= shared;
  const { name, matchCap, basePoints, gapFactor, bonusValue } = other.session;
  const newPools = other.pools.filter(({ id }) => !base.pools.some((pool) => pool.id === id));
  const pools = isOnlyInOther('pools') ? other.pools : [...base.pools, ...newPools];
  return [
    other.changedAt.pools > shared && { type: 'rosterChanged', payload: { pools, players: [] } },
    isOnlyInOther('plan') && { type: 'courtsChanged', payload: { courts: other.plan } },
    isOnlyInOther('session') && {
      type: 'settingsChanged',
      payload: { name, matchCap, basePoints, gapFactor, bonusValue },
    },
  ].filter(Boolean);
}

/** Pupils who were added or changed only in `other`. */
function pupilCommands(other, base, shared) {
  const changedIn = (state) => state.history.filter((entry) => entry.player && entry.revision > shared);
  const changedInBase = new Set(changedIn(base).map(({ player }) => player.id));
  const founders = other.changedAt.roster > shared ? other.roster.filter(({ id }) => !playerOf(base, id)) : [];
  return [...founders.map((player) => ({ player })), ...changedIn(other)]
    .filter(({ player }) => !changedInBase.has(player.id))
    .map(({ player, at }) => {
      const poolId = isInKnownPool(player, base.pools) ? player.poolId : null;
      return { type: 'rosterChanged', payload: { players: [{ ...rosterEntry(player), poolId }] }, at };
    });
}

/** Results that both hold, and that were corrected or deleted only in `other`. */
function correctionCommands(other, base, shared) {
  const untouched = new Set(base.history.filter(({ revision }) => revision <= shared).map(({ id }) => id));
  return other.history
    .filter((entry) => !entry.player && entry.revision > shared && untouched.has(entry.id))
    .map(({ id: matchId, status, scoreA, scoreB }) =>
      status === 'deleted'
        ? { type: 'matchDeleted', payload: { matchId } }
        : { type: 'matchEdited', payload: { matchId, scoreA, scoreB } },
    );
}

/** Results that only `other` holds, to be listed for the teacher. One that `base` has dismissed is not brought back. */
function resultCommands(other, base) {
  const isStale = includesVersion(base, versionOf(other));
  const missing = missingResultsOf(other, base).filter(({ reason }) => !isStale || reason === null);
  const starts = Array.from(
    { length: Math.ceil(missing.length / MOST_OFFERED_AT_ONCE) },
    (_, n) => n * MOST_OFFERED_AT_ONCE,
  );
  return starts.map((from) => offerOf(missing.slice(from, from + MOST_OFFERED_AT_ONCE), base));
}

/**
 * The copy that is further on, with all that was done only in the other. `renew(state)` starts its new epoch.
 * Where both changed the same thing, the one that is further on stands. `hadParted` says whether both had changes.
 */
export function mergedCopy(a, b, renew) {
  const [base, other] = isFurtherOn(a.state, b.state) ? [a, b] : [b, a];
  const clock = other.clock.time > base.clock.time ? other.clock : base.clock;
  const shared = lastSharedRevision(base.state, other.state);
  let state = renew(base.state);
  for (const commandsOf of [setupCommands, pupilCommands, correctionCommands, resultCommands]) {
    const reference = commandsOf === resultCommands ? state : { ...base.state, pools: state.pools };
    for (const { at = clock.time, ...command } of commandsOf(other.state, reference, shared)) {
      const { event } = decide(state, command, { actor: TEACHER, at, now: clock.time });
      if (event) state = applyEvent(state, event);
    }
  }
  return { code: base.code, clock, state, hadParted: hasOwnChanges(other.state, base.state) };
}
