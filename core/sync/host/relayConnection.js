import { newCode, newShortId } from '../../ids.js';
import { isLeft } from '../../session/breaks.js';
import { CONNECTION } from '../connectionStates.js';
import { connectToHub } from '../hubConnection.js';
import { TO_HOST } from '../wire/hubMessages.js';

/** A lost message shows only when the next one arrives, so the hub is never left silent for more pulses than this. */
const MOST_QUIET_PULSES = 8;

/** A newly opened copy meets no guest until the hub has said whether it holds a newer one. */
function sharingOf(authority) {
  const { session } = authority.state();
  if (session.status === 'setup' || authority.localState().isClaiming) return 'private';
  return session.status === 'closed' || isLeft(authority.state()) ? 'closed' : 'open';
}

function greetingOf({ authority, instanceId, key, isForCopyOnly }) {
  const { session, epoch } = authority.state();
  const sharing = isForCopyOnly ? 'private' : sharingOf(authority);
  return { type: 'host', instanceId, key, code: authority.localState().code, name: session.name, epoch, sharing };
}

/**
 * The host's standing with the relay: greets it, and keeps its code. `handlers` are `onFrame(frame)`,
 * `onPulse(silentSocketIds)`, `onSilence()`, `onDown()`, `onHosting(keepsCopies)`, `onCopyMessage(message)`,
 * `onSuperseded(epoch)`, `onOtherTab()` and `onChange()`.
 */
export function createRelayConnection({ key, authority, handlers }, env) {
  const instanceId = newShortId(env.randomBytes);
  let hub = null;
  /** On the present socket: the last greeting as text, and the relay's `codeStatus`, which is null until it answers. */
  let greeted = { text: null, codeStatus: null };
  let denial = null;
  let isForCopyOnly = false;
  let quietPulses = 0;

  /** Says nothing unless something in the greeting has changed. */
  function greet() {
    const greeting = greetingOf({ authority, instanceId, key, isForCopyOnly });
    if (JSON.stringify(greeting) === greeted.text) return;
    greeted = { ...greeted, text: JSON.stringify(greeting) };
    hub?.tell(greeting);
  }

  function greetAnew() {
    [greeted, quietPulses] = [{ ...greeted, text: null }, 0];
    greet();
  }

  function onMessage(message) {
    const { type, codeStatus, epoch, keepsCopies } = message;
    quietPulses = 0;
    if (type === 'superseded') return handlers.onSuperseded(epoch);
    if (type !== 'hosting') return handlers.onCopyMessage(message);
    [greeted, denial] = [{ ...greeted, codeStatus }, null];
    if (codeStatus === 'taken') authority.setCode(newCode(env.randomBytes));
    handlers.onHosting(keepsCopies);
    greet();
    handlers.onChange();
  }

  function onDown() {
    greeted = { text: null, codeStatus: null };
    handlers.onDown();
    handlers.onChange();
  }

  function onDenied(reason) {
    if (reason === 'otherTab') return handlers.onOtherTab();
    denial = reason;
    handlers.onChange();
  }

  function onPulse(silentSocketIds) {
    quietPulses += 1;
    if (greeted.codeStatus === 'later' || quietPulses >= MOST_QUIET_PULSES) greetAnew();
    handlers.onPulse(silentSocketIds);
  }

  function onSilence() {
    if (!hub.isHeard()) handlers.onSilence();
    handlers.onChange();
  }

  function disconnect() {
    hub?.stop();
    [hub, denial] = [null, null];
    onDown();
  }

  return {
    greet,
    disconnect,
    connect(transport, { copyOnly = false } = {}) {
      disconnect();
      isForCopyOnly = copyOnly;
      const own = {
        onReady: greetAnew,
        onMessage,
        onDown,
        onDenied,
        onPulse,
        onSilence,
        onFrame: handlers.onFrame,
      };
      hub = connectToHub({ transport, role: 'host', incoming: TO_HOST, handlers: own }, env);
      handlers.onChange();
    },
    status() {
      if (!hub) return CONNECTION.alone;
      return greeted.codeStatus && hub.isHeard() ? CONNECTION.live : CONNECTION[denial ?? 'offline'];
    },
    tell: (message) => hub?.tell(message),
    send: (frame) => hub?.send(frame),
    redial: () => hub?.redial(),
    wake: () => hub?.wake(),
  };
}
