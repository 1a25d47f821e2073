// One simulated lesson: the real host, guests and relay under pupils, a teacher and faults, all drawn from one seed.
import { FORMATS, MODES } from '../../rules/options.js';
import { createClassroom, player } from '../support/classroom.js';
import { createRandom } from '../support/random.js';
import { createChecker, finalCounts } from './checks.js';
import { injectFault } from './faults.js';
import { pupilActs } from './pupils.js';
import { teacherActs } from './teacher.js';

const STEPS = 400;
const SETTLE_MS = 60_000;

async function createWorld(seed) {
  const random = createRandom(seed ^ 0x5eed);
  const format = random.pick(FORMATS);
  const matchCap = format === 'challenger' || random.chance(0.3) ? random.between(2, 12) : null;
  const pools = Array.from({ length: random.between(0, 3) }, (_, index) => ({
    id: `pool-${index}`,
    name: `P${index}`,
  }));
  const poolIds = [null, ...pools.map(({ id }) => id)];
  const players = Array.from({ length: random.between(8, 36) }, (_, index) =>
    player(`p${index}`, random.pick(poolIds)),
  );
  const options = { mode: random.pick(MODES), format, matchCap, winningScore: random.between(3, 21) };
  const room = await createClassroom({ seed, options, pools, players, courts: random.between(1, 14) });

  const world = { ...room, guests: [], ledger: [], touched: new Set(), file: null, openedFile: false };
  const checker = createChecker(world);
  checker.watchHost();
  for (let count = random.between(1, 14); count > 0; count -= 1) world.guests.push(await room.addGuest());
  async function boot(device) {
    await device.boot();
    if (device === world.teacher) checker.watchHost();
  }
  return Object.assign(world, { boot, checkStep: checker.checkStep });
}

/** With every fault repaired, the teacher resumes and lets removed tablets back in. Nobody touches a guest. */
async function settle(world) {
  const { teacher, guests, clock } = world;
  teacher.tablet.act('statusChanged', { status: 'live' });
  for (const device of teacher.state().devices.filter(({ removed }) => removed)) {
    teacher.tablet.act('deviceChanged', { device: { ...device, removed: false } });
  }
  const caughtUp = ({ connection, pending, state }) =>
    connection === 'live' && pending === 0 && state.revision === teacher.state().revision;
  await clock.advance(5000);
  for (let waited = 0; waited < SETTLE_MS && !guests.every((guest) => caughtUp(guest.view())); waited += 1000) {
    await clock.advance(1000);
    world.checkStep();
  }
}

/** Returns `{faults, results, lost, doubled, diverged}`. Throws if an invariant breaks on the way. */
export async function simulateLesson(seed) {
  const world = await createWorld(seed);
  const { random, clock, teacher, guests } = world;
  const faultRate = random.pick([0.01, 0.03, 0.08]);
  let repairs = [];
  let faults = 0;

  async function repairUpTo(time) {
    const due = repairs.filter(({ at }) => at <= time);
    repairs = repairs.filter(({ at }) => at > time);
    for (const { repair } of due) await repair?.();
  }

  for (let step = 0; step < STEPS; step += 1) {
    await repairUpTo(clock.uptime());
    const device = random.pick([teacher, ...guests]);
    if (device.tablet) pupilActs(world, device);
    if (teacher.tablet && random.chance(0.07)) teacherActs(world);
    // Most steps end while frames and writes are still under way, which is when a fault does the most harm.
    await clock.advance(random.chance(0.6) ? random.between(0, 5) : random.between(5, 700));
    world.checkStep();
    if (random.chance(faultRate)) {
      faults += 1;
      repairs.push({ repair: injectFault(world), at: clock.uptime() + random.between(2000, 14_000) });
    }
  }
  await clock.advance(2000);
  await repairUpTo(Infinity);
  await settle(world);
  return { faults, results: world.ledger.length, ...finalCounts(world) };
}
