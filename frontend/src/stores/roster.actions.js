import { importPayload } from '@scorer/core/roster/classList';
import { createNamer } from '@scorer/core/roster/uniqueNames';
import { freePoolName } from '@scorer/core/rules/pools';
import { activePlayers, isInKnownPool, playerOf, rosterEntry } from '@scorer/core/session/state';
import { uuid } from '../services/environment';
import { pickFile } from '../services/files';
import { attempt } from './attempt';
import { fetchClassListReader } from './classListReader';
import { done } from './outcome';
import { currentState } from './session.store';
import { actAsTeacher } from './teacher.actions';

/** Reads a class list that the user picks. The value is its table, or null if they cancel. */
export const chooseClassList = () =>
  attempt('read a class list', 'The file could not be read.', async () => {
    const file = await pickFile();
    if (!file) return done();
    const { readClassList } = await fetchClassListReader();
    return done(await readClassList(file));
  });

/** The value is the table in a list that was pasted or typed. */
export const readPastedList = (text) =>
  attempt('read a pasted list', 'The list could not be read.', async () => {
    const { readClassListText } = await fetchClassListReader();
    return done(readClassListText(text));
  });

export const importClassList = (preview) =>
  actAsTeacher('rosterChanged', importPayload(preview, currentState().pools, uuid));

export const changePlayer = (id, fields) =>
  actAsTeacher('rosterChanged', { players: [{ ...rosterEntry(playerOf(currentState(), id)), ...fields }] });

/** Adds a player, or replaces the one with that id. A name that is taken gets a number. */
export function savePlayer({ id = uuid(), ...fields }) {
  const unique = createNamer(activePlayers(currentState()).filter((other) => other.id !== id));
  return actAsTeacher('rosterChanged', { players: [unique({ id, ...fields, removed: false })] });
}

/** Undoes a deletion. If their pool has gone meanwhile, they come back in General. */
export function restorePlayer(player) {
  const poolId = isInKnownPool(player, currentState().pools) ? player.poolId : null;
  return savePlayer({ ...rosterEntry(player), poolId });
}

export const setAbsent = (playerId, isAbsent) => actAsTeacher('registerChanged', { playerId, isAbsent });

const setPools = (pools) => actAsTeacher('rosterChanged', { pools, players: [] });

export function addPool() {
  const { pools } = currentState();
  return setPools([...pools, { id: uuid(), name: freePoolName(pools) }]);
}

export const renamePool = (id, name) =>
  setPools(currentState().pools.map((pool) => (pool.id === id ? { id, name } : pool)));
export const removePool = (id) => setPools(currentState().pools.filter((pool) => pool.id !== id));
