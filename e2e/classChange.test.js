import * as ui from './support/screens.js';
import { expectGone, expectShown, expectSoon, useGym } from './support/testing.js';

const gym = useGym();
const { byId, text } = ui;
const TOUCH = { hasTouch: true };
const touch = (page, name) => ui.button(page, name).tap();
const openRow = (page, name) => byId(page, 'session-row').filter({ hasText: name }).getByRole('button').first().tap();
const rows = (page) => ui.rowsOf(page, 'session-row');
let teacher, code, guest;

beforeEach(async () => {
  teacher = await gym.teacher(TOUCH);
  code = await ui.startSampleClass(teacher, { fields: { 'Session name': 'Year 7' } });
  guest = await gym.guest(code, TOUCH);
  await touch(teacher, 'Home');
});

test('a reload on Home or Tutorial asks first, and the class goes on after it', async () => {
  const asked = [];
  teacher.on('dialog', (dialog) => (asked.push(dialog.type()), dialog.accept()));
  await teacher.reload();
  expect(asked).toEqual(['beforeunload']);
  await ui.playMatch(guest, 1, 'Eve', 'Ben');
  await expectSoon(() => rows(teacher), [expect.stringContaining('Live · 24 players · 1 result')]);
  await touch(teacher, 'Tutorial');
  await teacher.reload();
  await expectShown(byId(await gym.guest(code), 'result-row'));
});

test('tablets that are brought along join the next class with no tap, and come back the same way', async () => {
  await ui.playMatch(guest, 1, 'Eve', 'Ben');
  const asleep = await gym.guest(code, TOUCH);
  asleep.wifi.cut('reset');
  await touch(teacher, 'Try a sample class');
  await expectShown(text(teacher, 'Leave Year 7?'));
  await touch(teacher, 'Bring the tablets along');
  await expectShown(text(guest, 'Waiting for the next class'));
  await ui.startSession(teacher);
  await expectShown(text(guest, 'Sample class'));
  expect(await ui.feed(guest)).toEqual([]);
  asleep.wifi.restore();
  await expectShown(text(asleep, 'Sample class'));

  await touch(teacher, 'Home');
  await expectSoon(
    () => rows(teacher),
    [expect.stringContaining('Sample class Live'), expect.stringContaining('Year 7 Started')],
  );
  await openRow(teacher, 'Year 7');
  await touch(teacher, 'Bring the tablets along');
  await expectSoon(() => ui.feed(guest), ['Eve Egan +13 3–1 Ben Baird −13']);
});

test('a class that was left shows no names until it is opened again, and what was played meanwhile is listed', async () => {
  const cutOff = await gym.guest(code, TOUCH);
  cutOff.wifi.cut('reset');
  await touch(teacher, 'New session');
  await touch(teacher, 'Cancel');
  expect(await rows(teacher)).toHaveLength(1);
  await touch(teacher, 'New session');
  await touch(teacher, 'Go without them');
  await expectShown(text(guest, 'The teacher has left this class'));
  await guest.reload();
  await expectShown(text(guest, 'The teacher has left this class'));
  expect(await guest.locator('body').innerText()).not.toMatch(/Ada|New match/);
  await ui.playMatch(cutOff, 1, 'Eve', 'Ben');

  await touch(teacher, 'Home');
  await openRow(teacher, 'Year 7');
  cutOff.wifi.restore();
  await expectShown(byId(guest, 'court-1'));
  await touch(teacher, 'Review');
  await expectShown(text(teacher, 'The teacher had gone on to another class'));
  expect(await ui.feed(guest)).toEqual([]);
});

test('deleting the shared class says who is connected, and tells them', async () => {
  await touch(teacher, 'Delete Year 7');
  await expectShown(text(teacher, 'It has 1 tablet connected'));
  await touch(teacher, 'Delete session');
  await expectGone(byId(teacher, 'session-row'));
  await expectShown(text(guest, 'The teacher has left this class'));
});
