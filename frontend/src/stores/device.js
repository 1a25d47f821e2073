// What screens may use of the device directly. None of it touches a session.
export { reportError } from '../services/errorReports';
export { fetchHostCode } from '../services/hostCode';
export { forgetFragment, onFragmentChange, readFragment } from '../services/linkFragment';
export { HOME_HUB, keepAwake, onWake } from '../services/platform';
export { loadSkia } from '../services/skia';
