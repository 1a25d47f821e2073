import { SILENCE_MS } from '../wire/envelope.js';

export const PIECE_BYTES = 1000;
/** In pieces, for all downloads together. */
const WINDOW = { first: 4, smallest: 2, largest: 64 };
/** How much later than the quickest a piece may be confirmed before the link is taken to be filling up. */
const MOST_QUEUEING = { ms: 200, shareOfRoundTrip: 0.3 };

/**
 * Sends large things in pieces, and keeps few enough on their way that taps never queue long behind them: the window
 * grows while pieces are confirmed promptly, and shrinks when they are not. Each download may always have one piece
 * out, so that a slow guest holds up no other.
 */
export function createDownloads({ clock }) {
  /** For each connection, `{bytes, offset, onSent}`: what is still to be sent. */
  const downloads = new Map();
  /** For each connection, `{sentAt, quickestMs}`: when each unconfirmed piece left, and its best round trip. */
  const flights = new Map();
  let window = WINDOW.first;

  function piecesOut() {
    let count = 0;
    for (const [connection, { sentAt }] of flights)
      if (connection.silentForMs() < 2 * SILENCE_MS) count += sentAt.length;
    return count;
  }

  function sendPieces() {
    for (const [connection, download] of downloads) {
      const { sentAt } = flights.get(connection);
      while (download.offset < download.bytes.length && (sentAt.length === 0 || piecesOut() < window)) {
        connection.send({
          type: 'piece',
          bytes: download.bytes.subarray(download.offset, download.offset + PIECE_BYTES),
        });
        download.offset += PIECE_BYTES;
        sentAt.push(clock.uptime());
      }
      if (download.offset < download.bytes.length) continue;
      downloads.delete(connection);
      download.onSent();
    }
  }

  return {
    /** Replaces any download to that connection. `onSent` is called once the last piece has left. */
    begin(connection, download) {
      if (piecesOut() === 0) window = WINDOW.first;
      if (!flights.has(connection)) flights.set(connection, { sentAt: [], quickestMs: Infinity });
      downloads.set(connection, download);
      sendPieces();
    },
    cancel: (connection) => downloads.delete(connection),
    onPieceReceived(connection) {
      const flight = flights.get(connection);
      if (!flight?.sentAt.length) return;
      const tookMs = clock.uptime() - flight.sentAt.shift();
      flight.quickestMs = Math.min(flight.quickestMs, tookMs);
      const allowedMs = Math.max(MOST_QUEUEING.ms, MOST_QUEUEING.shareOfRoundTrip * flight.quickestMs);
      const step = tookMs - flight.quickestMs < allowedMs ? 0.5 : -0.5;
      window = Math.min(WINDOW.largest, Math.max(WINDOW.smallest, window + step));
      sendPieces();
    },
    forget(connection) {
      downloads.delete(connection);
      flights.delete(connection);
    },
  };
}
