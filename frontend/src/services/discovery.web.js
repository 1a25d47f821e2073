import { HOME_HUB } from './platform';

/** A browser cannot search the network. Its one hub is the server that it loaded the app from. */
export function watchHubs(listener) {
  listener([{ origin: HOME_HUB, sessionId: null }]);
  return () => {};
}
