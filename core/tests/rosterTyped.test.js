import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { firstChoices, previewClassList, withoutHeader } from '../roster/classList.js';
import { classListText } from '../roster/fileText.js';
import { findTable } from '../roster/table.js';
import { fixtureJson, fixturePath } from './support/fixtures.js';

function preview(text, choices) {
  const table = findTable(text);
  return previewClassList(table, { ...firstChoices(table), ...choices });
}
const read = (text, choices) =>
  preview(text, choices).players.map(({ lastName, firstName, pool }) => [lastName, firstName, pool]);

const CLASS = [
  ['Okafor', 'Ben', null],
  ['Ito', 'Iris', null],
  ['van Dijk', 'Pim', null],
  ['Lund', 'Leo', null],
];
const WHOLE = CLASS.map(([last, first]) => [`${first} ${last}`, '', null]);
const lines = (write) => CLASS.map(([last, first], index) => write(last, first, index + 1)).join('\n');
const halves = lines((last, first) => `${last};${first}`);
const wholes = lines((last, first) => `${first} ${last}`);

test.each(Object.entries(fixtureJson('rosters-typed/expected.json')))('%s is read', (file, { players }) => {
  expect(read(classListText(readFileSync(fixturePath(`rosters-typed/${file}`))))).toEqual(players);
});

// N counts in numbers, L in letters and R in Roman numerals.
const MARKERS =
  'N. |N.|N) |(N) |[N] |#N |N - |N: |N.- |0N |N |no. N |N\t|N.\t|N,|L) |L. |L.\t|R. |• |•\t|* |-|– |o |☐ |- [ ] |\uf0b7\t|s10N,|N\ufe0f\u20e3 |👉 |🔹|🏃‍♀️ ';

test.each(MARKERS.split('|'))('the marker %j is no part of a name', (marker) => {
  const mark = (n) =>
    marker
      .replace('N', n)
      .replace('L', 'abcd'[n - 1])
      .replace('R', ['I', 'II', 'III', 'IV'][n - 1]);
  expect(read(lines((last, first, n) => `${mark(n)}${last}, ${first}`))).toEqual(CLASS);
  expect(read(lines((last, first, n) => `${mark(n)}${first} ${last}`))).toEqual(WHOLE);
});

test('teams keep the emoji that tell them apart', () => {
  const teams = ['🦊 Foxes', '🐻 Bears', '🦦 Otters'];
  expect(read(teams.join('\n'))).toEqual(teams.map((team) => [team, '', null]));
});

test('Boys and Girls head parts of a list, unless they are its teams', () => {
  expect(read('Girls\nIris Ito\nZoé Roux\n\nBoys\nLeo Lund').map(([name]) => name)).toEqual([
    'Iris Ito',
    'Zoé Roux',
    'Leo Lund',
  ]);
  expect(read('Boys\nGirls').map(([name]) => name)).toEqual(['Boys', 'Girls']);
});

const DATA =
  '2013-03-0#|#.3.13|# March 2013|March #, 2013|0#-Mar-13|4130#|M|S-00#|1#|ab#cd|p#@example.org|# Mill Lane|Hauptstraße #|+44 20 7946 000#|12|weiblich|Garçon';

test.each(DATA.split('|'))('a column of %s is no pool', (form) => {
  expect(read(lines((last, first, n) => `${last};${first};${form.replace('#', n)}`))).toEqual(CLASS);
  expect(read(lines((last, first, n) => `${first} ${last};${form.replace('#', n)}`))).toEqual(WHOLE);
});

test.each([
  ['Class 8B', 'Page 1 of 1'],
  ['Hill High School\nTeacher: Mr Hale\n', '\n4 pupils'],
  ['Klassenliste', 'Stand: 05.01.2027'],
  ['Liste des élèves', '-----'],
  ['Список 7А класса', 'Всего 4'],
  ['8B\n', '\nPrinted by the office'],
  ['Badminton, spring term', 'Total;4'],
  ['Students', 'Seite 1'],
  ['4ème B', 'January 5, 2027'],
  ['Handball 8B', 'Mr Hale'],
  ['Tuesday group\n', '5 January 2027'],
])('the title %j and the footer %j are shown and left out', (title, footer) => {
  for (const [body, players] of [
    [halves, CLASS],
    [`Nom;Prénom\n${halves}`, CLASS],
    [wholes, WHOLE],
  ]) {
    const text = `${title}\n${body}\n${footer}`;
    expect(read(text)).toEqual(players);
    expect(preview(text).rows).toHaveLength(text.split('\n').filter(Boolean).length);
  }
});

const HEADERS = `Apelido;Nome|Cognome;Nome|Achternaam;Roepnaam|Etternavn;Fornavn|Sukunimi;Etunimi|Nazwisko;Imię|Příjmení;Jméno|Prezime;Ime|Vezetéknév;Keresztnév|Nume;Prenume|Soyadı;Adı|Pavardė;Vardas|ΕΠΩΝΥΜΟ;Όνομα|Фамилия;Имя|Прізвище;Ім’я|Презиме;Име`;

test.each(HEADERS.split('|'))('%s is a header in either order, in one cell, and repeated', (header) => {
  const [last, first] = header.split(';');
  expect(read(`${header}\n${halves}\n${header.toUpperCase()}`)).toEqual(CLASS);
  expect(read(`${first};${last}\n${lines((a, b) => `${b};${a}`)}`)).toEqual(CLASS);
  expect(read(`${first} ${last}\n${wholes}`)).toEqual(WHOLE);
});

