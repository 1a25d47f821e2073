// Schools have iPads, and every browser on an iPad is WebKit.
import { expectSoon } from './support/testing.js';
import { useWebKitGym } from './support/webkit/gym.js';
import { ORIGIN } from './support/webkit/proxy.js';
import * as ui from './support/webkit/screens.js';
import { pageErrors } from './support/webkit/watcher.js';

const gym = useWebKitGym();
const { press } = ui;

const COURT_BLUE = [0x25, 0x63, 0xeb];
const expectText = (tablet, words) => expectSoon(() => ui.allText(tablet), expect.stringContaining(words));

/** The one that keeps the screen on. WebKit lets it play only if it was there for a tap. */
const videoOf = (tablet) =>
  tablet.executeScript(() => {
    const video = document.querySelector('video');
    return video && (video.paused ? 'paused' : 'playing');
  });

/** The share of a PNG's pixels that have this colour. */
const shareOf = (tablet, png, colour) =>
  tablet.executeScript(
    async (base64, [red, green, blue]) => {
      const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
      await image.decode();
      const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d');
      canvas.drawImage(image, 0, 0);
      const { data } = canvas.getImageData(0, 0, image.width, image.height);
      let found = 0;
      for (let at = 0; at < data.length; at += 4)
        if (data[at] === red && data[at + 1] === green && data[at + 2] === blue) found += 1;
      return found / (image.width * image.height);
    },
    png.toString('base64'),
    colour,
  );

// Where WebKit is missing, `npm test` says so at its end, and CI fails. Failing here would stop the suites after this one.
const test = process.env.WEBKIT_IS_MISSING ? it.skip : it;

test('a lesson in WebKit: a class with accents, the hall, a guest who is cut off, the next lesson and exports', async () => {
  const [teacher, guest] = [await gym.tablet(), await gym.tablet()];
  await teacher.get(ORIGIN);
  await expectSoon(() => videoOf(teacher), 'paused');
  await press(teacher, 'New session');
  await expectSoon(() => videoOf(teacher), 'playing');
  await press(teacher, 'Paste a list');
  await ui.paste(teacher, 'Names', 'Lefèvre,Zoé\nMüller,Jörg\nNúñez,Inés\nSørensen,Åse');
  await press(teacher, 'Check the list');
  await press(teacher, 'Import 4 players');
  await ui.openTab(teacher, 'Courts');
  await press(teacher, 'Add court');
  // A court's plain outline is far less than this: only Skia fills it.
  const blueInHall = async () => shareOf(teacher, await ui.pictureOf(teacher, 'hall-area'), COURT_BLUE);
  await expectSoon(async () => (await blueInHall()) > 0.01, true, 60_000);
  await press(teacher, 'Start session');

  await guest.get(await ui.inviteLink(teacher));
  expect(await guest.executeScript(() => window.isSecureContext)).toBe(false);
  await expectSoon(() => videoOf(guest), 'paused');
  await ui.startMatch(guest, 1, 'Zoé', 'Jörg');
  await ui.tap(guest, 11, 6);
  await expectSoon(() => ui.tile(teacher, 1), 'COURT 1 Zoé Lefèvre 11 Jörg Müller 6');
  await ui.submit(guest);
  const first = 'Zoé Lefèvre +9 11–6 Jörg Müller −9';
  await expectSoon(() => ui.feed(teacher), [first]);

  guest.wifi.cut('reset');
  await ui.startMatch(guest, 1, 'Inés', 'Åse');
  await ui.tap(guest, 1, 3);
  await ui.submit(guest);
  await guest.navigate().refresh();
  await expectText(guest, '1 result to send');
  expect(await ui.feed(teacher)).toEqual([first]);
  guest.wifi.restore();
  const second = 'Åse Sørensen +11 3–1 Inés Núñez −11';
  for (const tablet of [teacher, guest]) await expectSoon(() => ui.feed(tablet), [second, first]);

  await press(teacher, 'Next lesson');
  await press(teacher, 'Start next lesson');
  await expectText(guest, 'Lesson 2');

  await press(teacher, 'Export');
  const marks = await ui.download(teacher, 'Save CSV');
  expect(marks.name).toMatch(/-Ranking\.csv$/);
  expect(marks.bytes.toString().split('\r\n')).toEqual([
    '\ufeffLast name,First name,Pool,Rank,Points,Played,Won,Lost,Lesson 1,Lesson 2',
    'Sørensen,Åse,General,1,1011,1,1,0,11,0',
    'Lefèvre,Zoé,General,2,1009,1,1,0,9,0',
    'Müller,Jörg,General,3,991,1,0,1,-9,0',
    'Núñez,Inés,General,4,989,1,0,1,-11,0',
    '',
  ]);
  await ui.choose(teacher, 'Court plan');
  const plan = await ui.download(teacher, 'Save image');
  expect([plan.name, plan.bytes.toString('latin1', 0, 4)]).toEqual([
    expect.stringMatching(/-Court-plan\.png$/),
    '\x89PNG',
  ]);
  expect(await shareOf(teacher, plan.bytes, COURT_BLUE)).toBeGreaterThan(0.1);

  expect([await pageErrors(teacher), await pageErrors(guest)]).toEqual(['', '']);
}, 240_000);
