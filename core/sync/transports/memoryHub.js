// The real relay behind SyncTransports that need no network, for tests and the simulation.
import { createRelay } from '../relay/relay.js';

/** One direction of one connection. Like TCP it keeps order, whatever the delays. */
function createPipe(clock, faults) {
  const inFlight = [];
  let lastDue = 0;
  return (deliver) => {
    lastDue = Math.max(lastDue, clock.uptime() + faults.delay());
    inFlight.push(deliver);
    clock.setTimeout(() => inFlight.shift()(), lastDue - clock.uptime());
  };
}

function openConnection({ relay, clock, faults, role, address, emit }) {
  const pipes = { up: createPipe(clock, faults), down: createPipe(clock, faults) };
  let relayEnd = null;
  let silenced = false;

  const carry = (way, deliver) => pipes[way](() => silenced || deliver());
  function carryFrame(way, frame, deliver) {
    for (const copy of faults.tamper(frame, way)) carry(way, () => deliver(copy));
  }

  const socket = {
    send: (frame) => carryFrame('down', frame, (copy) => emit({ type: 'frame', frame: copy })),
    close: () => carry('down', () => emit({ type: 'closed' })),
    backlog: () => faults.backlog,
  };
  carry('up', () => {
    if (!relay() || faults.rejecting) return socket.close();
    carry('down', () => emit({ type: 'open' }));
    relayEnd = relay().accept(socket, { role, address });
  });

  return {
    send: (frame) => carryFrame('up', frame, (copy) => relayEnd?.receive(copy)),
    close: () => carry('up', () => relayEnd?.end()),
    silence: () => (silenced = true),
    reset() {
      silenced = true;
      relayEnd?.end();
      emit({ type: 'closed' });
    },
  };
}

function createMemoryTransport({ relay, clock, role, address }) {
  /**
   * Change these at any time. `tamper(frame, 'up' | 'down')` returns the frames to deliver in its place: none to
   * drop it, two to repeat it. `backlog` is how many bytes the relay believes this end has not read.
   */
  const faults = { delay: () => 1, tamper: (frame) => [frame], rejecting: false, silent: false, backlog: 0 };
  let listener = null;
  let current = null;

  return {
    faults,
    onEvent: (callback) => (listener = callback),
    connect() {
      const emit = (event) => current === connection && listener(event);
      const connection = openConnection({ relay, clock, faults, role, address, emit });
      if (faults.silent) connection.silence();
      current = connection;
    },
    send: (frame) => current.send(frame),
    close() {
      current?.close();
      current = null;
    },
    /** 'reset' tells both ends at once. 'silent' tells neither, and that connection never carries anything again. */
    cut(how) {
      Object.assign(faults, { rejecting: how === 'reset', silent: how === 'silent' });
      if (how === 'reset') current?.reset();
      else current?.silence();
    },
    restore: () => Object.assign(faults, { rejecting: false, silent: false }),
  };
}

export function createMemoryHub(env) {
  let relay = createRelay(env);
  return {
    relay: () => relay,
    transport: (role, address = '127.0.0.1') =>
      createMemoryTransport({ relay: () => relay, clock: env.clock, role, address }),
    kill() {
      relay?.stop();
      relay = null;
    },
    restart: () => (relay ??= createRelay(env)),
  };
}
