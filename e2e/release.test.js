import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT } from '../scripts/lib/run.js';
import { openGym } from './support/gym.js';
import * as ui from './support/screens.js';
import { expectSoon } from './support/testing.js';

let folder, command;
const npm = (cwd, ...args) => execFileSync('npm', [...args, '--silent'], { cwd, encoding: 'utf8' }).trim();
const runCommand = (args, env) =>
  spawnSync(command, args, {
    encoding: 'utf8',
    env: { ...process.env, HOST: '127.0.0.1', DATA_DIR: join(folder, 'data'), ...env },
  });

beforeAll(() => {
  folder = mkdtempSync(join(tmpdir(), 'release-'));
  writeFileSync(join(folder, 'package.json'), '{}');
  const tarball = npm(ROOT, 'pack', '--ignore-scripts', '--pack-destination', folder);
  npm(folder, 'install', '--offline', '--no-audit', `./${tarball}`);
  command = join(folder, 'node_modules/.bin/classroom-scorer');
});
afterAll(() => rmSync(folder, { recursive: true }));

test('the package installs nothing else, and its command explains itself', () => {
  expect(readdirSync(join(folder, 'node_modules')).filter((name) => !name.startsWith('.'))).toEqual([
    'classroom-scorer',
  ]);
  expect(runCommand(['--help'])).toMatchObject({ status: 0, stdout: expect.stringMatching(/Usage[^]*PORT[^]*HOST/) });
  expect(runCommand(['--wrong'])).toMatchObject({ status: 1, stderr: expect.stringContaining('Unknown argument') });
});

test('a lesson runs on it, a second copy finds the port busy, and it stops cleanly with tablets connected', async () => {
  const gym = await openGym({ command });
  try {
    const teacher = await gym.teacher();
    await ui.playMatch(await gym.guest(await ui.startSampleClass(teacher)), 1, 'Eve', 'Ben');
    await expectSoon(() => ui.feed(teacher), ['Eve Egan +13 3–1 Ben Baird −13']);
    const second = runCommand([], { PORT: String(gym.backend.port) });
    expect(second).toMatchObject({ status: 1, stderr: expect.stringMatching(/^Port \d+ is already in use[^\n]*\n$/) });
    expect(await gym.backend.kill('SIGINT')).toBe(0);
  } finally {
    await gym.close();
  }
});
