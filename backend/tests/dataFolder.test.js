import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readSaveFile } from '@scorer/core/storage/saveFile';
import { createCopiesClient } from '@scorer/core/sync/copies/copiesClient';
import { createWebSocketTransport } from '@scorer/core/sync/transports/webSocket';
import { largeSession } from '@scorer/core/tests/support/largeSession';
import { realEnv, realHost, until } from '@scorer/core/tests/support/realTimeClass';
import WebSocket from 'ws';
import { removeTemporaryFolders, startBackend, temporaryFolder } from '../../e2e/support/backend.js';
import { inRoot } from '../../scripts/lib/run.js';
import { readSettings } from '../src/config/settings.js';
import { startServer } from '../src/server.js';
import { openCopyFolders } from '../src/services/dataFolder.service.js';

let dataDir;
beforeEach(() => (dataDir = join(temporaryFolder(), 'data')));
afterAll(removeTemporaryFolders);

const start = (folder = dataDir) => startServer(readSettings({ HOST: '127.0.0.1', PORT: '0', DATA_DIR: folder }));
const transportTo = ({ port }) =>
  createWebSocketTransport(`http://127.0.0.1:${port}`, { WebSocket, AbortController, fetch });

/** Hosts a session until the server has copied it, and stops both. */
async function copySession() {
  const server = await start();
  const host = realHost(largeSession({ players: 30, results: 300 }));
  host.tablet.connect(transportTo(server));
  await until(() => host.view().copyStatus === 'current');
  host.tablet.stop();
  await server.stop();
  return host;
}

test('a copy outlasts the server, and deleting it leaves none of its files', async () => {
  const host = await copySession();
  const server = await start();
  const client = createCopiesClient({ transport: transportTo(server), secret: server.linkSecret }, realEnv());
  await until(() => client.getView().copies);
  expect(client.getView().copies).toMatchObject([{ id: host.sessionId, players: 30, results: 300 }]);
  expect(readSaveFile((await client.get(host.sessionId)).text).state.history).toEqual(host.state().history);
  await client.delete(host.sessionId);
  expect(readdirSync(join(dataDir, 'copies'))).toEqual([]);
  client.stop();
  await server.stop();
});

test('only their user can read the files and enter the folders', async () => {
  await copySession();
  const modes = ['.', ...readdirSync(dataDir, { recursive: true })].map((name) => {
    const stats = statSync(join(dataDir, name));
    return `${stats.isDirectory() ? 'folder' : 'file'} ${(stats.mode & 0o777).toString(8)}`;
  });
  expect(new Set(modes)).toEqual(new Set(['folder 700', 'file 600']));
});

test('a file that is being replaced is always read whole', async () => {
  const storage = (await openCopyFolders(dataDir)).storageOf('one');
  const texts = ['a', 'b'].map((letter) => letter.repeat(3_000_000));
  await storage.set('head', texts[0]);
  let isWriting = true;
  async function rewrite() {
    for (let count = 1; count <= 10; count += 1) await storage.set('head', texts[count % 2]);
    isWriting = false;
  }
  const writing = rewrite();
  const found = new Set();
  while (isWriting) found.add(texts.indexOf(await readFile(join(dataDir, 'copies/one/head.json'), 'utf8')));
  await writing;
  expect(found).toEqual(new Set([0, 1]));
});

test('a disk that fills in the middle of a file fails the write, and the old file stands', async () => {
  await (await openCopyFolders(dataDir)).storageOf('one').set('head', 'whole');
  const service = new URL('../src/services/dataFolder.service.js', import.meta.url);
  const script = `
    const folders = await (await import('${service}')).openCopyFolders(process.argv[1]);
    await folders.storageOf('one').set('head', 'x'.repeat(100_000)).catch((error) => console.log(error.code));`;
  // A limit on a file's size cuts a write short just as a full disk does.
  const node = [process.execPath, '--input-type=module', '--eval', script, dataDir];
  const printed = execFileSync('sh', ['-c', 'ulimit -f 8 && exec "$@"', 'sh', ...node], { encoding: 'utf8' });
  const folder = join(dataDir, 'copies/one');
  expect(readFileSync(join(folder, 'head.json'), 'utf8')).toBe('whole');
  expect([printed, readdirSync(folder)]).toEqual(['EFBIG\n', ['head.json']]);
});

test('what an interrupted write left behind is removed, and the file that it was to replace stands', async () => {
  const folder = join(dataDir, 'copies/one');
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'head.json'), 'whole');
  writeFileSync(join(folder, 'head.json.123456'), 'ha');
  await openCopyFolders(dataDir);
  expect([readdirSync(folder), readFileSync(join(folder, 'head.json'), 'utf8')]).toEqual([['head.json'], 'whole']);
});

test("the printed link's secret is the same after a kill, and another folder has another", async () => {
  async function printedSecret(folder) {
    const backend = await startBackend({ dataDir: folder, command: inRoot('backend/src/cli.js') });
    await until(() => /Teacher's link: .*\n/.test(backend.output()));
    await backend.kill();
    return /^Teacher's link: http:\/\/127\.0\.0\.1:\d+\/teacher#([\w-]{20,})$/m.exec(backend.output())[1];
  }
  const first = await printedSecret(dataDir);
  expect(await printedSecret(dataDir)).toBe(first);
  expect(await printedSecret(temporaryFolder())).not.toBe(first);
}, 60_000);

test('a DATA_DIR that cannot be used gets a clear message', async () => {
  writeFileSync(dataDir, 'A file, not a folder');
  await expect(start()).rejects.toThrow(`The data folder "${dataDir}" cannot be used (ENOTDIR). Set DATA_DIR`);
});
