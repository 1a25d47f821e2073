import { InputError } from '@scorer/core/inputError';
import { act, renderHook } from '@testing-library/react-native';
import { useAction } from '../src/hooks/useAction';
import { done, outcomeOf, refused } from '../src/stores/outcome';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['done', null, null, null],
  ['queued', null, null, null],
  ['listed', 'playerCapped', 'Player capped', null],
  ['refused', 'courtBusy', 'Court busy', 'Court busy'],
])('a command that is %s', async (status, refusal, message, problem) => {
  const { result } = renderHook(useAction);
  const onAccepted = jest.fn();
  await act(() => result.current.run(() => outcomeOf({ status, refusal }), onAccepted));
  expect(result.current).toMatchObject({ outcome: { status, refusal, message, value: null }, problem });
  expect(onAccepted).toHaveBeenCalledTimes(status === 'refused' ? 0 : 1);
});

test('a second press does nothing while the first is under way, and works after it', async () => {
  const { result } = renderHook(useAction);
  let finish;
  const action = jest.fn(() => new Promise((resolve) => (finish = resolve)));
  act(() => {
    result.current.run(action);
    result.current.run(action);
  });
  expect([action.mock.calls.length, result.current.busy]).toEqual([1, true]);
  await act(async () => finish(refused('Not now')));
  expect(result.current).toMatchObject({ busy: false, problem: 'Not now' });
  await act(() => result.current.run(done));
  expect(result.current.problem).toBeNull();
});

test('fast presses of an action that takes no time all count', () => {
  const { result } = renderHook(useAction);
  const action = jest.fn(done);
  act(() => {
    for (let press = 0; press < 3; press += 1) result.current.run(action);
  });
  expect(action).toHaveBeenCalledTimes(3);
});

test('a bug is reported and shown, and bad input is only shown', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { result } = renderHook(useAction);
  await act(() => result.current.run(() => Promise.reject(new InputError('The file is empty.'))));
  expect([result.current.problem, logged.mock.calls]).toEqual(['The file is empty.', []]);
  await act(() => result.current.run(() => null.length));
  expect(result.current).toMatchObject({ busy: false, problem: 'Something went wrong. Try again.' });
  expect(logged.mock.calls).toEqual([[expect.stringContaining('[action] TypeError')]]);
});
