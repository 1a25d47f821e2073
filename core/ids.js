// Keys, ids and codes. An id is a hash of its key, so whoever is shown both can check them without storing anything.
import { sha256, bytesToHex, utf8ToBytes } from './libraries/noble.js';

const CODE_LETTERS = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789'; // No 0, 1, I, L or O.
const SHORT_ID_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

export const CODE_LENGTH = 6;
export const CODE_PATTERN = new RegExp(`^[${CODE_LETTERS}]{${CODE_LENGTH}}$`);
export const KEY_PATTERN = /^[0-9a-f]{32}$/;

export const digest = (...parts) => bytesToHex(sha256(utf8ToBytes(parts.join('\n')))).slice(0, 32);

function asUuid(hex) {
  const variant = '89ab'[parseInt(hex[16], 16) % 4];
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}-${variant}${hex.slice(17, 20)}-${hex.slice(20)}`;
}

function randomText(randomBytes, letters, length) {
  const unbiased = 256 - (256 % letters.length);
  let text = '';
  while (text.length < length) {
    for (const byte of randomBytes(length)) if (byte < unbiased) text += letters[byte % letters.length];
  }
  return text.slice(0, length);
}

export const newKey = (randomBytes) => bytesToHex(randomBytes(16));
export const newId = (randomBytes) => asUuid(newKey(randomBytes));
export const newCode = (randomBytes) => randomText(randomBytes, CODE_LETTERS, CODE_LENGTH);
export const newShortId = (randomBytes) => randomText(randomBytes, SHORT_ID_LETTERS, 9);

/** A code as typed, in any case and with any spacing. */
export const normalizeCode = (text) => text.toUpperCase().replace(/[\s-]/g, '');

export const sessionIdOf = (key) => asUuid(digest('session', key));
export const deviceIdOf = (key) => digest('device', key).slice(0, 24);

/** No tablet can find a key whose id begins like this, so only a holder of the session's key can be a visitor. */
const VISITOR_PREFIX = '0'.repeat(18);
export const newVisitorId = (randomBytes) => VISITOR_PREFIX + bytesToHex(randomBytes(3));
export const isVisitor = (deviceId) => deviceId.startsWith(VISITOR_PREFIX);

/** The key that a tablet shows for one session. A hub that sees it learns nothing about the tablet's others. */
export const guestKeyFor = (tabletKey, sessionId) => digest('guest', tabletKey, sessionId);

// The labels below are part of what released versions stored, and so never change.

/** The secret that an admitted tablet shares with every host of the session, even one opened from an older file. */
export const admissionTokenFor = (sessionKey, deviceId) => digest('pass', sessionKey, deviceId);

/** Proves to an older host that an epoch came from a holder of the session's key, and not from a pupil. */
export const epochProofFor = (sessionKey, epoch) => digest('epoch', sessionKey, epoch);
