// A message as bytes. The first says how the rest is written: as JSON, as deflated JSON, or, for the frequent
// messages, as a row of whole numbers. This packing is the wire's alone, and may change with the protocol's version.
import { deflateSync, inflateSync } from '../../libraries/fflate.js';
import { parseJson } from '../../json.js';
import { bytesOfText, joinBytes, textOfBytes } from './bytes.js';

const [JSON_TEXT, DEFLATED_JSON, PIECE] = [0, 1, 2];
/** Messages that are `{type, numbers}`. Their first bytes follow the three above. */
const NUMBER_TYPES = ['taps', 'beat', 'pieceReceived', 'copied'];
const FIRST_NUMBER_TYPE = 3;
const DEFLATE_FROM_BYTES = 32;

/** Deflate starts out knowing these words, so that even a short message shrinks. */
const COMMON_WORDS = bytesOfText(
  [
    '{"type":"copyStatus","held":{"epoch":0,"revision":},"problem":null,"resume":null}',
    '{"type":"copy","from":{"epoch":0,"revision":},"code":"","clock":{"time":1,"date":1},',
    '{"type":"download","round":1,"id":"","length":,"offset":0}{"type":"verdicts","revision":,"refusals":[null]}',
    '"structure":{"since":null,"isWhole":false,"structureRevision":,"changedAt":{"session":,"ancestors":0,',
    '"calendar":0,"breaks":0,"pointValues":,"pools":,"roster":,"absent":0,"plan":,"devices":,"decided":0,"refusedRemoved":0},"parts":{},',
    '"live":{"length":0,"columns":{}},"history":{"length":1,"columns":{"id":{"same":{"values":["picks":[{"steps":[',
    '"refused":{"length":0,"columns":{}},"abandoned":[],"liveIds":[],"places":[],"fingerprint":',
    '{"type":"commands","commands":[{"type":"matchStarted","payload":{"match":{"id":"matchMoved","matchId":"',
    '"duration":,"players":[{"id":"","lastName":"","firstName":"","poolId":null,"removed":false}]},"at":1',
    '{"type":"events","revision":,"now":1,"events":[{"type":"matchSubmitted","payload":{"result":{"id":"',
    '","courtId":"","playerAId":"","playerBId":"","scoreA":0,"scoreB":0,"bonusA":null,"bonusB":null,"contractA":null,',
    '"contractB":null,"options":{"mode":"atp","format":"normal","winningScore":21,"basePoints":10,"gapFactor":1,',
    '"bonusValue":5},"lesson":1,"reopenCount":0,"challengerId":null,',
    '"deviceId":"","startedAt":1,"status":"inProgress"}},"revision":,"status":"submitted","isEdited":false,"submissionId":"',
    '","courtNumber":,"endedAt":1,"receivedAt":null}},"revision":}],"taps":[]}',
    ',"scores":[0,0,0,0]{"type":"caughtUp","round":2,"from":,"changes":{"epoch":0,"revision":},"epochProof":null,',
    '"groupKey":"","groupCount":,"away":0,"tapNumber":0}',
    '{"type":"admission","status":"admitted","now":1,"resumedFrom":1,"admissionToken":null}',
    '{"type":"join","instanceId":"","attempt":2,"time":1,"round":2,"held":{"epoch":0,"revision":},"resume":null,"taps":[]}',
  ].join(''),
);

const dictionaryWith = (sharedText) => (sharedText ? joinBytes(COMMON_WORDS, bytesOfText(sharedText)) : COMMON_WORDS);

/** Seven bits a byte, lowest first. The top bit means that more follows. */
function writeNumbers(numbers) {
  const bytes = [];
  for (let number of numbers) {
    for (; number >= 128; number = Math.floor(number / 128)) bytes.push((number % 128) + 128);
    bytes.push(number);
  }
  return bytes;
}

function readNumbers(bytes) {
  const numbers = [];
  let number = 0;
  let scale = 1;
  for (let place = 0; place < bytes.length; place += 1) {
    const byte = bytes[place];
    number += (byte % 128) * scale;
    scale *= 128;
    if (byte >= 128) continue;
    numbers.push(number);
    number = 0;
    scale = 1;
  }
  return scale === 1 && numbers.every(Number.isSafeInteger) ? numbers : null;
}

/** `sharedText()` gives more words that both ends know, such as the session's ids. */
export function packMessage(message, sharedText) {
  if (message.numbers) {
    return Uint8Array.from([FIRST_NUMBER_TYPE + NUMBER_TYPES.indexOf(message.type), ...writeNumbers(message.numbers)]);
  }
  if (message.type === 'piece') return joinBytes([PIECE], message.bytes);
  const json = bytesOfText(JSON.stringify(message));
  if (json.length < DEFLATE_FROM_BYTES) return joinBytes([JSON_TEXT], json);
  const deflated = deflateSync(json, { dictionary: dictionaryWith(sharedText?.()) });
  return joinBytes([DEFLATED_JSON], writeNumbers([json.length]), deflated);
}

/** The stated length bounds the memory that a hostile message can take. */
function inflated(body, mostBytes, sharedText) {
  const headerBytes = body.findIndex((byte) => byte < 128) + 1;
  const [length] = readNumbers(body.subarray(0, headerBytes)) ?? [];
  if (!(length <= mostBytes)) return null;
  const options = { dictionary: dictionaryWith(sharedText?.()), out: new Uint8Array(length + 1) };
  try {
    const json = inflateSync(body.subarray(headerBytes), options);
    return json.length === length ? json : null;
  } catch {
    return null; // It is not deflated data.
  }
}

/** `{type, ...}`, whose other fields have still to be checked, or null if the bytes are no message. */
export function unpackMessage(bytes, mostBytes, sharedText) {
  const form = bytes[0];
  const body = bytes.subarray(1);
  if (form === PIECE) return { type: 'piece', bytes: body };
  if (form >= FIRST_NUMBER_TYPE) {
    const type = NUMBER_TYPES[form - FIRST_NUMBER_TYPE];
    const numbers = readNumbers(body);
    return type && numbers ? { type, numbers } : null;
  }
  const json = form === JSON_TEXT ? body : inflated(body, mostBytes, sharedText);
  const message = json && parseJson(textOfBytes(json));
  const isJsonType =
    typeof message?.type === 'string' && message.type !== 'piece' && !NUMBER_TYPES.includes(message.type);
  return isJsonType ? message : null;
}

/** Checks a message against the schema for its type. Those that are not JSON have `true` in place of one. */
export function checkedAgainst(schemas, message) {
  if (!message || !Object.hasOwn(schemas, message.type)) return null;
  if (schemas[message.type] === true) return message;
  const { success, data } = schemas[message.type].safeParse(message);
  return success ? { ...data, type: message.type } : null;
}
