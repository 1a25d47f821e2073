// In a browser the app keeps the address and Back itself. React Navigation would add a history entry for each screen,
// through which Back reaches other classes and skips dialogs.
import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { onBack, readAddress, showAddress, takeOverBack } from '../stores/back';
import { useLock } from '../stores/lock.store';
import { linking } from './links';
import { navigationRef } from './moves';

function goBack() {
  if (!navigationRef.isReady()) return true;
  const isOnLockedBoard = useLock.getState().lock !== null && navigationRef.getCurrentRoute().name === 'Board';
  if (isOnLockedBoard) return true;
  if (!navigationRef.canGoBack()) return false;
  navigationRef.goBack();
  return true;
}

export function followScreen() {
  if (!navigationRef.isReady()) return;
  const path = getPathFromState(navigationRef.getRootState(), linking.config);
  // A session that is still opening has no screen yet, and the address already names the one to come.
  const isOpening = navigationRef.getCurrentRoute().name === 'Session' && readAddress().startsWith(path);
  if (!isOpening) showAddress(path);
}

/** Called once. Returns the screen that the address names, or null for Home. */
export function startAddressBar() {
  takeOverBack();
  onBack(goBack);
  navigationRef.addListener('state', followScreen);
  navigationRef.addListener('options', followScreen);
  return getStateFromPath(readAddress(), linking.config) ?? null;
}
