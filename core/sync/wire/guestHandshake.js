// How a guest and its host open a channel. The guest's first frame starts with a header:
//   [0]             a newcomer. The handshake is NN, and the tablet names itself once the channel is open.
//   [1, deviceId]   an admitted tablet. The handshake is NNpsk0 on its admission token, which only the session's own
//                   hosts can work out, so a hub that merely claims the session can neither read nor answer it.
import { admissionTokenFor } from '../../ids.js';
import { bytesOfText, bytesToHex, hexToBytes, joinBytes } from './bytes.js';
import { PROTOCOL } from './envelope.js';
import { beginHandshake, keyFrom, readHandshake } from './noise.js';

const DEVICE_ID_BYTES = 12;

/** Both ends must agree on all of this, so a handshake that is replayed on another socket fails. */
const prologueOf = (sessionId, challenge, header) =>
  joinBytes(bytesOfText(`classroom-scorer ${PROTOCOL} ${sessionId}`), challenge, header);

const sharedKeyOf = (admissionToken) => admissionToken && keyFrom('handshake', admissionToken);

/** As `beginHandshake`. Without an `admissionToken` there must be no `payload`, for it would be readable. */
export function beginGuestHandshake({ sessionId, challenge, deviceId, admissionToken, payload }, env) {
  const header = admissionToken ? joinBytes([1], hexToBytes(deviceId)) : [0];
  const prologue = prologueOf(sessionId, challenge, header);
  const { message, finish } = beginHandshake({ prologue, sharedKey: sharedKeyOf(admissionToken), payload }, env);
  return { message: joinBytes(header, message), finish };
}

/** As `readHandshake`, with the proven `deviceId` of an admitted tablet, or null for a newcomer. */
export function readGuestHandshake({ key, sessionId, challenge, message }, env) {
  const header = message.subarray(0, message[0] === 1 ? 1 + DEVICE_ID_BYTES : 1);
  const deviceId = message[0] === 1 ? bytesToHex(header.subarray(1)) : null;
  const sharedKey = deviceId && sharedKeyOf(admissionTokenFor(key, deviceId));
  const prologue = prologueOf(sessionId, challenge, header);
  const handshake = readHandshake({ prologue, sharedKey, message: message.subarray(header.length) }, env);
  return handshake && { ...handshake, deviceId };
}
