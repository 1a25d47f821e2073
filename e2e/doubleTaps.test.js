import { setTimeout as sleep } from 'node:timers/promises';
import { createExplorer, look, reach } from './support/explorer.js';
import { fingersOn } from './support/fingers.js';
import * as ui from './support/screens.js';
import { useGym } from './support/testing.js';

const gym = useGym();
const TOUCH = { hasTouch: true, reducedMotion: 'reduce' };
const COUNTS_EVERY_TAP = /^(score-[ab]|Undo)$/;
const BETWEEN_TAPS_MS = 430;
const MOST_TAPS = 250;

/** What a tablet says, without the codes, addresses and times in which two tablets differ. */
const wordsOf = ({ says }) => JSON.stringify(says).replace(/(?<=\b|\\n)[A-Z0-9]{6}\b|\d+:\d+|\d+ s\b/g, '…');

/** Looks at both tablets until they agree, since one may be slower, or until it is plain that they will not. */
async function lookAtBoth(pages) {
  for (let tries = 0; ; tries += 1) {
    const looks = await Promise.all(pages.map((page) => page.evaluate(look)));
    if (wordsOf(looks[0]) === wordsOf(looks[1]) || tries === 200) return looks;
    await sleep(100);
  }
}

/** Two tablets go the same way, one by single taps and one by double taps. Returns the controls that they tried. */
async function exploreTwice(prepare, { never, lastOfAll }) {
  const pages = await Promise.all([gym.teacher(TOUCH), gym.teacher(TOUCH)]);
  const [once, twice] = await Promise.all(pages.map(fingersOn));
  for (const page of pages) page.on('filechooser', () => {});
  await Promise.all(pages.map(prepare));
  const explorer = createExplorer(lastOfAll);
  for (let taps = 0, after = 'the start'; taps < MOST_TAPS; taps += 1) {
    await sleep(BETWEEN_TAPS_MS);
    const looks = await lookAtBoth(pages);
    expect(`${after}: ${wordsOf(looks[1])}`).toBe(`${after}: ${wordsOf(looks[0])}`);

    const [{ view, kinds }] = looks;
    const kind = explorer.next({ view, kinds: kinds.filter((each) => !never(view, each)) });
    if (kind === null) return explorer.tried();
    after = `${kind} on ${view}`;
    const [first, second] = await Promise.all(pages.map((page) => page.evaluate(reach, kind)));
    const repeats = first.onPad || COUNTS_EVERY_TAP.test(kind);
    const pointOf = ({ x, y }) => ({ x, y });
    await Promise.all([once.tap(pointOf(first)), twice[repeats ? 'tap' : 'doubleTap'](pointOf(second))]);
  }
  throw new Error(`The walk did not end. It tried ${explorer.tried().join(', ')}`);
}

async function inSetup(page) {
  await ui.press(page, 'Try a sample class');
  await ui.button(page, 'Start session').waitFor();
}

async function midLesson(page) {
  await ui.startSampleClass(page);
  await ui.playMatch(page, 1, 'Eve', 'Ben');
  await ui.startMatch(page, 1, 'Finn', 'Ada');
  await ui.tap(page, 5);
}

async function onHome(page) {
  await inSetup(page);
  await ui.press(page, 'Home');
}

describe('a double tap on any control does what one tap does', () => {
  test('from Home', async () => {
    // Each tablet would be offered the other's class to join.
    const never = (view, kind) => (view.startsWith('/setup') && kind !== 'Home') || kind === 'nearby-session';
    const tried = await exploreTwice(onHome, { never, lastOfAll: ['Delete session'] });
    expect(tried).toEqual(expect.arrayContaining(['/ Delete: Delete session', '/tutorial: Next']));
  });

  test('in Setup', async () => {
    // The header is the same on every tab, so Save is tried on one.
    const isRepeated = (view, kind) => view !== '/setup/players' && kind === 'Save';
    const never = (view, kind) => view === '/board' || /^(Home|Tutorial)$/.test(kind) || isRepeated(view, kind);
    const tried = await exploreTwice(inSetup, { never, lastOfAll: ['Start session'] });
    expect(tried).toContain('/setup/courts: Add court');
  }, 240_000);

  test('in a lesson', async () => {
    const never = (view, kind) => /^(Home|Setup)$/.test(kind) || (/^Back to step/.test(kind) && view.endsWith('3'));
    const tried = await exploreTwice(midLesson, { never, lastOfAll: ['Two courts', 'Abandon match', 'Close session'] });
    expect(tried).toEqual(
      expect.arrayContaining(['/board: Pause sharing', '/match sheet: Submit', '/match: Move court']),
    );
  }, 240_000);
});
