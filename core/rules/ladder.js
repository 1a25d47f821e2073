/** Ranking order: more points, then fewer matches played, then name. */
const compare = (a, b) => b.points - a.points || a.matchesPlayed - b.matchesPlayed || (a.nameKey < b.nameKey ? -1 : 1);

/** How many rows of an ordered pool stand above `row`. */
function placesAbove(pool, row) {
  let low = 0;
  let high = pool.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (pool[middle] !== row && compare(pool[middle], row) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Keeps each pool in ranking order while its rows change, so that a rank costs a binary search.
 * A removed player is in no pool's order, and `rankOf` gives the place that they would take.
 */
export function createLadder(players) {
  const rows = new Map(players.map((player) => [player.id, { ...player }]));
  const pools = new Map();
  const poolOf = ({ poolId }) => pools.get(poolId) ?? pools.set(poolId, []).get(poolId);
  for (const row of rows.values()) if (!row.removed) poolOf(row).push(row);
  for (const pool of pools.values()) pool.sort(compare);

  function enter(row) {
    if (!row.removed) poolOf(row).splice(placesAbove(poolOf(row), row), 0, row);
  }

  return {
    get: (id) => rows.get(id),
    rankOf: (row) => placesAbove(poolOf(row), row) + 1,
    add(row) {
      rows.set(row.id, row);
      enter(row);
    },
    change(row, fields) {
      if (!row.removed) poolOf(row).splice(placesAbove(poolOf(row), row), 1);
      enter(Object.assign(row, fields));
    },
    /** Every row with its rank, in ranking order. Removed players come last, with no rank. */
    ranked() {
      for (const row of rows.values()) row.rank = null;
      for (const pool of pools.values()) pool.forEach((row, index) => (row.rank = index + 1));
      return [...rows.values()].sort((a, b) => a.removed - b.removed || compare(a, b));
    },
  };
}
