import { act, screen } from '@testing-library/react-native';
import { Errata } from 'yoga-layout/load';
import { faultsOf } from './faults';
import { viewOf } from './views';
import { allBoxes, layOut } from './yoga';

const MOST_PASSES = 8;

/**
 * Lays out what is rendered on a device of `{width, height, insets: {top, bottom, sides}}`, and tells components their
 * sizes until these stand still. Resolves to `{boxes, faults}`.
 */
export async function inspect(device) {
  let told = '[]';
  for (let pass = 0; pass < MOST_PASSES; pass += 1) {
    const view = viewOf({ type: 'View', props: {}, children: [screen.toJSON()].flat() }, device);
    // React Native keeps all of Yoga's old departures from CSS.
    const root = await layOut(view, device, Errata.All);
    const boxes = allBoxes(root);
    const listeners = boxes.filter(({ onLayout }) => onLayout);
    const layouts = listeners.map(({ x, y, width, height }) => ({ x, y, width, height }));
    if (JSON.stringify(layouts) === told)
      return { boxes, faults: faultsOf(root, await layOut(view, device, Errata.None)) };
    told = JSON.stringify(layouts);
    await act(async () => {
      listeners.forEach(({ onLayout }, index) => onLayout({ persist() {}, nativeEvent: { layout: layouts[index] } }));
    });
  }
  throw new Error('The layout never settles');
}
