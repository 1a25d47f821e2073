import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

const HOME = { name: 'Home' };

export const goHome = () => navigationRef.resetRoot({ index: 0, routes: [HOME] });

/** Shows a session with only Home behind it, so that no screen of another session stays mounted. */
export const goToSession = (place) =>
  navigationRef.resetRoot({ index: 1, routes: [HOME, { name: 'Session', params: place }] });

/** The header's way back to the Live Board. */
export const toBoard = (navigation) => ({ label: 'Back to the Live Board', onPress: () => navigation.popTo('Board') });

export const TO_HOME = { label: 'Home', icon: 'home', onPress: goHome };
