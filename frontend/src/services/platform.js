import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export { keepAwake } from './screenAwake';

/** The hub that served the app. A native app has none. */
export const HOME_HUB = null;

/** Calls back when the app returns to the foreground or the network changes. Returns a function that stops it. */
export function onWake(callback) {
  const subscriptions = [
    AppState.addEventListener('change', (state) => state === 'active' && callback()),
    addNetworkStateListener(() => callback()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** A native app has no tabs. */
export const onOtherTabWrite = () => () => {};
