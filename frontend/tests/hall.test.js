import { fireEvent, screen, within } from '@testing-library/react-native';
import * as app from './support/app';

// Skia cannot draw under Jest.
jest.mock('../src/components/setup/hallDrawings', () => ({ HallCanvas: () => null }));

beforeEach(app.launch);
afterEach(app.uninstall);

test('a tapped name moves to a pool, and a court turns', async () => {
  await app.press('Try a sample class');
  await app.press('Pools', 'tab');
  await app.press('Add pool');
  await app.press('Ada Abbott');
  await app.press('Pool A');
  expect(within(screen.getByTestId('pool-A')).getByText('Ada Abbott')).toBeTruthy();
  expect(screen.queryAllByTestId('player-row')).toEqual([]);

  await app.press('Courts', 'tab');
  fireEvent(screen.getByTestId('hall-area'), 'layout', { nativeEvent: { layout: { width: 600, height: 400 } } });
  await app.pressId('plan-court-5');
  await app.press('Rotate');
  expect(screen.getByLabelText('Court 5 · turned · selected')).toBeTruthy();
});
