import { useEffect, useState } from 'react';
import { isSecondHalf, rememberTap, stopRepeating } from './doubleTap';
import { coverSpot, tapOf, tapOfFinger, whenOnControl } from './pointer';

/** A finger that stays longer is resting, and one that moves further is dragging. */
const LONGEST_TAP_MS = 600;
const FURTHEST_SLIP = 24;

/** With several fingers down a browser sends no click, and React Native presses one control at most. */
let severalFingers = false;

/** For the app's root view, which sees every finger land. */
export function countFingers(event) {
  severalFingers = event.nativeEvent.touches.length > 1;
}

const isTap = (down, up) =>
  up.at - down.at < LONGEST_TAP_MS && Math.hypot(up.x - down.x, up.y - down.y) < FURTHEST_SLIP;

/** A Pressable's handlers, which drop the second half of a double tap and follow each of several fingers. */
export function useTaps({ onPress, repeats = false, disabled }) {
  const [control] = useState(() => ({ fingers: new Map() }));
  useEffect(
    () => () => {
      const tap = stopRepeating(control);
      if (tap) coverSpot(tap);
    },
    [control],
  );

  function press(tap) {
    if (tap) {
      if (isSecondHalf(tap, repeats)) return;
      rememberTap(tap, control, repeats);
      if (!repeats) coverSpot(tap);
    }
    onPress?.();
  }

  function onTouchStart(event) {
    for (const finger of Array.from(event.nativeEvent.changedTouches))
      whenOnControl(finger, event, () => control.fingers.set(finger.identifier, tapOfFinger(finger, event)));
  }

  function onTouchEnd(event) {
    for (const finger of Array.from(event.nativeEvent.changedTouches)) {
      const down = control.fingers.get(finger.identifier);
      const up = tapOfFinger(finger, event);
      control.fingers.delete(finger.identifier);
      if (!severalFingers || disabled || !down || !isTap(down, up) || event.isDefaultPrevented()) continue;
      // Neither a click nor a control around this one may count it again, and a whole hand is one tap.
      event.preventDefault();
      control.fingers.clear();
      press(up);
    }
  }

  function onPlainPress(event) {
    const isLeftToTouchEnd = severalFingers && event?.nativeEvent?.changedTouches;
    if (!isLeftToTouchEnd) press(tapOf(event));
  }

  return { onPress: onPlainPress, onTouchStart, onTouchEnd };
}
