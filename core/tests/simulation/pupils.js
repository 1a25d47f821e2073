// What pupils do on any tablet, sensible or not.
import { activePlayers } from '../../session/state.js';
import { addPoints, startMatch, submitMatch } from '../../sync/tablet.js';
import { pairOf } from './diary.js';

/** Returns the id of the match, if it starts. */
function begin({ random, diary, clock }, device, [a, b]) {
  const state = device.state();
  const bonus = () => random.pick(['offensive', 'defensive']);
  const contract = () => random.between(1, state.session.winningScore);
  const bonuses = state.session.mode === 'bonusRace' && {
    bonusA: bonus(),
    bonusB: bonus(),
    contractA: contract(),
    contractB: contract(),
  };
  const free = state.courts.filter((court) => !court.occupiedByMatchId || random.chance(0.1));
  const choices = { courtId: random.pick(free)?.id ?? 'none', playerAId: a, playerBId: b, ...bonuses };
  const { status, matchId } = startMatch(device.tablet, choices);
  if (status === 'refused') return null;
  diary.matches.set(matchId, { pair: pairOf(choices), players: [a, b], device, startedAt: clock.uptime() });
  return matchId;
}

function beginAny(world, device) {
  const { random } = world;
  const idle = activePlayers(device.state()).filter((player) => !player.currentCourtId || random.chance(0.1));
  const a = random.pick(idle);
  if (a) begin(world, device, [a.id, random.pick(idle.filter((other) => other.poolId === a.poolId)).id]);
}

/** Submits, and writes down what was submitted. It is owed once the tablet says that it is saved. */
function handIn({ diary, clock }, device, match, wasRolledBack = false) {
  const { tablet } = device;
  const entry = { match, device, tablet, endedAt: clock.uptime(), wasRolledBack, isSaved: false, isExcused: false };
  const { status, submissionId } = submitMatch(tablet, match);
  if (status === 'refused') return;
  diary.submissions.push(Object.assign(entry, { submissionId }));
  tablet.saved().then((isSaved) => (entry.isSaved = isSaved));
}

/** A pair whose result is stuck on another tablet enter it again on this one. */
function enterAgain(world, device) {
  const isFree = (id) => device.state().players.some((player) => player.id === id && !player.currentCourtId);
  const isStuck = ({ device: other, arrivedAt, endedAt, match }) =>
    other !== device &&
    !arrivedAt &&
    world.clock.uptime() - endedAt > 3000 &&
    [match.playerAId, match.playerBId].every(isFree);
  const stuck = world.diary.submissions.findLast(isStuck);
  const matchId = stuck && begin(world, device, [stuck.match.playerAId, stuck.match.playerBId]);
  if (!matchId) return beginAny(world, device);
  device.tablet.act('scoreChanged', { matchId, scoreA: stuck.match.scoreA, scoreB: stuck.match.scoreB });
  handIn(
    world,
    device,
    device.state().live.find(({ id }) => id === matchId),
  );
}

function rescue(world, device, { match }) {
  const { random } = world;
  const courtId = random.pick(device.state().courts).id;
  if (random.chance(0.4)) handIn(world, device, match, true);
  else if (random.chance(0.7)) device.tablet.act('matchStarted', { match: { ...match, courtId } });
  else abandon(world, device, match);
}

function abandon({ diary }, device, { id }) {
  if (device.tablet.act('matchAbandoned', { matchId: id }).status !== 'refused') diary.noteDeed('ended', id);
}

function tap({ random, diary }, device, { id, scoreA, scoreB }, step) {
  const side = random.pick(['A', 'B']);
  const score = side === 'A' ? [Math.max(0, scoreA + step), scoreB] : [scoreA, Math.max(0, scoreB + step)];
  if (addPoints(device.tablet, id, side, step).status !== 'refused')
    diary.lastTaps.set(id, { device, tablet: device.tablet, score });
}

export function pupilActs(world, device) {
  const { random } = world;
  const { tablet } = device;
  const { state, deviceId, rolledBackMatches = [] } = device.view();
  if (!state) return;
  if (rolledBackMatches.length > 0 && random.chance(0.5)) return rescue(world, device, rolledBackMatches[0]);
  const match = random.pick(state.live.filter((live) => live.deviceId === deviceId));
  if (!match) return random.chance(0.5) ? enterAgain(world, device) : beginAny(world, device);

  const roll = random.between(1, 100);
  if (roll <= 70) tap(world, device, match, roll <= 65 ? 1 : -1);
  else if (roll <= 74) tablet.act('matchMoved', { matchId: match.id, courtId: random.pick(state.courts).id });
  else if (roll <= 76) abandon(world, device, match);
  else handIn(world, device, match);
}
