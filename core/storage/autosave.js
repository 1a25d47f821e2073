import { StorageError } from './errors.js';

const RETRY_MS = 1000;
const SOON_MS = 500;

/**
 * Runs `write` after every change, one at a time, so that changes made during a write share the next.
 * A failed write is tried again until it works. `onHealth` is told whenever `failure()` changes.
 */
export function createAutosave({ write, onHealth }, { clock, reportError }) {
  let waiting = [];
  let dirty = false;
  let writing = false;
  let failure = null;
  let stopped = false;
  let timer = null;
  let attempt = Promise.resolve();

  function setFailure(value, error) {
    if (failure === value) return;
    failure = value;
    if (value === 'bug') reportError(error, 'saving');
    onHealth();
  }

  /** One callback's failure must stop neither the others nor saving itself. */
  function release(callbacks) {
    for (const callback of callbacks) {
      try {
        callback();
      } catch (error) {
        reportError(error, 'after saving');
      }
    }
  }

  async function drain() {
    writing = true;
    while (dirty && !stopped) {
      const covered = waiting.length;
      dirty = false;
      try {
        await write();
      } catch (error) {
        dirty = true;
        if (!stopped) changedIn(RETRY_MS);
        setFailure(error instanceof StorageError ? 'storage' : 'bug', error);
        break;
      }
      release(waiting.splice(0, covered));
      setFailure(null);
    }
    writing = false;
    if (!dirty) release(waiting.splice(0));
  }

  function changed() {
    if (timer) clock.clearTimeout(timer);
    timer = null;
    dirty = true;
    if (!writing) attempt = drain();
  }

  const changedIn = (ms) => (timer ??= clock.setTimeout(changed, ms));

  return {
    changed,
    /** For a change that nothing waits for. */
    changedSoon: () => stopped || changedIn(SOON_MS),
    /** Null while saving works, 'storage' if the device refuses, and 'bug' if the app itself has failed. */
    failure: () => failure,
    /** Calls back once every change so far is saved. Callbacks keep their order. */
    whenSaved(callback) {
      if (dirty || writing) waiting.push(callback);
      else callback();
    },
    /** Saves now whatever is unsaved, and resolves to whether that worked. */
    settled() {
      if (timer && !stopped) changed();
      return attempt.then(() => !dirty);
    },
    stop() {
      stopped = true;
      waiting = [];
      clock.clearTimeout(timer);
    },
  };
}
