// The real relay behind SyncTransports that need no network, for tests and the simulation.
import { createRelay } from '../relay/relay.js';
import { endpointOf } from '../wire/envelope.js';

/** What TCP, HTTP and WebSocket themselves put on a real link, in bytes. */
const OVERHEAD = { syn: 60, request: 270, response: 130, frameUp: 6, frameDown: 2 };

/** A medium gives each direction of each connection a flow, `{carry(size, deliver), drop()}`. This one has no limit. */
const UNLIMITED = { openFlow: () => ({ carry: (_size, deliver) => deliver(), drop() {} }) };

/** One direction of one connection. Like TCP it keeps order, whatever the delays. */
function createPipe({ clock, faults, medium }) {
  const flow = medium.openFlow();
  const inFlight = [];
  let lastDue = 0;
  let isCut = false;
  function delay(deliver) {
    lastDue = Math.max(lastDue, clock.uptime() + faults.delay());
    inFlight.push(deliver);
    clock.setTimeout(() => isCut || inFlight.shift()(), lastDue - clock.uptime());
  }
  return {
    carry: (size, deliver) => isCut || flow.carry(size, () => delay(deliver)),
    cut() {
      isCut = true;
      flow.drop();
    },
  };
}

/** Opens a connection and makes its request. Then `onRequest` is called at the hub's end, or `onRefused` at this one. */
function dial(link, { onRequest, onRefused }) {
  const [up, down] = [createPipe(link), createPipe(link)];
  const isRefused = () => !link.relay() || link.faults.rejecting;
  const unlessRefused = (next) => () => (isRefused() ? down.carry(OVERHEAD.syn, onRefused) : next());
  const cut = () => [up, down].forEach((pipe) => pipe.cut());
  const request = () => up.carry(OVERHEAD.request, unlessRefused(onRequest));
  up.carry(
    OVERHEAD.syn,
    unlessRefused(() => down.carry(OVERHEAD.syn, request)),
  );
  if (link.faults.silent) cut();
  return { up, down, cut };
}

function openSocket(link, path, emit) {
  const { faults, address } = link;
  let relayEnd = null;
  let isClosed = false;
  const closed = () => emit({ type: 'closed' });

  function onRequest() {
    if (isClosed) return;
    down.carry(OVERHEAD.response, () => emit({ type: 'open' }));
    const send = (frame) => {
      for (const copy of faults.tamper(frame, 'down')) {
        down.carry(copy.length + OVERHEAD.frameDown, () => emit({ type: 'frame', frame: copy }));
      }
    };
    const socket = { send, close: () => down.carry(OVERHEAD.frameDown, closed), backlog: () => faults.backlog };
    relayEnd = link.relay().accept(socket, { ...endpointOf(path), address });
  }
  const { up, down, cut } = dial(link, { onRequest, onRefused: closed });

  return {
    send(frame) {
      for (const copy of faults.tamper(frame, 'up'))
        up.carry(copy.length + OVERHEAD.frameUp, () => relayEnd.receive(copy));
    },
    close() {
      isClosed = true;
      down.cut();
      up.carry(OVERHEAD.frameUp, () => relayEnd?.end());
    },
    silence: cut,
    reset() {
      cut();
      relayEnd?.end();
      closed();
    },
  };
}

function createMemoryTransport(hub) {
  /**
   * Change these at any time. `tamper(frame, 'up' | 'down')` returns the frames to deliver in its place: none to
   * drop it, two to repeat it. `backlog` is how many bytes the relay believes this end has not read.
   */
  const faults = { delay: () => 1, tamper: (frame) => [frame], rejecting: false, silent: false, backlog: 0 };
  const link = { ...hub, faults };
  let listener = null;
  let current = null;

  return {
    faults,
    onEvent: (callback) => (listener = callback),
    connect(path) {
      const socket = openSocket(link, path, (event) => current === socket && listener(event));
      current = socket;
    },
    send: (frame) => current.send(frame),
    close() {
      current?.close();
      current = null;
    },
    probe(callback) {
      const onRequest = () => down.carry(OVERHEAD.response, () => callback('answered'));
      const { down, cut } = dial(link, { onRequest, onRefused: () => callback('failed') });
      return cut;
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

/** All of its transports share the `medium`. A relay that restarts may be given another `keeper`. */
export function createMemoryHub(env, { medium = UNLIMITED, keeper } = {}) {
  let relay = createRelay(env, keeper);
  return {
    relay: () => relay,
    transport: (address = '127.0.0.1') =>
      createMemoryTransport({ relay: () => relay, clock: env.clock, medium, address }),
    kill() {
      relay?.stop();
      relay = null;
    },
    restart: (newKeeper) => (relay ??= createRelay(env, newKeeper)),
  };
}
