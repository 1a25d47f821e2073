import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { WebDriver } from 'selenium-webdriver';
import { Executor, HttpClient } from 'selenium-webdriver/http/index.js';
import { waitForServer } from 'selenium-webdriver/http/util.js';
import { findFreePort } from 'selenium-webdriver/net/portprober.js';
import { WEBKIT_MISSING, hasWebKit } from '../../../scripts/lib/webkit.js';
import { temporaryFolder } from '../backend.js';

const START_MS = 30_000;

/**
 * Starts WebKitGTK with a screen and a storage of its own, behind the HTTP proxy at `proxyPort`, and returns its
 * WebDriver. `onClose` is given a function for each thing that has to be stopped, to be run last first.
 */
export async function launchWebKit(proxyPort, onClose) {
  if (!hasWebKit()) throw new Error(WEBKIT_MISSING);

  function start(command, args, options) {
    const child = spawn(command, args, options);
    const exited = once(child, 'exit');
    onClose(() => {
      child.kill();
      return exited;
    });
    return child;
  }

  // Xvfb prints the number of a free display. The browser ends with its screen, even if it no longer obeys its driver.
  const screen = start('Xvfb', ['-displayfd', '1', '-nolisten', 'tcp'], { stdio: ['ignore', 'pipe', 'ignore'] });
  const [display] = await once(screen.stdout, 'data', { signal: AbortSignal.timeout(START_MS) });
  const env = { PATH: process.env.PATH, HOME: temporaryFolder(), DISPLAY: `:${Number(display)}`, LANG: 'C.UTF-8' };
  const port = await findFreePort('127.0.0.1');
  start('WebKitWebDriver', ['--host=127.0.0.1', `--port=${port}`], { env, stdio: 'ignore' });
  const address = `http://127.0.0.1:${port}`;
  await waitForServer(address, START_MS);

  const browser = WebDriver.createSession(new Executor(new HttpClient(address)), {
    proxy: { proxyType: 'manual', httpProxy: `127.0.0.1:${proxyPort}` },
  });
  await browser.getSession();
  onClose(() => browser.quit());
  return browser;
}
