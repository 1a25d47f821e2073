import { readFileSync } from 'node:fs';
import { transform } from 'esbuild';
import { filesUnder, inRoot } from '../scripts/lib/run.js';
import { text } from './support/screens.js';
import { expectShown, useGym } from './support/testing.js';

const gym = useGym();

async function expectTooOld(page, lacking) {
  await page.goto('/join/AAAAAA');
  await expectShown(text(page, 'This browser is too old'));
  expect(await page.locator('#root').innerText()).toMatch(new RegExp(`Safari 15.4.*98.*Firefox 104.*${lacking}`, 's'));
}

test.each([
  ['BroadcastChannel', 'window.BroadcastChannel'],
  ['Object.hasOwn', 'Object.hasOwn'],
  ['Array.findLast', 'Array.prototype.findLast'],
])('a browser without %s says what it needs', async (name, feature) => {
  const page = await gym.visitor('/', { hasTouch: true });
  await page.addInitScript(`delete ${feature}`);
  await expectTooOld(page, name);
});

test('so does one that cannot parse the app', async () => {
  const page = await gym.visitor('/', { hasTouch: true });
  await page.route('**/_expo/**/index-*.js', (route) =>
    route.fulfill({ contentType: 'text/javascript', body: 'a @ b' }),
  );
  await expectTooOld(page, 'syntax');
  expect(gym.pageErrors.splice(0)).toEqual([expect.stringContaining('token')]);
});

/** All three have had `\p{…}` for years. esbuild asks for the latest Unicode tables as well. */
const supported = { 'regexp-unicode-property-escapes': true };

test('no script has syntax that is newer than the browsers named', async () => {
  const scripts = filesUnder(inRoot('dist/web/_expo')).filter((file) => file.endsWith('.js'));
  expect(scripts.length).toBeGreaterThan(3);
  for (const file of scripts) {
    // esbuild rewrites whatever a target lacks, and may add brackets besides.
    const sizeFor = async (target) =>
      (await transform(readFileSync(file), { target, supported })).code.replace(/[()]/g, '').length;
    expect([file, await sizeFor(['safari15.4', 'chrome98', 'firefox104'])]).toEqual([file, await sizeFor('esnext')]);
  }
});
