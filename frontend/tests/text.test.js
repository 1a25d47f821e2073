import { OPTION_RANGES } from '@scorer/core/rules/options';
import { paginate } from '../src/reports/reports';
import { fileName, signed } from '../src/text/format';
import { readNumber } from '../src/text/numbers';

test.each([
  ['gapFactor', ' 1,5 ', 1.5],
  ['gapFactor', '.25', 0.25],
  ['gapFactor', '1.234', undefined],
  ['basePoints', '1,000', undefined],
  ['basePoints', '1e2', undefined],
  ['basePoints', '2.5', undefined],
  ['matchCap', '51', undefined],
  ['bonusValue', '', undefined],
])('%s typed as %j is %s', (name, typed, value) => {
  expect(readNumber(typed, OPTION_RANGES[name]).value).toBe(value);
});

test('changes and file names are written safely', () => {
  expect([signed(0), signed(-13)]).toEqual(['+0', '−13']);
  expect([fileName('../4è: B/?', 'pdf'), fileName('???', 'pdf')]).toEqual(['4è-B.pdf', 'session.pdf']);
});

test('pages hold every row once, across tables', () => {
  const table = (...rows) => ({ rows });
  const pages = paginate({ subtitle: 'ATP', tables: [table(1, 2, 3), table(4), table(5)] }, 2);
  expect(pages.map(({ tables }) => tables.map(({ rows }) => rows))).toEqual([[[1, 2]], [[3], [4]], [[5]]]);
  expect(pages[2].subtitle).toBe('ATP · 3 of 3');
});
