// One simulated lesson: the real host, guests and relay under pupils, a teacher, rogues and faults, all from one seed.
import assert from 'node:assert/strict';
import { FORMATS, MODES } from '../../rules/options.js';
import { allAgree, createClassroom, player } from '../support/classroom.js';
import { largeSession } from '../support/largeSession.js';
import { createRandom } from '../support/random.js';
import { START } from '../support/virtualClock.js';
import { checkStandings, createChecker } from './checks.js';
import { checkCopies, isCopyCurrent } from './copies.js';
import { createDiary } from './diary.js';
import { injectFault } from './faults.js';
import { checkHandIns } from './handIns.js';
import { pupilActs } from './pupils.js';
import { createRogues } from './rogues.js';
import { letClassPlayOn, teacherActs } from './teacher.js';
import { checkLiveScores, checkResults, watchVerdicts } from './verdicts.js';

const STEPS = 400;
const LINKS = [
  {},
  {},
  { kbit: 1000, roundTripMs: 40 },
  { kbit: 100, roundTripMs: 300 },
  { kbit: 50, roundTripMs: 300 },
];

/** Once the faults stop, all must agree within this, plus the time that the link needs for the bytes allowed. */
const SETTLING = {
  ms: 80_000,
  bytesPerTablet: 12_000,
  bytesPerRecentResultPerTablet: 500,
  bytesPerResultInSnapshot: 100,
};

function drawSetup(random) {
  if (random.chance(0.15)) {
    const saved = largeSession({
      players: 36,
      results: random.pick([200, 600]),
      seed: random.between(1, 1e6),
      now: START,
    });
    return { saved, options: saved.record.state.session };
  }
  const format = random.pick(FORMATS);
  const matchCap = format === 'challenger' || random.chance(0.3) ? random.between(1, 12) : null;
  const pools = Array.from({ length: random.between(0, 3) }, (_, index) => ({
    id: `pool-${index}`,
    name: `P${index}`,
  }));
  const poolIds = [null, ...pools.map(({ id }) => id)];
  const players = Array.from({ length: random.between(8, 36) }, (_, index) =>
    player(`p${index}`, random.pick(poolIds)),
  );
  const options = { mode: random.pick(MODES), format, matchCap, winningScore: random.between(3, 21) };
  return { options, pools, players, courts: random.between(1, 14) };
}

async function createWorld(seed) {
  const random = createRandom(seed ^ 0x5eed);
  const setup = drawSetup(random);
  const room = await createClassroom({ seed, keepsCopies: seed % 2 === 1, ...setup });
  const shape = { kbit: Infinity, roundTripMs: 0, ...random.pick(LINKS) };
  const world = { ...room, options: setup.options, shape, guests: [], hosts: [room.teacher], file: null };
  Object.assign(world, {
    diary: createDiary(room.clock),
    hasMoved: false,
    isActing: false,
    afterAct: new Set(),
    longestDelayMs: room.link.longestDelayMs,
  });
  const checker = createChecker(world);

  function watch(device) {
    checker.watchHost(device);
    watchVerdicts(world, device);
  }
  async function boot(device) {
    await device.boot();
    if (world.hosts.includes(device)) watch(device);
  }
  const takeOver = (spare) => watch((world.teacher = spare));
  const addGuest = async () => world.guests.push(await room.addGuest({ address: `10.0.0.${world.guests.length + 1}` }));

  watch(world.teacher);
  for (let count = random.between(1, 12); count > 0; count -= 1) await addGuest();
  Object.assign(room.link, shape);
  return Object.assign(world, { boot, takeOver, addGuest, checkStep: checker.checkStep, rogues: createRogues(world) });
}

function acting(world, act) {
  world.isActing = true;
  act();
  world.isActing = false;
  for (const look of world.afterAct) look();
  world.afterAct.clear();
}

const isSuperseded = (host) => host.view().connection === 'superseded';

