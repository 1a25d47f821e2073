// What an export says, apart from how it is drawn: `{title, subtitle, tables, plan}`. A table is
// `{heading, columns, rows}`, and a column is `{label, width, numeric}`, with `width` in parts of the whole.
import { dateOf } from '@scorer/core/session/calendar';
import { matchesLeft } from '@scorer/core/rules/eligibility';
import { fullName } from '@scorer/core/rules/names';
import { countedResults, playersOf, rankings } from '@scorer/core/session/state';
import { day, dotted, moment, scoreLine, signed } from '../text/format';
import { MODE_TEXT, formatLabel, poolLabel } from '../text/labels';

const words = (label, width) => ({ label, width, numeric: false });
const figures = (label, width) => ({ label, width, numeric: true });

function rankingTables(state) {
  const { session, pools } = state;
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
    player.matchesPlayed,
    ...(capped ? [matchesLeft(player, session)] : []),
  ];
  return rankings(state)
    .filter(({ players }) => players.length > 0)
    .map((pool) => ({ heading: pools.length > 0 ? poolLabel(pool) : null, columns, rows: pool.players.map(rowOf) }));
}

function resultTables(state) {
  const columns = [
    figures('#', 1.4),
    words('Ended', 3.8),
    figures('Court', 1.5),
    words('Player 1', 4.5),
    figures('Points', 1.6),
    figures('Score', 2),
    words('Player 2', 4.5),
    figures('Points', 1.6),
  ];
  const rows = countedResults(state).map((result, index) => {
    const [a, b] = playersOf(state, result).map(fullName);
    return [
      index + 1,
      moment(dateOf(state, result.endedAt)),
      result.courtNumber ?? '',
      a,
      signed(result.deltaA),
      scoreLine(result),
      b,
      signed(result.deltaB),
    ];
  });
  return [{ heading: rows.length === 0 ? 'No results yet' : null, columns, rows }];
}

export const REPORT_KINDS = {
  ranking: { label: 'Ranking', content: (state) => ({ tables: rankingTables(state) }) },
  results: { label: 'Result list', content: (state) => ({ tables: resultTables(state) }) },
  plan: { label: 'Court plan', content: ({ plan }) => ({ tables: [], plan }) },
};

export function buildReport(kind, state, now) {
  const { session } = state;
  const { label, content } = REPORT_KINDS[kind];
  const subtitle = dotted(MODE_TEXT[session.mode].label, formatLabel(session), day(now));
  return { title: `${session.name}: ${label}`, subtitle, ...content(state) };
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
