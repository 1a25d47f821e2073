// What an image or a PDF says, apart from how it is drawn. A report has:
//   sessionName, label   which make its title and the names of its files
//   title, subtitle
//   warnings             sentences on why its figures may not be final
//   tables               each `{heading, columns, rows}`. A column is `{label, width, numeric}`, with `width` in parts
//                        of the whole.
//   plan, footnote       the courts to draw, and a text to end with, where it has them
import { lessonCount, talliesOf } from '@scorer/core/marks/tallies';
import { poolLabel } from '@scorer/core/rules/pools';
import { dateOf } from '@scorer/core/session/calendar';
import { matchesLeft } from '@scorer/core/rules/eligibility';
import { fullName } from '@scorer/core/rules/names';
import { countedResults, playersOf, rankings } from '@scorer/core/session/state';
import { dotted, moment, scoreLine, signed } from '../text/format';
import { subtitleOf, warningsOf } from './heading';
import { rankingMarks, resultMarks } from './marks';

const words = (label, width) => ({ label, width, numeric: false });
const figures = (label, width) => ({ label, width, numeric: true });

function rankingTables(state) {
  const { session, pools } = state;
  const tallies = talliesOf(state);
  const capped = session.matchCap !== null;
  const columns = [
    figures('#', 1.5),
    words('Name', 6),
    figures('Points', 2.4),
    figures('Played', 2.6),
    ...(capped ? [figures('Left', 2)] : []),
  ];
  const rowOf = (player) => [
    player.rank,
    fullName(player),
    player.points,
    tallies.get(player.id).played,
    ...(capped ? [matchesLeft(player, session)] : []),
  ];
  return rankings(state)
    .filter(({ players }) => players.length > 0)
    .map((pool) => ({ heading: pools.length > 0 ? poolLabel(pool) : null, columns, rows: pool.players.map(rowOf) }));
}

/** Explains figures that would otherwise seem not to add up. */
function rankingFootnote(state) {
  const { matchCap, lesson } = state.session;
  const hasChallenges = countedResults(state).some(({ challengerId }) => challengerId !== null);
  const sentences = [
    hasChallenges && 'Played includes the matches in which a player was challenged.',
    matchCap !== null && lesson > 1 && `Left is for lesson ${lesson} only.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

function resultTables(state) {
  const hasLessons = lessonCount(state) > 1;
  const columns = [
    figures('#', 1.6),
    ...(hasLessons ? [figures('Lesson', 2.1)] : []),
    words('Ended', 4.8),
    figures('Court', 1.7),
    words('Player 1', 4.5),
    figures('Points', 1.9),
    figures('Score', 2),
    words('Player 2', 4.5),
    figures('Points', 1.9),
  ];
  const rows = countedResults(state).map((result, index) => {
    const [a, b] = playersOf(state, result).map(fullName);
    return [
      index + 1,
      ...(hasLessons ? [result.lesson] : []),
      moment(dateOf(state, result.endedAt)),
      result.courtNumber ?? '',
      a,
      signed(result.deltaA),
      scoreLine(result),
      b,
      signed(result.deltaB),
    ];
  });
  return [{ heading: null, columns, rows }];
}

/** `content(state)` is a report's own part. `marks(state)`, where there is one, gives the rows of its CSV file. */
export const REPORT_KINDS = {
  ranking: {
    label: 'Ranking',
    content: (state) => ({ tables: rankingTables(state), footnote: rankingFootnote(state) }),
    marks: rankingMarks,
  },
  results: { label: 'Result list', content: (state) => ({ tables: resultTables(state) }), marks: resultMarks },
  plan: { label: 'Court plan', content: ({ plan }) => ({ tables: [], plan }) },
};

/** `view` is the host's (see core/sync/tablet.js), of which this reads `state`, `connection` and `origin`. */
export function buildReport(kind, view) {
  const { state } = view;
  const { label, content } = REPORT_KINDS[kind];
  const sessionName = state.session.name;
  const title = `${sessionName}: ${label}`;
  return { sessionName, label, title, subtitle: subtitleOf(state), warnings: warningsOf(view), ...content(state) };
}

/** Splits a report into reports of at most `size` rows, since an image can only be so tall. */
export function paginate(report, size) {
  const pages = [[]];
  let room = size;
  for (const table of report.tables) {
    let from = 0;
    do {
      if (room === 0) {
        pages.push([]);
        room = size;
      }
      const rows = table.rows.slice(from, from + room);
      pages.at(-1).push({ ...table, rows });
      from += rows.length;
      room -= rows.length;
    } while (from < table.rows.length);
  }
  const numbered = (index) => dotted(report.subtitle, pages.length > 1 && `${index + 1} of ${pages.length}`);
  return pages.map((tables, index) => ({ ...report, tables, subtitle: numbered(index) }));
}
