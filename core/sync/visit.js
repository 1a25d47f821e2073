import { admissionTokenFor, epochProofFor, newVisitorId } from '../ids.js';
import { createGuest } from './guest/guest.js';
import { emptyGuestRecord } from './guest/guestRecord.js';

/**
 * One teacher's tablet as a passing guest of another, on the strength of the session's key, which it does not show.
 * It starts from its own `copy` and saves nothing. Like any guest it gets what it lacks, offers the results that the
 * host lacks, and makes an older host step down. One that `handsIn` also gives the host all else that was done only
 * in its copy. The class does not see it.
 */
export function createVisitor({ key, clock, state, handsIn = false }, env) {
  const deviceId = newVisitorId(env.randomBytes);
  const proofs = { admissionToken: admissionTokenFor(key, deviceId), epochProof: epochProofFor(key, state.epoch) };
  const localState = { ...emptyGuestRecord(env).localState, ...proofs };
  const record = { state, localState, tapState: { taps: [], clock, heardAt: clock.time } };
  const sessionStorage = { write: async () => {} };
  const copyToHandIn = handsIn ? state : null;
  return createGuest({ deviceId, sessionId: state.session.id, record, sessionStorage, copyToHandIn, env });
}
