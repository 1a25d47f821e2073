import { AppState } from 'react-native';

/** Tells everything that is still listening that the app is now 'active' or in the 'background'. */
export function moveAppTo(state) {
  const { calls, results } = AppState.addEventListener.mock;
  AppState.currentState = state;
  calls.forEach(([event, listener], index) => {
    if (event === 'change' && results[index].value.remove.mock.calls.length === 0) listener(state);
  });
}
