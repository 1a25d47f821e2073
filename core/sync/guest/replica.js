import { applyEvent } from '../../session/reducer.js';
import { COMMANDS, checkedMessage } from '../../session/schemas.js';
import { sameOr } from '../observable.js';
import { commandsToResume, isScoredBy, judgeLocally, layOver, rolledBackAfter } from './overlay.js';
import { endsMatch, isResult, matchIdOf } from './queue.js';

/** A queue longer than this is laid over again only now and then, or draining it would take time in its square. */
const LONG_QUEUE = 50;

/** Owns a guest's copy of the session: `confirmed` by the host, `shown` with its queue and taps, and what rolled back. */
export function createReplica({ record, queue, taps, deviceId }) {
  let confirmed = record.state;
  let shown = confirmed;
  let rolledBackMatches = record.localState.rolledBackMatches;
  /** The host's refusals since the last lay-over, by match id, or null if `shown` is up to date. */
  let unshownRefusals = null;

  function layOverNow() {
    const [before, commands] = [shown, queue.commands()];
    const laid = layOver({ confirmed, commands, scores: taps.scores(), deviceId });
    const refusals = new Map([...laid.refusals, ...(unshownRefusals ?? [])]);
    [shown, unshownRefusals] = [laid.shown, null];
    if (before)
      rolledBackMatches = rolledBackAfter({ kept: rolledBackMatches, before, shown, commands, refusals, deviceId });
    taps.keepOnly((matchId) => isScoredBy(shown, matchId, deviceId) || queue.hasStartOf(matchId));
  }

  function enqueue(command) {
    if (command.type === 'scoreChanged') return taps.set(command.payload);
    queue.add(command);
    if (endsMatch(command)) taps.keepOnly((other) => other !== matchIdOf(command));
  }

  if (confirmed) layOverNow();
  return {
    confirmed: () => confirmed,
    shown: () => shown,
    rolledBackMatches: () => rolledBackMatches,

    /** Shows and queues this tablet's own command, unless the last known state refuses it. Returns the outcome. */
    attempt(command) {
      const { event, refusal = null } = judgeLocally(shown, command, deviceId);
      const matchId = matchIdOf(command);
      const givesUp = command.type === 'matchAbandoned' && rolledBackMatches.some(({ match }) => match.id === matchId);
      // A rolled-back match whose start may yet be accepted must be abandoned at the host too.
      const isQueued =
        event || (isResult(command) && refusal === 'tooManyUndecided') || (givesUp && queue.hasStartOf(matchId));
      if (isQueued) enqueue(command);
      if (event) shown = applyEvent(shown, event);
      if (isQueued || givesUp) {
        rolledBackMatches = sameOr(
          rolledBackMatches,
          rolledBackMatches.filter(({ match }) => match.id !== matchId),
        );
      }
      if (isQueued) return { status: 'queued', refusal: givesUp ? null : refusal };
      return refusal && !givesUp ? { status: 'refused', refusal } : { status: 'done', refusal: null };
    },

    confirm: (state) => (confirmed = state),
    /** For when there is nothing to lay over it, and no match can have rolled back. */
    confirmAndShow: (state) => (confirmed = shown = state),

    /** Takes a state that may lack what this tablet had seen confirmed, and queues what the host needs to be told. */
    confirmOlder(state, now) {
      const commands = confirmed ? commandsToResume({ before: shown, confirmed: state, deviceId }) : [];
      for (const { at = now, ...command } of commands) enqueue({ ...checkedMessage(COMMANDS, command), at });
      confirmed = state;
    },

    /** Call after any news from the host. `dropped` are the commands that have left the queue, with their refusals. */
    refresh(dropped) {
      unshownRefusals ??= new Map();
      for (const command of dropped) if (command.refusal) unshownRefusals.set(matchIdOf(command), command.refusal);
      if (queue.commands().length <= LONG_QUEUE) layOverNow();
    },

    /** Says whether `shown` was behind. */
    refreshIfBehind() {
      const wasBehind = unshownRefusals !== null;
      if (wasBehind) layOverNow();
      return wasBehind;
    },
  };
}
