// Two handshakes of the Noise Protocol Framework (noiseprotocol.org, revision 34), with X25519, ChaCha20-Poly1305 and
// BLAKE2b. Both are `-> e` then `<- e, ee`, and give each direction a key that is never used again.
//   NN      hides everything from a listener. Its first message is not encrypted.
//   NNpsk0  also proves to each end that the other holds the shared key, and encrypts the first message with it.
import { chacha20poly1305, x25519, blake2b, hkdf, sha256 } from '../../libraries/noble.js';
import { NO_BYTES, bytesOfText, joinBytes } from './bytes.js';

const KEY_BYTES = 32;
const HASH_BYTES = 64;

/** The library throws on a forged or damaged message, and on a public key that is no point of use. Both mean no. */
function orNull(work) {
  try {
    return work();
  } catch {
    return null;
  }
}

function aead(key, count, associatedData) {
  const nonce = new Uint8Array(12);
  for (let rest = count, place = 4; rest > 0; rest = Math.floor(rest / 256), place += 1) nonce[place] = rest % 256;
  return chacha20poly1305(key, nonce, associatedData);
}

/** A cipher's key from one of the session's secrets (see ids.js). Each `purpose` gives another. */
export const keyFrom = (purpose, secret) => sha256(bytesOfText(`${purpose} ${secret}`));

/** One direction of a conversation. It opens only the very next message, so none can be altered, repeated or moved. */
export function createCipher(key, firstCount = 0) {
  let count = firstCount;
  return {
    count: () => count,
    seal: (plain) => aead(key, count++).encrypt(plain),
    /** Null if it is not the next message. */
    open(sealed) {
      const plain = orNull(() => aead(key, count).decrypt(sealed));
      if (plain) count += 1;
      return plain;
    },
  };
}

// A handshake's state is `{chainingKey, hash, key}`, and is never changed in place. In these two patterns each `key`
// is used at most once, so its count is always 0.

function derive({ chainingKey }, material, outputs) {
  const bytes = hkdf(blake2b, material, chainingKey, undefined, outputs * HASH_BYTES);
  return Array.from({ length: outputs }, (_, index) => bytes.slice(index * HASH_BYTES, (index + 1) * HASH_BYTES));
}

const mixHash = (state, data) => ({ ...state, hash: blake2b(joinBytes(state.hash, data)) });

function mixKey(state, material) {
  const [chainingKey, key] = derive(state, material, 2);
  return { ...state, chainingKey, key: key.slice(0, KEY_BYTES) };
}

function initialState(prologue, sharedKey) {
  const name = new Uint8Array(HASH_BYTES);
  name.set(bytesOfText(`Noise_${sharedKey ? 'NNpsk0' : 'NN'}_25519_ChaChaPoly_BLAKE2b`));
  const state = mixHash({ chainingKey: name, hash: name, key: null }, prologue);
  if (!sharedKey) return state;
  const [chainingKey, mixed, key] = derive(state, sharedKey, 3);
  return mixHash({ ...state, chainingKey, key: key.slice(0, KEY_BYTES) }, mixed);
}

function mixEphemeral(state, publicKey, sharedKey) {
  return sharedKey ? mixKey(mixHash(state, publicKey), publicKey) : mixHash(state, publicKey);
}

const encrypt = ({ key, hash }, payload) => (key ? aead(key, 0, hash).encrypt(payload) : payload);
const decrypt = ({ key, hash }, sealed) => (key ? orNull(() => aead(key, 0, hash).decrypt(sealed)) : sealed);

/** `[the initiator's sending cipher, the responder's]`. */
const split = (state) => derive(state, NO_BYTES, 2).map((key) => createCipher(key.slice(0, KEY_BYTES)));

/** `env.curve` may be a faster X25519 with the same two functions. */
function newKeyPair({ randomBytes, curve = x25519 }) {
  const secretKey = randomBytes(KEY_BYTES);
  return {
    publicKey: curve.getPublicKey(secretKey),
    agreeWith: (publicKey) => orNull(() => curve.getSharedSecret(secretKey, publicKey)),
  };
}

const partsOf = (message) => [message.subarray(0, KEY_BYTES), message.subarray(KEY_BYTES)];

/**
 * Returns the first `message`, and `finish(reply)`, which gives `{payload, ciphers: {sending, receiving}}`. It gives
 * null if that is not the reply to this message, and may then be tried on another.
 */
export function beginHandshake({ prologue, sharedKey, payload = NO_BYTES }, env) {
  const own = newKeyPair(env);
  const introduced = mixEphemeral(initialState(prologue, sharedKey), own.publicKey, sharedKey);
  const sealed = encrypt(introduced, payload);

  function finish(reply) {
    const [theirKey, theirSealed] = partsOf(reply);
    const secret = own.agreeWith(theirKey);
    if (!secret) return null;
    const state = mixKey(mixEphemeral(mixHash(introduced, sealed), theirKey, sharedKey), secret);
    const theirPayload = decrypt(state, theirSealed);
    if (!theirPayload) return null;
    const [sending, receiving] = split(state);
    return { payload: theirPayload, ciphers: { sending, receiving } };
  }
  return { message: joinBytes(own.publicKey, sealed), finish };
}

/**
 * Reads a first message, which costs little. Returns its `payload` and `reply(payload)`, which gives
 * `{message, ciphers}`. Either step gives null if the message is not sound.
 */
export function readHandshake({ prologue, sharedKey, message }, env) {
  const [theirKey, sealed] = partsOf(message);
  const introduced = mixEphemeral(initialState(prologue, sharedKey), theirKey, sharedKey);
  const payload = decrypt(introduced, sealed);

  function reply(ownPayload = NO_BYTES) {
    const own = newKeyPair(env);
    const secret = own.agreeWith(theirKey);
    if (!secret) return null;
    const state = mixKey(mixEphemeral(mixHash(introduced, sealed), own.publicKey, sharedKey), secret);
    const [receiving, sending] = split(state);
    return { message: joinBytes(own.publicKey, encrypt(state, ownPayload)), ciphers: { sending, receiving } };
  }
  return payload && { payload, reply };
}
