import { csvText } from '../marks/csv.js';

test.each([
  ['Zoé', 'Zoé'],
  ['Smith, "Jo"', '"Smith, ""Jo"""'],
  ['a;=1', '"a;=1"'],
  ['=1+1', `"'=1+1"`],
  ['=1\n+1', `"'=1\n+1"`],
  ['+33', `"'+33"`],
  ['-13', `"'-13"`],
  ['@home', `"'@home"`],
  ['\t=1', `"'\t=1"`],
  ['\r=1', `"'\r=1"`],
  [-13, '-13'],
  [-0, '0'],
  [null, ''],
])('the cell %j is written as %j', (cell, written) => {
  expect(
    csvText([
      ['A', 'B'],
      [cell, 1],
    ]),
  ).toBe(`\ufeffA,B\r\n${written},1\r\n`);
});
