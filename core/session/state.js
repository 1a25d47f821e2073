// A session's state is immutable. `sessionSource` in schemas.js lists what it is made from. `players`, `courts` and
// each result's deltas are derived from that here, and nowhere else.
import { byName } from '../rules/names.js';
import { DEFAULT_OPTIONS } from '../rules/options.js';
import { GENERAL_POOL } from '../rules/pools.js';
import { newcomer, replay } from './replay.js';
import { WHOLE_PARTS } from './schemas.js';

/** The scoring tablet of matches refereed on the teacher's own. No guest's id can have this form. */
export const TEACHER = 'teacher';

/** Works out who is on which court, and who is absent. */
export function withOccupancy(state) {
  const seats = new Map();
  const absent = new Set(state.absent);
  for (const match of state.live) seats.set(match.playerAId, match.courtId).set(match.playerBId, match.courtId);
  return {
    ...state,
    players: state.players.map((player) => {
      const currentCourtId = seats.get(player.id) ?? null;
      const isAbsent = absent.has(player.id);
      const isSame = player.currentCourtId === currentCourtId && player.isAbsent === isAbsent;
      return isSame ? player : { ...player, currentCourtId, isAbsent };
    }),
    courts: state.plan.map((court) => ({ ...court, occupiedByMatchId: matchOnCourt(state, court.id)?.id ?? null })),
  };
}

/** Works out the standings from the start. */
export const replayed = (source) => ({
  ...source,
  ...replay(source.roster.map(newcomer), source.history, source.session),
});

/** The state with another history. Only what follows the first difference is played again, where that is possible. */
export function withHistory(state, history) {
  let same = 0;
  while (same < history.length && history[same] === state.history[same]) same += 1;
  const undone = state.history.slice(same);
  if (undone.some((entry) => entry.player)) return replayed({ ...state, history });
  const rest = replay(state.players, history.slice(same), state.session, undone);
  return { ...state, players: rest.players, history: history.slice(0, same).concat(rest.history) };
}

export const fromSource = (source) => withOccupancy(replayed(source));

/** A `changedAt` that has every part changing at one revision. */
export const allChangedAt = (revision) =>
  Object.fromEntries([...WHOLE_PARTS, 'refusedRemoved'].map((part) => [part, revision]));

export const emptySession = ({ id, name, createdAt }) =>
  fromSource({
    session: {
      ...DEFAULT_OPTIONS,
      id,
      name,
      createdAt,
      status: 'setup',
      reopenCount: 0,
      lesson: 1,
      needsApproval: false,
    },
    epoch: 0,
    ancestors: [],
    revision: 0,
    structureRevision: 0,
    changedAt: allChangedAt(0),
    calendar: [{ at: createdAt, date: createdAt }],
    breaks: [],
    pointValues: [],
    pools: [],
    roster: [],
    absent: [],
    plan: [],
    devices: [],
    live: [],
    history: [],
    refused: [],
    decided: [],
    abandoned: [],
  });

/** Whether only taps lie between two states that the host has confirmed. */
export const differsOnlyInScores = (a, b) => a.epoch === b.epoch && a.structureRevision === b.structureRevision;

/** The score of each live match in turn, as one flat list. */
export function liveScoresOf({ live }) {
  const scores = [];
  for (const match of live) scores.push(match.scoreA, match.scoreB);
  return scores;
}

export function withLiveScores(state, scores) {
  const live = state.live.map((match, place) => {
    const [scoreA, scoreB] = [scores[2 * place], scores[2 * place + 1]];
    return match.scoreA === scoreA && match.scoreB === scoreB ? match : { ...match, scoreA, scoreB };
  });
  return { ...state, live };
}

/** Caches `compute(list)` for as long as that list lives. */
function perList(compute) {
  const cache = new WeakMap();
  return (list) => cache.get(list) ?? cache.set(list, compute(list)).get(list);
}

const indexById = perList((list) => new Map(list.map((item) => [item.id, item])));
const present = perList((players) => players.filter((player) => !player.removed));
const alphabetical = perList((players) => [...players].sort(byName));
const counted = perList((history) => history.filter((entry) => entry.status === 'submitted'));
const scorers = perList((results) => new Set(results.map(({ deviceId }) => deviceId)));

export const playerOf = (state, id) => indexById(state.players).get(id);
export const courtOf = (state, id) => state.courts.find((court) => court.id === id);
export const deviceOf = (state, id) => state.devices.find((device) => device.id === id);
export const liveMatchOf = (state, id) => state.live.find((match) => match.id === id);
export const matchOnCourt = (state, courtId) => state.live.find((match) => match.courtId === courtId);
export const resultOf = (state, id) => state.history.find((entry) => entry.id === id);
export const wasAbandoned = (state, id) => state.abandoned.some((entry) => entry.id === id);

/** Whether any match or result names this tablet. */
export const hasPlayed = ({ live, history, refused }, deviceId) =>
  [live, history, refused].some((list) => scorers(list).has(deviceId));

/** When a result ended, or a roster change was made. */
export const timeOf = (entry) => entry.at ?? entry.endedAt;

export const isTyped = (result) => result.courtId === null;

/** The class as the teacher had entered it when a result was played, without those removed by then. */
export function rosterAt({ roster, history }, result) {
  const changes = history.slice(0, history.indexOf(result)).flatMap(({ player }) => player ?? []);
  const latest = new Map([...roster, ...changes].map((player) => [player.id, player]));
  return [...latest.values()].filter(({ removed }) => !removed);
}

/** Whether a player is in General or in one of these pools. */
export const isInKnownPool = ({ poolId }, pools) => poolId === null || pools.some(({ id }) => id === poolId);

/** Players who have not been removed, in ranking order. */
export const activePlayers = (state) => present(state.players);
export const playersByName = (state) => alphabetical(activePlayers(state));
/** The results that count, oldest first. */
export const countedResults = (state) => counted(state.history);

/** What the teacher entered about a player, without their standing. */
export const rosterEntry = ({ id, lastName, firstName, poolId, removed }) => ({
  id,
  lastName,
  firstName,
  poolId,
  removed,
});

/** Both players of a match, as `[a, b]`. `unknownPlayers` stand in for any whom the session does not know. */
export const playersOf = (state, { playerAId, playerBId }, unknownPlayers = []) =>
  [playerAId, playerBId].map((id) => playerOf(state, id) ?? unknownPlayers.find((player) => player.id === id));

/** Each pool with its ranking, then General if anybody is in it or there is no other. */
export function rankings(state) {
  const withPlayers = (pool) => ({ ...pool, players: activePlayers(state).filter(({ poolId }) => poolId === pool.id) });
  const general = withPlayers(GENERAL_POOL);
  const pools = state.pools.map(withPlayers);
  return general.players.length > 0 || pools.length === 0 ? [...pools, general] : pools;
}
