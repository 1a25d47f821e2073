/** Holds the latest view, for screens to read and follow. */
export function createObservable(compute) {
  const listeners = new Set();
  let view = null;
  return {
    getView: () => (view ??= compute()),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    publish() {
      view = null;
      for (const listener of listeners) listener();
    },
  };
}

/** `previous` if the two lists hold the same items, so that an unchanged list keeps its identity. */
export const sameOr = (previous, next) =>
  previous.length === next.length && previous.every((item, index) => item === next[index]) ? previous : next;
