import { sessionIdOf } from '../../ids.js';
import { FRAME } from '../wire/envelope.js';
import { FROM_HOST } from '../wire/hubMessages.js';
import { openHubChannel } from './hubChannel.js';

/** The relay's dealings with a host. Only the holder of a session's key can be its host, for its id is the key's hash. */
export function serveHost(peer, { directory, env }) {
  let room = null;
  const channel = openHubChannel({ peer, incoming: FROM_HOST, onMessage: onGreeting }, env);

  function onGreeting({ key, code, ...greeting }) {
    const wanted = directory.open(sessionIdOf(key));
    if (room && room !== wanted) return peer.close();
    if (greeting.epoch < wanted.epoch()) return channel.tell({ type: 'superseded', epoch: wanted.epoch() });
    room = wanted;
    room.seatHost({ peer, tell: channel.tell, ...greeting });
    const codeStatus = greeting.isOpen ? directory.claimCode(room, code, peer.address) : directory.dropCode(room);
    channel.tell({ type: 'hosting', codeStatus });
  }

  return {
    onFrame(frame) {
      if (room && frame[0] !== FRAME.hubMessage) room.forwardFromHost(frame);
      else channel.receive(frame);
    },
    onClose: () => room?.unseatHost(peer),
    isStranger: () => room === null,
  };
}
