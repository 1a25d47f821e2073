import { epochProofFor } from '../../ids.js';
import { applyChanges } from '../../session/changes.js';
import { deviceOf } from '../../session/state.js';
import { createAllowances } from '../allowance.js';
import { unpackChanges } from '../wire/messages.js';
import { createArrivals } from './arrivals.js';
import { createBroadcasts } from './broadcasts.js';
import { createCatchUp } from './catchUp.js';
import { createGuestCommands } from './guestCommands.js';
import { createGuestConnections } from './guestConnections.js';
import { createOfferTurns } from './offerTurns.js';
import { createOutbox } from './outbox.js';

/** Catching up can cost the host far more than the request costs a guest. */
const CATCH_UP_RATE = { burst: 10, perSecond: 0.2 };

function handlersFor(
  { key, authority, connections, broadcasts, arrivals, catchUp, commands, offerTurns, outbox, onNewerEpoch, onHandIn },
  env,
) {
  const catchUps = createAllowances(CATCH_UP_RATE, env.clock);
  return {
    join(connection, message) {
      if (message.taps.length > 0) commands.receive(connection, { type: 'taps', numbers: message.taps });
      arrivals.onJoin(connection, message);
    },
    taps: commands.receive,
    commands: commands.receive,
    offer: commands.receive,
    pieceReceived: catchUp.onPieceReceived,
    wantsTurn: (connection) => connection.status() === 'admitted' && offerTurns.ask(connection),
    catchUp(connection, request) {
      if (connection.status() !== 'admitted') return;
      if (catchUps.take(connection.deviceId())) outbox.afterBroadcast(() => catchUp.begin(connection, request));
      else connections.close(connection);
    },
    newerEpoch(_connection, { epoch, epochProof }) {
      if (epoch > authority.state().epoch && epochProof === epochProofFor(key, epoch)) onNewerEpoch(epoch);
    },
    handIn(connection, { changes }) {
      const state = applyChanges(null, unpackChanges(changes));
      if (state?.session.id !== authority.state().session.id) return connections.close(connection);
      onHandIn(state);
      outbox.afterBroadcast(() => connection.send({ type: 'handInTaken' }));
    },
    beat(connection, { numbers: [beatTime] }) {
      if (beatTime !== undefined) return broadcasts.onBeatAnswered(connection, beatTime);
      if (connection.status() === 'full') arrivals.consider(connection);
      // A host that cannot save can confirm nothing, and guests are not to think that it can.
      if (!authority.autosave.failure()) connection.send({ type: 'beat', numbers: [] });
    },
  };
}

/**
 * The host's whole dealings with its guests: puts the parts together, and hands each message to the one that it is
 * for. `send(frame)` goes to the relay, and `onPresence()` is called when who is there may have changed.
 * The `listeners` are `onNewerEpoch(epoch)` and `onHandIn(state)`.
 */
export function createGuestMessages({ key, authority, send, downloads, onPresence, ...listeners }, env) {
  const sessionId = authority.state().session.id;
  const connections = createGuestConnections({ key, sessionId, send, onMessage, onGone }, env);
  const stateToBeat = () => (authority.autosave.failure() ? null : outbox.published());
  const broadcasts = createBroadcasts({ send, connections, now: authority.timeline.now, stateToBeat }, env);
  const { whenSaved } = authority.autosave;
  const outbox = createOutbox(
    { state: authority.state(), whenSaved, gapMs: broadcasts.gapMs, broadcast: broadcasts.sendEvents },
    env,
  );
  const offerTurns = createOfferTurns({ outbox }, env);
  const commands = createGuestCommands({ authority, outbox, connections, offerTurns }, env);
  const catchUp = createCatchUp({ key, outbox, broadcasts, downloads, tapNumberOf: commands.tapNumberOf }, env);
  const arrivals = createArrivals({ key, authority, outbox, connections, onAnswered }, env);
  const handlers = handlersFor(
    { key, authority, connections, broadcasts, arrivals, catchUp, commands, offerTurns, outbox, ...listeners },
    env,
  );

  function onAnswered(connection, join) {
    commands.release(connection);
    if (join) outbox.afterBroadcast(() => catchUp.begin(connection, join));
  }

  function onMessage(connection, message) {
    if (!connection.identity() && message.type !== 'join') return connections.close(connection);
    handlers[message.type](connection, message);
    if (message.type !== 'taps') onPresence(connection);
  }

  function onGone(connection) {
    for (const part of [commands, catchUp]) part.forget(connection);
    offerTurns.end(connection);
    onPresence();
  }

  return {
    connections,
    published: outbox.published,
    onEvents: outbox.addEvents,
    answerRequest: arrivals.answerRequest,
    judgeHeldCommands: commands.releaseAll,
    stop: () => [outbox, broadcasts].forEach((part) => part.stop()),
    onDeviceChanged({ id, removed }) {
      arrivals.reconsider(id);
      if (removed) outbox.afterBroadcast(catchUp.changeGroupKey);
    },
    onPulse() {
      connections.sweep((deviceId) => deviceOf(authority.state(), deviceId));
      for (const part of [arrivals, catchUp, commands, offerTurns]) part.sweep();
      broadcasts.onPulse();
    },
  };
}
