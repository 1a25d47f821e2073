import { joinBytes } from '../wire/bytes.js';

/** Owns a download, which outlives the channel so that it can be resumed. */
export function createDownload() {
  /** `{id, length, pieces, received}`, or null. */
  let download = null;
  return {
    resumePoint: () => download && { id: download.id, offset: download.received },
    discard: () => (download = null),
    begin({ id, length, offset }) {
      if (offset === 0 || download?.id !== id) download = { id, length, pieces: [], received: 0 };
    },
    /** Returns the whole once this is its last piece. */
    add(bytes) {
      download.pieces.push(bytes);
      download.received += bytes.length;
      if (download.received < download.length) return null;
      const whole = joinBytes(...download.pieces);
      download = null;
      return whole;
    },
  };
}
