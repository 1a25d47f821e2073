/**
 * Keeps a finger from scrolling inside `element` while `isBlocked()`, since a browser that scrolls cancels the gesture.
 * It must be listening before the finger lands. Returns a function that stops it.
 */
export function blockScrolling(element, isBlocked) {
  function onTouchMove(event) {
    if (isBlocked() && event.cancelable) event.preventDefault();
  }
  element.addEventListener('touchmove', onTouchMove, { passive: false });
  return () => element.removeEventListener('touchmove', onTouchMove);
}
