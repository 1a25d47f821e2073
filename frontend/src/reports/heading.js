// What every report says above its content.
import { lessonCount } from '@scorer/core/marks/tallies';
import { dateOf } from '@scorer/core/session/calendar';
import { countedResults } from '@scorer/core/session/state';
import { isReadOnly } from '@scorer/core/sync/connectionStates';
import { day, dotted, moment, plural } from '../text/format';
import { MODE_TEXT, formatLabel } from '../text/labels';

const withoutRepeats = (list) => [...new Set(list)];

/** How and when the results were played. The format and the cap belong to one lesson, so several lessons omit them. */
export function subtitleOf(state) {
  const { session } = state;
  const results = countedResults(state);
  const lessons = lessonCount(state);
  const span = lessons > 1 ? plural(lessons, 'lesson') : formatLabel(session);
  if (results.length === 0) return dotted(MODE_TEXT[session.mode].label, span, 'No results counted yet');
  const modes = withoutRepeats(results.map(({ options }) => MODE_TEXT[options.mode].label));
  const days = withoutRepeats([results[0], results.at(-1)].map(({ endedAt }) => day(dateOf(state, endedAt))));
  return dotted(modes.join(', '), span, days.join(' to '));
}

/** Why the figures may not be final, a sentence for each reason. */
export function warningsOf({ state, connection, origin }) {
  const unchecked = state.refused.length;
  return [
    unchecked > 0 && `Not counted: ${plural(unchecked, 'result')} still to be checked.`,
    isReadOnly(connection) && 'From an outdated copy: this session now runs elsewhere.',
    origin?.kind === 'file' && `From a file saved ${moment(origin.date)}: later results may be missing.`,
  ].filter(Boolean);
}
