// A court tablet. It shows its own commands at once, and keeps them in a saved queue until the host has confirmed them.
// ../tablet.js describes the interface.
import { deviceIdOf } from '../../ids.js';
import { isLeft } from '../../session/breaks.js';
import { COMMANDS, checkedMessage } from '../../session/schemas.js';
import { every } from '../clock.js';
import { createObservable } from '../observable.js';
import { refused } from '../tablet.js';
import { createGuestRecord } from './guestRecord.js';
import { connectToHost } from './hostConnection.js';
import { createHostMessages } from './hostMessages.js';
import { isResult } from './queue.js';
import { createStanding } from './standing.js';

const TICK_MS = 500;
const RETRY_PARKED_MS = 15_000;
const LATE_RESULT_MS = 3000;
const OWN_COMMANDS = ['matchStarted', 'scoreChanged', 'matchMoved', 'matchAbandoned', 'matchSubmitted'];

/** What this tablet may not begin, although the session's rules might allow it. */
function localRefusal({ type, payload }, standing, state) {
  if (standing.isStopped()) return 'superseded';
  if (!state) return 'notStarted';
  if (!OWN_COMMANDS.includes(type)) return 'teacherOnly';
  const isNewMatch = type === 'matchStarted' || payload?.match?.courtId === null;
  if (!isNewMatch) return null;
  if (isLeft(state)) return 'classLeft';
  if (standing.isRemoved()) return 'tabletGone';
  return state.session.status === 'paused' ? 'paused' : null;
}

/** The parts of the view that change as time passes. */
function timedPartsOf({ own, standing, following }) {
  const oldest = own.queue.commands().find(isResult);
  const resultIsLate = oldest !== undefined && own.timeline.now() - oldest.at > LATE_RESULT_MS;
  return { connection: standing.connection(following.stage(), own.timeline.hasGap()), resultIsLate };
}

function viewOf(parts, deviceId) {
  const { replica, autosave, unsent, notices } = parts.own;
  const { pending, queuedResults } = unsent();
  const { lostRecentChanges, refusedMove } = notices();
  const { connection, resultIsLate } = timedPartsOf(parts);
  return {
    role: 'guest',
    deviceId,
    state: replica.shown(),
    confirmed: replica.confirmed(),
    connection,
    away: parts.following.away(),
    saveFailure: autosave.failure(),
    lostRecentChanges,
    pending,
    queuedResults,
    resultIsLate,
    rolledBackMatches: replica.rolledBackMatches(),
    refusedMove,
  };
}

/**
 * `held` is `{record, sessionStorage, copyToHandIn}`; for the last, see handIn.js. The record is null for a tablet that
 * has not joined before, which then needs the `code` or the teacher's approval.
 */
export function createGuest({ key, deviceId = deviceIdOf(key), sessionId, code, env, ...held }) {
  const { getView, subscribe, publish } = createObservable(() => viewOf({ own, standing, following }, deviceId));
  const own = createGuestRecord({ ...held, deviceId, onChange: publish }, env);
  const standing = createStanding(env);
  let connection = null;
  const link = { send: (message) => connection.send(message), heard: () => connection.heard() };
  const messages = createHostMessages({ sessionId, deviceId, own, standing, link, onOtherTab: yieldToOtherTab }, env);
  const { following } = messages;

  const thenCarryOn = (handle) => (argument) => {
    handle(argument);
    messages.sendWhatIsDue();
    publish();
  };
  const handlers = {
    onReset: thenCarryOn(messages.onReset),
    onMessage: thenCarryOn(messages.receive),
    onBroadcast: thenCarryOn(following.onBroadcast),
    onDenied: thenCarryOn(standing.noteDenial),
    onHeard: standing.noteHeard,
    joinMessage: messages.joinMessage,
    needsBeat: messages.needsBeat,
  };

  const ownRefusal = (type, payload) => localRefusal({ type, payload }, standing, own.replica.shown());

  function act(type, payload) {
    const refusal = ownRefusal(type, payload);
    const command = !refusal && checkedMessage(COMMANDS, { type, payload });
    if (!command) return refused(refusal ?? 'invalid');
    const outcome = own.replica.attempt({ ...command, at: own.timeline.now() });
    messages.sendWhatIsDue();
    own.autosave.changed();
    publish();
    return outcome;
  }

  function tick() {
    const wasBehind = own.replica.refreshIfBehind();
    if (wasBehind) own.autosave.changed();
    messages.sendWhatIsDue();
    const [now, shown] = [timedPartsOf({ own, standing, following }), getView()];
    if (wasBehind || now.connection !== shown.connection || now.resultIsLate !== shown.resultIsLate) publish();
  }
  const timers = [every(env.clock, TICK_MS, tick), every(env.clock, RETRY_PARKED_MS, own.queue.retryParked)];

  function stop() {
    timers.forEach((stopTimer) => stopTimer());
    own.autosave.stop();
    connection?.stop();
    handlers.onReset();
  }

  function yieldToOtherTab() {
    standing.noteDenial('otherTab');
    stop();
  }

  return {
    ...{ getView, subscribe, act, ownRefusal, stop, yieldToOtherTab },
    now: own.timeline.now,
    randomBytes: env.randomBytes,
    saved: own.autosave.settled,
    forgetLostChanges: own.forgetLostChanges,
    wake: () => connection?.wake(),
    /** Whether it can tell the session's host from a false one, and so may try any hub that claims the session. */
    knowsItsHost: () => own.proofs().admissionToken !== null,
    connect(transport) {
      if (standing.isStopped()) return;
      connection?.stop();
      handlers.onReset();
      const credentials = () => ({ deviceId, key, code, admissionToken: own.proofs().admissionToken });
      connection = connectToHost({ transport, sessionId, credentials, handlers }, env);
    },
  };
}
