// The lock of a tablet that is handed to pupils. It covers the whole app, in every tab. A lock is:
//   place        the one session that may be shown
//   salt, hash   of the PIN
//   wrongPins    how many have been tried
//   retryInMs    how long until another may be tried
//   opensInMs    how long until a forgotten PIN is no longer needed, or null if nobody has asked
// Waits are saved as time left and counted on uptime: setting the date gains nothing, and they stop with the app.
import { every } from '@scorer/core/sync/clock';
import { create } from 'zustand';
import { env } from '../services/environment';
import { onOtherTabWrite, onWake } from '../services/platform';
import { refused } from './outcome';

const KEY = 'lock';
/** Every version of a lock takes the same room, so that full storage still counts wrong PINs. */
const SAVED_LENGTH = 400;
const TICK_MS = 1000;

/** `lock` is null on an unlocked tablet. `lockedByOtherTab` is whether it was made while this tab stood by. */
export const useLock = create(() => ({ lock: null, lockedByOtherTab: false }));

export const useIsLocked = () => useLock(({ lock }) => lock !== null);
export const isLocked = () => useLock.getState().lock !== null;

export const LOCKED = refused('This tablet is handed to pupils. Unlock it first.', 'locked');

/** Makes an action refuse while the tablet is locked. */
export function teacherOnly(action) {
  return (...args) => (isLocked() ? LOCKED : action(...args));
}

/** What storage held when this tab last looked, or undefined before it has. */
let savedText;
/** The uptime at which the lock's waits were right. */
let countedAt = 0;
let turn = Promise.resolve();

function inTurn(work) {
  turn = turn.then(work).catch((error) => env.reportError(error, 'lock'));
  return turn;
}

async function read(isLaunch) {
  const text = await env.storage.get(KEY);
  if (text === savedText) return;
  const wasOpen = !isLaunch && !isLocked();
  savedText = text;
  countedAt = env.clock.uptime();
  const lock = JSON.parse(text);
  useLock.setState(({ lockedByOtherTab }) => ({
    lock,
    lockedByOtherTab: lock !== null && (wasOpen || lockedByOtherTab),
  }));
}

async function write(lock) {
  const text = lock && JSON.stringify(lock).padEnd(SAVED_LENGTH);
  await (lock ? env.storage.set(KEY, text) : env.storage.remove(KEY));
  savedText = text;
}

const refresh = () => inTurn(() => read(false));

function afterWaiting(lock, ms) {
  const left = (wait) => wait && Math.max(0, Math.round(wait - ms));
  return lock && { ...lock, retryInMs: left(lock.retryInMs), opensInMs: left(lock.opensInMs) };
}

/**
 * Replaces the lock, or null, with `change(lock)`. A new lock that cannot be saved is not made, since a reload would
 * lift it. Any other change holds in this tab regardless, so that failing storage never shuts the teacher out.
 */
export function changeLock(change) {
  refresh();
  return inTurn(async () => {
    const now = env.clock.uptime();
    const before = afterWaiting(useLock.getState().lock, now - countedAt);
    const lock = change(before);
    countedAt = now;
    if (before) useLock.setState(lock ? { lock } : { lock, lockedByOtherTab: false });
    await write(lock);
    if (!before) useLock.setState({ lock, lockedByOtherTab: false });
  });
}

/** Resolves once the lock has been read from storage, or could not be. */
export const loadLock = () => inTurn(() => read(true));

/** Follows other tabs and counts the waits down, until the returned function is called. */
export function watchLock() {
  function countDown() {
    const { lock } = useLock.getState();
    if (lock?.retryInMs || lock?.opensInMs) changeLock((counted) => counted);
  }
  const stops = [onOtherTabWrite(KEY, refresh), onWake(refresh), every(env.clock, TICK_MS, countDown)];
  return () => stops.forEach((stop) => stop());
}
