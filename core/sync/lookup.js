import { connectToHub } from './hubConnection.js';
import { createObservable } from './observable.js';
import { TO_LOOKUP } from './wire/hubMessages.js';

/**
 * Asks one hub about its sessions, in secret and for as long as it takes. Its view is:
 *   connection  'connecting', 'live', 'offline', 'full' or 'outdated'
 *   sessions    `[{id, name}]`, those open on this network, or null until the hub has said
 *   search      null, or for the code last given to `find`, `{code, sessionId, refusal}`, the last two null until known
 */
export function createLookup(transport, env) {
  let view = { connection: 'connecting', sessions: null, search: null };
  const { getView, subscribe, publish } = createObservable(() => view);

  function change(fields) {
    view = { ...view, ...fields };
    publish();
  }

  const askForCode = () => view.search && hub.tell({ type: 'find', code: view.search.code });

  function onMessage({ type, sessions, code, sessionId = null, reason = null }) {
    if (type === 'sessions') change({ connection: 'live', sessions });
    else if (code === view.search?.code) change({ search: { code, sessionId, refusal: reason } });
  }

  const handlers = {
    onMessage,
    onReady() {
      askForCode();
      hub.tell({ type: 'list' });
    },
    onPulse: () => view.search?.refusal === 'tooManyTries' && askForCode(),
    onSilence: () => change({ connection: hub.isHeard() ? 'live' : 'offline' }),
    onFailed: () => view.connection === 'connecting' && change({ connection: 'offline' }),
    onDown: () => view.connection === 'live' && change({ connection: 'offline', sessions: null }),
    onDenied: (reason) => change({ connection: reason === 'outdated' ? reason : 'full' }),
  };
  const hub = connectToHub({ transport, role: 'lookup', incoming: TO_LOOKUP, handlers }, env);

  return {
    ...{ getView, subscribe, wake: hub.wake, stop: hub.stop },
    /** `code` is well formed. */
    find(code) {
      change({ search: { code, sessionId: null, refusal: null } });
      askForCode();
    },
  };
}
