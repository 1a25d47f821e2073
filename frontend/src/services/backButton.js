import { BackHandler } from 'react-native';

/** Android's Back. The newest listener is asked first, and returns true if it took the press. Returns a way to stop. */
export function onBack(listener) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
  return () => subscription.remove();
}
