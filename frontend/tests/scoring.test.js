import { screen, within } from '@testing-library/react-native';
import { stepsTo, useTrails } from '../src/stores/trails.store';
import * as app from './support/app';
import { stopOtherTablets } from './support/otherTablets';

const { press, pressId, expectSoon } = app;
const points = () => screen.getAllByTestId(/^points-[ab]$/).map((node) => node.props.children);

afterEach(async () => {
  await app.uninstall();
  await stopOtherTablets();
});

async function choosePair(court, first, second) {
  await pressId(`pick-court-${court}`);
  await press(new RegExp(first));
  await press(new RegExp(second));
  await press('Start match');
}

test('a trail from an older version counts only while it leads to the score', () => {
  const saved = { trails: { match: 'ABA' } };
  expect(stepsTo({ id: 'match', scoreA: 2, scoreB: 1 }, saved)).toEqual(['A', 'B', 'A']);
  expect(stepsTo({ id: 'match', scoreA: 2, scoreB: 2 }, saved)).toEqual([]);
});

test('set the score, undo it, take back a point of unknown order, and add a second court', async () => {
  await app.launch();
  await app.startSampleClass();
  await press('New match');
  await choosePair(1, 'Ada', 'Ben');
  for (const zone of ['score-a', 'score-b']) await pressId(zone);
  await press('Set the score');
  await press('7');
  await press('Set the score');
  await expectSoon(points, [7, 1]);
  await press('Undo');
  await expectSoon(points, [1, 1]);

  useTrails.setState({ trails: {} });
  await press('Undo');
  await pressId('take-back-a');
  await press('Two courts');
  await choosePair(2, 'Cleo', 'Dev');
  await expectSoon(points, [0, 1, 0, 0]);
  expect(within(screen.getByTestId('second-pane')).getByText('Court 2')).toBeTruthy();
});
