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

/** Only HTTPS and localhost pages have a wake lock, and a hidden page loses it. */
export function keepAwake() {
  let lock = null;
  const acquire = () => (lock = navigator.wakeLock?.request('screen').catch(() => null));
  const stopWatching = onWake(acquire);
  acquire();
  return () => {
    stopWatching();
    lock?.then((held) => held?.release());
  };
}
