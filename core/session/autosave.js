const RETRY_MS = 1000;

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
  let retry = null;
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
        if (!stopped) retry = clock.setTimeout(changed, RETRY_MS);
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
    dirty = true;
    if (writing) return;
    if (failing) clock.clearTimeout(retry);
    attempt = drain();
  }

  return {
    changed,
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
      clock.clearTimeout(retry);
    },
  };
}
