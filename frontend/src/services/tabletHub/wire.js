const LINGER_MS = 2000;

/**
 * Smooths over how react-native-tcp-socket differs from Node's sockets. On Android, closing drops the writes that
 * are still queued, and a lost peer may never be reported, so nothing here waits for the library's own 'close'.
 */
export function createWire(socket, onGone) {
  let unwritten = 0;
  let finishing = false;
  let gone = false;
  let deadline = null;

  function forget() {
    if (gone) return;
    gone = true;
    clearTimeout(deadline);
    onGone();
  }

  function drop() {
    if (!gone) socket.destroy();
    forget();
  }

  /** Drops the connection after `ms`, unless called again before. Null means never. */
  function dropAfter(ms) {
    clearTimeout(deadline);
    if (ms !== null && !gone) deadline = setTimeout(drop, ms);
  }

  // A guest that walks out of range ends this way, which is no fault.
  socket.on('error', drop);
  socket.on('close', forget);

  return {
    dropAfter,
    backlog: () => unwritten,
    write(bytes) {
      if (gone || finishing) return;
      unwritten += bytes.length;
      socket.write(bytes, undefined, () => {
        unwritten -= bytes.length;
        if (finishing && unwritten === 0) drop();
      });
    },
    /** Closes once everything has been written. */
    finish() {
      if (finishing) return;
      finishing = true;
      if (unwritten === 0) drop();
      else dropAfter(LINGER_MS);
    },
    isOpen: () => !gone && !finishing,
  };
}
