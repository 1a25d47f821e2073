import { bytesToHex, sha256, utf8ToBytes } from '@scorer/core/libraries/noble';
import { env } from '../services/environment';
import { STORAGE_FAILED } from './attempt';
import { changeLock, isLocked, teacherOnly } from './lock.store';
import { done, refused } from './outcome';
import { currentSession } from './session.store';

export const PIN_LENGTH = 4;
export const FORGOTTEN_PIN_WAIT_MS = 3_600_000;
/** The wait after each wrong PIN. The last repeats, and is short because the teacher has to sit it out too. */
const RETRY_WAITS_MS = [0, 0, 5000, 15_000, 30_000, 60_000];

const hashOf = (pin, salt) => bytesToHex(sha256(utf8ToBytes(salt + pin)));

/** Locks the tablet on the session that is on screen. */
export const handToPupils = teacherOnly(async (pin, repeatedPin) => {
  if (pin !== repeatedPin) return refused('The two PINs were different. Start again.', 'pinsDiffer');
  const { role, sessionId } = currentSession().place;
  const salt = bytesToHex(env.randomBytes(16));
  const made = {
    place: { role, sessionId },
    salt,
    hash: hashOf(pin, salt),
    wrongPins: 0,
    retryInMs: 0,
    opensInMs: null,
  };
  await changeLock((lock) => lock ?? made);
  return isLocked() ? done() : refused(STORAGE_FAILED, 'failed');
});

export async function unlock(pin) {
  let refusal = refused('Wait before trying another PIN.', 'tooSoon');
  await changeLock((lock) => {
    if (!lock || lock.retryInMs > 0) return lock;
    if (hashOf(pin, lock.salt) === lock.hash) return null;
    refusal = refused('Wrong PIN', 'wrongPin');
    const retryInMs = RETRY_WAITS_MS[lock.wrongPins] ?? RETRY_WAITS_MS.at(-1);
    return { ...lock, wrongPins: lock.wrongPins + 1, retryInMs };
  });
  return isLocked() ? refusal : done();
}

/** Starts the long wait, which only unlocking ends. */
export async function reportForgottenPin() {
  await changeLock((lock) => lock && { ...lock, opensInMs: lock.opensInMs ?? FORGOTTEN_PIN_WAIT_MS });
  return done();
}

export async function unlockWithoutPin() {
  await changeLock((lock) => (lock?.opensInMs === 0 ? null : lock));
  return isLocked() ? refused('The wait is not over.', 'tooSoon') : done();
}
