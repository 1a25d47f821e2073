// What goes wrong. Each fault returns its own repair, which may be null.
import { writeSaveFile } from '../../storage/saveFile.js';
import { copyOf } from '../../sync/host/newRecords.js';
import { START } from '../support/virtualClock.js';
import { noteCopy } from './copies.js';

const HOUR = 3600_000;

function cut({ random }, device) {
  device.transport.cut(random.pick(['reset', 'silent']));
  return () => device.transport.restore();
}

function badLink(field, fault, healthy) {
  return ({ random }, device) => {
    device.transport.faults[field] = fault(random);
    return () => (device.transport.faults[field] = healthy);
  };
}

const untouched = (frame) => [frame];
const altered = (frame) => frame.map((byte, place) => (place === frame.length - 1 && place > 16 ? byte ^ 1 : byte));
const slowLink = badLink(
  'delay',
  (random) => () => random.between(1, 900),
  () => 1,
);
const lossyLink = badLink('tamper', (random) => (frame) => (random.chance(0.1) ? [] : [frame]), untouched);
const echoingLink = badLink(
  'tamper',
  (random) => (frame) => (random.chance(0.1) ? [frame, frame] : [frame]),
  untouched,
);
const manglingLink = badLink('tamper', (random) => (frame) => [random.chance(0.1) ? altered(frame) : frame], untouched);

function stall({ link }) {
  link.isStalled = true;
  return () => (link.isStalled = false);
}

function resetAll({ guests, hosts }) {
  for (const { transport } of [...hosts, ...guests]) {
    const faults = { ...transport.faults };
    transport.cut('reset');
    Object.assign(transport.faults, faults);
  }
  return null;
}

function narrowing({ link, random, shape }) {
  Object.assign(link, { kbit: random.pick([30, 50, 100]), roundTripMs: random.pick([300, 1000, 4000]) });
  return () => Object.assign(link, shape);
}

function wrongClock({ random, diary }, device) {
  device.skew = random.pick([random.between(-3 * HOUR, 3 * HOUR), 365 * 24 * HOUR, -START]);
  diary.noteGap(device);
  return () => {
    device.skew = 0;
    diary.noteGap(device);
  };
}

function fullStorage(_world, device) {
  device.full = true;
  return () => (device.full = false);
}

function slowStorage({ random }, device) {
  Object.assign(device, { writeMs: () => random.between(1, 700), landsEarly: random.chance(0.5) });
  return () => (device.writeMs = () => 1);
}

/** Nothing can keep a result that was neither saved nor sent when its tablet died. */
function crash(world, device) {
  if (!device.tablet || device.isAsleep) return null;
  for (const entry of world.diary.submissions)
    if (entry.tablet === device.tablet && !entry.isSaved) entry.isExcused = true;
  world.diary.noteGap(device);
  if (device === world.teacher) noteCopy(world);
  device.crash();
  return () => world.boot(device);
}

function sleep({ diary }, device) {
  if (!device.tablet || device.isAsleep) return null;
  diary.noteGap(device);
  return device.sleep();
}

function killRelay({ hub, laptop }) {
  hub.kill();
  return async () => hub.restart(await laptop?.openKeeper());
}

async function moveTo(world, file) {
  noteCopy(world);
  const spare = await world.openFile(file);
  world.hosts.push(spare);
  world.takeOver(spare);
}

/** The teacher's storage is wiped, and the session is opened from the laptop's copy. */
function wipedHost(world) {
  const { teacher, laptop, key, sessionId } = world;
  if (world.hasMoved || !laptop.hasCopy(sessionId) || !crash(world, teacher)) return null;
  world.hasMoved = true;
  teacher.disk.entries.clear();
  return async () => moveTo(world, writeSaveFile({ key, ...copyOf(await laptop.readCopy(sessionId)) }));
}

/** The last save file is opened on a spare, which is the teacher's tablet from now on. The old one is left running. */
function secondHost(world) {
  return async () => {
    if (!world.file || world.hasMoved) return;
    world.hasMoved = true;
    await moveTo(world, world.file);
  };
}

const FAULTS = [
  ...[cut, cut, cut, slowLink, lossyLink, echoingLink, manglingLink, stall, resetAll, narrowing, wrongClock],
  ...[fullStorage, slowStorage, crash, crash, crash, sleep, killRelay],
];

export function injectFault(world) {
  const { random, teacher, guests, laptop } = world;
  const move = laptop && random.chance(0.5) ? wipedHost : secondHost;
  const fault = random.chance(laptop ? 0.08 : 0.03) ? move : random.pick(FAULTS);
  return fault(world, random.chance(0.25) ? teacher : random.pick(guests));
}
