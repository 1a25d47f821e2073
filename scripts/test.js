// npm test: sets up whatever is missing, then runs every suite. With --quick, only the fast ones of core and the backend.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism, constants, setPriority } from 'node:os';
import { text } from 'node:stream/consumers';
import { ROOT, ensureInstalled, inRoot, run } from './lib/run.js';

const SLOW_SUITES = '/(simulation|weakLinks|mangledInput|olderFiles|encryption)\\.test\\.js$';
const CORES = Math.min(6, availableParallelism());
/** A browser test often waits, so two of them would leave two cores partly idle. */
const BROWSER_WORKERS = Math.max(3, CORES);
const JEST = inRoot('node_modules/jest/bin/jest.js');

function jestArguments(projects, workers, ...flags) {
  const asModules = ['--experimental-vm-modules', '--disable-warning=ExperimentalWarning'];
  return [...asModules, JEST, `--maxWorkers=${workers}`, ...flags, '--selectProjects', ...projects];
}

const runProjects = (...wanted) => run(process.execPath, jestArguments(...wanted), { stdio: 'inherit' });

/** Rendering the whole app makes much garbage, which a larger young heap collects less often. */
const runAppTests = () =>
  run(process.execPath, ['--max-semi-space-size=64', JEST, `--maxWorkers=${CORES}`], {
    cwd: inRoot('frontend'),
    stdio: 'inherit',
  });

/** Runs projects on the processor time that other work leaves. Resolves to `{report, status}`. */
async function runInSpareTime(projects) {
  const child = spawn(process.execPath, jestArguments(projects, 2), {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'pipe'],
  });
  setPriority(child.pid, constants.priority.PRIORITY_LOW);
  process.once('exit', () => child.kill());
  const [report, [status]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
  return { report, status };
}

await ensureInstalled();
if (process.argv.includes('--quick')) {
  runProjects(['core', 'backend'], CORES, `--testPathIgnorePatterns=${SLOW_SUITES}`);
} else {
  await import('./build.js');
  (await import('./lib/browser.js')).ensureTestBrowsers();
  // These two wait for no real clock, and at full priority would starve the browsers.
  const spareTimeRun = runInSpareTime(['simulation', 'native-build']);
  runProjects(['core', 'backend'], CORES);
  runProjects(['browser'], BROWSER_WORKERS);
  runAppTests();
  const { report, status } = await spareTimeRun;
  console.error(report);
  if (status !== 0) process.exitCode = 1;
}
