import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inRoot } from '../../scripts/lib/run.js';

/** A folder that is removed when this process ends. */
export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'scorer-data-'));
  folders.push(folder);
  return folder;
}
const folders = [];
export const removeTemporaryFolders = () =>
  folders.splice(0).forEach((folder) => rmSync(folder, { recursive: true, force: true }));
process.once('exit', removeTemporaryFolders);

/** Runs the built command on loopback, as its own process. */
export async function startBackend({
  port = 0,
  dataDir = temporaryFolder(),
  env,
  command = inRoot('dist/classroom-scorer.js'),
} = {}) {
  const child = spawn(process.execPath, [command], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: String(port), DATA_DIR: dataDir, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exited = once(child, 'exit').finally(() => process.off('exit', killChild));
  let output = '';
  child.stderr.on('data', (chunk) => {
    output += chunk;
    process.stderr.write(chunk);
  });
  const listening = new Promise((resolve) => {
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const found = /127\.0\.0\.1:(\d+)/.exec(output);
      if (found) resolve(Number(found[1]));
    });
  });
  const ownPort = await Promise.race([listening, exited.then(() => null)]);
  if (ownPort === null) throw new Error('The backend did not start');

  async function kill(signal = 'SIGKILL') {
    child.kill(signal);
    return (await exited)[0];
  }
  /** The teacher's link without its address, once it has been printed. */
  const linkPath = () => /Teacher's link: http:\/\/[^/]+(\S+)/.exec(output)?.[1];
  return {
    dataDir,
    linkPath,
    port: ownPort,
    origin: `http://127.0.0.1:${ownPort}`,
    pid: child.pid,
    output: () => output,
    kill,
  };
}
