// Join's conversations with hubs. Each stays open while the screen does, so its answers keep themselves current.
import { createLookup } from '@scorer/core/sync/lookup';
import { create } from 'zustand';
import { watchHubs } from '../services/discovery';
import { env } from '../services/environment';
import { transportTo } from '../services/transports';

/** `nearby` are the origins of the hubs on this network. `views` has each lookup's (see core/sync/lookup.js) by origin. */
export const useLookups = create(() => ({ nearby: [], views: {} }));

const lookups = new Map();

function lookupAt(origin) {
  if (lookups.has(origin)) return lookups.get(origin);
  const lookup = createLookup(transportTo(origin), env);
  const mirror = () => useLookups.setState(({ views }) => ({ views: { ...views, [origin]: lookup.getView() } }));
  lookups.set(origin, lookup);
  lookup.subscribe(mirror);
  mirror();
  return lookup;
}

/** Searches this network until the returned function is called. */
export const searchNearbyHubs = () =>
  watchHubs((hubs) => {
    const nearby = [...new Set(hubs.map(({ origin }) => origin))];
    nearby.forEach(lookupAt);
    useLookups.setState({ nearby });
  });

/** The code goes to this hub and no other. */
export const findCode = (origin, code) => lookupAt(origin).find(code);

export function endLookups() {
  lookups.forEach((lookup) => lookup.stop());
  lookups.clear();
  useLookups.setState({ nearby: [], views: {} });
}
