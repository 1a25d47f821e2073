// What the teacher does during a lesson. Each deed that can get a result refused goes into the diary.
import { newId } from '../../ids.js';
import { MODES } from '../../rules/options.js';
import { nextCourt } from '../../session/courtPlan.js';
import { TEACHER, activePlayers, countedResults, rosterEntry } from '../../session/state.js';
import { player, saveFileOf } from '../support/classroom.js';
import { pairOf } from './diary.js';

function correct({ random, diary }, state, act) {
  const result = random.pick(countedResults(state));
  if (!result) return;
  diary.touched.add(result.id);
  const score = random.chance(0.5) ? null : { scoreA: random.between(0, 21), scoreB: random.between(0, 21) };
  const { status } = act(score ? 'matchEdited' : 'matchDeleted', { matchId: result.id, ...score });
  if (status === 'done') diary.corrections.set(result.id, score);
}

function decideRefused({ random, diary, clock }, state, act) {
  const chosen = state.refused.filter(() => random.chance(0.5));
  for (const { id, submissionId, ...result } of chosen) {
    // A rogue's made-up result is in no diary, and uses up the cap once the teacher counts it.
    const players = [result.playerAId, result.playerBId];
    if (!diary.matches.has(id)) diary.matches.set(id, { pair: pairOf(result), players, startedAt: clock.uptime() });
    diary.touched.add(id);
    diary.decided.add(submissionId);
    diary.corrections.delete(id);
    diary.noteDeed('ended', id);
  }
  act('refusalsDecided', {
    submissionIds: chosen.map(({ submissionId }) => submissionId),
    counted: random.chance(0.6),
  });
}

function rescueCourt({ random, diary }, state, act) {
  const match = random.pick(state.live);
  if (!match) return;
  diary.noteDeed('ended', match.id);
  const deviceId = random.pick([TEACHER, ...state.devices.map(({ id }) => id)]);
  if (random.chance(0.3)) act('matchAbandoned', { matchId: match.id });
  else act('matchHandedOver', { matchId: match.id, deviceId });
}

function changeRoster({ random, diary }, state, act) {
  const poolId = random.pick([null, ...state.pools.map(({ id }) => id)]);
  const newcomer = player(newId(random.bytes), poolId);
  const someone = rosterEntry(random.pick(activePlayers(state)) ?? newcomer);
  const changes = [
    newcomer,
    { ...someone, poolId },
    { ...someone, lastName: `N${random.between(0, 99)}` },
    { ...someone, removed: true },
  ];
  const change = random.pick(changes);
  diary.noteDeed('player', change.id);
  if (act('rosterChanged', { players: [change] }).status === 'done') diary.pupils.set(change.id, change);
}

function changeCourts({ random }, { plan }, act) {
  const dropped = plan.length > 1 && random.chance(0.5) ? random.pick(plan) : null;
  const courts = dropped ? plan.filter((court) => court !== dropped) : [...plan, nextCourt(newId(random.bytes), plan)];
  act('courtsChanged', { courts });
}

const changeValues = ({ random }, _state, act) =>
  act('settingsChanged', { basePoints: random.between(1, 30), gapFactor: random.between(0, 300) / 100 });

function interrupt({ random, diary }, _state, act) {
  const status = random.pick(['paused', 'paused', 'paused', 'closed']);
  if (status === 'closed') diary.noteDeed('closed');
  act('statusChanged', { status });
}

/** The format stays, since the diary's check of the cap counts by it. */
function nextLesson({ random, diary }, { session }, act) {
  diary.noteDeed('lesson');
  const settings = { mode: random.pick(MODES), winningScore: random.pick([11, 15, 21]) };
  act('lessonStarted', { lesson: session.lesson + 1, settings });
}

function takeRegister({ random }, state, act) {
  const pupil = random.pick(activePlayers(state));
  if (pupil) act('registerChanged', { playerId: pupil.id, isAbsent: !pupil.isAbsent });
}

function removeTablet({ random, diary }, state, act) {
  const device = random.pick(state.devices);
  if (!device || (!device.removed && random.chance(0.5))) return;
  diary.noteDeed('tablet', device.id);
  act('deviceChanged', { device: { ...device, removed: !device.removed } });
}

const save = (world) => (world.file = saveFileOf(world.teacher));

const DEEDS = [
  ...[correct, correct, decideRefused, decideRefused, rescueCourt, rescueCourt, changeRoster, changeRoster],
  ...[changeCourts, changeValues, interrupt, removeTablet, save, nextLesson, takeRegister],
];

/** The teacher lets in the class's own tablets, and no other. */
function answerDoor({ teacher, guests }) {
  for (const id of teacher.view().waiting)
    if (guests.some((guest) => guest.id === id)) teacher.tablet.answerRequest(id, true);
}

export function teacherActs(world) {
  const { tablet } = world.teacher;
  const { state } = tablet.getView();
  answerDoor(world);
  if (state.session.status !== 'live' && world.random.chance(0.8)) tablet.act('statusChanged', { status: 'live' });
  else world.random.pick(DEEDS)(world, state, tablet.act);
}

/** The teacher resumes, and lets the class's tablets in. */
export function letClassPlayOn(world) {
  const { tablet, state } = world.teacher;
  answerDoor(world);
  tablet.act('statusChanged', { status: 'live' });
  for (const device of state().devices.filter(({ removed }) => removed)) {
    tablet.act('deviceChanged', { device: { ...device, removed: false } });
  }
}
