import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { countFingers } from '../src/components/ui/taps/useTaps';
import { Touchable } from '../src/components/ui/Touchable';

const LEFT_EDGES = { start: 0, a: 0, b: 200 };
let pressed;
let now = 0;

/** The event that control `id`, 200 wide, gets for a finger at `x`. */
function touch(id, x, afterMs, fingersDown = 1) {
  now += afterMs;
  return {
    nativeEvent: {
      timestamp: now,
      changedTouches: [{ identifier: x, pageX: x, pageY: 50 }],
      touches: Array(fingersDown).fill({}),
    },
    currentTarget: { measure: (answer) => answer(0, 0, 200, 200, LEFT_EDGES[id], 0) },
    isDefaultPrevented: () => false,
    preventDefault() {},
  };
}

const tap = (id, x, afterMs) => fireEvent.press(screen.getByTestId(id), touch(id, x, afterMs));

function send(name, id, ...finger) {
  const event = touch(id, ...finger);
  if (name === 'touchStart') countFingers(event);
  fireEvent(screen.getByTestId(id), name, event);
}

beforeEach(() => {
  pressed = [];
  now += 1000;
  render(
    <View>
      {Object.keys(LEFT_EDGES).map((id) => (
        <Touchable key={id} testID={id} repeats={id !== 'start'} onPress={() => pressed.push(id)} />
      ))}
    </View>,
  );
});

test('the second half of a double tap is dropped, and no other press', () => {
  tap('start', 50, 0);
  tap('start', 52, 100);
  tap('a', 55, 100);
  expect(pressed).toEqual(['start']);
  fireEvent.press(screen.getByTestId('start'), { nativeEvent: {} });
  tap('b', 300, 50);
  tap('b', 300, 50);
  expect(pressed).toEqual(['start', 'start', 'b', 'b']);
});

test('a tap counts beside a resting finger, and never for the zone that it did not touch', () => {
  send('touchStart', 'a', 50, 0);
  send('touchStart', 'b', 300, 100, 2);
  send('touchEnd', 'b', 300, 80);
  // As Android sends it: to the view under the first finger.
  send('touchStart', 'a', 300, 100, 2);
  send('touchEnd', 'a', 300, 80);
  tap('a', 50, 1000);
  send('touchEnd', 'a', 50, 0, 0);
  expect(pressed).toEqual(['b']);
});
