// What the teacher does during a lesson.
import { newId } from '../../ids.js';
import { nextCourt } from '../../session/courtPlan.js';
import { writeSaveFile } from '../../session/saveFile.js';
import { TEACHER, activePlayers, countedResults, rosterEntry, undecidedResults } from '../../session/state.js';
import { player } from '../support/classroom.js';

function correct({ random, touched }, state, act) {
  const result = random.pick(countedResults(state));
  if (!result) return;
  touched.add(result.id);
  if (random.chance(0.5)) act('matchDeleted', { matchId: result.id });
  else act('matchEdited', { matchId: result.id, scoreA: random.between(0, 21), scoreB: random.between(0, 21) });
}

function decideRefused({ random, touched }, state, act) {
  const entry = random.pick(undecidedResults(state));
  if (!entry) return;
  touched.add(entry.result.id);
  act('refusalDecided', { ticket: entry.result.ticket, counted: random.chance(0.6) });
}

function rescueCourt({ random }, state, act) {
  const match = random.pick(state.live);
  if (!match) return;
  if (random.chance(0.3)) act('matchAbandoned', { matchId: match.id });
  else
    act('matchHandedOver', {
      matchId: match.id,
      deviceId: random.pick([TEACHER, ...state.devices.map(({ id }) => id)]),
    });
}

function changeRoster({ random }, state, act) {
  const poolId = random.pick([null, ...state.pools.map(({ id }) => id)]);
  const newcomer = player(newId(random.bytes), poolId);
  const someone = rosterEntry(random.pick(activePlayers(state)) ?? newcomer);
  const changes = [
    newcomer,
    { ...someone, poolId },
    { ...someone, lastName: `N${random.between(0, 99)}` },
    { ...someone, removed: true },
  ];
  act('rosterChanged', { players: [random.pick(changes)] });
}

function changeCourts({ random }, { plan }, act) {
  const dropped = plan.length > 1 && random.chance(0.5) ? random.pick(plan) : null;
  const courts = dropped ? plan.filter((court) => court !== dropped) : [...plan, nextCourt(newId(random.bytes), plan)];
  act('courtsChanged', { courts });
}

const changeValues = ({ random }, _state, act) =>
  act('settingsChanged', { basePoints: random.between(1, 30), gapFactor: random.between(0, 300) / 100 });

const interrupt = ({ random }, _state, act) =>
  act('statusChanged', { status: random.pick(['paused', 'paused', 'closed']) });

function removeTablet({ random }, state, act) {
  const device = random.pick(state.devices);
  if (device) act('deviceChanged', { device: { ...device, removed: !device.removed } });
}

function save(world, state) {
  world.file = writeSaveFile({ key: world.key, code: world.teacher.view().code, state });
}

const DEEDS = [
  correct,
  correct,
  decideRefused,
  decideRefused,
  rescueCourt,
  rescueCourt,
  changeRoster,
  changeRoster,
  changeCourts,
  changeValues,
  interrupt,
  removeTablet,
  save,
];

export function teacherActs(world) {
  const { tablet } = world.teacher;
  const { state } = tablet.getView();
  if (state.session.status !== 'live' && world.random.chance(0.8)) tablet.act('statusChanged', { status: 'live' });
  else world.random.pick(DEEDS)(world, state, tablet.act);
}