/** With every fault repaired, the teacher resumes and lets the class's tablets in. Nobody touches a guest. */
async function settle(world) {
  const { teacher, guests, hosts, clock, link, diary } = world;
  const { epoch, history } = teacher.state();
  const snapshots = guests.filter(({ view }) => view().confirmed?.epoch !== epoch).length;
  const snapshotBytes = history.length * SETTLING.bytesPerResultInSnapshot;
  const perTablet = SETTLING.bytesPerTablet + SETTLING.bytesPerRecentResultPerTablet * diary.submissions.length;
  const mostBytes = (guests.length + 1) * perTablet + snapshots * snapshotBytes;
  const [mostMs, startedAt] = [SETTLING.ms + (mostBytes * 8) / link.kbit, clock.uptime()];
  link.bytes = 0;

  const hasOneHost = () => hosts.every((host) => host === teacher || !host.tablet || isSuperseded(host));
  const isSettled = () => allAgree(teacher, guests) && hasOneHost() && isCopyCurrent(world);
  do {
    letClassPlayOn(world);
    await clock.advance(1000);
    world.checkStep();
  } while (!isSettled() && clock.uptime() - startedAt < mostMs);

  // A host that finds a newer copy on the laptop fetches it, merges it in a new epoch, and sends the outcome back.
  const allowedBytes = mostBytes + (world.laptop && teacher.state().epoch !== epoch ? snapshotBytes : 0);
  assert(link.bytes <= allowedBytes, `agreeing took ${Math.round(link.bytes)} bytes, of ${allowedBytes} allowed`);
  assert(hasOneHost(), 'two hosts run the class');
  const diverged = guests.filter((guest) => !allAgree(teacher, [guest])).length;
  if (diverged === 0) checkLiveScores(world);
  if (diverged === 0) await checkCopies(world);
  return { diverged, settledMs: clock.uptime() - startedAt };
}

/** Returns `{faults, results, counted, lost, doubled, diverged, settledMs}`. Throws if anything else is wrong. */
export async function simulateLesson(seed) {
  const world = await createWorld(seed);
  const { random, clock, guests, diary } = world;
  const faultRate = random.pick([0.005, 0.01, 0.03, 0.08]);
  // From a scramble of a minute to a lesson of a quarter of an hour. A slow link cannot carry a scramble's taps.
  const longestStepMs = random.pick(world.shape.kbit < 1000 ? [2000, 8000] : [700, 700, 2000, 8000]);
  let [repairs, faults] = [[], 0];

  async function repairUpTo(time) {
    const due = repairs.filter(({ at }) => at <= time);
    repairs = repairs.filter(({ at }) => at > time);
    for (const { repair } of due) await repair?.();
  }

  for (let step = 0; step < STEPS; step += 1) {
    await repairUpTo(clock.uptime());
    const { teacher } = world;
    const device = random.pick([teacher, ...guests]);
    if (device.tablet && !device.isAsleep) acting(world, () => pupilActs(world, device));
    if (teacher.tablet && !teacher.isAsleep && random.chance(0.07)) acting(world, () => teacherActs(world));
    if (random.chance(0.03)) world.rogues.act();
    if (random.chance(0.005) && guests.length < 14) await world.addGuest();
    // Most steps end while frames and writes are still under way, which is when a fault does the most harm.
    await clock.advance(random.chance(0.6) ? random.between(0, 5) : random.between(5, longestStepMs));
    world.checkStep();
    if (world.teacher.tablet) world.rogues.check(world.teacher.state());
    if (random.chance(faultRate)) {
      faults += 1;
      repairs.push({
        repair: injectFault(world),
        at: clock.uptime() + random.between(2000, random.pick([14_000, 60_000])),
      });
    }
  }
  world.rogues.stop();
  await clock.advance(2000);
  await repairUpTo(Infinity);
  const settled = await settle(world);
  checkStandings(world.teacher.state());
  const counted = diary.submissions.filter(({ verdict }) => verdict?.reason === null).length;
  const counts = { faults, results: diary.submissions.length, counted, ...checkResults(world), ...settled };
  if (settled.diverged === 0) await checkHandIns(world);
  return counts;
}
