// The file that Save writes and Home opens.
import { CODE_PATTERN, digest, sessionIdOf } from '../ids.js';
import { InputError } from '../inputError.js';
import { parseJson } from '../json.js';
import { LIMITS } from '../limits.js';
import { packSession, unpackSession } from './packing.js';

const FORMAT = 'classroom-scorer';
const NOTICE = "This file holds the session's key. Whoever opens it has the teacher's powers over the session.";

/** The version of the packed session, in files and in storage. */
export const SAVE_VERSION = 1;

const checksumOf = (content) => digest(JSON.stringify(content));

export function writeSaveFile({ key, code, state }) {
  const content = { key, code, session: packSession(state) };
  const checksum = checksumOf(content);
  return JSON.stringify({ format: FORMAT, version: SAVE_VERSION, notice: NOTICE, checksum, content });
}

export function checkSaveFileSize(bytes) {
  if (bytes > LIMITS.saveFileBytes) throw new InputError('This file is over 10 MB, so it is not a saved session.');
}

/** Returns `{key, code, state}`, or throws an InputError. */
export function readSaveFile(text) {
  checkSaveFileSize(text.length);
  const file = parseJson(text.trim());
  if (file?.format !== FORMAT && !text.slice(0, 100).includes(FORMAT)) {
    throw new InputError('This is not a saved session. Choose a file that the Save button wrote.');
  }
  if (typeof file?.version === 'number' && file.version > SAVE_VERSION) {
    throw new InputError('This file was saved by a newer version of the app. Update the app to open it.');
  }
  const intact = file?.version === SAVE_VERSION && file.content && file.checksum === checksumOf(file.content);
  const state = intact ? unpackSession(file.content.session) : null;
  const { key, code } = file?.content ?? {};
  if (!state || typeof key !== 'string' || sessionIdOf(key) !== state.session.id || !CODE_PATTERN.test(code)) {
    throw new InputError('This file is damaged and cannot be opened. Try another copy of it.');
  }
  return { key, code, state };
}
