import { act, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Modal } from 'react-native';
import * as app from './support/app';

const { press, expectText } = app;

/** What React Native wrote into a field over the user's typing. */
const mockOverwrites = [];

// As the real one does: after each commit, a native text that differs from `value` is replaced.
jest.mock('react-native/Libraries/Components/TextInput/TextInput', () => {
  const { createElement, useLayoutEffect, useState } = require('react');
  function TextInput({ value, onChangeText, ...props }) {
    const [nativeText, setNativeText] = useState(value);
    useLayoutEffect(() => {
      if (nativeText !== value) mockOverwrites.push(value);
      setNativeText(value);
    }, [nativeText, value]);
    function onTyped(text) {
      onChangeText(text);
      setNativeText(text);
    }
    return createElement('TextInput', { ...props, value, onChangeText: onTyped });
  }
  TextInput.State = { currentlyFocusedInput: () => null };
  return { __esModule: true, default: TextInput };
});

let backListeners;
const pressBack = () => act(async () => backListeners.findLast((listener) => listener()));

beforeEach(async () => {
  backListeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
    backListeners.push(listener);
    return { remove: () => (backListeners = backListeners.filter((other) => other !== listener)) };
  });
  await app.launch();
  await app.startSampleClass();
});
afterEach(app.uninstall);

test('one dialog replaces another with no native modal, hides the screen beneath, and closes on Back', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await app.pressUnderMore('Close the session');
  await expectText('Close the session?');
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
  expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Cancel',
    'Close session',
  ]);
  expect(dismiss).toHaveBeenCalled();

  await pressBack();
  expect(screen.queryByText('Close the session?')).toBeNull();
  await expectText('Edit results');
});

test('what is typed in a dialog is never overwritten by its old value', async () => {
  await press('Next lesson');
  await app.type('Winning score', '15');
  expect(mockOverwrites).toEqual([]);
  await press('Start next lesson');
  await expectText('To 15');
  await expectText('Lesson 2');
});

test('Back on the result sheet returns to the score', async () => {
  await press('New match');
  await app.pressId('pick-court-1');
  for (const name of [/Eve/, /Ben/, 'Start match']) await press(name);
  await app.pressId('score-a');
  await press('End match');
  await expectText('Eve Egan wins');
  await pressBack();
  expect(screen.queryByText('Eve Egan wins')).toBeNull();
  await expectText('First to 21');
});
