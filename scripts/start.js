// npm start: installs what is missing, builds what is stale, and starts the backend.
import { ensureInstalled } from './lib/run.js';

await ensureInstalled();
await import('./build.js');
await import('../dist/classroom-scorer.js');
