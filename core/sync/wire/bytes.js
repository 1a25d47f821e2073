import { strFromU8, strToU8 } from '../../libraries/fflate.js';

export { bytesToHex, hexToBytes } from '../../libraries/noble.js';

export const NO_BYTES = new Uint8Array(0);
export const bytesOfText = (text) => strToU8(text);
export const textOfBytes = (bytes) => strFromU8(bytes);

/** Joins byte arrays and plain arrays of byte values. */
export function joinBytes(...parts) {
  const joined = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}
