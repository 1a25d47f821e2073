import { useEffect, useState } from 'react';
import { watchHubs } from '../services/discovery';
import { listSessions } from '../services/hubApi';
import { HOME_HUB } from '../services/platform';

const SERVER_POLL_MS = 3000;

/**
 * The hubs on this network, each `{origin, sessions}`, where `sessions` is undefined until it has answered and null
 * if it did not. A tablet's hub is asked once a search, because every connection costs an Android host two threads.
 */
export function useNearbySessions() {
  const [origins, setOrigins] = useState([]);
  const [answers, setAnswers] = useState({});
  const [round, setRound] = useState(0);

  useEffect(() => {
    const asked = new Set();
    const ask = async (origin) => {
      const sessions = await listSessions(origin);
      setAnswers((before) => ({ ...before, [origin]: sessions }));
    };
    const poll = HOME_HUB && setInterval(() => ask(HOME_HUB), SERVER_POLL_MS);
    const stop = watchHubs((hubs) => {
      const found = [...new Set(hubs.map(({ origin }) => origin))];
      setOrigins(found);
      for (const origin of found) if (!asked.has(origin) && asked.add(origin)) ask(origin);
    });
    return () => {
      clearInterval(poll);
      stop();
    };
  }, [round]);

  return {
    hubs: origins.map((origin) => ({ origin, sessions: answers[origin] })),
    searchAgain: () => setRound(round + 1),
  };
}
