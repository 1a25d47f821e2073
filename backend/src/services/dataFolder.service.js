// The laptop's own data: the secret of the teacher's link, and a folder for each session's copy. Only its user can read
// any of it, and every file is replaced whole or not at all.
import { randomBytes } from 'node:crypto';
import { chmod, mkdir, readFile, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const [FOLDER_MODE, FILE_MODE] = [0o700, 0o600];
const ENDING = '.json';

const nullIfMissing = (error) => (error.code === 'ENOENT' ? null : Promise.reject(error));
const readText = (path) => readFile(path, 'utf8').catch(nullIfMissing);

async function writeText(folder, name, text) {
  const unfinished = join(folder, `${name}.${process.pid}`);
  await mkdir(folder, { recursive: true, mode: FOLDER_MODE });
  try {
    await writeFile(unfinished, text, { mode: FILE_MODE, flush: true });
    await rename(unfinished, join(folder, name));
  } catch (error) {
    await rm(unfinished, { force: true });
    throw error;
  }
}

/** It is made on the first start, and stays the same until its file is deleted. */
export async function readLinkSecret(dataDir) {
  const kept = (await readText(join(dataDir, 'teachers-link.txt')))?.trim();
  if (kept?.length >= 20) return kept;
  const secret = randomBytes(16).toString('base64url');
  await writeText(dataDir, 'teachers-link.txt', `${secret}\n`);
  return secret;
}

/** The `folders` that core's shelf needs. A storage key such as `host/ID/taps` is the file `host.ID.taps.json`. */
export async function openCopyFolders(dataDir) {
  const root = join(dataDir, 'copies');
  const fileNameOf = (key) => key.replaceAll('/', '.') + ENDING;
  /** By session, `{sizes, changedAt}`, with the size of each file by its name. */
  const usage = new Map();
  const usageOf = (id) => usage.get(id) ?? { sizes: new Map(), changedAt: 0 };

  function note(id, name, size, changedAt) {
    const before = usageOf(id);
    usage.set(id, { sizes: before.sizes.set(name, size), changedAt: Math.max(before.changedAt, changedAt) });
  }

  await mkdir(root, { recursive: true, mode: FOLDER_MODE });
  await chmod(root, FOLDER_MODE);
  for (const folder of await readdir(root, { withFileTypes: true })) {
    if (!folder.isDirectory() || !/^[A-Za-z0-9-]{1,36}$/.test(folder.name)) continue;
    for (const name of await readdir(join(root, folder.name))) {
      const path = join(root, folder.name, name);
      const { size, mtimeMs } = await stat(path);
      if (name.endsWith(ENDING)) note(folder.name, name, size, mtimeMs);
      else if (/\.json\.\d+$/.test(name)) await rm(path); // A write that a power cut left unfinished.
    }
  }

  const storageOf = (id) => ({
    get: (key) => readText(join(root, id, fileNameOf(key))),
    keys: async () => [...usageOf(id).sizes.keys()].map((name) => name.slice(0, -ENDING.length).replaceAll('.', '/')),
    async set(key, text) {
      await writeText(join(root, id), fileNameOf(key), text);
      note(id, fileNameOf(key), Buffer.byteLength(text), Date.now());
    },
    async remove(key) {
      await rm(join(root, id, fileNameOf(key)), { force: true });
      usageOf(id).sizes.delete(fileNameOf(key));
    },
  });

  return {
    storageOf,
    ids: async () => [...usage.keys()],
    usageOf(id) {
      const { sizes, changedAt } = usageOf(id);
      return { bytes: [...sizes.values()].reduce((sum, size) => sum + size, 0), changedAt };
    },
    async erase(id) {
      await rm(join(root, id), { recursive: true, force: true });
      usage.delete(id);
    },
  };
}
