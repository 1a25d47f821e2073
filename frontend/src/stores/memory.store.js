import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { reportError } from '../services/errorReports';
import { storage } from '../services/storage';

// None of this is a result, so a failure to save it is reported, and needs no banner of its own.
const forgiving = {
  getItem: storage.get,
  setItem: (name, value) => storage.set(name, value).catch((error) => reportError(error, 'save memory')),
  removeItem: storage.remove,
};

let markLoaded;
/** Resolves once the store has been read from storage, or could not be. */
export const memoryLoaded = new Promise((resolve) => (markLoaded = resolve));

export const persisted = (name, initial, onLoaded) =>
  create(
    persist(() => initial, {
      name,
      version: 1,
      storage: createJSONStorage(() => forgiving),
      onRehydrateStorage: () => (_state, error) => {
        if (error) reportError(error, 'read memory');
        onLoaded?.();
      },
    }),
  );

/**
 * Small things that the app remembers.
 *   routes  for each saved session, `{origin, code, isInvited}`: its hub, and how a guest came by it
 *   screen  where a native app was, since it has no address bar to keep that
 *   sharedPlace  the teacher's session that was last on screen, or null
 */
export const useMemory = persisted('memory', { routes: {}, screen: null, sharedPlace: null }, () => markLoaded());

export const routeOf = (name) => useMemory.getState().routes[name];

export const setRoute = (name, route) => useMemory.setState(({ routes }) => ({ routes: { ...routes, [name]: route } }));
