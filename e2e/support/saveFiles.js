import { writeSaveFile } from '../../core/session/saveFile.js';
import { largeSession } from '../../core/tests/support/largeSession.js';
import { byId, textFile, upload } from './screens.js';

/** Opens, from Home, a save file of that many players and results. Returns the session's code. */
export async function openLargeSession(page, size) {
  const { key, record } = largeSession(size);
  await upload(
    page,
    'Open a save file',
    textFile(writeSaveFile({ key, code: record.extra.code, state: record.state }), 'large.scorer.json'),
  );
  return byId(page, 'session-code').innerText();
}
