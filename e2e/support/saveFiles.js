import { writeSaveFile } from '../../core/storage/saveFile.js';
import { largeSession, savedOf } from '../../core/tests/support/largeSession.js';
import { byId, textFile, upload } from './screens.js';

/** Opens, from Home, a save file of that many players and results. Returns the session's code. */
export async function openLargeSession(page, size) {
  await upload(page, 'Open a save file', textFile(writeSaveFile(savedOf(largeSession(size))), 'large.scorer.json'));
  return byId(page, 'session-code').innerText();
}
