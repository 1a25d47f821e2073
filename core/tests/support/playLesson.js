// Plays a scripted lesson (see ../fixtures/README.md) through the real host.
import { randomBytes } from 'node:crypto';
import { InputError } from '../../inputError.js';
import { createMemoryStorage } from '../../memoryStorage.js';
import { nextCourt } from '../../session/courtPlan.js';
import { REFUSALS } from '../../session/refusals.js';
import { activePlayers, liveMatchOf, playerOf, rosterEntry } from '../../session/state.js';
import { clockOf } from '../../sync/clock.js';
import { createHost } from '../../sync/host/host.js';
import { hostSlot, newHostRecord } from '../../sync/host/record.js';
import { startMatch, submitMatch } from '../../sync/tablet.js';

const COURT = 'court';

function play(host, { id, a, b, score: [scoreA, scoreB], bonus = [null, null], contract = [null, null] }) {
  const [bonusA, bonusB, contractA, contractB] = [...bonus, ...contract];
  const choices = { id, courtId: COURT, playerAId: a, playerBId: b, bonusA, bonusB, contractA, contractB };
  const refusal =
    startMatch(host, choices).refusal ??
    host.act('scoreChanged', { matchId: id, scoreA, scoreB }) ??
    submitMatch(host, liveMatchOf(host.getView().state, id));
  if (refusal) host.act('matchAbandoned', { matchId: id });
  return refusal;
}

function stepsFor(host, poolIdOf) {
  const entry = ({ pool, ...player }) => ({ ...player, poolId: poolIdOf(pool), removed: false });
  function changePlayer(id, fields) {
    const player = playerOf(host.getView().state, id);
    return player ? host.act('rosterChanged', { players: [{ ...rosterEntry(player), ...fields }] }) : 'playerGone';
  }
  return {
    play: (step) => play(host, step),
    edit: ({ id, score }) => host.act('matchEdited', { matchId: id, scoreA: score[0], scoreB: score[1] }),
    delete: ({ id }) => host.act('matchDeleted', { matchId: id }),
    options: ({ set }) => host.act('settingsChanged', set),
    add: ({ player, players = [player] }) => host.act('rosterChanged', { players: players.map(entry) }),
    rename: ({ id, lastName, firstName }) => changePlayer(id, { lastName, firstName }),
    move: ({ id, pool }) => changePlayer(id, { poolId: poolIdOf(pool) }),
    remove: ({ id }) => changePlayer(id, { removed: true }),
  };
}

/** Returns `{refused, standings}`, shaped like the lesson's `expect`. */
export function playLesson({ name, options, players, steps }) {
  const env = { clock: clockOf(globalThis), randomBytes, storage: createMemoryStorage() };
  const { key, record } = newHostRecord('Lesson', env);
  const host = createHost({ key, record, slot: hostSlot(record.state.session.id, env), env });

  const poolNames = new Set([...players, ...steps.map((step) => step.player ?? step)].map(({ pool }) => pool));
  const pools = [...poolNames].filter(Boolean).map((pool, index) => ({ id: `pool-${index}`, name: pool }));
  const perform = stepsFor(host, (pool) => pools.find((known) => known.name === pool)?.id ?? null);
  const unfit =
    perform.options({ set: options }) ??
    host.act('rosterChanged', { pools, players: [] }) ??
    perform.add({ players }) ??
    host.act('courtsChanged', { courts: [nextCourt(COURT, [])] }) ??
    host.act('statusChanged', { status: 'live' });
  if (unfit && unfit !== 'needsPlayers') throw new InputError(`"${name}" cannot start: ${REFUSALS[unfit]}`);

  const refused = steps.flatMap((step, index) => {
    // A class in which nobody has an opponent yet starts as soon as somebody does.
    if (unfit) host.act('statusChanged', { status: 'live' });
    return perform[step.do](step) ? [index] : [];
  });
  const rows = activePlayers(host.getView().state).map((p) => [
    p.id,
    [p.rank, p.points, p.matchesPlayed, p.challengesUsed],
  ]);
  host.stop();
  return { refused, standings: Object.fromEntries(rows) };
}
