import { screen } from '@testing-library/react-native';
import { currentTablet } from '../src/stores/session.store';
import { sharedOrigins } from '../src/stores/teacher.actions';
import * as app from './support/app';
import { otherGuest, stopOtherTablets } from './support/otherTablets';

const { press, expectText } = app;

/** Presses something while the tablet refuses every command, and expects the reason on the screen. */
async function expectRefusalShown(doPress) {
  const refusing = jest.spyOn(currentTablet(), 'act').mockReturnValue({ status: 'refused', refusal: 'teacherOnly' });
  expect(screen.queryByText('Only the teacher can do that')).toBeNull();
  await doPress();
  await expectText('Only the teacher can do that');
  refusing.mockRestore();
}

async function openSampleClass() {
  await press('Try a sample class');
  await expectText('Start session');
}

beforeEach(app.launch);
afterEach(async () => {
  jest.restoreAllMocks();
  await app.uninstall();
  await stopOtherTablets();
});

test('Start session shows its refusal', async () => {
  await openSampleClass();
  await expectRefusalShown(() => press('Start session'));
});

test.each([
  ['the mode', () => press('Style', 'radio')],
  ['the format', () => press('Challenger', 'radio')],
  ['a number', () => app.type('Winning score', '11')],
])('changing %s in Options shows its refusal', async (_name, change) => {
  await openSampleClass();
  await press(/Options/, 'tab');
  await expectRefusalShown(change);
});

test('Pause shows its refusal until it works', async () => {
  await app.startSampleClass();
  await expectRefusalShown(() => press('Pause sharing'));
  await press('Pause sharing');
  await expectText('Resume sharing');
  expect(screen.queryByText('Only the teacher can do that')).toBeNull();
});

test('Let back in shows its refusal', async () => {
  const code = await app.startSampleClass();
  await app.expectSoon(async () => (await sharedOrigins()).length, 1);
  await otherGuest((await sharedOrigins())[0], code);
  await press(/Tablets/);
  await press('Remove');
  await press('Remove tablet');
  await expectRefusalShown(() => press('Let back in'));
});

test('a refused point is shown, and leaves nothing to undo', async () => {
  await app.startSampleClass();
  for (const name of ['New match', /Court 1/, /Eve Egan/, /Ben Baird/, 'Start match']) await press(name);
  await expectRefusalShown(() => app.pressId('score-a'));
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('a dialog whose action throws stays open, says so, and reports it', async () => {
  await app.startSampleClass();
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(currentTablet(), 'act').mockImplementation(() => {
    throw new TypeError('Eve Egan has no court');
  });
  await app.pressUnderMore('Close the session');
  await press('Close session');
  await expectText('Something went wrong. Try again.');
  await expectText('Close the session?');
  expect(logged).toHaveBeenCalledWith(expect.stringContaining('[action] TypeError: [hidden] [hidden] has no court'));
});
