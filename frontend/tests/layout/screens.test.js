import { Dimensions } from 'react-native';
import * as app from '../support/app';
import { stopOtherTablets } from '../support/otherTablets';
import { inspect } from './inspect';
import { takeGuestsTour, takeTeachersTour } from './tour';

// Skia cannot draw under Jest.
jest.mock('../../src/components/setup/hallDrawings', () => ({ HallCanvas: () => null }));
// The library's own stand-in leaves the sheet in the flow of the screen.
jest.mock('@gorhom/bottom-sheet', () => {
  const { View } = require('react-native');
  const style = { position: 'absolute', left: 0, right: 0, bottom: 0, maxHeight: '100%' };
  const Sheet = ({ children }) => <View style={style}>{children}</View>;
  return { __esModule: true, ...require('@gorhom/bottom-sheet/mock'), default: Sheet };
});

const TABLET_INSETS = { top: 24, bottom: 20, sides: 0 };
/** The `heights` are those that a browser gives in the same room. */
const DEVICES = [
  {
    name: 'a tablet on its side',
    width: 1024,
    height: 768,
    insets: TABLET_INSETS,
    heights: { boardHeader: 95, setupHeader: 95, scoringControls: 64 },
  },
  {
    name: 'an upright tablet',
    width: 768,
    height: 1024,
    insets: TABLET_INSETS,
    heights: { boardHeader: 121, setupHeader: 95, scoringControls: 124 },
  },
  {
    name: 'a phone',
    width: 390,
    height: 844,
    insets: { top: 47, bottom: 34, sides: 0 },
    heights: { boardHeader: 186, setupHeader: 148, scoringControls: 123 },
  },
  {
    name: 'a phone on its side',
    width: 844,
    height: 390,
    insets: { top: 0, bottom: 21, sides: 47 },
    heights: { boardHeader: 113, setupHeader: 89, scoringControls: 64 },
  },
];

afterEach(async () => {
  await app.uninstall();
  await stopOtherTablets();
});

/** Resolves to the faults of all its stops, and `heightAt(stop, testID)`. */
async function inspectTour(takeTour, device) {
  const size = { width: device.width, height: device.height, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
  const faults = [];
  const boxesAt = {};
  await takeTour(async (stop) => {
    const found = await inspect(device);
    faults.push(...found.faults.map((fault) => `${stop}: ${fault}`));
    boxesAt[stop] = found.boxes;
  });
  return { faults, heightAt: (stop, id) => Math.floor(boxesAt[stop].find(({ testID }) => testID === id).height) };
}

describe.each(DEVICES)('on $name', (device) => {
  test('the teacher’s screens fit', async () => {
    const { faults, heightAt } = await inspectTour(takeTeachersTour, device);
    expect(faults).toEqual([]);
    expect({
      boardHeader: heightAt('Live Board', 'header'),
      setupHeader: heightAt('Players', 'header'),
      scoringControls: heightAt('Scoring', 'scoring-controls'),
    }).toEqual(device.heights);
  });

  test('a guest’s screens fit', async () => {
    expect((await inspectTour(takeGuestsTour, device)).faults).toEqual([]);
  });
});
