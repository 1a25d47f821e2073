import { csvText } from '@scorer/core/marks/csv';
import { previewClassList } from '@scorer/core/roster/classList';
import { classListText } from '@scorer/core/roster/fileText';
import { findTable } from '@scorer/core/roster/table';
import { DEFAULT_OPTIONS } from '@scorer/core/rules/options';
import { emptySession, fromSource } from '@scorer/core/session/state';
import { rankingMarks, resultMarks } from '../src/reports/marks';
import { reportHtml } from '../src/reports/reportHtml';
import { REPORT_KINDS, buildReport, paginate } from '../src/reports/reports';
import { day, fileName } from '../src/text/format';

const FIRST_DAY = new Date(2026, 2, 4, 9, 5).getTime();
const SECOND_DAY = new Date(2026, 2, 11, 14, 30).getTime();
const EMPTY = emptySession({ id: 'session', name: '8b', createdAt: FIRST_DAY });

/** A result in Style mode, where a large win is worth +15 and a large loss −10. */
const result = (fields) => ({
  ...{ status: 'submitted', options: { ...DEFAULT_OPTIONS, mode: 'style' }, lesson: 1, endedAt: FIRST_DAY },
  ...{ playerAId: 'zoe', playerBId: 'tim', challengerId: null, courtNumber: 3, scoreA: 21, scoreB: 5 },
  ...fields,
});

const TERM = fromSource({
  ...EMPTY,
  session: { ...EMPTY.session, lesson: 3, format: 'challenger', matchCap: 2 },
  pools: [{ id: 'a', name: 'A' }],
  roster: [
    { id: 'zoe', lastName: 'Lefèvre', firstName: 'Zoé', poolId: 'a', removed: false },
    { id: 'tim', lastName: 'Berg', firstName: 'Tim', poolId: 'a', removed: false },
    { id: 'ida', lastName: 'Novak', firstName: 'Ida', poolId: null, removed: false },
    { id: 'max', lastName: 'Gone', firstName: 'Max', poolId: null, removed: true },
  ],
  history: [
    result({}),
    result({ status: 'deleted' }),
    result({ lesson: 2, endedAt: SECOND_DAY, challengerId: 'zoe', courtNumber: null, scoreA: 2, scoreB: 21 }),
    result({ lesson: 2, endedAt: SECOND_DAY, challengerId: 'zoe' }),
  ],
});

const linesOf = (rows) => csvText(rows).trim().split('\r\n');

test('the ranking counts every match, challenged or not, and splits the points by lesson', () => {
  expect(linesOf(rankingMarks(TERM))).toEqual([
    'Last name,First name,Pool,Rank,Points,Played,Won,Lost,Lesson 1,Lesson 2,Lesson 3',
    'Lefèvre,Zoé,Pool A,1,1020,3,2,1,15,5,0',
    'Berg,Tim,Pool A,2,995,3,1,2,-10,5,0',
    'Novak,Ida,General,1,1000,0,0,0,0,0,0',
  ]);
  const { tables, footnote } = buildReport('ranking', { state: TERM });
  expect(tables[0].rows[1]).toEqual([2, 'Tim Berg', 995, 3, 2]);
  expect(footnote).toMatch(/was challenged.*lesson 3 only/);
});

test('a result has its lesson, local date, mode and a column for each figure', () => {
  expect(linesOf(resultMarks(TERM))).toEqual([
    'Lesson,Date,Mode,Court,Player 1,Player 2,Score 1,Score 2,Points 1,Points 2',
    '1,2026-03-04 09:05,Style,3,Zoé Lefèvre,Tim Berg,21,5,15,-10',
    '2,2026-03-11 14:30,Style,,Zoé Lefèvre,Tim Berg,2,21,-10,15',
    '2,2026-03-11 14:30,Style,3,Zoé Lefèvre,Tim Berg,21,5,15,-10',
  ]);
});

test('the ranking imports again as a class list', () => {
  const bytes = new TextEncoder().encode(csvText(rankingMarks(TERM)));
  expect(previewClassList(findTable(classListText(bytes))).players).toMatchObject([
    { lastName: 'Lefèvre', firstName: 'Zoé', pool: expect.stringMatching(/^(Pool )?A$/) },
    { lastName: 'Berg', firstName: 'Tim', pool: expect.stringMatching(/^(Pool )?A$/) },
    { lastName: 'Novak', firstName: 'Ida', pool: null },
  ]);
});

test('the result list shows lessons only when there are several', () => {
  const tableOf = (state) => buildReport('results', { state }).tables[0];
  expect([TERM, EMPTY].map((state) => tableOf(state).columns[1].label)).toEqual(['Lesson', 'Ended']);
  expect(tableOf(TERM).rows.map((row) => row[1])).toEqual([1, 2, 2]);
});

test('a report bears the modes and days of play', () => {
  const oneDay = fromSource({ ...TERM, session: EMPTY.session, history: [result({}), result({})] });
  expect([TERM, oneDay, EMPTY].map((state) => buildReport('ranking', { state }).subtitle)).toEqual([
    `Style · 3 lessons · ${day(FIRST_DAY)} to ${day(SECOND_DAY)}`,
    `Style · Normal · ${day(FIRST_DAY)}`,
    'ATP · Normal · No results counted yet',
  ]);
});

test.each([
  ['2 results still to be checked', { state: { ...TERM, refused: [result({}), result({})] } }],
  ['From an outdated copy', { connection: 'superseded' }],
  ['later results may be missing', { origin: { kind: 'file', date: FIRST_DAY } }],
])('every page of every report can say "%s"', (words, change) => {
  const sound = { state: TERM, connection: 'live', origin: { kind: 'merged', date: FIRST_DAY } };
  for (const kind of Object.keys(REPORT_KINDS)) {
    const report = buildReport(kind, { ...sound, ...change });
    expect(reportHtml(report)).toContain(words);
    expect(paginate(report, 1).at(-1).warnings).toEqual([expect.stringContaining(words)]);
  }
});

test('a long session name leaves room for the report and the page in a file name', () => {
  expect(fileName('x'.repeat(60), '2.png', 'Result list')).toBe(`${'x'.repeat(50)}-Result-list.2.png`);
});
