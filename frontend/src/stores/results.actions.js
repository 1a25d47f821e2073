// Typed results, and what starting a match or submitting a result would do at this moment.
import { foreseeResult, restartRefusal, submitMatch, typedMatch } from '@scorer/core/sync/tablet';
import { outcomeOf } from './outcome';
import { currentTablet, useStateBetweenTaps, useView } from './session.store';

/** The tablet, for a component that redraws whenever one of its verdicts may have changed. */
function useJudgingTablet() {
  useStateBetweenTaps();
  useView(({ connection }) => connection);
  return currentTablet();
}

/** What Submit would do with a scored match: `{refusal, isListed, deltaA, deltaB}`. */
export const useForecast = (match) => foreseeResult(useJudgingTablet(), match);

/** The same for a typed result's players, scores and bonuses. Null while `choices` is. */
export function useTypedForecast(choices) {
  const tablet = useJudgingTablet();
  return choices && foreseeResult(tablet, typedMatch(tablet, choices));
}

/** Why Start match would be refused, or null. */
export function useStartRefusal(choices) {
  const tablet = useJudgingTablet();
  return restartRefusal(tablet, typedMatch(tablet, choices), choices.courtId);
}

export const submitTypedResult = (choices) =>
  outcomeOf(submitMatch(currentTablet(), typedMatch(currentTablet(), choices)));

/** The message of a failure that no forecast shows. Any other reason is read from the present state. */
export const unforeseenProblem = (outcome) =>
  ['failed', 'invalid'].includes(outcome?.refusal) ? outcome.message : null;
