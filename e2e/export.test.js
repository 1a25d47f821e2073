import { fixturePath } from '../core/tests/support/fixtures.js';
import { openLargeSession } from './support/saveFiles.js';
import * as ui from './support/screens.js';
import { expectShown, expectSoon, useGym } from './support/testing.js';

const gym = useGym();
const { press, text } = ui;
let page;
beforeEach(async () => (page = await gym.teacher()));

/** Presses Export PDF, and returns the frame that was printed. */
async function printed() {
  await press(page, 'Export PDF');
  const frame = page.frameLocator('iframe[title="Export"]');
  await frame.locator('h1').waitFor({ state: 'attached' });
  return frame;
}

/** The size of a PNG, and the share of its pixels that are the courts' blue. */
const inspect = (bytes) =>
  page.evaluate(
    async (numbers) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(numbers)]));
      const { width, height } = image;
      const canvas = new OffscreenCanvas(width, height).getContext('2d');
      canvas.drawImage(image, 0, 0);
      const pixels = new Uint32Array(canvas.getImageData(0, 0, width, height).data.buffer);
      return { width, height, blue: pixels.filter((pixel) => pixel === 0xffeb6325).length / pixels.length };
    },
    [...bytes],
  );

test('names stay text in the document and in the file name, from a closed session too', async () => {
  await press(page, 'New session');
  await ui.importClass(page, fixturePath('rosters/names-stay-text.csv'));
  await ui.addCourts(page, 1);
  await ui.openTab(page, 'Options');
  await ui.field(page, 'Session name').fill('../<i>8b</i>');
  await ui.startSession(page);
  await ui.pressUnderMore(page, 'Close the session');
  await press(page, 'Close session');
  await press(page, 'Export');
  const document = await printed();
  expect(await document.locator('h1').textContent()).toBe('../<i>8b</i>: Ranking');
  expect(await document.locator('td:nth-child(2)').allTextContents()).toEqual(['Amy <b>Bold</b>', '=1+1 Smith & "Co"']);
  expect((await ui.download(page, 'Save image')).name).toBe('i-8b-i-Ranking.png');
});

test('a long result list comes out whole, printed and as images', async () => {
  await openLargeSession(page, { players: 36, results: 250 });
  await press(page, 'Export');
  await ui.choose(page, 'Result list');
  expect(await (await printed()).locator('tbody tr').count()).toBe(250);
  const files = [];
  page.on('download', (file) => files.push(file.suggestedFilename()));
  const first = await ui.download(page, 'Save image');
  await expectShown(text(page, '3 images saved'), 60_000);
  await expectSoon(
    () => files,
    [1, 2, 3].map((number) => `Class-1-Result-list.${number}.png`),
  );
  expect((await inspect(first.bytes)).height).toBeGreaterThan(100 * 28);
});

test('Back stops a run of images, and the screen stays to say how far it got', async () => {
  await openLargeSession(page, { players: 36, results: 1000 });
  await press(page, 'Export');
  await ui.choose(page, 'Result list');
  let files = 0;
  page.on('download', () => (files += 1));
  await ui.download(page, 'Save image');
  await page.goBack();
  const stopped = text(page, 'Stopped:');
  await expectShown(stopped, 60_000);
  await expectSoon(() => `Stopped: ${files} of 10 images saved to your downloads`, await stopped.innerText());
});

test('with the server down, the marks are saved and the court plan comes out drawn', async () => {
  await ui.startSampleClass(page);
  await press(page, 'Export');
  await ui.button(page, 'Save CSV').waitFor();
  page.wifi.cut('reset');
  const { name, bytes } = await ui.download(page, 'Save CSV');
  expect([name, bytes.toString().split(',')[0]]).toEqual(['Sample-class-Ranking.csv', '\ufeffLast name']);
  await ui.choose(page, 'Court plan');
  expect((await inspect((await ui.download(page, 'Save image')).bytes)).blue).toBeGreaterThan(0.3);
  expect(await (await printed()).locator('svg text').allTextContents()).toEqual([...'123456']);
});
