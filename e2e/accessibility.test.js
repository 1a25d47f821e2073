import axe from 'axe-core';
import { byId } from './support/screens.js';
import { expectSoon, useGym } from './support/testing.js';
import { takeTour } from './support/tour.js';

const gym = useGym();

async function seriousFindings(page, options) {
  // A dialog gets its role one render after it appears.
  await page.waitForFunction(() => !document.querySelector('[aria-modal]:not([role])'));
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (more) => window.axe.run({ resultTypes: ['violations'], ...more }),
    options,
  );
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

async function switchTo(page, colorScheme) {
  const headerColour = () =>
    page
      .getByTestId('header')
      .last()
      .evaluate((header) => getComputedStyle(header).backgroundColor);
  const before = await headerColour();
  await page.emulateMedia({ colorScheme });
  await expectSoon(async () => (await headerColour()) !== before, true);
}

/** Only the colours differ in the dark. */
async function findingsInTheDark(page) {
  await switchTo(page, 'dark');
  const findings = await seriousFindings(page, { runOnly: ['color-contrast'] });
  await switchTo(page, 'light');
  return findings.map((finding) => `in the dark, ${finding}`);
}

const smallTargets = (page) =>
  page
    .locator('button, input, [role=tab], [role=radio]')
    .evaluateAll((controls) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < 48)
        .map((control) => `small target: ${control.ariaLabel ?? control.innerText}`),
    );

async function hiddenCourts(page) {
  const [hall, last] = [await byId(page, 'hall').boundingBox(), await byId(page, 'court-14').boundingBox()];
  return last.y + last.height > Math.min(hall.y + hall.height + 1, 768) ? ['court 14 is out of sight'] : [];
}

test.each([
  [1024, 768],
  [768, 1024],
  [390, 844],
])(
  'every screen at %i x %i, light and dark',
  async (width, height) => {
    const findings = [];
    await takeTour(gym, { viewport: { width, height } }, async (name, page) => {
      const layout = name === 'board' && width === 1024 ? await hiddenCourts(page) : [];
      findings.push(
        ...[
          ...(await seriousFindings(page)),
          ...(await findingsInTheDark(page)),
          ...(await smallTargets(page)),
          ...layout,
        ].map((found) => `${name}: ${found}`),
      );
    });
    expect(findings).toEqual([]);
  },
  240_000,
);
