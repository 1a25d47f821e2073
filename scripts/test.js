// npm test: sets up whatever is missing, then runs every suite. With --quick, only the fast ones of core and the backend.
import { availableParallelism } from 'node:os';
import { ensureInstalled, inRoot, run } from './lib/run.js';

const SLOW_SUITES = '/(simulation|weakLinks|mangledInput|olderFiles|encryption)\\.test\\.js$';
const CORES = Math.min(6, availableParallelism());
/** A browser test often waits, so two of them would leave two cores partly idle. */
const BROWSER_WORKERS = Math.max(3, CORES);
const JEST = inRoot('node_modules/jest/bin/jest.js');

function runProjects(projects, workers, ...flags) {
  const asModules = ['--experimental-vm-modules', '--disable-warning=ExperimentalWarning'];
  run(process.execPath, [...asModules, JEST, `--maxWorkers=${workers}`, ...flags, '--selectProjects', ...projects], {
    stdio: 'inherit',
  });
}

await ensureInstalled();
if (process.argv.includes('--quick')) {
  runProjects(['core', 'backend'], CORES, `--testPathIgnorePatterns=${SLOW_SUITES}`);
} else {
  await import('./build.js');
  (await import('./lib/browser.js')).ensureTestBrowsers();
  // The simulation and the bundler would starve the browsers, so they take turns.
  runProjects(['core', 'backend', 'native-build'], CORES);
  runProjects(['browser'], BROWSER_WORKERS);
  run(process.execPath, [JEST, `--maxWorkers=${CORES}`], { cwd: inRoot('frontend'), stdio: 'inherit' });
}
