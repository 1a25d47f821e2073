import { sha1 } from '@noble/hashes/legacy.js';
import { Buffer } from 'buffer';

/** The handshake's SHA-1, in the shape of Node's `createHash`. */
export function createHash() {
  const chunks = [];
  const hash = {
    update(data) {
      chunks.push(Buffer.from(data));
      return hash;
    },
    digest: (encoding) => Buffer.from(sha1(Buffer.concat(chunks))).toString(encoding),
  };
  return hash;
}
