// What pupils do on any tablet, sensible or not.
import { activePlayers } from '../../session/state.js';
import { addPoints, startMatch, submitMatch } from '../../sync/tablet.js';

function begin({ random }, tablet, state) {
  const idle = activePlayers(state).filter((player) => !player.currentCourtId || random.chance(0.1));
  const a = random.pick(idle);
  if (!a) return;
  const b = random.pick(idle.filter((other) => other.poolId === a.poolId));
  const bonus = () => random.pick(['offensive', 'defensive']);
  const contract = () => random.between(1, state.session.winningScore);
  const bonuses = state.session.mode === 'bonusRace' && {
    bonusA: bonus(),
    bonusB: bonus(),
    contractA: contract(),
    contractB: contract(),
  };
  startMatch(tablet, { courtId: random.pick(state.courts).id, playerAId: a.id, playerBId: b.id, ...bonuses });
}

/** Submits, and writes down what was submitted. It is owed once the tablet says that it is saved. */
function handIn({ ledger }, device, match) {
  const { tablet } = device;
  function act(type, payload) {
    const refusal = tablet.act(type, payload);
    if (refusal) return;
    const entry = { ticket: payload.ticket, match, tablet, saved: false, excused: false };
    ledger.push(entry);
    tablet.saved().then((saved) => (entry.saved = saved));
  }
  submitMatch({ ...tablet, act }, match);
}

function rescue(world, device, { match }) {
  const { random } = world;
  const { tablet } = device;
  const courtId = random.pick(device.state().courts).id;
  if (random.chance(0.4)) handIn(world, device, match);
  else if (random.chance(0.7)) tablet.act('matchStarted', { match: { ...match, courtId } });
  else tablet.discard(match.id);
}

export function pupilActs(world, device) {
  const { random } = world;
  const { tablet } = device;
  const { state, deviceId, stranded = [] } = device.view();
  if (!state) return;
  if (stranded.length > 0 && random.chance(0.5)) return rescue(world, device, stranded[0]);
  const match = random.pick(state.live.filter((live) => live.deviceId === deviceId || random.chance(0.01)));
  if (!match) return begin(world, tablet, state);

  const roll = random.between(1, 100);
  if (roll <= 65) addPoints(tablet, match.id, random.pick(['A', 'B']), 1);
  else if (roll <= 70) addPoints(tablet, match.id, random.pick(['A', 'B']), -1);
  else if (roll <= 74) tablet.act('matchMoved', { matchId: match.id, courtId: random.pick(state.courts).id });
  else if (roll <= 76) tablet.act('matchAbandoned', { matchId: match.id });
  else handIn(world, device, match);
}
