import { useEffect, useState } from 'react';
import { endLookups, searchNearbyHubs, useLookups } from '../stores/lookups.store';

function sessionsAt(origin, { connection, sessions }) {
  if (connection === 'connecting') return undefined;
  return sessions && sessions.map((session) => ({ ...session, origin }));
}

/**
 * The hubs on this network, each `{origin, sessions}`, where `sessions` is undefined until it has answered and null
 * if it does not.
 */
export function useNearbySessions() {
  const { nearby, views } = useLookups();
  const [round, setRound] = useState(0);
  useEffect(searchNearbyHubs, [round]);
  useEffect(() => endLookups, []);
  return {
    hubs: nearby.map((origin) => ({ origin, sessions: sessionsAt(origin, views[origin]) })),
    searchAgain: () => setRound(round + 1),
  };
}
