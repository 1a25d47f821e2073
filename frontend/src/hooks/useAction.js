import { useCallback, useRef, useState } from 'react';
import { outcomeOfError } from '../stores/attempt';
import { isRefused } from '../stores/outcome';

/**
 * Runs the actions of a screen or a part of one, and keeps the last outcome (see stores/outcome.js).
 *   run(action, onAccepted)  calls `action()`, then `onAccepted(outcome)` unless it was refused or threw.
 *                            While an earlier action is under way it does nothing.
 *   busy                     whether an action is under way. One that returns no promise never is, so fast taps all count.
 *   outcome                  the last outcome, or null
 *   problem                  the message of the last outcome if that was a refusal, or null
 *   clear()                  forgets the last outcome
 */
export function useAction() {
  // A second press can arrive before React has drawn `busy`.
  const underWay = useRef(false);
  const [busy, setBusy] = useState(false);
  const [outcome, setOutcome] = useState(null);

  const run = useCallback(async (action, onAccepted) => {
    if (underWay.current) return;
    underWay.current = true;
    try {
      let answer = action();
      // Without a wait, the change and whatever `onAccepted` does about it are drawn together.
      if (typeof answer.then === 'function') {
        setBusy(true);
        answer = await answer;
      }
      if (!isRefused(answer)) onAccepted?.(answer);
      setOutcome(answer);
    } catch (error) {
      setOutcome(outcomeOfError(error, 'action'));
    } finally {
      underWay.current = false;
      setBusy(false);
    }
  }, []);

  const problem = outcome && isRefused(outcome) ? outcome.message : null;
  return { run, busy, outcome, problem, clear: () => setOutcome(null) };
}
