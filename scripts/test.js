// npm test: sets up whatever is missing, then runs every suite.
import { availableParallelism } from 'node:os';
import { ensureInstalled, inRoot, run } from './lib/run.js';

await ensureInstalled();
await import('./build.js');
(await import('./lib/browser.js')).ensureBrowser();

// A browser test keeps two cores busy.
const workers = `--maxWorkers=${Math.max(1, Math.floor(availableParallelism() / 2))}`;
const jest = inRoot('node_modules/jest/bin/jest.js');
run(process.execPath, ['--experimental-vm-modules', '--disable-warning=ExperimentalWarning', jest, workers], {
  stdio: 'inherit',
});
run(process.execPath, [jest, workers], { cwd: inRoot('frontend'), stdio: 'inherit' });
