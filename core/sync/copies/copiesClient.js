import { connectToHub } from '../hubConnection.js';
import { createObservable } from '../observable.js';
import { TO_LOOKUP } from '../wire/hubMessages.js';

/**
 * The teacher's view of a hub's copies. The link's `secret` travels only on the encrypted channel. Its view is
 * `{isConnected, copies, refusal}`: the list is null until the hub has given it, and a refusal is of the link itself.
 */
export function createCopiesClient({ transport, secret }, env) {
  let view = { isConnected: null, copies: null, refusal: null };
  const { getView, subscribe, publish } = createObservable(() => view);
  /** `{request, resolve}`, oldest first. Answers name no request, so only the first is on its way. */
  let waiting = [];

  function change(fields) {
    view = { ...view, ...fields };
    publish();
  }

  /** Resolves to the hub's answer, or to a refusal with the reason 'offline'. */
  function ask(type, sessionId) {
    if (!view.isConnected) return Promise.resolve({ type: 'copiesRefused', reason: 'offline' });
    const request = { type, secret, sessionId };
    if (waiting.length === 0) hub.tell(request);
    return new Promise((resolve) => waiting.push({ request, resolve }));
  }

  const refresh = () => waiting.length === 0 && ask('listCopies');

  function onDown() {
    for (const { resolve } of waiting) resolve({ type: 'copiesRefused', reason: 'offline' });
    waiting = [];
    change({ isConnected: false });
  }

  function stop() {
    hub.stop();
    onDown();
  }

  const handlers = {
    ...{ onDown, onFailed: onDown, onDenied: onDown },
    onPulse: () => view.refusal || refresh(),
    onReady() {
      change({ isConnected: true });
      refresh();
    },
    onMessage(message) {
      waiting.shift()?.resolve(message);
      if (waiting.length > 0) hub.tell(waiting[0].request);
      if (message.type === 'copies') change({ copies: message.copies });
      if (message.reason === 'wrongLink') change({ refusal: message.reason });
    },
  };
  const hub = connectToHub({ transport, role: 'lookup', incoming: TO_LOOKUP, handlers }, env);
  return { getView, subscribe, stop, get: (id) => ask('getCopy', id), delete: (id) => ask('deleteCopy', id) };
}
