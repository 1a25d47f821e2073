// What goes wrong. Each fault returns its own repair, which may be null.
import { createMemoryStorage } from '../../memoryStorage.js';
import { readSaveFile } from '../../session/saveFile.js';
import { hostSlot, recordFromFile } from '../../sync/host/record.js';

const HOURS_3 = 3 * 3600_000;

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
const slowLink = badLink(
  'delay',
  (random) => () => random.between(1, 900),
  () => 1,
);
const lossyLink = badLink('tamper', (random) => (frame) => (random.chance(0.2) ? [] : [frame]), untouched);
const echoingLink = badLink(
  'tamper',
  (random) => (frame) => (random.chance(0.3) ? [frame, frame] : [frame]),
  untouched,
);

function wrongClock({ random }, device) {
  device.skew = random.between(-HOURS_3, HOURS_3);
  return null;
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
  if (!device.tablet) return null;
  for (const entry of world.ledger) if (entry.tablet === device.tablet && !entry.saved) entry.excused = true;
  device.crash();
  return () => world.boot(device);
}

function killRelay({ hub }) {
  hub.kill();
  return () => hub.restart();
}

function openOlderFile(world) {
  const { teacher, file, env, sessionId } = world;
  const reboot = file && crash(world, teacher);
  if (!reboot) return null;
  return async () => {
    const slot = hostSlot(sessionId, { ...env, storage: createMemoryStorage(teacher.disk.entries) });
    await slot.write(recordFromFile(readSaveFile(file), await slot.read(), env));
    world.openedFile = true;
    await reboot();
  };
}

const FAULTS = [
  cut,
  cut,
  cut,
  slowLink,
  lossyLink,
  echoingLink,
  wrongClock,
  fullStorage,
  slowStorage,
  crash,
  crash,
  crash,
  killRelay,
];

export function injectFault(world) {
  const { random, teacher, guests } = world;
  const fault = random.chance(0.02) ? openOlderFile : random.pick(FAULTS);
  return fault(world, random.chance(0.25) ? teacher : random.pick(guests));
}
