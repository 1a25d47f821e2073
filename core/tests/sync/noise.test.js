// Our Noise against the published vectors of another implementation, byte for byte, in both roles.
import { createCipheriv, randomBytes } from 'node:crypto';
import { beginHandshake, createCipher, readHandshake } from '../../sync/wire/noise.js';
import { fixtureJson } from '../support/fixtures.js';

const bytesOf = (hex) => Uint8Array.from(Buffer.from(hex, 'hex'));
const withBitFlipped = (bytes, place) => Uint8Array.from(bytes, (byte, index) => (index === place ? byte ^ 1 : byte));
const everySpoiling = (bytes) =>
  [...bytes.keys()].flatMap((place) => [withBitFlipped(bytes, place), bytes.subarray(0, place)]);

function vectorOf(pattern) {
  const { prologue, sharedKey, initiatorSecret, responderSecret, messages } =
    fixtureJson('noise-vectors.json')[pattern];
  const [first, second, ...rest] = messages.map((one) => ({
    plain: bytesOf(one.payload),
    sealed: bytesOf(one.ciphertext),
  }));
  const agreed = { prologue: bytesOf(prologue), sharedKey: sharedKey && bytesOf(sharedKey) };
  const envWith = (secret) => ({ randomBytes: () => bytesOf(secret) });
  return {
    ...{ first, second, rest },
    begin: (secret = initiatorSecret) => beginHandshake({ ...agreed, payload: first.plain }, envWith(secret)),
    read: (changes) => readHandshake({ ...agreed, message: first.sealed, ...changes }, envWith(responderSecret)),
  };
}

describe.each(['NN', 'NNpsk0'])('%s', (pattern) => {
  const { first, second, rest, begin, read } = vectorOf(pattern);

  /** After the handshake the two ends take turns, the initiator first. */
  function expectConversation({ sending, receiving }, ownTurn) {
    expect(rest).toHaveLength(4);
    rest.forEach(({ plain, sealed }, index) => {
      if (index % 2 === ownTurn) expect(sending.seal(plain)).toEqual(sealed);
      else expect(receiving.open(sealed)).toEqual(plain);
    });
  }

  test('as the initiator, we write and read the published bytes', () => {
    const { message, finish } = begin();
    const { payload, ciphers } = finish(second.sealed);
    expect([message, payload]).toEqual([first.sealed, second.plain]);
    expectConversation(ciphers, 0);
  });

  test('as the responder, we read and write the published bytes', () => {
    const { payload, reply } = read();
    const { message, ciphers } = reply(second.plain);
    expect([payload, message]).toEqual([first.plain, second.sealed]);
    expectConversation(ciphers, 1);
  });

  test('an answer that is altered or cut short anywhere is refused, and the true one still fits', () => {
    const { finish } = begin();
    expect(everySpoiling(second.sealed).filter(finish)).toEqual([]);
    expectConversation(finish(second.sealed).ciphers, 0);
  });

  test('the answer to another handshake is refused', () => {
    expect(begin('42'.repeat(32)).finish(second.sealed)).toBeNull();
  });
});

test('NNpsk0: a first message is refused if it is spoiled anywhere, or under another key or prologue', () => {
  const { first, read } = vectorOf('NNpsk0');
  const differences = [
    ...everySpoiling(first.sealed).map((message) => ({ message })),
    { sharedKey: new Uint8Array(32) },
    { prologue: Uint8Array.of(1) },
  ];
  expect(differences.filter(read)).toEqual([]);
});

test('NN: a public key of zeros, which would make the secret known to all, gets no answer', () => {
  const { read } = vectorOf('NN');
  expect(read({ message: new Uint8Array(32) }).reply()).toBeNull();
});

/** By Node's own cipher, with Noise's nonce: four zero bytes, then the count as 64 bits, lowest first. */
function sealedByNode(key, count, text) {
  const nonce = Buffer.alloc(12);
  nonce.writeBigUInt64LE(BigInt(count), 4);
  const cipher = createCipheriv('chacha20-poly1305', key, nonce, { authTagLength: 16 });
  return Uint8Array.from(Buffer.concat([cipher.update(text), cipher.final(), cipher.getAuthTag()]));
}

test.each([0, 255, 65_535, 2 ** 32 - 1])('from number %i on, only the very next message opens', (count) => {
  const key = Uint8Array.from(randomBytes(32));
  const [first, second] = [sealedByNode(key, count, 'first'), sealedByNode(key, count + 1, 'second')];
  const opened = [second, first, first, withBitFlipped(second, 0), second].map(createCipher(key, count).open);
  expect(opened.map((bytes) => bytes && Buffer.from(bytes).toString())).toEqual([null, 'first', null, null, 'second']);
});
