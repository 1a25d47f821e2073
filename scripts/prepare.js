// npm runs this after an install in the checkout, before `npm pack`, and when installing from a git URL.
import { markInstalled } from './lib/run.js';

if (['ci', 'install'].includes(process.env.npm_command)) await markInstalled();
await import('./build.js');
