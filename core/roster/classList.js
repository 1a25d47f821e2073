import { LIMITS } from '../limits.js';
import { foldText } from '../rules/names.js';
import { GENERAL_POOL, poolKey, poolNameOf } from '../rules/pools.js';
import { DOUBTS } from './doubts.js';
import { readEntries } from './entries.js';
import { matchKnownPlayers } from './knownPlayers.js';
import { columnsByPosition } from './positions.js';
import { createNamer } from './uniqueNames.js';

/**
 * What the teacher may change in the preview of a table (see table.js), as the app first proposes it.
 *   headerIndex, columns  as in the table
 *   nameOrder             how whole names are split (see wholeNames.js)
 *   ticks                 true or false for the index of each row that the teacher ticked or unticked
 *   bringsPools           whether players already in the class move to the pools that the list gives them
 */
export const firstChoices = ({ headerIndex, columns }) => ({
  headerIndex,
  columns,
  nameOrder: null,
  ticks: {},
  bringsPools: false,
});

/** The choices that make a pupil of the row that was taken for the header. */
export const withoutHeader = ({ rows }) => ({ headerIndex: null, columns: columnsByPosition(rows) });

const shortened = (name) => name.slice(0, LIMITS.nameLength).trim();

/** A ticked row is imported whatever it lacks, under the best name that it has. */
function usableName({ lastName, firstName, text }) {
  if (lastName === '') return { lastName: shortened(firstName || text), firstName: '' };
  return { lastName: shortened(lastName), firstName: shortened(firstName) };
}

/** Pools match by their label, ignoring case, and the first spelling wins. General's name is null. */
function createPoolMatcher(existing) {
  const names = new Map([[poolKey(GENERAL_POOL), null], ...existing.map((pool) => [poolKey(pool), pool.name])]);
  const added = [];
  const orderKey = (name) => foldText(name).replace(/\d+/g, (digits) => digits.padStart(6, '0'));
  return {
    match(written) {
      if (written === '') return null;
      const name = poolNameOf(shortened(written));
      const key = poolKey({ name });
      if (!names.has(key)) {
        names.set(key, name);
        added.push(name);
      }
      return names.get(key);
    },
    added: () => [...added].sort((a, b) => (orderKey(a) < orderKey(b) ? -1 : 1)),
  };
}

function limitRefusal(players, pools) {
  if (pools > LIMITS.pools) {
    return `This list would make ${pools} pools, and a session holds at most ${LIMITS.pools}. Use fewer, or ignore the pool column.`;
  }
  return players > LIMITS.players
    ? `This list would make ${players} players, and a session holds at most ${LIMITS.players}.`
    : null;
}

/** Gives each entry `known`: the player whom it names, or null. One who is in the class goes before a deleted one. */
function withKnownPlayers(entries, players) {
  const named = entries.filter(({ lastName, doubt }) => lastName !== '' && doubt !== 'header');
  const inClass = matchKnownPlayers(
    named,
    players.filter(({ removed }) => !removed),
  );
  const deleted = matchKnownPlayers(
    named.filter((entry) => !inClass.has(entry)),
    players.filter(({ removed }) => removed),
  );
  return entries.map((entry) => {
    if (inClass.has(entry)) return { ...entry, known: inClass.get(entry), doubt: 'inClass' };
    return { ...entry, known: null, doubt: deleted.has(entry) ? 'deleted' : entry.doubt };
  });
}

function isInOtherPool({ known, pool }, pools) {
  if (!known || pool === '') return false;
  return poolKey(pools.find(({ id }) => id === known.poolId) ?? GENERAL_POOL) !== poolKey({ name: pool });
}

/**
 * What importing a table would do to a session that has these `players` (removed ones too) and `pools`.
 *   rows      each entry (see entries.js) with `index`, `isTicked`, `known`, and `hasOtherPool` if the list puts that
 *             known player in another pool
 *   players   the ticked rows, with the name and the pool (null for General) that each will have
 *   movable   how many known players could move; those on a court cannot
 *   moves     `{player, pool}` for each who will
 *   newPools  the names of the pools to make
 *   skipped   how many rows are left out, beyond headers, titles and players already there
 *   refusal   the message if nothing may be imported, or null
 */
export function previewClassList(table, choices = firstChoices(table), session = { players: [], pools: [] }) {
  const present = session.players.filter(({ removed }) => !removed);
  const unique = createNamer(present);
  const pools = createPoolMatcher(session.pools);
  const rows = withKnownPlayers(readEntries(table.rows, choices), session.players).map((entry, index) => {
    const isTicked = entry.text !== '' && (choices.ticks[index] ?? entry.doubt === null);
    const row = { ...entry, index, isTicked, hasOtherPool: !isTicked && isInOtherPool(entry, session.pools) };
    return isTicked ? { ...row, ...unique(usableName(entry)), pool: pools.match(entry.pool) } : row;
  });
  const players = rows.filter(({ isTicked }) => isTicked);
  const movable = rows.filter(({ hasOtherPool, known }) => hasOtherPool && !known.currentCourtId);
  const moves = choices.bringsPools
    ? movable.map(({ known, pool }) => ({ player: known, pool: pools.match(pool) }))
    : [];
  const newPools = pools.added();
  const skipped = rows.filter(({ isTicked, doubt }) => !isTicked && !DOUBTS[doubt]?.isExpected).length;
  const refusal = rows.some(({ isTicked, doubt }) => isTicked || [null, 'inClass', 'deleted'].includes(doubt))
    ? limitRefusal(present.length + players.length, session.pools.length + newPools.length)
    : 'No row has a usable name. Check which columns hold the names.';
  return { rows, players, movable: movable.length, moves, newPools, skipped, refusal };
}

/** The `rosterChanged` payload that carries out a preview. */
export function importPayload({ players, moves, newPools }, existingPools, newId) {
  const pools = [...existingPools, ...newPools.map((name) => ({ id: newId(), name }))];
  const entryOf = (id, { lastName, firstName }, pool) => {
    return { id, lastName, firstName, poolId: pools.find(({ name }) => name === pool)?.id ?? null, removed: false };
  };
  const added = players.map((row) => entryOf(newId(), row, row.pool));
  const moved = moves.map(({ player, pool }) => entryOf(player.id, player, pool));
  return { pools, players: [...added, ...moved] };
}
