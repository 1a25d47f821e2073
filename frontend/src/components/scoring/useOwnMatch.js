import { ownMatch } from '../../stores/match.actions';
import { useView } from '../../stores/session.store';

/** One of this tablet's matches, live or stopped. The component redraws at each of its points. */
export const useOwnMatch = (matchId) => useView((view) => ownMatch(view, matchId)?.match);

/** The same without its score, so that a tap redraws nothing. It adds `isStopped` and any `keptPlayers`. */
export const useOwnMatchBetweenTaps = (matchId) =>
  useView((view) => {
    const own = ownMatch(view, matchId);
    if (!own) return null;
    const { scoreA, scoreB, revision, options, ...match } = own.match;
    return { ...match, isStopped: own.reason !== null, keptPlayers: own.players };
  });
