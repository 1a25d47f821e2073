import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

async function simulate(core, seed, lessons) {
  const child = spawn(process.execPath, [join(core, 'tests/simulation/run.js'), '--seed', seed, '--lessons', lessons]);
  const [output, [status]] = await Promise.all([text(child.stdout), once(child, 'exit')]);
  return { output, status };
}

test('300 lessons full of faults lose nothing, double nothing and end in agreement', async () => {
  for (const { output, status } of await Promise.all([1, 151].map((seed) => simulate('core', seed, 150)))) {
    expect(output).toMatch(/^150 lessons, \d{4} faults, \d{4} results, 0 lost, 0 doubled, 0 diverged\n$/);
    expect(status).toBe(0);
  }
}, 300_000);

test.each([
  ['deduplication', 'session/decide/results.js', 'if (earlier) return earlier;', '', /[1-9]\d* doubled/],
  [
    'saving before broadcasting',
    'session/autosave.js',
    'if (dirty || writing) waiting',
    'if (false) waiting',
    /unsaved change/,
  ],
  ['saving the queue', 'sync/guest/replica.js', 'queue: queue.entries()', 'queue: []', /[1-9]\d* lost/],
])('the simulation catches a copy of core without %s', async (_, file, sound, broken, complaint) => {
  mkdirSync('.cache', { recursive: true });
  const copy = mkdtempSync('.cache/broken-core-');
  try {
    cpSync('core', copy, { recursive: true });
    const source = readFileSync(join(copy, file), 'utf8');
    expect(source).toContain(sound);
    writeFileSync(join(copy, file), source.replace(sound, broken));
    const { output, status } = await simulate(copy, 1, 20);
    expect(output).toMatch(/^Seed \d+ failed/);
    expect(output).toMatch(complaint);
    expect(status).toBe(1);
  } finally {
    rmSync(copy, { recursive: true });
  }
});
