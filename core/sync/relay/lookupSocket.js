import { PULSE } from '../wire/envelope.js';
import { FROM_LOOKUP } from '../wire/hubMessages.js';
import { openHubChannel } from './hubChannel.js';

/** The relay's dealings with a tablet that is looking for a session. Its questions stand, and are answered anew. */
export function serveLookup(peer, { directory, keeper, env }) {
  /** A code that was not found. It has been paid for as a guess, so looking at it again is free. */
  let awaitedCode = null;
  /** The list as last sent, or null if none is wanted. */
  let listText = null;
  const channel = openHubChannel({ peer, incoming: FROM_LOOKUP, onMessage }, env);

  function answer(code, { room, refusal }) {
    awaitedCode = refusal === 'notFound' ? code : null;
    channel.tell(room ? { type: 'found', code, sessionId: room.id } : { type: 'notFound', code, reason: refusal });
  }

  function sendListIfChanged() {
    const sessions = directory.nearby(peer.address);
    if (JSON.stringify(sessions) === listText) return;
    listText = JSON.stringify(sessions);
    channel.tell({ type: 'sessions', sessions });
  }

  function onMessage(message) {
    if (message.type === 'find') answer(message.code, directory.findByCode(message.code, peer.address));
    else if (message.type === 'list') sendListIfChanged();
    else if (keeper) keeper.answerLink(message, channel.tell);
    else channel.tell({ type: 'copiesRefused', reason: 'wrongLink' });
  }

  return {
    onFrame: channel.receive,
    onPulseDue() {
      peer.send(PULSE);
      const room = directory.roomWithCode(awaitedCode);
      if (room) answer(awaitedCode, { room });
      if (listText !== null) sendListIfChanged();
    },
    onClose() {},
    isStranger: () => true,
  };
}
