import { createLadder } from '../rules/ladder.js';
import { nameOrderKey } from '../rules/names.js';
import { pointsChange } from '../rules/points.js';
import { fieldsOf, recordedResult } from './schemas.js';

export const STARTING_POINTS = 1000;

/** A player as they join the ladder. */
export const newcomer = (player) => ({
  id: player.id,
  lastName: player.lastName,
  firstName: player.firstName,
  poolId: player.poolId,
  removed: player.removed,
  nameKey: nameOrderKey(player),
  points: STARTING_POINTS,
  matchesPlayed: 0,
  challengesUsed: 0,
  // Those of `matchesPlayed` that were in the present lesson.
  capUsed: 0,
  rank: null,
  currentCourtId: null,
  isAbsent: false,
});

function changeRoster(ladder, player) {
  const row = ladder.get(player.id);
  if (row) ladder.change(row, { ...player, nameKey: nameOrderKey(player) });
  else ladder.add(newcomer(player));
}

/** With a `sign` of -1 the result is taken back. */
function credit(ladder, row, delta, { challengerId, lesson }, session, sign = 1) {
  const challenged = challengerId !== null && challengerId !== row.id;
  ladder.change(row, {
    points: row.points + sign * delta,
    matchesPlayed: row.matchesPlayed + (challenged ? 0 : sign),
    capUsed: row.capUsed + (challenged || lesson < session.lesson ? 0 : sign),
    challengesUsed: row.challengesUsed + (challengerId === row.id ? sign : 0),
  });
}

function count(ladder, result, session) {
  const a = ladder.get(result.playerAId);
  const b = ladder.get(result.playerBId);
  const deltas = pointsChange(result, ladder.rankOf(a), ladder.rankOf(b));
  credit(ladder, a, deltas.deltaA, result, session);
  credit(ladder, b, deltas.deltaB, result, session);
  return deltas;
}

function takeBack(ladder, result, session) {
  if (result.status !== 'submitted') return;
  credit(ladder, ladder.get(result.playerAId), result.deltaA, result, session, -1);
  credit(ladder, ladder.get(result.playerBId), result.deltaB, result, session, -1);
}

const NO_CHANGE = { deltaA: 0, deltaB: 0 };

const RESULT_FIELDS = fieldsOf(recordedResult);
const BLANK_RESULT = Object.fromEntries([...RESULT_FIELDS, ...Object.keys(NO_CHANGE)].map((field) => [field, null]));

/** Results that are all filled in from one blank share a hidden class, which makes searching the history far quicker. */
function withDeltas(result, deltaA, deltaB) {
  const filled = { ...BLANK_RESULT, deltaA, deltaB };
  for (const field of RESULT_FIELDS) filled[field] = result[field];
  return filled;
}

/**
 * The one fold behind all standings: plays `entries` (results and roster changes, in time order) on from `players`.
 * `undone` are results that `players` already include, and that are taken back first.
 * Returns the ranked players, and the entries with each result's points change filled in.
 */
export function replay(players, entries, session, undone = []) {
  const ladder = createLadder(players);
  for (const result of undone) takeBack(ladder, result, session);
  const history = entries.map((entry) => {
    if (entry.player) {
      changeRoster(ladder, entry.player);
      return entry;
    }
    const { deltaA, deltaB } = entry.status === 'submitted' ? count(ladder, entry, session) : NO_CHANGE;
    return entry.deltaA === deltaA && entry.deltaB === deltaB ? entry : withDeltas(entry, deltaA, deltaB);
  });
  return { players: ladder.ranked(), history };
}
