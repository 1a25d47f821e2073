import { CODE_PATTERN } from '@scorer/core/ids';
import { useEffect, useState } from 'react';
import { goToSession } from '../navigation/moves';
import { prepareToJoin } from '../stores/join.actions';
import { findCode, useLookups } from '../stores/lookups.store';
import { useAction } from './useAction';

/** Why a request has not succeeded so far, as a key of JOIN_PROBLEMS, or null if it is just under way. */
function obstacleTo({ code }, view) {
  if (!CODE_PATTERN.test(code)) return 'notFound';
  if (!view || view.connection === 'connecting') return null;
  if (view.connection !== 'live') return view.connection;
  return view.search?.code === code ? view.search.refusal : null;
}

/** Looks a code up and goes to its session, for as long as that takes. A request is `{origin, code}`, or null. */
export function useJoining(first) {
  const [request, setRequest] = useState(first);
  const { run, problem } = useAction();
  const view = useLookups(({ views }) => views[request?.origin]);
  const sessionId = request && view?.search?.code === request.code ? view.search.sessionId : null;

  useEffect(() => {
    if (request && CODE_PATTERN.test(request.code)) findCode(request.origin, request.code);
  }, [request]);
  useEffect(() => {
    const prepare = () => prepareToJoin({ origin: request.origin, id: sessionId }, request.code);
    if (sessionId) run(prepare, ({ value: place }) => goToSession(place));
  }, [request, run, sessionId]);

  const obstacle = request && obstacleTo(request, view);
  return { join: setRequest, obstacle, problem, busy: request !== null && !obstacle && !problem };
}
