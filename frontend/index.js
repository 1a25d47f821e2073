import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { startCrashReports } from './src/services/crashReports';

// public/browser-check.js has then put its message where the app would go.
if (!globalThis.browserIsTooOld) {
  startCrashReports();
  registerRootComponent(App);
}
