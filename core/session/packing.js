// The compact form of a session, for snapshots, storage and save files. The history is nearly all of a session, so
// matches become rows of numbers that point into a table of the ids and point values that they share.
import { planRefusal } from './courtPlan.js';
import { checked, sessionSource } from './schemas.js';
import { courtOf, fromSource, isInKnownPool, playerOf, playersOf } from './state.js';

function createTable() {
  const table = [];
  const places = new Map();
  const place = (key, value = key) => places.get(key) ?? places.set(key, table.push(value) - 1).get(key);
  return { table, place };
}

function packMatch(match, place) {
  const { basePoints, gapFactor, bonusValue } = match.options;
  const row = [
    match.id,
    place(match.courtId),
    place(match.playerAId),
    place(match.playerBId),
    match.scoreA,
    match.scoreB,
    place(`${basePoints} ${gapFactor} ${bonusValue}`, match.options),
    place(match.deviceId),
    match.startedAt,
    match.challengerId === null ? 0 : 1,
  ];
  const choices = [match.bonusA, match.bonusB, match.contractA, match.contractB];
  return choices.every((choice) => choice === null) ? row : row.concat(choices);
}

function unpackMatch(row, table) {
  const [id, court, a, b, scoreA, scoreB, options, device, startedAt, challenged] = row;
  const [bonusA = null, bonusB = null, contractA = null, contractB = null] = row.slice(10);
  return {
    id,
    courtId: table[court],
    playerAId: table[a],
    playerBId: table[b],
    scoreA,
    scoreB,
    bonusA,
    bonusB,
    contractA,
    contractB,
    options: table[options],
    challengerId: challenged ? table[a] : null,
    deviceId: table[device],
    startedAt,
    status: 'inProgress',
  };
}

function packResult(result, place) {
  const { ticket, courtNumber, startedAt, endedAt, receivedAt, status } = result;
  return [packMatch(result, place), ticket, courtNumber, endedAt - startedAt, receivedAt, status === 'deleted' ? 1 : 0];
}

function unpackResult([row, ticket, courtNumber, duration, receivedAt, deleted], table) {
  const match = unpackMatch(row, table);
  const status = deleted ? 'deleted' : 'submitted';
  return Object.assign(match, { status, ticket, courtNumber, endedAt: match.startedAt + duration, receivedAt });
}

export function packSession(state) {
  const { session, epoch, revision, pointValues, pools, abandoned } = state;
  const { table, place } = createTable();
  return {
    ...{ session, epoch, revision, pointValues, pools, abandoned, table },
    roster: state.roster.map(({ id, lastName, firstName, poolId }) => [place(id), lastName, firstName, place(poolId)]),
    plan: state.plan.map(({ id, number, x, y, rotation }) => [place(id), number, x, y, rotation]),
    devices: state.devices.map(({ id, name, removed }) => [place(id), name, removed]),
    live: state.live.map((match) => packMatch(match, place)),
    history: state.history.map((entry) => (entry.player ? entry : packResult(entry, place))),
    refused: state.refused.map((entry) => ({ ...entry, result: packResult(entry.result, place) })),
  };
}

function expand(packed) {
  const { table } = packed;
  return {
    ...packed,
    roster: packed.roster.map(([id, lastName, firstName, pool]) => {
      return { id: table[id], lastName, firstName, poolId: table[pool], removed: false };
    }),
    plan: packed.plan.map(([id, number, x, y, rotation]) => ({ id: table[id], number, x, y, rotation })),
    devices: packed.devices.map(([id, name, removed]) => ({ id: table[id], name, removed })),
    live: packed.live.map((row) => unpackMatch(row, table)),
    history: packed.history.map((entry) => (entry.player ? entry : unpackResult(entry, table))),
    refused: packed.refused.map((entry) => ({ ...entry, result: unpackResult(entry.result, table) })),
  };
}

/** Whether everything that a screen will look up is there. */
export function holdsTogether(state) {
  const hasPlayers = (match, strangers) => playersOf(state, match, strangers).every(Boolean);
  const hasPool = (player) => player.removed || isInKnownPool(player, state.pools);
  return (
    planRefusal(state.plan) === null &&
    state.players.every(hasPool) &&
    state.live.every((match) => hasPlayers(match) && courtOf(state, match.courtId)) &&
    state.history.every(
      (entry) => entry.player ?? (playerOf(state, entry.playerAId) && playerOf(state, entry.playerBId)),
    ) &&
    state.refused.every(({ result, strangers }) => hasPlayers(result, strangers))
  );
}

/** The session, or null if `packed` is anything but a whole and sound one. */
export function unpackSession(packed) {
  try {
    const state = fromSource(checked(sessionSource, expand(packed)));
    return holdsTogether(state) ? state : null;
  } catch {
    return null;
  }
}
