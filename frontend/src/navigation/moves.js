import { createNavigationContainerRef } from '@react-navigation/native';
import { forgetFragment } from '../stores/device';

export const navigationRef = createNavigationContainerRef();

const HOME = { name: 'Home' };

function showOnly(routes) {
  forgetFragment();
  navigationRef.resetRoot({ index: routes.length - 1, routes });
}

export const goHome = () => showOnly([HOME]);

/** Shows a session with only Home behind it, so that no screen of another session stays mounted. */
export const goToSession = (place) => showOnly([HOME, { name: 'Session', params: place }]);

/** The header's way back to the Live Board. */
export const toBoard = (navigation) => ({ label: 'Back to the Live Board', onPress: () => navigation.popTo('Board') });

export const TO_HOME = { label: 'Home', icon: 'home', onPress: goHome };
