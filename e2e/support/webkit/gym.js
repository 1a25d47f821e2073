import { afterEach, beforeEach } from '@jest/globals';
import { removeTemporaryFolders, startBackend } from '../backend.js';
import { createWifi } from '../wifi.js';
import { launchWebKit } from './browser.js';
import { startProxy } from './proxy.js';

/** Runs and forgets every function of the list, last first, even if one of them throws. */
async function runAll(closers) {
  if (closers.length === 0) return;
  try {
    await closers.pop()();
  } finally {
    await runAll(closers);
  }
}

/** Gives each test of the file the real backend, and tablets that are each a WebKit of their own. */
export function useWebKitGym() {
  const closers = [];
  const onClose = (close) => closers.push(close);
  let backend;

  beforeEach(async () => {
    onClose(removeTemporaryFolders);
    backend = await startBackend();
    onClose(backend.kill);
  });
  afterEach(() => runAll(closers));

  return {
    /** A WebDriver. Its `wifi` carries only its WebSockets, so that it can reload while cut off from the lesson. */
    async tablet() {
      const wifi = await createWifi(backend.port);
      onClose(wifi.close);
      const proxy = await startProxy({ pagePort: backend.port, socketPort: wifi.port });
      onClose(() => proxy.close());
      const browser = await launchWebKit(proxy.address().port, onClose);
      await browser.manage().window().setRect({ width: 1080, height: 820 });
      return Object.assign(browser, { wifi });
    },
  };
}
