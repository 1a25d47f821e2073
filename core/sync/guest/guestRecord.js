import { differsOnlyInScores } from '../../session/state.js';
import { createAutosave } from '../../storage/autosave.js';
import { createGuestTimeline } from '../timeline.js';
import { createOffers } from './offers.js';
import { createQueue, isResult } from './queue.js';
import { createReplica } from './replica.js';
import { createTaps } from './taps.js';

const emptyRecord = ({ clock }) => ({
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

/** How much of a guest's record the host has yet to confirm: `{pending, queuedResults}`. */
export const unsentIn = ({ localState: { queue, missingResults }, tapState: { taps } }) => ({
  pending: queue.length + taps.length + missingResults.length,
  queuedResults: queue.filter(isResult).length + missingResults.length,
});

/** All that a guest saves (see storage/records.js), each part with its owner, and the changes that span them. */
export function createGuestRecord({ record: saved, sessionStorage, deviceId, onChange }, env) {
  const record = saved ?? emptyRecord(env);
  const timeline = createGuestTimeline(record.tapState, env.clock);
  const queue = createQueue(record.localState.queue);
  const taps = createTaps(record.tapState.taps);
  const offers = createOffers(record.localState.missingResults, env);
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

  function confirm({ state, mayLackThings, epochProof: proof, confirmedTaps = [], confirmedUpTo = 0 }) {
    const [before, tapCount] = [replica.confirmed(), taps.count()];
    for (const [matchId, number] of confirmedTaps) taps.confirm(matchId, number);
    taps.confirmUpTo(confirmedUpTo);
    epochProof = proof ?? epochProof;
    if (mayLackThings && before) offers.collect(before, state);
    if (mayLackThings) replica.confirmOlder(state, timeline.now());
    else replica.confirm(state);
    const isMoreThanTaps = !before || !differsOnlyInScores(before, state);
    if (isMoreThanTaps) offers.prune(state);
    settle();
    // What other courts do is safe on the host. Their taps are not worth a write, and the rest can share one.
    if (mayLackThings) autosave.changed();
    else if (isMoreThanTaps || taps.count() !== tapCount) autosave.changedSoon();
  }

  return {
    ...{ timeline, queue, taps, offers, replica, autosave, settle, confirm },
    unsent: () =>
      unsentIn({
        localState: { queue: queue.commands(), missingResults: offers.missingResults() },
        tapState: { taps: taps.scores() },
      }),
    proofs: () => ({ admissionToken, epochProof }),
    notices: () => ({ lostRecentChanges, refusedMove }),
    keepAdmissionToken: (token) => (admissionToken = token ?? admissionToken),
    forgetLostChanges() {
      lostRecentChanges = false;
      autosave.changed();
      onChange();
    },
    forgetProgress: () => [queue, taps, offers].forEach((part) => part.forgetProgress()),
  };
}
