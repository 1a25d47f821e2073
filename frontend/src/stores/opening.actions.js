// Bringing a session onto this tablet from a save file, or from the server's copy, which is the same thing.
import { InputError } from '@scorer/core/inputError';
import { DamagedSaveError } from '@scorer/core/storage/errors';
import { checkSaveFileSize, readSaveFile } from '@scorer/core/storage/saveFile';
import { recordFromCopies, recordFromFile } from '@scorer/core/sync/host/newRecords';
import { env } from '../services/environment';
import { pickFile } from '../services/files';
import { homeHub } from '../services/homeHub';
import { readSaved, saveHostRecord, saveName } from '../services/savedSessions';
import { stateOnOldTablet } from '../services/visits';
import { attempt } from './attempt';
import { changeLibrary, hostPlace } from './library.store';
import { routeOf } from './memory.store';
import { done, refused } from './outcome';
import { whileStopped } from './running';

/** Reads a save file that the user picks. The value is its content, or null if they cancel. */
export const chooseSaveFile = () =>
  attempt('read a save file', 'The file could not be read.', async () => {
    const picked = await pickFile();
    if (!picked) return done();
    checkSaveFileSize(picked.size);
    return done(readSaveFile(await picked.text()));
  });

/** This tablet's own record, null if it has none, or 'damaged'. One that may yet be read throws, and so is kept. */
async function heldRecord(place) {
  try {
    return await readSaved(place);
  } catch (error) {
    if (error instanceof DamagedSaveError) return 'damaged';
    if (error instanceof InputError) throw error;
    env.reportError(error, 'read a session');
    throw new InputError(
      'This tablet has its own copy, which cannot be read just now. Nothing was changed. Try again.',
    );
  }
}

/** A browser's server has the newest state, and gives it on connecting. A native app has to ask the old tablet. */
async function recordToCarryOn(file, held) {
  const state = homeHub() ? null : await stateOnOldTablet(file, routeOf(saveName(hostPlace(file)))?.origin ?? null);
  if (!state) return recordFromFile(file, held, env);
  const newest = recordFromCopies({ ...file, state }, file, env);
  return held ? recordFromFile({ ...file, state: newest.state }, held, env) : newest;
}

/**
 * Merges the file with any copy that this tablet holds. The value is the session's place. If that copy is damaged,
 * the refusal is 'damagedHere', unless the teacher has agreed to `replaceDamaged`.
 */
export const openSaveFile = (file, { replaceDamaged = false } = {}) =>
  changeLibrary('open a save file', () =>
    whileStopped(hostPlace(file), async () => {
      const held = await heldRecord(hostPlace(file));
      if (held === 'damaged' && !replaceDamaged) return refused(null, 'damagedHere');
      await saveHostRecord(file.key, await recordToCarryOn(file, held === 'damaged' ? null : held));
      return done(hostPlace(file));
    }),
  );
