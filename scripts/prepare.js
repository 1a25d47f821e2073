// npm runs this after an install in the checkout, before `npm pack`, and when installing from a git URL.
// Patches are applied here because `postinstall` would also run for the packed tarball, which has no dependencies.
import { inRoot, markInstalled, run } from './lib/run.js';

run(process.execPath, [inRoot('node_modules/patch-package/index.js'), '--error-on-fail', '--error-on-warn']);
if (['ci', 'install'].includes(process.env.npm_command)) await markInstalled();
await import('./build.js');
