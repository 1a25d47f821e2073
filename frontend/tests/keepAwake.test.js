import { AppState } from 'react-native';
import { keepAwake } from '../src/services/platform';
import { createActivity, destroyActivity, isScreenKeptOn } from './support/fakeKeepAwake';

jest.mock('../src/services/errorReports');

const listeners = new Set();
jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

function resumeInNewActivity() {
  createActivity();
  for (const listener of listeners) listener('active');
}

test('the screen stays on until the last holder lets go, even if two have one tag', () => {
  const releases = ['hub', 'session', 'session'].map(keepAwake);
  for (const release of releases) {
    expect(isScreenKeptOn()).toBe(true);
    release();
  }
  expect(isScreenKeptOn()).toBe(false);
});

test('the screen stays on when Android recreates the activity', () => {
  const [releaseHub, releaseSession] = ['hub', 'session'].map(keepAwake);
  destroyActivity();
  releaseSession();
  resumeInNewActivity();
  expect(isScreenKeptOn()).toBe(true);
  releaseHub();
  expect(isScreenKeptOn()).toBe(false);
});

test('a release that failed for want of an activity does not block the next holder', () => {
  const releaseSession = keepAwake('session');
  destroyActivity();
  releaseSession();
  resumeInNewActivity();
  const releaseHub = keepAwake('hub');
  expect(isScreenKeptOn()).toBe(true);
  releaseHub();
});
