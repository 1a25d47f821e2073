// Picking, printing and sharing go through the cache, and those files hold pupils' names or a session's key.
// Most are deleted straight after use. This clears the rest.
import { Directory, File, Paths } from 'expo-file-system';
import { reportError } from './errorReports';
import { onWake } from './platform';

/** Long enough for another app to read a file that was shared with it. */
const KEEP_MS = 10 * 60_000;
/** Where expo-document-picker and expo-print write. */
const LIBRARY_FOLDERS = ['DocumentPicker', 'Print'];
const SHARED_NAME = /\.(scorer\.json|csv|pdf)$/;

const filesIn = (folder) => (folder.exists ? folder.list().filter((entry) => entry instanceof File) : []);

export function clearOldFiles(now = Date.now()) {
  try {
    const shared = filesIn(Paths.cache).filter(({ name }) => SHARED_NAME.test(name));
    const others = LIBRARY_FOLDERS.flatMap((name) => filesIn(new Directory(Paths.cache, name)));
    for (const file of [...shared, ...others]) if (now - file.lastModified > KEEP_MS) file.delete();
  } catch (error) {
    reportError(error, 'clear cached files');
  }
}

/** Called once, at launch. */
export function keepClearingFiles() {
  clearOldFiles();
  onWake(clearOldFiles);
}
