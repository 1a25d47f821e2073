import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** The hub that served the app. A native app has none. */
export const HOME_HUB = null;

/** Keeps the screen on until the returned function is called. */
export function keepAwake(tag) {
  activateKeepAwakeAsync(tag).catch(() => {});
  return () => deactivateKeepAwake(tag).catch(() => {});
}

/** Calls back when the app returns to the foreground or the network changes. Returns a function that stops it. */
export function onWake(callback) {
  const subscriptions = [
    AppState.addEventListener('change', (state) => state === 'active' && callback()),
    addNetworkStateListener(() => callback()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
