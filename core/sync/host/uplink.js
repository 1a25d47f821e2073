import { keepConnected } from '../connection.js';
import { PULSE, decodeFromRelay, splitLink } from '../protocol.js';

/** The host's socket to the relay. */
export function createUplink({ env, autosave, handlers }) {
  let connection = null;
  // Link numbers mean nothing on another socket, so a frame that waited for a save must not outlive its own.
  let socket = 0;

  function onFrame(frame) {
    if (frame === PULSE) return handlers.onPulse();
    if (frame[0] !== '{') {
      const { link, body } = splitLink(frame);
      return Number.isInteger(link) ? handlers.onGuestFrame(link, body) : connection.redial();
    }
    const message = decodeFromRelay(frame);
    if (!message) return connection.redial();
    if (message.type === 'hosting') connection.established();
    handlers.onMessage(message);
  }

  function onDown() {
    socket += 1;
    handlers.onDown();
  }

  function disconnect() {
    connection?.stop();
    connection = null;
    onDown();
  }

  return {
    disconnect,
    connect(transport) {
      disconnect();
      connection = keepConnected(transport, env, { onOpen: handlers.onOpen, onFrame, onDown });
    },
    isWanted: () => connection !== null,
    wake: () => connection?.wake(),
    sendNow: (frame) => connection?.send(frame),
    /** Sends a frame once every change before it is saved. All that a guest hears from the host goes this way. */
    post(frame) {
      const intended = socket;
      if (connection) autosave.whenSaved(() => intended === socket && connection.send(frame));
    },
  };
}
