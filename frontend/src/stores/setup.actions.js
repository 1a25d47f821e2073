import { importPayload } from '@scorer/core/roster/classList';
import { createNamer } from '@scorer/core/roster/uniqueNames';
import { nextCourt, snapped, withCourtTurned } from '@scorer/core/session/courtPlan';
import { activePlayers, playerOf, rosterEntry } from '@scorer/core/session/state';
import { uuid } from '../services/environment';
import { pickFile } from '../services/files';
import { attempt } from './attempt';
import { fetchClassListReader } from './classListReader';
import { done, refused, refusedAs } from './outcome';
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

export const importClassList = (preview) =>
  actAsTeacher('rosterChanged', importPayload(preview, currentState().pools, uuid));

export const changePlayer = (id, fields) =>
  actAsTeacher('rosterChanged', { players: [{ ...rosterEntry(playerOf(currentState(), id)), ...fields }] });

/** Adds a player, or replaces the one with that id. A name that is taken gets a number. */
export function savePlayer({ id = uuid(), ...fields }) {
  const unique = createNamer(activePlayers(currentState()).filter((other) => other.id !== id));
  return actAsTeacher('rosterChanged', { players: [unique({ id, ...fields, removed: false })] });
}

const setPools = (pools) => actAsTeacher('rosterChanged', { pools, players: [] });

export function addPool() {
  const { pools } = currentState();
  const name = [...'ABCDEFGH'].find((letter) => !pools.some((pool) => pool.name.toUpperCase() === letter));
  return setPools([...pools, { id: uuid(), name }]);
}

export const renamePool = (id, name) =>
  setPools(currentState().pools.map((pool) => (pool.id === id ? { id, name } : pool)));
export const removePool = (id) => setPools(currentState().pools.filter((pool) => pool.id !== id));

function setCourts(courts) {
  const outcome = actAsTeacher('courtsChanged', { courts });
  if (outcome.refusal !== 'courtBusy') return outcome;
  return refused('A court in use cannot be changed until its match is over', outcome.refusal);
}

export const removeCourt = (id) => setCourts(currentState().plan.filter((court) => court.id !== id));

export function addCourt() {
  const { plan } = currentState();
  const court = nextCourt(uuid(), plan);
  return court ? setCourts([...plan, court]) : refusedAs('courtsOverlap');
}

/** The court lands on the free cell nearest to `{x, y}`. */
export function placeCourt(id, { x, y }) {
  const { plan } = currentState();
  const placed = snapped({ ...plan.find((court) => court.id === id), x, y }, plan);
  return setCourts(plan.map((court) => (court.id === id ? placed : court)));
}

export function turnCourt(id) {
  const { plan, live } = currentState();
  const idsInUse = live.map((match) => match.courtId);
  const courts = withCourtTurned(id, plan, idsInUse);
  const { number } = plan.find((court) => court.id === id);
  return courts ? setCourts(courts) : refused(`There is no room to turn court ${number} here`, 'courtsOverlap');
}

/** If another court has that number, the two swap, so numbers stay unique. */
export function renumberCourt(id, number) {
  const { plan } = currentState();
  const old = plan.find((court) => court.id === id).number;
  const numberOf = (court) => (court.id === id ? number : court.number === number ? old : court.number);
  return setCourts(plan.map((court) => ({ ...court, number: numberOf(court) })));
}
