// The file that Save writes and Home opens. It holds `{key, code, clock, state}`, where `clock` is when it was saved.
import { digest, sessionIdOf } from '../ids.js';
import { InputError } from '../inputError.js';
import { parseJson } from '../json.js';
import { LIMITS } from '../limits.js';
import { checked, code, secret } from '../session/schemas.js';
import { DamagedSaveError } from './errors.js';
import { SAVE_VERSION, currentFormat, formatOf, migrated } from './migrations.js';
import { clockReading } from './records.js';

const FORMAT = 'classroom-scorer';
const NOTICE = "This file holds the session's key. Whoever opens it has the teacher's powers over the session.";

const checksumOf = (content) => digest(JSON.stringify(content));

export function writeSaveFile(saved) {
  const content = currentFormat.writeFile(saved);
  const checksum = checksumOf(content);
  return JSON.stringify({ format: FORMAT, version: SAVE_VERSION, notice: NOTICE, checksum, content });
}

export function checkSaveFileSize(bytes) {
  if (bytes > LIMITS.saveFileBytes) throw new InputError('This file is over 10 MB, so it is not a saved session.');
}

const isUsable = (saved) =>
  checked(secret, saved.key) &&
  sessionIdOf(saved.key) === saved.state.session.id &&
  checked(code, saved.code) &&
  checked(clockReading, saved.clock);

/** Throws an InputError if it cannot be opened. */
export function readSaveFile(text) {
  checkSaveFileSize(text.length);
  const file = parseJson(text.trim());
  if (file?.format !== FORMAT && !text.slice(0, 100).includes(FORMAT)) {
    throw new InputError('This is not a saved session. Choose a file that the Save button wrote.');
  }
  const format = formatOf(file?.version, 'file');
  const isIntact = format && file.content && file.checksum === checksumOf(file.content);
  const saved = isIntact && migrated(format.readFile(file.content), file.version, 'file');
  if (!saved || !isUsable(saved)) {
    throw new DamagedSaveError('This file is damaged and cannot be opened. Try another copy of it.');
  }
  return saved;
}
