import { useEffect, useState } from 'react';
import { goToSession } from '../navigation/moves';
import { UNEXPECTED, attempt } from '../stores/attempt';
import { joinByCode } from '../stores/join.actions';
import { isRefused } from '../stores/outcome';

const RETRY_MS = 1500;

/** Looks a code up and goes to its session, trying again while the hub cannot be reached. `first` may be null. */
export function useJoining(first) {
  const [request, setRequest] = useState(first);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    let wanted = request !== null;
    let retry = null;
    async function lookUp() {
      const answer = await attempt('join', UNEXPECTED, () => joinByCode(request.origin, request.code));
      if (!wanted) return;
      if (!isRefused(answer)) return goToSession(answer.value);
      setOutcome({ request, error: answer });
      if (answer.refusal === 'unreachable') retry = setTimeout(lookUp, RETRY_MS);
    }
    if (wanted) lookUp();
    return () => {
      wanted = false;
      clearTimeout(retry);
    };
  }, [request]);

  const error = outcome.request === request ? outcome.error : null;
  return { join: setRequest, error, busy: request !== null && !error };
}
