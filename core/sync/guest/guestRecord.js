import { differsOnlyInScores } from '../../session/state.js';
import { createAutosave } from '../../storage/autosave.js';
import { createGuestTimeline } from '../timeline.js';
import { createHandIn } from './handIn.js';
import { createOffers } from './offers.js';
import { createQueue, isResult } from './queue.js';
import { createReplica } from './replica.js';
import { createTaps } from './taps.js';

export const emptyGuestRecord = ({ clock }) => ({
  state: null,
  localState: {
    queue: [],
    rolledBackMatches: [],
    missingResults: [],
    admissionToken: null,
    epochProof: null,
    lostRecentChanges: false,
  },
  tapState: { taps: [], clock: { time: 0, date: clock.now() }, heardAt: 0 },
});

const countUnsent = (commands, otherCount, missingResults) => ({
  pending: commands.length + otherCount + missingResults.length,
  queuedResults: commands.filter(isResult).length + missingResults.length,
});

/** How much of a guest's saved record the host has yet to confirm: `{pending, queuedResults}`. */
export const unsentIn = ({ localState, tapState }) =>
  countUnsent(localState.queue, tapState.taps.length, localState.missingResults);

/** All that a guest saves (see storage/records.js), each part with its owner, and the changes that span them. */
export function createGuestRecord({ record: saved, copyToHandIn, sessionStorage, deviceId, onChange }, env) {
  const record = saved ?? emptyGuestRecord(env);
  const timeline = createGuestTimeline(record.tapState, env.clock);
  const queue = createQueue(record.localState.queue);
  const taps = createTaps(record.tapState.taps);
  const offers = createOffers(record.localState.missingResults, env);
  const handIn = createHandIn(copyToHandIn);
  const replica = createReplica({ record, queue, taps, deviceId });
  let { admissionToken, epochProof, lostRecentChanges } = record.localState;
  let refusedMove = null;

  function write() {
    const lists = {
      queue: queue.commands(),
      rolledBackMatches: replica.rolledBackMatches(),
      missingResults: offers.missingResults(),
    };
    const localState = { ...lists, admissionToken, epochProof, lostRecentChanges };
    return sessionStorage.write({
      state: replica.confirmed(),
      localState,
      tapState: { taps: taps.scores(), ...timeline.toSaved() },
    });
  }
  const autosave = createAutosave({ write, onHealth: onChange }, env);

  /** Drops what the host has judged up to `revision`, and shows the outcome. */
  function settle(revision = replica.confirmed().revision) {
    const [dropped, rolledBack] = [queue.dropJudged(revision), replica.rolledBackMatches()];
    const move = dropped.findLast(({ type, refusal }) => type === 'matchMoved' && refusal);
    if (move) refusedMove = { reason: move.refusal };
    replica.refresh(dropped);
    if (dropped.length > 0 || replica.rolledBackMatches() !== rolledBack) autosave.changed();
  }

  function confirm({ state, mayLackThings, epochProof: proof, confirmedTaps = [], confirmedUpTo }) {
    const before = replica.confirmed();
    const tapCount = taps.count();
    const isMoreThanTaps = !before || mayLackThings || !differsOnlyInScores(before, state);
    // Nearly everything that a guest hears is another court's tap. That is safe on the host, and not worth a write.
    if (!isMoreThanTaps && replica.shown() === before && tapCount === 0 && queue.commands().length === 0)
      return replica.confirmAndShow(state);

    for (const { matchId, number } of confirmedTaps) taps.confirm(matchId, number);
    if (confirmedUpTo) taps.confirmUpTo(confirmedUpTo, queue.hasStartOf);
    epochProof = proof ?? epochProof;
    if (mayLackThings && before) offers.collect(before, state);
    if (mayLackThings) replica.confirmOlder(state, timeline.now());
    else replica.confirm(state);
    if (isMoreThanTaps) offers.prune(state);
    settle();
    if (mayLackThings) autosave.changed();
    else if (isMoreThanTaps || taps.count() !== tapCount) autosave.changedSoon();
  }

  return {
    ...{ timeline, queue, taps, offers, handIn, replica, autosave, settle, confirm },
    unsent: () => countUnsent(queue.commands(), taps.count() + handIn.count(), offers.missingResults()),
    proofs: () => ({ admissionToken, epochProof }),
    notices: () => ({ lostRecentChanges, refusedMove }),
    keepAdmissionToken: (token) => (admissionToken = token ?? admissionToken),
    forgetLostChanges() {
      lostRecentChanges = false;
      autosave.changed();
      onChange();
    },
    forgetProgress: () => [queue, taps, offers, handIn].forEach((part) => part.forgetProgress()),
  };
}
