// Start-up helpers. They run before anything is installed, so they use only Node's own modules.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../../', import.meta.url));
export const inRoot = (...parts) => join(ROOT, ...parts);

/** Runs a command with its output on our standard error, and exits if it fails. */
export function run(command, args, options) {
  const { status, error } = spawnSync(command, args, { cwd: ROOT, stdio: ['inherit', 2, 2], ...options });
  if (error) console.error(error.message);
  if (status !== 0) process.exit(status ?? 1);
}

const npm = (args, options) => run('npm', args, { shell: process.platform === 'win32', ...options });

export const filesUnder = (path) =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => filesUnder(join(path, name)))
    : [path];

/** Does `work` unless the `stamp` file shows that it was done for these very inputs. */
export async function whenChanged(stamp, { files, values = [] }, work) {
  const hash = createHash('sha256').update(JSON.stringify(values));
  for (const file of files) hash.update(file.slice(ROOT.length)).update(readFileSync(file));
  const fingerprint = hash.digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  await work();
  writeFileSync(stamp, fingerprint);
}

function whenDependenciesChanged(folder, work) {
  const inputs = ['package-lock.json', 'patches'].map((name) => join(folder, name)).filter((path) => existsSync(path));
  return whenChanged(join(folder, 'node_modules', '.installed'), { files: inputs.flatMap(filesUnder) }, work);
}

/** Notes an install that somebody ran by hand, so that it is not done again. */
export const markInstalled = () => whenDependenciesChanged(ROOT, () => {});

/** Installs a folder's dependencies if they are missing, or if its lockfile or a patch has changed. */
export const ensureInstalled = (folder = ROOT, flags = []) =>
  whenDependenciesChanged(folder, () => {
    console.error('Installing dependencies. This takes about a minute.');
    npm(['ci', '--include=dev', '--no-audit', '--no-fund', '--loglevel=error', ...flags], { cwd: folder });
  });

/** The command, arguments and options that run the Expo CLI in frontend/. */
export function expoCommand(args) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return [process.execPath, [inRoot('node_modules/expo/bin/cli'), ...args], { cwd: inRoot('frontend'), env }];
}
