import { fireEvent, screen } from '@testing-library/react-native';
import { scoreRemark } from '../src/text/results';
import * as app from './support/app';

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
  await app.uninstall();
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
