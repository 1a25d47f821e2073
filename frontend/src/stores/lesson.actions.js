// The two ways in which a lesson ends: the next one starts, or the session is closed.
import { drawRefusal } from '@scorer/core/rules/eligibility';
import { dateOf } from '@scorer/core/session/calendar';
import { countedResults } from '@scorer/core/session/state';
import { submitMatch } from '@scorer/core/sync/tablet';
import { teacherOnly } from './lock.store';
import { done, isRefused, outcomeOf } from './outcome';
import { currentState, currentTablet } from './session.store';
import { actAsTeacher, setStatus } from './teacher.actions';

const wasBeforeToday = (state, time) => dateOf(state, time) < new Date().setHours(0, 0, 0, 0);

/** The date on which this lesson was last played, if that was before today. Otherwise null. */
export function earlierDayOfPlay(state) {
  const latest = countedResults(state).findLast(({ lesson }) => lesson === state.session.lesson);
  const playedAt = latest?.endedAt ?? state.live[0]?.startedAt;
  return playedAt !== undefined && wasBeforeToday(state, playedAt) ? dateOf(state, playedAt) : null;
}

/** A match that was left on court on an earlier day ended with that day's play. Any other ends now. */
function endOf(state, { startedAt }) {
  if (!wasBeforeToday(state, startedAt)) return undefined;
  const lastThen = countedResults(state).findLast(({ endedAt }) => wasBeforeToday(state, endedAt));
  return Math.max(startedAt, lastThen?.endedAt ?? 0);
}

/** Submits every match in play that has a leader. */
const countAsTheyStand = teacherOnly(() => {
  const state = currentState();
  const outcomes = state.live
    .filter((match) => !drawRefusal(match))
    .map((match) => outcomeOf(submitMatch(currentTablet(), match, endOf(state, match))));
  return outcomes.find(isRefused) ?? done();
});

/** Runs actions in turn, as far as the first that is refused. */
const inOrder = (actions) =>
  actions.filter(Boolean).reduce((outcome, action) => (isRefused(outcome) ? outcome : action()), done());

export const closeSession = ({ countsMatches }) =>
  inOrder([countsMatches && countAsTheyStand, () => setStatus('closed')]);

/** It also resumes a paused session, and reopens a closed one. */
export const startLesson = ({ lesson, settings, countsMatches }) =>
  inOrder([
    countsMatches && countAsTheyStand,
    () => actAsTeacher('lessonStarted', { lesson, settings }),
    () => setStatus('live'),
  ]);
