const listeners = [];

export function onBack(listener) {
  listeners.unshift(listener);
  return () => void listeners.splice(listeners.indexOf(listener), 1);
}
