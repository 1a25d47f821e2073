// npm test: sets up whatever is missing, then runs every suite.
import { availableParallelism } from 'node:os';
import { ensureInstalled, inRoot, run } from './lib/run.js';

await ensureInstalled();
await import('./build.js');
(await import('./lib/browser.js')).ensureTestBrowsers();

// A browser test keeps two cores busy, and the simulation and the bundler would starve it, so they take turns.
const jest = [
  inRoot('node_modules/jest/bin/jest.js'),
  `--maxWorkers=${Math.max(1, Math.floor(availableParallelism() / 2))}`,
];
for (const projects of [['core', 'backend'], ['browser'], ['native-build']]) {
  const asModules = ['--experimental-vm-modules', '--disable-warning=ExperimentalWarning'];
  run(process.execPath, [...asModules, ...jest, '--selectProjects', ...projects], { stdio: 'inherit' });
}
run(process.execPath, jest, { cwd: inRoot('frontend'), stdio: 'inherit' });
