// Makes a browser's Back work like Android's. The app stays on one history entry, with a spare one behind it. Back lands
// on the spare, and the app returns at once and tells its listeners. It returns by going forward, since Chrome's Back
// skips entries that were added without a tap.
import { reportError } from './errorReports';

const LEAVING = 'leaving by Back';

const listeners = [];
/** How many entries of this page lie behind the app's own. A typed `#` link adds one. */
let depth = 0;
let isReturning = false;
let address = null;

/** Notes, for the next page in this tab, whether Back is leaving the app. Returns whether it was before. */
function markLeaving(isLeaving) {
  try {
    const wasLeaving = window.sessionStorage.getItem(LEAVING) !== null;
    if (isLeaving) window.sessionStorage.setItem(LEAVING, 'yes');
    else window.sessionStorage.removeItem(LEAVING);
    return wasLeaving;
  } catch (error) {
    reportError(error, 'browser history');
    return false;
  }
}

/** The newest listener is asked first, and returns true if it took the press. Returns a way to stop. */
export function onBack(listener) {
  listeners.unshift(listener);
  return () => void listeners.splice(listeners.indexOf(listener), 1);
}

export const readAddress = () => window.location.pathname + window.location.search;

export function showAddress(path) {
  address = path;
  if (isReturning || path === readAddress()) return;
  markLeaving(false);
  window.history.replaceState({ depth }, '', path);
}

function pressBack() {
  if ([...listeners].some((listener) => listener())) return;
  markLeaving(true);
  window.history.go(-depth - 1);
}

function onPopState({ state }) {
  const reached = state?.depth ?? depth + 1;
  if (reached < depth) {
    isReturning = true;
    window.history.go(depth - reached);
    return;
  }
  depth = reached;
  window.history.replaceState({ depth }, '');
  if (!isReturning) return;
  isReturning = false;
  if (address) showAddress(address);
  pressBack();
}

/** Back from Home can reach an earlier visit to the app. That shows Home too, and not the class it had open. */
function forgetEarlierVisit() {
  const isEarlierVisit = markLeaving(false) && window.history.state?.depth > 0;
  if (isEarlierVisit) window.history.replaceState(window.history.state, '', '/');
  return isEarlierVisit;
}

/** Called once, before the address is read. */
export function takeOverBack() {
  forgetEarlierVisit();
  depth = window.history.state?.depth ?? 0;
  if (depth === 0) {
    const { href } = window.location;
    depth = 1;
    window.history.replaceState({ depth: 0 }, '', '/');
    window.history.pushState({ depth }, '', href);
  }
  window.addEventListener('popstate', onPopState);
  window.addEventListener('pageshow', ({ persisted }) => persisted && forgetEarlierVisit() && window.location.reload());
}
