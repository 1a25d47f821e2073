import { decide } from '../../session/decide/index.js';
import { offersOfMissingResults } from '../../session/missingResults.js';
import { applyEvent } from '../../session/reducer.js';
import { liveMatchOf } from '../../session/state.js';
import { sameOr } from '../observable.js';
import { createQueue, endsMatch, matchIdOf } from './queue.js';

/**
 * A guest's copy of the session: `confirmed` by the host, and `shown`, which has the queue laid on top.
 * Rolling a command back is dropping it from the queue. An unfinished match that vanishes from under its players
 * that way is kept in `stranded`, with its score and the reason.
 */
export function createReplica({ record, deviceId, clock }) {
  const queue = createQueue(record.extra, clock);
  const { stranded, offset, pass, seal } = record.extra;
  const replica = { queue, confirmed: record.state, shown: null, anyRefused: false, stranded, offset, pass, seal };

  const judge = (state, command, at) =>
    decide(state, command, { actor: deviceId, at: Math.max(0, at + replica.offset) });
  const isMine = (matchId) => liveMatchOf(replica.shown, matchId)?.deviceId === deviceId;

  function wasHandedIn(matchId) {
    const { history, refused } = replica.shown;
    const isIt = (result) => result.id === matchId && result.deviceId === deviceId;
    return history.some(isIt) || refused.some(({ result }) => isIt(result));
  }

  function overlay(reasons) {
    let state = replica.confirmed;
    for (const entry of queue.entries()) {
      if (entry.type === 'resultOffered') continue;
      const { event, refusal } = judge(state, entry, entry.at);
      if (event) state = applyEvent(state, event);
      if (refusal && !reasons.has(matchIdOf(entry))) reasons.set(matchIdOf(entry), refusal);
    }
    return state;
  }

  /** Lays the queue over the confirmed state again. `reasons` holds the host's own, by match id. */
  function rebase(reasons = new Map()) {
    const before = replica.shown?.live.filter((match) => match.deviceId === deviceId) ?? [];
    replica.shown = overlay(reasons);
    replica.anyRefused = reasons.size > 0;
    const lost = before.filter(({ id }) => !isMine(id) && !wasHandedIn(id));
    if (lost.length === 0 && replica.stranded.length === 0) return;
    const reasonFor = ({ id }) => reasons.get(id) ?? (liveMatchOf(replica.shown, id) ? 'notYourMatch' : 'matchEnded');
    const still = replica.stranded.filter(({ match }) => !isMine(match.id));
    replica.stranded = sameOr(replica.stranded, [
      ...still,
      ...lost.map((match) => ({ match, reason: reasonFor(match) })),
    ]);
  }

  function forget(matchId) {
    replica.stranded = sameOr(
      replica.stranded,
      replica.stranded.filter(({ match }) => match.id !== matchId),
    );
  }

  if (record.state) rebase();
  return Object.assign(replica, {
    rebase,
    forget,

    /** Shows and queues this tablet's own command, unless the last known state refuses it. Returns the verdict. */
    attempt(command, at) {
      const verdict = judge(replica.shown, command, at);
      const queued = Boolean(verdict.event) || verdict.refusal === 'tooManyUndecided';
      if (queued) queue.add(command, at);
      if (verdict.event) replica.shown = applyEvent(replica.shown, verdict.event);
      if (endsMatch(command) ? queued || !verdict.refusal : queued && command.type === 'matchStarted')
        forget(matchIdOf(command));
      return { ...verdict, queued };
    },

    /** Takes the host's next event, and the state that it gives. A long queue is laid over again only when it must be. */
    confirm(state, event) {
      const own = event.by === deviceId;
      const wasOnShow = own && queue.settle(event.seq);
      replica.confirmed = state;
      const idle = queue.entries().length === 0;
      if (event.type === 'scoreChanged' && !own) replica.shown = idle ? state : applyEvent(replica.shown, event);
      else if (idle || !wasOnShow || replica.anyRefused) rebase();
    },

    /** Takes a snapshot, first queueing any result that the host has lost, for the teacher to count. */
    adopt(state, proofs) {
      const pending = new Set(queue.entries().map(({ payload }) => payload.ticket ?? payload.result?.ticket));
      for (const offer of replica.confirmed ? offersOfMissingResults(replica.confirmed, state) : []) {
        if (!pending.has(offer.payload.result.ticket)) queue.add(offer, clock.now());
      }
      Object.assign(replica, proofs, { confirmed: state });
      rebase();
    },

    toRecord() {
      const { confirmed, stranded, offset, pass, seal } = replica;
      return { state: confirmed, extra: { queue: queue.entries(), seq: queue.seq(), stranded, offset, pass, seal } };
    },
  });
}
