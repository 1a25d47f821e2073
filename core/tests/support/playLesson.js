// Plays a scripted lesson (see ../fixtures/README.md) through the real host.
import { InputError } from '../../inputError.js';
import { nextCourt } from '../../session/courtPlan.js';
import { REFUSALS } from '../../session/refusals.js';
import { activePlayers, liveMatchOf, playerOf, rosterEntry } from '../../session/state.js';
import { startMatch, submitMatch } from '../../sync/tablet.js';
import { realHost } from './realTimeClass.js';

const COURT = 'court';

function play(host, { id, a, b, score: [scoreA, scoreB], bonus = [null, null], contract = [null, null] }) {
  const [bonusA, bonusB, contractA, contractB] = [...bonus, ...contract];
  const choices = { id, courtId: COURT, playerAId: a, playerBId: b, bonusA, bonusB, contractA, contractB };
  const refusal =
    startMatch(host, choices).refusal ??
    host.act('scoreChanged', { matchId: id, scoreA, scoreB }).refusal ??
    submitMatch(host, liveMatchOf(host.getView().state, id)).refusal;
  if (refusal) host.act('matchAbandoned', { matchId: id });
  return refusal;
}

function stepsFor(host, poolIdOf) {
  const act = (type, payload) => host.act(type, payload).refusal;
  const entry = ({ pool, ...player }) => ({ ...player, poolId: poolIdOf(pool), removed: false });
  function changePlayer(id, fields) {
    const player = playerOf(host.getView().state, id);
    return player ? act('rosterChanged', { players: [{ ...rosterEntry(player), ...fields }] }) : 'playerGone';
  }
  return {
    play: (step) => play(host, step),
    edit: ({ id, score: [scoreA, scoreB], a, b }) =>
      act('matchEdited', { matchId: id, scoreA, scoreB, playerAId: a, playerBId: b }),
    restore: ({ id }) => act('matchRestored', { matchId: id }),
    lesson: ({ set }) => act('lessonStarted', { lesson: host.getView().state.session.lesson + 1, settings: set }),
    absent: ({ id }) => act('registerChanged', { playerId: id, isAbsent: true }),
    present: ({ id }) => act('registerChanged', { playerId: id, isAbsent: false }),
    delete: ({ id }) => act('matchDeleted', { matchId: id }),
    options: ({ set }) => act('settingsChanged', set),
    add: ({ player, players = [player] }) => act('rosterChanged', { players: players.map(entry) }),
    rename: ({ id, lastName, firstName }) => changePlayer(id, { lastName, firstName }),
    move: ({ id, pool }) => changePlayer(id, { poolId: poolIdOf(pool) }),
    remove: ({ id }) => changePlayer(id, { removed: true }),
  };
}

/** Returns `{refused, standings}`, shaped like the lesson's `expect`. */
export function playLesson({ name, options, players, steps }) {
  const host = realHost().tablet;

  const poolNames = new Set([...players, ...steps.map((step) => step.player ?? step)].map(({ pool }) => pool));
  const pools = [...poolNames].filter(Boolean).map((pool, index) => ({ id: `pool-${index}`, name: pool }));
  const perform = stepsFor(host, (pool) => pools.find((known) => known.name === pool)?.id ?? null);
  const unfit =
    perform.options({ set: options }) ??
    host.act('rosterChanged', { pools, players: [] }).refusal ??
    perform.add({ players }) ??
    host.act('courtsChanged', { courts: [nextCourt(COURT, [])] }).refusal ??
    host.act('statusChanged', { status: 'live' }).refusal;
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
