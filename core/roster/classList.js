import { LIMITS } from '../limits.js';
import { foldText } from '../rules/names.js';
import { GENERAL_POOL } from '../rules/pools.js';
import { createNamer } from './uniqueNames.js';
import { nameSplitterFor } from './wholeNames.js';

/** Rows that gradebooks and registers put among the pupils. */
const NO_PUPIL =
  /^(points possible|student test|test student|(class |overall |group )?average|moyennes?( de (la )?classe)?|durchschnitt|promedio|(grand )?total(es)?|summe|gesamt|anzahl|effectif)( ?:.*| \d.*)?$/;

function nameReader({ rows }, { last, secondLast, first, whole, team }) {
  const cell = (cells, index) => cells[index] ?? '';
  if (last !== undefined)
    return (cells) => [`${cell(cells, last)} ${cell(cells, secondLast)}`.trim(), cell(cells, first)];
  if (whole === undefined) return (cells) => [cell(cells, team ?? first), ''];
  const split = nameSplitterFor(rows.map(({ cells }) => cell(cells, whole)));
  return (cells) => split(cell(cells, whole));
}

function rowError({ lastName, firstName, pool }, cells, { headers }, columns) {
  const text = foldText(`${lastName} ${firstName}`.trim());
  if (text === '') return 'No name';
  if (NO_PUPIL.test(text) || /^[ -@[-`{-~]+$/.test(text)) return 'Not a pupil';
  if (headers?.every((header, index) => header === (cells[index] ?? ''))) return 'The header again';
  if (lastName === '') return 'No last name';
  if (firstName === '' && columns.first !== undefined && columns.last !== undefined) return 'No first name';
  if (Math.max(lastName.length, firstName.length, pool.length) > LIMITS.nameLength) {
    return `A name is over ${LIMITS.nameLength} characters`;
  }
  // An unquoted comma in a name pushes the pool one column on.
  const shifted = headers && columns.pool !== undefined && cells.slice(headers.length).some(Boolean);
  return shifted ? 'More columns than the header' : null;
}

/** Pool names match ignoring case, and the first spelling wins. */
function createPoolMatcher(existing) {
  const names = new Map([
    ['', null],
    [GENERAL_POOL.name.toLowerCase(), null],
    ...existing.map((name) => [name.toLowerCase(), name]),
  ]);
  return {
    match: (name) =>
      (names.has(name.toLowerCase()) ? names : names.set(name.toLowerCase(), name)).get(name.toLowerCase()),
    all: () => [...names.values()].filter((name) => name !== null),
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

/**
 * What importing a table (see table.js) with these columns would do to a class that has the `existing` players and
 * pool names. Each of `rows` has `{line, lastName, firstName, pool, error}`, and `players` are those without an
 * error. `refusal` is the message if nothing may be imported.
 */
export function previewClassList(table, columns = table.columns, existing = { players: [], pools: [] }) {
  const readName = nameReader(table, columns);
  const unique = createNamer(existing.players);
  const pools = createPoolMatcher(existing.pools);
  const rows = table.rows.map(({ line, cells }) => {
    const [lastName, firstName] = readName(cells);
    const row = { line, lastName, firstName, pool: cells[columns.pool] ?? '' };
    const error = rowError(row, cells, table, columns);
    return error ? { ...row, error } : { ...unique(row), pool: pools.match(row.pool), error };
  });
  const players = rows.filter((row) => !row.error);
  const refusal =
    players.length === 0
      ? 'No row has a usable name. Check which columns hold the names.'
      : limitRefusal(existing.players.length + players.length, pools.all().length);
  return { rows, players, skipped: rows.length - players.length, pools: pools.all(), refusal };
}

/** The `rosterChanged` payload that adds a preview's players, and any new pools, to a session. */
export function importPayload(preview, existingPools, newId) {
  const pools = preview.pools.map((name) => existingPools.find((pool) => pool.name === name) ?? { id: newId(), name });
  const players = preview.players.map(({ lastName, firstName, pool }) => {
    return {
      id: newId(),
      lastName,
      firstName,
      poolId: pools.find(({ name }) => name === pool)?.id ?? null,
      removed: false,
    };
  });
  return { pools, players };
}
