import { registerRootComponent } from 'expo';
import { startCrashReports } from './src/services/crashReports';

// public/browser-check.js has then put its message where the app would go.
if (!globalThis.browserIsTooOld) {
  startCrashReports();
  // An `import` would run before the line above, and its failure would go unreported.
  registerRootComponent(require('./src/App').App);
  require('./src/services/cachedFiles').keepClearingFiles();
}
