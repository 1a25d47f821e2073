import { useIsFocused } from '@react-navigation/native';
import { courtOf, playersOf } from '@scorer/core/session/state';
import { useCallback, useEffect, useState } from 'react';
import { markKnown } from '../../stores/handOvers.store';
import { ownMatch } from '../../stores/match.actions';
import { useStateBetweenTaps, useView } from '../../stores/session.store';
import { stoppedMatchFacts } from '../../stores/stoppedMatch';

/**
 * What both layouts need to show a match: `{players, courtNumber, stopped, dialog, open}`. `stopped` is null for a live
 * one (see stores/stoppedMatch.js). A dialog closes when the next step changes, since its question no longer holds.
 */
export function useShownMatch(match) {
  const state = useStateBetweenTaps();
  const stopped = useView((view) => {
    const own = ownMatch(view, match.id);
    return own?.reason ? stoppedMatchFacts(view, own) : null;
  });
  const isBeingScored = useIsFocused() && !stopped;
  useEffect(() => void (isBeingScored && markKnown(match.id)), [isBeingScored, match.id]);

  const step = stopped?.step;
  const [shown, setShown] = useState(null);
  if (shown && shown.step !== step) setShown(null);
  const open = useCallback((Component, props) => setShown({ Component, props, step }), [step]);
  const onClose = () => setShown((now) => (now === shown ? null : now));
  return {
    players: playersOf(state, match, match.keptPlayers),
    courtNumber: courtOf(state, match.courtId)?.number ?? null,
    stopped,
    dialog: shown && <shown.Component {...shown.props} onClose={onClose} />,
    open,
  };
}
