import { DOUBLE_TAP_MS, DOUBLE_TAP_RADIUS, isSecondHalf } from './doubleTap';

const listen = (type, listener) => window.addEventListener(type, listener, { capture: true });

function swallow(event) {
  event.preventDefault();
  event.stopPropagation();
}

// Safari's clicks do not say what made them.
let isFinger = false;
listen('pointerdown', (event) => (isFinger = event.pointerType !== 'mouse'));

/** Where and when a press happened, or null if it came from a keyboard or a screen reader. */
export const tapOf = (event) => tapOfClick(event.nativeEvent ?? event);

/** A mouse counts its own clicks, in `detail`. */
function tapOfClick({ detail, clientX, clientY, timeStamp }) {
  if (!detail) return null;
  return { x: clientX, y: clientY, at: timeStamp, isFinger, isSingleClick: !isFinger && detail === 1 };
}

export const tapOfFinger = (finger, event) => ({
  x: finger.clientX,
  y: finger.clientY,
  at: event.timeStamp,
  isFinger: true,
});

export function whenOnControl(finger, event, callback) {
  if (event.currentTarget.contains(finger.target)) callback();
}

/**
 * Lays an invisible disc where a finger tapped, for as long as a second tap there would not count. It also protects
 * text fields and backdrops, and a script that checks what lies under its pointer waits for it to go.
 */
export function coverSpot(tap) {
  const remainingMs = tap.at + DOUBLE_TAP_MS - performance.now();
  if (!tap.isFinger || remainingMs <= 0) return;
  const cover = document.createElement('div');
  Object.assign(cover.style, {
    position: 'fixed',
    zIndex: 100000,
    left: `${tap.x - DOUBLE_TAP_RADIUS}px`,
    top: `${tap.y - DOUBLE_TAP_RADIUS}px`,
    width: `${2 * DOUBLE_TAP_RADIUS}px`,
    height: `${2 * DOUBLE_TAP_RADIUS}px`,
    borderRadius: '50%',
  });
  cover.addEventListener('touchstart', swallow, { passive: false });
  document.body.append(cover);
  setTimeout(() => cover.remove(), remainingMs);
}

// The same protection from a mouse's double click, which needs no cover.
let isSecondClick = false;
listen('mousedown', (event) => {
  const tap = tapOfClick(event);
  isSecondClick = tap !== null && isSecondHalf(tap, true);
  if (isSecondClick) swallow(event);
});
listen('pointerdown', () => (isSecondClick = false));
listen('pointerup', (event) => isSecondClick && swallow(event));
