import { spawnSync } from 'node:child_process';
import { previewClassList } from '../roster/classList.js';
import { classListText } from '../roster/fileText.js';
import { findTable } from '../roster/table.js';
import { fixtureJson, fixturePath } from './support/fixtures.js';

const cases = Object.entries(fixtureJson('rosters/expected.json'));
const run = (file) =>
  spawnSync(process.execPath, ['scripts/read-roster.js', fixturePath(`rosters/${file}`)], { encoding: 'utf8' });
const tableOf = (content) => findTable(classListText(Buffer.from(content)));
const preview = (content) => previewClassList(tableOf(content));
const read = (content) => preview(content).players.map(({ lastName, firstName, pool }) => [lastName, firstName, pool]);

test.each(cases.filter(([, right]) => !right.refused))('%s is read', (file, right) => {
  expect(JSON.parse(run(file).stdout)).toMatchObject(right);
});

test.each(cases.filter(([, right]) => right.refused))('%s is refused', (file, right) => {
  expect(run(file)).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining(right.refused) });
});

test.each([
  ['German', 'Klasse;Name;Vorname;Gruppe\n8b;Okafor;Ben;A'],
  ['Spanish', 'Nº;Nombre;Apellidos;Grupo\n1;Ben;Okafor;A'],
  ['Name beside Surname', 'Name,Surname,Pool\nBen,Okafor,A'],
  ['wordy headers', "Parent first name,Student's Last Name,Student First Name *,Pool (optional)\nAmy,Okafor,Ben,A"],
  ['halves beside a whole name', 'Name,first_name,last_name,POOL\nB. O.,Ben,Okafor,A'],
  ['a pool beside a group', 'Group,Nom,Prénom,Poule\n8b,Okafor,Ben,A'],
  ['a separator line and a title with commas', 'sep=;\nPE, Year 8, spring\n\nNom;Prénom;Poule\nOkafor;Ben;A'],
  ['a title that looks like a header', 'Students\nLast name\tFirst name\tPool\nOkafor\tBen\tA'],
  ['old Mac and mixed line ends', 'Title\rlast name,first name,pool\r\nOkafor,Ben,A\n'],
  ['spaces before quotes', '"Last name", "First name", "Pool"\n"Okafor", "Ben", "A"'],
  ['a footer and a repeated header', 'Nom;Prénom;Poule\nOkafor;Ben;A\nNom;Prénom;Poule\nTotal : 1;;'],
  ['numbered rows and no header', '1,Okafor,Ben,A'],
  ['a whole name and no header', 'Okafor, Ben;A'],
])('%s', (_, content) => {
  expect(read(content)).toEqual([['Okafor', 'Ben', 'A']]);
});

test.each([
  ['Name\nOkafor, Ben', [['Okafor', 'Ben', null]]],
  ['Élève\nZoé DA SILVA', [['DA SILVA', 'Zoé', null]]],
  ['Nombre,Primer apellido,Segundo apellido\nAna,Ruiz,Soto', [['Ruiz Soto', 'Ana', null]]],
  [
    'Last,Emma\nFirst,Tom',
    [
      ['Last', 'Emma', null],
      ['First', 'Tom', null],
    ],
  ],
  [
    'FC Otters\nRed Foxes\nred foxes',
    [
      ['FC Otters', '', null],
      ['Red Foxes', '', null],
      ['red foxes (2)', '', null],
    ],
  ],
  ['Team,Pool\nFC Otters,General', [['FC Otters', '', null]]],
])('names in %j', (content, players) => {
  expect(read(content)).toEqual(players);
});

test('each bad row is marked with its line and its error', () => {
  const { rows } = preview(
    `last,first,pool\n\nOkafor,,A\n,Ben,A\n,,\n${'x'.repeat(61)},Ann,\nHale, Jr,Tom,A\nIto,Iris,A`,
  );
  expect(rows.map(({ line, doubt }) => [line, doubt])).toEqual([
    [1, 'header'],
    [3, 'noFirstName'],
    [4, 'noLastName'],
    [5, 'noName'],
    [6, 'tooLong'],
    [7, 'shifted'],
    [8, null],
  ]);
});

test.each([
  [[0x50, 0x4b, 3, 4, 20, 0], /workbook.*CSV/],
  ['%PDF-1.7', /PDF.*CSV/],
  [[0x89, 0x50, 0x4e, 0x47, 13, 10], /picture.*CSV/],
  ['<html><table></table></html>', /web page.*CSV/],
  ['', /no names/],
  ['last name,first name\n', /no names/],
  ['last name,first name\nIto,Iris\n"Okafor,Ben\nHale,Tom', /Line 3.*quotation/],
  ['x'.repeat(1_000_001), /over 1 MB/],
  ['Ito,Iris\n'.repeat(5000), /at most 500 players/],
])('unusable file %#', (content, message) => {
  expect(() => tableOf(content)).toThrow(message);
});

test('500 players are taken and 501 are refused', () => {
  expect(preview('Ito,Iris\n'.repeat(500)).refusal).toBeNull();
  expect(preview('Ito,Iris\n'.repeat(501)).refusal).toMatch(/501 players.*at most 500/);
});
