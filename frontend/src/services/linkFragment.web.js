// The part of a link after `#`. A browser never sends it, so it can hold a code or a secret.
export const readFragment = () => window.location.hash.slice(1);

/** Returns a function that stops it. */
export function onFragmentChange(callback) {
  window.addEventListener('hashchange', callback);
  return () => window.removeEventListener('hashchange', callback);
}

/** Takes it out of the address bar, where the router would carry it on to the next screen. */
export const forgetFragment = () => window.history.replaceState(window.history.state, '', window.location.pathname);