test.each(['Sorszám;Tanuló neve', 'Eil. Nr.;Mokinio vardas, pavardė', 'Nr;Elevens namn', 'Nr.;Name, Vorname'])(
  '%s heads whole names',
  (header) => {
    expect(read(`${header}\n${lines((last, first, n) => `${n};${first} ${last}`)}`)).toEqual(WHOLE);
  },
);

test.each(
  'Schuler,Tim|Nome,Kai|Player,Gary|Student,Anna|Eze,Ime|Pool,Jo|Page,Tom|List,Anna|List,Anna Lena|Schüler,Tim Ole|Name,Al'.split(
    '|',
  ),
)('%s is a pupil in any row', (name) => {
  for (const at of [0, 1, 2, 4]) {
    const players = [...CLASS.slice(0, at), [...name.split(','), null], ...CLASS.slice(at)];
    expect(read(players.map(([last, first]) => `${last},${first}`).join('\n'))).toEqual(players);
  }
});

test('a header that was sorted in among the pupils loses none', () => {
  expect(read(`${halves}\nSurname;Forename\nVega;Wen`)).toEqual([...CLASS, ['Vega', 'Wen', null]]);
});

test.each([
  'Roepnaam;Tussenvoegsel;Achternaam\nPim;van der;Berg\nIris;;Ito',
  'Pim;van der;Berg\nIris;;Ito',
  'Berg;Pim;van der\nIto;Iris;',
  'Berg, Pim van der\nIto, Iris',
])('the tussenvoegsel stays with the surname in %j', (text) => {
  expect(read(text)).toEqual([
    ['van der Berg', 'Pim', null],
    ['Ito', 'Iris', null],
  ]);
});

test.each([
  'Class 8B: Ben Okafor, Iris Ito, Pim van Dijk and Leo Lund.',
  '1) Ben Okafor 2) Iris Ito 3) Pim van Dijk 4) Leo Lund',
  'Ben Okafor; Iris Ito; Pim van Dijk;\nLeo Lund',
  lines((last, first, n) => `${first} ${last} <p${n}@example.org>`).replaceAll('\n', '; '),
])('names run on in %j', (text) => {
  expect(read(text)).toEqual(WHOLE);
});

test.each(['\t', '\t\t', '      ', ';'])('two numbered columns, parted by %j, give every name a row', (gap) => {
  const text = `1. Ben Okafor${gap}3. Iris Ito\n2. Pim van Dijk${gap}4. Leo Lund`;
  expect(read(text)).toEqual(WHOLE);
});

test('a spelled date beside a numbered name is no second column of names', () => {
  expect(read(lines((last, first, n) => `${n}. ${first} ${last}\t${2 * n}. März 2013`))).toEqual(WHOLE);
});

test.each([
  'Ben Okafor,B\nIris Ito,A',
  'Ben Okafor - Pool B\nIris Ito - Pool A',
  'Pool B:\nBen Okafor\n\nPool A\nIris Ito',
])('whole names have pools in %j', (text) => {
  expect(read(text)).toEqual([
    ['Ben Okafor', '', 'B'],
    ['Iris Ito', '', 'A'],
  ]);
  expect(preview(text).newPools).toEqual(['A', 'B']);
});

test('the teacher splits whole names, takes other columns, and says that there is no header', () => {
  expect(read(wholes, { nameOrder: 'firstLast' })).toEqual(CLASS);
  expect(read(halves.replaceAll(';', ' '), { nameOrder: 'lastFirst' })).toEqual(CLASS);
  expect(read('Ben,Okafor,8b', { columns: { first: 0, last: 1 } })).toEqual([CLASS[0]]);
  const text = `Last;Ime\n${halves}`;
  expect(read(text, withoutHeader(findTable(text)))).toEqual([['Last', 'Ime', null], ...CLASS]);
});

test('any row that holds text can be ticked or unticked', () => {
  const text = `last,first\nIto,Iris\nOtters,\n,Ben\n${'x'.repeat(61)},Ann\n,`;
  expect(read(text, { ticks: { 1: false, 2: true, 3: true, 4: true, 5: true } })).toEqual([
    ['Otters', '', null],
    ['Ben', '', null],
    ['x'.repeat(60), 'Ann', null],
  ]);
});

test('an exported ranking comes back as the same players and pools', () => {
  const players = [
    ['Abbott', 'Ada (2)', 'A'],
    ['Abbott', 'Ada', 'A'],
    ['=1+1', '@home', '+Top'],
    ['- Dash', '', null],
    ['1. FC Otters', '', null],
    ['2. FC Otters', '', null],
    ['Total', '', 'A'],
    ['Hale, Jr', '"Ace"', null],
  ];
  const label = (pool) => (pool === 'A' ? 'Pool A' : (pool ?? 'General'));
  const rows = players.map(([last, first, pool]) => [last, first, label(pool), 1, 990, 1, 0, 1, -10]);
  const file = `\ufeffLast name,First name,Pool,Rank,Points,Played,Won,Lost,Lesson 1\r\n${Papa.unparse(rows, { escapeFormulae: true })}`;
  expect(read(classListText(Buffer.from(file)))).toEqual(players);
});
