export { keepAwake } from './screenAwake.web';

export const HOME_HUB = process.env.EXPO_PUBLIC_HUB || window.location.origin;

export function onWake(callback) {
  const onChange = () => document.hidden || callback();
  window.addEventListener('online', onChange);
  document.addEventListener('visibilitychange', onChange);
  return () => {
    window.removeEventListener('online', onChange);
    document.removeEventListener('visibilitychange', onChange);
  };
}

/** Calls back when another tab changes that key of the storage. Returns a function that stops it. */
export function onOtherTabWrite(key, callback) {
  const onStorage = (event) => event.key === key && callback();
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
