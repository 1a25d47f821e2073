import { reportError } from './errorReports';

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
  const report = (error) => reportError(error, 'keep awake');
  let lock = null;
  function acquire() {
    if (!document.hidden) lock = navigator.wakeLock?.request('screen').catch(report);
  }
  const stopWatching = onWake(acquire);
  acquire();
  return () => {
    stopWatching();
    lock?.then((held) => held?.release()).catch(report);
  };
}
