import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { jest } from '@jest/globals';
import { BREAKS } from './breaks.js';

// `npm test` gives this file only the processor time that the other suites leave.
jest.setTimeout(3600_000);

async function simulate(...words) {
  const child = spawn(process.execPath, [fileURLToPath(new URL('run.js', import.meta.url)), ...words]);
  const [output, [status]] = await Promise.all([text(child.stdout), once(child, 'exit')]);
  return { output, status };
}

test('100 lessons full of faults lose nothing, double nothing, break no rule and end in agreement', async () => {
  for (const { output, status } of await Promise.all(
    [1, 51].map((seed) => simulate('--seed', seed, '--lessons', 50)),
  )) {
    expect(output).toMatch(
      /^50 lessons, \d{3,} faults, \d{3,} results, 0 lost, 0 doubled, 0 diverged, 0 broke a rule\n/,
    );
    expect(status).toBe(0);
  }
});

/** Some breaks show in few lessons. Their search starts at one that is known to, which only saves time. */
const FIRST_SEEDS = {
  noCap: 58,
  noDuplicateCheck: 65,
  copyOverwritten: 33,
  queueNotSaved: 19,
  snapshotOnEveryRejoin: 6,
  datedOnArrival: 25,
  broadcastBeforeSaving: 6,
};

test.each(Object.keys(BREAKS))('the simulation catches the break %s', async (name) => {
  const { output, status } = await simulate('--seed', FIRST_SEEDS[name] ?? 1, '--lessons', 200, '--break', name);
  expect(output).toMatch(/^Seed \d+ failed/);
  expect(output).toMatch(BREAKS[name].complaint);
  expect(status).toBe(1);
});
