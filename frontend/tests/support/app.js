// Drives the whole native app.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../src/App';
import { savedPlaces } from '../../src/services/savedSessions';
import { useMemory } from '../../src/stores/memory.store';
import { whileStopped } from '../../src/stores/running';

configure({ asyncUtilTimeout: 20_000 });

// Sockets change the stores at moments of their own, which React's test mode would warn about.
const leaveActEnvironment = () => (globalThis.IS_REACT_ACT_ENVIRONMENT = false);

export async function launch() {
  render(<App />);
  await act(async () => {});
  leaveActEnvironment();
}

/** Stops the app, and keeps its storage. */
export async function quit() {
  cleanup();
  for (const place of await savedPlaces()) await whileStopped(place, () => {});
  // The hub's socket reports its close a moment later, which must not be after the test file has ended.
  await new Promise((resolve) => setTimeout(resolve, 20));
}

export async function uninstall() {
  await quit();
  useMemory.setState({ routes: {}, screen: null, sharedPlace: null });
  await AsyncStorage.clear();
}

export const press = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
export async function pressUnderMore(name) {
  await press('More');
  await press(name);
}
export const pressId = async (id) => fireEvent.press(await screen.findByTestId(id));
export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
export const expectText = async (text) => expect((await screen.findAllByText(text)).length).toBeGreaterThan(0);
export const expectSoon = (read, expected) => waitFor(async () => expect(await read()).toEqual(expected));

/** Jest lays nothing out, so the hall is told its size. */
export async function layOutHall() {
  fireEvent(await screen.findByTestId('hall'), 'layout', { nativeEvent: { layout: { width: 700, height: 400 } } });
}

/** Returns the session's code. */
export async function startSampleClass() {
  await press('Try a sample class');
  await press('Start session');
  return (await screen.findByTestId('session-code')).props.children;
}

export async function playMatch(first, second) {
  await press('New match');
  await pressId('pick-court-1');
  await press(new RegExp(first));
  await press(new RegExp(second));
  await press('Start match');
  for (const zone of ['score-a', 'score-a', 'score-b', 'score-a', 'score-b']) await pressId(zone);
  await press('Undo');
  await press('End match');
  await press('Submit');
}
