// The rows of the CSV files, header first. A figure is a number here, so that it stays one in a spreadsheet.
import { lessonCount, talliesOf } from '@scorer/core/marks/tallies';
import { fullName } from '@scorer/core/rules/names';
import { poolLabel } from '@scorer/core/rules/pools';
import { dateOf } from '@scorer/core/session/calendar';
import { countedResults, playersOf, rankings } from '@scorer/core/session/state';
import { MODE_TEXT } from '../text/labels';

const twoDigits = (number) => String(number).padStart(2, '0');

/** Local time as `2027-01-06 14:05`, in which no country mistakes the day for the month. */
function spreadsheetDate(time) {
  const date = new Date(time);
  const day = [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(twoDigits).join('-');
  return `${day} ${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

const RANKING_HEADER = ['Last name', 'First name', 'Pool', 'Rank', 'Points', 'Played', 'Won', 'Lost'];

export function rankingMarks(state) {
  const tallies = talliesOf(state);
  const lessons = Array.from({ length: lessonCount(state) }, (_, index) => `Lesson ${index + 1}`);
  const rows = rankings(state).flatMap((pool) =>
    pool.players.map(({ id, lastName, firstName, rank, points }) => {
      const { played, won, lost, pointsByLesson } = tallies.get(id);
      return [lastName, firstName, poolLabel(pool), rank, points, played, won, lost, ...pointsByLesson];
    }),
  );
  return [[...RANKING_HEADER, ...lessons], ...rows];
}

const forBothSides = (label) => [`${label} 1`, `${label} 2`];
const RESULT_HEADER = ['Lesson', 'Date', 'Mode', 'Court', ...['Player', 'Score', 'Points'].flatMap(forBothSides)];

export function resultMarks(state) {
  const rows = countedResults(state).map((result) => [
    result.lesson,
    spreadsheetDate(dateOf(state, result.endedAt)),
    MODE_TEXT[result.options.mode].label,
    result.courtNumber,
    ...playersOf(state, result).map(fullName),
    result.scoreA,
    result.scoreB,
    result.deltaA,
    result.deltaB,
  ]);
  return [RESULT_HEADER, ...rows];
}
