// Promise 5 of docs/sync.md: a listener on the network learns no name, code or key.
import { once } from 'node:events';
import WebSocket from 'ws';
import { admissionTokenFor, deviceIdOf, guestKeyFor, sessionIdOf } from '../core/ids.js';
import { socketPath } from '../core/sync/wire/envelope.js';
import { packMessage } from '../core/sync/wire/packing.js';
import * as ui from './support/screens.js';
import { expectShown, expectSoon, useGym } from './support/testing.js';
import { createWiretap, secretsIn } from './support/wiretap.js';

const gym = useGym();
const { byId, press, text } = ui;

const SESSION_NAME = 'Quokka Fünfkampf';
const PUPILS = [
  ['Wojciechowski', 'Zbigniew'],
  ['Þórðardóttir', 'Ásgerður'],
  ['Okonkwo-Vance', 'Xiomara'],
  ['Кузнецова', 'Людмила'],
  ['長谷川', 'さくら'],
  ['Featherstonehaugh', 'Barnaby'],
];
const NAMES = [SESSION_NAME, ...SESSION_NAME.split(' '), ...PUPILS.flat()];

let wiretap;
beforeEach(async () => {
  wiretap = await createWiretap(gym.backend.port);
  gym.connectThrough(wiretap.port);
});
afterEach(() => wiretap.close());

const overheard = (secrets) => secretsIn(wiretap.heard().everything, secrets);
const storageOf = (page) => page.evaluate(() => ({ ...localStorage }));

async function startClass() {
  const teacher = await gym.teacher();
  await press(teacher, 'New session');
  await ui.importClass(teacher, ui.textFile(['Last name,First name', ...PUPILS].join('\n')));
  await ui.addCourts(teacher, 3);
  await ui.openTab(teacher, 'Options');
  await ui.field(teacher, 'Session name').fill(SESSION_NAME);
  return { teacher, code: await ui.startSession(teacher) };
}

async function joinInEveryWay(teacher, code) {
  const typed = await gym.visitor('/join');
  await ui.field(typed, 'Session code').fill(code.toLowerCase());
  await press(typed, 'Join');
  await expectShown(byId(typed, 'court-1'));

  const letIn = await gym.visitor('/join');
  await byId(letIn, 'nearby-session').filter({ hasText: SESSION_NAME }).getByRole('button').click();
  await press(teacher, 'Let in');
  await expectShown(byId(letIn, 'court-1'));

  const scanned = await gym.visitor(`/join#${code}`);
  await expectShown(byId(scanned, 'court-1'));
  return [typed, letIn, scanned];
}

/** The session's key, and each guest's keys and token. The ids in the tablets' storage show that they are the true ones. */
async function keysOf(teacher, guests) {
  const stored = await storageOf(teacher);
  const [name, sessionKey] = Object.entries(stored).find(([one]) => /^key\.[0-9a-f-]{36}$/.test(one));
  const sessionId = sessionIdOf(sessionKey);
  expect(name).toBe(`key.${sessionId}`);
  const keys = [sessionKey];
  for (const guest of guests) {
    const own = await storageOf(guest);
    const guestKey = guestKeyFor(own['key.tablet'], sessionId);
    const token = admissionTokenFor(sessionKey, deviceIdOf(guestKey));
    expect(Object.values(own).join()).toContain(token);
    keys.push(own['key.tablet'], guestKey, token);
  }
  return keys;
}

test('no byte of a whole lesson, requests included, shows a name, a code or a key', async () => {
  const { teacher, code } = await startClass();
  const guests = await joinInEveryWay(teacher, code);
  for (const [index, guest] of guests.entries())
    await ui.playMatch(guest, index + 1, PUPILS[2 * index][1], PUPILS[2 * index + 1][1]);
  await expectSoon(() => byId(teacher, 'result-row').count(), 3);

  await press(teacher, 'Edit results');
  await byId(teacher, 'counted-result').filter({ hasText: 'Zbigniew' }).getByRole('button', { name: 'Edit' }).click();
  await ui.field(teacher, 'Zbigniew Wojciechowski').fill('17');
  await press(teacher, 'Save score');
  await expectShown(text(guests[0], '17–1'));
  for (const page of [teacher, ...guests]) await page.reload();
  await ui.playMatch(guests[2], 1, 'Xiomara', 'Barnaby');
  for (const guest of guests)
    await expectSoon(async () => (await ui.feed(guest))[0], expect.stringMatching(/^Xiomara.*Barnaby/));

  const library = await gym.visitor(gym.backend.linkPath());
  await expectShown(text(library, '6 players · 4 results'));
  const copy = await ui.download(library, `Download ${SESSION_NAME}`);
  expect(secretsIn([copy.bytes], NAMES)).toEqual(NAMES);

  const secrets = [...NAMES, code, ...(await keysOf(teacher, guests))];
  const linkSecret = gym.backend.linkPath().split('#')[1];
  expect(wiretap.heard().payloads.length).toBeGreaterThan(100);
  expect(overheard([...secrets, linkSecret])).toEqual([]);
  expect(secretsIn([Buffer.from(gym.backend.output())], secrets)).toEqual([]);
}, 240_000);

test("the same search finds what the spec's own routes show, and the server still logs none of it", async () => {
  const { code } = await startClass();
  await gym.guest(code);
  expect(overheard([code, ...NAMES])).toEqual([code]);
  await (await fetch(`http://127.0.0.1:${wiretap.port}/sessions/${code}`)).json();
  expect(overheard([SESSION_NAME])).toEqual([SESSION_NAME]);
  expect(secretsIn([Buffer.from(gym.backend.output())], [code, ...NAMES])).toEqual([]);
});

test('the same search finds a secret in a masked frame, however it is spelt or packed', async () => {
  const key = '00112233445566778899aabbccddeeff';
  const leaks = Object.entries({
    Wojciechowski: 'Wojciechowski'.padStart(300),
    Þórðardóttir: Buffer.from('Þórðardóttir', 'utf16le'),
    Ásgerður: encodeURIComponent('Ásgerður'),
    Кузнецова: Buffer.from('a Кузнецова b').toString('base64'),
    Xiomara: Buffer.from('Xiomara').toString('hex'),
    長谷川: packMessage({ type: 'events', players: Array(9).fill({ lastName: '長谷川' }) }),
    [key]: Buffer.from(key, 'hex'),
  });
  for (const [, frame] of leaks) {
    const socket = new WebSocket(`ws://127.0.0.1:${wiretap.port}${socketPath('lookup')}`);
    await once(socket, 'open');
    socket.send(frame);
    socket.close();
    await once(socket, 'close');
  }
  const secrets = leaks.map(([secret]) => secret);
  expect(overheard([...secrets, 'Barnaby'])).toEqual(secrets);
});
