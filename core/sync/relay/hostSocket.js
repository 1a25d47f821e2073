import { sessionIdOf } from '../../ids.js';
import { FRAME, pulseListing } from '../wire/envelope.js';
import { FROM_HOST } from '../wire/hubMessages.js';
import { openHubChannel } from './hubChannel.js';

/** The relay's dealings with a host. Only the holder of a session's key can be its host, for its id is the key's hash. */
export function serveHost(peer, { directory, keeper, env }) {
  let room = null;
  let copy = null;
  const channel = openHubChannel({ peer, incoming: FROM_HOST, onMessage }, env);
  const { tell } = channel;

  function onGreeting({ key, code, ...greeting }) {
    const sessionId = sessionIdOf(key);
    const wanted = directory.open(sessionId);
    if (room && room !== wanted) return peer.close();
    const epoch = Math.max(wanted.epoch(), keeper?.epochOf(sessionId) ?? 0);
    if (greeting.epoch < epoch) return tell({ type: 'superseded', epoch });
    room = wanted;
    room.seatHost({ peer, tell, ...greeting });
    if (greeting.sharing === 'closed') directory.dropCode(room);
    const codeStatus = greeting.sharing === 'open' ? directory.claimCode(room, code, peer.address) : 'held';
    tell({ type: 'hosting', codeStatus, keepsCopies: Boolean(keeper) });
    copy ??= keeper?.attachHost({ key, sessionId, address: peer.address, tell, closeSocket: () => peer.close() });
  }

  function onMessage(message) {
    if (message.type === 'host') onGreeting(message);
    else if (copy) copy.receive(message);
    else peer.close();
  }

  return {
    onFrame(frame) {
      if (room && frame[0] !== FRAME.hubMessage) room.forwardFromHost(frame);
      else channel.receive(frame);
    },
    onPulseDue: () => peer.send(pulseListing(room?.silentSocketIds() ?? [])),
    onClose() {
      room?.unseatHost(peer);
      copy?.close();
    },
    isStranger: () => room === null,
  };
}
