// Sentry is a stand-in on loopback that accepts envelopes. The SDK in the page is the real one.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as bodyOf } from 'node:stream/consumers';
import { openGym } from './support/gym.js';
import * as ui from './support/screens.js';
import { expectShown, expectSoon } from './support/testing.js';

let sentry, received, gym, page, code;

beforeEach(async () => {
  received = [];
  sentry = createServer(async (request, response) => {
    received.push(`${JSON.stringify(request.headers)}\n${await bodyOf(request)}`);
    response.writeHead(200, { 'Access-Control-Allow-Origin': '*', Connection: 'close' }).end('{}');
  });
  await once(sentry.listen(0, '127.0.0.1'), 'listening');
  gym = await openGym({ env: { EXPO_PUBLIC_SENTRY_DSN: `http://public@127.0.0.1:${sentry.address().port}/1` } });
  page = await gym.teacher();
  code = await ui.startSampleClass(page);
  await page.waitForFunction(() => window.onerror);
});

afterEach(async () => {
  await gym.close();
  sentry.close();
});

const crash = (message) => page.evaluate((words) => void setTimeout(() => JSON.parse('null')[words] ?? null), message);
const throwLater = (message) =>
  page.evaluate((words) => {
    setTimeout(() => {
      throw new RangeError(words);
    });
  }, message);

test("an unhandled error arrives with no pupil's name, code or key in it", async () => {
  await ui.playMatch(page, 1, 'Eve Egan', 'Ben Baird');
  const key = await page.evaluate(() => Object.entries(localStorage).find(([name]) => name.startsWith('key.'))[1]);
  await throwLater(`Lost EVE Egan in ${code} at /join/${code.toLowerCase()} with ${key}`);
  await crash('Somebody Else');
  await expectSoon(() => received.join(), expect.stringMatching(/Lost \[hidden\] \[hidden\] in \[hidden\]/));
  await expectSoon(() => received.join(), expect.stringContaining('TypeError'));
  expect(received.join()).not.toMatch(new RegExp(`\\bEve\\b|Egan|Baird|Somebody|${code}|${key}`, 'i'));
});

test("a caught error reaches Sentry and the console with its label, and with no pupil's name", async () => {
  const logged = [];
  page.on('console', (message) => logged.push(message.text()));
  await page.evaluate((words) => {
    URL.createObjectURL = () => {
      throw new RangeError(words);
    };
  }, `No room for Eve Egan in ${code}`);
  await ui.press(page, 'Save');
  await ui.press(page, 'Save file');
  await expectShown(ui.text(page, 'The file could not be written.'));
  await expectSoon(() => received.join(), expect.stringContaining('"where":"write a save file"'));
  expect(logged.join()).toContain('[write a save file] RangeError: No room for [hidden] [hidden] in [hidden]');
  expect([...logged, ...received].join()).not.toMatch(new RegExp(`\\bEve\\b|Egan|${code}`, 'i'));
});

test('a screen that fails offers a way back, and is reported', async () => {
  await ui.playMatch(page, 1, 'Eve', 'Ben');
  await page.evaluate(() =>
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
      value: (time) => (document.body.dataset.mended ? String(time) : undefined.format),
    }),
  );
  await ui.press(page, 'Edit results');
  await expectShown(ui.text(page, 'This screen ran into a problem'));
  await expectSoon(() => received.join(), expect.stringContaining('TypeError'));
  await page.evaluate(() => (document.body.dataset.mended = 'yes'));
  await ui.press(page, 'Back to Home');
  await expectShown(ui.text(page, '1 result'));
});

test('with Sentry unreachable the app carries on and shows nothing', async () => {
  sentry.close();
  await throwLater('Unheard');
  await ui.playMatch(page, 1, 'Eve', 'Ben');
  expect([await page.getByRole('alert').count(), gym.pageErrors]).toEqual([0, ['Unheard']]);
});
