/** Where and when a press happened, or null if it came from a keyboard or a screen reader. */
export function tapOf(event) {
  const finger = event?.nativeEvent?.changedTouches?.[0];
  return finger ? tapOfFinger(finger, event) : null;
}

export const tapOfFinger = (finger, event) => ({ x: finger.pageX, y: finger.pageY, at: event.nativeEvent.timestamp });

/** Android sends every finger's events to the view under the first one, so an event's target proves nothing. */
export function whenOnControl(finger, event, callback) {
  event.currentTarget.measure((_x, _y, width, height, left, top) => {
    const [x, y] = [finger.pageX - left, finger.pageY - top];
    if (x >= 0 && x < width && y >= 0 && y < height) callback();
  });
}

/** Only a browser can lay something over every dialog. */
export const coverSpot = () => {};
