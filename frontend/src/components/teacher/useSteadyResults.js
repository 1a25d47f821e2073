import { useMemo, useState } from 'react';

const resultsIn = ({ refused, history }) => [...refused, ...history.filter((entry) => !entry.player)];
const idsIn = (state) => new Set(resultsIn(state).map(({ submissionId }) => submissionId));

/**
 * The `listed` and `recorded` results to show, of one player or else of all. Those that arrive meanwhile are only counted
 * in `newCount` until `showNew()`, so that nothing moves under a finger.
 */
export function useSteadyResults(state, playerId) {
  const [known, setKnown] = useState(() => idsIn(state));
  const lists = useMemo(() => {
    const isWanted = ({ playerAId, playerBId }) =>
      playerId === null || playerAId === playerId || playerBId === playerId;
    const wanted = resultsIn(state).filter(isWanted);
    const shown = wanted.filter(({ submissionId }) => known.has(submissionId));
    return {
      listed: shown.filter(({ reason }) => reason),
      recorded: shown.filter(({ reason }) => !reason),
      newCount: wanted.length - shown.length,
    };
  }, [state, playerId, known]);
  const showNew = () => setKnown(idsIn(state));
  // In an empty list there is nothing to move.
  if (lists.newCount > 0 && lists.listed.length + lists.recorded.length === 0) showNew();
  return { ...lists, showNew };
}
