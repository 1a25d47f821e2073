import { distinct } from '../../distinct.js';
import { LIMITS } from '../../limits.js';
import { FIXED_OPTIONS } from '../../rules/options.js';
import { GENERAL_POOL, poolKey } from '../../rules/pools.js';
import { isLeft } from '../breaks.js';
import { isNewReading } from '../calendar.js';
import { planRefusal } from '../courtPlan.js';
import { activePlayers, deviceOf, hasPlayed, isInKnownPool, playerOf, rankings, rosterEntry } from '../state.js';
import { ALREADY_DONE, unlessRefused } from './verdicts.js';

/** `{changes, refusal}`: the settings that are given, and why the session could not have them, or null. */
export function settingsAfter(session, settings) {
  const changes = Object.fromEntries(Object.entries(settings).filter(([, value]) => value !== undefined));
  const { format, matchCap } = { ...session, ...changes };
  return { changes, refusal: format === 'challenger' && matchCap === null ? 'capNeeded' : null };
}

export function settingsChanged({ session }, payload) {
  const { changes, refusal } = settingsAfter(session, payload);
  const changesFixed = FIXED_OPTIONS.some((name) => name in changes && changes[name] !== session[name]);
  return unlessRefused(
    changesFixed && session.status !== 'setup' ? 'fixedWhileLive' : refusal,
    'settingsChanged',
    changes,
  );
}

/** Everything that a session lacks before it can start, as refusal codes. */
export const missingForStart = (state) => [
  ...(rankings(state).some(({ players }) => players.length >= 2) ? [] : ['needsPlayers']),
  ...(state.plan.length > 0 ? [] : ['needsCourt']),
];

const NEXT_STATUSES = { setup: ['live'], live: ['paused', 'closed'], paused: ['live', 'closed'], closed: ['live'] };

export function statusChanged(state, payload) {
  const { status } = state.session;
  if (status === payload.status) return ALREADY_DONE;
  if (!NEXT_STATUSES[status].includes(payload.status)) return { refusal: 'invalid' };
  return unlessRefused(status === 'setup' ? missingForStart(state)[0] : null, 'statusChanged', payload);
}

export const classLeft = ({ session }, payload, { at }) =>
  unlessRefused(session.status === 'setup' ? 'notStarted' : null, 'classLeft', { ...payload, at });

export const classResumed = (state, _payload, { at }) =>
  isLeft(state) ? unlessRefused(null, 'classResumed', { at }) : ALREADY_DONE;

/** Only a new or renamed pool is refused for its label: an older save may hold both "A" and "Pool A". */
function poolsRefusal(state, pools) {
  if (pools.length > LIMITS.pools) return 'tooManyPools';
  if (!distinct(pools.map((pool) => pool.id))) return 'invalid';
  const isUnchanged = (pool) => state.pools.some(({ id, name }) => id === pool.id && name === pool.name);
  const sharesLabel = (pool) =>
    [GENERAL_POOL, ...pools].some((other) => other !== pool && poolKey(other) === poolKey(pool));
  return pools.some((pool) => !isUnchanged(pool) && sharesLabel(pool)) ? 'poolNameTaken' : null;
}

function playersRefusal(state, players, hasPool) {
  if (!distinct(players.map((player) => player.id))) return 'invalid';
  let headcount = activePlayers(state).length;
  for (const player of players) {
    const before = playerOf(state, player.id);
    const wasThere = before !== undefined && !before.removed;
    if (!wasThere && player.removed) return 'playerGone';
    if (before?.currentCourtId) return 'playerBusy';
    if (!player.removed && !hasPool(player)) return 'poolGone';
    headcount += (wasThere ? 0 : 1) - (player.removed ? 1 : 0);
  }
  return headcount > Math.max(LIMITS.players, activePlayers(state).length) ? 'tooManyPlayers' : null;
}

/** `players` are added, replaced or brought back. `pools`, if given, is the whole list; a dropped pool's players go to General. */
export function rosterChanged(state, payload, { at }) {
  const { pools = state.pools, players: named } = payload;
  const hasPool = (player) => isInKnownPool(player, pools);
  const displaced = activePlayers(state).filter((one) => !hasPool(one) && !named.some(({ id }) => id === one.id));
  const players = [...named, ...displaced.map((player) => ({ ...rosterEntry(player), poolId: null }))];
  const refusal = poolsRefusal(state, pools) ?? playersRefusal(state, players, hasPool);
  return unlessRefused(refusal, 'rosterChanged', { ...payload, players, at });
}

export function courtsChanged(state, payload) {
  const kept = (court) => payload.courts.some((next) => Object.keys(next).every((key) => next[key] === court[key]));
  const disturbsMatch = state.courts.some((court) => court.occupiedByMatchId && !kept(court));
  if (payload.courts.length === 0 && state.session.status !== 'setup') return { refusal: 'lastCourt' };
  return unlessRefused(disturbsMatch ? 'courtBusy' : planRefusal(payload.courts), 'courtsChanged', payload);
}

export const deviceChanged = (_state, payload) => unlessRefused(null, 'deviceChanged', payload);

/** Beyond a full class, tablets that are gone and left nothing behind make way, so the list cannot be swollen. */
export function deviceAdmitted(state, { deviceId, connectedIds }) {
  if (deviceOf(state, deviceId)) return ALREADY_DONE;
  const surplus = Math.max(0, state.devices.length + 1 - LIMITS.connectedTablets);
  const forgottenIds = state.devices
    .filter(({ id, removed }) => surplus > 0 && !removed && !connectedIds.includes(id) && !hasPlayed(state, id))
    .slice(-surplus)
    .map(({ id }) => id);
  const names = new Set(state.devices.filter(({ id }) => !forgottenIds.includes(id)).map(({ name }) => name));
  let number = 1;
  while (names.has(`Tablet ${number}`)) number += 1;
  const device = { id: deviceId, name: `Tablet ${number}`, removed: false };
  return unlessRefused(null, 'deviceAdmitted', { device, forgottenIds });
}

export const dateNoted = (state, reading) =>
  isNewReading(state, reading) ? unlessRefused(null, 'dateNoted', reading) : ALREADY_DONE;
