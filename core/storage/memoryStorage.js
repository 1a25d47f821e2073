/** The storage interface that core is handed, held in a Map. */
export function createMemoryStorage(entries = new Map()) {
  return {
    entries,
    get: async (key) => entries.get(key) ?? null,
    set: async (key, value) => void entries.set(key, value),
    keys: async () => [...entries.keys()],
    remove: async (key) => void entries.delete(key),
  };
}
