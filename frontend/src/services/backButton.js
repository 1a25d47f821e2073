import { BackHandler } from 'react-native';

/** Android's Back. The newest listener is asked first, and returns true if it took the press. Returns a way to stop. */
export function onBack(listener) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
  return () => subscription.remove();
}

// A native app has no address bar, and its Back needs no help.
export const takeOverBack = () => {};
export const readAddress = () => '/';
export const showAddress = () => {};
