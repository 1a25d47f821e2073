// Typed results, and what starting a match or submitting a result would do at this moment.
import { isLeft } from '@scorer/core/session/breaks';
import { CONNECTION, isReadOnly } from '@scorer/core/sync/connectionStates';
import { foreseeResult, restartRefusal, submitMatch, typedMatch } from '@scorer/core/sync/tablet';
import { outcomeOf } from './outcome';
import { currentTablet, useStateBetweenTaps, useView } from './session.store';

/** Why the tablet itself would turn the command down, before the session's rules are asked. */
function tabletRefusal({ role, state, connection }, isNewMatch) {
  if (isReadOnly(connection)) return 'superseded';
  if (role === 'host' || !isNewMatch) return null;
  if (isLeft(state)) return 'classLeft';
  if (connection === CONNECTION.removed) return 'tabletGone';
  return state.session.status === 'paused' ? 'paused' : null;
}

/** The tablet, for a component that redraws whenever one of its verdicts may have changed. */
function useJudgingTablet() {
  useStateBetweenTaps();
  useView(({ connection }) => connection);
  return currentTablet();
}

function forecastOf(tablet, match) {
  const refusal = tabletRefusal(tablet.getView(), match.courtId === null);
  return refusal ? { refusal, isListed: false, deltaA: null, deltaB: null } : foreseeResult(tablet, match);
}

/** What Submit would do with a scored match: `{refusal, isListed, deltaA, deltaB}`. */
export const useForecast = (match) => forecastOf(useJudgingTablet(), match);

/** The same for a typed result's players, scores and bonuses. Null while `choices` is. */
export function useTypedForecast(choices) {
  const tablet = useJudgingTablet();
  return choices && forecastOf(tablet, typedMatch(tablet, choices));
}

/** Why Start match would be refused, or null. */
export function useStartRefusal(choices) {
  const tablet = useJudgingTablet();
  return tabletRefusal(tablet.getView(), true) ?? restartRefusal(tablet, typedMatch(tablet, choices), choices.courtId);
}

export const submitTypedResult = (choices) =>
  outcomeOf(submitMatch(currentTablet(), typedMatch(currentTablet(), choices)));

/** The message of a failure that no forecast shows. Any other reason is read from the present state. */
export const unforeseenProblem = (outcome) =>
  ['failed', 'invalid'].includes(outcome?.refusal) ? outcome.message : null;
