import { newCode, newShortId } from '../../ids.js';
import { CONNECTION } from '../connectionStates.js';
import { connectToHub } from '../hubConnection.js';
import { TO_HOST } from '../wire/hubMessages.js';

/**
 * The host's standing with the relay: greets it, and keeps its code. `handlers` are `onFrame(frame)`, `onPulse()`,
 * `onDown()`, `onHosting()`, `onSuperseded(epoch)`, `onOtherTab()` and `onChange()`.
 */
export function createRelayConnection({ key, authority, handlers }, env) {
  const instanceId = newShortId(env.randomBytes);
  let hub = null;
  /** On the present socket: the last greeting as text, and the relay's `codeStatus`, which is null until it answers. */
  let greeted = { text: null, codeStatus: null };
  let denial = null;

  /** Says nothing unless something in the greeting has changed. */
  function greet() {
    const { session, epoch } = authority.state();
    const isOpen = session.status === 'live' || session.status === 'paused';
    const greeting = {
      type: 'host',
      instanceId,
      key,
      code: authority.localState().code,
      name: session.name,
      epoch,
      isOpen,
    };
    if (JSON.stringify(greeting) === greeted.text) return;
    greeted = { ...greeted, text: JSON.stringify(greeting) };
    hub?.tell(greeting);
  }

  function greetAnew() {
    greeted = { ...greeted, text: null };
    greet();
  }

  function onMessage({ type, codeStatus, epoch }) {
    if (type === 'superseded') return handlers.onSuperseded(epoch);
    [greeted, denial] = [{ ...greeted, codeStatus }, null];
    if (codeStatus === 'taken') authority.setCode(newCode(env.randomBytes));
    greet();
    handlers.onHosting();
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

  function onPulse() {
    if (greeted.codeStatus === 'later') greetAnew();
    handlers.onPulse();
  }

  function disconnect() {
    hub?.stop();
    [hub, denial] = [null, null];
    onDown();
  }

  return {
    greet,
    disconnect,
    connect(transport) {
      disconnect();
      const own = {
        onReady: greetAnew,
        onMessage,
        onDown,
        onDenied,
        onPulse,
        onSilence: handlers.onChange,
        onFrame: handlers.onFrame,
      };
      hub = connectToHub({ transport, role: 'host', incoming: TO_HOST, handlers: own }, env);
      handlers.onChange();
    },
    status() {
      if (!hub) return CONNECTION.alone;
      return greeted.codeStatus && hub.isHeard() ? CONNECTION.live : CONNECTION[denial ?? 'offline'];
    },
    send: (frame) => hub?.send(frame),
    redial: () => hub?.redial(),
    wake: () => hub?.wake(),
  };
}
