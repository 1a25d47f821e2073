const RETRY_MS = 1000;
const SOON_MS = 500;

/**
 * Runs `write` after every change, one at a time, so that changes made during a write share the next.
 * A failed write is tried again until it works. `onHealth` is told when failing starts and when it ends.
 */
export function createAutosave({ write, onHealth, clock }) {
  let waiting = [];
  let dirty = false;
  let writing = false;
  let failing = false;
  let stopped = false;
  let timer = null;
  let attempt = Promise.resolve();

  function setFailing(value) {
    if (failing === value) return;
    failing = value;
    onHealth();
  }

  async function drain() {
    writing = true;
    while (dirty && !stopped) {
      const covered = waiting.length;
      dirty = false;
      try {
        await write();
      } catch {
        dirty = true;
        if (!stopped) changedIn(RETRY_MS);
        setFailing(true);
        break;
      }
      setFailing(false);
      for (const callback of waiting.splice(0, covered)) callback();
    }
    writing = false;
    if (!dirty) for (const callback of waiting.splice(0)) callback();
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
    isFailing: () => failing,
    /** Calls back once every change so far is saved. Callbacks keep their order. */
    whenSaved(callback) {
      if (dirty || writing) waiting.push(callback);
      else callback();
    },
    /** Resolves to whether every change so far is saved. */
    settled: () => attempt.then(() => !dirty),
    stop() {
      stopped = true;
      waiting = [];
      clock.clearTimeout(timer);
    },
  };
}
