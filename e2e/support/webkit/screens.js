// What a teacher and pupils do and see, as in ../screens.js, but through WebDriver, which waits for nothing by itself.
import { nextDownload } from './watcher.js';

const WAIT_MS = 30_000;
const POLL_MS = 40;

const withId = (id) => `[data-testid="${id}"]`;

/** Runs in the page. Gives the last such element that is enabled, in view and at rest, or null. */
async function findUsable(selector, { name, containing = '' }) {
  const nameOf = (element) => element.getAttribute('aria-label') ?? element.textContent;
  const element = [...document.querySelectorAll(`:is(${selector}):not([aria-disabled="true"])`)]
    .filter((each) => each.getClientRects().length > 0 && !each.closest('[aria-hidden="true"], [inert]'))
    .findLast((each) => (name ? nameOf(each) === name : each.textContent.includes(containing)));
  if (!element) return null;
  const before = element.getBoundingClientRect();
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  const { x, y, width, height } = element.getBoundingClientRect();
  const isOnTop = element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  return isOnTop && x === before.x && y === before.y ? element : null;
}

function usable(tablet, selector, words = {}) {
  const find = () => tablet.executeScript(findUsable, selector, words);
  return tablet.wait(find, WAIT_MS, `Cannot use ${selector} ${JSON.stringify(words)}`, POLL_MS);
}

const click = async (...target) => (await usable(...target)).click();

export const press = (tablet, name) => click(tablet, 'button, [role="button"]', { name });
export const pressId = (tablet, id) => click(tablet, withId(id));
export const openTab = (tablet, name) => click(tablet, '[role="tab"]', { name });
export const choose = (tablet, name) => click(tablet, '[role="radio"]', { name });

export async function paste(tablet, label, text) {
  await click(tablet, 'input, textarea', { name: label });
  await tablet.executeScript((pasted) => document.execCommand('insertText', false, pasted), text);
}

/** Presses a button that downloads a file, and returns `{name, bytes}`. */
export async function download(tablet, name) {
  await press(tablet, name);
  return nextDownload(tablet);
}

/** The link in the teacher's QR code. */
export async function inviteLink(tablet) {
  await pressId(tablet, 'session-code');
  const picture = await usable(tablet, '[role="img"][aria-label^="QR code for "]');
  const label = await picture.getDomAttribute('aria-label');
  await press(tablet, 'Done');
  return label.replace('QR code for ', '');
}

export async function startMatch(tablet, court, first, second) {
  await pressId(tablet, `court-${court}`);
  for (const containing of [first, second]) await click(tablet, withId('pick-player'), { containing });
  await press(tablet, 'Start match');
}

/** Taps each zone that many times, as fast as a mouse can. */
export async function tap(tablet, timesA, timesB) {
  for (const [zone, times] of Object.entries({ 'score-a': timesA, 'score-b': timesB })) {
    const mouse = tablet.actions({ async: true }).move({ origin: await usable(tablet, withId(zone)), duration: 0 });
    for (let done = 0; done < times; done += 1) mouse.press().release();
    await mouse.perform();
  }
}

export async function submit(tablet) {
  await press(tablet, 'End match');
  await press(tablet, 'Submit');
  await usable(tablet, withId('court-1'));
}

const lines = (tablet, selector) =>
  tablet.executeScript(
    (wanted) =>
      [...document.querySelectorAll(wanted)]
        .filter((element) => element.getClientRects().length > 0)
        .map((element) => element.innerText.replace(/\s+/g, ' ').trim()),
    selector,
  );

export const allText = async (tablet) => (await lines(tablet, 'body'))[0];
export const tile = async (tablet, court) => (await lines(tablet, withId(`court-${court}`)))[0];
export const feed = async (tablet) =>
  (await lines(tablet, withId('result-row'))).map((row) => row.replace(/ Court \d+ · .*/, ''));

/** A PNG of one element. */
export async function pictureOf(tablet, id) {
  const element = await usable(tablet, withId(id));
  return Buffer.from(await element.takeScreenshot(), 'base64');
}
