import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { scoreRemark } from '../src/text/results';
import * as app from './support/app';

afterEach(app.uninstall);

test('a typed result shows its points, and counts once however often Submit is pressed', async () => {
  await app.launch();
  await app.startSampleClass();
  for (const name of ['Enter a result', /Eve Egan/, /Ben Baird/, '2', '1', '1', '5']) await app.press(name);
  await app.expectText('+13 points');
  const submit = screen.getByRole('button', { name: 'Submit' });
  fireEvent.press(submit);
  fireEvent.press(submit);
  await app.expectText('1013');
  expect(screen.getAllByTestId('result-row')).toHaveLength(1);
});

test('Android’s Back closes the result sheet, and leaves the match on screen', async () => {
  await app.launch();
  await app.startSampleClass();
  await app.press('New match');
  await app.pressId('pick-court-1');
  for (const name of [/Eve Egan/, /Ben Baird/, 'Start match']) await app.press(name);
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await app.press('End match');
  await app.expectText('No winner yet');
  const [, onBack] = listen.mock.lastCall;
  expect(onBack()).toBe(true);
  await app.expectSoon(() => screen.queryAllByTestId('result-sheet').length, 0);
  expect(screen.getByTestId('score-a')).toBeTruthy();
});

test.each([
  [12, 9, 'Nobody has reached 21'],
  [21, 0, undefined],
  [23, 10, undefined],
  [29, 30, undefined],
  [25, 10, '25 is well past the target of 21'],
  [0, 60, '60 is well past the target of 21'],
  [60, 58, '60 is well past the target of 21'],
])('the remark on %i-%i in a match to 21 is %s', (scoreA, scoreB, title) => {
  expect(scoreRemark({ scoreA, scoreB }, 21)?.title).toBe(title);
});
