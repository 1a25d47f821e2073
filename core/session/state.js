// A session's state is immutable. Its source is:
//   session      name, status and options      roster    the players when the session started
//   pools, plan  pools and court plan          history   results and later roster changes, in time order
//   devices      admitted tablets              live      matches in progress
//   pointValues  every set that was in force   refused   finished results that the host did not count
//   epoch, revision                            abandoned ids of the latest abandoned matches
// `players`, `courts` and each result's deltas are derived from that here, and nowhere else.
import { DEFAULT_OPTIONS } from '../rules/options.js';
import { newcomer, replay } from './replay.js';

/** The scoring tablet of matches refereed on the teacher's own. No guest's id can have this form. */
export const TEACHER = 'teacher';

/** Works out who is on which court. */
export function seated(state) {
  const seats = new Map();
  for (const match of state.live) seats.set(match.playerAId, match.courtId).set(match.playerBId, match.courtId);
  return {
    ...state,
    players: state.players.map((player) => {
      const currentCourtId = seats.get(player.id) ?? null;
      return player.currentCourtId === currentCourtId ? player : { ...player, currentCourtId };
    }),
    courts: state.plan.map((court) => ({ ...court, occupiedByMatchId: matchOnCourt(state, court.id)?.id ?? null })),
  };
}

/** Works out the standings from the start. */
export const replayed = (source) => ({
  ...source,
  ...replay(source.roster.map(newcomer), source.history, source.session),
});

export const fromSource = (source) => seated(replayed(source));

export const emptySession = ({ id, name, createdAt }) =>
  fromSource({
    session: { ...DEFAULT_OPTIONS, id, name, createdAt, status: 'setup', term: 0, needsApproval: false },
    epoch: 0,
    revision: 0,
    pointValues: [],
    pools: [],
    roster: [],
    plan: [],
    devices: [],
    live: [],
    history: [],
    refused: [],
    abandoned: [],
  });

/** Caches `compute(list)` for as long as that list lives. */
function perList(compute) {
  const cache = new WeakMap();
  return (list) => cache.get(list) ?? cache.set(list, compute(list)).get(list);
}

const indexById = perList((list) => new Map(list.map((item) => [item.id, item])));
const present = perList((players) => players.filter((player) => !player.removed));
const alphabetical = perList((players) => [...players].sort((a, b) => (a.nameKey < b.nameKey ? -1 : 1)));
const counted = perList((history) => history.filter((entry) => entry.status === 'submitted'));
const undecided = perList((refused) => refused.filter((entry) => !entry.decided));

export const playerOf = (state, id) => indexById(state.players).get(id);
export const courtOf = (state, id) => state.courts.find((court) => court.id === id);
export const deviceOf = (state, id) => state.devices.find((device) => device.id === id);
export const liveMatchOf = (state, id) => state.live.find((match) => match.id === id);
export const matchOnCourt = (state, courtId) => state.live.find((match) => match.courtId === courtId);
export const resultOf = (state, id) => state.history.find((entry) => entry.id === id);
export const refusedOf = (state, ticket) => state.refused.find((entry) => entry.result.ticket === ticket);

/** When a result ended, or a roster change was made. */
export const timeOf = (entry) => entry.at ?? entry.endedAt;

/** Whether a player is in General or in one of these pools. */
export const isInKnownPool = ({ poolId }, pools) => poolId === null || pools.some(({ id }) => id === poolId);

/** Players who have not been removed, in ranking order. */
export const activePlayers = (state) => present(state.players);
export const playersByName = (state) => alphabetical(activePlayers(state));
/** The results that count, oldest first. */
export const countedResults = (state) => counted(state.history);
/** Refused results that the teacher has neither counted nor dismissed. */
export const undecidedResults = (state) => undecided(state.refused);

/** What the teacher entered about a player, without their standing. */
export const rosterEntry = ({ id, lastName, firstName, poolId, removed }) => ({
  id,
  lastName,
  firstName,
  poolId,
  removed,
});

/** Both players of a match, as `[a, b]`. `strangers` stand in for any whom the session does not know. */
export const playersOf = (state, { playerAId, playerBId }, strangers = []) =>
  [playerAId, playerBId].map((id) => playerOf(state, id) ?? strangers.find((player) => player.id === id));

/** Each pool with its ranking, then General if anybody is in it or there is no other. */
export function rankings(state) {
  const withPlayers = (pool) => ({ ...pool, players: activePlayers(state).filter(({ poolId }) => poolId === pool.id) });
  const general = withPlayers({ id: null, name: 'General' });
  const pools = state.pools.map(withPlayers);
  return general.players.length > 0 || pools.length === 0 ? [...pools, general] : pools;
}
