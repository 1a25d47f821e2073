import { useEffect, useState } from 'react';
import { searchNearbyHubs } from '../stores/nearbyHubs';

/**
 * The hubs on this network, each `{origin, sessions}`, where `sessions` is undefined until it has answered and null
 * if it did not.
 */
export function useNearbySessions() {
  const [origins, setOrigins] = useState([]);
  const [answers, setAnswers] = useState({});
  const [round, setRound] = useState(0);

  useEffect(() => {
    const onSessions = (origin, sessions) => setAnswers((before) => ({ ...before, [origin]: sessions }));
    return searchNearbyHubs({ onOrigins: setOrigins, onSessions });
  }, [round]);

  return {
    hubs: origins.map((origin) => ({ origin, sessions: answers[origin] })),
    searchAgain: () => setRound(round + 1),
  };
}
