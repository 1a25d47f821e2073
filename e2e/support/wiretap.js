// A listener on the network, who keeps every byte and undoes every encoding that needs no key.
import { once } from 'node:events';
import net from 'node:net';
import { brotliDecompressSync, constants, gunzipSync, inflateRawSync } from 'node:zlib';

const DECODERS = { br: brotliDecompressSync, gzip: gunzipSync };
/** Deflated data is looked for behind a header of up to this many bytes. */
const MOST_HEADER_BYTES = 64;

/** The payloads of a WebSocket's frames, unmasked. */
function payloadsIn(bytes) {
  const payloads = [];
  for (let at = 0; at + 2 <= bytes.length;) {
    const [isMasked, shortLength] = [bytes[at + 1] >= 128, bytes[at + 1] % 128];
    const lengthBytes = { 126: 2, 127: 8 }[shortLength] ?? 0;
    const maskAt = at + 2 + lengthBytes;
    const length = lengthBytes
      ? bytes.subarray(at + 2, maskAt).reduce((sum, byte) => sum * 256 + byte, 0)
      : shortLength;
    const from = maskAt + (isMasked ? 4 : 0);
    at = from + length;
    payloads.push(
      bytes.subarray(from, at).map((byte, place) => (isMasked ? byte ^ bytes[maskAt + (place % 4)] : byte)),
    );
  }
  return payloads;
}

/** Returns `[body, the bytes after it]`. */
function splitBody(head, bytes) {
  if (!/^transfer-encoding: chunked/im.test(head)) {
    const length = Number(/^content-length: (\d+)/im.exec(head)?.[1] ?? 0);
    return [bytes.subarray(0, length), bytes.subarray(length)];
  }
  const chunks = [];
  let at = 0;
  for (let size = 1; size > 0;) {
    const from = bytes.indexOf('\r\n', at) + 2;
    size = parseInt(bytes.toString('latin1', at, from), 16);
    chunks.push(bytes.subarray(from, from + size));
    at = from + size + 2;
  }
  return [Buffer.concat(chunks), bytes.subarray(at)];
}

/** One direction of one connection, as the bodies of its HTTP messages and any WebSocket payloads after them. */
function contentsOf(stream) {
  const bodies = [];
  for (let rest = stream; rest.includes('\r\n\r\n');) {
    const head = rest.toString('latin1', 0, rest.indexOf('\r\n\r\n') + 4);
    if (/^upgrade: websocket/im.test(head)) return { bodies, payloads: payloadsIn(rest.subarray(head.length)) };
    const [body, next] = splitBody(head, rest.subarray(head.length));
    const decode = body.length > 0 && DECODERS[/^content-encoding: (\w+)/im.exec(head)?.[1]];
    bodies.push(decode ? decode(body) : body);
    rest = next;
  }
  return { bodies, payloads: [] };
}

/** Whatever inflates from any early byte on. With a blank dictionary, all that a preset one does not hold comes out. */
function inflationsOf(payload) {
  const options = { dictionary: Buffer.alloc(32_768), finishFlush: constants.Z_SYNC_FLUSH };
  return [...payload.subarray(0, MOST_HEADER_BYTES).keys()].flatMap((from) => {
    try {
      return [inflateRawSync(payload.subarray(from), options)];
    } catch {
      return []; // Nothing deflated begins here.
    }
  });
}

/** Base64 spells the same bytes in three ways, by their place in a group of three. The ends depend on neighbours. */
const base64Spellings = (bytes, alphabet) =>
  [0, 1, 2].map((shift) => {
    const text = Buffer.concat([Buffer.alloc(shift), bytes]).toString(alphabet);
    return text.slice(Math.ceil((shift * 4) / 3), Math.floor(((shift + bytes.length) * 4) / 3));
  });

function spellingsOf(secret) {
  const forms = [Buffer.from(secret), ...(/^[0-9a-f]{32}$/.test(secret) ? [Buffer.from(secret, 'hex')] : [])];
  const escaped = secret.replace(/[^ -~]/g, (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`);
  const texts = [
    secret.toLowerCase(),
    escaped,
    encodeURIComponent(secret),
    String(new URLSearchParams({ '': secret })).slice(1),
  ];
  for (const bytes of forms) {
    const hex = bytes.toString('hex');
    texts.push(hex, hex.toUpperCase(), ...base64Spellings(bytes, 'base64'), ...base64Spellings(bytes, 'base64url'));
  }
  const wide = [Buffer.from(secret, 'utf16le'), Buffer.from(secret, 'utf16le').swap16()];
  // Latin-1 would cut any other letter to one byte, and three such bytes turn up by chance in any ciphertext.
  const narrow = /^[ -ÿ]*$/.test(secret) ? [Buffer.from(secret, 'latin1')] : [];
  return [...forms, ...wide, ...narrow, ...texts.map((text) => Buffer.from(text))];
}

/** Those of the `secrets` that are in any of the `buffers`, however spelt. */
export const secretsIn = (buffers, secrets) =>
  secrets.filter((secret) => spellingsOf(secret).some((spelling) => buffers.some((one) => one.includes(spelling))));

/** A TCP proxy on loopback. */
export async function createWiretap(targetPort) {
  const streams = [];
  const sockets = [];

  function forward(from, to) {
    const chunks = [];
    streams.push(chunks);
    sockets.push(from);
    from.on('data', (chunk) => chunks.push(chunk));
    from.on('error', () => to.destroy());
    from.pipe(to);
  }

  const server = net.createServer({ noDelay: true }, (client) => {
    const upstream = net.connect({ host: '127.0.0.1', port: targetPort, noDelay: true });
    forward(client, upstream);
    forward(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: server.address().port,
    /** `{payloads, everything}`: the WebSocket payloads so far, and all that can be read from the recording. */
    heard() {
      const raw = streams.map((chunks) => Buffer.concat(chunks));
      const contents = raw.map(contentsOf);
      const [bodies, payloads] = ['bodies', 'payloads'].map((part) => contents.flatMap((content) => content[part]));
      const everything = [raw, bodies, payloads, payloads.flatMap(inflationsOf)].map((list) => Buffer.concat(list));
      return { payloads, everything };
    },
    close() {
      sockets.forEach((socket) => socket.destroy());
      server.close();
    },
  };
}
