// npm test: sets up whatever is missing, then runs every suite. With --quick, only the fast ones of core and the backend.
import { availableParallelism } from 'node:os';
import { ensureInstalled, inRoot, run } from './lib/run.js';

const SLOW_SUITES = '/(simulation|weakLinks|mangledInput|olderFiles|encryption)\\.test\\.js$';
/** Each browser test runs several tablets, so more at once would only starve each other. */
const MOST_WORKERS = 6;

const JEST = [
  inRoot('node_modules/jest/bin/jest.js'),
  `--maxWorkers=${Math.min(MOST_WORKERS, availableParallelism())}`,
];

function runProjects(projects, ...flags) {
  const asModules = ['--experimental-vm-modules', '--disable-warning=ExperimentalWarning'];
  run(process.execPath, [...asModules, ...JEST, ...flags, '--selectProjects', ...projects], { stdio: 'inherit' });
}

await ensureInstalled();
if (process.argv.includes('--quick')) {
  runProjects(['core', 'backend'], `--testPathIgnorePatterns=${SLOW_SUITES}`);
} else {
  await import('./build.js');
  (await import('./lib/browser.js')).ensureTestBrowsers();
  // The simulation and the bundler would starve the browsers, so they take turns.
  runProjects(['core', 'backend', 'native-build']);
  runProjects(['browser']);
  run(process.execPath, JEST, { cwd: inRoot('frontend'), stdio: 'inherit' });
}
